import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../shared/components';
import {useSignedInState, useSyncStatus} from '../../../shared/hooks/data';
import {useErrorText} from '../../../shared/hooks/useErrorText';

/** Reports being offline, a failed sync run and an upcoming plan check. */
export function SyncNotices(): ReactNode {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {isOnline, lastErrorCode} = useSyncStatus();
  const remainingDays = useSignedInState(state => state.remainingOfflineDays);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('sync.offline')}
        />
      )}
      {isOnline && lastErrorCode && (
        <Banner
          tone="warning"
          title={t('sync.runFailed')}
          message={
            lastErrorCode === 'storage'
              ? t('sync.storageFailed')
              : getErrorText({code: lastErrorCode})
          }
        />
      )}
      {remainingDays !== undefined && (
        <Banner
          tone="warning"
          message={t('sync.plan.message', {count: remainingDays})}
        />
      )}
    </>
  );
}
