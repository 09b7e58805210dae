import {clampInstant, type Instant} from '../dates';
import type {ConflictReason, Plant, Rental} from '../documents';
import {
  applyRentalToPlant,
  confirmRental,
  findStatusConflict,
  getRentalPeriod,
  type RentalPeriod,
} from '../rentals';
import type {ConflictResolution} from './conflict.schemas';

/** Sorts after every supported date and instant. */
const OPEN_END = '9999';

type ResolutionRefusal =
  ConflictReason | 'not_in_conflict' | 'dates_overlap' | 'invalid_dates';

interface ResolutionInput {
  rental: Rental;
  resolution: ConflictResolution;
  /** The plant that the rental is to hold. */
  plant: Plant;
  /** That plant's active and returned rentals. */
  periods: readonly RentalPeriod[];
  currentTime: Instant;
}

type ResolutionResult =
  | {status: 'ok'; rental: Rental; plant?: Plant}
  | {status: 'refused'; reason: ResolutionRefusal; overlap?: RentalPeriod};

/** Both ends are rental days. A rental without a returnDate has no end. */
export function findDateOverlap<Period extends RentalPeriod>(
  {startDate = '', returnDate = OPEN_END}: Partial<RentalPeriod>,
  periods: readonly Period[],
): Period | undefined {
  return periods.find(
    other =>
      (other.state === 'active' || other.state === 'returned') &&
      (other.startDate ?? '') <= returnDate &&
      startDate <= (other.returnDate ?? OPEN_END),
  );
}

function findTimeOverlap(
  {signedAt = '', returnedAt = OPEN_END}: RentalPeriod,
  periods: readonly RentalPeriod[],
): RentalPeriod | undefined {
  return periods.find(
    other =>
      (other.signedAt ?? '') < returnedAt &&
      signedAt < (other.returnRecordedAt ?? other.returnedAt ?? OPEN_END),
  );
}

function confirmResolvedRental(
  draft: Rental,
  {plant, currentTime}: ResolutionInput,
): ResolutionResult {
  const rental = confirmRental(draft);
  if (rental.state === 'returned') {
    // The rental is over, so it only joins the plant's history.
    const rentalCount = plant.rentalCount + 1;
    return {status: 'ok', rental, plant: {...plant, rentalCount}};
  }
  const reason = findStatusConflict(plant);
  return reason
    ? {status: 'refused', reason}
    : {
        status: 'ok',
        rental,
        plant: applyRentalToPlant(plant, rental, currentTime),
      };
}

/** Resolves a draft with a conflictReason. Its signatures and their snapshots stay as signed. */
export function resolveRejectedActivation(
  input: ResolutionInput,
): ResolutionResult {
  const {rental: stored, resolution, periods, currentTime} = input;
  if (!stored.conflictReason) {
    return {status: 'refused', reason: 'not_in_conflict'};
  }
  const rental: Rental = {
    ...stored,
    conflictReason: undefined,
    updatedAt: clampInstant(currentTime, stored.updatedAt, currentTime),
  };
  if (resolution.action === 'cancel') {
    return {status: 'ok', rental: {...rental, state: 'cancelled'}};
  }
  if (resolution.action === 'assignPlant') {
    const overlap = findTimeOverlap(getRentalPeriod(rental), periods);
    return overlap
      ? {status: 'refused', reason: 'plant_already_rented', overlap}
      : confirmResolvedRental(
          {...rental, plantId: input.plant.id, originalPlantId: stored.plantId},
          input,
        );
  }
  const {startDate, plannedReturnDate} = resolution;
  const returnDate =
    stored.returnDate && (resolution.returnDate ?? stored.returnDate);
  if (plannedReturnDate < startDate || (returnDate ?? OPEN_END) < startDate) {
    return {status: 'refused', reason: 'invalid_dates'};
  }
  const overlap = findDateOverlap({startDate, returnDate}, periods);
  return overlap
    ? {status: 'refused', reason: 'dates_overlap', overlap}
    : confirmResolvedRental(
        {...rental, startDate, plannedReturnDate, returnDate},
        input,
      );
}
