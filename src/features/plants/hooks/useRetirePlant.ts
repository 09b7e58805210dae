import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  useConfirmedRequest,
  type ConfirmedRequest,
} from '../../../shared/hooks/useConfirmedRequest';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';

export function useRetirePlant({id, code}: Plant): ConfirmedRequest {
  const {t} = useTranslation();
  const saveOrThrow = useSaveOrThrow();

  return useConfirmedRequest({
    confirmation: {
      title: t('plants.retirement.title', {code}),
      message: t('plants.retirement.message'),
      confirmLabel: t('plants.retirement.label'),
      icon: 'archive-outline',
      isDestructive: true,
    },
    sendRequest: () =>
      saveOrThrow({
        kind: 'retirePlant',
        changes: [
          {
            op: 'upsert',
            collection: 'plants',
            docId: id,
            fields: {status: 'retired'},
          },
        ],
      }),
    successText: t('plants.retirement.done', {code}),
  });
}
