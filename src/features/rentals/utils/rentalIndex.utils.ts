import {compareKeys, createSearchKey} from '@frondlet/core/text';
import type {
  RentalSummary,
  ResidentCollections,
} from '../../../services/documents/documents.types';
import {
  createColumn,
  mapColumn,
  reduceColumn,
  type Column,
} from '../../../shared/utils/column.utils';
import {sortNearlySortedItems} from '../../../shared/utils/sort.utils';
import {listSpeciesNames} from '../../species/utils/species.utils';

// 32 bits of an id and 21 bits of a row index fit one double.
const ID_PREFIX_LENGTH = 8;
const MAX_ROW_COUNT = 2 ** 21;

/** The collections that hold a rental's display names. A sort by date needs none. */
export type RentalReferences = Partial<
  Pick<ResidentCollections, 'plants' | 'species' | 'customers' | 'users'>
>;

/** Rentals with their names resolved. A row index refers to `rentals` and to each column. */
export interface RentalIndex {
  rentals: readonly RentalSummary[];
  /** Ascending by id, which breaks the ties of every sort. */
  rowIndexes: readonly number[];
  speciesIds: Column<string>;
  /** A missing document has an empty name. */
  names: Record<
    'plantCode' | 'speciesName' | 'customerName' | 'lenderName',
    Column<string>
  >;
  searchKeys: Record<
    'plant' | 'species' | 'customer' | 'lender',
    Column<string>
  >;
}

/** A native sort by the ids' leading digits leaves the comparator about one call per row. */
function sortRowsById(rentals: readonly RentalSummary[]): number[] {
  const prefixes = rentals.map(
    ({id}) => parseInt(id.slice(0, ID_PREFIX_LENGTH), 16) || 0,
  );
  const packedRows = new Float64Array(
    prefixes.map((prefix, rowIndex) => prefix * MAX_ROW_COUNT + rowIndex),
  ).sort();
  return sortNearlySortedItems(
    prefixes.map((_prefix, index) =>
      Math.trunc(packedRows[index]! % MAX_ROW_COUNT),
    ),
    (left, right) =>
      prefixes[left]! - prefixes[right]! ||
      compareKeys(rentals[left]!.id, rentals[right]!.id),
  );
}

export function createRentalIndex(
  rentals: readonly RentalSummary[],
  {plants, species, customers, users}: RentalReferences,
): RentalIndex {
  const plantColumn = mapColumn(
    createColumn(rentals, rental => rental.plantId),
    plantId => plants?.get(plantId),
  );
  const speciesIds = reduceColumn(plantColumn, plant => plant?.speciesId ?? '');
  const speciesColumn = mapColumn(speciesIds, speciesId =>
    species?.get(speciesId),
  );
  const names = {
    plantCode: mapColumn(plantColumn, plant => plant?.code ?? ''),
    speciesName: mapColumn(
      speciesColumn,
      document => document?.commonName ?? '',
    ),
    customerName: mapColumn(
      createColumn(rentals, rental => rental.customerId ?? ''),
      customerId => customers?.get(customerId)?.name ?? '',
    ),
    lenderName: mapColumn(
      createColumn(rentals, rental => rental.lenderUserId),
      userId => users?.get(userId)?.displayName ?? '',
    ),
  };
  return {
    rentals,
    rowIndexes: sortRowsById(rentals),
    speciesIds,
    names,
    searchKeys: {
      plant: mapColumn(names.plantCode, createSearchKey),
      species: mapColumn(speciesColumn, document =>
        createSearchKey(document ? listSpeciesNames(document).join(' ') : ''),
      ),
      customer: mapColumn(names.customerName, createSearchKey),
      lender: mapColumn(names.lenderName, createSearchKey),
    },
  };
}
