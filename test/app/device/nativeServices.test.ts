import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import {Platform} from 'react-native';
import type {
  DeviceServices,
  UploadFile,
} from '../../../src/services/device/device.types';
import {createFakeNativeModules} from '../../fakes/fakeNativeModules';

jest.mock('react-native-vision-camera', () => ({}));

const PLATFORM = Platform.OS;
const STORE_NAME = 'https://plants.example:8443/org/user';
const CAPTURED_IMAGE = {uri: 'file:///container/1/tmp/capture.jpg'};

let nativeModules: ReturnType<typeof createFakeNativeModules>;
let services: DeviceServices;

/** Loads every module again, as a process start does; the native state persists. */
function launchApp(): DeviceServices {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, nativeModules);
  return require('../../../src/services/device/native').createNativeDeviceServices();
}

function emitNativeEvent(eventName: string, payload: object) {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}

function getFormPart(file: UploadFile | null) {
  const append = jest.fn();
  file?.appendToForm({append} as unknown as FormData, 'file');
  return append.mock.lastCall?.[1] as {uri: string; name: string; type: string};
}

beforeEach(async () => {
  jest.useFakeTimers();
  nativeModules = createFakeNativeModules();
  await nativeModules.ReactNativeFs.writeFile(
    '/container/1/tmp/capture.jpg',
    'SlBH',
  );
  services = launchApp();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('media directory', () => {
  test('finds files for upload after the container moves and the cache is cleared', async () => {
    await services
      .openMediaDirectory(STORE_NAME)
      .writePhoto('photo-1', CAPTURED_IMAGE);
    await services
      .openMediaDirectory(STORE_NAME)
      .writePng('signature-1', 'UE5H');
    nativeModules.ReactNativeFs.simulateAppUpdate();

    const directory = launchApp().openMediaDirectory(STORE_NAME);
    const photoPart = getFormPart(await directory.getUploadFile('photo-1'));
    const signaturePart = getFormPart(
      await directory.getUploadFile('signature-1'),
    );
    expect([
      photoPart.type,
      nativeModules.ReactNativeFs.readUri(photoPart.uri),
    ]).toEqual(['image/jpeg', 'SlBH']);
    expect([
      signaturePart.type,
      nativeModules.ReactNativeFs.readUri(signaturePart.uri),
    ]).toEqual(['image/png', 'UE5H']);
    expect(await directory.getDisplayUri('photo-1')).toBe(photoPart.uri);
    expect(await directory.listMediaIds()).toEqual(['photo-1', 'signature-1']);
  });

  test('writePhoto only scales down to 1600 px, drops metadata and deletes the original', async () => {
    const directory = services.openMediaDirectory(STORE_NAME);
    await directory.writePhoto('photo-1', CAPTURED_IMAGE);
    expect(nativeModules.ImageResizer.createResizedImage).toHaveBeenCalledWith(
      CAPTURED_IMAGE.uri,
      1600,
      1600,
      'JPEG',
      80,
      'contain',
      true,
      0,
      null,
      false,
    );
    await expect(
      directory.writePhoto('photo-2', CAPTURED_IMAGE),
    ).rejects.toThrow('Unable to load');
    expect(await directory.listMediaIds()).toEqual(['photo-1']);
  });

  test('replaces and deletes files, and isolates directories', async () => {
    const directory = services.openMediaDirectory(STORE_NAME);
    await directory.writePng('signature-1', 'AAAA');
    await directory.writePng('signature-1', 'BBBB');
    expect(
      nativeModules.ReactNativeFs.readUri(
        (await directory.getDisplayUri('signature-1'))!,
      ),
    ).toBe('BBBB');
    expect(
      await services.openMediaDirectory(`${STORE_NAME}2`).listMediaIds(),
    ).toEqual([]);
    await directory.deleteFiles(['missing', 'signature-1']);
    expect(await directory.getUploadFile('signature-1')).toBeNull();
  });
});

test('imageCache accepts concurrent writes of one key and reports a cleared entry as null', async () => {
  const {imageCache} = services;
  const writeImage = () =>
    imageCache.writeImage(
      'id?size=thumbnail',
      Uint8Array.of(1, 2, 3).buffer,
      'image/webp',
    );
  const [uri] = await Promise.all([writeImage(), writeImage()]);
  expect(await imageCache.getDisplayUri('id?size=thumbnail')).toBe(uri);
  expect(nativeModules.ReactNativeFs.readUri(uri)).toBe('AQID');
  await imageCache.clearImages();
  expect(await imageCache.getDisplayUri('id?size=thumbnail')).toBeNull();
});

test('openDatabase passes a name that is one path segment', async () => {
  await services.openDatabase(STORE_NAME).getAllKeys();
  expect(nativeModules.RNAsyncStorage.getKeys.mock.lastCall?.[0]).toMatch(
    /^[\w-]+$/,
  );
});

test('runExclusive runs tasks in order and continues after a failure', async () => {
  const events: string[] = [];
  const results = await Promise.allSettled(
    ['first', 'second'].map(name =>
      services.coordinator.runExclusive('lock', async () => {
        events.push(`start ${name}`);
        await services.coordinator.runExclusive('nestedLock', async () =>
          events.push(`end ${name}`),
        );
        throw new Error(name);
      }),
    ),
  );
  expect(events).toEqual([
    'start first',
    'end first',
    'start second',
    'end second',
  ]);
  expect(results.map(({status}) => status)).toEqual(['rejected', 'rejected']);
});

test('secureStore keeps keys apart on this device only, and reports a refused write', async () => {
  const {secureStore} = services;
  const {setGenericPasswordForOptions} = nativeModules.RNKeychainManager;
  await secureStore.setItem('accessToken', 'a');
  await secureStore.setItem('refreshToken', 'r');
  await secureStore.removeItem('accessToken');
  expect(await secureStore.getItem('accessToken')).toBeNull();
  expect(await secureStore.getItem('refreshToken')).toBe('r');
  expect(setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(secureStore.setItem('refreshToken', 's')).rejects.toThrow(
    'key=refreshToken',
  );
});

test('connectivity reports each change once and sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  const listener = jest.fn();
  services.connectivity.subscribeToChanges(listener);
  await jest.advanceTimersByTimeAsync(0);
  for (const isConnected of [false, false, true]) {
    emitNativeEvent('netInfo.networkStatusDidChange', {
      type: isConnected ? 'cellular' : 'none',
      isConnected,
    });
    expect(services.connectivity.isConnected()).toBe(isConnected);
  }
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('pickFromLibrary maps assets, cancellation and errors, and never asks for unlimited photos', async () => {
  const {launchImageLibrary} = nativeModules.ImagePicker;
  launchImageLibrary
    .mockImplementationOnce((_options, callback) =>
      callback({assets: [CAPTURED_IMAGE]}),
    )
    .mockImplementationOnce((_options, callback) => callback({didCancel: true}))
    .mockImplementationOnce((_options, callback) =>
      callback({errorCode: 'permission'}),
    );
  expect(await services.camera.pickFromLibrary(0)).toEqual([]);
  expect(await services.camera.pickFromLibrary(3)).toEqual([CAPTURED_IMAGE]);
  expect(await services.camera.pickFromLibrary(3)).toEqual([]);
  await expect(services.camera.pickFromLibrary(3)).rejects.toThrow(
    'errorCode=permission',
  );
});

test('pickSpreadsheet returns the local copy, null on cancellation and an error on a failed copy', async () => {
  const {pick, keepLocalCopy} = nativeModules.RNDocumentPicker;
  const sourceUri = 'content://documents/7';
  pick.mockResolvedValue([
    {uri: sourceUri, name: 'plants.csv', size: null, type: null},
  ]);
  keepLocalCopy
    .mockResolvedValueOnce([
      {status: 'success', sourceUri, localUri: 'file:///copy'},
    ])
    .mockResolvedValueOnce([
      {status: 'error', sourceUri, copyError: 'No space left'},
    ]);
  expect(getFormPart(await services.files.pickSpreadsheet())).toEqual({
    uri: 'file:///copy',
    name: 'plants.csv',
    type: 'application/octet-stream',
  });
  await expect(services.files.pickSpreadsheet()).rejects.toThrow(
    'No space left',
  );
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await services.files.pickSpreadsheet()).toBeNull();
});

test('shareFile shares a file in the cache directory and resolves when the sheet is dismissed', async () => {
  const {open} = nativeModules.RNShare;
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  await services.files.shareFile({
    fileName: '../Café #1.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(1, 2, 3).buffer,
  });
  const {url, urls} = open.mock.lastCall![0];
  const sharedUri = (url ?? urls?.[0])!;
  expect(sharedUri).toBe(
    'file:///container/1/Caches/shared/..-Caf%C3%A9%20%231.csv',
  );
  expect(nativeModules.ReactNativeFs.readUri(sharedUri)).toBe('AQID');
});

describe('getPosition', () => {
  function createPosition(accuracy: number, ageMs = 0) {
    return {
      coords: {
        latitude: 52.5,
        longitude: 13.4,
        accuracy,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
      timestamp: Date.now() - ageMs,
    };
  }

  function setAndroidPermissions(coarseStatus: string, fineStatus: string) {
    jest
      .spyOn(require('react-native').PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({
        'android.permission.ACCESS_COARSE_LOCATION': coarseStatus,
        'android.permission.ACCESS_FINE_LOCATION': fineStatus,
      });
  }

  async function getPositionAfterTimeout() {
    const result = services.location.getPosition(15_000);
    await jest.advanceTimersByTimeAsync(15_000);
    return result;
  }

  beforeEach(() => setAndroidPermissions('granted', 'granted'));

  test('returns the high-accuracy position and accepts no cached one', async () => {
    const {getCurrentPosition} = nativeModules.RNCGeolocation;
    getCurrentPosition.mockImplementation((options, onSuccess) =>
      onSuccess(createPosition(options.enableHighAccuracy ? 5 : 40)),
    );
    expect(await services.location.getPosition(15_000)).toEqual({
      status: 'ok',
      lat: 52.5,
      lng: 13.4,
      accuracyM: 5,
    });
    expect(getCurrentPosition.mock.lastCall?.[0]).toMatchObject({
      maximumAge: 0,
      timeout: 15_000,
    });
  });

  test('maps silence and error codes 1, 2 and 3 to a status', async () => {
    expect(await getPositionAfterTimeout()).toEqual({status: 'timeout'});
    for (const [index, status] of [
      'denied',
      'unavailable',
      'timeout',
    ].entries()) {
      nativeModules.RNCGeolocation.getCurrentPosition.mockImplementation(
        (_options, _onSuccess, onError) => onError({code: index + 1}),
      );
      expect(await services.location.getPosition(15_000)).toEqual({status});
    }
  });

  if (PLATFORM === 'android') {
    test('uses the network position without a GPS fix or without the fine permission', async () => {
      nativeModules.RNCGeolocation.getCurrentPosition.mockImplementation(
        (options, onSuccess) => {
          if (!options.enableHighAccuracy) {
            onSuccess(createPosition(40));
          }
        },
      );
      expect(await getPositionAfterTimeout()).toMatchObject({accuracyM: 40});
      setAndroidPermissions('granted', 'denied');
      expect(await services.location.getPosition(15_000)).toMatchObject({
        accuracyM: 40,
      });
      setAndroidPermissions('never_ask_again', 'never_ask_again');
      expect(await services.location.getPosition(15_000)).toEqual({
        status: 'denied',
      });
    });
  } else {
    test('skips the position that Core Location cached at the previous site', async () => {
      const {getCurrentPosition, stopObserving} = nativeModules.RNCGeolocation;
      getCurrentPosition.mockImplementation((_options, onSuccess) =>
        onSuccess(createPosition(99, 3_600_000)),
      );
      const result = services.location.getPosition(15_000);
      emitNativeEvent('geolocationDidChange', createPosition(99, 3_600_000));
      emitNativeEvent('geolocationDidChange', createPosition(5));
      expect(await result).toMatchObject({accuracyM: 5});
      expect(stopObserving).toHaveBeenCalledTimes(1);
    });
  }
});
