import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import type {Action} from '../../../shared/components';
import type {ScanFeedback} from '../../scanning/scanning.types';

interface PlantSelectionOptions {
  plantIds: readonly string[];
  onChange: (plantIds: string[]) => void;
  /** A new plant replaces the selected one. */
  isSingle?: boolean;
  /** Returns the reason, in the user's words, why `plant` cannot be selected. */
  describeRefusal: (plant: Plant) => string | undefined;
}

export interface PlantSelection {
  plantIds: ReadonlySet<string>;
  isSingle: boolean;
  /** Set when the latest change was refused for passing LIMITS.plantsPerAction. */
  limitError: string | undefined;
  /** Adds all of `plantIds`, or none when the limit would be passed; returns whether they were added. */
  addPlants: (plantIds: readonly string[]) => boolean;
  removePlants: (plantIds: readonly string[]) => void;
  togglePlant: (plantId: string) => void;
  scanPlant: (plant: Plant) => ScanFeedback;
  /** Selects all of `plants`, or deselects them when all are selected. */
  createToggleAllAction: (plants: readonly Plant[]) => Action;
}

export function usePlantSelection({
  plantIds,
  onChange,
  isSingle = false,
  describeRefusal,
}: PlantSelectionOptions): PlantSelection {
  const {t} = useTranslation();
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  const selectedIds = new Set(plantIds);
  const limitText = t('scanning.limitReached', {limit: LIMITS.plantsPerAction});

  function addPlants(addedIds: readonly string[]): boolean {
    const nextIds = [...new Set([...(isSingle ? [] : plantIds), ...addedIds])];
    const isWithinLimit = nextIds.length <= LIMITS.plantsPerAction;
    setIsLimitExceeded(!isWithinLimit);
    if (isWithinLimit) {
      onChange(nextIds);
    }
    return isWithinLimit;
  }

  function removePlants(removedIds: readonly string[]): void {
    const removedIdSet = new Set(removedIds);
    setIsLimitExceeded(false);
    onChange(plantIds.filter(plantId => !removedIdSet.has(plantId)));
  }

  function scanPlant(plant: Plant): ScanFeedback {
    const {id, code} = plant;
    if (selectedIds.has(id)) {
      return {tone: 'info', message: t('scanning.alreadyListed', {code})};
    }
    const refusal = describeRefusal(plant);
    return !refusal && addPlants([id])
      ? {tone: 'success', message: t('scanning.added', {code})}
      : {tone: 'warning', message: refusal ?? limitText};
  }

  return {
    plantIds: selectedIds,
    isSingle,
    limitError: isLimitExceeded ? limitText : undefined,
    addPlants,
    removePlants,
    togglePlant: plantId =>
      (selectedIds.has(plantId) ? removePlants : addPlants)([plantId]),
    scanPlant,
    createToggleAllAction: plants => {
      const areAllSelected = plants.every(({id}) => selectedIds.has(id));
      return {
        label: t(
          `rentals.selection.${areAllSelected ? 'deselectAll' : 'selectAll'}`,
          {total: plants.length},
        ),
        icon: 'check-all',
        onPress: () =>
          (areAllSelected ? removePlants : addPlants)(plants.map(({id}) => id)),
      };
    },
  };
}
