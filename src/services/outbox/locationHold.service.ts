import {locationSchema, type Location} from '@frondlet/core/documents';
import {LOCATION_TIMEOUT_MS} from '../../config';
import type {Unsubscribe} from '../device/device.types';
import type {LocalStore} from '../storage/LocalStore';
import type {DocumentChange, OutboxAction, OutboxItem} from './outbox.types';

function getLocationField({collection, payload}: OutboxItem): string {
  if (collection !== 'rentals') {
    return 'location';
  }
  return payload?.state === 'returned' ? 'returnLocation' : 'deliveryLocation';
}

/** Does nothing once the action is released, because it may have been sent. */
function releaseAction(
  store: LocalStore,
  actionId: string,
  locationsByItemId?: ReadonlyMap<string, Location | undefined>,
): Promise<void> {
  return store.runTransaction(async () => {
    const action = store.outbox.records.get(actionId);
    if (!action?.isAwaitingLocation) {
      return;
    }
    const items = action.items.map(item => {
      const location = locationsByItemId?.get(item.id);
      return location
        ? {
            ...item,
            payload: {...item.payload, [getLocationField(item)]: location},
          }
        : item;
    });
    await store.commitWrites(
      store.outbox.prepareWrite([
        {...action, items, isAwaitingLocation: false},
      ]),
    );
  });
}

/** Never rejects: after any failure, the hold expires and the saved location is sent. */
export async function applyPendingLocations(
  store: LocalStore,
  action: OutboxAction,
  changes: readonly DocumentChange[],
): Promise<void> {
  const locations = await Promise.all(
    changes.map(change =>
      change.op === 'upsert'
        ? change.pendingLocation?.catch(() => undefined)
        : undefined,
    ),
  );
  const locationsByItemId = new Map(
    action.items.map((item, index) => [
      item.id,
      locationSchema.safeParse(locations[index]).data,
    ]),
  );
  await releaseAction(store, action.id, locationsByItemId).catch(() => {});
}

/** Releases each held action LOCATION_TIMEOUT_MS after this instance first sees it. */
export function watchLocationHolds(store: LocalStore): Unsubscribe {
  const timersByActionId = new Map<string, ReturnType<typeof setTimeout>>();

  function startTimers(): void {
    for (const {id, isAwaitingLocation} of store.listActions()) {
      if (isAwaitingLocation && !timersByActionId.has(id)) {
        const timer = setTimeout(() => {
          timersByActionId.delete(id);
          // After a failure, the next change of the store starts a new timer.
          releaseAction(store, id).catch(() => {});
        }, LOCATION_TIMEOUT_MS);
        timersByActionId.set(id, timer);
      }
    }
  }

  startTimers();
  const unsubscribe = store.state.subscribe(startTimers);
  return () => {
    unsubscribe();
    timersByActionId.forEach(timer => clearTimeout(timer));
  };
}
