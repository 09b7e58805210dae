import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {expect} from 'expect';
import {importAddresses} from '../../server/src/geo/addressImport.service';
import {
  createTestOrganisation,
  expectError,
  spawnScript,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

const METRES_PER_DEGREE = 111_195;

let server: TestServer;
let staff: TestUser;
before(async () => {
  server = await startTestServer();
  ({staff} = await createTestOrganisation(server));
});
after(() => server.close());

async function findAddress(lat: number, lng: number) {
  return (await staff.client.post('/geo/reverse', {lat, lng})).data;
}

function createFeatureLine(properties: object, coordinates?: number[]): string {
  const geometry = coordinates ? {type: 'Point', coordinates} : null;
  return `${JSON.stringify({type: 'Feature', properties, geometry})}\n`;
}

async function writeInputFile(fileName: string, content: string | Buffer) {
  const filePath = join(server.temporaryDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function importFile(fileName: string, content: string | Buffer) {
  return importAddresses(
    server.database,
    await writeInputFile(fileName, content),
    () => {},
  );
}

test('without imported addresses the answer is the nearest locality within 30 km, or null', async () => {
  expect(await findAddress(53.7965, -1.5478)).toEqual({
    address: 'Leeds, GB',
    isApproximate: true,
  });
  for (const [lat, lng] of [
    [30, -40],
    [90, 180],
    [5e-324, -5e-324],
  ]) {
    expect((await findAddress(lat!, lng!)).address).toBeNull();
  }
  expectError(
    await staff.client.post('/geo/reverse', {lat: 91, lng: 0}),
    'invalid_request',
  );
});

test('the nearest imported address is measured in metres, up to 100 m', async () => {
  const [lat, lng] = [60, 10.75];
  const content = [
    createFeatureLine({number: '1', street: 'Nordveien'}, [
      lng,
      lat + 60 / METRES_PER_DEGREE,
    ]),
    // 50 m east, since a degree of longitude is half as long at this latitude.
    createFeatureLine(
      {number: 2, street: 'Østveien', postcode: '0150', city: 'Oslo'},
      [lng + 100 / METRES_PER_DEGREE, lat],
    ),
    createFeatureLine({number: '3', street: 'No geometry'}),
    createFeatureLine({street: 'a\0b'}, [lng, lat]),
    '{"truncated',
  ].join('');
  expect(await importFile('oslo.geojson.gz', gzipSync(content))).toEqual({
    importedCount: 2,
    duplicateCount: 0,
    invalidCount: 3,
  });
  expect(await importFile('oslo.geojson', content)).toMatchObject({
    importedCount: 0,
    duplicateCount: 2,
  });
  expect(await findAddress(lat, lng)).toEqual({
    address: 'Østveien 2, 0150 Oslo',
    isApproximate: false,
  });
  expect(
    (await findAddress(lat + 159 / METRES_PER_DEGREE, lng)).address,
  ).toMatch(/^Nordveien 1, \p{L}/u);
  expect(
    (await findAddress(lat + 161 / METRES_PER_DEGREE, lng)).isApproximate,
  ).toBe(true);
});

test('a truncated archive stores nothing', async () => {
  const numbers = Array.from({length: 6_000}, (_, index) => index);
  const contentByFileName = {
    'truncated.geojson.gz': numbers
      .map(number => createFeatureLine({number, street: 'Sea Road'}, [-40, 30]))
      .join(''),
    'truncated.csv.gz': [
      'LON,LAT,NUMBER,STREET',
      ...numbers.map(number => `-40,30,${number},Sea Road`),
    ].join('\n'),
  };
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await expect(
      importFile(fileName, gzipSync(content).subarray(0, -20)),
    ).rejects.toThrow('unexpected end of file');
  }
  expect((await findAddress(30, -40)).address).toBeNull();
});

test('import-addresses loads CSV with progress, and names a file that holds no address', async () => {
  const filePaths = [
    await writeInputFile(
      'boston.csv',
      '\ufeffLON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE\r\n-71.06,42.36,12,"Court Street, Rear",,Boston,02108\r\n,,1,Nowhere,,,\r\n',
    ),
    await writeInputFile('notes.txt', 'plain text'),
  ];
  const [valid, invalid] = filePaths.map(filePath =>
    spawnScript(
      'server/src/cli/main.ts',
      ['import-addresses', filePath],
      server.environment,
    ),
  );
  expect([await valid!.exitCode, await invalid!.exitCode]).toEqual([0, 1]);
  expect(valid!.getOutput()).toContain('100% read');
  expect(invalid!.getOutput()).toContain('notes.txt holds no address');
  expect((await findAddress(42.36, -71.06)).address).toBe(
    '12 Court Street, Rear, Boston 02108',
  );
});
