import type {OutboxAction} from '../outbox/outbox.types';
import {
  getConflictReason,
  getItemState,
  isItemAcknowledged,
} from '../outbox/outbox.utils';
import type {LocalStore} from '../storage/LocalStore';

function resetAction(action: OutboxAction): OutboxAction {
  return {
    ...action,
    completedAt: undefined,
    items: action.items.map(item =>
      getItemState(item) === 'failed'
        ? item
        : {
            ...item,
            result: undefined,
            // Devices resend in any order, so an old edit that now loses to a later one is no news.
            isDismissed:
              item.isDismissed ||
              (isItemAcknowledged(item) && !getConflictReason(item)),
          },
    ),
  };
}

/**
 * Prepares the store after history_diverged: everything that the restored server
 * may lack is pending again. An interrupted call is repeated, because the values
 * that cause history_diverged are cleared last.
 */
export function recoverFromRestore(store: LocalStore): Promise<void> {
  return store.runTransaction(async () => {
    const retained = store.openRetainedActions();
    const retainedActions = await retained.loadRecords();
    const actions = [
      ...new Map([...retainedActions, ...store.outbox.records]).values(),
    ];
    await store.commitWrites(
      store.photos.prepareWrite(
        actions
          .flatMap(action => action.mediaIds)
          .flatMap(mediaId => store.photos.records.get(mediaId) ?? [])
          .map(photo => ({...photo, uploadState: 'pending', attempts: 0})),
      ),
      store.outbox.prepareWrite(actions.map(resetAction)),
      retained.prepareWrite([], [...retainedActions.keys()]),
    );
    await store.documents.clearDocuments();
    await store.commitWrites(
      store.prepareSyncState({lastAcknowledgedAt: undefined}),
    );
  });
}
