import {createSearchKey, createSortKey} from '@frondlet/core/text';
import type {
  RentalSummary,
  ResidentCollections,
} from '../../../services/documents/documents.types';
import {listSpeciesNames} from '../../species/utils/species.utils';

const ID_PREFIX_LENGTH = 7;

/** The collections that hold a rental's display names. A sort by date needs none. */
export type RentalReferences = Partial<
  Pick<ResidentCollections, 'plants' | 'species' | 'customers' | 'users'>
>;

/** Both keys are empty for a missing document. */
interface NameKeys {
  sortKey: string;
  searchKey: string;
}

/** A rental with its names resolved, so that a sort or a search needs no map lookup. */
export interface IndexedRental {
  rental: RentalSummary;
  /** The id's leading digits, which break a tie faster than the string. */
  idPrefix: number;
  searchKey: string;
  sortKeys: Record<
    'plantCode' | 'speciesName' | 'customerName' | 'lenderName',
    string
  >;
}

/** The first of `names` is the one to sort by. */
function createNameKeys(...names: (string | undefined)[]): NameKeys {
  return {
    sortKey: createSortKey(names[0] ?? ''),
    searchKey: createSearchKey(names.join(' ')),
  };
}

function memoizeById<Document, Value>(
  documents: ReadonlyMap<string, Document> | undefined,
  computeValue: (document?: Document) => Value,
): (docId?: string) => Value {
  const values = new Map<string, Value>();
  return (docId = '') => {
    let value = values.get(docId);
    if (!value) {
      value = computeValue(documents?.get(docId));
      values.set(docId, value);
    }
    return value;
  };
}

function createRentalResolver({
  plants,
  species,
  customers,
  users,
}: RentalReferences): (rental: RentalSummary) => IndexedRental {
  const getSpeciesName = memoizeById(species, document =>
    createNameKeys(...(document ? listSpeciesNames(document) : [])),
  );
  const getCustomerName = memoizeById(customers, customer =>
    createNameKeys(customer?.name),
  );
  const getLenderName = memoizeById(users, user =>
    createNameKeys(user?.displayName),
  );
  const getPlantNames = memoizeById(plants, plant => ({
    plantCode: createNameKeys(plant?.code),
    speciesName: getSpeciesName(plant?.speciesId),
  }));
  return rental => {
    const {plantCode, speciesName} = getPlantNames(rental.plantId);
    const customerName = getCustomerName(rental.customerId);
    const lenderName = getLenderName(rental.lenderUserId);
    return {
      rental,
      idPrefix: parseInt(rental.id.slice(0, ID_PREFIX_LENGTH), 16),
      searchKey: [
        plantCode.searchKey,
        speciesName.searchKey,
        customerName.searchKey,
        lenderName.searchKey,
      ].join(' '),
      sortKeys: {
        plantCode: plantCode.sortKey,
        speciesName: speciesName.sortKey,
        customerName: customerName.sortKey,
        lenderName: lenderName.sortKey,
      },
    };
  };
}

function hasNameChanges(
  previous: RentalReferences,
  next: RentalReferences,
): boolean {
  return (
    previous.species !== next.species ||
    previous.customers !== next.customers ||
    previous.users !== next.users ||
    previous.plants?.size !== next.plants?.size ||
    [...(next.plants?.values() ?? [])].some(({id, code, speciesId}) => {
      const previousPlant = previous.plants?.get(id);
      return (
        previousPlant?.code !== code || previousPlant.speciesId !== speciesId
      );
    })
  );
}

/** Resolves only the rentals that changed since the last call, unless a name may have changed. */
export class RentalIndex {
  private references: RentalReferences = {};
  private rows = new WeakMap<RentalSummary, IndexedRental>();

  getRows(
    rentals: readonly RentalSummary[],
    references: RentalReferences,
  ): IndexedRental[] {
    if (hasNameChanges(this.references, references)) {
      this.rows = new WeakMap();
    }
    this.references = references;
    const resolveRental = createRentalResolver(references);
    return rentals.map(rental => {
      let row = this.rows.get(rental);
      if (!row) {
        row = resolveRental(rental);
        this.rows.set(rental, row);
      }
      return row;
    });
  }
}
