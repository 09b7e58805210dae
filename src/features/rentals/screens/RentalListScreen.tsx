import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  EmptyState,
  ListToolbar,
  NoMatchState,
  Pill,
  Screen,
  SkeletonList,
} from '../../../shared/components';
import {HistoryStatus} from '../../../shared/components/lists/HistoryStatus';
import type {RentalSummary} from '../../../shared/hooks/data';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';
import {RENTAL_CARD_HEIGHT, RentalCard} from '../components/RentalCard';
import {RentalFilterFields} from '../components/RentalFilterFields';
import {UnfinishedFlows} from '../components/UnfinishedFlows';
import {useFirstRentalAction} from '../hooks/useFirstRentalAction';
import {useRentalList, type RentalList} from '../hooks/useRentalList';

const STATE_PILLS = [
  undefined,
  'active',
  'overdue',
  'returned',
  'draft',
  'cancelled',
] as const;

function renderRental(rental: RentalSummary): ReactNode {
  return <RentalCard rental={rental} />;
}

function RentalToolbar({list}: {list: RentalList}): ReactNode {
  const {t} = useTranslation();
  const {state, overdue, ...sheetFilters} = list.filters;
  const selectedStates = overdue ? 'overdue' : state;
  const count = list.rentals.length;
  return (
    <ListToolbar
      search={{
        label: t('rentals.list.search'),
        value: list.searchText,
        onChangeText: list.setSearchText,
      }}
      pills={STATE_PILLS.map(value => (
        <Pill
          key={value ?? ''}
          role="radio"
          label={value ? t(`domain.rentalState.${value}`) : t('common.all')}
          isSelected={value ? selectedStates?.includes(value) : !selectedStates}
          onPress={() =>
            list.changeFilters(
              value === 'overdue'
                ? {state: undefined, overdue: 'true'}
                : {state: value, overdue: undefined},
            )
          }
        />
      ))}
      countText={
        list.isLoading
          ? t('common.loading')
          : t(
              list.history.isComplete
                ? 'domain.rentalCount'
                : 'rentals.list.partialCount',
              {count},
            )
      }
      filterSheet={{
        content: <RentalFilterFields list={list} />,
        activeCount: Object.values(sheetFilters).filter(Boolean).length,
        onReset: list.resetFiltersAndSort,
      }}
    />
  );
}

export function RentalListScreen(): ReactNode {
  const {t} = useTranslation();
  const firstRentalAction = useFirstRentalAction();
  const list = useRentalList();
  const {history} = list;

  function renderEmptyState(): ReactNode {
    if (list.isLoading) {
      return <SkeletonList />;
    }
    if (history.status === 'failed' || history.isLoadingOlder) {
      return null;
    }
    return list.isFiltered ? (
      <NoMatchState onReset={list.clearSearchAndFilters} />
    ) : (
      <EmptyState
        icon="truck-outline"
        title={t('rentals.list.empty')}
        hint={t('rentals.list.emptyHint')}
        action={firstRentalAction}
      />
    );
  }

  return (
    <Screen
      title={t('domain.collection.rentals')}
      isTopLevel
      isScrollable={false}>
      <CardList
        items={list.rentals}
        getItemKey={rental => rental.id}
        renderItem={renderRental}
        itemHeight={RENTAL_CARD_HEIGHT}
        header={
          <>
            {list.isLoading && <FirstSyncProgress />}
            <UnfinishedFlows />
            {(list.isFiltered || list.totalCount > 0) && (
              <RentalToolbar list={list} />
            )}
          </>
        }
        emptyState={renderEmptyState()}
        footer={
          !list.isLoading && (
            <HistoryStatus
              history={history}
              loadOlderLabel={t('rentals.list.loadOlder')}
            />
          )
        }
      />
    </Screen>
  );
}
