import type {
  CareType,
  PlantRating,
  PlantStatus,
  PotRating,
  RentalState,
} from '@frondlet/core/documents';
import type {Tone} from '../../theme';
import type {IconName} from '../components/ui/Icon';

export const PLANT_STATUS_TONES: Record<PlantStatus, Tone> = {
  available: 'success',
  rented: 'info',
  inCare: 'warning',
  retired: 'neutral',
};

export const RENTAL_STATE_TONES: Record<RentalState | 'overdue', Tone> = {
  draft: 'neutral',
  active: 'info',
  returned: 'neutral',
  cancelled: 'neutral',
  overdue: 'danger',
};

export const PLANT_RATING_TONES: Record<PlantRating, Tone> = {
  good: 'success',
  fair: 'info',
  poor: 'warning',
  dead: 'warning',
};

export const POT_RATING_TONES: Record<PotRating, Tone> = {
  intact: 'success',
  damaged: 'warning',
  broken: 'warning',
};

export const CARE_TYPE_ICONS: Record<CareType, IconName> = {
  watering: 'watering-can-outline',
  fertilizing: 'bottle-tonic-outline',
  trimming: 'content-cut',
  repotting: 'shovel',
  pestTreatment: 'bug-outline',
  other: 'dots-horizontal',
};
