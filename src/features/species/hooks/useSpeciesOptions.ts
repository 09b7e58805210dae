import {useMemo} from 'react';
import type {PickerOption} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';
import {sortByName} from '../../../shared/utils/textIndex.utils';
import {getSpeciesName} from '../utils/species.utils';

export function useSpeciesOptions(excludedId?: string): PickerOption[] {
  const species = useCollection('species');
  return useMemo(
    () =>
      sortByName(species, getSpeciesName)
        .filter(({id}) => id !== excludedId)
        .map(({id, commonName, botanicalName}) => ({
          value: id,
          label: commonName,
          description: botanicalName,
        })),
    [species, excludedId],
  );
}
