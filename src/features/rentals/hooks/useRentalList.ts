import {useDeferredValue, useMemo} from 'react';
import type {ListParams} from '../../../app/navigation/route.types';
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
  filterRentalRows,
  parseRentalFilters,
  searchRentals,
  type RentalFilters,
} from '../utils/rentalFilter.utils';
import {createRentalIndex} from '../utils/rentalIndex.utils';
import {
  RENTAL_SORT_KEYS,
  sortRentalRows,
  type RentalSort,
} from '../utils/rentalSort.utils';

const NO_FILTERS = parseRentalFilters({});

export interface RentalList {
  rentals: readonly RentalSummary[];
  /** Before filters and search. */
  totalCount: number;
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

function parseRentalQuery(
  params: ListParams,
): RentalSort & {filters: RentalFilters; search?: string} {
  const key = RENTAL_SORT_KEYS.find(name => name === params.sort);
  return {
    filters: parseRentalFilters(params),
    search: params.search,
    key: key ?? 'startDate',
    order: key && params.order !== 'desc' ? 'asc' : 'desc',
  };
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
  const requestedQuery = useMemo(() => parseRentalQuery(params), [params]);
  // The controls show a change at once, and the list follows in a background render.
  const {filters, search, key, order} = useDeferredValue(requestedQuery);
  const isOpenOnly =
    filters.overdue || filters.state === 'active' || filters.state === 'draft';

  const history = useHistory(
    'rentals',
    {},
    // The device holds every open rental; a range within its window requests no older page.
    isOpenOnly ? {fromDate: today} : {...filters, search, sort: key, order},
  );
  // The open rentals are in memory, and so fill the list while the others load.
  const openRentals = useCollection('openRentals');
  const isReading = history.status === 'loading';
  const documents = useFocusedValue(
    useMemo(
      () => (isReading ? [...openRentals.values()] : history.documents),
      [isReading, openRentals, history.documents],
    ),
  );
  const references = useFocusedValue(
    useMemo(
      () => ({plants, species, customers, users}),
      [plants, species, customers, users],
    ),
  );
  const index = useMemo(
    () => createRentalIndex(documents, references),
    [documents, references],
  );
  const sortedRows = useMemo(
    () => sortRentalRows(index, {key, order}),
    [index, key, order],
  );
  const filteredRows = useMemo(
    () => filterRentalRows(index, sortedRows, filters, today),
    [index, sortedRows, filters, today],
  );

  return {
    rentals: useMemo(
      () => searchRentals(index, filteredRows, deferredSearchText),
      [index, filteredRows, deferredSearchText],
    ),
    totalCount: documents.length,
    history,
    isLoading: isFirstSync || isReading,
    isFiltered: searchText !== '' || Object.values(filters).some(Boolean),
    searchText,
    filters: requestedQuery.filters,
    sort: {key: requestedQuery.key, order: requestedQuery.order},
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
