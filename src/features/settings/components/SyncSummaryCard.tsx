import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, DetailRow, TextLink} from '../../../shared/components';
import {useSyncNow, useSyncStatus} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {SyncNotices} from '../../sync/components/SyncNotices';

export function SyncSummaryCard(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {pendingCount, lastSyncAt, isRunning} = useSyncStatus();
  const syncNow = useSyncNow();
  return (
    <Card
      title={t('settings.sync.title')}
      accessory={
        <TextLink
          variant="label"
          label={t('settings.sync.details')}
          link={{name: 'SyncStatus'}}
        />
      }>
      <DetailRow
        label={t('settings.sync.pending')}
        value={
          pendingCount > 0
            ? t('settings.sync.pendingCount', {count: pendingCount})
            : t('settings.sync.nothingPending')
        }
      />
      <DetailRow
        label={t('settings.sync.lastSync')}
        value={
          lastSyncAt ? formatDateTime(lastSyncAt) : t('settings.sync.never')
        }
      />
      <SyncNotices />
      <Button
        variant="tinted"
        icon="sync"
        label={t('settings.sync.syncNow')}
        isLoading={isRunning}
        onPress={syncNow}
      />
    </Card>
  );
}
