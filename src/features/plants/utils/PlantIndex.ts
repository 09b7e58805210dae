import type {Plant} from '@frondlet/core/documents';
import {createSearchKey, createSortKey} from '@frondlet/core/text';
import type {ResidentCollections} from '../../../services/documents/documents.types';
import {
  mergeSortedItems,
  sortNearlySortedItems,
} from '../../../shared/utils/sort.utils';

export type PlantCollections = Pick<
  ResidentCollections,
  'plants' | 'species' | 'customers' | 'openRentals'
>;

/**
 * One object for all plants of a species or customer. A search sets `isMatch`
 * once per term, which spares it three map lookups per plant.
 */
export interface PlantGroup {
  isMatch: boolean;
}

export interface PlantIndexEntry {
  plant: Plant;
  sortKey: string;
  searchKey: string;
  speciesGroup: PlantGroup;
  /** Absent while the plant has no active rental on this device. */
  customerGroup: PlantGroup | undefined;
}

type KeyedPlant = Pick<PlantIndexEntry, 'plant' | 'sortKey'>;

function compareEntries(left: KeyedPlant, right: KeyedPlant): number {
  if (left.sortKey < right.sortKey) {
    return -1;
  }
  return left.sortKey === right.sortKey && left.plant.id < right.plant.id
    ? -1
    : 1;
}

/** Keeps plants in natural order of their codes, and sorts only those that changed since the last call. */
export class PlantIndex {
  private plants: PlantCollections['plants'] = new Map();
  private openRentals: PlantCollections['openRentals'] = new Map();
  private entries: readonly PlantIndexEntry[] = [];
  private readonly groups = new Map<string, PlantGroup>();

  /** `docId` is the id of a species or customer. */
  getGroup(docId: string): PlantGroup {
    let group = this.groups.get(docId);
    if (!group) {
      group = {isMatch: false};
      this.groups.set(docId, group);
    }
    return group;
  }

  getEntries({
    plants,
    openRentals,
  }: PlantCollections): readonly PlantIndexEntry[] {
    if (openRentals !== this.openRentals) {
      this.openRentals = openRentals;
      // A rental can arrive after its plant; once active, its customer is immutable.
      this.entries.forEach(entry => {
        entry.customerGroup ??= this.findCustomerGroup(entry.plant);
      });
    }
    if (plants !== this.plants) {
      this.updateEntries(plants);
    }
    return this.entries;
  }

  private findCustomerGroup({currentRentalId}: Plant): PlantGroup | undefined {
    const rental = currentRentalId && this.openRentals.get(currentRentalId);
    return rental && rental.state === 'active' && rental.customerId
      ? this.getGroup(rental.customerId)
      : undefined;
  }

  private updateEntries(plants: PlantCollections['plants']): void {
    const changedPlants: KeyedPlant[] = [];
    plants.forEach((plant, plantId) => {
      if (this.plants.get(plantId) !== plant) {
        changedPlants.push({plant, sortKey: createSortKey(plant.code)});
      }
    });
    // Entries that are allocated in list order are adjacent in memory, which makes a search several times faster.
    const changedEntries = sortNearlySortedItems(
      changedPlants,
      compareEntries,
    ).map(({plant, sortKey}) => ({
      plant,
      sortKey,
      searchKey: createSearchKey(plant.code),
      speciesGroup: this.getGroup(plant.speciesId),
      customerGroup: this.findCustomerGroup(plant),
    }));
    const retainedEntries = this.entries.filter(
      ({plant}) => plants.get(plant.id) === plant,
    );
    this.entries = mergeSortedItems(
      retainedEntries,
      changedEntries,
      compareEntries,
    );
    this.plants = plants;
  }
}
