import {useCallback} from 'react';
import type {Plant} from '@frondlet/core/documents';
import {decodeLabelPayload} from '@frondlet/core/labels';
import {useDataReader} from '../../../shared/hooks/data';

/** Returns a function that finds the plant for a label payload or a plant code, on the device. */
export function useResolveScannedPlant(): (text: string) => Plant | undefined {
  const reader = useDataReader();
  return useCallback(
    text => {
      const plantId = decodeLabelPayload(text);
      return plantId
        ? reader.getCollection('plants').get(plantId)
        : reader.findPlantByCode(text);
    },
    [reader],
  );
}
