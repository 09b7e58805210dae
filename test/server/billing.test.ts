import {after, before, describe, test} from 'node:test';
import {getDefaultPeriodEndDate} from '@frondlet/core/billing';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import type {OrganisationFields} from '@frondlet/core/documents';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  buildDraftRental,
  buildHandover,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullDocument,
  pullPage,
  pushItems,
} from '../support/documents';
import {
  createHttpClient,
  createTestOrganisation,
  expectError,
  signInTestUser,
  startTestServer,
  type TestServer,
} from '../support/server';
import {createBillingFixture} from './billing/billingFixture';
import {scenarioArbitrary, verifyScenario} from './billing/billingScenario';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function createFixture(fields?: Partial<OrganisationFields>) {
  return createBillingFixture(await createTestOrganisation(server, fields));
}

describe('billing runs', () => {
  test('answer with the documented fields, and a dry run stores nothing', async () => {
    const {createSite, runBilling, returnRental} = await createFixture();
    const {customer, rental} = await createSite();
    const line = {rentalId: rental.id, toDate: '2026-02-28'};
    const statement = {
      customerId: customer.id,
      totalAmount: '22.50',
      lines: [
        {
          ...line,
          lineType: 'charge',
          fromDate: '2026-02-20',
          dayCount: 9,
          amount: '22.50',
        },
      ],
    };
    expect(await runBilling('2026-02-28', {dryRun: true})).toMatchObject([
      {...statement, id: null, statementNumber: null},
    ]);
    expect(await runBilling('2026-02-28')).toMatchObject([
      {...statement, id: expect.any(String), statementNumber: 1},
    ]);
    expect(await runBilling('2026-02-28')).toEqual([]);

    await returnRental(rental, '2026-02-25');
    expect(await runBilling('2026-02-27')).toEqual([]);
    expect(await runBilling('2026-02-28')).toMatchObject([
      {
        statementNumber: 2,
        totalAmount: '-7.50',
        lines: [{...line, lineType: 'credit', dayCount: 3, amount: '-7.50'}],
      },
    ]);
  });

  test('end with last month by default, and refuse bad requests', async () => {
    const {client} = await createFixture({timeZone: 'Pacific/Kiritimati'});
    const today = getDateInTimeZone(Date.now(), 'Pacific/Kiritimati');
    const requestRun = (body: object) => client.post('/billing/runs', body);
    expect((await requestRun({periodEndDate: null})).data).toMatchObject({
      periodEndDate: getDefaultPeriodEndDate(today),
      runId: null,
    });
    expect((await requestRun({periodEndDate: today})).status).toBe(200);
    for (const body of [
      {periodEndDate: addCalendarDays(today, 2)},
      {periodEndDate: '2026-02-30'},
      {dryrun: true},
      {dryRun: 'true'},
    ]) {
      expectError(await requestRun(body), 'invalid_request');
    }
  });

  test('bill neither drafts, rejected activations nor days before billingStartDate', async () => {
    const {client, createSite, runBilling} = await createFixture({
      billingStartDate: '2026-03-01',
    });
    const {rental} = await createSite();
    const parties = {plantId: rental.plantId, customerId: rental.customerId};
    const terms = {startDate: '2026-03-01', dailyRate: '9.00'};
    const results = await pushItems(client, [
      createUpsertItem('rentals', buildDraftRental({...parties, ...terms})),
      ...createRentalItems(buildHandover(parties)),
    ]);
    expect(listOutcomes(results)).toEqual(['ok', 'ok', 'plant_already_rented']);
    expect(await runBilling('2026-03-31')).toMatchObject([
      {totalAmount: '77.50'},
    ]);

    await client.patch('/organisation', {billingStartDate: '2026-03-15'});
    expect(await runBilling('2026-03-31')).toEqual([]);
    await client.patch('/organisation', {billingStartDate: null});
    expect(await runBilling('2026-03-31')).toMatchObject([
      {totalAmount: '22.50'},
    ]);
  });

  test('sum to amountDue after any order of runs, late returns, corrections, replacements and voids', async () => {
    const observedValues = new Set<string>();
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const values = await verifyScenario(await createFixture(), scenario);
        values.forEach(value => observedValues.add(value));
      }),
      {seed: 9, numRuns: 12},
    );
    expect(observedValues).toEqual(
      new Set(['charge', 'credit', 'adjustment', 'issued', 'voided']),
    );
  });

  test('bill nothing twice and leave no gap when two servers run at once', async context => {
    const {admin, createSite, listStatements} = await createFixture();
    for (let index = 0; index < 5; index += 1) {
      await createSite({}, 2);
    }
    const {DATABASE_URL, TOKEN_SECRET} = server.environment;
    const otherServer = await startTestServer({
      environment: {DATABASE_URL, TOKEN_SECRET},
    });
    context.after(() => otherServer.close());
    const responses = await Promise.all(
      ['2026-02-28', '2026-03-31', '2026-03-31'].flatMap(periodEndDate =>
        [server, otherServer].map(target =>
          createHttpClient(target, admin.accessToken).post('/billing/runs', {
            periodEndDate,
          }),
        ),
      ),
    );
    expect(new Set(responses.map(({status}) => status))).toEqual(
      new Set([200]),
    );
    const {rows, totalAmount} = await listStatements();
    expect(totalAmount).toBe('1000.00');
    expect(rows.map(row => row.statementNumber)).toEqual(
      rows.map((_row, index) => index + 1),
    );
  });

  test('are refused when the figures differ from the preview', async () => {
    const fixture = await createFixture();
    const {rental} = await fixture.createSite();
    const periodEndDate = '2026-02-28';
    const {checksum} = await fixture.previewRun({periodEndDate});
    await fixture.returnRental(rental, '2026-02-25');
    expectError(
      await fixture.client.post('/billing/runs', {
        periodEndDate,
        expectedChecksum: checksum,
      }),
      'conflict',
      {reason: 'preview_outdated'},
    );
    const preview = await fixture.previewRun({periodEndDate});
    expect(
      await fixture.runBilling(periodEndDate, {
        expectedChecksum: preview.checksum,
      }),
    ).toMatchObject([{statementNumber: 1, totalAmount: '15.00'}]);
  });

  test('are previewed with each device that has not synced since the period ended', async () => {
    const {admin, staff, previewRun} = await createFixture();
    const listDevices = async (periodEndDate: string) =>
      (await previewRun({periodEndDate})).unsyncedDevices;
    await pullPage((await signInTestUser(server, admin)).client);
    // 00:30 on 1 April in Berlin.
    const lastSyncAt = '2026-03-31T22:30:00.000Z';
    await server.pool.query(
      'UPDATE sessions SET last_sync_at = $2 WHERE user_id = $1 AND last_sync_at IS NOT NULL',
      [admin.id, lastSyncAt],
    );
    await pullPage(admin.client);
    expect(await listDevices('2026-04-01')).toMatchObject([
      {userId: admin.id, lastSyncAt},
      {userId: staff.id, lastSyncAt: null},
    ]);
    await pullPage(staff.client);
    expect(await listDevices('2026-03-31')).toEqual([]);
  });
});

describe('corrections', () => {
  test('sync, keep the signed values and are audited once', async () => {
    const {client, admin, ...fixture} = await createFixture();
    const {rental} = await fixture.createSite();
    await fixture.returnRental(rental, '2026-03-01');
    const correction = {dailyRate: '3,00', startDate: '2026-02-25'};
    await fixture.correctRental(rental.id, correction);
    await fixture.correctRental(rental.id, correction);

    const signedValues = {
      dailyRate: '2.50',
      startDate: '2026-02-20',
      amountDue: '25.00',
    };
    const newValues = {...correction, dailyRate: '3.00', amountDue: '15.00'};
    expect(await pullDocument(client, 'rentals', rental.id)).toMatchObject({
      ...newValues,
      returnSignature: {snapshot: signedValues},
    });
    expect(
      await server.database
        .selectFrom('auditEvents')
        .select(['userId', 'note', 'previousValues', 'newValues'])
        .where(({and}) => and({docId: rental.id, action: 'correct'}))
        .execute(),
    ).toEqual([
      {
        userId: admin.id,
        note: 'Typing mistake',
        previousValues: signedValues,
        newValues,
      },
    ]);
  });

  test('need a reason and dates that overlap no other rental', async () => {
    const {correctRental, ...fixture} = await createFixture();
    const {rental} = await fixture.createSite();
    await fixture.returnRental(rental, '2026-03-10');
    const handover = buildHandover({
      plantId: rental.plantId,
      customerId: rental.customerId,
      startDate: '2026-03-20',
      signedAt: '2026-03-20T10:00:00.000Z',
    });
    await fixture.pushAccepted(createRentalItems(handover));
    for (const correction of [
      {reason: ' '},
      {dailyRate: '-1'},
      {startDate: '2026-03-11'},
    ]) {
      expectError(
        await correctRental(rental.id, correction),
        'invalid_request',
      );
    }
    expectError(
      await correctRental(handover.rental.id, {startDate: '2026-03-09'}),
      'conflict',
      {reason: 'dates_overlap', overlap: {id: rental.id}},
    );
  });
});
