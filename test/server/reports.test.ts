import {after, before, test} from 'node:test';
import {PLANT_RATINGS} from '@frondlet/core/documents';
import {sumMoney} from '@frondlet/core/money';
import {
  computeAmountDue,
  countRentalDays,
  getEffectiveReturnDate,
  isRentalOverdue,
} from '@frondlet/core/rentals';
import {
  listFieldSortKeys,
  listReportColumns,
  listReportSortKeys,
  REPORT_COLLECTIONS,
  SORT_ORDERS,
  type ReportCollection,
  type ReportRow,
} from '@frondlet/core/reports';
import {compareKeys} from '@frondlet/core/text';
import {expect} from 'expect';
import {createDatabase, createPool} from '../../server/src/database/database';
import type {Database} from '../../server/src/database/database.types';
import {streamReportRows} from '../../server/src/reports';
import {buildLocalRow} from '../../src/features/reports/utils/localRows.utils';
import {expectError, startTestServer, type TestServer} from '../support/server';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';
import {createReportFixture, type ReportFixture} from './reports/reportFixture';
import {fetchAllRows, listIds} from './reports/reportRequests';

let server: TestServer;
let fixture: ReportFixture;
let cursorDatabase: Database;

before(async () => {
  server = await startTestServer();
  cursorDatabase = createDatabase(createPool(server.databaseUrl));
  fixture = await createReportFixture(server, STABLE_DATE_TIME_ZONE);
  // The seed gives a second organisation the same document ids.
  await createReportFixture(server, 'UTC');
});
after(async () => {
  await cursorDatabase.destroy();
  await server.close();
});

for (const collection of REPORT_COLLECTIONS) {
  test(`every sort of ${collection} pages forwards and backwards through the rows that streamReportRows yields`, async () => {
    const expectedIds = [...fixture[collection].keys()].sort();
    const limit = Math.ceil(expectedIds.length / 3);
    for (const key of [
      ...listReportSortKeys(collection),
      ...listFieldSortKeys(collection),
    ]) {
      const {type, getValue} =
        listReportColumns(collection).find(column => column.key === key) ?? {};
      for (const order of SORT_ORDERS) {
        const query = {sort: key, order};
        const rows = await Array.fromAsync(
          streamReportRows(cursorDatabase, fixture, collection, query),
        );
        expect(listIds(rows).sort()).toEqual(expectedIds);

        let cursor: string | undefined;
        for (const [pageIndex, cursorField] of [
          [0, 'nextCursor'],
          [1, 'nextCursor'],
          [2, 'previousCursor'],
          [1, 'previousCursor'],
          [0, 'previousCursor'],
        ] as const) {
          const {data} = await fixture.client.get(`/reports/${collection}`, {
            params: {...query, limit, cursor},
          });
          expect([query, data.rows]).toEqual([
            query,
            rows.slice(pageIndex * limit, (pageIndex + 1) * limit),
          ]);
          expect(data.nextCursor === null).toBe(pageIndex === 2);
          cursor = data[cursorField];
        }
        expect(cursor).toBeNull();

        const isNumeric = type === 'integer' || type === 'money';
        if (
          isNumeric ||
          type === 'instant' ||
          type === 'id' ||
          (type === 'date' && key !== 'returnDate')
        ) {
          const values = rows
            .map(getValue!)
            .map(value =>
              isNumeric && value ? Number(value) : value,
            ) as string[];
          const direction = order === 'asc' ? 1 : -1;
          // Array.prototype.sort moves undefined to the end.
          expect([query, values]).toEqual([
            query,
            [...values].sort(
              (left, right) => direction * compareKeys(left, right),
            ),
          ]);
        }
      }
    }
  });
}

test('a rental row is the document with its names, days and amount, and the totals cover every page', async () => {
  const {today, plants, species, customers, users} = fixture;
  const rows = await fetchAllRows(fixture, 'rentals');
  for (const row of rows) {
    const rental = fixture.rentals.get(row.id)!;
    const {startDate, dailyRate, returnDate = today} = rental;
    const {code, speciesId} = plants.get(rental.plantId)!;
    expect(row).toEqual({
      ...rental,
      plantCode: code,
      speciesId,
      speciesName: species.get(speciesId)!.commonName,
      customerName: customers.get(rental.customerId!)?.name,
      lenderName: users.get(rental.lenderUserId)!.displayName,
      isOverdue: isRentalOverdue(rental, today),
      dayCount: startDate && countRentalDays(startDate, returnDate),
      amount: startDate && computeAmountDue(dailyRate!, startDate, returnDate),
    });
  }
  const {lenderUserId} = rows[0]!;
  const expectedRows = rows.filter(row => row.lenderUserId === lenderUserId);
  const {data} = await fixture.client.get('/reports/rentals', {
    params: {lenderUserId, limit: 1},
  });
  expect(data).toMatchObject({
    totalCount: expectedRows.length,
    totalAmount: sumMoney(expectedRows.flatMap(row => row.amount ?? [])),
    totalAmountDue: sumMoney(expectedRows.flatMap(row => row.amountDue ?? [])),
  });
});

test('the device builds the same rows as the server for its unsent changes', async () => {
  const oldestFirstEntries = await fetchAllRows(fixture, 'conditionEntries', {
    order: 'asc',
  });
  const sources = {
    ...fixture,
    openRentals: fixture.rentals,
    latestEntries: new Map(
      oldestFirstEntries.map(entry => [entry.plantId, {conditionEntry: entry}]),
    ),
  };
  for (const collection of REPORT_COLLECTIONS) {
    for (const row of await fetchAllRows(fixture, collection)) {
      expect(
        buildLocalRow(collection, fixture[collection].get(row.id)!, sources),
      ).toEqual(row);
    }
  }
});

test('the filters that the phone lists lack select the matching rows', async () => {
  async function expectFilter<Name extends ReportCollection>(
    collection: Name,
    query: object,
    isMatch: (row: ReportRow<Name>) => boolean,
  ) {
    const expectedRows = (await fetchAllRows(fixture, collection)).filter(
      isMatch,
    );
    expect(expectedRows).not.toHaveLength(0);
    expect(await fetchAllRows(fixture, collection, query, 7)).toEqual(
      expectedRows,
    );
  }
  const entry = (await fetchAllRows(fixture, 'conditionEntries')).find(
    row => row.rentalId,
  )!;
  for (const field of [
    'id',
    'plantId',
    'rentalId',
    'customerId',
    'potRating',
  ] as const) {
    await expectFilter(
      'conditionEntries',
      {[field]: entry[field]},
      row => row[field] === entry[field],
    );
  }
  for (const collection of ['plants', 'conditionEntries'] as const) {
    await expectFilter(
      collection,
      {plantRating: 'poor,dead'},
      row => PLANT_RATINGS.indexOf(row.plantRating!) > 1,
    );
  }
  const {today} = fixture;
  await expectFilter(
    'rentals',
    {plantId: entry.plantId},
    row => row.plantId === entry.plantId,
  );
  await expectFilter('rentals', {overdue: false}, row => !row.isOverdue);
  await expectFilter(
    'rentals',
    {returnFromDate: today, returnToDate: today},
    row => getEffectiveReturnDate(row) === today,
  );
});

test('an unknown parameter, an invalid value or an invalid cursor gets 400', async () => {
  const {client} = fixture;
  const {nextCursor} = (await client.get('/reports/rentals?limit=1')).data;
  const [sortName, direction, , id] = JSON.parse(
    Buffer.from(nextCursor, 'base64url').toString(),
  );
  const invalidDateCursor = Buffer.from(
    JSON.stringify([sortName, direction, '2026-02-30', id]),
  ).toString('base64url');
  for (const queryString of [
    'colour=green',
    'status=rented',
    'state=lost',
    'state=active&state=draft',
    'sort=constructor',
    'order=up',
    'limit=0',
    'limit=501',
    'customerId=1',
    'fromDate=2026-02-30',
    'search=%00',
    'cursor=abc',
    `cursor=${invalidDateCursor}`,
    `cursor=${nextCursor}&order=asc`,
  ]) {
    expectError(
      await client.get(`/reports/rentals?${queryString}`),
      'invalid_request',
    );
  }
  expectError(await client.get('/reports/users'), 'not_found');
});
