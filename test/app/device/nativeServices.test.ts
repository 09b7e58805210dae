import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import type {
  DeviceServices,
  UploadFile,
} from '../../../src/services/device/device.types';
import {createFakeNativeModules} from '../../fakes/fakeNativeModules';
import {
  emitNativeEvent,
  launchApp,
  type FakeNativeModules,
} from '../../support/app/nativeApp';

jest.mock('react-native-vision-camera', () => ({}));

const STORE_NAME = 'https://plants.example:8443/org/user';
const CAPTURED_IMAGE = {uri: 'file:///container/1/tmp/capture.jpg'};

let nativeModules: FakeNativeModules;
let services: DeviceServices;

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
  services = launchApp(nativeModules);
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

    const directory = launchApp(nativeModules).openMediaDirectory(STORE_NAME);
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
