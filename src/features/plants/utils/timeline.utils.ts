import type {Instant} from '@frondlet/core/dates';
import type {
  CareEntry,
  ConditionEntry,
  RentalSide,
} from '@frondlet/core/documents';
import {compareKeys} from '@frondlet/core/text';
import type {
  HistoryCollection,
  HistoryRows,
  RentalSummary,
} from '../../../services/documents/documents.types';

export type TimelineEvent = {id: string; time: Instant} & (
  | {collection: 'rentals'; rental: RentalSummary; side: RentalSide}
  | {collection: 'careEntries'; entry: CareEntry}
  | {collection: 'conditionEntries'; entry: ConditionEntry}
);

type History = {[Name in HistoryCollection]: readonly HistoryRows[Name][]};

function listRentalEvents(rental: RentalSummary): TimelineEvent[] {
  const createEvent = (side: RentalSide, time: Instant): TimelineEvent => ({
    id: `${rental.id}/${side}`,
    time,
    collection: 'rentals',
    rental,
    side,
  });
  const handoverTime = rental.outSignature?.signedAt ?? rental.createdAt;
  return [
    createEvent('out', handoverTime),
    ...(rental.state === 'returned'
      ? [createEvent('return', rental.returnedAt ?? handoverTime)]
      : []),
  ];
}

/** Returns a plant's events, newest first. A returned rental has two: its handover and its return. */
export function listTimelineEvents(history: History): TimelineEvent[] {
  return [
    ...history.rentals.flatMap(listRentalEvents),
    ...history.careEntries.map((entry): TimelineEvent => ({
      id: entry.id,
      time: entry.capturedAt,
      collection: 'careEntries',
      entry,
    })),
    ...history.conditionEntries.map((entry): TimelineEvent => ({
      id: entry.id,
      time: entry.capturedAt,
      collection: 'conditionEntries',
      entry,
    })),
  ].sort(
    (left, right) =>
      compareKeys(right.time, left.time) ||
      compareKeys(right.collection, left.collection) ||
      compareKeys(right.id, left.id),
  );
}
