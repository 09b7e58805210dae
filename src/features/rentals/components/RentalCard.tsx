import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEffectiveReturnDate, isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  IconTile,
  LIST_CARD_HEIGHTS,
  ListCard,
  RentalStateChip,
  StatusChip,
} from '../../../shared/components';
import {
  useDocument,
  useSession,
  useToday,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';

export const RENTAL_CARD_HEIGHT = LIST_CARD_HEIGHTS.threeLines;

interface RentalCardProps {
  rental: RentalSummary;
  /** The record whose page shows the card; the card does not repeat its name. */
  context?: 'plant' | 'customer';
}

export const RentalCard = memo(function RentalCardContent({
  rental,
  context,
}: RentalCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const isOverdue = isRentalOverdue(rental, useToday());
  const plant = useDocument('plants', rental.plantId);
  const species = useDocument('species', plant?.speciesId);
  const lender = useDocument('users', rental.lenderUserId);
  const customerName =
    useDocument('customers', rental.customerId)?.name ??
    t('rentals.noCustomer');
  const period = [rental.startDate, getEffectiveReturnDate(rental)]
    .flatMap(date => (date ? formatDate(date) : []))
    .join(' – ');

  return (
    <ListCard
      leading={
        <IconTile icon="truck-outline" tone={isOverdue ? 'danger' : 'info'} />
      }
      title={
        context === 'plant'
          ? customerName
          : joinMetadata([plant?.code, species?.commonName])
      }
      metadata={[!context && customerName, lender?.displayName]}
      detail={[period]}
      trailing={
        <>
          {rental.conflictReason ? (
            <StatusChip label={t('rentals.conflict.chip')} tone="danger" />
          ) : (
            <RentalStateChip state={rental.state} isOverdue={isOverdue} />
          )}
          {rental.amountDue && (
            <AppText variant="label">
              {formatMoney(rental.amountDue, currency)}
            </AppText>
          )}
        </>
      }
      isHighlighted={isOverdue}
      link={{name: 'RentalDetail', params: {rentalId: rental.id}}}
    />
  );
});
