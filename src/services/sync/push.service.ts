import type {PushResult} from '@frondlet/core/sync';
import {REQUEST_TIMEOUT_MS} from '../../config';
import type {ApiClient} from '../api/api.types';
import {getErrorCode, isContentError} from '../api/ApiError';
import {pushItems} from '../api/endpoints/sync.api';
import type {OutboxAction, OutboxItem} from '../outbox/outbox.types';
import {getItemState} from '../outbox/outbox.utils';
import type {LocalStore} from '../storage/LocalStore';
import {getLastServerUpdatedAt, pickLatest} from './sync.utils';

// Far below the server's limits, so that a weak connection makes progress. One action may exceed them.
const BATCH_ITEM_COUNT = 200;
const BATCH_LENGTH = 500_000;
const MIN_UPLOAD_BYTES_PER_MS = 5;

function listSendableItems(action: OutboxAction): OutboxItem[] {
  return action.items
    .filter(item => ['unsent', 'waiting'].includes(getItemState(item)))
    .map(item => ({...item, result: undefined, isDismissed: undefined}));
}

/** Stops at an action that awaits its location, because later ones may depend on it. */
export function listReleasedActions(
  actions: readonly OutboxAction[],
): readonly OutboxAction[] {
  const heldIndex = actions.findIndex(action => action.isAwaitingLocation);
  return heldIndex < 0 ? actions : actions.slice(0, heldIndex);
}

function groupIntoBatches(actions: readonly OutboxAction[]): OutboxAction[][] {
  const batches: OutboxAction[][] = [];
  let itemCount = Infinity;
  let length = 0;
  for (const action of actions) {
    const items = listSendableItems(action);
    if (items.length === 0) {
      continue;
    }
    const actionLength = JSON.stringify(items).length;
    itemCount += items.length;
    length += actionLength;
    if (itemCount > BATCH_ITEM_COUNT || length > BATCH_LENGTH) {
      batches.push([]);
      itemCount = items.length;
      length = actionLength;
    }
    batches[batches.length - 1]?.push(action);
  }
  return batches;
}

function recordAttempt(
  store: LocalStore,
  batch: readonly OutboxAction[],
  results: readonly PushResult[],
  lastError?: OutboxAction['lastError'],
): Promise<void> {
  const resultsByItemId = new Map(results.map(result => [result.id, result]));
  return store.runTransaction(() =>
    store.commitWrites(
      store.outbox.prepareWrite(
        batch
          .flatMap(({id}) => store.outbox.records.get(id) ?? [])
          .map(action => ({
            ...action,
            attempts: action.attempts + 1,
            lastError,
            items: action.items.map(item => ({
              ...item,
              result: resultsByItemId.get(item.id) ?? item.result,
            })),
          })),
      ),
      store.prepareSyncState({
        lastAcknowledgedAt: pickLatest([
          store.syncState.lastAcknowledgedAt,
          ...results.map(result => result.serverUpdatedAt),
        ]),
      }),
    ),
  );
}

async function pushBatch(
  store: LocalStore,
  api: ApiClient,
  batch: readonly OutboxAction[],
): Promise<void> {
  const items = batch.flatMap(listSendableItems);
  const uploadTimeMs = JSON.stringify(items).length / MIN_UPLOAD_BYTES_PER_MS;
  let results: PushResult[];
  try {
    ({results} = await pushItems(
      api,
      {items, lastServerUpdatedAt: getLastServerUpdatedAt(store)},
      REQUEST_TIMEOUT_MS + Math.ceil(uploadTimeMs),
    ));
  } catch (error) {
    if (!isContentError(error)) {
      await recordAttempt(store, batch, [], getErrorCode(error));
      throw error;
    }
    // The whole request was refused. Sending its actions singly isolates the cause.
    if (batch.length > 1) {
      for (const action of batch) {
        await pushBatch(store, api, [action]);
      }
      return;
    }
    const {message, code} = error;
    const failures = items.map(({id}): PushResult => ({
      id,
      status: 'invalid',
      reason: 'validation_failed',
      message,
    }));
    return recordAttempt(store, batch, failures, code);
  }
  await recordAttempt(store, batch, results);
}

/** Sends the outbox in the order of saving. A failed request ends the push and rejects. */
export async function pushActions(
  store: LocalStore,
  api: ApiClient,
): Promise<void> {
  const actions = await store.runTransaction(() => store.listActions());
  for (const batch of groupIntoBatches(listReleasedActions(actions))) {
    await pushBatch(store, api, batch);
  }
}
