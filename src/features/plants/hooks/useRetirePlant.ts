import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';

export function useRetirePlant({id, code}: Plant): AsyncAction {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const saveOrThrow = useSaveOrThrow();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('plants.retirement.title', {code}),
      message: t('plants.retirement.message'),
      confirmLabel: t('plants.retirement.label'),
      icon: 'archive-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOrThrow({
        kind: 'retirePlant',
        changes: [
          {
            op: 'upsert',
            collection: 'plants',
            docId: id,
            fields: {status: 'retired'},
          },
        ],
      });
      showToast(t('plants.retirement.done', {code}));
    }
  });
}
