import {after, before, test, type TestContext} from 'node:test';
import {expect} from 'expect';
import {
  buildDeletionRequest,
  buildMasterData,
  createUpsertItem,
  pullAllPages,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  startTestServer,
  type TestServer,
} from '../support/server';
import {
  captureImage,
  createCareAction,
  createHttpsAdapter,
  expectConvergence,
  injectFaults,
  saveOrThrow,
  signRental,
  startDevice,
} from '../support/sync';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function setUpOrganisation(context: TestContext) {
  const {admin, staff} = await createTestOrganisation(server);
  const masterData = buildMasterData();
  await pushItems(admin.client, masterData.items);
  return {
    ...masterData,
    staff,
    adminCredentials: {...admin, serverUrl: server.url},
    device: await startDevice(context, createHttpsAdapter(server.certificate), {
      ...staff,
      serverUrl: server.url,
    }),
    readDocuments: async () => (await pullAllPages(admin.client)).changes,
    async eraseSubject(subjectType: 'user' | 'customer', subjectId: string) {
      const request = buildDeletionRequest({subjectType, subjectId});
      await pushItems(admin.client, [
        createUpsertItem('deletionRequests', request),
      ]);
      const {status} = await admin.client.post(
        `/deletion-requests/${request.id}/complete`,
        {},
      );
      expect(status).toBe(200);
    },
  };
}

test('a push whose response is lost three times makes one rental', async context => {
  const {device, parties, readDocuments} = await setUpOrganisation(context);
  await signRental(device.services, 'out', parties);
  injectFaults(device, '/sync/push', Array(3).fill('lostResponse'));
  for (const attempts of [1, 2, 3]) {
    await device.syncNow();
    expect(device.state.actions).toMatchObject([
      {attempts, lastError: 'timeout'},
    ]);
  }

  await device.syncNow();
  expect(device.state.actions).toEqual([]);
  expect(await readDocuments()).toMatchObject({
    rentals: [{state: 'active'}],
    plants: [{rentalCount: 1}],
  });
});

test('a note with a NUL character fails alone, and the rest of its batch is stored', async context => {
  const {device, plant, readDocuments} = await setUpOrganisation(context);
  const listNotes = async () =>
    (await readDocuments()).careEntries.map(({note}) => note).sort();
  for (const note of ['first', 'second', 'third']) {
    await saveOrThrow(device.services, createCareAction(plant.id, {note}));
  }
  // saveAction refuses the character, so it is inserted on the way to the server.
  const {adapter} = device;
  device.adapter = config =>
    adapter({...config, data: config.data?.replace('second', 'sec\\u0000ond')});

  await device.syncNow();
  expect(await listNotes()).toEqual(['first', 'third']);
  expect(device.state.actions).toMatchObject([
    {items: [{result: {reason: 'validation_failed'}}]},
  ]);

  device.adapter = adapter;
  await device.services.sync.retryAction(device.state.actions[0]!.id);
  expect(await listNotes()).toEqual(['first', 'second', 'third']);
});

test('an erased customer’s data is absent from every store of the device', async context => {
  const {
    device,
    adminCredentials,
    parties,
    customer,
    eraseSubject,
    readDocuments,
  } = await setUpOrganisation(context);
  const location = {source: 'manual', address: '7 Quay Street'} as const;
  const id = await signRental(device.services, 'out', {
    ...parties,
    deliveryLocation: location,
  });
  await device.syncNow();
  const [handoverPhotoId = ''] = device.state.photos.keys();
  await device.signIn(adminCredentials);
  await device.syncNow();
  const {services} = device;
  await services.media.loadImageUri(handoverPhotoId, 'thumbnail');
  await saveOrThrow(
    services,
    createCareAction(parties.plantId, {rentalId: id, location}),
  );
  await services.formDrafts.saveDraft({kind: 'return', key: id}, location, [
    await captureImage(services),
  ]);
  await signRental(services, 'return', {...parties, id});
  await device.syncNow();
  const traces = [
    customer.name,
    location.address,
    'Robin Signer',
    handoverPhotoId,
    ...device.state.photos.keys(),
  ];
  const listTraces = () =>
    traces.filter(trace => device.dumpStorage().includes(trace));
  expect(listTraces()).toEqual(traces);

  await eraseSubject('customer', customer.id);
  await device.syncNow();
  expect(listTraces()).toEqual([]);

  await signRental(services, 'out', {...parties, deliveryLocation: location});
  await device.syncNow();
  expect(listTraces()).toEqual([]);
  expect(device.state.photos.size).toBe(0);
  await expectConvergence(services, await readDocuments());
});

test('an erased user’s own device deletes the name and the e-mail address', async context => {
  const {device, staff, eraseSubject} = await setUpOrganisation(context);
  await eraseSubject('user', staff.id);
  await device.syncNow();

  expect(device.session.state.getState()).toEqual({
    status: 'signedOut',
    reason: 'userInactive',
  });
  expect(device.dumpStorage()).not.toContain(staff.displayName);
  expect(device.dumpStorage()).not.toContain(staff.email);
});
