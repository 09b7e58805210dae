import {after, before, test} from 'node:test';
import {addCalendarDays} from '@frondlet/core/dates';
import {CARE_TYPES, type CareType} from '@frondlet/core/documents';
import {
  SORT_ORDERS,
  splitSearchTerms,
  type ReportCollection,
} from '@frondlet/core/reports';
import {expect} from 'expect';
import * as fc from 'fast-check';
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
import {matchesFilters} from '../../src/features/reports/utils/localRows.utils';
import {sortByName} from '../../src/shared/utils/textIndex.utils';
import {startTestServer, type TestServer} from '../support/server';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';
import {createReportFixture, type ReportFixture} from './reports/reportFixture';
import {fetchAllRows, listIds} from './reports/reportRequests';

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
  'a',
  'ficus soil',
  'dry soil',
  'q mealybug',
  'ficus e',
  'o 0 l',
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
  const allRows = await fetchAllRows(fixture, collection);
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
          fixture,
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

test('every entry search gives the same rows in pages of 2, which use the sampled plans, as in one page', async () => {
  for (const [index, search] of SEARCH_TEXTS.entries()) {
    const query = {
      search,
      sort: ['speciesName', 'customerName', 'capturedAt'][index % 3],
      order: SORT_ORDERS[index % 2],
    };
    expect(await fetchAllRows(fixture, 'careEntries', query, 2)).toEqual(
      await fetchAllRows(fixture, 'careEntries', query),
    );
  }
});
