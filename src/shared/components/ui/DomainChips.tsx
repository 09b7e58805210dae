import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  PlantRating,
  PlantStatus,
  PotRating,
  RentalState,
} from '@frondlet/core/documents';
import {
  PLANT_RATING_TONES,
  PLANT_STATUS_TONES,
  POT_RATING_TONES,
  RENTAL_STATE_TONES,
} from '../../utils/appearance.utils';
import {StatusChip} from './StatusChip';

export function PlantStatusChip({status}: {status: PlantStatus}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`domain.plantStatus.${status}`)}
      tone={PLANT_STATUS_TONES[status]}
    />
  );
}

export function RentalStateChip({
  state,
  isOverdue,
}: {
  state: RentalState;
  isOverdue?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const displayedState = isOverdue ? 'overdue' : state;
  return (
    <StatusChip
      label={t(`domain.rentalState.${displayedState}`)}
      tone={RENTAL_STATE_TONES[displayedState]}
    />
  );
}

export function PlantRatingChip({rating}: {rating: PlantRating}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`domain.plantRating.${rating}`)}
      tone={PLANT_RATING_TONES[rating]}
    />
  );
}

export function PotRatingChip({rating}: {rating: PotRating}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`domain.potRating.${rating}`)}
      tone={POT_RATING_TONES[rating]}
    />
  );
}
