import {SECOND_MS, SYNC_INTERVAL_MS} from '../../config';
import type {DeviceServices, Unsubscribe} from '../device/device.types';
import type {UserServices} from '../session/session.types';
import type {LocalState} from '../storage/localStore.types';
import {listReleasedActions} from './push.service';

const SAVE_DELAY_MS = 200;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Doubles with each failure up to SYNC_INTERVAL_MS; jitter spreads the devices after an outage. */
function computeRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    SYNC_INTERVAL_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

function getLastReleasedNumber({actions}: LocalState): number {
  return listReleasedActions(actions).slice(-1)[0]?.sequenceNumber ?? 0;
}

/** Syncs now, after each save, on reconnection, on entering the foreground, and periodically there. */
export function startSyncScheduler(
  {connectivity, lifecycle}: DeviceServices,
  {state, sync}: UserServices,
): Unsubscribe {
  let periodicTimer: ReturnType<typeof setTimeout> | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runSync(): Promise<void> {
    clearTimeout(periodicTimer);
    await sync.syncNow();
    failureCount = sync.status.getState().lastErrorCode ? failureCount + 1 : 0;
    clearTimeout(periodicTimer);
    if (!isStopped && lifecycle.isInForeground()) {
      periodicTimer = setTimeout(
        runSync,
        failureCount > 0 && connectivity.isConnected()
          ? computeRetryDelayMs(failureCount)
          : SYNC_INTERVAL_MS,
      );
    }
  }

  function restartSync(): void {
    failureCount = 0;
    void runSync();
  }

  const subscriptions = [
    connectivity.subscribeToChanges(isConnected => {
      if (isConnected) {
        restartSync();
      }
    }),
    lifecycle.subscribeToChanges(isInForeground =>
      isInForeground ? restartSync() : clearTimeout(periodicTimer),
    ),
    state.subscribe((current, previous) => {
      if (getLastReleasedNumber(current) > getLastReleasedNumber(previous)) {
        clearTimeout(saveTimer);
        saveTimer = setTimeout(runSync, SAVE_DELAY_MS);
      }
    }),
  ];
  restartSync();
  return () => {
    isStopped = true;
    clearTimeout(periodicTimer);
    clearTimeout(saveTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
