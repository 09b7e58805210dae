import type {TFunction} from 'i18next';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '@frondlet/core/dates';
import {
  CardList,
  EmptyState,
  IconTile,
  LIST_CARD_HEIGHTS,
  ListCard,
  ListToolbar,
  NoMatchState,
  SkeletonList,
  StatusChip,
  type StatusChipProps,
} from '../../../shared/components';
import {useToday} from '../../../shared/hooks/data';
import {useFirstRentalAction} from '../../rentals/hooks/useFirstRentalAction';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';
import {useCareDueList, type CareDueRow} from '../hooks/useCareDueList';
import {UnfinishedEntries} from './UnfinishedEntries';

interface CareDueListProps {
  /** Replaces the rows' links to RecordCare. */
  onSelectCustomer?: (customerId: string) => void;
}

function describeDueDate(dayCount: number, t: TFunction): StatusChipProps {
  if (dayCount === 0) {
    return {tone: 'warning', label: t('care.due.today')};
  }
  return dayCount < 0
    ? {tone: 'danger', label: t('care.due.late', {count: -dayCount})}
    : {tone: 'neutral', label: t('care.due.upcoming', {count: dayCount})};
}

const CareDueCard = memo(function CustomerCard({
  row,
  onSelectCustomer,
}: CareDueListProps & {row: CareDueRow}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {customerId, plantCount: count, duePlantCount, addresses} = row;
  return (
    <ListCard
      leading={<IconTile icon="office-building-outline" />}
      title={row.customerName}
      metadata={[
        duePlantCount > 0
          ? t('care.due.plants', {count, duePlantCount})
          : t('domain.plantCount', {count}),
      ]}
      detail={
        addresses.length > 1
          ? [t('care.due.addresses', {count: addresses.length})]
          : addresses
      }
      trailing={
        <StatusChip
          {...describeDueDate(countDaysBetween(today, row.dueDate), t)}
        />
      }
      {...(onSelectCustomer
        ? {onPress: () => onSelectCustomer(customerId)}
        : {link: {name: 'RecordCare', params: {customerId}}})}
    />
  );
});

/** The customers with rented plants, earliest due first. Each row starts a care visit. */
export function CareDueList({onSelectCustomer}: CareDueListProps): ReactNode {
  const {t} = useTranslation();
  const firstRentalAction = useFirstRentalAction();
  const {isLoading, isProvisional, rows, searchText, setSearchText} =
    useCareDueList();
  const dueCount = rows.filter(row => row.duePlantCount > 0).length;
  const countText =
    dueCount > 0 ? t('care.due.count', {count: dueCount}) : t('care.due.none');

  function renderEmptyState(): ReactNode {
    if (isLoading) {
      return <SkeletonList />;
    }
    return searchText ? (
      <NoMatchState onReset={() => setSearchText('')} />
    ) : (
      <EmptyState
        icon="calendar-check-outline"
        title={t('care.due.empty.title')}
        hint={t('care.due.empty.hint')}
        action={firstRentalAction}
      />
    );
  }

  return (
    <CardList
      items={rows}
      getItemKey={row => row.customerId}
      itemHeight={LIST_CARD_HEIGHTS.threeLines}
      header={
        <>
          {isLoading && <FirstSyncProgress />}
          <UnfinishedEntries />
          {rows.length > 0 || searchText ? (
            <ListToolbar
              search={{
                label: t('care.due.search'),
                value: searchText,
                onChangeText: setSearchText,
              }}
              countText={isProvisional ? t('care.due.provisional') : countText}
            />
          ) : null}
        </>
      }
      renderItem={row => (
        <CareDueCard row={row} onSelectCustomer={onSelectCustomer} />
      )}
      emptyState={renderEmptyState()}
    />
  );
}
