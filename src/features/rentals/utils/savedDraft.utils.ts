import type {Location} from '@frondlet/core/documents';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {createId} from '../../../services/id.utils';
import type {DocumentChange} from '../../../services/outbox/outbox.types';
import {groupItems, type Group} from '../../../shared/utils/group.utils';
import type {
  FlowLine,
  FlowReferences,
  FlowValues,
  SavedDraft,
  StoredFlow,
} from '../flow.types';
import {
  changeEvidence,
  createEmptyDetails,
  extractTypedLocation,
} from './flowDetails.utils';
import {sortRentals} from './rentalSort.utils';

/** False for a draft that holds a rejected activation, which only a conflict resolution may change. */
export function isPreparedDraft(
  rental: RentalSummary | undefined,
): rental is RentalSummary & {state: 'draft'} {
  return rental?.state === 'draft' && !rental.conflictReason;
}

export function getDraftGroupId(rental: RentalSummary): string {
  return rental.outSignatureGroupId ?? rental.id;
}

/** Returns the prepared drafts by the id of the delivery that they belong to. */
export function groupPreparedDrafts(
  openRentals: FlowReferences['openRentals'],
): Map<string, Group<RentalSummary>> {
  const drafts = [...openRentals.values()].filter(isPreparedDraft);
  return new Map(
    groupItems(drafts, getDraftGroupId).map(group => [
      getDraftGroupId(group[0]),
      group,
    ]),
  );
}

/** `unsyncedValues` supplies what a draft rental cannot hold: the condition check and the signature. */
export function restoreSavedDraft(
  draft: RentalSummary,
  {plants, openRentals, today}: FlowReferences,
  unsyncedValues: FlowValues | undefined,
): StoredFlow {
  const groupId = getDraftGroupId(draft);
  const drafts = sortRentals(
    groupPreparedDrafts(openRentals).get(groupId) ?? [],
    {key: 'plantCode', order: 'asc'},
    {plants},
  );
  const details = unsyncedValues?.details ?? createEmptyDetails(today);
  return {
    signerName: '',
    ...unsyncedValues,
    location: draft.deliveryLocation,
    details: {
      ...changeEvidence(details, 'out', {photoIds: draft.outPhotoIds}),
      customerId: draft.customerId,
      startDate: draft.startDate ?? today,
      plannedReturnDate: draft.plannedReturnDate,
      outPlants: drafts.map(({plantId, dailyRate = '', placement = ''}) => ({
        plantId,
        rentalId: createId(),
        dailyRate,
        placement,
      })),
      savedDraft: {
        groupId,
        rentalIdsByPlantId: Object.fromEntries(
          drafts.map(({id, plantId}) => [plantId, id]),
        ),
      },
    },
  };
}

export function createDraftChanges(
  lines: readonly FlowLine[],
  groupId: string,
  location: Location,
): DocumentChange[] {
  return lines.map(({rentalId, fields}) => ({
    op: 'upsert',
    collection: 'rentals',
    docId: rentalId,
    fields: {
      ...fields,
      state: 'draft',
      deliveryLocation: extractTypedLocation(location),
      outSignatureGroupId: groupId,
    },
  }));
}

export function createCancellation(rentalId: string): DocumentChange {
  return {
    op: 'upsert',
    collection: 'rentals',
    docId: rentalId,
    fields: {state: 'cancelled'},
  };
}

/** Cancels the drafts of the plants that were taken out of a saved delivery. */
export function cancelRemovedDrafts(
  savedDraft: SavedDraft | undefined,
  lines: readonly FlowLine[],
  openRentals: FlowReferences['openRentals'],
): DocumentChange[] {
  const retainedIds = new Set(lines.map(line => line.rentalId));
  return Object.values(savedDraft?.rentalIdsByPlantId ?? {})
    .filter(id => !retainedIds.has(id) && isPreparedDraft(openRentals.get(id)))
    .map(createCancellation);
}
