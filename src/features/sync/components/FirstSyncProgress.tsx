import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, ProgressBar} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';

const PHASES = ['plants', 'rentals', 'history'] as const;

export function FirstSyncProgress(): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const firstSync = useSyncStatus(status => status.firstSync);
  const isPaused = useSyncStatus(
    status => !status.isRunning && status.lastErrorCode !== undefined,
  );
  if (!firstSync) {
    return null;
  }
  const title = t(`sync.firstSync.${firstSync.phase}`);
  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <ProgressBar
        accessibilityLabel={title}
        fraction={(PHASES.indexOf(firstSync.phase) + 0.5) / PHASES.length}
      />
      <AppText variant="hint">
        {isPaused
          ? t('sync.firstSync.paused')
          : t('sync.firstSync.received', {
              total: formatNumber(firstSync.documentCount),
            })}
      </AppText>
    </Card>
  );
}
