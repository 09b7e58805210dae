import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@frondlet/core/documents';
import {NotFoundScreen} from '../../../shared/components';
import {RecordFormScreen} from '../../../shared/components/forms/RecordForm';
import {useDocument} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {CustomerFormFields} from '../components/CustomerFormFields';
import {useCustomerForm} from '../hooks/useCustomerForm';

function CustomerFormPage({
  customer,
}: {
  customer: Customer | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const form = useCustomerForm({
    customer,
    onSaved: customerId =>
      returnTo({name: 'CustomerDetail', params: {customerId}}),
  });
  return (
    <RecordFormScreen
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}>
      <CustomerFormFields form={form} />
    </RecordFormScreen>
  );
}

export function CustomerFormScreen(): ReactNode {
  const [{customerId}] = useRouteParams<'CustomerCreate' | 'CustomerEdit'>();
  const customer = useDocument('customers', customerId);
  return customerId && (!customer || customer.erasedAt) ? (
    <NotFoundScreen />
  ) : (
    <CustomerFormPage key={customerId} customer={customer} />
  );
}
