import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEffectiveReturnDate, isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  CodeText,
  LIST_CARD_HEIGHTS,
  ListCard,
} from '../../../shared/components';
import {
  useDocument,
  useToday,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors} from '../../../theme';
import {PlantThumbnail} from '../../plants/components/PlantThumbnail';
import {useRentalTexts} from '../hooks/useRentalTexts';
import {RentalChip} from './RentalChip';

export const RENTAL_CARD_HEIGHT = LIST_CARD_HEIGHTS.threeLines;

/** A longer code needs the whole title line of a small phone. */
const MAX_SHORT_CODE_LENGTH = 12;

interface RentalCardProps {
  rental: RentalSummary;
  /** The record whose page shows the card; the card does not repeat its name. */
  context?: 'plant' | 'customer';
  /** Removes the link to the rental's page. */
  isStatic?: boolean;
}

export const RentalCard = memo(function RentalCardContent({
  rental,
  context,
  isStatic,
}: RentalCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {formatAmount, formatDailyRate} = useRentalTexts();
  const {id: rentalId, startDate, dailyRate, amountDue} = rental;
  const isOverdue = isRentalOverdue(rental, useToday());
  const plant = useDocument('plants', rental.plantId);
  const species = useDocument('species', plant?.speciesId);
  const lender = useDocument('users', rental.lenderUserId);
  const customerName =
    useDocument('customers', rental.customerId)?.name ??
    t('rentals.noCustomer');
  const plantTitle =
    plant && plant.code.length > MAX_SHORT_CODE_LENGTH ? (
      <CodeText code={plant.code} />
    ) : (
      joinMetadata([plant?.code, species?.commonName])
    );

  return (
    <ListCard
      leading={<PlantThumbnail plant={plant} />}
      title={context === 'plant' ? customerName : plantTitle}
      metadata={[!context && customerName, lender?.displayName]}
      detail={[formatPeriod(startDate, getEffectiveReturnDate(rental))]}
      trailing={
        <>
          <RentalChip rental={rental} isOverdue={isOverdue} />
          {amountDue ? (
            <AppText variant="label">{formatAmount(amountDue)}</AppText>
          ) : (
            dailyRate && (
              <AppText variant="metadata" color={colors.textOnTint}>
                {formatDailyRate(dailyRate)}
              </AppText>
            )
          )}
        </>
      }
      isHighlighted={isOverdue}
      maxLineCount={isStatic ? 2 : 1}
      link={isStatic ? undefined : {name: 'RentalDetail', params: {rentalId}}}
    />
  );
});
