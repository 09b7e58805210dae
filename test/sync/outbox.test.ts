import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import type {Location} from '@frondlet/core/documents';
import {expect} from 'expect';
import {LOCATION_TIMEOUT_MS, SYNC_INTERVAL_MS} from '../../src/config';
import {getActionStatus} from '../../src/services/sync/attention.utils';
import {
  buildHandover,
  buildPlant,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {
  captureImage,
  createCareAction,
  createUpsert,
  injectFaults,
  rejectWithStatus,
  saveOrThrow,
  setUpFakeServer,
  signRental,
  startDevice,
  type TestDevice,
} from '../support/sync';

function listStatuses({state}: TestDevice) {
  return state.actions.map(action => getActionStatus(action, state));
}

test('a refused action names its reason and stores none of its changes', async context => {
  const {device, plant, species} = await setUpFakeServer(context);
  const duplicate = createUpsert('plants', {
    code: plant.code.toLowerCase(),
    speciesId: species.id,
  });
  const {saveAction} = device.services;

  expect(
    await saveAction({
      kind: 'savePlant',
      changes: [createUpsert('species', {commonName: 'Palm'}), duplicate],
    }),
  ).toMatchObject({reason: 'duplicate_plant_code', docId: duplicate.docId});
  expect(
    await saveAction({
      kind: 'deleteSpecies',
      changes: [{op: 'delete', collection: 'species', docId: species.id}],
    }),
  ).toMatchObject({reason: 'in_use'});
  expect(
    await saveAction(createCareAction(plant.id, {note: 'a\0b'})),
  ).toMatchObject({reason: 'validation_failed'});
  expect(
    await saveAction({
      kind: 'recordCare',
      changes: Array.from({length: 2_001}).flatMap(
        () => createCareAction(plant.id).changes,
      ),
    }),
  ).toMatchObject({reason: 'limit_exceeded'});
  expect(device.state.collections.species.size).toBe(1);
  expect(device.status.pendingCount).toBe(0);
});

test('a failed item blocks only its dependants, and an edit releases them', async context => {
  const {device, server, orgId, plant} = await setUpFakeServer(context);
  device.adapter = config =>
    String(config.data).includes('Oversized')
      ? rejectWithStatus(config, 413)
      : server.adapter(config);
  const customer = createUpsert('customers', {name: 'Oversized'});
  await saveOrThrow(device.services, {
    kind: 'saveCustomer',
    changes: [customer],
  });
  await signRental(device.services, 'out', {
    plantId: plant.id,
    customerId: customer.docId,
  });
  await saveOrThrow(device.services, createCareAction(plant.id));

  await device.syncNow();
  expect(listStatuses(device)).toEqual(['failed', 'waiting']);
  expect(server.listDocuments(orgId, 'careEntries')).toHaveLength(1);
  expect(server.media.size).toBe(0);

  await saveOrThrow(device.services, {
    kind: 'saveCustomer',
    changes: [createUpsert('customers', {name: 'Hotel'}, customer.docId)],
  });
  await device.syncNow();
  expect(listStatuses(device)).toEqual([]);
  expect(server.listDocuments(orgId, 'rentals')).toMatchObject([
    {state: 'active'},
  ]);
  expect(server.media.size).toBe(2);
});

test('an action stays pending until its photo uploads, and a failed photo is retried', async context => {
  const {device, server, plant} = await setUpFakeServer(context);
  const photoId = await captureImage(device.services);
  await saveOrThrow(
    device.services,
    createCareAction(plant.id, {photoIds: [photoId]}),
  );
  injectFaults(device, '/media', ['serverError', 'lostRequest', 'serverError']);

  const progress = [];
  for (let runIndex = 0; runIndex < 4; runIndex++) {
    await device.syncNow();
    progress.push([
      device.state.photos.get(photoId)?.uploadState,
      device.status.pendingCount,
    ]);
  }
  expect(progress).toEqual([
    ['pending', 1],
    ['pending', 1],
    ['failed', 1],
    ['uploaded', 0],
  ]);
  expect([...server.media.keys()]).toEqual([photoId]);
});

test('an action waits for its location, and for at most 15 s after a restart', async context => {
  const {device, server, orgId, plant} = await setUpFakeServer(context);
  context.mock.timers.enable({apis: ['setTimeout']});
  const syncAndListSources = async () => {
    await setImmediate();
    await device.syncNow();
    return server
      .listDocuments(orgId, 'careEntries')
      .map(entry => entry.location.source);
  };
  let resolveLocation!: (location: Location) => void;
  const location = new Promise<Location>(resolve => {
    resolveLocation = resolve;
  });
  await saveOrThrow(device.services, createCareAction(plant.id, {}, location));
  await saveOrThrow(
    device.services,
    createCareAction(plant.id, {}, new Promise(() => {})),
  );
  expect(await syncAndListSources()).toEqual([]);

  resolveLocation({source: 'gps', lat: 52.5, lng: 13.4});
  expect(await syncAndListSources()).toEqual(['gps']);

  await device.restartApp();
  context.mock.timers.tick(LOCATION_TIMEOUT_MS);
  expect(await syncAndListSources()).toEqual(['gps', 'none']);
});

test('the scheduler syncs after a save, on reconnection and in the foreground, with backoff', async context => {
  const {device, plant, countRequests} = await setUpFakeServer(context);
  context.mock.timers.enable({apis: ['setTimeout', 'setInterval']});
  context.mock.method(Math, 'random', () => 1);
  context.after(device.instances[0]!.startServices());
  const countPulls = async (delayMs: number, trigger?: () => unknown) => {
    await setImmediate();
    const previousCount = countRequests('/sync/pull');
    await trigger?.();
    context.mock.timers.tick(delayMs);
    await setImmediate();
    return countRequests('/sync/pull') - previousCount;
  };
  const saveEntry = () =>
    saveOrThrow(device.services, createCareAction(plant.id));
  const {setConnected, setInForeground} = device.controls;

  expect(await countPulls(SYNC_INTERVAL_MS - 1)).toBe(0);
  expect(await countPulls(1)).toBe(1);
  expect(await countPulls(500, saveEntry)).toBe(1);
  expect(await countPulls(SYNC_INTERVAL_MS, () => setInForeground(false))).toBe(
    0,
  );
  expect(await countPulls(0, () => setInForeground(true))).toBe(1);
  setConnected(false);
  expect(await countPulls(0, () => setConnected(true))).toBe(1);

  injectFaults(device, '/sync/push', ['serverError', 'lostResponse']);
  await countPulls(500, saveEntry);
  await countPulls(2_000);
  expect(await countPulls(3_999)).toBe(0);
  expect(device.state.actions).toMatchObject([
    {attempts: 2, lastError: 'timeout'},
  ]);
  expect(await countPulls(1)).toBe(1);
  expect(device.state.actions).toEqual([]);
});

test('a rejected activation stays on the device as a signed draft that needs attention', async context => {
  const {device, server, colleague, parties, plant} =
    await setUpFakeServer(context);
  const rentalId = await signRental(device.services, 'out', parties);
  const firstHandover = buildHandover(parties);
  server.pushItems(colleague.user, createRentalItems(firstHandover));

  await device.syncNow();
  expect(
    await device.services.reader.readDocuments('rentals', [rentalId]),
  ).toMatchObject([
    {
      state: 'draft',
      conflictReason: 'plant_already_rented',
      outSignature: {svgPath: expect.stringMatching(/^M/)},
    },
  ]);
  expect(device.state.collections.plants.get(plant.id)).toMatchObject({
    currentRentalId: firstHandover.rental.id,
    rentalCount: 1,
  });
  expect(device.status).toMatchObject({pendingCount: 0, attentionCount: 1});
  expect(server.media.size).toBe(2);
});

test('the second of two returns is reported until the user dismisses it', async context => {
  const {device, server, colleague, parties} = await setUpFakeServer(context);
  const id = await signRental(device.services, 'out', parties);
  await device.syncNow();
  const otherDevice = await startDevice(context, server.adapter, colleague);
  for (const returningDevice of [otherDevice, device]) {
    await signRental(returningDevice.services, 'return', {...parties, id});
    await returningDevice.syncNow();
  }

  expect(listStatuses(device)).toEqual(['conflict']);
  expect(
    await device.services.reader.readDocuments('rentals', [id]),
  ).toMatchObject([{returnUserId: colleague.user.id}]);
  await device.services.sync.dismissConflicts(device.state.actions[0]!.id);
  expect(device.status.attentionCount).toBe(0);
});

test('offline edits survive a duplicate code, a deleted reference and a rental', async context => {
  const {device, server, user, parties, plant} = await setUpFakeServer(context);
  const palm = createUpsert('species', {commonName: 'Palm'});
  await saveOrThrow(device.services, {kind: 'saveSpecies', changes: [palm]});
  await device.syncNow();
  const newPlant = createUpsert('plants', {
    code: 'P-002',
    speciesId: palm.docId,
  });
  for (const change of [
    newPlant,
    createUpsert('plants', {notes: 'Tall'}, plant.id),
  ]) {
    await saveOrThrow(device.services, {kind: 'savePlant', changes: [change]});
  }
  server.pushItems(user, [
    createUpsertItem(
      'plants',
      buildPlant({code: 'p-002', speciesId: plant.speciesId}),
    ),
    createDeleteItem('species', palm.docId),
    ...createRentalItems(buildHandover(parties)),
  ]);

  await device.syncNow();
  const {plants, species} = device.state.collections;
  expect(plants.get(newPlant.docId)?.code).toBe('P-002~2');
  expect(species.has(palm.docId)).toBe(true);
  expect(plants.get(plant.id)).toMatchObject({notes: 'Tall', status: 'rented'});
  expect(device.status.attentionCount).toBe(1);

  await saveOrThrow(device.services, {
    kind: 'savePlant',
    changes: [createUpsert('plants', {code: 'P-003'}, newPlant.docId)],
  });
  expect(device.status.attentionCount).toBe(0);
});
