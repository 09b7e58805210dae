import {compareKeys} from '@frondlet/core/text';
import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {sortRentals} from '../../src/features/rentals/utils/rentalSort.utils';
import {buildDraftRental} from '../support/documents';

const rentalArbitrary = fc
  .record({
    // Time-ordered ids share their leading digits.
    idPrefix: fc.constantFrom('00000000', '01a2b3c4', 'ffffffff'),
    id: fc.uuid(),
    startDate: fc.constantFrom(undefined, '2027-03-01', '2027-03-02'),
  })
  .map(({idPrefix, id, startDate}) => ({
    ...buildDraftRental({plantId: 'plant'}),
    id: idPrefix + id.slice(idPrefix.length),
    startDate,
  }));

test('sortRentals puts missing values last and orders ties by id', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(rentalArbitrary, {selector: rental => rental.id}),
      fc.constantFrom('asc' as const, 'desc' as const),
      (rentals, order) => {
        const direction = order === 'asc' ? 1 : -1;
        const expectedRentals = [...rentals].sort(
          (left, right) =>
            Number(!left.startDate) - Number(!right.startDate) ||
            direction *
              compareKeys(left.startDate + left.id, right.startDate + right.id),
        );
        expect(sortRentals(rentals, {key: 'startDate', order})).toEqual(
          expectedRentals,
        );
      },
    ),
    {seed: 1},
  );
});
