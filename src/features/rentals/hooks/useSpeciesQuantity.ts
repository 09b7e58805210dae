import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@frondlet/core/limits';
import type {PickerOption} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';
import {groupItems} from '../../../shared/utils/group.utils';
import {sortByName} from '../../../shared/utils/textIndex.utils';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';
import type {PlantCautions} from './usePlantCautions';
import type {PlantSelection} from './usePlantSelection';

export interface SpeciesQuantity {
  /** The species that have an available plant outside the selection. */
  options: PickerOption[];
  selectedOption: PickerOption | undefined;
  selectSpecies: (speciesId: string | undefined) => void;
  quantityText: string;
  changeQuantity: (text: string) => void;
  error: string | undefined;
  canAdd: boolean;
  addPlants: () => void;
}

export function useSpeciesQuantity(
  selection: PlantSelection,
  {findPoorCondition, isInOtherDraft}: PlantCautions,
): SpeciesQuantity {
  const {t} = useTranslation();
  const species = useCollection('species');
  const availablePlants = usePlantIndex({status: 'available'});
  const [excludedIds] = useState(selection.plantIds);
  const [speciesId, selectSpecies] = useState<string>();
  const [quantityText, changeQuantity] = useState('');
  const plantsBySpeciesId = useMemo(
    () =>
      new Map(
        groupItems(
          availablePlants.filter(({id}) => !excludedIds.has(id)),
          plant => plant.speciesId,
        ).map(group => [group[0].speciesId, group]),
      ),
    [availablePlants, excludedIds],
  );
  const options = useMemo(
    () =>
      sortByName(species, ({commonName}) => commonName).flatMap(
        ({id, commonName}) => {
          const count = plantsBySpeciesId.get(id)?.length ?? 0;
          const description = t('rentals.bySpecies.available', {count});
          return count > 0 ? {value: id, label: commonName, description} : [];
        },
      ),
    [species, plantsBySpeciesId, t],
  );
  const plants = plantsBySpeciesId.get(speciesId ?? '') ?? [];
  const quantity = Number(quantityText);

  function describeError(): string | undefined {
    if (!/^\s*\d*\s*$/.test(quantityText)) {
      return t('validation.invalidInteger');
    }
    if (quantity > plants.length) {
      return t('rentals.bySpecies.tooFew', {count: plants.length});
    }
    return excludedIds.size + quantity > LIMITS.plantsPerAction
      ? t('scanning.limitReached', {limit: LIMITS.plantsPerAction})
      : undefined;
  }

  function getRank(plantId: string): number {
    return findPoorCondition(plantId) ? 2 : Number(isInOtherDraft(plantId));
  }

  const error = describeError();
  return {
    options,
    selectedOption: options.find(option => option.value === speciesId),
    selectSpecies,
    quantityText,
    changeQuantity,
    error,
    canAdd: !error && quantity > 0,
    addPlants: () =>
      selection.addPlants(
        plants
          .map(({id}, index) => ({id, index, rank: getRank(id)}))
          .sort(
            (left, right) => left.rank - right.rank || left.index - right.index,
          )
          .slice(0, quantity)
          .map(({id}) => id),
      ),
  };
}
