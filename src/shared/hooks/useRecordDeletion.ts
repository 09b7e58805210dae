import {useTranslation} from 'react-i18next';
import {useAppNavigation} from './useAppNavigation';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';
import {useConfirm} from './useConfirm';
import {useSaveOrThrow} from './useSaveOrThrow';
import {useToast} from './useToast';

const DELETIONS = {
  plants: {kind: 'deletePlant', listRoute: {name: 'PlantList'}},
  species: {kind: 'deleteSpecies', listRoute: {name: 'SpeciesList'}},
  customers: {kind: 'deleteCustomer', listRoute: {name: 'CustomerList'}},
} as const;

/** Deletes a record after a confirmation, and returns to its list. */
export function useRecordDeletion(
  collection: keyof typeof DELETIONS,
  docId: string,
  name: string,
): AsyncAction {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const requestConfirmation = useConfirm();
  const saveOrThrow = useSaveOrThrow();
  const showToast = useToast();
  const {kind, listRoute} = DELETIONS[collection];

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${collection}.deletion.title`, {name}),
      message: t(`${collection}.deletion.message`),
      confirmLabel: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOrThrow({kind, changes: [{op: 'delete', collection, docId}]});
      showToast(t(`${collection}.deletion.done`, {name}));
      returnTo(listRoute);
    }
  });
}
