import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {formatClockValue, parseClockValue} from '@frondlet/core/sync';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  buildCareEntry,
  buildDraftRental,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {
  createPushTestContext,
  CURRENT_TIME,
  getAprilTime,
  STAFF,
} from './pushTestContext';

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
