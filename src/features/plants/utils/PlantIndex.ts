import type {Plant} from '@frondlet/core/documents';
import {createSearchKey, createSortKey} from '@frondlet/core/text';

export interface PlantIndexEntry {
  plant: Plant;
  /** Unique: the code's sort key, then the id. */
  sortKey: string;
  searchKey: string;
}

function createEntry(plant: Plant): PlantIndexEntry {
  return {
    plant,
    sortKey: `${createSortKey(plant.code)}\0${plant.id}`,
    searchKey: createSearchKey(plant.code),
  };
}

function mergeEntries(
  leftEntries: readonly PlantIndexEntry[],
  rightEntries: readonly PlantIndexEntry[],
): PlantIndexEntry[] {
  const mergedEntries: PlantIndexEntry[] = [];
  let rightIndex = 0;
  let rightEntry = rightEntries[0];
  leftEntries.forEach(leftEntry => {
    while (rightEntry && rightEntry.sortKey < leftEntry.sortKey) {
      mergedEntries.push(rightEntry);
      rightIndex += 1;
      rightEntry = rightEntries[rightIndex];
    }
    mergedEntries.push(leftEntry);
  });
  return mergedEntries.concat(rightEntries.slice(rightIndex));
}

/** Keeps plants in natural order of their codes, and sorts only those that changed since the last call. */
export class PlantIndex {
  private plants: ReadonlyMap<string, Plant> = new Map();
  private entries: readonly PlantIndexEntry[] = [];

  getEntries(plants: ReadonlyMap<string, Plant>): readonly PlantIndexEntry[] {
    if (plants !== this.plants) {
      const changedEntries: PlantIndexEntry[] = [];
      plants.forEach((plant, plantId) => {
        if (this.plants.get(plantId) !== plant) {
          changedEntries.push(createEntry(plant));
        }
      });
      this.entries = mergeEntries(
        this.entries.filter(({plant}) => plants.get(plant.id) === plant),
        changedEntries.sort((left, right) =>
          left.sortKey < right.sortKey ? -1 : 1,
        ),
      );
      this.plants = plants;
    }
    return this.entries;
  }
}
