import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import type {Rental} from '@frondlet/core/documents';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildDraftRental,
  buildHandover,
  buildPlant,
  buildReturn,
  buildSignature,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {
  ADMIN,
  createActiveRentalContext,
  createEditItem,
  createPushTestContext,
  CURRENT_TIME,
  OTHER_STAFF,
  STAFF,
} from './pushTestContext';

describe('activation', () => {
  test('a partial snapshot keeps its values and gains those that a receipt needs', () => {
    const {pushBatch, plant, parties, getRental} = createPushTestContext();
    const handover = buildHandover(parties);
    const rental = {
      ...handover.rental,
      placement: 'Lobby',
      outSignature: buildSignature({snapshot: {customerName: 'As displayed'}}),
    };
    pushBatch(createRentalItems({...handover, rental}));
    const snapshot = getRental(rental.id).outSignature?.snapshot;
    expect(snapshot?.placement).toBeUndefined();
    expect(snapshot).toMatchObject({
      customerName: 'As displayed',
      plantCode: plant.code,
      speciesName: 'Ficus',
      dailyRate: rental.dailyRate,
    });
  });

  test('a draft needs only plantId, and its activation bypasses last write wins', () => {
    const {pushBatch, plant, parties, getPlant, getRental} =
      createPushTestContext();
    const handover = buildHandover(parties);
    const {id} = handover.rental;
    expect(
      pushBatch(
        [
          createUpsertItem('rentals', {
            id,
            plantId: plant.id,
            updatedAt: CURRENT_TIME,
          }),
        ],
        ADMIN,
      ),
    ).toEqual(['ok']);
    expect(getPlant().status).toBe('available');
    expect(pushBatch(createRentalItems(handover))).toEqual(['ok', 'ok']);
    expect(getPlant()).toMatchObject({
      status: 'rented',
      rentalCount: 1,
      currentRentalId: id,
      updatedAt: plant.updatedAt,
    });
    expect(getRental(id)).toMatchObject({
      state: 'active',
      lenderUserId: STAFF.userId,
      outSignature: {
        snapshot: {
          plantCode: plant.code,
          speciesName: 'Ficus',
          customerName: 'Harbour Hotel',
          potRating: 'intact',
          currency: 'EUR',
        },
      },
    });
  });

  test('each missing item refuses the activation', () => {
    const {pushBatch, store, parties} = createPushTestContext();
    const omissions: Partial<Rental>[] = [
      {customerId: undefined},
      {startDate: undefined},
      {plannedReturnDate: undefined},
      {plannedReturnDate: '2026-02-28'},
      {dailyRate: undefined},
      {outPhotoIds: []},
      {outConditionId: undefined},
      {outSignature: undefined},
      {outSignature: buildSignature({signerName: ' '})},
      {outSignature: buildSignature({svgPath: 'M1 1'})},
      {state: 'returned'},
    ];
    for (const omission of omissions) {
      expect(
        pushBatch(
          createRentalItems(buildHandover({...parties, ...omission})),
        )[1],
      ).toBe('missing_documentation');
    }
    expect(store.listDocuments('rentals')).toEqual([]);
  });

  test('the condition entry must exist and describe this plant', () => {
    const {pushBatch, species, parties} = createPushTestContext();
    const {rental, condition} = buildHandover(parties);
    const otherPlant = buildPlant({speciesId: species.id});
    expect(
      pushBatch([
        createUpsertItem('plants', otherPlant),
        createUpsertItem('rentals', rental),
      ]),
    ).toEqual(['ok', 'missing_reference']);
    expect(
      pushBatch(
        createRentalItems({
          rental,
          condition: {...condition, plantId: otherPlant.id},
        }),
      )[1],
    ).toBe('missing_documentation');
  });

  test('only plannedReturnDate and placement change after signing', () => {
    const {pushBatch, rental, getRental, getPlant, getLastAuditEvent} =
      createActiveRentalContext();
    const signed = getRental(rental.id);
    const changes = {plannedReturnDate: '2026-05-01', placement: 'Lobby'};
    expect(
      pushBatch([
        createEditItem(rental, {
          ...changes,
          dailyRate: '0.01',
          customerId: randomUUID(),
          outPhotoIds: [],
          outSignature: buildSignature({signerName: 'Forged'}),
        }),
      ]),
    ).toEqual(['ok']);
    expect(getRental(rental.id)).toEqual({
      ...signed,
      ...changes,
      updatedAt: CURRENT_TIME,
      serverUpdatedAt: expect.any(String),
    });
    expect(getLastAuditEvent()?.previousValues).toEqual({
      plannedReturnDate: '2026-03-31',
      placement: null,
    });
    expect(
      pushBatch([
        createUpsertItem('rentals', rental),
        createEditItem(rental, {plannedReturnDate: '2026-02-01'}),
      ]),
    ).toEqual(['stale_write', 'validation_failed']);
    expect(getPlant().rentalCount).toBe(1);
  });

  test('a second handover of one draft loses, and the audit log keeps its signature', () => {
    const {pushBatch, rental, parties, getRental, getLastAuditEvent} =
      createActiveRentalContext();
    const second = buildHandover({...parties, id: rental.id});
    expect(pushBatch(createRentalItems(second), OTHER_STAFF)).toEqual([
      'ok',
      'plant_already_rented',
    ]);
    expect(getRental(rental.id).outConditionId).toBe(rental.outConditionId);
    expect(getLastAuditEvent()?.newValues?.outSignature).toEqual(
      second.rental.outSignature,
    );
  });

  test('states move forward only, and a signed rental and its condition cannot be deleted', () => {
    const {pushBatch, rental, condition, getRental} =
      createActiveRentalContext();
    expect(
      pushBatch(
        [
          createEditItem(rental, {state: 'draft'}),
          createEditItem(rental, {state: 'cancelled'}),
          createDeleteItem('rentals', rental.id),
          createDeleteItem('conditionEntries', condition.id),
        ],
        ADMIN,
      ),
    ).toEqual([...Array(3).fill('invalid_transition'), 'in_use']);
    pushBatch(createRentalItems(buildReturn(rental)));
    expect(
      pushBatch([
        createEditItem(rental, {}),
        createUpsertItem('rentals', rental),
      ]),
    ).toEqual(['invalid_transition', 'stale_write']);
    expect(getRental(rental.id).state).toBe('returned');
  });
});

describe('rejected activation', () => {
  test('a plant in care, a retired plant and a cancelled draft each reject it and keep the evidence', () => {
    for (const cause of ['inCare', 'retired', 'cancelled'] as const) {
      const {pushBatch, plant, parties, getRental, getPlant} =
        createPushTestContext();
      const handover = buildHandover(parties);
      const {id, outSignature, outPhotoIds} = handover.rental;
      const itemsByCause = {
        inCare: createUpsertItem(
          'careEntries',
          buildCareEntry({plantId: plant.id, inCare: true}),
        ),
        retired: createUpsertItem('plants', {...plant, status: 'retired'}),
        cancelled: createUpsertItem(
          'rentals',
          buildDraftRental({id, plantId: plant.id, state: 'cancelled'}),
        ),
      };
      pushBatch([itemsByCause[cause]], ADMIN);
      expect(pushBatch(createRentalItems(handover))).toEqual([
        'ok',
        'plant_not_available',
      ]);
      expect(getRental(id)).toMatchObject({
        state: 'draft',
        conflictReason: 'plant_not_available',
        outSignature,
        outPhotoIds,
      });
      expect(getPlant().rentalCount).toBe(0);
    }
  });

  test('later care and a return are kept and do not change the plant', () => {
    const {pushBatch, rental, parties, getRental, getPlant} =
      createActiveRentalContext();
    const rejected = buildHandover(parties);
    const rejectedReturn = buildReturn(rejected.rental);
    pushBatch([rejected, buildReturn(rental)].flatMap(createRentalItems));
    const expectedPlant = getPlant();
    const entry = buildCareEntry({
      plantId: rental.plantId,
      rentalId: rejected.rental.id,
      inCare: true,
      capturedAt: CURRENT_TIME,
    });
    expect(
      pushBatch([
        createUpsertItem('careEntries', entry),
        createEditItem(rejected.rental, {placement: 'Lobby'}),
        ...createRentalItems(rejectedReturn),
      ]),
    ).toEqual(['ok', 'plant_already_rented', 'ok', 'plant_already_rented']);
    expect(getRental(rejected.rental.id)).toMatchObject({
      state: 'draft',
      placement: 'Lobby',
      returnSignature: rejectedReturn.rental.returnSignature,
    });
    expect(getPlant()).toEqual(expectedPlant);
  });

  test('no draft edit, deletion or cancellation removes the signature', () => {
    const {pushBatch, parties, getRental} = createActiveRentalContext();
    const rejected = buildHandover(parties);
    const {id, outSignature} = rejected.rental;
    const emptyDraft = buildDraftRental({id, plantId: parties.plantId});
    pushBatch(createRentalItems(rejected));
    expect(
      pushBatch(
        [
          createEditItem(emptyDraft, {}),
          createDeleteItem('rentals', id),
          createEditItem(emptyDraft, {state: 'cancelled'}),
        ],
        OTHER_STAFF,
      ),
    ).toEqual(['ok', 'invalid_transition', 'forbidden']);
    expect(
      pushBatch([
        createEditItem(emptyDraft, {state: 'cancelled'}),
        createUpsertItem('rentals', rejected.rental),
      ]),
    ).toEqual(['ok', 'stale_write']);
    expect(getRental(id)).toMatchObject({
      state: 'cancelled',
      conflictReason: undefined,
      outSignature,
    });

    const lateReturn = buildReturn(rejected.rental, {dailyRate: '0.01'});
    pushBatch(createRentalItems(lateReturn));
    expect(getRental(id)).toMatchObject({
      state: 'draft',
      dailyRate: '2.50',
      returnSignature: lateReturn.rental.returnSignature,
    });
  });
});
