import {getEffectiveReturnDate} from '@frondlet/core/rentals';
import {createSortKey} from '@frondlet/core/text';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {
  createColumn,
  getColumnValue,
  groupBySortKey,
  mapColumn,
  type Column,
} from '../../../shared/utils/column.utils';
import {
  createRentalIndex,
  type RentalIndex,
  type RentalReferences,
} from './rentalIndex.utils';

/** Named as the `sort` values of GET /reports/rentals. */
export const RENTAL_SORT_KEYS = [
  'startDate',
  'returnDate',
  'lenderName',
  'speciesName',
  'customerName',
  'plantCode',
] as const;
export type RentalSortKey = (typeof RENTAL_SORT_KEYS)[number];

export interface RentalSort {
  key: RentalSortKey;
  order: 'asc' | 'desc';
}

function createSortColumn(
  {rentals, names}: RentalIndex,
  key: RentalSortKey,
): Column<string> {
  switch (key) {
    case 'startDate':
      return createColumn(rentals, rental => rental.startDate ?? '');
    case 'returnDate':
      return createColumn(
        rentals,
        rental => getEffectiveReturnDate(rental) ?? '',
      );
    default:
      return mapColumn(names[key], createSortKey);
  }
}

/** Returns row indexes. Missing values come last in both orders; ties are ordered by id, in the same order. */
export function sortRentalRows(
  index: RentalIndex,
  {key, order}: RentalSort,
): number[] {
  const column = createSortColumn(index, key);
  const groups = groupBySortKey(column, index.rowIndexes);
  if (order === 'desc') {
    return groups.flat().reverse();
  }
  const [firstGroup] = groups;
  return firstGroup && getColumnValue(column, firstGroup[0]) === ''
    ? groups.slice(1).flat().concat(firstGroup)
    : groups.flat();
}

/** Returns a sorted copy of a list that is sorted once. */
export function sortRentals(
  rentals: readonly RentalSummary[],
  sort: RentalSort,
  references: RentalReferences = {},
): RentalSummary[] {
  return sortRentalRows(createRentalIndex(rentals, references), sort).map(
    rowIndex => rentals[rowIndex]!,
  );
}
