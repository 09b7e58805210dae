import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {systemClock} from '../common/clock.service';
import {requestPosition} from '../common/position.utils';
import type {DeviceServices} from '../device.types';
import {cameraService} from './camera.service';
import {createTabCoordinator} from './coordinator.service';
import {DateInput} from './DateInput';
import {fileService} from './file.service';
import {createImageCache} from './imageCache.service';
import {openMediaDirectory} from './mediaDirectory.service';
import {connectivityService, lifecycleService} from './pageState.service';
import {createSecureStore} from './secureStore.service';

export function createBrowserDeviceServices(): DeviceServices {
  return {
    fixedServerUrl: window.location.origin,
    usesRefreshCookie: true,
    secureStore: createSecureStore(),
    openDatabase: createAsyncStorage,
    openMediaDirectory(directoryName) {
      // Exempts the origin's unsent records and photos from eviction. Firefox prompts for it,
      // so it is requested when a user's store opens and not on the sign-in screen.
      void navigator.storage.persist();
      return openMediaDirectory(directoryName);
    },
    imageCache: createImageCache(),
    coordinator: createTabCoordinator(),
    camera: cameraService,
    location: {
      getPosition: timeoutMs =>
        requestPosition(navigator.geolocation, {
          timeout: timeoutMs,
          enableHighAccuracy: true,
        }),
    },
    connectivity: connectivityService,
    lifecycle: lifecycleService,
    files: fileService,
    DateInput,
    clock: systemClock,
    getLocales: () => [...navigator.languages],
  };
}
