import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rental} from '@frondlet/core/documents';
import {RentalStateChip, StatusChip} from '../../../shared/components';

interface RentalChipProps {
  rental: Pick<Rental, 'state' | 'conflictReason'>;
  isOverdue: boolean;
}

/** The rental's state, or "Conflict" for a draft that holds a rejected activation. */
export function RentalChip({rental, isOverdue}: RentalChipProps): ReactNode {
  const {t} = useTranslation();
  return rental.conflictReason ? (
    <StatusChip label={t('rentals.conflict.chip')} tone="danger" />
  ) : (
    <RentalStateChip state={rental.state} isOverdue={isOverdue} />
  );
}
