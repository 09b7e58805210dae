import {useTranslation} from 'react-i18next';
import {
  customerFieldsSchema,
  type Customer,
  type CustomerFields,
} from '@frondlet/core/documents';
import {createCustomerIdentity} from '@frondlet/core/imports';
import {useDataReader} from '../../../shared/hooks/data';
import {
  useRecordForm,
  type RecordForm,
} from '../../../shared/hooks/useRecordForm';
import {isIdentityTaken} from '../../../shared/utils/identity.utils';

type CustomerValues = Record<keyof CustomerFields, string>;
export type CustomerForm = RecordForm<CustomerValues, CustomerFields>;

interface CustomerFormOptions {
  customer?: Customer;
  inlineValues?: Partial<CustomerValues>;
  onSaved: (customerId: string) => void;
}

export function useCustomerForm({
  customer,
  ...options
}: CustomerFormOptions): CustomerForm {
  const {t} = useTranslation();
  const reader = useDataReader();
  return useRecordForm<CustomerValues, CustomerFields>({
    ...options,
    collection: 'customers',
    docId: customer?.id,
    schema: customerFieldsSchema,
    storedValues: {
      name: customer?.name ?? '',
      contact: customer?.contact ?? '',
      email: customer?.email ?? '',
      billingAddress: customer?.billingAddress ?? '',
    },
    findFieldError: fields =>
      isIdentityTaken(
        reader.getCollection('customers'),
        customer,
        fields,
        createCustomerIdentity,
      )
        ? {name: 'name', message: t('customers.form.duplicate')}
        : undefined,
  });
}
