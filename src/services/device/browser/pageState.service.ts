import type {
  ConnectivityService,
  LifecycleService,
  Unsubscribe,
} from '../device.types';

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

export const connectivityService: ConnectivityService = {
  isConnected: () => navigator.onLine,
  subscribeToChanges: listener =>
    subscribeToEvents(window, ['online', 'offline'], () =>
      listener(navigator.onLine),
    ),
};

export const lifecycleService: LifecycleService = {
  isInForeground: () => !document.hidden,
  subscribeToChanges: listener =>
    subscribeToEvents(document, ['visibilitychange'], () =>
      listener(!document.hidden),
    ),
};
