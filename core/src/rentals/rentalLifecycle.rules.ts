import type {CalendarDate, Instant} from '../dates';
import type {ConflictReason, Plant, Rental, RentalState} from '../documents';
import type {Permission} from '../permissions';
import {changePlantStatus, isPlantEventAllowed} from '../plants';
import {computeAmountDue} from './rental.rules';

const CLOCK_TOLERANCE_MS = 60 * 60_000;

/** When an active or returned rental held its plant. */
export interface RentalPeriod {
  id: string;
  state: RentalState;
  startDate?: CalendarDate;
  returnDate?: CalendarDate;
  signedAt?: Instant;
  returnedAt?: Instant;
  returnRecordedAt?: Instant;
}

export function getRentalPeriod(rental: Rental): RentalPeriod {
  const {id, state, startDate, returnDate, returnedAt, returnRecordedAt} =
    rental;
  const signedAt = rental.outSignature?.signedAt;
  return {
    id,
    state,
    startDate,
    returnDate,
    signedAt,
    returnedAt,
    returnRecordedAt,
  };
}

/** Returns the reason why the plant's present status prevents an activation. */
export function findStatusConflict(plant: Plant): ConflictReason | undefined {
  if (isPlantEventAllowed(plant.status, 'activateRental')) {
    return undefined;
  }
  return plant.status === 'rented'
    ? 'plant_already_rented'
    : 'plant_not_available';
}

/**
 * Finds the returned rental on which the plant was out at `time`. A returnedAt in the
 * future would block the plant until then, so it applies only to a future `time`.
 */
export function findReturnedPeriodAt(
  periods: readonly RentalPeriod[],
  time: Instant,
  currentTime: Instant,
): RentalPeriod | undefined {
  const isFutureTime =
    Date.parse(time) - Date.parse(currentTime) > CLOCK_TOLERANCE_MS;
  return periods.find(
    ({state, signedAt = '', returnedAt = '', returnRecordedAt = returnedAt}) =>
      state === 'returned' &&
      signedAt <= time &&
      time < (isFutureTime ? returnedAt : returnRecordedAt),
  );
}

/** `periods` are those of the plant's other rentals. */
export function findActivationConflict(
  plant: Plant,
  periods: readonly RentalPeriod[],
  handoverTime: Instant,
  currentTime: Instant,
): ConflictReason | undefined {
  return findReturnedPeriodAt(periods, handoverTime, currentTime)
    ? 'plant_already_rented'
    : findStatusConflict(plant);
}

/** Returns the permission that `userId` needs to resolve the rejected activation of `rental`. */
export function getResolutionPermission(
  rental: Pick<Rental, 'lenderUserId'>,
  userId: string,
): Permission {
  return rental.lenderUserId === userId
    ? 'conflicts.resolveOwn'
    : 'conflicts.resolveAny';
}

/** Returns a fully documented rental as active, or as returned when its return is signed too. */
export function confirmRental(rental: Rental): Rental {
  const {dailyRate, startDate, returnDate} = rental;
  const isReturned = rental.returnSignature !== undefined;
  return {
    ...rental,
    state: isReturned ? 'returned' : 'active',
    conflictReason: undefined,
    amountDue:
      isReturned && dailyRate && startDate && returnDate
        ? computeAmountDue(dailyRate, startDate, returnDate)
        : undefined,
  };
}

/** Derives the plant's fields from a rental that has just become active or returned. */
export function applyRentalToPlant(
  plant: Plant,
  rental: Rental,
  currentTime: Instant,
): Plant {
  const isActive = rental.state === 'active';
  const isCounted = plant.currentRentalId === rental.id;
  return {
    ...changePlantStatus(
      plant,
      isActive ? 'rented' : 'available',
      rental.returnedAt ?? rental.outSignature?.signedAt ?? currentTime,
      currentTime,
    ),
    currentRentalId: isActive ? rental.id : undefined,
    rentalCount: plant.rentalCount + (isCounted ? 0 : 1),
  };
}
