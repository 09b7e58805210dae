import {Readable} from 'node:stream';
import {after, before, describe, test} from 'node:test';
import {Workbook} from 'exceljs';
import {expect} from 'expect';
import {parse} from 'papaparse';
import {runBillingTransaction} from '../../server/src/billing/billingLock';
import {buildDeletionRequest, createUpsertItem} from '../support/documents';
import {
  createTestOrganisation,
  expectError,
  findTablesContaining,
  generateEmail,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support/server';
import {
  extractPdfText,
  POPPLER_TEST_OPTIONS,
  savePdf,
} from '../support/server/pdf.utils';
import {createBillingFixture} from './billing/billingFixture';

describe('statements', () => {
  let server: TestServer;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  async function createFixture() {
    return createBillingFixture(
      await createTestOrganisation(server, {
        address: '1 Nursery Lane\nBristol',
      }),
    );
  }

  test('are voided latest first, keep their number, and free their days', async () => {
    const {runBilling, voidStatement, ...fixture} = await createFixture();
    await fixture.createSite();
    const [february] = await runBilling('2026-02-28');
    const [march] = await runBilling('2026-03-31');
    expectError(await voidStatement(february!.id), 'conflict', {
      reason: 'not_latest_statement',
    });
    expectError(await voidStatement(march!.id, ' '), 'invalid_request');
    await voidStatement(march!.id);
    await voidStatement(february!.id);
    expect(await runBilling('2026-03-10')).toMatchObject([
      {statementNumber: 3, totalAmount: '47.50'},
    ]);
    expect((await voidStatement(march!.id, 'Again')).data).toMatchObject({
      ...march,
      status: 'voided',
      voidReason: 'Wrong period',
    });
    expect(await runBilling('2026-03-10')).toEqual([]);
  });

  test('outlive renames, and lock the currency until they are voided', async () => {
    const {client, getStatement, ...fixture} = await createFixture();
    const {customer, plants} = await fixture.createSite();
    const {id} = (await fixture.runBilling('2026-02-28'))[0]!;
    const statement = await getStatement(id);
    await fixture.pushAccepted([
      createUpsertItem('customers', {...customer, name: 'Renamed'}),
      createUpsertItem('plants', {...plants[0]!, code: 'X-1'}),
    ]);
    await client.patch('/organisation', {name: 'Renamed', currency: 'EUR'});
    expect(await getStatement(id)).toEqual(statement);

    const changeCurrency = () =>
      client.patch('/organisation', {currency: 'GBP'});
    expectError(await changeCurrency(), 'conflict', {
      reason: 'currency_in_use',
    });
    await fixture.voidStatement(id);
    await changeCurrency();
    await fixture.runBilling('2026-02-28');
    const {rows} = await fixture.listStatements();
    expect(rows.map(row => row.currency)).toEqual(['EUR', 'GBP']);
  });

  test('are filtered, sorted and paged', async () => {
    const {client, createSite, runBilling, listStatements} =
      await createFixture();
    const {customer} = await createSite({name: 'Zoo Café'});
    await createSite({name: 'Atrium 100%'}, 2);
    await runBilling('2026-02-28');
    await runBilling('2026-03-31', {customerId: customer.id});
    const {runs} = (await client.get('/billing/runs')).data;
    expect(runs).toMatchObject([
      {statementCount: 1, totalAmount: '77.50'},
      {statementCount: 2, totalAmount: '67.50'},
    ]);
    for (const [query, expectedNumbers] of [
      [{search: 'cafe zoo'}, [2, 3]],
      [{search: '%'}, [1]],
      [{search: '3'}, [3]],
      [{runId: runs[1].runId}, [1, 2]],
      [{fromDate: '2026-03-31', toDate: '2026-03-31'}, [3]],
      [{sort: 'totalAmount'}, [2, 1, 3]],
      [{sort: 'customerName', order: 'desc', limit: 2, offset: 1}, [2, 1]],
    ] as const) {
      const {rows} = await listStatements(query);
      expect(rows.map(row => row.statementNumber)).toEqual(expectedNumbers);
    }
  });

  /** Statement 1 is a charge, 2 is voided, and 3 has every line type. */
  async function createCorrectedFixture(name: string) {
    const fixture = await createFixture();
    const {customer, rental} = await fixture.createSite({
      name,
      email: generateEmail(),
      billingAddress: '7 Quay Street\nBristol',
    });
    await fixture.runBilling('2026-02-28');
    const voidedId = (await fixture.runBilling('2026-03-15'))[0]!.id;
    await fixture.voidStatement(voidedId);
    await fixture.correctRental(rental.id, {
      dailyRate: '2.33',
      startDate: '2026-02-22',
    });
    const {id} = (await fixture.runBilling('2026-03-31'))[0]!;
    return {...fixture, customer, rental, id, voidedId};
  }

  test('export one row per line, in which quantity × unit price is the amount', async () => {
    const {customer, downloadFile} = await createCorrectedFixture('=Café Süd');
    const readCsv = async (query: object) =>
      parse<Record<string, string>>(
        String(await downloadFile('/billing/export', query)),
        {header: true, skipEmptyLines: true},
      ).data;
    const expectedFigures = [
      [1, 9, 2.5, 22.5],
      [3, 2, -2.5, -5],
      [3, 7, -0.17, -1.19],
      [3, 31, 2.33, 72.23],
    ];
    const headers = ['Statement number', 'Quantity', 'Unit price', 'Amount'];
    const rows = await readCsv({format: 'csv'});
    expect(rows.map(row => headers.map(header => Number(row[header])))).toEqual(
      expectedFigures,
    );
    expect(rows[1]).toMatchObject({
      'Billed through': '2026-03-31',
      Customer: "'=Café Süd",
      'Billing address': customer.billingAddress,
      'E-mail': customer.email,
      Description:
        'Credit for days billed earlier: P-101 Ficus, 2026-02-20 – 2026-02-21',
      Currency: 'EUR',
    });
    expect(await readCsv({status: 'voided'})).toMatchObject([
      {'Statement number': '2', Status: 'Voided'},
    ]);

    const workbook = await new Workbook().xlsx.read(
      Readable.from(await downloadFile('/billing/export', {format: 'xlsx'})),
    );
    const [headerRow, ...cellRows] =
      workbook.worksheets[0]!.getSheetValues().slice(1) as unknown[][];
    expect(
      cellRows.map(cells =>
        headers.map(header => cells[headerRow!.indexOf(header)]),
      ),
    ).toEqual(expectedFigures);
  });

  test(
    'are mailed as a PDF, with a visible status',
    POPPLER_TEST_OPTIONS,
    async () => {
      const {client, customer, id, voidedId, ...fixture} =
        await createCorrectedFixture('Żabka Ωmega Café');
      const pdf = await fixture.downloadFile(`/billing/statements/${id}/pdf`);
      savePdf(pdf, 'statement');
      const text = extractPdfText(pdf);
      for (const expectedText of [
        'Statement 3',
        'Żabka Ωmega Café',
        '20 Feb 2026 21 Feb 2026 2 -€2.50 -€5.00 Credit for days billed earlier',
        '7 -€0.17 -€1.19 Adjustment of the daily rate',
        'Total €66.04',
      ]) {
        expect(text).toContain(expectedText);
      }

      const mailOnce = () =>
        client.post(`/billing/statements/${id}/mails`, {unlessMailed: true});
      const responses = await Promise.all([mailOnce(), mailOnce()]);
      expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
      const {attachments} = await server.inbox.waitForMail(customer.email!);
      expect(
        attachments.find(({filename}) => filename?.endsWith('.pdf'))?.content,
      ).toEqual(pdf);
      await waitUntil(async () => {
        const {rows} = await fixture.listStatements();
        return rows.at(-1)?.mailState === 'sent';
      }, 'mailState=sent');

      const voidedPath = `/billing/statements/${voidedId}`;
      const voidedPdf = await fixture.downloadFile(`${voidedPath}/pdf`);
      savePdf(voidedPdf, 'statement-voided');
      expect(extractPdfText(voidedPdf)).toContain('Statement 2 (void)');
      expectError(await client.post(`${voidedPath}/mails`, {}), 'conflict', {
        reason: 'statement_voided',
      });
    },
  );

  for (const [language, title, totalText, receiptTitle] of [
    ['es', 'Extracto 3', 'Total 66,04 €', 'Comprobante de devolución'],
    ['fr', 'Relevé 3', 'Total 66,04 €', 'Bon de retour'],
    ['de', 'Aufstellung 3', 'Summe 66,04 €', 'Rückgabebeleg'],
  ] as const) {
    test(
      `and receipts are written in language=${language}`,
      POPPLER_TEST_OPTIONS,
      async () => {
        const {client, customer, rental, id, ...fixture} =
          await createCorrectedFixture('Café Müller');
        await client.patch('/organisation', {language});
        await client.post(`/billing/statements/${id}/mails`, {});
        const {subject, text, attachments} = await server.inbox.waitForMail(
          customer.email!,
        );
        expect(subject).toContain(title);
        expect(text).toContain('66,04');
        const {content} = attachments.find(({filename}) =>
          filename?.endsWith('.pdf'),
        )!;
        savePdf(content, `statement-${language}`);
        expect(extractPdfText(content)).toContain(title);
        expect(extractPdfText(content)).toContain(totalText);

        await fixture.returnRental(rental, '2026-09-28');
        const receipt = await fixture.downloadFile(
          `/rentals/${rental.id}/receipt`,
          {receiptType: 'return'},
        );
        savePdf(receipt, `receipt-${language}`);
        expect(extractPdfText(receipt)).toContain(receiptTitle);
      },
    );
  }

  test('stay, anonymised, after an erasure that races a run', async () => {
    const {client, runBilling, ...fixture} = await createFixture();
    const marker = 'Qzxbilled';
    const {customer, rental} = await fixture.createSite({
      name: marker,
      email: `${marker}@example.test`,
      billingAddress: `${marker} Road`,
    });
    const [february] = await runBilling('2026-02-28');
    await fixture.voidStatement(february!.id, `${marker} complained`);
    await fixture.returnRental(rental, '2026-03-28');
    await fixture.correctRental(rental.id, {
      plannedReturnDate: '2026-04-30',
      reason: `${marker} asked`,
    });
    const request = buildDeletionRequest({subjectId: customer.id});
    await fixture.pushAccepted([createUpsertItem('deletionRequests', request)]);
    await Promise.all([
      client.post(`/deletion-requests/${request.id}/complete`),
      runBilling('2026-03-31'),
    ]);
    expect(await findTablesContaining(server.pool, marker)).toEqual([]);
    expect((await fixture.listStatements()).rows).toMatchObject([
      {statementNumber: 1, totalAmount: '22.50', status: 'voided'},
      {statementNumber: 2, totalAmount: '92.50', status: 'issued'},
    ]);
  });

  test('being written do not block pushes', async () => {
    const {orgId, createSite, returnRental, runBilling} = await createFixture();
    const {rental} = await createSite();
    await runBillingTransaction(server.database, orgId, () =>
      returnRental(rental, '2026-02-20'),
    );
    expect(await runBilling()).toMatchObject([{totalAmount: '2.50'}]);
  });
});
