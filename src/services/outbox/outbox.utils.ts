import type {ConflictReason} from '@frondlet/core/documents';
import {listMediaIds} from '@frondlet/core/erasure';
import type {Photo} from '../media/media.types';
import type {OutboxAction, OutboxItem} from './outbox.types';

/**
 * "waiting": the server lacks a document that the item references.
 * "acknowledged": the server has applied the item or recorded its conflict.
 */
export type ItemState = 'unsent' | 'waiting' | 'failed' | 'acknowledged';

export function getItemState({result}: OutboxItem): ItemState {
  if (!result) {
    return 'unsent';
  }
  if (result.status === 'invalid') {
    return 'failed';
  }
  return result.status === 'conflict' && result.reason === 'missing_reference'
    ? 'waiting'
    : 'acknowledged';
}

export function isItemAcknowledged(item: OutboxItem): boolean {
  return getItemState(item) === 'acknowledged';
}

/** True when the documents at `cursor` hold the item's effect. */
export function isItemConfirmed(item: OutboxItem, cursor = ''): boolean {
  return (
    isItemAcknowledged(item) && (item.result?.serverUpdatedAt ?? '') <= cursor
  );
}

export function getConflictReason({
  result,
}: OutboxItem): ConflictReason | undefined {
  return result?.status === 'conflict' ? result.reason : undefined;
}

export function listItemMediaIds(items: readonly OutboxItem[]): string[] {
  return [...new Set(items.flatMap(({payload = {}}) => listMediaIds(payload)))];
}

export function listUnsentPhotos(
  action: OutboxAction,
  photos: ReadonlyMap<string, Photo>,
): Photo[] {
  return action.mediaIds
    .flatMap(mediaId => photos.get(mediaId) ?? [])
    .filter(photo => photo.uploadState !== 'uploaded');
}

export function isActionPending(
  action: OutboxAction,
  photos: ReadonlyMap<string, Photo>,
): boolean {
  return (
    !action.items.every(isItemAcknowledged) ||
    listUnsentPhotos(action, photos).length > 0
  );
}

/** Returns `action` with the items that satisfy `predicate`, and their images; itself if all do. */
export function filterActionItems(
  action: OutboxAction,
  predicate: (item: OutboxItem) => boolean,
): OutboxAction {
  const items = action.items.filter(predicate);
  if (items.length === action.items.length) {
    return action;
  }
  const mediaIds = new Set(listItemMediaIds(items));
  return {
    ...action,
    items,
    mediaIds: action.mediaIds.filter(mediaId => mediaIds.has(mediaId)),
  };
}
