import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {systemClock} from '../common/clock.service';
import type {DeviceServices} from '../device.types';
import {cameraService} from './camera.service';
import {createConnectivityService} from './connectivity.service';
import {createProcessCoordinator} from './coordinator.service';
import {DateInput} from './DateInput';
import {fileService} from './file.service';
import {encodeFileName} from './fileSystem.utils';
import {createImageCache} from './imageCache.service';
import {lifecycleService} from './lifecycle.service';
import {createLocationService} from './location.service';
import {openMediaDirectory} from './mediaDirectory.service';
import {keychainSecureStore} from './secureStore.service';

export function createNativeDeviceServices(): DeviceServices {
  const coordinator = createProcessCoordinator();
  return {
    usesRefreshCookie: false,
    secureStore: keychainSecureStore,
    // The name becomes part of the SQLite file's path.
    openDatabase: databaseName =>
      createAsyncStorage(encodeFileName(databaseName)),
    openMediaDirectory,
    imageCache: createImageCache(coordinator),
    coordinator,
    camera: cameraService,
    location: createLocationService(),
    connectivity: createConnectivityService(),
    lifecycle: lifecycleService,
    files: fileService,
    DateInput,
    clock: systemClock,
    getLocales: () => [new Intl.DateTimeFormat().resolvedOptions().locale],
    openSystemSettings: () => Linking.openSettings(),
  };
}
