import type {Plant, Species} from '@frondlet/core/documents';
import {sortByName} from '../../shared/utils/textIndex.utils';
import {getSpeciesName} from '../species/utils/species.utils';
import type {FrequencySort, SpeciesFrequency} from './statistics.types';

const AXIS_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_MAXIMUM = 10;

/** Orders by the sort key, then by name. As for plants, `desc` is the exact reverse of `asc`. */
export function listSpeciesFrequencies(
  species: ReadonlyMap<string, Species>,
  plants: ReadonlyMap<string, Plant>,
  {key, order}: FrequencySort,
): SpeciesFrequency[] {
  const frequencies = sortByName(species, getSpeciesName).map(
    ({id, commonName}) => ({id, commonName, plantCount: 0, rentalCount: 0}),
  );
  const frequenciesById = new Map(frequencies.map(item => [item.id, item]));
  plants.forEach(({speciesId, rentalCount}) => {
    const frequency = frequenciesById.get(speciesId);
    if (frequency) {
      frequency.plantCount += 1;
      frequency.rentalCount += rentalCount;
    }
  });
  if (key === 'rentalCount') {
    frequencies.sort((left, right) => left.rentalCount - right.rentalCount);
  }
  return order === 'desc' ? frequencies.reverse() : frequencies;
}

/** Returns a round, even number that no element of `values` exceeds. */
export function computeAxisMaximum(values: readonly number[]): number {
  const maxValue = Math.max(MIN_AXIS_MAXIMUM, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return (
    magnitude *
    (AXIS_MULTIPLIERS.find(factor => factor * magnitude >= maxValue) ?? 10)
  );
}
