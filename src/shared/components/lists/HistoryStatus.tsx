import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HistoryResult} from '../../hooks/data';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {SkeletonList} from './SkeletonList';

interface HistoryStatusProps {
  history: Omit<HistoryResult<unknown>, 'documents'>;
  /** Pass it while the list has no items. */
  emptyText: string | undefined;
}

/** Follows one record's history, and says when it is loading, failed, partial or empty. */
export function HistoryStatus({
  history: {status, isComplete, isLoadingOlder, retry},
  emptyText,
}: HistoryStatusProps): ReactNode {
  const {t} = useTranslation();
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
