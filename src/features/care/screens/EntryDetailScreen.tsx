import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen, Screen} from '../../../shared/components';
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
  const result = useHistoryDocument(collection, entryId);
  const title = t(`care.entry.title.${collection}`);

  return result.status === 'ready' ? (
    <Screen title={title}>
      <EntryDetails entry={result.document} />
    </Screen>
  ) : (
    <MissingRecordScreen title={title} result={result} />
  );
}

export function CareEntryDetailScreen(): ReactNode {
  return <EntryDetailScreen collection="careEntries" />;
}

export function ConditionEntryDetailScreen(): ReactNode {
  return <EntryDetailScreen collection="conditionEntries" />;
}
