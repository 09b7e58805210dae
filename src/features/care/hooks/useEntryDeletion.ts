import {useTranslation} from 'react-i18next';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {usePermission, useSession} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';

interface EntryDeletion extends AsyncAction {
  /** True for the author of all `entries` and for an admin. */
  isPermitted: boolean;
}

/** Deletes `entries` as one action, after a confirmation, and leaves the screen. */
export function useEntryDeletion(
  scope: 'entry' | 'visit',
  entries: readonly (CareEntry | ConditionEntry)[],
): EntryDeletion {
  const {t} = useTranslation();
  const {user} = useSession();
  const {goBack} = useAppNavigation();
  const requestConfirmation = useConfirm();
  const saveOrThrow = useSaveOrThrow();
  const showToast = useToast();
  const isPermitted = usePermission(
    entries.every(({userId}) => userId === user.id)
      ? 'entries.deleteOwn'
      : 'entries.deleteAny',
  );
  const action = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`care.deletion.${scope}.title`),
      message: t('care.deletion.message', {count: entries.length}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOrThrow({
        kind: 'deleteEntries',
        changes: entries.map(entry => ({
          op: 'delete',
          collection: 'type' in entry ? 'careEntries' : 'conditionEntries',
          docId: entry.id,
        })),
      });
      showToast(t(`care.deletion.${scope}.done`));
      goBack();
    }
  });
  return {...action, isPermitted};
}
