import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import type {
  Customer,
  OrganisationFields,
  Rental,
  RentalSide,
} from '@frondlet/core/documents';
import {expect} from 'expect';
import {
  buildCustomer,
  buildDeletionRequest,
  buildHandover,
  buildPlant,
  buildReturn,
  buildSignature,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pushItems,
} from '../support/documents';
import {
  createTestImage,
  createTestOrganisation,
  generateEmail,
  startTestServer,
  uploadImage,
  waitUntil,
  type TestServer,
} from '../support/server';
import {
  countPdfImages,
  extractPdfPages,
  extractPdfText,
  POPPLER_TEST_OPTIONS,
  savePdf,
} from '../support/server/pdf.utils';

const TERMS = 'Plants remain our property.';

function expectTexts(pdf: Buffer, expectedTexts: string[]): void {
  const text = extractPdfText(pdf);
  for (const expectedText of expectedTexts) {
    expect(text).toContain(expectedText);
  }
}

describe('receipts', POPPLER_TEST_OPTIONS, () => {
  let server: TestServer;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  async function createFixture(
    customerFields: Partial<Customer> = {},
    organisationFields: Partial<OrganisationFields> = {},
  ) {
    const {admin, staff} = await createTestOrganisation(server, {
      address: '1 Nursery Lane\nBristol',
      rentalTerms: TERMS,
      ...organisationFields,
    });
    const species = buildSpecies();
    const customer = buildCustomer(customerFields);
    let plantNumber = 0;

    async function pushAccepted(items: unknown[]): Promise<void> {
      const outcomes = listOutcomes(await pushItems(admin.client, items));
      expect(new Set(outcomes)).toEqual(new Set(['ok']));
    }

    await pushAccepted([
      createUpsertItem('species', species),
      createUpsertItem('customers', customer),
    ]);
    return {
      admin,
      staff,
      species,
      customer,
      pushAccepted,
      async deliverPlants(plantCount: number, overrides: Partial<Rental> = {}) {
        const sharedFields: Partial<Rental> = {
          outSignatureGroupId: randomUUID(),
          outPhotoIds: [randomUUID()],
          deliveryLocation: {address: '7 Quay Street', source: 'manual'},
          ...overrides,
        };
        const plants = Array.from({length: plantCount}, () =>
          buildPlant({speciesId: species.id, code: `P-${++plantNumber}`}),
        );
        const handovers = plants.map(({id: plantId}) =>
          buildHandover({plantId, customerId: customer.id, ...sharedFields}),
        );
        await pushAccepted([
          ...plants.map(plant => createUpsertItem('plants', plant)),
          ...handovers.flatMap(createRentalItems),
        ]);
        const rentals = handovers.map(({rental}) => rental);
        return {plant: plants[0]!, rental: rentals[0]!, rentals};
      },
      async downloadReceipt(rental: Rental, receiptType: RentalSide) {
        const response = await staff.client.get<Buffer>(
          `/rentals/${rental.id}/receipt`,
          {params: {receiptType}, responseType: 'arraybuffer'},
        );
        expect(response.headers['content-type']).toBe('application/pdf');
        return response.data;
      },
    };
  }

  test('a receipt holds Polish, Greek and Cyrillic names, the photos and the terms', async () => {
    const fixture = await createFixture({name: 'Zażółć Gęślą Jaźń'});
    const outPhotoIds = [randomUUID(), randomUUID(), randomUUID()];
    const {rental} = await fixture.deliverPlants(1, {
      outPhotoIds,
      outSignatureGroupId: undefined,
      placement: 'Приёмная',
      deliveryLocation: {address: 'вул. Хрещатик 22, Київ', source: 'manual'},
      outSignature: buildSignature({signerName: 'Γιώργος Παπαδόπουλος'}),
    });
    for (const [index, id] of outPhotoIds.slice(0, 2).entries()) {
      const width = 360 * (index + 1);
      const image = await createTestImage({format: 'webp', width});
      await uploadImage(fixture.staff, image, {id});
    }
    const pdf = await fixture.downloadReceipt(rental, 'out');
    savePdf(pdf, 'receipt-single');
    expectTexts(pdf, [
      'Handover receipt',
      'Zażółć Gęślą Jaźń',
      'вул. Хрещатик 22, Київ',
      'P-1 Ficus Good, pot intact 1 Mar 2026 31 Mar 2026 €2.50 Приёмная',
      '1 photo had not been uploaded',
      TERMS,
      'Γιώργος Παπαδόπουλος 1 Mar 2026, 11:00 CET',
    ]);
    expect(countPdfImages(pdf)).toBe(2);
  });

  test('a handover that was signed with coordinates only shows the address found at sync', async () => {
    const fixture = await createFixture();
    const {rental} = await fixture.deliverPlants(1, {
      deliveryLocation: {lat: 51.4503, lng: -2.5947, source: 'gps'},
      outSignature: buildSignature({snapshot: {plantCode: 'AS-SIGNED'}}),
    });
    expectTexts(await fixture.downloadReceipt(rental, 'out'), [
      'AS-SIGNED',
      'Near Bristol',
    ]);
  });

  test('a handover of 120 plants and a return of 117 list every line in code order', async () => {
    const fixture = await createFixture();
    const {rental, rentals} = await fixture.deliverPlants(120);
    const returnFields = {
      returnSignatureGroupId: randomUUID(),
      returnPhotoIds: [randomUUID()],
    };
    await fixture.pushAccepted(
      rentals
        .slice(0, 117)
        .flatMap(active =>
          createRentalItems(buildReturn(active, returnFields)),
        ),
    );
    const listExpectedLines = (length: number, cells: string) =>
      Array.from(
        {length},
        (_value, index) =>
          `P-${index + 1} Ficus Good, pot intact 1 Mar 2026 ${cells}`,
      );

    const handover = await fixture.downloadReceipt(rentals[60]!, 'out');
    expect(extractPdfText(handover).match(/P-\d+ .*?€2\.50/g)).toEqual(
      listExpectedLines(120, '31 Mar 2026 €2.50'),
    );
    expectTexts(handover, ['120 plants handed over', 'Total per day €300.00']);
    expect(extractPdfPages(handover)[2]).toMatch(/^Plant Condition From/);

    const collection = await fixture.downloadReceipt(rental, 'return');
    savePdf(collection, 'receipt-117');
    expect(extractPdfText(collection).match(/P-\d+ .*?€25\.00/g)).toEqual(
      listExpectedLines(117, '10 Mar 2026 10 €2.50 €25.00'),
    );
    expectTexts(collection, ['Return receipt', '€2,925.00']);
  });

  test('a receipt has the same bytes after its rental, plant, species, customer and organisation are edited', async () => {
    const {admin, species, customer, ...fixture} = await createFixture();
    const {plant, rental} = await fixture.deliverPlants(2);
    const expectedPdf = await fixture.downloadReceipt(rental, 'out');
    const updatedAt = new Date().toISOString();
    await fixture.pushAccepted([
      createUpsertItem('species', {...species, commonName: 'Palm', updatedAt}),
      createUpsertItem('customers', {...customer, name: 'Renamed', updatedAt}),
      createUpsertItem('plants', {...plant, code: 'Z-9', updatedAt}),
      createUpsertItem('rentals', {
        ...rental,
        plannedReturnDate: '2026-12-24',
        placement: 'Cellar',
        updatedAt,
      }),
      ...createRentalItems(buildReturn(rental)),
    ]);
    const response = await admin.client.patch('/organisation', {
      name: 'Another Firm',
      address: 'Elsewhere',
      rentalTerms: 'Other terms.',
      currency: 'GBP',
    });
    expect(response.status).toBe(200);

    const pdf = await fixture.downloadReceipt(rental, 'out');
    expect(extractPdfText(pdf)).toBe(extractPdfText(expectedPdf));
    expect(pdf.equals(expectedPdf)).toBe(true);
  });

  test("a replacement's receipt holds both sides and no other customer's rental", async () => {
    const fixture = await createFixture();
    const groupId = randomUUID();
    const otherCustomer = buildCustomer({name: 'Other'});
    const {rental} = await fixture.deliverPlants(1);
    await fixture.pushAccepted([
      createUpsertItem('customers', otherCustomer),
      ...createRentalItems(
        buildReturn(rental, {returnSignatureGroupId: groupId}),
      ),
    ]);
    const replacement = await fixture.deliverPlants(1, {
      outSignatureGroupId: groupId,
      replacesRentalId: rental.id,
      startDate: '2026-03-11',
    });
    await fixture.deliverPlants(1, {
      outSignatureGroupId: groupId,
      customerId: otherCustomer.id,
    });

    const pdf = await fixture.downloadReceipt(rental, 'return');
    savePdf(pdf, 'receipt-replacement');
    expect(extractPdfText(pdf)).toMatch(
      /Replacement receipt.*1 plant returned.*P-1 .*€25\.00.*1 plant handed over.*P-2 .*11 Mar 2026/,
    );
    expect(extractPdfText(pdf)).not.toContain('P-3');
    const otherPdf = await fixture.downloadReceipt(replacement.rental, 'out');
    expect(otherPdf.equals(pdf)).toBe(true);
  });

  test('texts at their length limits and markup appear in full, as text', async () => {
    const fixture = await createFixture(
      {name: '<b>"A&B"</b> '.padEnd(200, 'W')},
      {language: 'de', rentalTerms: 'term\n'.repeat(200)},
    );
    const {rental} = await fixture.deliverPlants(1, {
      placement: 'room '.repeat(1_000),
      dailyRate: '999999.99',
      outSignature: buildSignature({svgPath: `M1 1 L5 ${'9'.repeat(30)}`}),
    });
    const pdf = await fixture.downloadReceipt(rental, 'out');
    savePdf(pdf, 'receipt-long');
    expectTexts(pdf, ['<b>"A&B"</b>', '999.999,99 €', '1. März 2026']);
    expect(extractPdfText(pdf).match(/room/g)).toHaveLength(1_000);
    expect(extractPdfText(pdf).match(/\bterm\b/g)).toHaveLength(200);
  });

  test('a receipt is mailed to the customer or to a given recipient', async () => {
    const email = generateEmail();
    const {staff, ...fixture} = await createFixture({email, name: 'Łódź/Café'});
    const {rental, rentals} = await fixture.deliverPlants(2);
    const path = `/rentals/${rental.id}/receipt/mails`;
    expect((await staff.client.post(path, {})).data.state).toBe('queued');
    const mail = await server.inbox.waitForMail(email);
    expect(mail.subject).toBe('Handover receipt from Test Plant Hire');
    const attachment = mail.attachments.find(
      ({filename}) => filename === 'Handover-receipt-2026-03-01-Łódź-Café.pdf',
    );
    const expectedPdf = await fixture.downloadReceipt(rental, 'out');
    expect(attachment?.content.equals(expectedPdf)).toBe(true);

    const recipient = generateEmail();
    await staff.client.post(path, {recipient});
    await server.inbox.waitForMail(recipient);
    const mails = await waitUntil(async () => {
      const {data} = await staff.client.get(
        `/rentals/${rentals[1]!.id}/receipt/mails`,
      );
      return data.mails[0].state === 'sent' ? data.mails : undefined;
    }, 'state=sent');
    expect(mails).toMatchObject([{recipient}, {recipient: email}]);
  });

  test('an unsigned side is not_found, and a missing or malformed recipient is invalid', async () => {
    const {staff, ...fixture} = await createFixture();
    const {rental} = await fixture.deliverPlants(1);
    const path = `/rentals/${rental.id}/receipt`;
    const responses = await Promise.all([
      staff.client.get(`${path}?receiptType=return`),
      staff.client.get(`${path}?receiptType=other`),
      staff.client.post(`${path}/mails`, {}),
      staff.client.post(`${path}/mails`, {recipient: 'a@b.test, c@d.test'}),
    ]);
    expect(responses.map(({status}) => status)).toEqual([404, 400, 400, 400]);
  });

  test("an erased customer's receipt keeps the amounts and no personal data", async () => {
    const {admin, customer, ...fixture} = await createFixture();
    const {rental} = await fixture.deliverPlants(1, {placement: 'Penthouse'});
    await uploadImage(admin, await createTestImage(), {
      id: rental.outPhotoIds[0]!,
    });
    const request = buildDeletionRequest({subjectId: customer.id});
    await fixture.pushAccepted([
      ...createRentalItems(buildReturn(rental)),
      createUpsertItem('deletionRequests', request),
    ]);
    await admin.client.post(`/deletion-requests/${request.id}/complete`, {});

    const pdf = await fixture.downloadReceipt(rental, 'out');
    savePdf(pdf, 'receipt-erased');
    expectTexts(pdf, ['Erased on request', 'P-1 Ficus', '€2.50']);
    expect(extractPdfText(pdf)).not.toMatch(
      /Harbour|Robin|Quay|Penthouse|photo/,
    );
    expect(countPdfImages(pdf)).toBe(0);
    const response = await admin.client.post(
      `/rentals/${rental.id}/receipt/mails`,
      {recipient: generateEmail()},
    );
    expect(response.data.error.details).toEqual({reason: 'erased'});
  });
});
