import type {Customer, Plant, PlantStatus} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import {filterLongList} from '../../../shared/utils/filter.utils';
import {
  createTextMatcher,
  splitSearchTerms,
} from '../../../shared/utils/textIndex.utils';
import {matchSpecies} from '../../species/utils/species.utils';
import type {PlantCollections, PlantIndex, PlantIndexEntry} from './PlantIndex';

export const PLANT_SORT_KEYS = ['code', 'speciesName', 'rentalCount'] as const;
export type PlantSortKey = (typeof PLANT_SORT_KEYS)[number];

export interface PlantQuery {
  /** Every word must occur in the code, the species' names or the current customer's name. */
  search?: string;
  status?: PlantStatus;
  speciesId?: string;
  customerId?: string;
  sort?: PlantSortKey;
  order?: 'asc' | 'desc';
}

type Entries = readonly PlantIndexEntry[];

const matchCustomerName = createTextMatcher(({name}: Customer) => [name]);

function filterByTerm(
  entries: Entries,
  index: PlantIndex,
  collections: PlantCollections,
  term: string,
): Entries {
  collections.species.forEach(species => {
    index.getGroup(species.id).isMatch = matchSpecies(species, term);
  });
  collections.customers.forEach(customer => {
    index.getGroup(customer.id).isMatch = matchCustomerName(customer, term);
  });
  return filterLongList(
    entries,
    entry =>
      entry.speciesGroup.isMatch ||
      entry.customerGroup?.isMatch ||
      entry.searchKey.includes(term),
  );
}

/** A stable sort in linear time, for keys with few distinct values. */
function sortByBucket<Key extends string | number>(
  entries: Entries,
  getKey: (entry: PlantIndexEntry) => Key,
): Plant[] {
  const buckets = new Map<Key, Plant[]>();
  entries.forEach(entry => {
    const key = getKey(entry);
    const bucket = buckets.get(key);
    if (bucket) {
      bucket.push(entry.plant);
    } else {
      buckets.set(key, [entry.plant]);
    }
  });
  const orderedBuckets = [...buckets]
    .sort(([leftKey], [rightKey]) => compareKeys(leftKey, rightKey))
    .map(([, bucket]) => bucket);
  return orderedBuckets.flat();
}

function sortEntries(
  entries: Entries,
  index: PlantIndex,
  collections: PlantCollections,
  sort: PlantSortKey,
): Plant[] {
  if (sort === 'code') {
    return entries.map(entry => entry.plant);
  }
  if (sort === 'rentalCount') {
    return sortByBucket(entries, entry => entry.plant.rentalCount);
  }
  const sortKeys = new Map(
    [...collections.species.values()].map(({id, commonName}) => [
      index.getGroup(id),
      createSortKey(commonName),
    ]),
  );
  return sortByBucket(entries, entry => sortKeys.get(entry.speciesGroup) ?? '');
}

/** Orders by `sort`, then code, then id. `desc` is the exact reverse of `asc`. */
export function queryPlants(
  index: PlantIndex,
  collections: PlantCollections,
  {
    search = '',
    status,
    speciesId,
    customerId,
    sort = 'code',
    order,
  }: PlantQuery,
): Plant[] {
  let entries = index.getEntries(collections);
  if (speciesId) {
    const speciesGroup = index.getGroup(speciesId);
    entries = entries.filter(entry => entry.speciesGroup === speciesGroup);
  }
  if (customerId) {
    const customerGroup = index.getGroup(customerId);
    entries = entries.filter(entry => entry.customerGroup === customerGroup);
  }
  for (const term of splitSearchTerms(search)) {
    entries = filterByTerm(entries, index, collections, term);
  }
  if (status) {
    entries = entries.filter(entry => entry.plant.status === status);
  }
  const plants = sortEntries(entries, index, collections, sort);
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
