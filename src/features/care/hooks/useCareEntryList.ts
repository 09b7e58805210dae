import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  calendarDateSchema,
  CARE_TYPES,
  idSchema,
  type CareEntry,
  type CareType,
} from '@frondlet/core/documents';
import type {SortState} from '../../../shared/components';
import {
  useCollection,
  useEntryHistory,
  type EntryHistoryResult,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useFocusedValue} from '../../../shared/hooks/useFocusedValue';
import {useSearchText} from '../../../shared/hooks/useSearchText';
import {
  CARE_SORT_KEYS,
  createCareEntryPredicate,
  createTypeOrder,
  sortCareEntries,
  sortNewestFirst,
  trimToReport,
  type CareEntryFilter,
  type CareSortKey,
} from '../utils/careEntryQuery.utils';

export interface CareEntryListState {
  history: EntryHistoryResult<CareEntry>;
  entries: readonly CareEntry[];
  searchText: string;
  setSearchText: (searchText: string) => void;
  filter: CareEntryFilter;
  activeFilterCount: number;
  changeFilter: (changes: CareEntryFilter) => void;
  sort: SortState<CareSortKey>;
  changeSort: (sort: SortState<CareSortKey>) => void;
  resetQuery: () => void;
}

export function useCareEntryList(): CareEntryListState {
  const {t} = useTranslation();
  const [params, setParams] = useRouteParams<'CareList'>();
  const [searchText, setSearchText] = useSearchText();
  // The parameter follows the field after a pause, so a keystroke does not scan every entry.
  const {search} = params;
  const plants = useFocusedValue(useCollection('plants'));
  const species = useCollection('species');
  const users = useCollection('users');
  const filter = useMemo<CareEntryFilter>(
    () => ({
      type: CARE_TYPES.find(type => type === params.type),
      speciesId: idSchema.safeParse(params.speciesId).data,
      userId: idSchema.safeParse(params.userId).data,
      fromDate: calendarDateSchema.safeParse(params.fromDate).data,
      toDate: calendarDateSchema.safeParse(params.toDate).data,
    }),
    [params],
  );
  const key = CARE_SORT_KEYS.find(name => name === params.sort) ?? 'capturedAt';
  const order = params.order === 'asc' ? 'asc' : 'desc';
  const collections = useMemo(
    () => ({plants, species, users}),
    [plants, species, users],
  );
  const isMatch = useMemo(
    () => createCareEntryPredicate(collections, filter, search),
    [collections, filter, search],
  );
  const getTypeLabel = useCallback(
    (type: CareType) => t(`domain.careType.${type}`),
    [t],
  );
  const isNewestFirst = key === 'capturedAt' && order === 'desc';
  const history = useEntryHistory('careEntries', isMatch, {
    ...filter,
    search,
    ...(!isNewestFirst && {sort: key, order}),
    ...(key === 'type' && {typeOrder: createTypeOrder(getTypeLabel)}),
  });
  const reportedIds = useFocusedValue(history.reportedIds);
  const documents = useFocusedValue(history.documents);
  const newestEntries = useMemo(
    () => sortNewestFirst(documents.filter(isMatch)),
    [documents, isMatch],
  );
  const entries = useMemo(() => {
    const sortedEntries = sortCareEntries(
      newestEntries,
      collections,
      {key, order},
      getTypeLabel,
    );
    return reportedIds
      ? trimToReport(sortedEntries, reportedIds)
      : sortedEntries;
  }, [newestEntries, collections, key, order, getTypeLabel, reportedIds]);

  return {
    history,
    entries,
    searchText,
    setSearchText,
    filter,
    activeFilterCount: Object.values(filter).filter(Boolean).length,
    changeFilter: setParams,
    sort: {key, order},
    changeSort: sort => setParams({sort: sort.key, order: sort.order}),
    resetQuery: () => {
      setSearchText('');
      setParams(
        Object.fromEntries(
          [...Object.keys(filter), 'sort', 'order'].map(name => [
            name,
            undefined,
          ]),
        ),
      );
    },
  };
}
