import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {requestPosition, type PositionSource} from '../common/position.utils';
import type {LocationService, PositionResult} from '../device.types';

const MAX_POSITION_AGE_MS = 10_000;

async function getAndroidPosition(timeout: number): Promise<PositionResult> {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  const statuses = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  if (statuses[ACCESS_COARSE_LOCATION] !== 'granted') {
    return {status: 'denied'};
  }
  // High accuracy selects GPS alone, which needs the fine permission and has no fix indoors.
  const networkResult = requestPosition(Geolocation, {
    timeout,
    enableHighAccuracy: false,
  });
  if (statuses[ACCESS_FINE_LOCATION] !== 'granted') {
    return networkResult;
  }
  const gpsResult = await requestPosition(Geolocation, {
    timeout,
    enableHighAccuracy: true,
  });
  return gpsResult.status === 'ok' ? gpsResult : networkResult;
}

/** Core Location first delivers its cached position, which the library passes on despite maximumAge. */
async function getIosPosition(timeout: number): Promise<PositionResult> {
  let watchId: number | undefined;
  let isSettled = false;
  const freshPositionSource: PositionSource = {
    getCurrentPosition(onSuccess, onError, options) {
      function handlePosition(position: GeolocationResponse): void {
        if (Date.now() - position.timestamp <= MAX_POSITION_AGE_MS) {
          onSuccess(position);
        } else if (!isSettled) {
          watchId ??= Geolocation.watchPosition(handlePosition, onError, {
            ...options,
            distanceFilter: 0,
          });
        }
      }
      // Unlike watchPosition, this reports a permission that was denied earlier.
      Geolocation.getCurrentPosition(handlePosition, onError, options);
    },
  };
  const result = await requestPosition(freshPositionSource, {
    timeout,
    enableHighAccuracy: true,
  });
  isSettled = true;
  if (watchId !== undefined) {
    Geolocation.clearWatch(watchId);
  }
  return result;
}

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  const getPlatformPosition = isAndroid ? getAndroidPosition : getIosPosition;
  let pendingResult: Promise<PositionResult> | undefined;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The playServices provider ignores `timeout`.
    locationProvider: 'android',
  });

  return {
    getPosition(timeoutMs) {
      // Concurrent callers share a request, because the library's watch ids can collide.
      pendingResult ??= getPlatformPosition(timeoutMs)
        .catch((): PositionResult => ({status: 'unavailable'}))
        .finally(() => {
          pendingResult = undefined;
        });
      return pendingResult;
    },
  };
}
