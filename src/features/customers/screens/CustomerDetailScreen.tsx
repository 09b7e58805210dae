import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@frondlet/core/documents';
import {Banner, NotFoundScreen} from '../../../shared/components';
import {RecordScreen} from '../../../shared/components/layout/RecordScreen';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {CustomerBilling} from '../../billing/components/CustomerBilling';
import {CustomerAdministration} from '../components/CustomerAdministration';
import {CustomerContactCard} from '../components/CustomerContactCard';
import {CustomerPlants} from '../components/CustomerPlants';
import {CustomerRentals} from '../components/CustomerRentals';
import {useCustomerDetail} from '../hooks/useCustomerDetail';

function CustomerDetailPage({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  const {plants, rentalHistory, actions} = useCustomerDetail(customer);
  const customerId = customer.id;
  const isErased = customer.erasedAt !== undefined;
  return (
    <RecordScreen
      title={customer.name}
      editLink={
        isErased ? undefined : {name: 'CustomerEdit', params: {customerId}}
      }
      actions={actions}
      startsWithDetails
      details={
        isErased ? (
          <Banner tone="neutral" message={t('customers.detail.erased')} />
        ) : (
          <CustomerContactCard customer={customer} />
        )
      }
      summary={<CustomerPlants customerId={customerId} plants={plants} />}
      history={<CustomerRentals history={rentalHistory} />}
      administration={
        <>
          <CustomerBilling customerId={customerId} />
          {rentalHistory.status === 'ready' && (
            <CustomerAdministration
              customer={customer}
              hasRentals={rentalHistory.documents.length > 0}
            />
          )}
        </>
      }
    />
  );
}

export function CustomerDetailScreen(): ReactNode {
  const [{customerId}] = useRouteParams<'CustomerDetail'>();
  const customer = useDocument('customers', customerId);
  return customer ? (
    <CustomerDetailPage customer={customer} />
  ) : (
    <NotFoundScreen />
  );
}
