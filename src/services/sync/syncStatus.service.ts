import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {isActionPending} from '../outbox/outbox.utils';
import type {LocalStore} from '../storage/LocalStore';
import type {LocalState} from '../storage/localStore.types';
import {
  getActionStatus,
  listRejectedRentals,
  listSuffixedPlants,
  needsAttention,
} from './attention.utils';
import type {SyncStatus} from './sync.types';

/** Returns a status that follows `store`. The sync engine sets the remaining fields. */
export function createSyncStatus(store: LocalStore): StoreApi<SyncStatus> {
  const userId = store.getSession().user.id;
  const countsByCollection = new WeakMap<object, number>();

  function countCached(collection: object, list: () => unknown[]): number {
    const count = countsByCollection.get(collection) ?? list().length;
    countsByCollection.set(collection, count);
    return count;
  }

  function deriveStatus(
    state: LocalState,
  ): Omit<SyncStatus, 'isRunning' | 'isOnline'> {
    const {actions, photos, lastSyncAt, firstSync} = state;
    const {openRentals, plants} = state.collections;
    return {
      pendingCount: actions.filter(action => isActionPending(action, photos))
        .length,
      attentionCount:
        actions.filter(action => needsAttention(getActionStatus(action, state)))
          .length +
        countCached(openRentals, () =>
          listRejectedRentals(openRentals).filter(
            rental => rental.lenderUserId === userId,
          ),
        ) +
        countCached(plants, () =>
          listSuffixedPlants(plants).filter(
            plant => plant.createdBy === userId,
          ),
        ),
      lastSyncAt,
      firstSync,
    };
  }

  const status = createStore<SyncStatus>(() => ({
    ...deriveStatus(store.state.getState()),
    isRunning: false,
    isOnline: store.device.connectivity.isConnected(),
  }));
  store.state.subscribe(state => {
    const nextStatus = {...status.getState(), ...deriveStatus(state)};
    if (!shallow(nextStatus, status.getState())) {
      status.setState(nextStatus);
    }
  });
  return status;
}
