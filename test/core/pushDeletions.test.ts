import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {anonymizeCustomer} from '@frondlet/core/erasure';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildConditionEntry,
  buildCustomer,
  buildDeletionRequest,
  buildDraftRental,
  buildHandover,
  buildReturn,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {
  ADMIN,
  createPushTestContext,
  CURRENT_TIME,
  OTHER_STAFF,
  STAFF,
} from './pushTestContext';

describe('deleting', () => {
  test('only an admin deletes master data, and only when it is unused', () => {
    const {pushBatch, plant, species, customer, parties} =
      createPushTestContext();
    const createDeletions = () => [
      createDeleteItem('plants', plant.id),
      createDeleteItem('species', species.id),
      createDeleteItem('customers', customer.id),
    ];
    const draft = buildDraftRental(parties);
    expect(pushBatch(createDeletions())).toEqual(Array(3).fill('forbidden'));
    pushBatch([createUpsertItem('rentals', draft)]);
    expect(pushBatch(createDeletions(), ADMIN)).toEqual(
      Array(3).fill('in_use'),
    );
    expect(
      pushBatch(
        [createDeleteItem('rentals', draft.id), ...createDeletions()],
        ADMIN,
      ),
    ).toEqual(Array(4).fill('ok'));
  });

  test('an edit made before the deletion does not restore the document', () => {
    const {pushBatch, store, customer} = createPushTestContext();
    pushBatch([createDeleteItem('customers', customer.id)], ADMIN);
    expect(pushBatch([createUpsertItem('customers', customer)])).toEqual([
      'stale_write',
    ]);
    expect(store.getDocument('customers', customer.id)?.deleted).toBe(true);
  });

  test('an entry is never edited, and only its author or an admin deletes it', () => {
    const {pushBatch, store, plant, getLastAuditEvent} =
      createPushTestContext();
    for (const actor of [STAFF, ADMIN]) {
      const entry = buildConditionEntry({plantId: plant.id, note: 'first'});
      pushBatch(
        [entry, {...entry, note: 'edited', updatedAt: CURRENT_TIME}].map(
          version => createUpsertItem('conditionEntries', version),
        ),
      );
      expect(
        pushBatch(
          [createDeleteItem('conditionEntries', entry.id)],
          OTHER_STAFF,
        ),
      ).toEqual(['forbidden']);
      expect(
        pushBatch(
          [
            createDeleteItem('conditionEntries', entry.id),
            createUpsertItem('conditionEntries', entry),
          ],
          actor,
        ),
      ).toEqual(['ok', 'ok']);
      expect(store.getDocument('conditionEntries', entry.id)?.deleted).toBe(
        true,
      );
      expect(getLastAuditEvent()).toMatchObject({
        action: 'delete',
        userId: actor.userId,
        previousValues: {note: 'first'},
      });
    }
  });
});

describe('data deletion', () => {
  test('staff request their own deletion only, and no push resolves or deletes a request', () => {
    const {pushBatch, store, customer} = createPushTestContext();
    const requests = [
      buildDeletionRequest({
        subjectType: 'user',
        subjectId: STAFF.userId,
        state: 'completed',
      }),
      buildDeletionRequest({subjectType: 'user', subjectId: ADMIN.userId}),
      buildDeletionRequest({subjectId: customer.id}),
      buildDeletionRequest({subjectId: randomUUID()}),
    ];
    const createItems = () => [
      ...requests.map(request => createUpsertItem('deletionRequests', request)),
      createDeleteItem('deletionRequests', requests[0]!.id),
    ];
    expect(pushBatch(createItems())).toEqual([
      'ok',
      ...Array(4).fill('forbidden'),
    ]);
    expect(pushBatch(createItems(), ADMIN)).toEqual([
      'ok',
      'ok',
      'ok',
      'missing_reference',
      'forbidden',
    ]);
    expect(store.listDocuments('deletionRequests')[0]).toMatchObject({
      state: 'open',
      requestedBy: STAFF.userId,
    });
  });

  test('late items for an erased customer keep their amounts and no personal data', () => {
    const {pushBatch, store, plant, getRental} = createPushTestContext();
    const customer = buildCustomer({name: 'Robin Signer', contact: 'Robin'});
    store.writeDocument('customers', anonymizeCustomer(customer, CURRENT_TIME));
    const location = {
      source: 'gps',
      lat: 48.123456,
      lng: 11,
      address: 'Robin Street 1',
    } as const;
    const handover = buildHandover({
      plantId: plant.id,
      customerId: customer.id,
      deliveryLocation: location,
      placement: 'Desk of Robin',
    });
    const secondReturn = buildReturn(handover.rental, {
      returnLocation: location,
    });
    const entry = buildCareEntry({
      plantId: plant.id,
      rentalId: handover.rental.id,
      location,
      note: 'Met Robin',
      photoIds: [randomUUID()],
    });
    pushBatch([
      createUpsertItem('customers', {...customer, updatedAt: CURRENT_TIME}),
      ...createRentalItems({
        ...handover,
        condition: {...handover.condition, rentalId: undefined, location},
      }),
      createUpsertItem('careEntries', entry),
      ...[buildReturn(handover.rental), secondReturn].flatMap(
        createRentalItems,
      ),
      createUpsertItem('careEntries', {
        ...entry,
        id: randomUUID(),
        rentalId: null,
      }),
    ]);
    expect(getRental(handover.rental.id).amountDue).toBe('25.00');
    expect(
      JSON.stringify([store.pullChanges(ADMIN, {}), store.auditEvents]),
    ).not.toMatch(/Robin|48\.123456|M40/);
    expect([...store.erasedMediaIds]).toEqual(
      expect.arrayContaining([
        ...entry.photoIds,
        handover.rental.outSignature!.imageId,
        ...secondReturn.rental.returnPhotoIds,
      ]),
    );
  });
});
