import {useCallback, useEffect, useMemo} from 'react';
import {addCalendarDays} from '@frondlet/core/dates';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {HISTORY_WINDOW_DAYS} from '../../../config';
import type {QueryParameters} from '../../../services/api/api.types';
import type {
  DeviceHistory,
  HistoryCollection,
  HistoryFilter,
  HistoryRows,
  RentalSummary,
} from '../../../services/documents/documents.types';
import {useToday} from './useClock';
import {useDataReader} from './useCollection';
import {
  useHistoryRead,
  type HistoryRead,
  type ReadStatus,
} from './useHistoryRead';
import {addReportRows, useReportPages} from './useReportPages';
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

/** Completes `local` with the server's older documents that match the filter and `reportQuery`. */
export function useOlderPages<Name extends HistoryCollection>(
  collection: Name,
  local: HistoryRead<DeviceHistory<HistoryRows[Name]>>,
  {plantId, customerId, rentalId, visitId}: HistoryFilter,
  reportQuery: QueryParameters,
  isEnabled = true,
): HistoryResult<HistoryRows[Name]> {
  const isFiltered = Boolean(plantId ?? customerId ?? rentalId ?? visitId);
  const windowStartDate = addCalendarDays(useToday(), 1 - HISTORY_WINDOW_DAYS);
  const query: QueryParameters = {
    ...reportQuery,
    ...(plantId && {plantId}),
    ...(customerId && {customerId}),
    ...(rentalId && {rentalId}),
    ...(visitId && {visitId}),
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
  const isTruncated = Boolean(local.value?.isTruncated);
  const needsOlder =
    local.value?.isComplete === false &&
    !isTruncated &&
    !isWithinWindow &&
    !isWindowMissing;
  const {data, hasNextPage, isFetching, isError, fetchNextPage, refetch} =
    useReportPages(collection, query, needsOlder && isEnabled);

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
    if (!local.value || local.value.isTruncated || !data) {
      return local.value?.documents ?? NO_DOCUMENTS;
    }
    return addReportRows(local.value, data);
  }, [local.value, data]);

  const isComplete =
    local.status === 'ready' &&
    !isTruncated &&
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
      if (needsOlder && isEnabled) {
        void refetch();
      }
    },
  };
}

/** Returns the documents on the device that match the filter, and older ones that also match `reportQuery`. */
export function useHistory<Name extends HistoryCollection>(
  collection: Name,
  {plantId, customerId, rentalId, visitId}: HistoryFilter = {},
  reportQuery: QueryParameters = {},
): HistoryResult<HistoryRows[Name]> {
  const reader = useDataReader();
  const filter = useMemo(
    () => ({plantId, customerId, rentalId, visitId}),
    [plantId, customerId, rentalId, visitId],
  );
  const local = useHistoryRead(
    collection,
    useMemo(
      () => reader.createHistoryReader(collection, filter),
      [reader, collection, filter],
    ),
  );
  return useOlderPages(collection, local, filter, reportQuery);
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
