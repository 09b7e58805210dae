import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  NotFoundScreen,
  Screen,
  SkeletonList,
} from '../../../shared/components';
import {
  useHistoryDocument,
  type EntryCollection,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {EntryDetails} from '../components/EntryDetails';

function EntryDetailScreen({
  collection,
}: {
  collection: EntryCollection;
}): ReactNode {
  const {t} = useTranslation();
  const [{entryId}] = useRouteParams<
    'CareEntryDetail' | 'ConditionEntryDetail'
  >();
  const {status, document, retry} = useHistoryDocument(collection, entryId);
  if (status === 'notFound') {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t(`care.entry.title.${collection}`)}>
      {document && <EntryDetails entry={document} />}
      {status === 'loading' && <SkeletonList rowCount={3} />}
      {status === 'unavailable' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.loadFailed')}
          hint={t('care.entry.unavailable')}
          action={{label: t('common.retry'), icon: 'refresh', onPress: retry}}
        />
      )}
    </Screen>
  );
}

export function CareEntryDetailScreen(): ReactNode {
  return <EntryDetailScreen collection="careEntries" />;
}

export function ConditionEntryDetailScreen(): ReactNode {
  return <EntryDetailScreen collection="conditionEntries" />;
}
