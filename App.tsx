import './src/config/zod.config';
import {useState, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/app/ErrorBoundary';
import {
  RootNavigator,
  type RootNavigatorProps,
} from './src/app/navigation/RootNavigator';
import {ConfirmProvider} from './src/app/providers/ConfirmProvider';
import {LocaleProvider} from './src/app/providers/LocaleProvider';
import {ToastProvider} from './src/app/providers/ToastProvider';
import type {AppServices} from './src/services/appServices.types';
import {createAppServices} from './src/services/createAppServices';
import type {DeviceServices} from './src/services/device/device.types';
import {DataProvider} from './src/shared/hooks/data';
import {DeviceServicesContext} from './src/shared/hooks/useDeviceServices';

interface AppProps extends RootNavigatorProps {
  deviceServices: DeviceServices;
  /** Services that the entry point created from `deviceServices` with options of its own. */
  appServices?: AppServices;
}

export function App({
  deviceServices,
  appServices,
  navigationRef,
}: AppProps): ReactNode {
  const [services] = useState(
    () => appServices ?? createAppServices(deviceServices),
  );
  return (
    <DeviceServicesContext value={deviceServices}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <LocaleProvider>
          <ErrorBoundary>
            <DataProvider services={services}>
              <ToastProvider>
                <ConfirmProvider>
                  <RootNavigator navigationRef={navigationRef} />
                </ConfirmProvider>
              </ToastProvider>
            </DataProvider>
          </ErrorBoundary>
        </LocaleProvider>
      </SafeAreaProvider>
    </DeviceServicesContext>
  );
}
