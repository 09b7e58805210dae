import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {convertToMoney, sumMoney} from '@frondlet/core/money';
import {
  computeUtilisation,
  listMonthRanges,
  type MonthlyStatistics,
} from '@frondlet/core/statistics';
import {expect} from 'expect';
import {selectMonthlyStatistics} from '../../server/src/statistics/statistics.repository';
import {
  buildDraftRental,
  buildPlant,
  buildSpecies,
  createDeleteItem,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullDocument,
  pushItems,
} from '../support/documents';
import {addRentalPeriod} from '../support/documents/rentalHistory';
import {buildStock} from '../support/documents/stock';
import {
  createTestOrganisation,
  expectError,
  startTestServer,
  type TestServer,
} from '../support/server';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function seedOrganisation(items: readonly unknown[]) {
  const owner = await createTestOrganisation(server);
  expect(listOutcomes(await pushItems(owner.admin.client, items))).toEqual(
    items.map(() => 'ok'),
  );
  return owner;
}

async function selectMonths(orgId: string, time: string, timeZone = 'UTC') {
  const {months} = await selectMonthlyStatistics(
    server.database,
    {orgId, timeZone},
    0,
    Date.parse(time),
  );
  return months;
}

describe('GET /statistics/months', () => {
  test('splits rentals at month ends, counts both days and stops at today', async () => {
    const stock = buildStock(3);
    addRentalPeriod(stock, 'P-001', '2026-02-27', '2026-03-02');
    addRentalPeriod(stock, 'P-001', '2026-03-05', '2026-03-05', '0.10');
    addRentalPeriod(stock, 'P-002', '2026-03-31', undefined, '1.00');
    stock.addRental('P-003', {
      startDate: '2026-04-20',
      plannedReturnDate: '2026-04-30',
    });
    const draft = buildDraftRental({
      plantId: stock.getPlantId('P-001'),
      startDate: '2026-04-01',
      dailyRate: '9.00',
    });
    const {orgId} = await seedOrganisation([
      ...stock.items,
      createUpsertItem('rentals', draft),
    ]);

    const months = (await selectMonths(orgId, '2026-04-10T12:00Z')).slice(-4);
    expect(months).toMatchObject([
      {toDate: '2026-01-31', rentalDayCount: 0, income: '0.00'},
      {toDate: '2026-02-28', rentalDayCount: 2, income: '5.00'},
      {toDate: '2026-03-31', rentalDayCount: 4, income: '6.10'},
      {toDate: '2026-04-10', rentalDayCount: 10, income: '10.00'},
    ]);
    expect(months.map(computeUtilisation)).toEqual([
      undefined,
      2 / 84,
      4 / 93,
      10 / 30,
    ]);
  });

  test("takes today and a plant's first day from the organisation's time zone", async () => {
    const stock = buildStock(1);
    addRentalPeriod(stock, 'P-001', '2026-02-28');
    const {orgId} = await seedOrganisation(stock.items);
    const time = '2026-02-28T12:00Z';
    expect(
      (await selectMonths(orgId, time, 'Pacific/Auckland')).at(-1),
    ).toMatchObject({toDate: '2026-03-01', income: '2.50'});
    expect(
      (await selectMonths(orgId, time, 'Pacific/Honolulu')).slice(-2),
    ).toMatchObject([
      {toDate: '2026-01-31', stockDayCount: 1},
      {toDate: '2026-02-28', income: '2.50'},
    ]);
  });

  test('counts stock from the purchase or a backdated rental until retirement', async () => {
    const stock = buildStock(2);
    addRentalPeriod(stock, 'P-001', '2026-01-30');
    const plant = buildPlant({
      speciesId: stock.species.id,
      purchaseDate: '2026-01-22',
    });
    const {orgId} = await seedOrganisation([
      ...stock.items,
      createDeleteItem('plants', stock.getPlantId('P-002')),
      createUpsertItem('plants', plant),
      createUpsertItem('plants', {
        ...plant,
        status: 'retired',
        updatedAt: '2026-02-05T12:00:00.000Z',
      }),
    ]);
    const months = await selectMonths(orgId, '2026-03-10T12:00Z');
    expect(months.slice(-4).map(month => month.stockDayCount)).toEqual([
      0,
      2 + 10,
      28 + 5,
      10,
    ]);
  });

  test("income over all years equals the rental table's total", async () => {
    const stock = buildStock(1);
    let startDate = addCalendarDays(getDateInTimeZone(Date.now(), 'UTC'), -900);
    for (let index = 1; index <= 20; index += 1) {
      const returnDate = addCalendarDays(startDate, (index * 17) % 70);
      addRentalPeriod(
        stock,
        'P-001',
        startDate,
        returnDate,
        convertToMoney(index * 37),
      );
      startDate = addCalendarDays(returnDate, 1);
    }
    addRentalPeriod(stock, 'P-001', startDate);
    const {client} = (await seedOrganisation(stock.items)).admin;

    const pages: MonthlyStatistics[] = [];
    for (const yearOffset of [0, 1, 2]) {
      pages.push(
        (await client.get('/statistics/months', {params: {yearOffset}})).data,
      );
    }
    expect(pages.map(page => page.hasEarlierRentals)).toEqual([
      true,
      true,
      false,
    ]);
    expect(
      sumMoney(pages.flatMap(page => page.months.map(month => month.income))),
    ).toBe((await client.get('/reports/rentals')).data.totalAmount);
    for (const yearOffset of ['-1', '101', '0.5', 'last']) {
      expectError(
        await client.get('/statistics/months', {params: {yearOffset}}),
        'invalid_request',
      );
    }
  });

  test('month ranges from a 31st include a leap February', () => {
    expect(listMonthRanges('2029-03-31', 1).slice(-2)).toEqual([
      {fromDate: '2028-02-01', toDate: '2028-02-29'},
      {fromDate: '2028-03-01', toDate: '2028-03-31'},
    ]);
  });
});

describe('POST /species/:id/merge', () => {
  async function seedDuplicate() {
    const stock = buildStock(3, {
      careNotes: 'Mist weekly',
      defaultDailyRate: '1.00',
    });
    const rental = stock.addRental('P-001');
    const target = buildSpecies({
      commonName: 'Weeping fig',
      defaultDailyRate: '2.00',
    });
    const {admin} = await seedOrganisation([
      ...stock.items,
      createUpsertItem('species', target),
      createDeleteItem('plants', stock.getPlantId('P-003')),
    ]);
    const {client} = admin;
    const {nextSince: since} = await pullAllPages(client);
    const requestMerge = (targetSpeciesId = target.id) =>
      client.post(`/species/${stock.species.id}/merge`, {targetSpeciesId});
    return {stock, rental, target, admin, client, since, requestMerge};
  }

  test('moves the plants, fills empty fields, deletes the duplicate and audits each change', async () => {
    const {stock, rental, target, admin, client, since, requestMerge} =
      await seedDuplicate();
    expect((await requestMerge()).data).toEqual({movedPlantCount: 2});

    const {changes} = await pullAllPages(client, {since});
    expect(changes.plants.map(plant => plant.speciesId)).toEqual(
      Array(3).fill(target.id),
    );
    expect(changes.plants.find(plant => plant.code === 'P-001')).toMatchObject({
      status: 'rented',
      currentRentalId: rental.id,
      rentalCount: 1,
    });
    expect(changes.species).toMatchObject([
      {id: target.id, careNotes: 'Mist weekly', defaultDailyRate: '2.00'},
      {id: stock.species.id, deleted: true},
    ]);
    expect(changes.rentals).toEqual([]);

    const {data} = await client.get('/audit-log', {params: {action: 'merge'}});
    expect(data.rows).toMatchObject([
      {
        docId: stock.species.id,
        userId: admin.id,
        previousValues: {commonName: 'Ficus', defaultDailyRate: '1.00'},
        newValues: {speciesId: target.id},
      },
      {docId: target.id, newValues: {careNotes: 'Mist weekly'}},
      ...Array(3).fill({
        previousValues: {speciesId: stock.species.id},
        newValues: {speciesId: target.id},
      }),
    ]);
  });

  test("refuses the same, an unknown and another organisation's species, and changes nothing", async () => {
    const {stock, client, since, requestMerge} = await seedDuplicate();
    expectError(await requestMerge(stock.species.id), 'invalid_request');
    expectError(await requestMerge(randomUUID()), 'not_found');
    expectError(
      await requestMerge((await seedDuplicate()).target.id),
      'not_found',
    );
    expect((await pullAllPages(client, {since})).changes).toMatchObject({
      plants: [],
      species: [],
    });
  });

  test('of two opposite merges exactly one succeeds', async () => {
    const {stock, target, client, requestMerge} = await seedDuplicate();
    const responses = await Promise.all([
      requestMerge(),
      client.post(`/species/${target.id}/merge`, {
        targetSpeciesId: stock.species.id,
      }),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 404]);
  });

  test('an earlier offline edit does not undo it, and a plant added offline is kept', async () => {
    const {stock, client, requestMerge} = await seedDuplicate();
    const plant = await pullDocument(
      client,
      'plants',
      stock.getPlantId('P-002'),
    );
    await requestMerge();
    const results = await pushItems(client, [
      createUpsertItem('plants', {...plant!, notes: 'Edited offline'}),
      createUpsertItem('plants', buildPlant({speciesId: stock.species.id})),
    ]);
    expect(listOutcomes(results)).toEqual(['stale_write', 'ok']);
    expect((await requestMerge()).data).toEqual({movedPlantCount: 1});
  });
});
