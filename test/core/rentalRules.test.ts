import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {addCalendarDays} from '@frondlet/core/dates';
import {convertToMoney} from '@frondlet/core/money';
import {
  computeAmountDue,
  isRentalOverdue,
  listMissingDocumentation,
} from '@frondlet/core/rentals';

const signature = {signerName: 'Ada Byron', svgPath: 'M10 10L20 20'};
const documentedRental = {
  customerId: 'customer',
  startDate: '2027-03-01',
  plannedReturnDate: '2027-03-01',
  dailyRate: '0.00',
  outPhotoIds: ['photo'],
  outConditionId: 'condition',
  outSignature: signature,
};

test('computeAmountDue returns 25.00 for dailyRate=2.50 over 10 days', () => {
  expect(computeAmountDue('2.50', '2027-03-01', '2027-03-10')).toBe('25.00');
});

test('computeAmountDue counts both days and at least one, for any rate and range', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      fc.nat(4_000),
      fc.integer({min: -5, max: 4_000}),
      (rateHundredths, startOffset, dayOffset) => {
        const startDate = addCalendarDays('2020-01-01', startOffset);
        const returnDate = addCalendarDays(startDate, dayOffset);
        expect(
          computeAmountDue(
            convertToMoney(rateHundredths),
            startDate,
            returnDate,
          ),
        ).toBe(convertToMoney(rateHundredths * Math.max(1, dayOffset + 1)));
      },
    ),
    {seed: 1},
  );
});

test('isRentalOverdue is true only for an active rental after plannedReturnDate', () => {
  const rental = {state: 'active', plannedReturnDate: '2027-03-10'};
  expect(isRentalOverdue(rental, '2027-03-10')).toBe(false);
  expect(isRentalOverdue(rental, '2027-03-11')).toBe(true);
  expect(isRentalOverdue({...rental, state: 'returned'}, '2027-03-11')).toBe(
    false,
  );
});

for (const [overrides, expectedItems] of [
  [{}, []],
  [{customerId: undefined}, ['customer']],
  [{startDate: undefined}, ['startDate']],
  [{plannedReturnDate: '2027-02-28'}, ['plannedReturnDate']],
  [{dailyRate: undefined}, ['dailyRate']],
  [{outPhotoIds: []}, ['photo']],
  [{outConditionId: undefined}, ['condition']],
  [{outSignature: {...signature, signerName: ' '}}, ['signerName']],
  [{outSignature: {...signature, svgPath: 'M10 10'}}, ['signature']],
  [{outSignature: undefined}, ['signerName', 'signature']],
]) {
  test(`listMissingDocumentation returns [${expectedItems}] for side=out`, () => {
    expect(
      listMissingDocumentation({...documentedRental, ...overrides}, 'out'),
    ).toEqual(expectedItems);
  });
}

test('listMissingDocumentation ignores handover documentation for side=return', () => {
  expect(listMissingDocumentation(documentedRental, 'return')).toEqual([
    'returnDate',
    'photo',
    'condition',
    'signerName',
    'signature',
  ]);
});
