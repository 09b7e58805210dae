import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {anonymizeCustomer} from '@frondlet/core/erasure';
import {parsePushItem, type PushItem} from '@frondlet/core/sync';
import {expect} from 'expect';
import {enqueuePrepared} from '../../server/src/database/statements';
import {runDocumentTransaction} from '../../server/src/documents';
import {InMemoryDocumentStore} from '../fakes/InMemoryDocumentStore';
import {
  buildCareEntry,
  buildHandover,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullDocument,
  pullPage,
  pushItems,
} from '../support/documents';
import {createStockedOrganisation} from '../support/documents/stockedOrganisation';
import {
  createTestImage,
  startTestServer,
  uploadImage,
  type TestServer,
} from '../support/server';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

test("the database refuses a care entry that references nothing or another organisation's row", async () => {
  const [{orgId, staff, plant}, other] = await Promise.all([
    createStockedOrganisation(server),
    createStockedOrganisation(server),
  ]);
  const entry = buildCareEntry({orgId, plantId: plant.id, userId: staff.id});
  const writeEntry = (fields: object) =>
    runDocumentTransaction(server.database, orgId, transaction =>
      transaction.writeDocument('careEntries', {...entry, ...fields}),
    );
  await writeEntry({});
  for (const id of [entry.id, randomUUID()]) {
    for (const reference of [
      {plantId: other.plant.id},
      {userId: other.staff.id},
      {rentalId: randomUUID()},
    ]) {
      await expect(writeEntry({id, ...reference})).rejects.toMatchObject({
        code: '23503',
      });
    }
  }
});

test('a care visit that repeats an item id or an entry id gets the first result for it', async () => {
  const {staff, plant} = await createStockedOrganisation(server);
  const buildItem = (plantId = plant.id) =>
    createUpsertItem('careEntries', buildCareEntry({plantId}));
  const item = buildItem();
  const [expectedResult] = await pushItems(staff.client, [item]);
  const expectedIds = [item.docId];
  for (const repetition of [
    item,
    {...item, id: randomUUID()},
    {...buildItem(), id: item.id},
    {...buildItem(randomUUID()), id: item.id},
  ]) {
    const newItem = buildItem();
    expectedIds.push(newItem.docId);
    expect(await pushItems(staff.client, [newItem, repetition])).toMatchObject([
      {status: 'ok'},
      {...expectedResult, id: repetition.id},
    ]);
  }
  const {changes} = await pullAllPages(staff.client);
  expect(changes.careEntries.map(entry => entry.id)).toEqual(expectedIds);
});

test("a late entry for an erased customer erases its photos, but not another record's", async () => {
  const {orgId, staff, parties, plant, customer} =
    await createStockedOrganisation(server);
  const [uploadedId, awaitedId, plantPhotoId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const handover = buildHandover(parties);
  await pushItems(staff.client, [
    ...createRentalItems(handover),
    createUpsertItem('plants', {...plant, photoIds: [plantPhotoId]}),
  ]);
  const image = await createTestImage();
  await Promise.all(
    [uploadedId, plantPhotoId].map(id => uploadImage(staff, image, {id})),
  );
  await runDocumentTransaction(server.database, orgId, transaction =>
    transaction.writeDocument(
      'customers',
      anonymizeCustomer({...customer, orgId}, transaction.currentTime),
    ),
  );

  const entry = buildCareEntry({
    plantId: plant.id,
    rentalId: handover.rental.id,
    photoIds: [uploadedId, awaitedId, plantPhotoId],
  });
  await pushItems(staff.client, [createUpsertItem('careEntries', entry)]);
  expect(
    await pullDocument(staff.client, 'careEntries', entry.id),
  ).toMatchObject({photoIds: []});
  expect((await uploadImage(staff, image, {id: awaitedId})).status).toBe(409);
  expect((await staff.client.get(`/media/${uploadedId}`)).status).toBe(404);
  expect((await staff.client.get(`/media/${plantPhotoId}`)).status).toBe(200);
});

test('a long care visit with an irregular item at any index gives the same results as the in-memory store', async () => {
  const {
    organisation,
    staff,
    plant,
    items: masterItems,
  } = await createStockedOrganisation(server);
  const store = new InMemoryDocumentStore(organisation);
  const applyInMemory = (items: PushItem[]) =>
    store.pushItems(
      {userId: staff.id, role: staff.role},
      items.map(parsePushItem),
    );
  applyInMemory(masterItems);
  const buildItem = (fields = {}) =>
    createUpsertItem(
      'careEntries',
      buildCareEntry({plantId: plant.id, ...fields}),
    );
  for (const buildIrregularItem of [
    () => buildItem({plantId: randomUUID()}),
    () => buildItem({inCare: true}),
    (first: PushItem) => ({...first, id: randomUUID()}),
    (first: PushItem) => ({...buildItem(), id: first.id}),
    () => ({...buildItem(), id: masterItems[0]!.id}),
  ]) {
    for (const index of [1, 50, 79]) {
      const items = Array.from({length: 80}, () => buildItem());
      items[index] = buildIrregularItem(items[0]!);
      const results = await pushItems(staff.client, items);
      expect(listOutcomes(results)).toEqual(listOutcomes(applyInMemory(items)));
      expect(await pushItems(staff.client, items)).toEqual(results);
      expect(
        (await pullDocument(staff.client, 'plants', plant.id))?.status,
      ).toBe(store.listDocuments('plants')[0]!.status);
    }
  }
  const {changes} = await pullAllPages(staff.client);
  expect(changes.careEntries.map(entry => entry.id)).toEqual(
    store.listDocuments('careEntries').map(entry => entry.id),
  );
});

test('an enqueued write that fails rejects the transaction with its own error and commits nothing', async () => {
  const {orgId, staff, plant} = await createStockedOrganisation(server);
  const {nextSince: since} = await pullAllPages(staff.client);
  for (const readsAfterwards of [false, true]) {
    const outcome = runDocumentTransaction(
      server.database,
      orgId,
      async transaction => {
        for (const plantId of [plant.id, randomUUID(), plant.id]) {
          const document = buildCareEntry({orgId, plantId, userId: staff.id});
          await transaction.enqueueChunks(
            transaction.stageWrites([{collection: 'careEntries', document}]),
            () => true,
          );
        }
        return readsAfterwards && transaction.loadDocument('plants', plant.id);
      },
    );
    await expect(outcome).rejects.toMatchObject({code: '23503'});
  }
  expect((await pullPage(staff.client, {since})).nextSince).toBe(since);
  const {rows} = await server.pool.query(
    'SELECT id FROM care_entries WHERE org_id = $1',
    [orgId],
  );
  expect(rows).toEqual([]);
});

test('an enqueued statement that the driver refuses to send prevents the commit', async () => {
  const outcome = server.database.transaction().execute(async transaction => {
    await enqueuePrepared(
      transaction,
      'reused_name',
      'CREATE TABLE uncommitted ()',
      [],
    );
    await enqueuePrepared(transaction, 'reused_name', 'SELECT', []);
  });
  await expect(outcome).rejects.toThrow('must be unique');
  const {rows} = await server.pool.query(
    "SELECT to_regclass('uncommitted') AS oid",
  );
  expect(rows).toEqual([{oid: null}]);
});
