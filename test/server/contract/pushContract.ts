import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {LIMITS} from '@frondlet/core/limits';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildCustomer,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSignature,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullDocument,
  pushItems,
} from '../../support/documents';
import type {OrganisationFactory} from './contract.types';

const LIMIT_EXCEEDED = {status: 413, data: {error: {code: 'limit_exceeded'}}};

export function definePushContract(createOrganisation: OrganisationFactory) {
  async function createContext() {
    const {admin} = await createOrganisation();
    const {client} = admin;
    const pushBatch = async (items: unknown[]) =>
      listOutcomes(await pushItems(client, items));
    const masterData = buildMasterData();
    await pushBatch(masterData.items);
    const createEntryItem = (fields: object = {}) =>
      createUpsertItem('careEntries', {
        ...buildCareEntry({plantId: masterData.plant.id}),
        ...fields,
      });
    return {...masterData, client, pushBatch, createEntryItem};
  }

  test('a repeated item gets its first result and changes nothing', async () => {
    const {client, parties, plant} = await createContext();
    const items = createRentalItems(buildHandover(parties));
    const reusedIdItem = {
      ...createUpsertItem('customers', buildCustomer()),
      id: items[1]!.id,
    };
    const results = await pushItems(client, [...items, reusedIdItem]);
    expect(results[2]).toEqual(results[1]);
    expect(await pushItems(client, [reusedIdItem, ...items])).toEqual([
      results[1],
      results[0],
      results[1],
    ]);

    const {changes, nextSince} = await pullAllPages(client);
    expect(nextSince).toBe(results[1]!.serverUpdatedAt);
    expect(changes.customers).toHaveLength(1);
    expect(changes.plants).toMatchObject([{id: plant.id, rentalCount: 1}]);
  });

  test('malformed items are invalid, and the rest of the batch is stored', async () => {
    const {client, pushBatch, createEntryItem, plant} = await createContext();
    const malformedItems = [
      null,
      7,
      [],
      {},
      {...createEntryItem(), id: 'a\0b'},
      {...createEntryItem(), docId: 'not-a-uuid'},
      {...createEntryItem(), op: 'merge'},
      {...createEntryItem(), payload: null},
      ...['users', 'constructor', 'a\0b'].map(collection => ({
        ...createEntryItem(),
        collection,
      })),
      createEntryItem({note: 'a\0b'}),
      createEntryItem({note: '\ud800'}),
      createEntryItem({location: {source: 'manual', address: '\0'}}),
      createEntryItem({capturedAt: '0000-01-01T00:00:00Z'}),
      createEntryItem({capturedAt: '2026-02-30T00:00:00Z'}),
    ];
    const minimalItem = createUpsertItem('careEntries', {
      id: randomUUID().toUpperCase(),
      plantId: plant.id.toUpperCase(),
      type: 'trimming',
      capturedAt: '2026-03-01T11:00:00+01:00',
      note: null,
      photoIds: null,
      location: null,
      ['__proto__']: {'\0': '\0'},
    });
    expect(await pushBatch([...malformedItems, minimalItem])).toEqual([
      ...malformedItems.map(() => 'validation_failed'),
      'ok',
    ]);
    expect((await pullAllPages(client)).changes.careEntries).toMatchObject([
      {
        plantId: plant.id,
        capturedAt: '2026-03-01T10:00:00.000Z',
        photoIds: [],
        location: {source: 'none'},
      },
    ]);
  });

  test("another organisation's ids behave as if they did not exist", async () => {
    const {client, plant, customer, createEntryItem, items} =
      await createContext();
    const other = await createContext();
    const {nextSince} = await pullAllPages(client);
    expect(
      await other.pushBatch([
        createEntryItem(),
        createDeleteItem('plants', plant.id),
        {...items[2], payload: {...customer, name: 'Other'}},
      ]),
    ).toEqual(['missing_reference', 'ok', 'ok']);
    expect(
      await pullDocument(other.client, 'customers', customer.id),
    ).toMatchObject({name: 'Other'});
    expect(await pullAllPages(client)).toMatchObject({
      nextSince,
      changes: {customers: [{name: customer.name}]},
    });
  });

  test('the first activation and the first return win, and an offline edit undoes neither', async () => {
    const {client, pushBatch, parties, plant} = await createContext();
    const [first, second] = [buildHandover(parties), buildHandover(parties)];
    const overlapping = buildHandover({
      ...parties,
      signedAt: '2026-03-05T10:00:00.000Z',
    });
    await pushBatch(createRentalItems(first));
    expect(
      await pushBatch([
        ...createRentalItems(second),
        createUpsertItem('plants', {...plant, notes: 'offline'}),
      ]),
    ).toEqual(['ok', 'plant_already_rented', 'ok']);
    expect(await pullDocument(client, 'plants', plant.id)).toMatchObject({
      notes: 'offline',
      status: 'rented',
      currentRentalId: first.rental.id,
    });

    await pushBatch(createRentalItems(buildReturn(first.rental)));
    const secondReturn = buildReturn(first.rental, {returnDate: '2026-03-02'});
    expect(
      await pushBatch([secondReturn, overlapping].flatMap(createRentalItems)),
    ).toEqual(['ok', 'rental_already_returned', 'ok', 'plant_already_rented']);
    expect((await pullAllPages(client)).changes).toMatchObject({
      plants: [{status: 'available', rentalCount: 1}],
      rentals: [
        {
          state: 'draft',
          conflictReason: 'plant_already_rented',
          outSignature: second.rental.outSignature,
        },
        {state: 'returned', amountDue: '25.00'},
        {state: 'draft', id: overlapping.rental.id},
      ],
    });
  });

  test('a code that is created again gets a suffix, and one batch can swap two codes', async () => {
    const {client, pushBatch, plant} = await createContext();
    const duplicates = [2, 3, 4].map(() =>
      buildPlant({speciesId: plant.speciesId, code: plant.code}),
    );
    for (const duplicate of duplicates) {
      expect(await pushBatch([createUpsertItem('plants', duplicate)])).toEqual([
        'duplicate_plant_code',
      ]);
    }
    const versions = [
      {...plant, code: 'temporary'},
      duplicates[0]!,
      {...plant, code: `${plant.code}~2`},
    ];
    expect(
      await pushBatch(
        versions.map(version => createUpsertItem('plants', version)),
      ),
    ).toEqual(['ok', 'ok', 'ok']);
    const {plants} = (await pullAllPages(client)).changes;
    expect(plants.map(({code}) => code.replace(plant.code, ''))).toEqual([
      '~3',
      '~4',
      '~2',
      '',
    ]);
  });

  test('an offline reference restores deleted documents, which are then in use', async () => {
    const {client, pushBatch, plant, species, customer, parties} =
      await createContext();
    const createDeletions = () => [
      createDeleteItem('plants', plant.id),
      createDeleteItem('species', species.id),
      createDeleteItem('customers', customer.id),
    ];
    expect(await pushBatch(createDeletions())).toEqual(['ok', 'ok', 'ok']);
    expect(await pullDocument(client, 'species', species.id)).toMatchObject({
      deleted: true,
    });

    const handover = buildHandover(parties);
    expect(await pushBatch(createRentalItems(handover))).toEqual(['ok', 'ok']);
    expect(
      await pushBatch([
        ...createDeletions(),
        createDeleteItem('conditionEntries', handover.condition.id),
      ]),
    ).toEqual(Array(4).fill('in_use'));
    expect(JSON.stringify(await pullAllPages(client))).not.toContain('deleted');
  });

  test('coordinates without an address get one, and a typed address is kept', async () => {
    const {client, pushBatch, createEntryItem} = await createContext();
    const point = {lat: 52.52, lng: 13.405};
    const typedLocation = {...point, source: 'manual', address: 'Back door'};
    await pushBatch(
      [{...point, source: 'gps'}, typedLocation].map(location =>
        createEntryItem({location}),
      ),
    );
    const {data: match} = await client.post('/geo/reverse', point);
    expect(match.address).toEqual(expect.any(String));
    const {careEntries} = (await pullAllPages(client)).changes;
    expect(careEntries.map(entry => entry.location)).toEqual([
      {...point, ...match, source: 'gps'},
      typedLocation,
    ]);
  });

  test('each field limit admits its maximum and refuses one more', async () => {
    const {pushBatch, createEntryItem, parties} = await createContext();
    const createItems = (excess: number) => [
      createEntryItem({note: 'n'.repeat(LIMITS.freeTextLength + excess)}),
      createEntryItem({
        photoIds: Array.from({length: LIMITS.photosPerRecord + excess}, () =>
          randomUUID(),
        ),
      }),
      ...createRentalItems(
        buildHandover({
          ...parties,
          outSignature: buildSignature({
            svgPath: 'M1 1 L2 2'.padEnd(LIMITS.signaturePathLength + excess),
          }),
        }),
      ),
    ];
    expect(await pushBatch(createItems(1))).toEqual([
      'validation_failed',
      'validation_failed',
      'missing_reference',
      'validation_failed',
    ]);
    expect(await pushBatch(createItems(0))).toEqual(Array(4).fill('ok'));
  });

  test('a batch may hold 2,000 items and 20 MB, and no more', async () => {
    const {client, pushBatch, createEntryItem} = await createContext();
    const items = Array.from({length: LIMITS.pushItemCount + 1}, () =>
      createEntryItem(),
    );
    expect(await client.post('/sync/push', {items})).toMatchObject(
      LIMIT_EXCEEDED,
    );
    expect((await pullAllPages(client)).changes.careEntries).toEqual([]);
    expect(await pushBatch(items.slice(1))).toEqual(
      Array(LIMITS.pushItemCount).fill('ok'),
    );

    const padding = ' '.repeat(
      LIMITS.pushByteCount - JSON.stringify({items: [], padding: ''}).length,
    );
    expect((await client.post('/sync/push', {items: [], padding})).status).toBe(
      200,
    );
    expect(
      await client.post('/sync/push', {items: [], padding: `${padding} `}),
    ).toMatchObject(LIMIT_EXCEEDED);
  });
}
