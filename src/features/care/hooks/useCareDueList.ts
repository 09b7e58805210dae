import {useMemo, useState} from 'react';
import {
  listCustomerCareSchedules,
  type CustomerCareSchedule,
} from '@frondlet/core/care';
import {compareKeys, createSearchKey, createSortKey} from '@frondlet/core/text';
import {
  useCollection,
  useSyncStatus,
  useToday,
  type ResidentCollections,
} from '../../../shared/hooks/data';
import {useFocusedValue} from '../../../shared/hooks/useFocusedValue';
import {splitSearchTerms} from '../../../shared/utils/textIndex.utils';
import {useCareDueSources} from './useCareDueSources';

export interface CareDueRow extends CustomerCareSchedule {
  customerName: string;
  /** The distinct delivery addresses of the customer's plants. */
  addresses: string[];
}

interface CareDueListState {
  isLoading: boolean;
  /** True while the first sync has not delivered every plant's latest care entry. */
  isProvisional: boolean;
  /** The customers that match `searchText`, earliest due date first. */
  rows: CareDueRow[];
  searchText: string;
  setSearchText: (searchText: string) => void;
}

function collectAddresses(
  openRentals: ResidentCollections['openRentals'],
): Map<string | undefined, Set<string>> {
  const addressesByCustomerId = new Map<string | undefined, Set<string>>();
  for (const {state, customerId, deliveryLocation} of openRentals.values()) {
    if (state === 'active' && deliveryLocation.address) {
      const addresses = addressesByCustomerId.get(customerId) ?? new Set();
      addressesByCustomerId.set(
        customerId,
        addresses.add(deliveryLocation.address),
      );
    }
  }
  return addressesByCustomerId;
}

export function useCareDueList(): CareDueListState {
  const today = useToday();
  const dueSources = useFocusedValue(useCareDueSources());
  const customers = useFocusedValue(useCollection('customers'));
  const openRentals = useFocusedValue(useCollection('openRentals'));
  const [searchText, setSearchText] = useState('');
  const allRows = useMemo(() => {
    if (!dueSources) {
      return [];
    }
    const addressesByCustomerId = collectAddresses(openRentals);
    return listCustomerCareSchedules(openRentals.values(), dueSources, today)
      .map(schedule => {
        const {customerId, dueDate} = schedule;
        const customerName = customers.get(customerId)?.name ?? '';
        const addresses = [...(addressesByCustomerId.get(customerId) ?? [])];
        return {
          ...schedule,
          customerName,
          addresses,
          searchKey: createSearchKey([customerName, ...addresses].join(' ')),
          sortKey: `${dueDate}${createSortKey(customerName)}\0${customerId}`,
        };
      })
      .sort((left, right) => compareKeys(left.sortKey, right.sortKey));
  }, [dueSources, customers, openRentals, today]);

  return {
    isLoading: !dueSources,
    isProvisional: useSyncStatus(({firstSync}) => firstSync !== undefined),
    rows: useMemo(() => {
      const terms = splitSearchTerms(searchText);
      return allRows.filter(({searchKey}) =>
        terms.every(term => searchKey.includes(term)),
      );
    }, [allRows, searchText]),
    searchText,
    setSearchText,
  };
}
