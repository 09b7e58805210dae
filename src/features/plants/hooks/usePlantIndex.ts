import {useMemo} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {
  useCollection,
  useDataReader,
  type DataReader,
} from '../../../shared/hooks/data';
import {PlantIndex} from '../utils/PlantIndex';
import {queryPlants, type PlantQuery} from '../utils/plantQuery.utils';

// One index per local store, so that a picker reuses the list's sort.
const indexesByReader = new WeakMap<DataReader, PlantIndex>();

function getPlantIndex(reader: DataReader): PlantIndex {
  const index = indexesByReader.get(reader) ?? new PlantIndex();
  indexesByReader.set(reader, index);
  return index;
}

/** Returns the plants that match the query, by default in natural order of their codes. */
export function usePlantIndex({
  search,
  status,
  speciesId,
  customerId,
  sort,
  order,
}: PlantQuery = {}): readonly Plant[] {
  const index = getPlantIndex(useDataReader());
  const plants = useCollection('plants');
  const species = useCollection('species');
  const customers = useCollection('customers');
  const openRentals = useCollection('openRentals');
  return useMemo(
    () =>
      queryPlants(
        index,
        {plants, species, customers, openRentals},
        {search, status, speciesId, customerId, sort, order},
      ),
    [
      index,
      plants,
      species,
      customers,
      openRentals,
      search,
      status,
      speciesId,
      customerId,
      sort,
      order,
    ],
  );
}
