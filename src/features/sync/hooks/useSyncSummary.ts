import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import type {Tone} from '../../../theme';

export interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** The sync status in a few words. */
export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation();
  const {pendingCount, attentionCount, isOnline, lastErrorCode, firstSync} =
    useSyncStatus();
  const pendingLabel = t('sync.badge.pending', {count: pendingCount});
  if (attentionCount > 0) {
    return {
      label:
        pendingCount > 0
          ? pendingLabel
          : t('sync.badge.attention', {count: attentionCount}),
      icon: 'alert-circle-outline',
      tone: 'danger',
    };
  }
  if (pendingCount > 0) {
    return {
      label: pendingLabel,
      icon: isOnline ? 'cloud-upload-outline' : 'cloud-off-outline',
      tone: 'warning',
    };
  }
  if (!isOnline) {
    const label = t('sync.badge.offline');
    return {label, icon: 'cloud-off-outline', tone: 'neutral'};
  }
  if (lastErrorCode) {
    const label = t('sync.badge.failed');
    return {label, icon: 'cloud-alert-outline', tone: 'warning'};
  }
  return firstSync
    ? {
        label: t('sync.badge.loading'),
        icon: 'cloud-download-outline',
        tone: 'info',
      }
    : {
        label: t('sync.badge.synced'),
        icon: 'cloud-check-outline',
        tone: 'primary',
      };
}
