import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {expect} from 'expect';
import {anonymizeAuditEvents} from '../../server/src/privacy/auditAnonymization';
import {
  buildCareEntry,
  buildCustomer,
  buildDraftRental,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullDocument,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  createTestUser,
  expectError,
  startTestServer,
  type TestServer,
} from '../support/server';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/** The admin's activation wins, and the staff user's is rejected. */
async function createConflict() {
  const organisation = await createTestOrganisation(server);
  const {admin, staff} = organisation;
  const masterData = buildMasterData();
  const [accepted, rejected] = [
    buildHandover(masterData.parties),
    buildHandover(masterData.parties),
  ];
  await pushItems(admin.client, [
    ...masterData.items,
    ...createRentalItems(accepted),
  ]);
  await pushItems(staff.client, createRentalItems(rejected));
  return {
    ...organisation,
    ...masterData,
    accepted,
    rejected,
    resolveConflict: (body: object, user = staff) =>
      user.client.post(`/rentals/${rejected.rental.id}/resolve-conflict`, body),
    getPage: async (path: string, params = {}) =>
      (await admin.client.get(path, {params})).data,
  };
}

test('assignPlant moves the rental with its entries, also those that sync later', async () => {
  const {staff, plant, rejected, resolveConflict} = await createConflict();
  const rightPlant = buildPlant({speciesId: plant.speciesId});
  const rentalId = rejected.rental.id;
  await pushItems(staff.client, [
    createUpsertItem('plants', rightPlant),
    createUpsertItem(
      'careEntries',
      buildCareEntry({plantId: plant.id, rentalId}),
    ),
  ]);
  expectError(
    await resolveConflict({action: 'assignPlant', plantId: plant.id}),
    'conflict',
    {reason: 'plant_already_rented'},
  );
  const resolution = {action: 'assignPlant', plantId: rightPlant.id};
  expect((await resolveConflict(resolution)).data.rental).toMatchObject({
    state: 'active',
    plantId: rightPlant.id,
    outSignature: rejected.rental.outSignature,
  });
  expectError(await resolveConflict(resolution), 'conflict', {
    reason: 'not_in_conflict',
  });
  expect(
    await pullDocument(staff.client, 'plants', rightPlant.id),
  ).toMatchObject({status: 'rented', currentRentalId: rentalId});

  expect(
    listOutcomes(
      await pushItems(
        staff.client,
        createRentalItems(buildReturn(rejected.rental)),
      ),
    ),
  ).toEqual(['ok', 'ok']);
  const {plants, careEntries, conditionEntries} = (
    await pullAllPages(staff.client)
  ).changes;
  expect(plants).toMatchObject([
    {id: plant.id, status: 'rented', rentalCount: 1},
    {id: rightPlant.id, status: 'available', rentalCount: 1},
  ]);
  expect(
    [...careEntries, ...conditionEntries]
      .filter(entry => entry.rentalId === rentalId)
      .map(entry => entry.plantId),
  ).toEqual(Array(3).fill(rightPlant.id));
});

test('acceptDates needs dates that overlap no other rental', async () => {
  const {staff, plant, accepted, rejected, resolveConflict} =
    await createConflict();
  const resolution = {
    action: 'acceptDates',
    startDate: '2026-02-20',
    plannedReturnDate: '2026-02-28',
    returnDate: '2026-02-28',
  };
  expectError(await resolveConflict(resolution), 'conflict', {
    reason: 'dates_overlap',
    overlap: {id: accepted.rental.id},
  });

  await pushItems(
    staff.client,
    createRentalItems(buildReturn(rejected.rental)),
  );
  expectError(
    await resolveConflict({...resolution, returnDate: '2026-03-01'}),
    'conflict',
    {reason: 'dates_overlap'},
  );
  expectError(
    await resolveConflict({...resolution, returnDate: '2026-02-19'}),
    'invalid_request',
  );
  expect((await resolveConflict(resolution)).data.rental).toMatchObject({
    state: 'returned',
    amountDue: '22.50',
    returnSignature: {snapshot: {amountDue: '25.00'}},
  });
  expect(await pullDocument(staff.client, 'plants', plant.id)).toMatchObject({
    status: 'rented',
    currentRentalId: accepted.rental.id,
    rentalCount: 2,
  });
});

test('only the lender or an admin resolves, and the list shows each conflict with its resolution', async () => {
  const {
    orgId,
    admin,
    staff,
    plant,
    accepted,
    rejected,
    resolveConflict,
    getPage,
  } = await createConflict();
  const duplicate = buildPlant({speciesId: plant.speciesId, code: plant.code});
  const secondReturn = buildReturn(accepted.rental);
  await pushItems(staff.client, [
    createUpsertItem('plants', duplicate),
    ...[buildReturn(accepted.rental), secondReturn].flatMap(createRentalItems),
  ]);
  expect(await getPage('/conflicts', {status: 'open'})).toMatchObject({
    totalCount: 2,
    rows: [
      {docId: duplicate.id},
      {
        docId: rejected.rental.id,
        documentName: plant.code,
        userName: staff.displayName,
      },
    ],
  });

  const resolution = {action: 'cancel', note: 'Entered twice'};
  expectError(
    await resolveConflict(resolution, await createTestUser(server, orgId)),
    'forbidden',
  );
  expect((await resolveConflict(resolution, admin)).data.rental).toMatchObject({
    state: 'cancelled',
    outSignature: rejected.rental.outSignature,
  });
  await pushItems(staff.client, [
    createUpsertItem('plants', {...duplicate, code: 'P-9'}),
  ]);
  expect((await getPage('/conflicts')).rows).toMatchObject([
    {
      conflictReason: 'rental_already_returned',
      status: 'automatic',
      newValues: {returnSignature: secondReturn.rental.returnSignature},
    },
    {
      conflictReason: 'duplicate_plant_code',
      status: 'resolved',
      resolutionAction: 'update',
    },
    {
      conflictReason: 'plant_already_rented',
      status: 'resolved',
      resolutionAction: 'cancel',
      resolutionNote: resolution.note,
      resolvedByName: admin.displayName,
    },
  ]);
});

test('the audit log pages and filters, and holds overwritten values', async () => {
  const {staff, organisation, customer, getPage} = await createConflict();
  await pushItems(staff.client, [
    createUpsertItem('customers', {...customer, name: 'Renamed'}),
  ]);
  const {rows, totalCount} = await getPage('/audit-log');
  const firstPage = await getPage('/audit-log', {limit: totalCount - 2});
  const lastPage = await getPage('/audit-log', {
    limit: 2,
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.rows, ...lastPage.rows]).toEqual(rows);
  expect(lastPage).toMatchObject({totalCount, nextCursor: null});
  expect(
    await getPage('/audit-log', {
      limit: totalCount - 2,
      cursor: lastPage.previousCursor,
    }),
  ).toEqual(firstPage);

  const date = getDateInTimeZone(rows[0].occurredAt, organisation.timeZone);
  const filter = {collection: 'customers', userId: staff.id};
  expect(
    (await getPage('/audit-log', {...filter, fromDate: date, toDate: date}))
      .rows,
  ).toMatchObject([
    {
      action: 'update',
      documentName: 'Renamed',
      previousValues: {name: customer.name},
      newValues: {name: 'Renamed'},
    },
  ]);
  for (const range of [
    {fromDate: addCalendarDays(date, 1)},
    {toDate: addCalendarDays(date, -1)},
  ]) {
    expect((await getPage('/audit-log', {...filter, ...range})).rows).toEqual(
      [],
    );
  }
});

test("erasing a draft's former customer spares the evidence of its present customer", async () => {
  const {orgId, staff, customer, parties, getPage} = await createConflict();
  const formerCustomer = buildCustomer();
  const handover = buildHandover({...parties, placement: 'Lobby'});
  const {id, outPhotoIds} = handover.rental;
  const formerPhotoId = randomUUID();
  const draft = buildDraftRental({
    id,
    plantId: parties.plantId,
    customerId: formerCustomer.id,
    placement: 'Bedroom',
    outPhotoIds: [...outPhotoIds, formerPhotoId],
  });
  await pushItems(staff.client, [
    createUpsertItem('customers', formerCustomer),
    createUpsertItem('rentals', draft),
    ...createRentalItems(handover),
  ]);

  expect(
    await server.database
      .transaction()
      .execute(transaction =>
        anonymizeAuditEvents(transaction, orgId, formerCustomer.id, []),
      ),
  ).toEqual([formerPhotoId]);
  const [event] = (await getPage('/audit-log', {docId: id})).rows;
  expect(event.previousValues.placement).toBeUndefined();
  expect(event.newValues).toMatchObject({
    customerId: customer.id,
    placement: 'Lobby',
  });
});
