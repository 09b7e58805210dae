import {useDeferredValue, useMemo, useState} from 'react';
import {
  useCollection,
  useHistory,
  useSyncStatus,
  useToday,
  type HistoryResult,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useFocusedValue} from '../../../shared/hooks/useFocusedValue';
import {useSearchText} from '../../../shared/hooks/useSearchText';
import {
  filterRentals,
  parseRentalFilters,
  searchRentals,
  type RentalFilters,
} from '../utils/rentalFilter.utils';
import {RentalIndex, type IndexedRental} from '../utils/RentalIndex';
import {
  RENTAL_SORT_KEYS,
  sortIndexedRentals,
  type RentalSort,
} from '../utils/rentalSort.utils';

const NO_FILTERS = parseRentalFilters({});

export interface RentalList {
  rentals: readonly IndexedRental[];
  history: HistoryResult<RentalSummary>;
  isLoading: boolean;
  isFiltered: boolean;
  searchText: string;
  filters: RentalFilters;
  sort: RentalSort;
  setSearchText: (searchText: string) => void;
  changeFilters: (changes: RentalFilters) => void;
  changeSort: (sort: RentalSort) => void;
  resetFiltersAndSort: () => void;
  clearSearchAndFilters: () => void;
}

export function useRentalList(): RentalList {
  const [params, setParams] = useRouteParams<'RentalList'>();
  const [searchText, setSearchText] = useSearchText();
  const deferredSearchText = useDeferredValue(searchText);
  const today = useToday();
  const plants = useCollection('plants');
  const species = useCollection('species');
  const customers = useCollection('customers');
  const users = useCollection('users');
  const isFirstSync = useSyncStatus(
    ({firstSync}) => firstSync !== undefined && firstSync.phase !== 'history',
  );
  const filters = useMemo(() => parseRentalFilters(params), [params]);
  const requestedKey = RENTAL_SORT_KEYS.find(name => name === params.sort);
  const key = requestedKey ?? 'startDate';
  const order = requestedKey && params.order !== 'desc' ? 'asc' : 'desc';
  const isOpenOnly =
    filters.overdue || filters.state === 'active' || filters.state === 'draft';

  const history = useHistory(
    'rentals',
    {},
    // The device holds every open rental; a range within its window requests no older page.
    isOpenOnly
      ? {fromDate: today}
      : {...filters, search: params.search, sort: key, order},
  );
  const documents = useFocusedValue(history.documents);
  const references = useFocusedValue(
    useMemo(
      () => ({plants, species, customers, users}),
      [plants, species, customers, users],
    ),
  );
  const [index] = useState(() => new RentalIndex());
  const indexedRentals = useMemo(
    () => index.getRows(documents, references),
    [index, documents, references],
  );
  const sortedRentals = useMemo(
    () => sortIndexedRentals(indexedRentals, {key, order}),
    [indexedRentals, key, order],
  );
  const filteredRentals = useMemo(
    () => filterRentals(sortedRentals, filters, references, today),
    [sortedRentals, filters, references, today],
  );

  return {
    rentals: useMemo(
      () => searchRentals(filteredRentals, deferredSearchText),
      [filteredRentals, deferredSearchText],
    ),
    history,
    isLoading: isFirstSync || history.status === 'loading',
    isFiltered: searchText !== '' || Object.values(filters).some(Boolean),
    searchText,
    filters,
    sort: {key, order},
    setSearchText,
    changeFilters: changes => setParams({...changes}),
    changeSort: sort => setParams({sort: sort.key, order: sort.order}),
    resetFiltersAndSort: () =>
      setParams({...NO_FILTERS, sort: undefined, order: undefined}),
    clearSearchAndFilters: () => {
      setSearchText('');
      setParams({...NO_FILTERS});
    },
  };
}
