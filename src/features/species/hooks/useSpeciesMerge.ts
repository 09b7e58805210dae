import {useTranslation} from 'react-i18next';
import type {Species} from '@frondlet/core/documents';
import {useApi, useDataReader, useSyncNow} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useToast} from '../../../shared/hooks/useToast';
import {mergeSpecies} from '../species.api';
import {countPlantsBySpecies} from '../utils/species.utils';

/** Merges `source` into another species after a confirmation, and returns to the list. */
export function useSpeciesMerge(
  source: Species,
): AsyncAction<[targetSpeciesId: string]> {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const api = useApi();
  const reader = useDataReader();
  const syncNow = useSyncNow();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async (targetSpeciesId: string) => {
    const names = {
      source: source.commonName,
      target: reader.getCollection('species').get(targetSpeciesId)?.commonName,
    };
    // The server needs this device's unsent plants, and the count needs those of other devices.
    await syncNow();
    const count =
      countPlantsBySpecies(reader.getCollection('plants')).get(source.id) ?? 0;
    const isConfirmed = await requestConfirmation({
      title: t('species.merge.title', names),
      message: t('species.merge.message', {...names, count}),
      confirmLabel: t('species.merge.confirm'),
      icon: 'call-merge',
      isDestructive: true,
    });
    if (isConfirmed) {
      await mergeSpecies(api, source.id, {targetSpeciesId});
      showToast(t('species.merge.done', names));
      returnTo({name: 'SpeciesList'});
      await syncNow();
    }
  });
}
