import type {ApiClient} from '../api/api.types';
import {createDataReader} from '../documents/dataReader.service';
import {createMediaService} from '../media/media.service';
import {watchLocationHolds} from '../outbox/locationHold.service';
import {saveAction} from '../outbox/saveAction.service';
import {createFormDraftService} from '../storage/formDraft.service';
import type {LocalStore} from '../storage/LocalStore';
import {createSyncService, type SyncListener} from '../sync/sync.service';
import {createSyncStatus} from '../sync/syncStatus.service';
import type {UserServices} from './session.types';

/** Opens `store` and keeps it open until `signal` aborts. Rejects when it is unreadable. */
export async function openUserServices(
  store: LocalStore,
  api: ApiClient,
  listener: SyncListener,
  signal: AbortSignal,
): Promise<UserServices> {
  await store.openStore();
  const status = createSyncStatus(store);
  if (!signal.aborted) {
    const subscriptions = [
      store.followOtherInstances(),
      watchLocationHolds(store),
      store.device.connectivity.subscribeToChanges(isOnline =>
        status.setState({isOnline}),
      ),
    ];
    signal.addEventListener('abort', () =>
      subscriptions.forEach(unsubscribe => unsubscribe()),
    );
  }
  return {
    state: store.state,
    reader: createDataReader(store),
    saveAction: (action, draftKey) => saveAction(store, action, draftKey),
    formDrafts: createFormDraftService(store),
    media: createMediaService(store, api),
    sync: createSyncService(store, api, status, listener),
  };
}
