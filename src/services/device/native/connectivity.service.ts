import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {ConnectivityService} from '../device.types';

export function createConnectivityService(): ConnectivityService {
  const isConnectedStore = createStore<boolean>(() => true);
  // The default reachability check polls a Google host. configure drops earlier listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // isConnected is null while the state is unknown.
  NetInfo.addEventListener(({isConnected}) =>
    isConnectedStore.setState(isConnected !== false),
  );
  return {
    isConnected: isConnectedStore.getState,
    subscribeToChanges: listener =>
      isConnectedStore.subscribe(isConnected => listener(isConnected)),
  };
}
