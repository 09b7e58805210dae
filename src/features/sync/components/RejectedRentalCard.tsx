import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, IconTile, ListCard} from '../../../shared/components';
import {useDocument, type RentalSummary} from '../../../shared/hooks/data';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {ACTION_ICONS} from '../action.utils';

interface RejectedRentalCardProps {
  rental: RentalSummary;
}

export function RejectedRentalCard({
  rental,
}: RejectedRentalCardProps): ReactNode {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const plant = useDocument('plants', rental.plantId);
  const customer = useDocument('customers', rental.customerId);
  return (
    <ListCard
      isHighlighted
      link={{name: 'RentalConflict', params: {rentalId: rental.id}}}
      leading={<IconTile icon={ACTION_ICONS.rentOut} tone="danger" />}
      title={joinMetadata([plant?.code, customer?.name])}
      metadata={[getErrorText({code: rental.conflictReason})]}
      detail={[t('sync.draftKept')]}
      trailing={<Icon name="chevron-right" />}
    />
  );
}
