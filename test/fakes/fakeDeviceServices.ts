import type {
  CameraPermission,
  CapturedImage,
  DeviceServices,
  PickedFile,
  PositionResult,
  SharedFile,
} from '../../src/services/device/device.types';
import {FakeDeviceStorage} from './FakeDeviceStorage';

export const DEFAULT_FAKE_POSITION = {
  status: 'ok',
  lat: 52.5163,
  lng: 13.3777,
  accuracyM: 8,
} as const;

export interface FakeDeviceControls {
  readonly storage: FakeDeviceStorage;
  cameraPermission: CameraPermission;
  /** The result of getPosition. A pending promise stands for a slow fix. */
  position: PositionResult | Promise<PositionResult>;
  /** The result of pickFromLibrary; empty for a cancelled dialog. */
  libraryImages: CapturedImage[];
  /** The result of pickSpreadsheet; null for a cancelled dialog. */
  pickedFile: PickedFile | null;
  readonly sharedFiles: SharedFile[];
  locales: string[];
  openSettingsCallCount: number;
  setConnected(isConnected: boolean): void;
  setInForeground(isInForeground: boolean): void;
  /** Stops the wall clock at `time`. Until the first call it follows Date.now(). */
  setTime(time: string | number): void;
  /** Advances the wall clock and the monotonic clock. It runs no timers. */
  advanceTime(durationMs: number): void;
}

export interface FakeDeviceServices extends DeviceServices {
  controls: FakeDeviceControls;
}

export interface FakeDeviceOptions extends Partial<DeviceServices> {
  /** Another instance's `controls.storage`, for a restart or a second tab. */
  storage?: FakeDeviceStorage;
}

function createObservableFlag() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    getValue: () => currentValue,
    setValue(value: boolean) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribeToChanges(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function MissingComponent(): never {
  throw new Error('Rendering requires createFakeDeviceServicesWithComponents');
}

export function createFakePickedFile(
  fileName: string,
  content: BlobPart,
): PickedFile {
  const blob = new Blob([content]);
  return {
    fileName,
    byteCount: blob.size,
    appendToForm: (form, fieldName) => form.append(fieldName, blob, fileName),
  };
}

/** A phone that is online, in the foreground and has every permission. Loads in plain Node. */
export function createFakeDeviceServices({
  storage = new FakeDeviceStorage(),
  ...overrides
}: FakeDeviceOptions = {}): FakeDeviceServices {
  const connectedFlag = createObservableFlag();
  const foregroundFlag = createObservableFlag();
  let baseTimeMs: number | undefined;
  let offsetMs = 0;

  const controls: FakeDeviceControls = {
    storage,
    cameraPermission: 'granted',
    position: DEFAULT_FAKE_POSITION,
    libraryImages: [{uri: 'file:///library/photo.jpg'}],
    pickedFile: null,
    sharedFiles: [],
    locales: ['en-GB'],
    openSettingsCallCount: 0,
    setConnected: connectedFlag.setValue,
    setInForeground: foregroundFlag.setValue,
    setTime(time) {
      baseTimeMs = new Date(time).getTime() - offsetMs;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };

  return {
    controls,
    usesRefreshCookie: false,
    secureStore: storage.secureStore,
    openDatabase: name => storage.openDatabase(name),
    openMediaDirectory: name => storage.openMediaDirectory(name),
    imageCache: {
      getDisplayUri: async cacheKey =>
        storage.cachedImageUris.get(cacheKey) ?? null,
      async writeImage(cacheKey) {
        const uri = `file:///cache/${cacheKey}`;
        storage.cachedImageUris.set(cacheKey, uri);
        return uri;
      },
      clearImages: async () => storage.cachedImageUris.clear(),
    },
    coordinator: storage.createCoordinator(),
    camera: {
      requestPermission: async () => controls.cameraPermission,
      Preview: MissingComponent,
      pickFromLibrary: async () => controls.libraryImages,
    },
    location: {getPosition: async () => controls.position},
    connectivity: {
      isConnected: connectedFlag.getValue,
      subscribeToChanges: connectedFlag.subscribeToChanges,
    },
    lifecycle: {
      isInForeground: foregroundFlag.getValue,
      subscribeToChanges: foregroundFlag.subscribeToChanges,
    },
    files: {
      pickSpreadsheet: async () => controls.pickedFile,
      async shareFile(file) {
        controls.sharedFiles.push(file);
      },
    },
    DateInput: MissingComponent,
    clock: {
      getTimeMs: () => (baseTimeMs ?? Date.now()) + offsetMs,
      getMonotonicTimeMs: () => performance.now() + offsetMs,
    },
    getLocales: () => controls.locales,
    async openSystemSettings() {
      controls.openSettingsCallCount += 1;
    },
    ...overrides,
  };
}
