import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline, type HistoryResult} from '../../hooks/data';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {SkeletonList} from './SkeletonList';

interface HistoryStatusProps {
  history: Omit<HistoryResult<unknown>, 'documents'>;
  /** Pass it while the list has no items. */
  emptyText?: string;
  /** The label of the button for the next page, in a list that loads older pages on request. */
  loadOlderLabel?: string;
}

/** Follows a history list, and says when it is loading, failed, partial or empty. */
export function HistoryStatus({
  history: {status, isComplete, isLoadingOlder, loadOlder, retry},
  emptyText,
  loadOlderLabel,
}: HistoryStatusProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const actions = [{label: t('common.retry'), onPress: retry}];
  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message={t('common.loadFailed')}
        actions={actions}
      />
    );
  }
  if (loadOlderLabel && loadOlder && isOnline) {
    return (
      <Button
        variant="secondary"
        label={loadOlderLabel}
        isLoading={isLoadingOlder}
        onPress={loadOlder}
      />
    );
  }
  if (status === 'loading' || isLoadingOlder) {
    return <SkeletonList rowCount={1} />;
  }
  if (!isComplete) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={t('common.historyIncomplete')}
        actions={actions}
      />
    );
  }
  return emptyText ? <AppText variant="hint">{emptyText}</AppText> : null;
}
