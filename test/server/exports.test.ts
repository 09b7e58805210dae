import {randomBytes} from 'node:crypto';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {LANGUAGES} from '@frondlet/core/documents';
import {SPREADSHEET_FORMATS} from '@frondlet/core/exports';
import {
  createCustomerIdentity,
  listImportFields,
  type ImportCollection,
} from '@frondlet/core/imports';
import {REPORT_COLLECTIONS} from '@frondlet/core/reports';
import {normalizeName, normalizePlantCode} from '@frondlet/core/text';
import type {AxiosInstance} from 'axios';
import {expect} from 'expect';
import fc from 'fast-check';
import {createLocalTimeConverter} from '../../server/src/spreadsheets/localTime';
import {createWorkbookStream} from '../../server/src/spreadsheets/workbookWriter';
import {
  buildCustomer,
  buildPlant,
  buildSpecies,
  createUpsertItem,
  listOutcomes,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  expectError,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support/server';
import {
  downloadFile,
  importFile,
  loadWorkbook,
  parseCsvRecords,
} from '../support/server/spreadsheets';
import {createOwnerFixture, type OwnerFixture} from './authorization/routeRows';

const SPECIAL_TOKENS = [
  ...`=+-@'",;|\t\r\n \x01\x1f\x7f\uffff＝`,
  ...['\r\n', '007', '1E5', '-5', '="1"', '_x000D_', '&amp;', '#N/A', 'sep=;'],
];

let server: TestServer;
let fixture: OwnerFixture;

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_TOKENS),
    fc.string({unit: 'grapheme', maxLength: 2}),
  );
  return fc
    .string({unit, minLength: 1, maxLength: 5})
    .map(text => text.trim())
    .filter(text => text !== '' && text.length <= maxLength);
}

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, {nil: undefined});
}

async function listStoredValues(
  client: AxiosInstance,
  collection: ImportCollection,
): Promise<string[]> {
  const {data} = await client.get(`/reports/${collection}?limit=500`);
  return data.rows
    .map((row: Record<string, unknown>) =>
      JSON.stringify(
        listImportFields(collection).map(
          field => row[field === 'species' ? 'speciesName' : field],
        ),
      ),
    )
    .sort();
}

before(async () => {
  server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  fixture = await createOwnerFixture(await createTestOrganisation(server));
});
after(() => server.close());

test('arbitrary records survive an export and an import, in each format and language', async () => {
  const text = makeOptional(createTextArbitrary(100));
  const recordsArbitrary = fc.record({
    species: fc.uniqueArray(
      fc.record({
        commonName: createTextArbitrary(80),
        botanicalName: text,
        careNotes: text,
        defaultDailyRate: makeOptional(
          fc.nat(99_999_999).map(hundredths => (hundredths / 100).toFixed(2)),
        ),
        careIntervalDays: makeOptional(fc.integer({min: 1, max: 365})),
      }),
      {minLength: 20, selector: species => normalizeName(species.commonName)},
    ),
    plants: fc.uniqueArray(
      fc.record({
        code: createTextArbitrary(20),
        potDescription: text,
        notes: text,
        purchaseDate: makeOptional(
          fc
            .date({
              min: new Date('1900-01-01'),
              max: new Date('2999-12-31'),
              noInvalidDate: true,
            })
            .map(date => date.toISOString().slice(0, 10)),
        ),
      }),
      {minLength: 150, selector: plant => normalizePlantCode(plant.code)},
    ),
    customers: fc.uniqueArray(
      fc.record({
        name: createTextArbitrary(200),
        contact: text,
        email: makeOptional(fc.emailAddress()),
        billingAddress: text,
      }),
      {minLength: 150, selector: createCustomerIdentity},
    ),
  });
  const samples = fc.sample(recordsArbitrary, {
    seed: 7,
    numRuns: LANGUAGES.length,
  });
  for (const [sampleIndex, records] of samples.entries()) {
    const {admin} = await createTestOrganisation(server, {
      language: LANGUAGES[sampleIndex],
    });
    const species = records.species.map(fields => buildSpecies(fields));
    const items = [
      ...species.map(document => createUpsertItem('species', document)),
      ...records.plants.map((fields, index) =>
        createUpsertItem(
          'plants',
          buildPlant({
            ...fields,
            speciesId: species[index % species.length]!.id,
          }),
        ),
      ),
      ...records.customers.map(fields =>
        createUpsertItem('customers', buildCustomer(fields)),
      ),
    ];
    expect(new Set(listOutcomes(await pushItems(admin.client, items)))).toEqual(
      new Set(['ok']),
    );

    for (const format of SPREADSHEET_FORMATS) {
      const {client} = (await createTestOrganisation(server)).admin;
      for (const collection of ['species', 'plants', 'customers'] as const) {
        const file = await downloadFile(
          admin.client,
          `/exports/${collection}`,
          {format},
        );
        await importFile(client, collection, file);
        expect(await listStoredValues(client, collection)).toEqual(
          await listStoredValues(admin.client, collection),
        );
      }
    }
  }
});

test('every collection exports as CSV with a BOM, with names beside ids', async () => {
  const {admin, plant, customer, rental} = fixture;
  for (const collection of REPORT_COLLECTIONS) {
    const content = await downloadFile(admin.client, `/exports/${collection}`);
    expect(content.toString('hex', 0, 3)).toBe('efbbbf');
    const {data} = await admin.client.get(`/reports/${collection}`);
    expect(parseCsvRecords(content).map(record => record.ID)).toEqual(
      data.rows.map((row: {id: string}) => row.id),
    );
  }
  expect(
    parseCsvRecords(await downloadFile(admin.client, '/exports/rentals')),
  ).toMatchObject([
    {
      'Plant code': plant.code,
      'Plant ID': plant.id,
      Customer: customer.name,
      'Customer ID': customer.id,
      Lender: admin.displayName,
      State: 'Returned',
      Overdue: 'No',
      'Start date': '2026-03-01',
      'Amount due (EUR)': '25.00',
      'Returned at (Europe/Berlin)': new Date(
        rental.returnedAt!,
      ).toLocaleString('sv', {timeZone: 'Europe/Berlin'}),
    },
  ]);
});

test('a workbook has date, number and text cells under a frozen header', async () => {
  const workbook = await loadWorkbook(
    await downloadFile(fixture.admin.client, '/exports/rentals', {
      format: 'xlsx',
    }),
  );
  const sheet = workbook.getWorksheet('Rentals')!;
  const getCell = (header: string) =>
    sheet.getCell(2, (sheet.getRow(1).values as string[]).indexOf(header));
  expect(sheet.views).toMatchObject([{state: 'frozen', ySplit: 1}]);
  expect(getCell('Start date').value).toEqual(new Date('2026-03-01'));
  expect(getCell('Amount due (EUR)').value).toBe(25);
  expect(getCell('Days').value).toBe(10);
  expect(getCell('Plant code').numFmt).toBe('@');
  expect(getCell('Returned at (Europe/Berlin)').value).toEqual(
    new Date(Date.parse(fixture.rental.returnedAt!) + 3_600_000),
  );
});

test('an export holds every matching row in order, and escapes formulas', async () => {
  const {client} = (await createTestOrganisation(server)).admin;
  const codes = Array.from({length: 1_200}, (_, index) => `P-${index}`);
  await importFile(
    client,
    'plants',
    [
      'code,species,notes\nX,Palm,',
      ...codes.map(code => `${code},Ivy,"=1+\n2"`),
    ].join('\n'),
  );
  const records = parseCsvRecords(
    await downloadFile(client, '/exports/plants', {
      search: 'ivy',
      sort: 'code',
      order: 'desc',
    }),
  );
  expect(records.map(record => record.Code)).toEqual(codes.reverse());
  expect(records[0]?.Notes).toBe("'=1+\n2");
  expectError(
    await client.get('/exports/plants?format=pdf'),
    'invalid_request',
  );
});

test('an interrupted export frees its connection, and never looks complete', async () => {
  const {client} = (await createTestOrganisation(server)).admin;
  // Incompressible, and larger than the socket buffers.
  const lines = Array.from(
    {length: 3_500},
    (_, index) => `${index},Ivy,${randomBytes(3_600).toString('base64')}`,
  );
  await importFile(
    client,
    'plants',
    ['\ufeffcode,species,notes', ...lines].join('\n'),
  );
  const listCursorProcessIds = async (): Promise<number[]> => {
    const {rows} = await server.pool.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database()
       AND state = 'active' AND pid <> pg_backend_pid() AND query LIKE '%AS page,%'`,
    );
    return rows.map(row => row.pid);
  };
  for (const [format, encoding] of [
    ['csv', 'gzip'],
    ['csv', 'identity'],
    ['xlsx', 'gzip'],
  ]) {
    const startExport = async (): Promise<Readable> => {
      const {data} = await client.get('/exports/plants', {
        params: {format},
        responseType: 'stream',
        decompress: false,
        headers: {'accept-encoding': encoding},
      });
      return data;
    };
    (await startExport()).destroy();
    await waitUntil(async () => (await listCursorProcessIds()).length === 0);

    const download = await startExport();
    const [processId] = await listCursorProcessIds();
    await server.pool.query('SELECT pg_terminate_backend($1)', [processId]);
    await expect(buffer(download)).rejects.toThrow();
  }
});

test('rows past the limit of a sheet continue on further sheets', async () => {
  const content = await buffer(
    createWorkbookStream<number>(
      {
        title: 'Care',
        timeZone: 'UTC',
        columns: [{header: 'No.', type: 'number', getValue: row => row}],
        rowBatches: [
          [0, 1, 2],
          [3, 4],
        ],
      },
      3,
    ),
  );
  const {worksheets} = await loadWorkbook(content);
  expect(
    worksheets.map(sheet => [
      sheet.name,
      ...sheet.getColumn(1).values.slice(1),
    ]),
  ).toEqual([
    ['Care', 'No.', 0, 1],
    ['Care 2', 'No.', 2, 3],
    ['Care 3', 'No.', 4],
  ]);
});

test('createWorkbookStream stops reading rows while nobody reads it', async () => {
  let rowCount = 0;
  function* generateBatches(): Generator<string[]> {
    for (; rowCount < 5_000; rowCount += 1) {
      yield [randomBytes(3_000).toString('base64')];
    }
  }
  const workbook = createWorkbookStream({
    title: 'Care',
    timeZone: 'UTC',
    columns: [{header: 'Note', type: 'text', getValue: row => row}],
    rowBatches: generateBatches(),
  });
  await setTimeout(500);
  workbook.destroy();
  expect(rowCount).toBeLessThan(1_000);
});

test('createLocalTimeConverter follows a transition at half past the hour', () => {
  const convertToLocalTime = createLocalTimeConverter('America/St_Johns');
  expect(
    ['2026-03-08T05:29:59Z', '2026-03-08T05:30:00Z'].map(convertToLocalTime),
  ).toEqual([
    new Date('2026-03-08T01:59:59Z'),
    new Date('2026-03-08T03:00:00Z'),
  ]);
});
