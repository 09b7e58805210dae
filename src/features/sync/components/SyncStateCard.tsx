import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  IconTile,
  Row,
  Stack,
} from '../../../shared/components';
import {useSignedInState, useSyncStatus} from '../../../shared/hooks/data';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useSyncSummary} from '../hooks/useSyncSummary';

export function SyncStateCard(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const getErrorText = useErrorText();
  const {label, icon, tone} = useSyncSummary();
  const {lastSyncAt, isOnline, lastErrorCode} = useSyncStatus();
  const remainingDays = useSignedInState(state => state.remainingOfflineDays);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Stack gap="xs" isFlexible>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="hint">
            {lastSyncAt
              ? t('sync.lastSync', {time: formatDateTime(lastSyncAt)})
              : t('sync.neverSynced')}
          </AppText>
        </Stack>
      </Row>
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
    </Card>
  );
}
