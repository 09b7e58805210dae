import {MINUTE_MS} from '../config';
import type {TransportOptions} from './api/api.types';
import {createTransport} from './api/client';
import type {AppServices, ServerDataEvent} from './appServices.types';
import type {DeviceServices, Unsubscribe} from './device/device.types';
import {
  createSessionService,
  SESSION_CHANNEL_NAME,
} from './session/session.service';
import type {SessionService, UserServices} from './session/session.types';
import {startSyncScheduler} from './sync/syncScheduler.service';

const ACCESS_CHECK_INTERVAL_MS = MINUTE_MS;

/** Runs a sync scheduler for whoever is signed in. */
function followSession(
  device: DeviceServices,
  session: SessionService,
): Unsubscribe {
  let scheduledServices: UserServices | undefined;
  let stopScheduler: Unsubscribe | undefined;

  function updateScheduler(): void {
    const state = session.state.getState();
    const services = state.status === 'signedIn' ? state.services : undefined;
    if (services !== scheduledServices) {
      stopScheduler?.();
      scheduledServices = services;
      stopScheduler = services && startSyncScheduler(device, services);
    }
  }

  updateScheduler();
  const unsubscribe = session.state.subscribe(updateScheduler);
  return () => {
    unsubscribe();
    stopScheduler?.();
  };
}

function startServices(
  device: DeviceServices,
  session: SessionService,
): Unsubscribe {
  function checkAccessIf(condition: boolean): void {
    if (condition) {
      void session.checkAccess();
    }
  }
  const timer = setInterval(
    () => checkAccessIf(device.lifecycle.isInForeground()),
    ACCESS_CHECK_INTERVAL_MS,
  );
  const subscriptions = [
    followSession(device, session),
    device.connectivity.subscribeToChanges(checkAccessIf),
    device.lifecycle.subscribeToChanges(checkAccessIf),
    device.coordinator.subscribeToMessages(
      SESSION_CHANNEL_NAME,
      session.restoreSession,
    ),
  ];
  void session.restoreSession().then(session.checkAccess);
  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    session.closeSession();
  };
}

/** Creates one instance of the app's data layer. Nothing runs before startServices or restoreSession. */
export function createAppServices(
  device: DeviceServices,
  transportOptions?: TransportOptions,
): AppServices {
  const listeners = new Set<(event: ServerDataEvent) => void>();
  const {session, api} = createSessionService(
    device,
    createTransport(transportOptions),
    event => listeners.forEach(listener => listener(event)),
  );
  return {
    device,
    api,
    session,
    subscribeToServerData: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    startServices: () => startServices(device, session),
  };
}
