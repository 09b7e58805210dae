import type {Organisation, Role, User} from '@frondlet/core/documents';
import {AxiosError, type AxiosAdapter} from 'axios';
import type {AppServices} from '../../../src/services/appServices.types';
import {createAppServices} from '../../../src/services/createAppServices';
import type {DeviceServices} from '../../../src/services/device/device.types';
import {FakeApiServer} from '../../fakes/FakeApiServer';

export const TEST_SERVER_URL = 'https://frondlet.test';

export interface TestAccount {
  server: FakeApiServer;
  organisation: Organisation;
  user: User;
  password: string;
}

export function createTestAccount({
  role = 'admin',
  organisation: organisationFields,
  getTimeMs,
}: {
  role?: Role;
  organisation?: Partial<Organisation>;
  getTimeMs?: () => number;
} = {}): TestAccount {
  const server = new FakeApiServer(getTimeMs);
  // The server has no history beyond the device's, unless a test replaces this route.
  server.registerRoute('GET', '/reports/:collection', () => ({
    rows: [],
    totalCount: 0,
  }));
  const organisation = server.createOrganisation(organisationFields);
  return {server, organisation, ...server.createUser(organisation.id, {role})};
}

/** Returns services whose requests go to `adapter`, and fail while `device` is offline. */
export function createTestServices(
  device: DeviceServices,
  adapter: AxiosAdapter,
): AppServices {
  return createAppServices(device, {
    adapter: config =>
      device.connectivity.isConnected()
        ? adapter(config)
        : Promise.reject(new AxiosError('offline', AxiosError.ERR_NETWORK)),
  });
}

export function getUserServices({session}: AppServices) {
  const state = session.state.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`expected a session, got ${JSON.stringify(state)}`);
  }
  return state.services;
}
