import {createBrowserDeviceServices} from '../../src/services/device/browser';
import type {
  CameraPermission,
  DeviceServices,
  PositionResult,
} from '../../src/services/device/device.types';
import {getControl, subscribeToControl} from './controls';
import {FakeCameraPreview} from './FakeCameraPreview';

const POSITION_DELAY_MS = 600;
const POSITION_ACCURACY_M = 8;

/** Keeps the preview's storage apart from the office tool's, which has the same origin. */
function addPrefix(name: string): string {
  return `preview:${name}`;
}

async function getPosition(timeoutMs: number): Promise<PositionResult> {
  const status = getControl('locationStatus').value as PositionResult['status'];
  await new Promise<void>(resolve =>
    setTimeout(resolve, status === 'timeout' ? timeoutMs : POSITION_DELAY_MS),
  );
  if (status !== 'ok') {
    return {status};
  }
  const {value, placeholder} = getControl('coordinates');
  const [lat = NaN, lng = NaN] = (value || placeholder)
    .split(',')
    .map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {status, lat, lng, accuracyM: POSITION_ACCURACY_M}
    : {status: 'unavailable'};
}

export function createPreviewDeviceServices(): DeviceServices {
  const browser = createBrowserDeviceServices();
  const {coordinator} = browser;
  const isConnected = (): boolean => !getControl('airplaneMode').checked;

  return {
    ...browser,
    usesRefreshCookie: false,
    secureStore: {
      getItem: async key => localStorage.getItem(addPrefix(key)),
      setItem: async (key, value) =>
        localStorage.setItem(addPrefix(key), value),
      removeItem: async key => localStorage.removeItem(addPrefix(key)),
    },
    openDatabase: name => browser.openDatabase(addPrefix(name)),
    openMediaDirectory: name => browser.openMediaDirectory(addPrefix(name)),
    coordinator: {
      runExclusive: (name, task) =>
        coordinator.runExclusive(addPrefix(name), task),
      broadcastMessage: (name, message) =>
        coordinator.broadcastMessage(addPrefix(name), message),
      subscribeToMessages: (name, listener) =>
        coordinator.subscribeToMessages(addPrefix(name), listener),
    },
    camera: {
      ...browser.camera,
      requestPermission: async () =>
        getControl('cameraPermission').value as CameraPermission,
      Preview: FakeCameraPreview,
    },
    location: {getPosition},
    connectivity: {
      isConnected,
      subscribeToChanges: listener =>
        subscribeToControl('airplaneMode', () => listener(isConnected())),
    },
    openSystemSettings: async () => getControl('cameraPermission').focus(),
  };
}
