import {createContext} from 'react';
import type {DeviceServices} from '../../services/device/device.types';
import {useRequiredContext} from './useRequiredContext';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
