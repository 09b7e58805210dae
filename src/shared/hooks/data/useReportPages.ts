import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {LIMITS} from '@frondlet/core/limits';
import type {ReportPage} from '@frondlet/core/reports';
import type {QueryParameters} from '../../../services/api/api.types';
import {fetchReport} from '../../../services/api/endpoints/reports.api';
import type {
  DeviceHistory,
  HistoryCollection,
  HistoryRows,
} from '../../../services/documents/documents.types';
import {useApi} from './useAppServices';

function listRows<Row>({pages}: {pages: ReportPage<Row>[]}): Row[] {
  return pages.flatMap(page => page.rows);
}

/** Pages through a report. `data` holds the rows of the pages so far. */
export function useReportPages<Name extends HistoryCollection>(
  collection: Name,
  query: QueryParameters,
  isEnabled: boolean,
): UseInfiniteQueryResult<HistoryRows[Name][]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['history', collection, query],
    queryFn: ({pageParam, signal}) =>
      fetchReport<HistoryRows[Name]>(
        api,
        collection,
        {...query, limit: LIMITS.reportRowCount, cursor: pageParam},
        signal,
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: listRows<HistoryRows[Name]>,
    enabled: isEnabled,
  });
}

/** The device's versions and deletions take precedence over `reportRows`. */
export function addReportRows<Row extends {id: string}>(
  {documents, deletedIds}: DeviceHistory<Row>,
  reportRows: readonly Row[],
): Row[] {
  const localIds = new Set(documents.map(({id}) => id));
  return documents.concat(
    reportRows.filter(({id}) => !localIds.has(id) && !deletedIds.has(id)),
  );
}
