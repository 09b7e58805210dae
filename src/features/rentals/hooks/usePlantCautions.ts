import {useMemo} from 'react';
import {isPoorCondition} from '@frondlet/core/plants';
import type {ConditionSummary} from '../../../services/documents/documents.types';
import {useCollection, useLatestEntries} from '../../../shared/hooks/data';
import {groupPreparedDrafts} from '../utils/savedDraft.utils';

/** Warnings that do not prevent renting out an available plant. */
export interface PlantCautions {
  /** The plant's latest condition entry, when its rating is poor. */
  findPoorCondition: (plantId: string) => ConditionSummary | undefined;
  /** True when a saved draft other than `ownGroupId` includes the plant. */
  isInOtherDraft: (plantId: string) => boolean;
}

export function usePlantCautions(ownGroupId?: string): PlantCautions {
  const latestEntries = useLatestEntries();
  const openRentals = useCollection('openRentals');
  const draftPlantIds = useMemo(() => {
    const groups = groupPreparedDrafts(openRentals);
    groups.delete(ownGroupId ?? '');
    return new Set([...groups.values()].flat().map(draft => draft.plantId));
  }, [openRentals, ownGroupId]);
  return {
    findPoorCondition: plantId => {
      const entry = latestEntries?.get(plantId)?.conditionEntry;
      return entry && isPoorCondition(entry) ? entry : undefined;
    },
    isInOtherDraft: plantId => draftPlantIds.has(plantId),
  };
}
