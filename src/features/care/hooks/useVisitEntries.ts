import {addCalendarDays, type Instant} from '@frondlet/core/dates';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {useHistory} from '../../../shared/hooks/data';

export interface VisitEntries {
  entries: (CareEntry | ConditionEntry)[];
  /** False when the server may hold further entries of the visit. */
  isComplete: boolean;
  isLoading: boolean;
}

export function useVisitEntries(
  visitId: string,
  capturedAt: Instant,
): VisitEntries {
  // The date range lets the server use its time index, and a recent visit needs no request.
  const utcDate = capturedAt.slice(0, 10);
  const dateRange = {
    fromDate: addCalendarDays(utcDate, -1),
    toDate: addCalendarDays(utcDate, 1),
  };
  const care = useHistory('careEntries', {visitId}, dateRange);
  const condition = useHistory('conditionEntries', {visitId}, dateRange);
  return {
    entries: [...care.documents, ...condition.documents],
    isComplete: care.isComplete && condition.isComplete,
    isLoading: [care, condition].some(
      ({status, isLoadingOlder}) => status === 'loading' || isLoadingOlder,
    ),
  };
}
