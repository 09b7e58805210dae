import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  LIST_CARD_HEIGHTS,
  ListCard,
  StatusChip,
} from '../../../shared/components';
import {DirectoryScreen} from '../../../shared/components/lists/DirectoryScreen';
import {useCollection} from '../../../shared/hooks/data';
import {
  countActiveRentalsByCustomer,
  formatAddressLine,
  getCustomerName,
  matchCustomer,
} from '../utils/customer.utils';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';

export function CustomerListScreen(): ReactNode {
  const {t} = useTranslation();
  const openRentals = useCollection('openRentals');
  const activeRentalCounts = useMemo(
    () => countActiveRentalsByCustomer(openRentals),
    [openRentals],
  );
  return (
    <DirectoryScreen
      collection="customers"
      documents={useCollection('customers')}
      getName={getCustomerName}
      matchTerm={matchCustomer}
      icon="office-building-outline"
      loadingNotice={<FirstSyncProgress />}
      createLink={{name: 'CustomerCreate'}}
      itemHeight={LIST_CARD_HEIGHTS.threeLines}
      renderItem={customer => {
        const count = activeRentalCounts.get(customer.id) ?? 0;
        return (
          <ListCard
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            metadata={[customer.contact ?? customer.email]}
            detail={[formatAddressLine(customer)]}
            trailing={
              <StatusChip
                label={t('customers.list.activeRentalCount', {count})}
                tone={count > 0 ? 'info' : 'neutral'}
              />
            }
            link={{name: 'CustomerDetail', params: {customerId: customer.id}}}
          />
        );
      }}
    />
  );
}
