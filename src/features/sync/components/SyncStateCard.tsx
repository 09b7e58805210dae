import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, IconTile, Row, Stack} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useSyncSummary} from '../hooks/useSyncSummary';
import {SyncNotices} from './SyncNotices';

export function SyncStateCard(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {label, icon, tone} = useSyncSummary();
  const {lastSyncAt} = useSyncStatus();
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
      <SyncNotices />
    </Card>
  );
}
