import {test} from 'node:test';
import {expect} from 'expect';
import {ChunkedTable} from '../../src/services/documents/ChunkedTable';
import {
  CARE_ENTRY_CODEC,
  PLANT_CODEC,
  RENTAL_SUMMARY_CODEC,
} from '../../src/services/documents/documentCodecs';
import {
  HISTORY_COLLECTIONS,
  type HistoryCollection,
} from '../../src/services/documents/documents.types';
import {RecordDatabase} from '../../src/services/storage/RecordDatabase';
import {InMemoryKeyValueDatabase} from '../fakes/InMemoryKeyValueDatabase';
import {
  createCareAction,
  saveOrThrow,
  setUpFakeServer,
  signRental,
  type TestDevice,
} from '../support/sync';

const DRAFT_KEY = {kind: 'care', key: 'plant'};

function getStoreEntries(device: TestDevice) {
  return [...device.controls.storage.databases.values()].at(-1)!.entries;
}

test('a store of formatVersion=1 opens whole, also when storage is full, and takes further changes', async context => {
  const {device, plant, parties} = await setUpFakeServer(context);
  await signRental(device.services, 'out', parties);
  await saveOrThrow(device.services, createCareAction(plant.id));
  await device.syncNow();
  const readHistory = async (collection: HistoryCollection) =>
    (await device.services.reader.createHistoryReader(collection, {})())
      .documents;
  const latestEntries = {
    id: plant.id,
    careEntry: (await readHistory('careEntries'))[0],
    conditionEntry: (await readHistory('conditionEntries'))[0],
  };
  await saveOrThrow(device.services, createCareAction(plant.id));
  await device.services.formDrafts.saveDraft(DRAFT_KEY, {note: 'Dry'}, []);
  const readContent = async () => {
    await device.services.reader.loadLatestEntries();
    const {collections, actions, formDrafts, cursor} = device.state;
    return {
      state: {collections, actions, formDrafts, cursor},
      history: await Promise.all(HISTORY_COLLECTIONS.map(readHistory)),
      rating: device.state.latestEntries!.get(plant.id)!.conditionEntry!
        .plantRating,
    };
  };
  const expectedContent = await readContent();

  // Version 1 holds JSON arrays of whole documents.
  const entries = getStoreEntries(device);
  entries.set('formatVersion', '1');
  entries.set('documents/latestEntries/0', JSON.stringify([latestEntries]));
  for (const [table, codec] of Object.entries({
    plants: PLANT_CODEC,
    openRentals: RENTAL_SUMMARY_CODEC,
    rentals: RENTAL_SUMMARY_CODEC,
    careEntries: CARE_ENTRY_CODEC,
  })) {
    const key = `documents/${table}/0`;
    entries.set(key, JSON.stringify(codec.decodeRows(entries.get(key)!)));
  }

  for (const [isFull, expectedVersion] of [
    [true, '1'],
    [false, '2'],
  ] as const) {
    device.controls.storage.isFull = isFull;
    await device.restartApp();
    expect(await readContent()).toEqual(expectedContent);
    expect(entries.get('formatVersion')).toBe(expectedVersion);
  }
  await device.syncNow();
  await device.restartApp();
  expect(device.state.actions).toEqual([]);
  expect(await readHistory('careEntries')).toHaveLength(2);
});

test('an unknown format and a damaged value block entry and keep the outbox', async context => {
  const {device, plant} = await setUpFakeServer(context);
  await saveOrThrow(device.services, createCareAction(plant.id));
  const entries = getStoreEntries(device);
  const blockedState = {status: 'blocked', reason: 'storeUnreadable'};

  entries.set('formatVersion', '3');
  await device.restartApp();
  expect(device.session.state.getState()).toEqual(blockedState);

  entries.set('formatVersion', '2').delete('documents/plants/0');
  await device.session.checkAccess();
  expect(device.session.state.getState()).toEqual(blockedState);

  await device.session.signOut();
  await device.signIn();
  expect(device.status.pendingCount).toBe(1);
  await device.syncNow();
  expect(device.state.collections.plants.size).toBe(1);
});

test('a table is reordered only if its chunks and the manifest fit one transaction', async () => {
  for (const [rowCount, expectedKeyCount] of [
    [499, 499],
    [500, 0],
  ]) {
    const table = new ChunkedTable(
      new RecordDatabase(new InMemoryKeyValueDatabase()),
      'rows',
      1,
    );
    const manifest = {revision: 0, chunkVersions: {}};
    const rows = Array.from({length: rowCount}, (_, index) => ({
      id: String(index),
    }));
    await table.stageRows(manifest, {}, rows);
    const entries = {};
    table.stageOrder(manifest, entries, rows.reverse());
    expect(Object.keys(entries)).toHaveLength(expectedKeyCount);
  }
});
