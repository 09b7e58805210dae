import type {Instant} from '@frondlet/core/dates';
import {createId} from '../id.utils';
import {deletePhotos} from '../media/media.service';
import type {LocalStore} from '../storage/LocalStore';
import type {RecordSet} from '../storage/RecordSet';
import {
  getActionStatus,
  isConflictOnDocument,
  listConflictItems,
} from '../sync/attention.utils';
import type {OutboxAction, OutboxItem} from './outbox.types';
import {
  filterActionItems,
  getItemState,
  isItemAcknowledged,
  isItemConfirmed,
  listUnsentPhotos,
} from './outbox.utils';

/** Stores the actions that `updateAction` replaces, and removes the emptied ones. Call inside a transaction. */
export function updateActions(
  store: LocalStore,
  actions: RecordSet<OutboxAction>,
  updateAction: (action: OutboxAction) => OutboxAction,
): Promise<void> {
  const changedActions = [...actions.records.values()]
    .map(updateAction)
    .filter(action => action !== actions.records.get(action.id));
  return store.commitWrites(
    actions.prepareWrite(
      changedActions.filter(({items}) => items.length > 0),
      changedActions.filter(({items}) => items.length === 0).map(({id}) => id),
    ),
  );
}

function editAction(
  store: LocalStore,
  actionId: string,
  updateAction: (action: OutboxAction) => OutboxAction,
): Promise<void> {
  return store.runTransaction(() =>
    updateActions(store, store.outbox, action =>
      action.id === actionId ? updateAction(action) : action,
    ),
  );
}

function dismissItems(
  action: OutboxAction,
  dismissedItems: readonly OutboxItem[],
): OutboxAction {
  return dismissedItems.length === 0
    ? action
    : {
        ...action,
        items: action.items.map(item =>
          dismissedItems.includes(item) ? {...item, isDismissed: true} : item,
        ),
      };
}

/** The server repeats a recorded refusal, so each failed item gets a new id. */
export function requeueFailedItems(
  store: LocalStore,
  actionId: string,
): Promise<void> {
  return editAction(store, actionId, action => ({
    ...action,
    items: action.items.map(item =>
      getItemState(item) === 'failed'
        ? {...item, id: createId(), result: undefined}
        : item,
    ),
  }));
}

/** Removes what the action's status refers to: its refused items, or else its failed images. */
export function discardAction(
  store: LocalStore,
  actionId: string,
): Promise<void> {
  return store.runTransaction(async () => {
    const action = store.outbox.records.get(actionId);
    if (action?.items.every(isItemAcknowledged)) {
      const failedIds = listUnsentPhotos(action, store.photos.records)
        .filter(photo => photo.uploadState === 'failed')
        .map(photo => photo.id);
      await deletePhotos(store, failedIds);
    }
    await updateActions(store, store.outbox, candidate =>
      candidate === action
        ? filterActionItems(
            action,
            item => !item.result || isItemAcknowledged(item),
          )
        : candidate,
    );
  });
}

export function dismissConflicts(
  store: LocalStore,
  actionId: string,
): Promise<void> {
  return editAction(store, actionId, action =>
    dismissItems(action, listConflictItems(action, store.state.getState())),
  );
}

/** True when the user has repeated the action for the item's document, and the server accepted that. */
function isItemSuperseded(
  item: OutboxItem,
  {kind, sequenceNumber}: OutboxAction,
  actions: readonly OutboxAction[],
): boolean {
  return (
    item.result !== undefined &&
    !isItemAcknowledged(item) &&
    actions.some(
      later =>
        later.sequenceNumber > sequenceNumber &&
        later.kind === kind &&
        later.items.some(
          ({docId, result}) => docId === item.docId && result?.status === 'ok',
        ),
    )
  );
}

/** Moves the actions that need nothing more from the outbox to the retained set. */
export async function completeActions(
  store: LocalStore,
  completedAt: Instant,
): Promise<void> {
  if (store.outbox.records.size === 0) {
    return;
  }
  await store.runTransaction(async () => {
    const state = store.state.getState();
    await updateActions(store, store.outbox, action =>
      filterActionItems(
        dismissItems(
          action,
          action.items.filter(
            item => !item.isDismissed && isConflictOnDocument(item, state),
          ),
        ),
        item => !isItemSuperseded(item, action, state.actions),
      ),
    );
    const completedActions = store
      .listActions()
      .filter(
        action =>
          getActionStatus(action, state) === 'sent' &&
          action.items.every(item => isItemConfirmed(item, state.cursor)),
      );
    await store.commitWrites(
      store
        .openRetainedActions()
        .prepareWrite(
          completedActions.map(action => ({...action, completedAt})),
        ),
      store.outbox.prepareWrite(
        [],
        completedActions.map(action => action.id),
      ),
    );
  });
}
