import {after, before, test} from 'node:test';
import {addCalendarDays} from '@frondlet/core/dates';
import {
  CARE_TYPES,
  PLANT_RATINGS,
  type CareType,
} from '@frondlet/core/documents';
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
  splitSearchTerms,
  type ReportCollection,
  type ReportRow,
} from '@frondlet/core/reports';
import {compareKeys} from '@frondlet/core/text';
import {expect} from 'expect';
import * as fc from 'fast-check';
import {streamReportRows} from '../../server/src/reports';
import {
  CARE_SORT_KEYS,
  createCareEntryPredicate,
  sortCareEntries,
  sortNewestFirst,
} from '../../src/features/care/utils/careEntryQuery.utils';
import {
  getCustomerName,
  matchCustomer,
} from '../../src/features/customers/utils/customer.utils';
import {PlantIndex} from '../../src/features/plants/utils/PlantIndex';
import {
  PLANT_SORT_KEYS,
  queryPlants,
} from '../../src/features/plants/utils/plantQuery.utils';
import {
  filterRentalRows,
  searchRentals,
} from '../../src/features/rentals/utils/rentalFilter.utils';
import {createRentalIndex} from '../../src/features/rentals/utils/rentalIndex.utils';
import {
  RENTAL_SORT_KEYS,
  sortRentalRows,
} from '../../src/features/rentals/utils/rentalSort.utils';
import {
  getSpeciesName,
  matchSpecies,
} from '../../src/features/species/utils/species.utils';
import {
  buildLocalRow,
  matchesFilters,
} from '../../src/features/reports/utils/localRows.utils';
import {sortByName} from '../../src/shared/utils/textIndex.utils';
import {expectError, startTestServer, type TestServer} from '../support/server';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';
import {createReportFixture, type ReportFixture} from './reports/reportFixture';

// The phone's date range is in the device's time zone.
process.env.TZ = STABLE_DATE_TIME_ZONE;

const SEARCH_TEXTS = [
  'ficus',
  'SÜD',
  'p-',
  '%',
  '_',
  '\\',
  'q palm',
  'vera',
  'mealybug',
  'robin',
  'ada',
  ' ',
  'benjamina',
];
const searchArbitrary = fc.constantFrom(...SEARCH_TEXTS);
const orderArbitrary = fc.constantFrom(...SORT_ORDERS);

let server: TestServer;
let fixture: ReportFixture;

before(async () => {
  server = await startTestServer();
  fixture = await createReportFixture(server, process.env.TZ!);
  // The seed gives a second organisation the same document ids.
  await createReportFixture(server, 'UTC');
});
after(() => server.close());

function listIds(rows: readonly {id: string}[]) {
  return rows.map(row => row.id);
}

async function fetchAllRows<Name extends ReportCollection>(
  collection: Name,
  query: object = {},
  limit = 500,
) {
  const rows: ReportRow<Name>[] = [];
  const totalCounts = new Set<number>();
  let cursor: string | undefined;
  do {
    const {data} = await fixture.client.get(`/reports/${collection}`, {
      params: {...query, limit, cursor},
    });
    expect(data.error).toBeUndefined();
    rows.push(...data.rows);
    totalCounts.add(data.totalCount);
    expect(rows.length).toBeLessThanOrEqual(data.totalCount);
    cursor = data.nextCursor;
  } while (cursor);
  expect([...totalCounts]).toEqual([rows.length]);
  return rows;
}

/** Generates queries in which each filter is present one time in three. */
function createFilterArbitrary<Filters>(arbitraries: {
  [Name in keyof Filters]: fc.Arbitrary<Filters[Name]>;
}) {
  return fc.record(
    Object.fromEntries(
      Object.entries<fc.Arbitrary<unknown>>(arbitraries).map(
        ([name, arbitrary]) => [
          name,
          fc.oneof({arbitrary: fc.constant(undefined), weight: 2}, arbitrary),
        ],
      ),
    ),
  ) as fc.Arbitrary<Partial<Filters>>;
}

function createIdArbitrary(documents: Map<string, unknown>) {
  return fc.constantFrom(...documents.keys());
}

function createDateArbitrary(...dayOffsets: number[]) {
  return fc.constantFrom(
    ...dayOffsets.map(offset => addCalendarDays(fixture.today, offset)),
  );
}

async function assertPhoneOrder<Filters extends object, Key extends string>(
  collection: ReportCollection,
  filterArbitrary: fc.Arbitrary<Filters>,
  sortKeys: readonly Key[],
  listExpectedRows: (
    filters: Filters,
    sort: {key: Key; order: 'asc' | 'desc'},
  ) => readonly {id: string}[],
) {
  const allRows = await fetchAllRows(collection);
  let multiPageRunCount = 0;
  await fc.assert(
    fc.asyncProperty(
      filterArbitrary,
      fc.constantFrom(...sortKeys),
      orderArbitrary,
      // A filtered entry report with many pages takes another query plan.
      fc.integer({min: 1, max: collection === 'careEntries' ? 10 : 4}),
      async (filters, key, order, pageCount) => {
        const expectedIds = listIds(listExpectedRows(filters, {key, order}));
        const limit = Math.max(1, Math.ceil(expectedIds.length / pageCount));
        const rows = await fetchAllRows(
          collection,
          {...filters, sort: key, order},
          limit,
        );
        expect(listIds(rows)).toEqual(expectedIds);
        const localRows = allRows.filter(row =>
          matchesFilters(collection, row, filters, fixture),
        );
        expect(new Set(listIds(localRows))).toEqual(new Set(expectedIds));
        multiPageRunCount += Number(rows.length > limit);
      },
    ),
    {
      seed: 6,
      numRuns: SEARCH_TEXTS.length + 10 * sortKeys.length,
      examples: SEARCH_TEXTS.map(search => [
        {search} as Filters,
        sortKeys[0]!,
        'asc',
        2,
      ]),
    },
  );
  expect(multiPageRunCount).toBeGreaterThan(2 * sortKeys.length);
}

test('paging through any plant query gives the rows of the phone list in its order', () =>
  assertPhoneOrder(
    'plants',
    createFilterArbitrary({
      search: searchArbitrary,
      status: fc.constantFrom('available' as const, 'rented' as const),
      speciesId: createIdArbitrary(fixture.species),
      customerId: createIdArbitrary(fixture.customers),
    }),
    PLANT_SORT_KEYS,
    (filters, {key, order}) =>
      queryPlants(new PlantIndex(), fixture, {...filters, sort: key, order}),
  ));

test('paging through any rental query gives the rows of the phone list in its order', () =>
  assertPhoneOrder(
    'rentals',
    createFilterArbitrary({
      search: searchArbitrary,
      state: fc.constantFrom(
        'draft' as const,
        'active' as const,
        'returned' as const,
      ),
      overdue: fc.constantFrom(undefined, 'true' as const),
      lenderUserId: createIdArbitrary(fixture.users),
      customerId: createIdArbitrary(fixture.customers),
      speciesId: createIdArbitrary(fixture.species),
      fromDate: createDateArbitrary(-40, -20, -19),
      toDate: createDateArbitrary(-20, -6, -5),
    }),
    RENTAL_SORT_KEYS,
    ({search = '', ...filters}, sort) => {
      const index = createRentalIndex([...fixture.rentals.values()], fixture);
      const rowIndexes = sortRentalRows(index, sort);
      return searchRentals(
        index,
        filterRentalRows(index, rowIndexes, filters, fixture.today),
        search,
      );
    },
  ));

test('paging through any care entry query gives the rows of the phone list in its order', () =>
  assertPhoneOrder(
    'careEntries',
    createFilterArbitrary({
      search: searchArbitrary,
      type: fc.constantFrom(...CARE_TYPES),
      typeOrder: fc.constant(CARE_TYPES.join()),
      speciesId: createIdArbitrary(fixture.species),
      userId: createIdArbitrary(fixture.users),
      fromDate: createDateArbitrary(-5, -4),
      toDate: createDateArbitrary(-5, -2),
    }),
    CARE_SORT_KEYS,
    ({search, typeOrder, ...filters}, sort) => {
      const entries = sortNewestFirst([...fixture.careEntries.values()]);
      const getTypeLabel = (type: CareType) =>
        String(typeOrder?.indexOf(type) ?? type);
      return sortCareEntries(
        entries.filter(createCareEntryPredicate(fixture, filters, search)),
        fixture,
        sort,
        getTypeLabel,
      );
    },
  ));

test('paging through any customer or species search gives the rows of the phone list in its order', async () => {
  function assertDirectoryOrder<Document extends {id: string}>(
    collection: ReportCollection,
    sortKey: string,
    documents: Document[],
    matchTerm: (document: Document, term: string) => boolean,
  ) {
    return assertPhoneOrder(
      collection,
      createFilterArbitrary({search: searchArbitrary}),
      [sortKey],
      ({search = ''}, {order}) => {
        const matches = documents.filter(document =>
          splitSearchTerms(search).every(term => matchTerm(document, term)),
        );
        return order === 'asc' ? matches : matches.reverse();
      },
    );
  }
  await assertDirectoryOrder(
    'customers',
    'name',
    sortByName(fixture.customers, getCustomerName),
    matchCustomer,
  );
  await assertDirectoryOrder(
    'species',
    'speciesName',
    sortByName(fixture.species, getSpeciesName),
    matchSpecies,
  );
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
          streamReportRows(server.database, fixture, collection, query),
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
  const rows = await fetchAllRows('rentals');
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
  const oldestFirstEntries = await fetchAllRows('conditionEntries', {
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
    for (const row of await fetchAllRows(collection)) {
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
    const expectedRows = (await fetchAllRows(collection)).filter(isMatch);
    expect(expectedRows).not.toHaveLength(0);
    expect(await fetchAllRows(collection, query, 7)).toEqual(expectedRows);
  }
  const entry = (await fetchAllRows('conditionEntries')).find(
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
