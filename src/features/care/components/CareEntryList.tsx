import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CARE_TYPES, type CareEntry} from '@frondlet/core/documents';
import {
  CardList,
  EmptyState,
  LIST_CARD_HEIGHTS,
  ListToolbar,
  NoMatchState,
  Pill,
} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';
import {HistoryStatus} from '../../../shared/components/lists/HistoryStatus';
import {useCareEntryList} from '../hooks/useCareEntryList';
import {CareEntryCard} from './CareEntryCard';
import {CareEntryFilters} from './CareEntryFilters';

function renderEntry(entry: CareEntry): ReactNode {
  return <CareEntryCard entry={entry} />;
}

export function CareEntryList(): ReactNode {
  const {t} = useTranslation();
  const list = useCareEntryList();
  const {history, entries, filter, searchText} = list;
  const hasQuery = list.activeFilterCount > 0 || searchText !== '';

  const isFirstSyncRunning = useSyncStatus(status => Boolean(status.firstSync));

  function renderEmptyState(): ReactNode {
    if (isFirstSyncRunning) {
      return <FirstSyncProgress />;
    }
    if (history.status !== 'ready' || history.isLoadingOlder) {
      return null;
    }
    return hasQuery ? (
      <NoMatchState onReset={list.resetQuery} />
    ) : (
      <EmptyState
        icon="watering-can-outline"
        title={t('care.entries.empty.title')}
        hint={t('care.entries.empty.hint')}
        action={{
          label: t('care.entries.empty.action'),
          link: {name: 'PlantList'},
        }}
      />
    );
  }

  const toolbar = (
    <ListToolbar
      search={{
        label: t('care.entries.search'),
        value: searchText,
        onChangeText: list.setSearchText,
      }}
      pills={[undefined, ...CARE_TYPES].map(type => (
        <Pill
          key={type ?? 'all'}
          role="radio"
          label={type ? t(`domain.careType.${type}`) : t('common.all')}
          isSelected={filter.type === type}
          onPress={() => list.changeFilter({type})}
        />
      ))}
      countText={t(
        history.isComplete
          ? 'care.entries.count'
          : `care.entries.${history.reportedIds ? 'firstCount' : 'recentCount'}`,
        {count: entries.length},
      )}
      filterSheet={{
        content: <CareEntryFilters list={list} />,
        activeCount: list.activeFilterCount - (filter.type ? 1 : 0),
        onReset: list.resetQuery,
      }}
    />
  );

  return (
    <CardList
      items={entries}
      getItemKey={entry => entry.id}
      itemHeight={LIST_CARD_HEIGHTS.threeLines}
      header={(hasQuery || history.documents.length > 0) && toolbar}
      renderItem={renderEntry}
      emptyState={renderEmptyState()}
      footer={
        <HistoryStatus
          history={history}
          loadOlderLabel={t(
            history.reportedIds
              ? 'care.entries.loadMore'
              : 'care.entries.loadOlder',
          )}
        />
      }
    />
  );
}
