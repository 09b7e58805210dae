import type {Instant} from '@frondlet/core/dates';
import type {ConflictReason} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {createDocumentKey} from '@frondlet/core/sync';
import {createId} from '../id.utils';
import {getDraftId} from '../storage/formDraft.service';
import type {LocalStore} from '../storage/LocalStore';
import type {FormDraftKey} from '../storage/localStore.types';
import {StorageError} from '../storage/StorageError';
import {applyPendingLocations} from './locationHold.service';
import type {
  DocumentChange,
  OutboxAction,
  OutboxItem,
  SaveFailure,
  SaveResult,
  UserAction,
} from './outbox.types';
import {listItemMediaIds} from './outbox.utils';

/** The server keeps the signature of an item with one of these, so the item is saved and sent. */
const SIGNED_RECORD_CONFLICTS: readonly string[] = [
  'plant_already_rented',
  'plant_not_available',
  'rental_already_returned',
] satisfies ConflictReason[];

/** Covers the request's envelope and the locations that arrive after the save. */
const PUSH_BYTE_MARGIN = 1024 * 1024;

/** Completes each change to a whole document, stamped later than its previous version. */
async function createItems(
  store: LocalStore,
  changes: readonly DocumentChange[],
): Promise<{items: OutboxItem[]; savedAt: Instant}> {
  const {reader} = store.overlay;
  const partialItems = changes.map(({collection, docId, op, ...change}) => ({
    id: createId(),
    collection,
    docId,
    op,
    payload: 'fields' in change ? change.fields : {},
  }));
  await reader.preloadDocuments(partialItems);

  const {serverOffsetMs = 0, serverTimeMs = 0} = store.syncState;
  // The lower bound applies when the clock has been set back since the latest pull.
  const timeMs = Math.max(
    store.device.clock.getTimeMs() + serverOffsetMs,
    serverTimeMs,
  );
  let latestTimeMs = timeMs;
  const versionsByKey = new Map<string, {updatedAt: Instant}>();
  const items = partialItems.map(item => {
    const key = createDocumentKey(item.collection, item.docId);
    const previous =
      versionsByKey.get(key) ?? reader.getDocument(item.collection, item.docId);
    const updatedAtMs = previous
      ? Math.max(timeMs, Date.parse(previous.updatedAt) + 1)
      : timeMs;
    latestTimeMs = Math.max(latestTimeMs, updatedAtMs);
    const updatedAt = new Date(updatedAtMs).toISOString();
    if (item.op === 'delete') {
      return {...item, payload: {updatedAt}};
    }
    const version = {
      createdAt: updatedAt,
      ...previous,
      // An inherited "retired" would retire a plant that has since been put in care.
      status: undefined,
      ...item.payload,
      updatedAt,
    };
    versionsByKey.set(key, version);
    return store.overlay.normalizeItem({...item, payload: version});
  });
  return {items, savedAt: new Date(latestTimeMs).toISOString()};
}

function checkLimits(items: readonly OutboxItem[]): SaveFailure | undefined {
  const byteCount = new TextEncoder().encode(JSON.stringify(items)).length;
  return items.length > LIMITS.pushItemCount ||
    byteCount > LIMITS.pushByteCount - PUSH_BYTE_MARGIN
    ? {
        status: 'refused',
        reason: 'limit_exceeded',
        message: `itemCount=${items.length} with byteCount=${byteCount} does not fit one push`,
      }
    : undefined;
}

async function commitAction(
  store: LocalStore,
  {kind, changes}: UserAction,
  draftKey: FormDraftKey | undefined,
): Promise<SaveResult> {
  const {items, savedAt} = await createItems(store, changes);
  const limitFailure = checkLimits(items);
  if (limitFailure) {
    return limitFailure;
  }
  await store.overlay.reader.preloadDocuments(items);
  const {results} = store.overlay.evaluateItems(items, savedAt);
  const problems = items.flatMap(({docId}, index) => {
    const result = results[index];
    return result && result.status !== 'ok' ? [{...result, docId}] : [];
  });
  const refusals = problems.filter(
    ({reason}) => !SIGNED_RECORD_CONFLICTS.includes(reason),
  );
  // A missing reference is usually the effect of another item's refusal.
  const refusal =
    refusals.find(({reason}) => reason !== 'missing_reference') ?? refusals[0];
  if (refusal) {
    const {reason, docId, message} = refusal;
    return {status: 'refused', reason, docId, message};
  }

  const sequenceNumber = (store.syncState.lastSequenceNumber ?? 0) + 1;
  const action: OutboxAction = {
    id: createId(),
    sequenceNumber,
    kind,
    savedAt,
    items,
    mediaIds: listItemMediaIds(items).filter(mediaId =>
      store.photos.records.has(mediaId),
    ),
    attempts: 0,
    isAwaitingLocation: changes.some(
      change => change.op === 'upsert' && change.pendingLocation,
    ),
  };
  await store.commitWrites(
    store.outbox.prepareWrite([action]),
    store.prepareSyncState({lastSequenceNumber: sequenceNumber}),
    draftKey && store.formDrafts.prepareWrite([], [getDraftId(draftKey)]),
  );
  if (action.isAwaitingLocation) {
    void applyPendingLocations(store, action, changes);
  }
  return {
    status: 'saved',
    conflicts: problems.map(({docId, reason}) => ({
      docId,
      reason: reason as ConflictReason,
    })),
  };
}

export async function saveAction(
  store: LocalStore,
  action: UserAction,
  draftKey?: FormDraftKey,
): Promise<SaveResult> {
  let result: SaveResult | undefined;
  try {
    return await store.runTransaction(async () => {
      result = await commitAction(store, action, draftKey);
      return result;
    });
  } catch (error) {
    const reason = error instanceof StorageError ? error.code : 'unknown';
    // A failure after the commit leaves `result` at "saved".
    return result ?? {status: 'failed', reason, message: String(error)};
  }
}
