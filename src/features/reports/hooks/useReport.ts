import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createReportQuerySchema,
  REPORTS,
  resolveReportSort,
  type ReportCollection,
  type ReportPage,
  type ReportQuery,
  type ReportRow,
} from '@frondlet/core/reports';
import {fetchReport} from '../../../services/api/endpoints/reports.api';
import type {SortState} from '../../../shared/components';
import {
  useSession,
  useToday,
  useUserServices,
} from '../../../shared/hooks/data';
import {createTypeOrder} from '../../care/utils/careEntryQuery.utils';
import {applyLocalChanges} from '../utils/pageOverlay.utils';
import {useLocalChanges} from './useLocalChanges';
import {useTablePage, type TablePageState} from './useTablePage';
import {pickValidParams, useTableParams} from './useTableParams';

export interface Report<Name extends ReportCollection> extends TablePageState<
  ReportPage<ReportRow<Name>>
> {
  collection: Name;
  /** The filters and sort, as the report, export and label routes take them. */
  query: ReportQuery;
  activeFilterNames: string[];
  /** True when the collection has no documents at all. */
  isEmpty: boolean;
  unsentIds?: ReadonlySet<string>;
  sort: SortState<string>;
  changeSort: (sort: SortState<string>) => void;
}

/** The report page that the URL describes, with this device's later changes applied. */
export function useReport<Name extends ReportCollection>(
  collection: Name,
): Report<Name> {
  const {t} = useTranslation();
  const [params, changeParams] = useTableParams();
  const {state, sync} = useUserServices();
  const {timeZone} = useSession().organisation;
  const today = useToday();
  const schema = useMemo(
    () => createReportQuerySchema(collection),
    [collection],
  );
  const query: ReportQuery = pickValidParams(params, schema);
  if (query.sort === 'type') {
    query.typeOrder = createTypeOrder(type => t(`domain.careType.${type}`));
  }
  const {page: response, ...pageState} = useTablePage(
    collection,
    query,
    (...request) => fetchReport<ReportRow<Name>>(...request),
  );
  const lastServerUpdatedAt = response?.lastServerUpdatedAt;
  const changes = useLocalChanges(collection, lastServerUpdatedAt);

  // Rows link to record pages, which read the device's documents.
  useEffect(() => {
    const {cursor} = state.getState();
    if (cursor && lastServerUpdatedAt && lastServerUpdatedAt > cursor) {
      void sync.syncNow();
    }
  }, [lastServerUpdatedAt, state, sync]);

  const {collections, latestEntries} = state.getState();
  const sources = {...collections, latestEntries, today, timeZone};
  const page =
    response && changes
      ? applyLocalChanges(collection, response, query, changes, sources)
      : response;
  const activeFilterNames = REPORTS[collection].filters.filter(
    name => query[name],
  );
  return {
    ...pageState,
    page,
    collection,
    query,
    activeFilterNames,
    isEmpty:
      !pageState.isLoading &&
      activeFilterNames.length === 0 &&
      page?.totalCount === 0,
    unsentIds: changes?.unsentIds,
    sort: resolveReportSort(collection, query),
    changeSort: ({key, order}) => changeParams({sort: key, order}),
  };
}
