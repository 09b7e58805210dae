import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEffectiveReturnDate} from '@frondlet/core/rentals';
import {Card, DetailRow, TextLink} from '../../../shared/components';
import {useDocument, type RentalSummary} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {PhotoGrid} from '../../photos/components/PhotoGrid';

interface ConflictingRentalCardProps {
  title: string;
  rental: RentalSummary;
}

/** The facts and photos by which the user can tell which handover had the plant. */
export function ConflictingRentalCard({
  title,
  rental,
}: ConflictingRentalCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatPeriod, formatDateTime} = useFormatters();
  const customer = useDocument('customers', rental.customerId);
  const lender = useDocument('users', rental.lenderUserId);
  const {startDate, outSignature} = rental;

  return (
    <Card
      title={title}
      accessory={
        <TextLink
          variant="label"
          label={t('sync.conflict.openRental')}
          link={{name: 'RentalDetail', params: {rentalId: rental.id}}}
        />
      }>
      <DetailRow label={t('sync.conflict.customer')} value={customer?.name} />
      <DetailRow
        label={t('sync.conflict.dates')}
        value={formatPeriod(startDate, getEffectiveReturnDate(rental))}
      />
      <DetailRow
        label={t('sync.conflict.lender')}
        value={lender?.displayName}
      />
      <DetailRow
        label={t('sync.conflict.signed')}
        value={
          outSignature &&
          joinMetadata([
            outSignature.signerName,
            formatDateTime(outSignature.signedAt),
          ])
        }
      />
      <PhotoGrid photoIds={rental.outPhotoIds} />
    </Card>
  );
}
