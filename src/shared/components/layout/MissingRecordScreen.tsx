import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HistoryDocumentResult} from '../../hooks/data';
import {EmptyState} from '../ui/EmptyState';
import {LoadingScreen} from './LoadingScreen';
import {NotFoundScreen} from './NotFoundScreen';
import {Screen} from './Screen';

interface MissingRecordScreenProps {
  title: string;
  result: Exclude<HistoryDocumentResult<unknown>, {status: 'ready'}>;
}

/** Replaces a record's page while useHistoryDocument has no document. */
export function MissingRecordScreen({
  title,
  result: {status, retry},
}: MissingRecordScreenProps): ReactNode {
  const {t} = useTranslation();
  if (status === 'loading') {
    return <LoadingScreen title={title} />;
  }
  if (status === 'notFound') {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.loadFailed')}
        hint={t('common.notOnDevice')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: retry}}
      />
    </Screen>
  );
}
