import {useCallback, useMemo, useState} from 'react';
import {RECENT_ENTRY_COUNT, SORTED_ENTRY_COUNT} from '../../../config';
import type {QueryParameters} from '../../../services/api/api.types';
import type {
  EntryCollection,
  HistoryRows,
} from '../../../services/documents/documents.types';
import {useDataReader} from './useCollection';
import {useOlderPages, type HistoryResult} from './useHistory';
import {useHistoryRead} from './useHistoryRead';
import {addReportRows, useReportPages} from './useReportPages';
import {useIsOnline} from './useSyncStatus';

export interface EntryHistoryResult<Row> extends HistoryResult<Row> {
  /** Set while a sorted report has further pages. The sorted list has no gaps up to the last of these entries. */
  reportedIds?: ReadonlySet<string>;
}

/**
 * Returns entries that satisfy the memoised `isMatch`, and possibly others, so the caller applies it too.
 *
 * Without `reportQuery.sort` they are the most recent ones, and `loadOlder` pages through the device
 * and then the server. With it, any entry can come first, so `loadOlder` pages through the sorted
 * report. If the server cannot be asked, the device reads SORTED_ENTRY_COUNT recent entries instead.
 */
export function useEntryHistory<Name extends EntryCollection>(
  collection: Name,
  isMatch: (entry: HistoryRows[Name]) => boolean,
  reportQuery: QueryParameters,
): EntryHistoryResult<HistoryRows[Name]> {
  const reader = useDataReader();
  const isOnline = useIsOnline();
  const isSorted = reportQuery.sort !== undefined;
  const needsReport = isSorted && isOnline;
  const report = useReportPages(collection, reportQuery, needsReport);
  const reportRows = needsReport ? report.data : undefined;
  const isReportUnavailable =
    isSorted && !reportRows && (!isOnline || report.errorUpdateCount > 0);

  const [requestedCount, setRequestedCount] = useState(RECENT_ENTRY_COUNT);
  const minCount = Math.max(
    requestedCount,
    isReportUnavailable ? SORTED_ENTRY_COUNT : 0,
  );
  const readEntries = useMemo(
    () => reader.createRecentEntryReader(collection, isMatch),
    [reader, collection, isMatch],
  );
  const local = useHistoryRead(
    collection,
    useCallback(
      (signal: AbortSignal) => readEntries(minCount, signal),
      [readEntries, minCount],
    ),
  );
  const {previousValue, value = previousValue} = local;
  const history = useOlderPages(
    collection,
    {...local, value},
    {},
    reportQuery,
    !isSorted,
  );
  const reported = useMemo(
    () =>
      value &&
      reportRows && {
        documents: addReportRows(value, reportRows),
        ids: new Set(reportRows.map(({id}) => id)),
      },
    [value, reportRows],
  );

  function retryReads(): void {
    history.retry();
    if (needsReport) {
      void report.refetch();
    }
  }

  if (history.isComplete) {
    return history;
  }
  if (reported) {
    const {hasNextPage, isFetchingNextPage, fetchNextPage} = report;
    return {
      status: history.status,
      documents: reported.documents,
      reportedIds: hasNextPage ? reported.ids : undefined,
      isComplete: !hasNextPage,
      isLoadingOlder: isFetchingNextPage,
      loadOlder: hasNextPage ? () => fetchNextPage() : undefined,
      retry: retryReads,
    };
  }
  return {
    ...history,
    isLoadingOlder:
      history.isLoadingOlder ||
      previousValue !== undefined ||
      (needsReport && report.isFetching),
    loadOlder: value?.isTruncated
      ? () => setRequestedCount(value.documents.length + RECENT_ENTRY_COUNT)
      : history.loadOlder,
    retry: retryReads,
  };
}
