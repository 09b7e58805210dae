import {
  customerFieldsSchema,
  type Customer,
  type CustomerFields,
} from '@frondlet/core/documents';
import {
  useRecordForm,
  type RecordForm,
} from '../../../shared/hooks/useRecordForm';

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
  });
}
