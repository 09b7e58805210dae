import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import type {DeletionRequest} from '@frondlet/core/documents';
import {listMediaIds} from '@frondlet/core/erasure';
import {expect} from 'expect';
import {queueMail} from '../../server/src/mail/mail.service';
import {
  buildCareEntry,
  buildCustomer,
  buildDeletionRequest,
  buildHandover,
  buildMasterData,
  buildReturn,
  buildSignature,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullDocument,
  pushItems,
} from '../support/documents';
import {
  createTestImage,
  createTestOrganisation,
  createTestUser,
  expectError,
  findTablesContaining,
  startTestServer,
  uploadImage,
  type TestServer,
  type TestUser,
} from '../support/server';

// Every personal value of the erased customer contains one of these.
const PERSONAL_TEXTS = ['Quillfeather', 'Zanzibar', '51.987654', 'L333 177'];
const LOCATION = {
  lat: 51.987654,
  lng: -2.5,
  address: '7 Zanzibar Row',
  source: 'gps',
} as const;
const SIGNATURE_FIELDS = {
  signerName: 'Una Quillfeather',
  svgPath: 'M10 10 L333 177',
};

let server: TestServer;
let image: Buffer;
before(async () => {
  server = await startTestServer();
  image = await createTestImage();
});
after(() => server.close());

async function fileRequest(
  {client}: TestUser,
  fields: Partial<DeletionRequest> & {subjectId: string},
): Promise<string> {
  const request = buildDeletionRequest(fields);
  await pushItems(client, [createUpsertItem('deletionRequests', request)]);
  return `/deletion-requests/${request.id}`;
}

async function expectAbsentFromDatabase(texts: string[]) {
  for (const text of texts) {
    expect([text, await findTablesContaining(server.pool, text)]).toEqual([
      text,
      [],
    ]);
  }
}

test("erasing a customer removes their data everywhere, also from late offline work, and keeps amounts and others' records", async () => {
  const {orgId, admin, staff} = await createTestOrganisation(server);
  const {plant, parties: otherParties, items} = buildMasterData();
  const customer = buildCustomer({
    name: 'Quillfeather Ltd',
    contact: 'Una Quillfeather',
    email: 'una@quillfeather.test',
    billingAddress: '9 Zanzibar Row',
  });
  const buildCustomerHandover = (signedAt: string) =>
    buildHandover({
      plantId: plant.id,
      customerId: customer.id,
      signedAt,
      placement: 'Quillfeather suite',
      deliveryLocation: LOCATION,
      outSignature: buildSignature({...SIGNATURE_FIELDS, signedAt}),
    });
  const handover = buildCustomerHandover('2026-03-01T10:00:00.000Z');
  const rejectedHandover = buildCustomerHandover('2026-03-02T10:00:00.000Z');
  const buildVisitEntry = (rentalId?: string) =>
    buildCareEntry({
      plantId: plant.id,
      rentalId,
      capturedAt: '2026-03-05T10:00:00.000Z',
      note: 'Ms Quillfeather overwaters',
      location: LOCATION,
      photoIds: [randomUUID()],
    });
  const [linkedEntry, deletedEntry, unlinkedEntry] = [
    buildVisitEntry(handover.rental.id),
    buildVisitEntry(handover.rental.id),
    buildVisitEntry(),
  ];
  const entries = [linkedEntry, deletedEntry, unlinkedEntry];
  const collection = buildReturn(handover.rental, {
    returnLocation: LOCATION,
    returnSignature: buildSignature({
      ...SIGNATURE_FIELDS,
      signedAt: '2026-03-10T10:00:00.000Z',
    }),
  });
  const otherHandover = buildHandover({
    ...otherParties,
    signedAt: '2026-03-20T10:00:00.000Z',
    startDate: '2026-03-20',
  });
  const createRenameItem = (name: string, updatedAt: string) =>
    createUpsertItem('customers', {...customer, name, updatedAt});
  await pushItems(staff.client, [
    ...items,
    createUpsertItem('customers', customer),
    ...createRentalItems(handover),
  ]);

  const requestPath = await fileRequest(admin, {
    subjectId: customer.id,
    note: 'Letter from Una Quillfeather',
  });
  expectError(await admin.client.post(`${requestPath}/complete`), 'conflict', {
    reason: 'active_rentals',
  });

  const results = await pushItems(staff.client, [
    createRenameItem('Quillfeather & Co', '2026-03-03T10:00:00.000Z'),
    createRenameItem('Quillfeather Stale', '2026-03-02T10:00:00.000Z'),
    ...createRentalItems(rejectedHandover),
    ...entries.map(entry => createUpsertItem('careEntries', entry)),
    createDeleteItem('careEntries', deletedEntry.id),
    ...createRentalItems(collection),
    ...createRentalItems(otherHandover),
  ]);
  expect(listOutcomes(results).filter(outcome => outcome !== 'ok')).toEqual([
    'stale_write',
    'plant_already_rented',
  ]);
  const [awaitedMediaId, ...uploadedMediaIds] = [
    collection.rental,
    rejectedHandover.rental,
    ...entries,
  ].flatMap(listMediaIds);
  const [otherMediaId] = listMediaIds(otherHandover.rental);
  await Promise.all(
    [...uploadedMediaIds, otherMediaId!].map(id =>
      uploadImage(staff, image, {id}),
    ),
  );
  const mail = {
    orgId,
    referenceId: handover.rental.id,
    customerId: customer.id,
    recipient: customer.email!,
    content: {
      subject: 'Receipt',
      paragraphs: [],
      attachments: [
        {filename: 'photo.jpg', contentType: 'image/jpeg', content: image},
      ],
    },
  };
  await queueMail(server, mail);
  expect(
    (await server.inbox.waitForMail(mail.recipient)).attachments,
  ).toContainEqual(
    expect.objectContaining({filename: 'photo.jpg', content: image}),
  );
  expect(await findTablesContaining(server.pool, 'Quillfeather')).toEqual([
    'audit_events',
    'care_entries',
    'customers',
    'deletion_requests',
    'mails',
    'rentals',
  ]);
  const {nextSince} = await pullAllPages(staff.client);

  expect((await admin.client.get(`${requestPath}/preview`)).data).toEqual({
    rentalCount: 2,
    activeRentalCount: 0,
    entryCount: 6,
    signatureCount: 3,
    photoCount: 6,
  });
  expect((await admin.client.post(`${requestPath}/complete`)).data.state).toBe(
    'completed',
  );

  await expectAbsentFromDatabase(PERSONAL_TEXTS);
  const mediaPaths = (
    await readdir(server.environment.MEDIA_DIRECTORY!, {recursive: true})
  ).join();
  expect(
    [...uploadedMediaIds, otherMediaId!].filter(id => mediaPaths.includes(id)),
  ).toEqual([otherMediaId]);
  const {changes} = await pullAllPages(staff.client, {since: nextSince});
  expect(changes.customers).toMatchObject([
    {id: customer.id, erasedAt: expect.any(String)},
  ]);
  expect(changes.rentals).toHaveLength(2);
  expect(
    changes.rentals.find(({id}) => id === handover.rental.id),
  ).toMatchObject({
    state: 'returned',
    startDate: '2026-03-01',
    dailyRate: '2.50',
    amountDue: '25.00',
  });

  const lateEntries = [buildVisitEntry(handover.rental.id), buildVisitEntry()];
  await pushItems(staff.client, [
    createRenameItem('Quillfeather Late', new Date().toISOString()),
    ...lateEntries.map(entry => createUpsertItem('careEntries', entry)),
    ...createRentalItems(collection),
    ...createRentalItems(buildCustomerHandover('2026-03-04T10:00:00.000Z')),
  ]);
  await expect(queueMail(server, mail)).rejects.toThrow('is erased');
  await expectAbsentFromDatabase(PERSONAL_TEXTS);
  for (const id of [
    awaitedMediaId!,
    uploadedMediaIds[0]!,
    ...lateEntries.flatMap(listMediaIds),
  ]) {
    expectError(await uploadImage(staff, image, {id}), 'conflict', {
      reason: 'erased',
    });
  }
});

test('erasing a user removes their name and address, ends their access and keeps their records', async () => {
  const {orgId, admin} = await createTestOrganisation(server);
  const user = await createTestUser(server, orgId, {
    displayName: 'Ysolde Thistlewood',
  });
  const {email, password, refreshToken} = user;
  const {parties, items} = buildMasterData();
  const handover = buildHandover(parties);
  await pushItems(user.client, [...items, ...createRentalItems(handover)]);
  await server.client.post('/auth/request-password-reset', {email});
  await server.inbox.waitForMail(email);
  const fields = {
    subjectType: 'user',
    subjectId: user.id,
    note: 'Regards, Ysolde Thistlewood',
  } as const;
  await fileRequest(user, fields);

  await admin.client.post(`${await fileRequest(user, fields)}/complete`);

  await expectAbsentFromDatabase(['Thistlewood', email]);
  for (const tableName of ['accounts', 'sessions']) {
    const {rows} = await server.pool.query(
      `SELECT last_sync_at FROM ${tableName} WHERE user_id = $1`,
      [user.id],
    );
    expect(rows).toEqual([{last_sync_at: null}]);
  }
  expect(
    (await pullAllPages(admin.client)).changes.deletionRequests,
  ).toMatchObject([{state: 'completed'}, {state: 'completed'}]);
  expect(
    await pullDocument(admin.client, 'rentals', handover.rental.id),
  ).toMatchObject({
    lenderUserId: user.id,
    outSignature: {signerName: 'Robin Signer'},
  });
  expectError(
    await server.client.post('/auth/refresh', {refreshToken}),
    'user_inactive',
    {isErased: true},
  );
  expectError(
    await server.client.post('/auth/login', {email, password}),
    'invalid_credentials',
  );
  expectError(
    await admin.client.patch(`/users/${user.id}`, {active: true}),
    'not_found',
  );
});

test('the last admin cannot be erased, and a rejected request cannot be completed', async () => {
  const {admin} = await createTestOrganisation(server);
  const requestPath = await fileRequest(admin, {
    subjectType: 'user',
    subjectId: admin.id,
  });
  expectError(await admin.client.post(`${requestPath}/complete`), 'last_admin');
  const {data} = await admin.client.post(`${requestPath}/reject`);
  expect(data.state).toBe('rejected');
  expect((await admin.client.post(`${requestPath}/reject`)).data).toEqual(data);
  expectError(await admin.client.post(`${requestPath}/complete`), 'conflict', {
    reason: 'request_resolved',
  });
});

test('a promoted user receives earlier requests, and after demotion still their anonymised versions', async () => {
  const {admin, staff} = await createTestOrganisation(server);
  const {customer, items} = buildMasterData();
  await pushItems(admin.client, items);
  const requestPath = await fileRequest(admin, {
    subjectId: customer.id,
    note: 'By letter',
  });
  let since: string | undefined;
  const pullNotes = async () => {
    const page = await pullAllPages(staff.client, {since});
    since = page.nextSince;
    return page.changes.deletionRequests.map(({note}) => note ?? null);
  };
  expect(await pullNotes()).toEqual([]);
  await admin.client.patch(`/users/${staff.id}`, {role: 'admin'});
  expect(await pullNotes()).toEqual(['By letter']);
  await admin.client.patch(`/users/${staff.id}`, {role: 'staff'});
  await admin.client.post(`${requestPath}/complete`);
  expect(await pullNotes()).toEqual([null]);
});
