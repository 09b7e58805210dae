import type {Plant, PlantStatus} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {ResidentCollections} from '../../../services/documents/documents.types';
import {
  createTextMatcher,
  splitSearchTerms,
  type TextMatcher,
} from '../../../shared/utils/textIndex.utils';
import type {PlantIndex, PlantIndexEntry} from './PlantIndex';

export const PLANT_SORT_KEYS = ['code', 'speciesName', 'rentalCount'] as const;
export type PlantSortKey = (typeof PLANT_SORT_KEYS)[number];

export type PlantCollections = Pick<
  ResidentCollections,
  'plants' | 'species' | 'customers' | 'openRentals'
>;

export interface PlantQuery {
  /** Every word must occur in the code, the species' names or the current customer's name. */
  search?: string;
  status?: PlantStatus;
  speciesId?: string;
  sort?: PlantSortKey;
  order?: 'asc' | 'desc';
}

const matchesSpecies = createTextMatcher(
  (species: {commonName: string; botanicalName?: string}) => [
    species.commonName,
    species.botanicalName,
  ],
);
const matchesCustomer = createTextMatcher(({name}: {name: string}) => [name]);

function findMatchingIds<Document extends object>(
  documents: ReadonlyMap<string, Document>,
  matchesTerm: TextMatcher<Document>,
  term: string,
): Set<string | undefined> {
  const matchingIds = new Set<string | undefined>();
  documents.forEach((document, docId) => {
    if (matchesTerm(document, term)) {
      matchingIds.add(docId);
    }
  });
  return matchingIds;
}

function filterByTerm(
  entries: readonly PlantIndexEntry[],
  {species, customers, openRentals}: PlantCollections,
  term: string,
): PlantIndexEntry[] {
  const speciesIds = findMatchingIds(species, matchesSpecies, term);
  const customerIds = findMatchingIds(customers, matchesCustomer, term);
  const hasSpecies = speciesIds.size > 0;
  const hasCustomers = customerIds.size > 0;
  return entries.filter(
    ({plant, searchKey}) =>
      (hasSpecies && speciesIds.has(plant.speciesId)) ||
      searchKey.includes(term) ||
      (hasCustomers &&
        plant.currentRentalId !== undefined &&
        customerIds.has(openRentals.get(plant.currentRentalId)?.customerId)),
  );
}

/** A stable sort in linear time, for keys with few distinct values. */
function sortByBucket<Key extends string | number>(
  plants: readonly Plant[],
  getKey: (plant: Plant) => Key,
): Plant[] {
  const buckets = new Map<Key, Plant[]>();
  plants.forEach(plant => {
    const key = getKey(plant);
    const bucket = buckets.get(key);
    if (bucket) {
      bucket.push(plant);
    } else {
      buckets.set(key, [plant]);
    }
  });
  return [...buckets]
    .sort(([leftKey], [rightKey]) => compareKeys(leftKey, rightKey))
    .flatMap(([, bucket]) => bucket);
}

function sortPlants(
  plantsInCodeOrder: Plant[],
  {species}: PlantCollections,
  sort: PlantSortKey,
): Plant[] {
  if (sort === 'code') {
    return plantsInCodeOrder;
  }
  if (sort === 'rentalCount') {
    return sortByBucket(plantsInCodeOrder, plant => plant.rentalCount);
  }
  const speciesKeys = new Map(
    [...species].map(([id, {commonName}]) => [id, createSortKey(commonName)]),
  );
  return sortByBucket(
    plantsInCodeOrder,
    plant => speciesKeys.get(plant.speciesId) ?? '',
  );
}

/** Orders by `sort`, then code, then id. `desc` is the exact reverse of `asc`. */
export function queryPlants(
  index: PlantIndex,
  collections: PlantCollections,
  {search = '', status, speciesId, sort = 'code', order}: PlantQuery,
): Plant[] {
  let entries = index.getEntries(collections.plants);
  if (speciesId) {
    entries = entries.filter(({plant}) => plant.speciesId === speciesId);
  }
  if (status) {
    entries = entries.filter(({plant}) => plant.status === status);
  }
  for (const term of splitSearchTerms(search)) {
    entries = filterByTerm(entries, collections, term);
  }
  const plants = sortPlants(
    entries.map(({plant}) => plant),
    collections,
    sort,
  );
  return order === 'desc' ? plants.reverse() : plants;
}

export function countPlantsByStatus(
  plants: ReadonlyMap<string, Plant>,
): Record<PlantStatus, number> {
  const counts = {available: 0, rented: 0, inCare: 0, retired: 0};
  plants.forEach(({status}) => {
    counts[status] += 1;
  });
  return counts;
}
