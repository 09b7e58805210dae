import {describe, test} from 'node:test';
import type {Rental} from '@frondlet/core/documents';
import {expect} from 'expect';
import {
  buildHandover,
  buildReturn,
  buildSignature,
  createRentalItems,
} from '../support/documents';
import {
  createActiveRentalContext,
  createEditItem,
  CURRENT_TIME,
  OTHER_STAFF,
  STAFF,
} from './pushTestContext';

describe('return', () => {
  test('a return bypasses last write wins, writes only its own fields and computes amountDue', () => {
    const {pushBatch, rental, getRental, getPlant} =
      createActiveRentalContext();
    pushBatch([createEditItem(rental, {plannedReturnDate: '2026-05-01'})]);
    expect(
      pushBatch(
        createRentalItems(
          buildReturn(rental, {dailyRate: '0.01', amountDue: '0.10'}),
        ),
        OTHER_STAFF,
      ),
    ).toEqual(['ok', 'ok']);
    expect(getRental(rental.id)).toMatchObject({
      state: 'returned',
      amountDue: '25.00',
      plannedReturnDate: '2026-05-01',
      lenderUserId: STAFF.userId,
      returnUserId: OTHER_STAFF.userId,
      returnSignature: {snapshot: {amountDue: '25.00'}},
    });
    expect(getPlant()).toMatchObject({
      status: 'available',
      rentalCount: 1,
      currentRentalId: undefined,
    });
  });

  test("returnDate defaults to the date of returnedAt in the organisation's zone, and at least startDate", () => {
    for (const [returnedAt, returnDate, amountDue] of [
      ['2026-03-09T23:30:00.000Z', '2026-03-10', '25.00'],
      ['2026-02-27T10:00:00.000Z', '2026-03-01', '2.50'],
    ]) {
      const {pushBatch, rental, getRental} = createActiveRentalContext();
      pushBatch(
        createRentalItems(
          buildReturn(rental, {returnedAt, returnDate: undefined}),
        ),
      );
      expect(getRental(rental.id)).toMatchObject({returnDate, amountDue});
    }
  });

  test('a return from a clock that is a year ahead does not block the next rental', () => {
    const {pushBatch, rental, parties} = createActiveRentalContext();
    pushBatch(
      createRentalItems(
        buildReturn(rental, {returnedAt: '2027-06-01T12:00:00.000Z'}),
      ),
    );
    const outcomes = [
      '2026-05-01T12:00:00.000Z',
      '2027-05-01T12:00:00.000Z',
      CURRENT_TIME,
    ].map(
      signedAt =>
        pushBatch(createRentalItems(buildHandover({...parties, signedAt})))[1],
    );
    expect(outcomes).toEqual([
      'plant_already_rented',
      'plant_already_rented',
      'ok',
    ]);
  });

  test('each missing item refuses the return', () => {
    const {pushBatch, rental, getPlant} = createActiveRentalContext();
    const omissions: Partial<Rental>[] = [
      {returnDate: '2026-02-28'},
      {returnPhotoIds: []},
      {returnConditionId: undefined},
      {returnConditionId: rental.outConditionId},
      {returnSignature: undefined},
      {returnSignature: buildSignature({signerName: ''})},
      {returnSignature: buildSignature({svgPath: ''})},
    ];
    for (const omission of omissions) {
      expect(
        pushBatch(createRentalItems(buildReturn(rental, omission)))[1],
      ).toBe('missing_documentation');
    }
    expect(getPlant().status).toBe('rented');
  });

  test('the same return under a new item id succeeds and does not free a plant that is rented again', () => {
    const {pushBatch, rental, parties, getPlant} = createActiveRentalContext();
    const signedReturn = buildReturn(rental);
    pushBatch(
      [
        signedReturn,
        buildHandover({...parties, signedAt: signedReturn.rental.returnedAt}),
      ].flatMap(createRentalItems),
    );
    expect(pushBatch(createRentalItems(signedReturn))).toEqual(['ok', 'ok']);
    expect(getPlant()).toMatchObject({status: 'rented', rentalCount: 2});
  });
});
