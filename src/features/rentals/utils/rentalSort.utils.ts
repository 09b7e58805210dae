import {getEffectiveReturnDate} from '@frondlet/core/rentals';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {
  RentalSummary,
  ResidentCollections,
} from '../../../services/documents/documents.types';
import {groupItems} from '../../../shared/utils/group.utils';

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

/** The collections that hold a rental's display names. A sort by date needs none. */
export type RentalReferences = Partial<
  Pick<ResidentCollections, 'plants' | 'species' | 'customers' | 'users'>
>;

function getSortValue(
  rental: RentalSummary,
  key: RentalSortKey,
  references: RentalReferences,
): string | undefined {
  switch (key) {
    case 'startDate':
      return rental.startDate;
    case 'returnDate':
      return getEffectiveReturnDate(rental);
    case 'lenderName':
      return references.users?.get(rental.lenderUserId)?.displayName;
    case 'customerName':
      return references.customers?.get(rental.customerId ?? '')?.name;
    case 'plantCode':
      return references.plants?.get(rental.plantId)?.code;
    case 'speciesName':
      return references.species?.get(
        references.plants?.get(rental.plantId)?.speciesId ?? '',
      )?.commonName;
  }
}

/** Returns a sorted copy. Missing values come last in both orders; ties are ordered by id, in the same order. */
export function sortRentals<Row extends RentalSummary>(
  rentals: readonly Row[],
  {key, order}: RentalSort,
  references: RentalReferences = {},
): Row[] {
  const direction = order === 'asc' ? 1 : -1;
  const sortKeysByValue = new Map<string, string>();

  function getSortKey(rental: Row): string {
    const value = getSortValue(rental, key, references) ?? '';
    let sortKey = sortKeysByValue.get(value);
    if (sortKey === undefined) {
      sortKey = createSortKey(value);
      sortKeysByValue.set(value, sortKey);
    }
    return sortKey;
  }

  // Many rentals share each value, so sorting groups needs far fewer comparisons.
  return groupItems(rentals, getSortKey)
    .map(group => ({group, sortKey: getSortKey(group[0])}))
    .sort(
      (left, right) =>
        Number(!left.sortKey) - Number(!right.sortKey) ||
        direction * compareKeys(left.sortKey, right.sortKey),
    )
    .flatMap(({group}) =>
      group.sort((left, right) =>
        left.id < right.id ? -direction : direction,
      ),
    );
}
