import {jest} from '@jest/globals';
import type {DeviceServices} from '../../../src/services/device/device.types';
import type {createFakeNativeModules} from '../../fakes/fakeNativeModules';

export type FakeNativeModules = ReturnType<typeof createFakeNativeModules>;

/** Loads every module again, as a process start does; the native state persists. */
export function launchApp(nativeModules: FakeNativeModules): DeviceServices {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, nativeModules);
  return require('../../../src/services/device/native').createNativeDeviceServices();
}

export function emitNativeEvent(eventName: string, payload: object) {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}
