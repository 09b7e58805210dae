import {AppState} from 'react-native';
import type {LifecycleService} from '../device.types';

// On iOS, the state is `inactive` under a permission prompt, while the app is still visible.
export const lifecycleService: LifecycleService = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToChanges(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state !== 'background');
      }
    });
    return () => subscription.remove();
  },
};
