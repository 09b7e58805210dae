import {getEffectiveReturnDate} from '@frondlet/core/rentals';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {groupBySortKey} from '../../../shared/utils/group.utils';
import {
  RentalIndex,
  type IndexedRental,
  type RentalReferences,
} from './RentalIndex';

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

function getSortKey(row: IndexedRental, key: RentalSortKey): string {
  switch (key) {
    case 'startDate':
      return row.rental.startDate ?? '';
    case 'returnDate':
      return getEffectiveReturnDate(row.rental) ?? '';
    default:
      return row.sortKeys[key];
  }
}

/** Returns a sorted copy. Missing values come last in both orders; ties are ordered by id, in the same order. */
export function sortIndexedRentals(
  rows: readonly IndexedRental[],
  {key, order}: RentalSort,
): IndexedRental[] {
  const groups = groupBySortKey(rows, row => getSortKey(row, key));
  groups.forEach(group =>
    group.sort(
      (left, right) =>
        left.idPrefix - right.idPrefix ||
        (left.rental.id < right.rental.id ? -1 : 1),
    ),
  );
  if (order === 'desc') {
    return groups.flat().reverse();
  }
  const [firstGroup, ...otherGroups] = groups;
  return firstGroup && getSortKey(firstGroup[0], key) === ''
    ? [...otherGroups, firstGroup].flat()
    : groups.flat();
}

/** sortIndexedRentals for a list that is sorted once. */
export function sortRentals(
  rentals: readonly RentalSummary[],
  sort: RentalSort,
  references: RentalReferences = {},
): RentalSummary[] {
  return sortIndexedRentals(
    new RentalIndex().getRows(rentals, references),
    sort,
  ).map(row => row.rental);
}
