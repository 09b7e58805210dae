import {Agent} from 'node:https';
import type {TestContext} from 'node:test';
import axios, {type AxiosAdapter} from 'axios';
import type {FakeDeviceOptions} from '../../fakes/fakeDeviceServices';
import {createTestAccount, TEST_SERVER_URL} from '../app/createTestApp';
import {buildMasterData} from '../documents';
import {TestDevice, type Credentials} from './TestDevice';

/** Returns an adapter for the real server that trusts only `certificate`. */
export function createHttpsAdapter(certificate: string): AxiosAdapter {
  const httpsAgent = new Agent({ca: certificate, keepAlive: true});
  return config =>
    axios.getAdapter('http')({...config, httpsAgent, proxy: false});
}

/** Returns a device that is signed in and synced, and stops when the test ends. */
export async function startDevice(
  context: TestContext,
  adapter: AxiosAdapter,
  credentials: Credentials,
  options?: FakeDeviceOptions,
): Promise<TestDevice> {
  const device = new TestDevice(adapter, credentials, options);
  context.after(() => device.killProcess());
  await device.signIn();
  await device.syncNow();
  return device;
}

/** An admin's device over FakeApiServer, which holds a species, a plant and a customer. */
export async function setUpFakeServer(
  context: TestContext,
  options?: FakeDeviceOptions,
) {
  const serverClock = {offsetMs: 0};
  const account = createTestAccount({
    getTimeMs: () => Date.now() + serverClock.offsetMs,
  });
  const {server, user, password} = account;
  const masterData = buildMasterData();
  server.pushItems(user, masterData.items);
  const credentials = {serverUrl: TEST_SERVER_URL, email: user.email, password};
  const colleague = server.createUser(user.orgId);
  return {
    ...account,
    ...masterData,
    orgId: user.orgId,
    serverClock,
    colleague: {
      ...colleague,
      serverUrl: TEST_SERVER_URL,
      email: colleague.user.email,
    },
    device: await startDevice(context, server.adapter, credentials, options),
    countRequests: (path: string) =>
      server.requests.filter(request => request.path === path).length,
  };
}
