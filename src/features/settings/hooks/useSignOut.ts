import {useTranslation} from 'react-i18next';
import {useSessionActions, useSyncStatus} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';

/** Signs out, after a confirmation when work is unsent. */
export function useSignOut(): AsyncAction {
  const {t} = useTranslation();
  const {signOut} = useSessionActions();
  const requestConfirmation = useConfirm();
  const pendingCount = useSyncStatus(status => status.pendingCount);

  return useAsyncAction(async () => {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        icon: 'cloud-upload-outline',
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message', {count: pendingCount}),
        confirmLabel: t('settings.signOut.label'),
      }));
    if (isConfirmed) {
      await signOut();
    }
  });
}
