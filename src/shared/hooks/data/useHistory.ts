import {useInfiniteQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {addCalendarDays} from '@frondlet/core/dates';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {HISTORY_WINDOW_DAYS} from '../../../config';
import type {QueryParameters} from '../../../services/api/api.types';
import {fetchReport} from '../../../services/api/endpoints/reports.api';
import type {
  HistoryCollection,
  HistoryFilter,
  HistoryRows,
  RentalSummary,
} from '../../../services/documents/documents.types';
import {useApi} from './useAppServices';
import {useToday} from './useClock';
import {useDataReader} from './useCollection';
import {useHistoryRead, type ReadStatus} from './useHistoryRead';
import {useSyncStatus} from './useSyncStatus';

const NO_DOCUMENTS: never[] = [];

interface HistoryState {
  status: ReadStatus;
  isComplete: boolean;
  isLoadingOlder: boolean;
  retry: () => void;
}

export interface HistoryResult<Row> extends HistoryState {
  /** Unordered. */
  documents: readonly Row[];
  /** Present while the server has a further page. */
  loadOlder?: () => void;
}

export interface PlantHistoryResult extends HistoryState {
  rentals: readonly RentalSummary[];
  careEntries: readonly CareEntry[];
  conditionEntries: readonly ConditionEntry[];
}

/** Returns the documents on the device that match `filter`, and older ones that also match `reportQuery`. */
export function useHistory<Name extends HistoryCollection>(
  collection: Name,
  {plantId, customerId, rentalId, visitId}: HistoryFilter = {},
  reportQuery: QueryParameters = {},
): HistoryResult<HistoryRows[Name]> {
  const api = useApi();
  const reader = useDataReader();
  const local = useHistoryRead(
    collection,
    useMemo(
      () =>
        reader.createHistoryReader(collection, {
          plantId,
          customerId,
          rentalId,
          visitId,
        }),
      [reader, collection, plantId, customerId, rentalId, visitId],
    ),
  );
  const isFiltered = Boolean(plantId ?? customerId ?? rentalId ?? visitId);
  const windowStartDate = addCalendarDays(useToday(), 1 - HISTORY_WINDOW_DAYS);
  const query: QueryParameters = {
    ...reportQuery,
    ...(plantId && {plantId}),
    ...(customerId && {customerId}),
    ...(rentalId && {rentalId}),
    ...(visitId && {visitId}),
    limit: LIMITS.reportRowCount,
  };
  // An unfiltered list skips the pages that the device already holds.
  if (!isFiltered && !(query.toDate && query.toDate < windowStartDate)) {
    query.toDate = windowStartDate;
  }
  const isWithinWindow = String(query.fromDate ?? '') > windowStartDate;
  const isWindowMissing = useSyncStatus(
    status => !isFiltered && status.firstSync !== undefined,
  );
  const isWindowLoading = useSyncStatus(
    status => isWindowMissing && status.isRunning,
  );
  const needsOlder =
    local.value?.isComplete === false && !isWithinWindow && !isWindowMissing;
  const {data, hasNextPage, isFetching, isError, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey: ['history', collection, query],
      queryFn: ({pageParam, signal}) =>
        fetchReport<HistoryRows[Name]>(
          api,
          collection,
          {...query, cursor: pageParam},
          signal,
        ),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      enabled: needsOlder,
    });

  const loadOlder = useCallback(() => {
    void fetchNextPage({cancelRefetch: false});
  }, [fetchNextPage]);
  const isNextPageDue = isFiltered && hasNextPage && !isError;
  useEffect(() => {
    if (isNextPageDue && !isFetching) {
      loadOlder();
    }
  }, [isNextPageDue, isFetching, data, loadOlder]);

  const documents = useMemo(() => {
    if (!local.value || !data) {
      return local.value?.documents ?? NO_DOCUMENTS;
    }
    const {documents: localDocuments, deletedIds} = local.value;
    const localIds = new Set(localDocuments.map(({id}) => id));
    return localDocuments.concat(
      data.pages
        .flatMap(page => page.rows)
        .filter(({id}) => !localIds.has(id) && !deletedIds.has(id)),
    );
  }, [local.value, data]);

  const isComplete =
    local.status === 'ready' &&
    !isWindowMissing &&
    (!needsOlder || (data !== undefined && !hasNextPage));
  return {
    status: local.status,
    documents,
    isComplete,
    isLoadingOlder:
      !isComplete && (isFetching || isNextPageDue || isWindowLoading),
    loadOlder: hasNextPage ? loadOlder : undefined,
    retry: () => {
      local.retry();
      if (needsOlder) {
        void refetch();
      }
    },
  };
}

export function usePlantHistory(plantId: string): PlantHistoryResult {
  const rentals = useHistory('rentals', {plantId});
  const careEntries = useHistory('careEntries', {plantId});
  const conditionEntries = useHistory('conditionEntries', {plantId});
  const results = [rentals, careEntries, conditionEntries];
  return {
    status: results.find(({status}) => status !== 'ready')?.status ?? 'ready',
    rentals: rentals.documents,
    careEntries: careEntries.documents,
    conditionEntries: conditionEntries.documents,
    isComplete: results.every(result => result.isComplete),
    isLoadingOlder: results.some(result => result.isLoadingOlder),
    retry: () => results.forEach(result => result.retry()),
  };
}
