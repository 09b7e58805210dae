import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {anonymizeCustomer} from '@frondlet/core/erasure';
import {formatClockValue, parseClockValue} from '@frondlet/core/sync';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  buildCareEntry,
  buildConditionEntry,
  buildCustomer,
  buildDeletionRequest,
  buildDraftRental,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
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

const getAprilTime = (day: number) => `2026-04-0${day}T00:00:00.000Z`;

test('clock values keep their microseconds and accept any ISO time', () => {
  const time = '2026-03-01T10:00:00.000007Z';
  expect(formatClockValue(parseClockValue(time))).toBe(time);
  expect(formatClockValue(parseClockValue('2026-03-01T11:00:00.5+01:00'))).toBe(
    '2026-03-01T10:00:00.500000Z',
  );
});

describe('batches', () => {
  test('any item order stores the same rental history', () => {
    const {items: masterItems, parties} = buildMasterData();
    const first = buildHandover(parties);
    const firstReturn = buildReturn(first.rental);
    const second = buildHandover({
      ...parties,
      signedAt: getAprilTime(1),
      replacesRentalId: first.rental.id,
    });
    const items = [
      ...masterItems,
      createUpsertItem('conditionEntries', first.condition),
      ...[firstReturn, second].flatMap(createRentalItems),
      createUpsertItem(
        'careEntries',
        buildCareEntry({plantId: parties.plantId, rentalId: second.rental.id}),
      ),
    ];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(items, {minLength: items.length}),
        shuffledItems => {
          const {pushBatch, getPlant} = createPushTestContext();
          expect(pushBatch(shuffledItems)).toEqual(items.map(() => 'ok'));
          expect(getPlant(parties.plantId)).toMatchObject({
            rentalCount: 2,
            currentRentalId: second.rental.id,
          });
        },
      ),
      {seed: 1},
    );
  });

  test('a reference to an invalid item is missing, and succeeds when sent again', () => {
    const {pushBatch} = createPushTestContext();
    const species = buildSpecies();
    const plantItem = createUpsertItem(
      'plants',
      buildPlant({speciesId: species.id}),
    );
    expect(
      pushBatch([
        plantItem,
        createUpsertItem('species', {...species, commonName: ''}),
      ]),
    ).toEqual(['missing_reference', 'validation_failed']);
    expect(
      pushBatch([plantItem, createUpsertItem('species', species)]),
    ).toEqual(['ok', 'ok']);
  });

  test('a chain of 2,000 forward references that ends in a cycle gets results', () => {
    const {pushBatch, plant} = createPushTestContext();
    const ids = Array.from({length: 2_000}, () => randomUUID());
    const items = ids.map((id, index) =>
      createUpsertItem(
        'rentals',
        buildDraftRental({
          id,
          plantId: plant.id,
          replacesRentalId: ids[index + 1] ?? id,
        }),
      ),
    );
    expect(new Set(pushBatch(items))).toEqual(new Set(['missing_reference']));
  });

  test('pushed derived fields, orgId and authors are ignored', () => {
    const {pushBatch, store, species, getPlant} = createPushTestContext();
    const forged = buildPlant({
      speciesId: species.id,
      status: 'rented',
      rentalCount: 9,
      currentRentalId: randomUUID(),
      deleted: true,
    });
    pushBatch([createUpsertItem('plants', forged)]);
    expect(getPlant(forged.id)).toMatchObject({
      status: 'available',
      rentalCount: 0,
      currentRentalId: undefined,
      orgId: store.orgId,
      createdBy: STAFF.userId,
    });
    expect(getPlant(forged.id).deleted).toBeUndefined();
  });
});

describe('last write wins', () => {
  test('the newer version is stored, and the audit log keeps the overwritten and the stale one', () => {
    const {pushBatch, store, customer} = createPushTestContext();
    const createRename = (name: string, day: number) =>
      createUpsertItem('customers', {
        ...customer,
        name,
        updatedAt: getAprilTime(day),
      });
    expect(
      pushBatch([createRename('Newer', 2), createRename('Older', 1)]),
    ).toEqual(['ok', 'stale_write']);
    expect(store.getDocument('customers', customer.id)?.name).toBe('Newer');
    expect(store.auditEvents.slice(-2)).toMatchObject([
      {action: 'update', previousValues: {name: customer.name}},
      {conflictReason: 'stale_write', newValues: {name: 'Older'}},
    ]);
  });

  test('a future updatedAt is clamped, so it blocks no later edit', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    pushBatch([
      createUpsertItem('plants', {...plant, updatedAt: '2999-01-01T00:00:00Z'}),
      createUpsertItem('plants', {
        ...plant,
        notes: 'later',
        updatedAt: CURRENT_TIME,
      }),
    ]);
    expect(getPlant()).toMatchObject({notes: 'later', updatedAt: CURRENT_TIME});
  });
});

describe('plant codes', () => {
  test('a duplicate gets the next free suffix within 20 characters, until it is renamed', () => {
    const {pushBatch, species, getPlant} = createPushTestContext();
    const code = `${'A'.repeat(17)}🌿B`;
    const plants = [code, code.toLowerCase(), ` ${code}`].map(text =>
      buildPlant({speciesId: species.id, code: text}),
    );
    expect(
      pushBatch(plants.map(plant => createUpsertItem('plants', plant))),
    ).toEqual(['ok', 'duplicate_plant_code', 'duplicate_plant_code']);
    expect(plants.map(plant => getPlant(plant.id).code)).toEqual([
      code,
      `${'a'.repeat(17)}~2`,
      `${'A'.repeat(17)}~3`,
    ]);

    const duplicate = {...plants[2]!, notes: 'edited offline'};
    pushBatch([createUpsertItem('plants', duplicate)]);
    expect(getPlant(duplicate.id)).toMatchObject({
      code: `${'A'.repeat(17)}~3`,
      requestedCode: code,
      notes: duplicate.notes,
    });
    pushBatch([createUpsertItem('plants', {...duplicate, code: '007'})]);
    expect(getPlant(duplicate.id)).toMatchObject({
      code: '007',
      requestedCode: undefined,
    });
  });

  test('a rename to a taken code keeps the code and stores the other fields', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const other = buildPlant({speciesId: plant.speciesId});
    expect(
      pushBatch([
        createUpsertItem('plants', other),
        createUpsertItem('plants', {...plant, code: other.code, notes: 'kept'}),
      ]),
    ).toEqual(['ok', 'duplicate_plant_code']);
    expect(getPlant()).toMatchObject({code: plant.code, notes: 'kept'});
  });
});

describe('plant status', () => {
  test('retire needs an admin, bypasses last write wins and writes only the status', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const retired = {...plant, status: 'retired'};
    pushBatch([
      createUpsertItem('plants', {
        ...plant,
        notes: 'newer',
        updatedAt: getAprilTime(1),
      }),
    ]);
    expect(pushBatch([createUpsertItem('plants', retired)])).toEqual([
      'forbidden',
    ]);
    expect(pushBatch([createUpsertItem('plants', retired)], ADMIN)).toEqual([
      'ok',
    ]);
    expect(getPlant()).toMatchObject({status: 'retired', notes: 'newer'});

    for (const status of ['retired', 'available']) {
      pushBatch([
        createUpsertItem('plants', {...getPlant(), status, notes: status}),
      ]);
      expect(getPlant()).toMatchObject({status: 'retired', notes: status});
    }
  });

  test('an edited copy of a retired plant does not retire it again after it was put in care', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    pushBatch(
      [createUpsertItem('plants', {...plant, status: 'retired'})],
      ADMIN,
    );
    const retiredCopy = getPlant();
    const entry = buildCareEntry({
      plantId: plant.id,
      inCare: true,
      capturedAt: getAprilTime(1),
    });
    pushBatch([createUpsertItem('careEntries', entry)]);
    for (const actor of [STAFF, ADMIN]) {
      const notes = actor.role;
      pushBatch([createUpsertItem('plants', {...retiredCopy, notes})], actor);
      expect(getPlant()).toMatchObject({status: 'inCare', notes});
    }
    pushBatch(
      [createUpsertItem('plants', {...getPlant(), status: 'retired'})],
      ADMIN,
    );
    expect(getPlant().status).toBe('retired');
  });

  test('a rented plant can be neither retired nor put in care', () => {
    const {pushBatch, plant, parties, getPlant} = createPushTestContext();
    pushBatch(createRentalItems(buildHandover(parties)));
    const entry = buildCareEntry({
      plantId: plant.id,
      inCare: true,
      capturedAt: getAprilTime(1),
    });
    expect(
      pushBatch(
        [
          createUpsertItem('plants', {...plant, status: 'retired'}),
          createUpsertItem('careEntries', entry),
        ],
        ADMIN,
      ),
    ).toEqual(['invalid_transition', 'ok']);
    expect(getPlant().status).toBe('rented');
  });

  test('the in-care flag follows capture time, not arrival order', () => {
    const {pushBatch, plant, getPlant} = createPushTestContext();
    const steps = [
      [true, getAprilTime(2), 'inCare'],
      [false, getAprilTime(1), 'inCare'],
      [true, getAprilTime(4), 'inCare'],
      [false, getAprilTime(3), 'inCare'],
      [false, getAprilTime(6), 'available'],
      [true, getAprilTime(5), 'available'],
      [true, '2027-06-01T00:00:00.000Z', 'inCare'],
      [false, CURRENT_TIME, 'available'],
    ] as const;
    for (const [inCare, capturedAt, expectedStatus] of steps) {
      pushBatch([
        createUpsertItem(
          'careEntries',
          buildCareEntry({plantId: plant.id, inCare, capturedAt}),
        ),
      ]);
      expect(getPlant()).toMatchObject({
        status: expectedStatus,
        updatedAt: plant.updatedAt,
      });
    }
  });
});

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
