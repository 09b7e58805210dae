import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {decodeLabelPayload, MAX_LABEL_COUNT} from '@frondlet/core/labels';
import {expect} from 'expect';
import sharp from 'sharp';
import {runDocumentTransaction} from '../../server/src/documents';
import {decodeQrFrame} from '../../src/features/scanning/scanning.utils';
import {
  buildPlant,
  buildSpecies,
  createUpsertItem,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';
import {
  countPdfImages,
  extractPdfPages,
  extractPdfText,
  POPPLER_TEST_OPTIONS,
  renderPdfPage,
  savePdf,
} from '../support/server/pdf.utils';

const PIXELS_PER_MM = 4;

// The products' margins and pitches in millimetres, stated independently of getLabelOrigin.
const SHEET_GEOMETRIES = {
  a4: {columnCount: 3, left: 7.2, top: 15.1, width: 66, height: 38.1},
  letter: {columnCount: 2, left: 4, top: 21.2, width: 106.4, height: 33.9},
};

const species = buildSpecies({commonName: 'Żyworódka pierzasta'});
const longSpecies = buildSpecies({commonName: 'Φίκος Фикус '.repeat(6)});
const plants = Array.from({length: 23}, (_value, index) =>
  buildPlant(
    index === 1
      ? {speciesId: longSpecies.id, code: 'W'.repeat(20)}
      : {speciesId: species.id, code: `P-${index + 1}`},
  ),
);
const plantIds = plants.map(({id}) => id);

describe('POST /labels', POPPLER_TEST_OPTIONS, () => {
  let server: TestServer;
  let staff: TestUser;

  before(async () => {
    server = await startTestServer();
    ({staff} = await createTestOrganisation(server));
    await pushItems(staff.client, [
      createUpsertItem('species', species),
      createUpsertItem('species', longSpecies),
      ...plants.map(plant => createUpsertItem('plants', plant)),
    ]);
  });
  after(() => server.close());

  async function downloadLabels(body: object, params = {}): Promise<Buffer> {
    const response = await staff.client.post('/labels', body, {
      params,
      responseType: 'arraybuffer',
    });
    expect(response.headers['content-type']).toBe('application/pdf');
    return response.data;
  }

  async function decodeLabels(
    pdf: Buffer,
    paperSize: keyof typeof SHEET_GEOMETRIES,
    pageNumber: number,
  ): Promise<(string | undefined)[]> {
    const {columnCount, left, top, width, height} = SHEET_GEOMETRIES[paperSize];
    const png = renderPdfPage(pdf, pageNumber, PIXELS_PER_MM * 25.4);
    const convertToPixels = (lengthMm: number) =>
      Math.floor(lengthMm * PIXELS_PER_MM);
    return Promise.all(
      Array.from({length: columnCount * 7}, async (_value, index) => {
        const {data, info} = await sharp(png)
          .extract({
            left: convertToPixels(left + (index % columnCount) * width),
            top: convertToPixels(
              top + Math.floor(index / columnCount) * height,
            ),
            width: convertToPixels(width - 5),
            height: convertToPixels(height),
          })
          .ensureAlpha()
          .raw()
          .toBuffer({resolveWithObject: true});
        return decodeLabelPayload(
          decodeQrFrame({width: info.width, height: info.height, data}) ?? '',
        );
      }),
    );
  }

  for (const paperSize of ['a4', 'letter'] as const) {
    test(`each label of paperSize=${paperSize} decodes to its plant id with the app's decoder`, async () => {
      const pdf = await downloadLabels({plantIds, paperSize});
      savePdf(pdf, `labels-${paperSize}`);
      expect(extractPdfPages(pdf)).toHaveLength(2);
      expect(countPdfImages(pdf)).toBe(0);
      const decodedIds = [
        ...(await decodeLabels(pdf, paperSize, 1)),
        ...(await decodeLabels(pdf, paperSize, 2)),
      ];
      expect(decodedIds.slice(0, 24)).toEqual([...plantIds, undefined]);
      for (const expectedText of ['P-23', 'Żyworódka', 'Φίκος Фикус']) {
        expect(extractPdfText(pdf)).toContain(expectedText);
      }
    });
  }

  test("without plantIds, the plants report's query selects and orders the labels", async () => {
    const pdf = await downloadLabels(
      {},
      {speciesId: species.id, search: 'p-2', sort: 'code', order: 'desc'},
    );
    expect(extractPdfText(pdf).match(/P-\d+/g)).toEqual([
      'P-23',
      'P-22',
      'P-21',
      'P-20',
    ]);
    const response = await staff.client.post('/labels?status=retired', {});
    expect(response.status).toBe(404);
  });

  test('a query that matches more than MAX_LABEL_COUNT plants is refused', async () => {
    const {orgId, admin} = await createTestOrganisation(server);
    await runDocumentTransaction(server.database, orgId, async transaction => {
      await transaction.writeDocument('species', {...species, orgId});
      await transaction.writeDocuments(
        'plants',
        Array.from({length: MAX_LABEL_COUNT + 1}, () =>
          buildPlant({orgId, speciesId: species.id}),
        ),
      );
    });
    expect((await admin.client.post('/labels', {})).status).toBe(413);
  });

  test('skipCount leaves the first labels of the sheet blank', async () => {
    const [plantId] = plantIds;
    const pdf = await downloadLabels({plantIds: [plantId], skipCount: 20});
    expect((await decodeLabels(pdf, 'a4', 1)).indexOf(plantId)).toBe(20);
    const response = await staff.client.post('/labels', {
      plantIds,
      skipCount: 21,
    });
    expect(response.status).toBe(400);
  });

  test('MAX_LABEL_COUNT labels render while other requests are served, and one more is refused', async () => {
    const selectedIds = Array<string>(MAX_LABEL_COUNT).fill(plantIds[0]!);
    let isRendered = false;
    let healthCheckCount = 0;
    const download = downloadLabels({plantIds: selectedIds}).finally(() => {
      isRendered = true;
    });
    while (!isRendered && healthCheckCount < 20) {
      expect((await server.client.get('/health')).status).toBe(200);
      healthCheckCount += 1;
    }
    expect(isRendered).toBe(false);
    expect(extractPdfPages(await download)).toHaveLength(
      Math.ceil(MAX_LABEL_COUNT / 21),
    );

    const {data} = await staff.client.post('/labels', {
      plantIds: [...selectedIds, plantIds[0]],
    });
    expect(data.error).toMatchObject({
      code: 'limit_exceeded',
      details: {limit: MAX_LABEL_COUNT},
    });
  });

  test("an unknown plant and another organisation's plant are not_found", async () => {
    const {admin} = await createTestOrganisation(server);
    for (const plantId of [randomUUID(), plantIds[0]]) {
      const response = await admin.client.post('/labels', {
        plantIds: [plantId],
      });
      expect(response.status).toBe(404);
    }
  });
});
