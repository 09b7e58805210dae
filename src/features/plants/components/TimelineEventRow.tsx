import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEffectiveReturnDate, isRentalOverdue} from '@frondlet/core/rentals';
import {memoizeControl, PlantStatusChip} from '../../../shared/components';
import {useDocument, useSession, useToday} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {RentalChip} from '../../rentals/components/RentalChip';
import type {TimelineEvent} from '../utils/timeline.utils';
import {ConditionChips} from './ConditionChips';
import {TimelineRow} from './TimelineRow';

interface TimelineEventRowProps<Event = TimelineEvent> {
  event: Event;
  isLast: boolean;
}

function RentalEventRow({
  event: {rental, side, time},
  isLast,
}: TimelineEventRowProps<TimelineEvent & {collection: 'rentals'}>): ReactNode {
  const {t} = useTranslation();
  const {formatPeriod, formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const name = useDocument('customers', rental.customerId)?.name ?? '';
  const isOverdue = isRentalOverdue(rental, useToday());
  const rowProps = {
    time,
    isLast,
    link: {name: 'RentalDetail', params: {rentalId: rental.id}},
  } as const;

  if (side === 'return') {
    return (
      <TimelineRow
        {...rowProps}
        icon="keyboard-return"
        tone="info"
        title={t('plants.history.collectedFrom', {name})}
        userId={rental.returnUserId}
        photoCount={rental.returnPhotoIds.length}
        description={
          rental.amountDue &&
          t('plants.history.amountDue', {
            amount: formatMoney(rental.amountDue, currency),
          })
        }
      />
    );
  }
  const isHandedOver = rental.state === 'active' || rental.state === 'returned';
  return (
    <TimelineRow
      {...rowProps}
      icon="truck-delivery-outline"
      tone={isHandedOver ? 'info' : 'neutral'}
      title={
        isHandedOver
          ? t('plants.history.rentedTo', {name})
          : joinMetadata([t('plants.history.rental'), name])
      }
      userId={rental.lenderUserId}
      photoCount={rental.outPhotoIds.length}
      description={formatPeriod(
        rental.startDate,
        getEffectiveReturnDate(rental),
      )}>
      {rental.state !== 'returned' && (
        <RentalChip rental={rental} isOverdue={isOverdue} />
      )}
    </TimelineRow>
  );
}

export const TimelineEventRow = memoizeControl(function TimelineEventRowView({
  event,
  isLast,
}: TimelineEventRowProps): ReactNode {
  const {t} = useTranslation();
  if (event.collection === 'rentals') {
    return <RentalEventRow event={event} isLast={isLast} />;
  }
  const params = {entryId: event.entry.id};
  const rowProps = {
    time: event.time,
    userId: event.entry.userId,
    photoCount: event.entry.photoIds.length,
    description: event.entry.note,
    isLast,
  };
  return event.collection === 'careEntries' ? (
    <TimelineRow
      {...rowProps}
      icon={CARE_TYPE_ICONS[event.entry.type]}
      tone="primary"
      title={t(`domain.careType.${event.entry.type}`)}
      link={{name: 'CareEntryDetail', params}}>
      {event.entry.inCare && <PlantStatusChip status="inCare" />}
    </TimelineRow>
  ) : (
    <TimelineRow
      {...rowProps}
      icon="clipboard-check-outline"
      tone="neutral"
      title={t('plants.history.conditionCheck')}
      link={{name: 'ConditionEntryDetail', params}}>
      <ConditionChips entry={event.entry} />
    </TimelineRow>
  );
});
