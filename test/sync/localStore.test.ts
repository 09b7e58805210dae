import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {LIMITS} from '@frondlet/core/limits';
import {expect} from 'expect';
import {generateDataset} from '../../dev/dataset/generateDataset';
import {DAY_MS} from '../../src/config';
import {
  createTestAccount,
  getUserServices,
  TEST_SERVER_URL,
} from '../support/app/createTestApp';
import {
  buildCareEntry,
  buildPlant,
  buildSignature,
  createUpsertItem,
} from '../support/documents';
import {
  captureImage,
  createCareAction,
  createSignedAction,
  createUpsert,
  injectFaults,
  rejectWithStatus,
  saveOrThrow,
  setUpFakeServer,
  signRental,
  TestDevice,
} from '../support/sync';

const DRAFT_KEY = {kind: 'care', key: 'plant#1'};

test('the typical data set resumes its first sync and restarts with sorted plants and its outbox intact', async context => {
  let serverTimeMs = 0;
  const {server, organisation, user, password} = createTestAccount({
    getTimeMs: () => serverTimeMs,
  });
  for (const {syncedAt, writes} of generateDataset({
    size: 'typical',
    seed: 1,
    today: new Date().toISOString().slice(0, 10),
    organisation,
    userIds: [user.id],
    sharesImages: true,
  })) {
    serverTimeMs = Date.parse(syncedAt);
    writes.forEach(({collection, document}) =>
      server.writeDocuments(user.orgId, collection, [document]),
    );
  }
  const device = new TestDevice(server.adapter, {
    serverUrl: TEST_SERVER_URL,
    email: user.email,
    password,
  });
  context.after(() => device.killProcess());
  await device.signIn();

  injectFaults(device, '/sync/pull', [undefined, undefined, 'lostRequest']);
  await device.syncNow();
  await device.restartApp();
  expect(device.state.collections.plants.size).toBe(3_000);
  expect(device.status.firstSync?.phase).toBe('rentals');
  const requestCount = server.requests.length;
  await device.syncNow();
  expect(server.requests[requestCount]?.query).toMatchObject({
    collections: 'rentals',
    since: expect.any(String),
  });
  expect(device.status.firstSync).toBeUndefined();
  const expectedCodes = [...device.state.collections.plants.values()]
    .map(plant => plant.code)
    .sort(new Intl.Collator('en', {numeric: true}).compare);

  // The largest permitted signature on the largest permitted action.
  const rentals = [...device.state.collections.openRentals.values()]
    .filter(rental => rental.state === 'active')
    .slice(0, LIMITS.plantsPerAction);
  const returnSignature = buildSignature({
    svgPath: 'M1 1'.padEnd(LIMITS.signaturePathLength, ' L2 2'),
    snapshot: {terms: '🌿'.repeat(LIMITS.freeTextLength / 2)},
  });
  await saveOrThrow(
    device.services,
    await createSignedAction(
      device.services,
      'return',
      rentals.map(({id, plantId}) => ({id, plantId, returnSignature})),
    ),
  );
  const outboxJson = JSON.stringify(device.state.actions);
  await device.restartApp();
  expect(JSON.stringify(device.state.actions) === outboxJson).toBe(true);
  expect(
    [...device.state.collections.plants.values()].map(plant => plant.code),
  ).toEqual(expectedCodes);
  expect(device.status.pendingCount).toBe(1);
  expect(
    device.state.collections.plants.get(rentals[199]!.plantId)?.status,
  ).toBe('available');

  await device.syncNow();
  expect(device.state.actions).toEqual([]);
  expect(
    rentals.map(
      ({id}) => server.getStore(user.orgId).getDocument('rentals', id)?.state,
    ),
  ).toEqual(Array(200).fill('returned'));
});

test('only the changed documents and collections get a new identity', async context => {
  const {device, server, user, plant} = await setUpFakeServer(context);
  const {plants, customers} = device.state.collections;
  server.pushItems(user, [
    createUpsertItem('plants', buildPlant({speciesId: plant.speciesId})),
  ]);
  await saveOrThrow(device.services, createCareAction(plant.id));
  expect(device.state.collections.plants).toBe(plants);

  await device.syncNow();
  expect(device.state.collections.plants.size).toBe(2);
  expect(device.state.collections.plants.get(plant.id)).toBe(
    plants.get(plant.id),
  );
  expect(device.state.collections.customers).toBe(customers);
});

test('full storage fails a save and a pull without losing the form or a document', async context => {
  const {device, server, user, plant} = await setUpFakeServer(context);
  const {saveAction, formDrafts, media} = device.services;
  const action = createCareAction(plant.id);
  await formDrafts.saveDraft(DRAFT_KEY, {note: 'Dry'}, []);
  server.pushItems(user, [
    createUpsertItem('plants', buildPlant({speciesId: plant.speciesId})),
  ]);

  device.controls.storage.isFull = true;
  expect(await saveAction(action, DRAFT_KEY)).toMatchObject({
    status: 'failed',
    reason: 'storage_full',
  });
  expect(await media.storePhoto({uri: 'file:///photo.jpg'})).toEqual({
    status: 'failed',
  });
  await device.restartApp();
  await device.syncNow();
  expect(device.status).toMatchObject({
    pendingCount: 0,
    lastErrorCode: 'storage',
  });
  expect(device.services.formDrafts.getDraft(DRAFT_KEY)?.values).toEqual({
    note: 'Dry',
  });

  device.controls.storage.isFull = false;
  await device.services.saveAction(action, DRAFT_KEY);
  await device.syncNow();
  await device.restartApp();
  expect(device.state.formDrafts.size).toBe(0);
  expect(device.state.collections.plants.size).toBe(2);
});

test('a failed save names its cause and stores nothing', async context => {
  const {device, plant} = await setUpFakeServer(context);
  const database = [...device.controls.storage.databases.values()].at(-1)!;
  const expectFailure = async (
    reason: string,
    action = createCareAction(plant.id),
  ) =>
    expect(await device.services.saveAction(action)).toMatchObject({
      status: 'failed',
      reason,
    });

  database.failNextOperation(
    'setMany',
    new Error('The quota has been exceeded.'),
  );
  await expectFailure('storage_full');
  database.failNextOperation('setMany', new Error('disk I/O error'));
  await expectFailure('storage_unwritable');
  database.failNextOperation('getMany');
  await expectFailure('storage_unreadable');
  await expectFailure('unknown', {kind: 'recordCare', changes: [null]});
  database.entries.set('syncState', '{');
  await expectFailure('storage_unreadable');
  expect(device.dumpStorage()).not.toContain('"outbox/');
});

test('pruning keeps open rentals, latest entries, unsent work and unfinished forms', async context => {
  const {device, server, serverClock, user, plant, parties} =
    await setUpFakeServer(context);
  const {services} = device;
  const entries = ['2026-03-01T10:00:00.000Z', '2026-03-02T10:00:00.000Z'].map(
    capturedAt => buildCareEntry({plantId: plant.id, capturedAt}),
  );
  server.pushItems(
    user,
    entries.map(entry => createUpsertItem('careEntries', entry)),
  );
  const rentalId = await signRental(services, 'out', parties);
  const draftPhotoId = await captureImage(services);
  const unsentPhotoId = await captureImage(services);
  await captureImage(services);
  await services.formDrafts.saveDraft(DRAFT_KEY, {}, [draftPhotoId]);
  const unsentAction = createCareAction(plant.id, {photoIds: [unsentPhotoId]});
  await saveOrThrow(services, unsentAction);
  device.adapter = config =>
    String(config.data).includes(unsentPhotoId)
      ? rejectWithStatus(config, 413)
      : server.adapter(config);
  const syncOnDay = async (dayNumber: number) => {
    serverClock.offsetMs = dayNumber * DAY_MS;
    await device.syncNow();
    const [mediaDirectory] = device.controls.storage.mediaDirectories.values();
    return [...mediaDirectory!.files.keys()];
  };

  await syncOnDay(0);
  expect(await syncOnDay(6)).toHaveLength(5);
  expect(await syncOnDay(100)).toEqual([draftPhotoId, unsentPhotoId]);

  await device.restartApp();
  const {reader} = device.services;
  const history = await reader.createHistoryReader('careEntries', {
    plantId: plant.id,
  })();
  expect(history.documents.map(({id}) => id)).toEqual([
    entries[1]!.id,
    unsentAction.changes[0]!.docId,
  ]);
  expect(history.isComplete).toBe(false);
  expect(await reader.readDocuments('rentals', [rentalId])).toHaveLength(1);
  expect(device.dumpStorage()).not.toContain('"retained/');
});

test('two tabs see each other’s work and send it once', async context => {
  const {device, plant, countRequests} = await setUpFakeServer(context);
  const tabs = [device.services, getUserServices(await device.openInstance())];
  const results = await Promise.all(
    tabs.flatMap(tab => [
      tab.saveAction(createCareAction(plant.id)),
      tab.saveAction({
        kind: 'savePlant',
        changes: [
          createUpsert('plants', {code: 'P-2', speciesId: plant.speciesId}),
        ],
      }),
    ]),
  );
  const listPendingCounts = async () => {
    await setImmediate();
    return tabs.map(tab => tab.sync.status.getState().pendingCount);
  };
  expect(results.map(({status}) => status)).toEqual([
    'saved',
    'saved',
    'saved',
    'refused',
  ]);
  expect(await listPendingCounts()).toEqual([3, 3]);

  await Promise.all(tabs.map(tab => tab.sync.syncNow()));
  expect(await listPendingCounts()).toEqual([0, 0]);
  expect(countRequests('/sync/push')).toBe(1);
  expect(tabs[1]!.reader.findPlantByCode('p-2')?.serverUpdatedAt).toBeDefined();
});

test('recent entries are every match since some time, whatever was synced last', async context => {
  const {device, server, serverClock, user, plant} =
    await setUpFakeServer(context);
  const entries = Array.from({length: 9}, (_, dayIndex) => {
    serverClock.offsetMs = dayIndex * DAY_MS;
    const dayEntries = Array.from({length: 500}, (_entry, index) =>
      buildCareEntry({
        plantId: plant.id,
        type: index === 0 ? 'pestTreatment' : 'watering',
        capturedAt: new Date(Date.now() + serverClock.offsetMs).toISOString(),
      }),
    );
    server.writeDocuments(user.orgId, 'careEntries', dayEntries);
    return dayEntries;
  }).flat();
  // New versions of the oldest entries fill the end of the log.
  server.writeDocuments(user.orgId, 'careEntries', [
    ...entries.slice(0, 2_000).map(entry => ({...entry, note: 'Changed'})),
    {...entries[2_000]!, deleted: true},
  ]);
  await device.syncNow();
  server.writeDocuments(user.orgId, 'careEntries', [
    {...entries[2_500]!, type: 'watering'},
  ]);
  await device.syncNow();
  await saveOrThrow(device.services, {
    kind: 'deleteEntries',
    changes: [
      {op: 'delete', collection: 'careEntries', docId: entries[3_000]!.id},
    ],
  });
  const {reader} = device.services;
  const listIds = (documents: {id: string}[]) =>
    documents.map(({id}) => id).sort();

  const readEntries = reader.createRecentEntryReader('careEntries', () => true);
  const firstPage = await readEntries(100);
  expect(firstPage.isTruncated).toBe(true);
  const startTime = firstPage.documents
    .map(entry => entry.capturedAt)
    .sort()[0]!;
  const liveEntries = entries.filter(
    (_, index) => index !== 2_000 && index !== 3_000,
  );
  expect(listIds(firstPage.documents)).toEqual(
    listIds(liveEntries.filter(entry => entry.capturedAt >= startTime)),
  );
  const allPages = await readEntries(entries.length);
  expect(allPages.isTruncated).toBe(false);
  expect(listIds(allPages.documents)).toEqual(listIds(liveEntries));

  const treatments = await reader.createRecentEntryReader(
    'careEntries',
    entry => entry.type === 'pestTreatment',
  )(100);
  expect(listIds(treatments.documents)).toEqual(
    listIds([0, 500, 1_000, 1_500, 3_500, 4_000].map(index => entries[index]!)),
  );
  expect(treatments.deletedIds).toContain(entries[3_000]!.id);
});
