import {test} from 'node:test';
import {expect} from 'expect';
import {DAY_MS} from '../../src/config';
import {
  createCareAction,
  injectFaults,
  saveOrThrow,
  setUpFakeServer,
  startDevice,
} from '../support/sync';

const BROWSER_OPTIONS = {usesRefreshCookie: true};

test('a 401 and a refresh timeout keep the session, and 3 pending items upload later', async context => {
  const {device, server, orgId, plant} = await setUpFakeServer(context);
  for (let entryIndex = 0; entryIndex < 3; entryIndex++) {
    await saveOrThrow(device.services, createCareAction(plant.id));
  }
  server.expireAccessTokens();
  injectFaults(device, '/auth/refresh', ['lostResponse', 'serverError']);

  await device.syncNow();
  expect(device.status).toMatchObject({
    pendingCount: 3,
    lastErrorCode: 'timeout',
  });
  await device.syncNow();
  expect(device.status.pendingCount).toBe(3);
  await device.syncNow();
  expect(device.status.pendingCount).toBe(0);
  expect(server.listDocuments(orgId, 'careEntries')).toHaveLength(3);
});

test('concurrent requests share one refresh', async context => {
  const {device, server, countRequests} = await setUpFakeServer(context);
  const {api} = device.instances[0]!;
  server.expireAccessTokens();
  await Promise.all(
    Array.from({length: 5}, () => api.requestJson({path: '/sync/pull'})),
  );
  expect(countRequests('/auth/refresh')).toBe(1);
});

test('unsent work survives both kinds of sign-out, and only its author sends it', async context => {
  const {device, server, orgId, user, colleague, plant, customer} =
    await setUpFakeServer(context);
  await saveOrThrow(device.services, createCareAction(plant.id));

  server.endSessions();
  await device.syncNow();
  expect(device.session.state.getState()).toEqual({
    status: 'signedOut',
    reason: 'sessionExpired',
  });
  expect(device.dumpStorage()).toContain(customer.name);

  await device.signIn();
  await device.session.signOut();
  expect(device.dumpStorage()).not.toContain(customer.name);
  expect(await device.hardware.secureStore.getItem('tokens')).toBeNull();
  expect(await device.session.listUnsentWork()).toMatchObject([
    {email: user.email, actionCount: 1},
  ]);

  await device.signIn(colleague);
  await device.syncNow();
  expect(device.state.actions).toEqual([]);
  expect(server.listDocuments(orgId, 'careEntries')).toEqual([]);

  await device.session.signOut();
  await device.signIn();
  await device.syncNow();
  expect(server.listDocuments(orgId, 'careEntries')).toMatchObject([
    {userId: user.id},
  ]);
});

test('signOut ends the session when the keystore cannot be read', async context => {
  const {device, customer} = await setUpFakeServer(context);
  context.mock.method(device.hardware.secureStore, 'getItem', async () => {
    throw new Error('Decryption failed');
  });

  await device.session.signOut();
  await device.restartApp();

  expect(device.session.state.getState()).toEqual({status: 'signedOut'});
  expect(device.dumpStorage()).not.toContain(customer.name);
});

test('the plan is checked after 24 hours, and a pull updates the role', async context => {
  const {device, server, user, orgId, countRequests} =
    await setUpFakeServer(context);
  await device.session.checkAccess();
  expect(countRequests('/auth/refresh')).toBe(0);
  device.controls.advanceTime(DAY_MS);
  await device.session.checkAccess();
  expect(countRequests('/auth/refresh')).toBe(1);

  server.writeDocuments(orgId, 'users', [{...user, role: 'staff'}]);
  await device.syncNow();
  expect(device.session.state.getState()).toMatchObject({
    session: {user: {role: 'staff'}},
  });
});

test('entry is blocked after 7 days offline, although the clock is set back', async context => {
  const {device} = await setUpFakeServer(context);
  const advanceDays = async (dayCount: number) => {
    device.controls.advanceTime(dayCount * DAY_MS);
    await device.restartApp();
    return device.session.state.getState();
  };
  const blockedState = {status: 'blocked', reason: 'planCheckOverdue'};
  device.controls.setConnected(false);

  expect(await advanceDays(4.9)).toMatchObject({
    remainingOfflineDays: undefined,
  });
  expect(await advanceDays(0.2)).toMatchObject({remainingOfflineDays: 2});
  device.controls.setTime(Date.now());
  await device.session.checkAccess();
  expect(await advanceDays(1.8)).toMatchObject({remainingOfflineDays: 1});
  expect(await advanceDays(0.2)).toEqual(blockedState);

  device.controls.setConnected(true);
  expect(await advanceDays(0)).toMatchObject({status: 'signedIn'});

  // The app is closed while the clock goes back, so the elapsed time is unknown.
  device.controls.setConnected(false);
  device.controls.setTime(Date.now() - DAY_MS);
  expect(await advanceDays(0)).toEqual(blockedState);
});

test('a browser that signs out offline revokes its cookie at the next connection', async context => {
  const {device, countRequests} = await setUpFakeServer(
    context,
    BROWSER_OPTIONS,
  );
  device.controls.setConnected(false);
  await device.session.signOut();
  device.controls.setConnected(true);
  await device.restartApp();
  await device.session.checkAccess();
  await device.session.checkAccess();

  expect(device.session.state.getState()).toEqual({status: 'signedOut'});
  expect(countRequests('/auth/refresh')).toBe(0);
  expect(countRequests('/auth/logout')).toBe(1);
});

test('a tab signs out without sending when the cookie belongs to another user', async context => {
  const {device, server, orgId, colleague, plant} = await setUpFakeServer(
    context,
    BROWSER_OPTIONS,
  );
  await saveOrThrow(device.services, createCareAction(plant.id));
  await startDevice(context, server.adapter, colleague, BROWSER_OPTIONS);
  server.expireAccessTokens();

  await device.syncNow();
  expect(device.session.state.getState().status).toBe('signedOut');
  expect(server.listDocuments(orgId, 'careEntries')).toEqual([]);
});
