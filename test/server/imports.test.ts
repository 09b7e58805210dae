import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {LANGUAGES, PAYLOAD_SCHEMAS} from '@frondlet/core/documents';
import type {ErrorCode} from '@frondlet/core/errors';
import {SPREADSHEET_FORMATS} from '@frondlet/core/exports';
import {
  IMPORT_COLLECTIONS,
  listImportFields,
  type ImportCollection,
  type ImportRowStatus,
  type ImportValues,
} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import type {AxiosInstance} from 'axios';
import {expect} from 'expect';
import expectedResults from '../fixtures/imports/expected.json';
import {
  createTestOrganisation,
  expectError,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support/server';
import {
  createFileForm,
  downloadFile,
  importFile,
  parseCsvRecords,
} from '../support/server/spreadsheets';

const DRY_RUN = {dryRun: true};

interface ExpectedResult {
  collection: ImportCollection;
  errorCode?: ErrorCode;
  created?: ImportValues[];
  skippedRowNumbers?: number[];
  invalidRowNumbers?: number[];
}

let server: TestServer;
/** Of an organisation that stays empty. */
let emptyClient: AxiosInstance;

async function createAdminClient(): Promise<AxiosInstance> {
  return (await createTestOrganisation(server)).admin.client;
}

function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures/imports', fileName));
}

function buildPlantFile(rowCount: number): string {
  const lines = Array.from({length: rowCount}, (_, index) => `P-${index},Ivy`);
  return ['code,species', ...lines].join('\n');
}

async function pullChanges(client: AxiosInstance) {
  return (await client.get('/sync/pull')).data.changes;
}

before(async () => {
  server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  emptyClient = await createAdminClient();
});
after(() => server.close());

describe('sample files', () => {
  for (const [fileName, expected] of Object.entries(
    expectedResults as Record<string, ExpectedResult>,
  )) {
    test(`${fileName} gives its expected result`, async () => {
      const {collection, errorCode, created} = expected;
      const client = await createAdminClient();
      const response = await importFile(
        client,
        collection,
        readFixture(fileName),
      );
      const changes = await pullChanges(client);
      if (errorCode) {
        expectError(response, errorCode);
        expect(changes[collection] ?? []).toEqual([]);
        return;
      }
      const listRows = (status: ImportRowStatus) =>
        response.data.rows.filter(row => row.status === status);
      expect({
        collection,
        created: listRows('created').map(row => row.fieldValues),
        skippedRowNumbers: listRows('skipped').map(row => row.rowNumber),
        invalidRowNumbers: listRows('invalid').map(row => row.rowNumber),
      }).toEqual({skippedRowNumbers: [], invalidRowNumbers: [], ...expected});
      expect(
        changes[collection].map((document: {speciesId?: string}) => ({
          ...PAYLOAD_SCHEMAS[collection].parse(document),
          species: changes.species?.find(
            ({id}: {id: string}) => id === document.speciesId,
          )?.commonName,
        })),
      ).toMatchObject(created!);

      const {data} = await importFile(
        client,
        collection,
        readFixture(fileName),
      );
      expect(data).toMatchObject({createdCount: 0, newSpeciesNames: []});
    });
  }
});

test('a dry run stores nothing and predicts the import', async () => {
  const client = await createAdminClient();
  await importFile(
    client,
    'species',
    'name,latin name,daily rate,care interval\nWeeping fig,Ficus benjamina,2.5,7\nweeping  FIG,,,',
  );
  const content =
    'code,species\nP-1,WEEPING FIG\nP-2,ficus benjamina\nP-3,Ivy\np-3,Yucca\n,Palm';
  const preview = await importFile(client, 'plants', content, DRY_RUN);
  expect(preview.data).toMatchObject({
    createdCount: 3,
    skippedCount: 1,
    invalidCount: 1,
    newSpeciesNames: ['Ivy'],
    rows: [
      {fieldValues: {species: 'Weeping fig'}},
      {fieldValues: {species: 'Weeping fig'}},
      {fieldValues: {species: 'Ivy'}},
      {reason: 'duplicate_plant_code', reasonText: 'Same code as row 4.'},
      {reason: 'missing_value', reasonText: 'Code is missing.'},
    ],
  });
  const changes = await pullChanges(client);
  expect(changes.plants ?? []).toEqual([]);
  expect(changes.species).toMatchObject([
    {defaultDailyRate: '2.50', careIntervalDays: 7},
  ]);
  expect((await importFile(client, 'plants', content)).data).toEqual(
    preview.data,
  );
});

test('customers match by name and billing address, ignoring case and spacing', async () => {
  const client = await createAdminClient();
  await importFile(
    client,
    'customers',
    'name,address\nFern Ltd,"Hof 2\nBerlin"',
  );
  const {data} = await importFile(
    client,
    'customers',
    'name,address,email\nFERN  ltd,hof 2 berlin,\nFern Ltd,Hof 3,\nIvy,,ivy@',
  );
  expect(data.rows.map(row => row.reason ?? row.status)).toEqual([
    'duplicate_customer',
    'created',
    'invalid_email',
  ]);
});

test('concurrent imports of one file create each record once', async () => {
  const client = await createAdminClient();
  const responses = await Promise.all(
    [1, 2].map(() => importFile(client, 'plants', buildPlantFile(50))),
  );
  expect(responses.map(({data}) => data.createdCount).sort()).toEqual([0, 50]);
  expect((await pullChanges(client)).species).toHaveLength(1);
});

test('an import reports its progress, and stores nothing when its last row fails', async () => {
  const client = await createAdminClient();
  const connection = await server.pool.connect();
  await connection.query(`
    CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN PERFORM pg_advisory_xact_lock(7); RAISE EXCEPTION ''injected failure''; END';
    CREATE TRIGGER fail_insert BEFORE INSERT ON plants
      FOR EACH ROW WHEN (NEW.code = 'failing') EXECUTE FUNCTION fail_insert();
    SELECT pg_advisory_lock(7)`);
  const getStoredCount = async (): Promise<number> =>
    (await client.get('/imports/progress')).data.storedCount;
  const response = importFile(
    client,
    'plants',
    `${buildPlantFile(1_000)}\nfailing,Ivy`,
  );
  try {
    await waitUntil(async () => (await getStoredCount()) === 1_000);
  } finally {
    connection.release(true);
  }
  expectError(await response, 'internal_error');
  const {plants = [], species = []} = await pullChanges(client);
  expect([plants, species, await getStoredCount()]).toEqual([[], [], 0]);
});

test('dateOrder and columnMapping override the suggestion, and are validated', async () => {
  const content = readFixture('plants-ambiguous-dates.csv');
  const previewPlants = (params: object) =>
    importFile(emptyClient, 'plants', content, {...DRY_RUN, ...params});
  const dated = await previewPlants({dateOrder: 'dmy'});
  expect(dated.data.rows[0]?.fieldValues.purchaseDate).toBe('2026-04-03');
  const mapped = await previewPlants({
    columnMapping: '{"code":1,"species":0,"notes":null}',
  });
  expect(mapped.data.rows[0]?.fieldValues).toEqual({
    code: 'Ficus',
    species: 'P-1',
  });
  for (const params of [
    {columnMapping: '{'},
    {columnMapping: '{"code":0,"species":9}'},
    {columnMapping: '{"code":0,"species":1,"email":2}'},
    {sheetIndex: 1},
    {dryRun: undefined, dryrun: true},
  ]) {
    expectError(await previewPlants(params), 'invalid_request');
  }
});

test('the refused rows download with their columns, row numbers and reasons', async () => {
  const {data} = await emptyClient.post(
    '/imports/plants/refused-rows',
    createFileForm('Stock\n\nTag;Art;Price;Bought\nP-1;Ivy;5;\n=P-2;;6;soon'),
    {responseType: 'arraybuffer'},
  );
  expect(parseCsvRecords(data)).toEqual([
    {
      Tag: "'=P-2",
      Art: '',
      Price: '6',
      Bought: 'soon',
      'Row in your file': '5',
      Reason: expect.stringMatching(/^Species is missing\. Purchase date/),
    },
  ]);
});

test('every template maps completely, in each language and format', async () => {
  for (const collection of IMPORT_COLLECTIONS) {
    for (const language of LANGUAGES) {
      for (const format of SPREADSHEET_FORMATS) {
        const template = await downloadFile(
          emptyClient,
          `/imports/${collection}/template`,
          {language, format},
        );
        const {data} = await importFile(emptyClient, collection, template);
        expect(data.layout.columnMapping).toEqual(
          Object.fromEntries(
            listImportFields(collection).map((field, index) => [field, index]),
          ),
        );
      }
    }
  }
});

test('accepts 100,000 rows and refuses 100,001', async () => {
  const {importRowCount} = LIMITS;
  const {data} = await importFile(
    emptyClient,
    'plants',
    buildPlantFile(importRowCount),
    DRY_RUN,
  );
  expect(data.createdCount).toBe(importRowCount);
  expectError(
    await importFile(emptyClient, 'plants', buildPlantFile(importRowCount + 1)),
    'limit_exceeded',
    {reason: 'too_many_rows'},
  );
});

test('accepts 20 MB and refuses one more byte', async () => {
  const content = '\ufeffname,other\nAcme,'.padEnd(
    LIMITS.importByteCount - 2,
    'x',
  );
  expect(Buffer.byteLength(content)).toBe(LIMITS.importByteCount);
  const {data} = await importFile(emptyClient, 'customers', content, DRY_RUN);
  expect(data.createdCount).toBe(1);
  expectError(
    await importFile(emptyClient, 'customers', `${content}x`),
    'limit_exceeded',
  );
});
