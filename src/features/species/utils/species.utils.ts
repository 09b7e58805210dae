import type {Plant, Species} from '@frondlet/core/documents';
import {createTextMatcher} from '../../../shared/utils/textIndex.utils';

export function listSpeciesNames(species: Species): (string | undefined)[] {
  return [species.commonName, species.botanicalName];
}

export const matchSpecies = createTextMatcher(listSpeciesNames);

export function getSpeciesName(species: Species): string {
  return species.commonName;
}

export function countPlantsBySpecies(
  plants: ReadonlyMap<string, Plant>,
): Map<string, number> {
  const counts = new Map<string, number>();
  plants.forEach(({speciesId}) =>
    counts.set(speciesId, (counts.get(speciesId) ?? 0) + 1),
  );
  return counts;
}
