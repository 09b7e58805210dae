import type {ApiClient} from './api/api.types';
import type {DeviceServices, Unsubscribe} from './device/device.types';
import type {SessionService} from './session/session.types';

/** "changed": server data may be stale. "erased": it may hold erased personal data. */
export type ServerDataEvent = 'changed' | 'erased';

export interface AppServices {
  device: DeviceServices;
  api: ApiClient;
  session: SessionService;
  subscribeToServerData(
    listener: (event: ServerDataEvent) => void,
  ): Unsubscribe;
  /** Restores the session and schedules sync and plan checks, until the result is called. */
  startServices(): Unsubscribe;
}
