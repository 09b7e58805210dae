import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {Platform} from 'react-native';
import type {DeviceServices} from '../../../src/services/device/device.types';
import {createFakeNativeModules} from '../../fakes/fakeNativeModules';
import {
  emitNativeEvent,
  launchApp,
  type FakeNativeModules,
} from '../../support/app/nativeApp';

jest.mock('react-native-vision-camera', () => ({}));

let nativeModules: FakeNativeModules;
let services: DeviceServices;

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

beforeEach(() => {
  jest.useFakeTimers();
  nativeModules = createFakeNativeModules();
  services = launchApp(nativeModules);
  setAndroidPermissions('granted', 'granted');
});

afterEach(() => {
  jest.useRealTimers();
});

test('getPosition returns the high-accuracy position and accepts no cached one', async () => {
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

test('getPosition maps silence and error codes 1, 2 and 3 to a status', async () => {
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

if (Platform.OS === 'android') {
  test('getPosition uses the network position without a GPS fix or without the fine permission', async () => {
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
  test('getPosition skips the position that Core Location cached at the previous site', async () => {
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
