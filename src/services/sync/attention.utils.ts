import type {Plant} from '@frondlet/core/documents';
import type {RentalSummary} from '../documents/documents.types';
import type {OutboxAction, OutboxItem} from '../outbox/outbox.types';
import {
  getConflictReason,
  getItemState,
  isActionPending,
  isItemConfirmed,
  listUnsentPhotos,
} from '../outbox/outbox.utils';
import type {LocalState} from '../storage/localStore.types';

export type ActionStatus =
  'failed' | 'waiting' | 'uploadFailed' | 'conflict' | 'pending' | 'sent';

/** True when the document itself records the item's conflict until somebody resolves it. */
export function isConflictOnDocument(
  item: OutboxItem,
  {collections}: LocalState,
): boolean {
  const reason = getConflictReason(item);
  if (reason === 'plant_already_rented' || reason === 'plant_not_available') {
    return Boolean(collections.openRentals.get(item.docId)?.conflictReason);
  }
  return (
    reason === 'duplicate_plant_code' &&
    Boolean(collections.plants.get(item.docId)?.requestedCode)
  );
}

/** Lists the items whose conflict the user has yet to read. */
export function listConflictItems(
  action: OutboxAction,
  state: LocalState,
): OutboxItem[] {
  return action.items.filter(
    item =>
      getConflictReason(item) &&
      !item.isDismissed &&
      isItemConfirmed(item, state.cursor) &&
      !isConflictOnDocument(item, state),
  );
}

export function getActionStatus(
  action: OutboxAction,
  state: LocalState,
): ActionStatus {
  const itemStates = action.items.map(getItemState);
  if (itemStates.includes('failed')) {
    return 'failed';
  }
  if (itemStates.includes('unsent')) {
    return 'pending';
  }
  if (itemStates.includes('waiting')) {
    return 'waiting';
  }
  const photos = listUnsentPhotos(action, state.photos);
  if (photos.some(photo => photo.uploadState === 'failed')) {
    return 'uploadFailed';
  }
  if (listConflictItems(action, state).length > 0) {
    return 'conflict';
  }
  return isActionPending(action, state.photos) ? 'pending' : 'sent';
}

export function needsAttention(status: ActionStatus): boolean {
  return status !== 'pending' && status !== 'sent';
}

export function listRejectedRentals(
  openRentals: ReadonlyMap<string, RentalSummary>,
): RentalSummary[] {
  return [...openRentals.values()].filter(rental => rental.conflictReason);
}

/** Lists the plants that the server stored under a suffixed code. */
export function listSuffixedPlants(
  plants: ReadonlyMap<string, Plant>,
): Plant[] {
  return [...plants.values()].filter(plant => plant.requestedCode);
}
