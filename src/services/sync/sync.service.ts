import type {StoreApi} from 'zustand/vanilla';
import type {ApiClient} from '../api/api.types';
import {ApiError, getErrorCode} from '../api/ApiError';
import {checkServerHealth} from '../api/endpoints/sync.api';
import {
  completeActions,
  discardAction,
  dismissConflicts,
  requeueFailedItems,
} from '../outbox/outbox.service';
import type {LocalStore} from '../storage/LocalStore';
import {applyErasures} from './erasure.service';
import {
  collectGarbage,
  pruneHistory,
  sortStoredPlants,
} from './maintenance.service';
import {pullChanges} from './pull.service';
import {pushActions} from './push.service';
import {recoverFromRestore} from './recovery.service';
import type {SyncService, SyncStatus} from './sync.types';
import {uploadPhotos} from './upload.service';

export interface SyncListener {
  /** The server answered a pull, and so the plan is active. */
  onPull(): Promise<void>;
  /** `relatedIds` are erased customers and users, and those customers' rentals. */
  onErasure(relatedIds: readonly string[]): Promise<void>;
}

export function createSyncService(
  store: LocalStore,
  api: ApiClient,
  status: StoreApi<SyncStatus>,
  listener: SyncListener,
): SyncService {
  const {connectivity, coordinator} = store.device;
  let queuedRun: Promise<void> | undefined;

  async function exchangeChanges(): Promise<void> {
    // A pull follows only a complete push, so no item's effect is pulled before its result is stored.
    await pushActions(store, api);
    const serverTime = await pullChanges(store, api);
    await listener.onPull();
    await applyErasures(store, listener.onErasure);
    await completeActions(store, serverTime);
    try {
      await uploadPhotos(store, api, () => queuedRun !== undefined);
    } finally {
      await completeActions(store, serverTime);
      await collectGarbage(store, serverTime);
      await pruneHistory(store, serverTime);
      await sortStoredPlants(store);
    }
  }

  async function runSync(): Promise<void> {
    // The platform can report no connection while the server is reachable, as on loopback.
    if (!connectivity.isConnected()) {
      await checkServerHealth(api);
    }
    status.setState({isRunning: true, isOnline: true});
    try {
      await exchangeChanges();
    } catch (error) {
      if (getErrorCode(error) !== 'history_diverged') {
        throw error;
      }
      await recoverFromRestore(store);
      await exchangeChanges();
    }
  }

  function syncNow(): Promise<void> {
    // The leading promise defers the lock request, so that queuedRun is assigned before it is cleared.
    queuedRun ??= Promise.resolve().then(() =>
      coordinator.runExclusive(`${store.name}/sync`, async () => {
        queuedRun = undefined;
        try {
          await runSync();
          status.setState({isRunning: false, lastErrorCode: undefined});
        } catch (error) {
          status.setState({
            isRunning: false,
            isOnline: connectivity.isConnected(),
            lastErrorCode: error instanceof ApiError ? error.code : 'storage',
          });
        }
      }),
    );
    return queuedRun;
  }

  return {
    status,
    syncNow,
    retryAction: async actionId => {
      await requeueFailedItems(store, actionId);
      await syncNow();
    },
    discardAction: actionId => discardAction(store, actionId),
    dismissConflicts: actionId => dismissConflicts(store, actionId),
  };
}
