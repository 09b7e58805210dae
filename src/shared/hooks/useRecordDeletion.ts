import {useTranslation} from 'react-i18next';
import {useAppNavigation} from './useAppNavigation';
import {
  useConfirmedRequest,
  type ConfirmedRequest,
} from './useConfirmedRequest';
import {useSaveOrThrow} from './useSaveOrThrow';

const DELETIONS = {
  plants: {kind: 'deletePlant', listRoute: {name: 'PlantList'}},
  species: {kind: 'deleteSpecies', listRoute: {name: 'SpeciesList'}},
  customers: {kind: 'deleteCustomer', listRoute: {name: 'CustomerList'}},
} as const;

export type DeletableCollection = keyof typeof DELETIONS;

/** Deletes a record after a confirmation, and returns to its list. */
export function useRecordDeletion(
  collection: DeletableCollection,
  docId: string,
  name: string,
): ConfirmedRequest {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const saveOrThrow = useSaveOrThrow();
  const {kind, listRoute} = DELETIONS[collection];

  return useConfirmedRequest({
    confirmation: {
      title: t(`${collection}.deletion.title`, {name}),
      message: t(`${collection}.deletion.message`),
      confirmLabel: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
    },
    sendRequest: async () => {
      await saveOrThrow({kind, changes: [{op: 'delete', collection, docId}]});
      returnTo(listRoute);
    },
    successText: t(`${collection}.deletion.done`, {name}),
  });
}
