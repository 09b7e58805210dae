import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {Banner, Columns, MissingRecordScreen} from '../../../shared/components';
import {ActionScreen} from '../../../shared/components/layout/ActionScreen';
import {useToday} from '../../../shared/hooks/data';
import {RentalSideCard} from '../components/detail/RentalSideCard';
import {RentalSummaryCard} from '../components/detail/RentalSummaryCard';
import {useRentalDetail} from '../hooks/useRentalDetail';

function RentalNotice({rental}: {rental: Rental}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  if (rental.conflictReason) {
    return (
      <Banner
        tone="danger"
        title={t(`errors.${rental.conflictReason}`)}
        message={t('rentals.conflict.message')}
        actions={[
          {
            label: t('rentals.conflict.action'),
            link: {name: 'RentalConflict', params: {rentalId: rental.id}},
          },
        ]}
      />
    );
  }
  return (
    isRentalOverdue(rental, today) && (
      <Banner
        tone="danger"
        icon="clock-alert-outline"
        message={t('rentals.detail.overdue', {
          count: countDaysBetween(rental.plannedReturnDate ?? today, today),
        })}
      />
    )
  );
}

export function RentalDetailScreen(): ReactNode {
  const {result, title, customerName, actions, correctionAction} =
    useRentalDetail();

  if (result.status !== 'ready') {
    return <MissingRecordScreen title={title} result={result} />;
  }

  const rental = result.document;
  return (
    <ActionScreen
      title={title}
      subtitle={customerName}
      editAction={correctionAction}
      actions={actions}>
      <RentalNotice rental={rental} />
      <RentalSummaryCard rental={rental} />
      <Columns>
        <RentalSideCard rental={rental} side="out" />
        {(rental.state === 'active' || rental.returnSignature) && (
          <RentalSideCard rental={rental} side="return" />
        )}
      </Columns>
    </ActionScreen>
  );
}
