import {getEffectiveReturnDate} from '@frondlet/core/rentals';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {
  RentalSummary,
  ResidentCollections,
} from '../../../services/documents/documents.types';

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
export type RentalNameKey = Exclude<RentalSortKey, 'startDate' | 'returnDate'>;

export interface RentalSort {
  key: RentalSortKey;
  order: 'asc' | 'desc';
}

/** The collections that hold a rental's display names. A sort by date needs none. */
export type RentalReferences = Partial<
  Pick<ResidentCollections, 'plants' | 'species' | 'customers' | 'users'>
>;

export function getRentalName(
  rental: RentalSummary,
  key: RentalNameKey,
  {plants, species, customers, users}: RentalReferences,
): string | undefined {
  switch (key) {
    case 'lenderName':
      return users?.get(rental.lenderUserId)?.displayName;
    case 'customerName':
      return customers?.get(rental.customerId ?? '')?.name;
    case 'plantCode':
      return plants?.get(rental.plantId)?.code;
    case 'speciesName':
      return species?.get(plants?.get(rental.plantId)?.speciesId ?? '')
        ?.commonName;
  }
}

/** Returns a sorted copy. Missing values come last in both orders; ties are ordered by id, in the same order. */
export function sortRentals<Row extends RentalSummary>(
  rentals: readonly Row[],
  {key, order}: RentalSort,
  references: RentalReferences = {},
): Row[] {
  const direction = order === 'asc' ? 1 : -1;
  const sortKeysByName = new Map<string, string>();

  function getSortValue(rental: Row): string {
    if (key === 'startDate') {
      return rental.startDate ?? '';
    }
    if (key === 'returnDate') {
      return getEffectiveReturnDate(rental) ?? '';
    }
    const name = getRentalName(rental, key, references) ?? '';
    const sortKey = sortKeysByName.get(name) ?? createSortKey(name);
    sortKeysByName.set(name, sortKey);
    return sortKey;
  }

  return rentals
    .map(rental => ({rental, value: getSortValue(rental)}))
    .sort(
      (left, right) =>
        Number(!left.value) - Number(!right.value) ||
        direction *
          (compareKeys(left.value, right.value) ||
            compareKeys(left.rental.id, right.rental.id)),
    )
    .map(({rental}) => rental);
}
