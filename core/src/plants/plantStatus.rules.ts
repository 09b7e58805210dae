import {clampInstant, type Instant} from '../dates';
import type {
  CareEntryFields,
  ConditionEntryFields,
  Plant,
  PlantStatus,
} from '../documents';

type PlantEvent =
  'activateRental' | 'returnRental' | 'setInCare' | 'clearInCare' | 'retire';

const STATUS_TRANSITIONS: Record<
  PlantEvent,
  Partial<Record<PlantStatus, PlantStatus>>
> = {
  activateRental: {available: 'rented'},
  returnRental: {rented: 'available'},
  setInCare: {available: 'inCare', inCare: 'inCare', retired: 'inCare'},
  clearInCare: {inCare: 'available'},
  retire: {available: 'retired', inCare: 'retired'},
};

/** Returns undefined when `event` is forbidden in `status`. */
export function getNextPlantStatus(
  status: PlantStatus,
  event: PlantEvent,
): PlantStatus | undefined {
  return STATUS_TRANSITIONS[event][status];
}

export function isPlantEventAllowed(
  status: PlantStatus,
  event: PlantEvent,
): boolean {
  return getNextPlantStatus(status, event) !== undefined;
}

/**
 * Sets `status` as of capturedAt. statusChangedAt never decreases and never passes
 * currentTime, where it would make the plant ignore correctly timed care entries.
 */
export function changePlantStatus(
  plant: Plant,
  status: PlantStatus,
  capturedAt: Instant,
  currentTime: Instant,
): Plant {
  const statusChangedAt = clampInstant(
    capturedAt,
    plant.statusChangedAt,
    currentTime,
  );
  return {
    ...plant,
    status,
    statusChangedAt,
    retiredAt: status === 'retired' ? statusChangedAt : undefined,
  };
}

export function getStatusAfterCareEntry(
  plant: Pick<Plant, 'status' | 'statusChangedAt'>,
  entry: Pick<CareEntryFields, 'inCare' | 'capturedAt'>,
): PlantStatus {
  if (plant.statusChangedAt && entry.capturedAt < plant.statusChangedAt) {
    return plant.status;
  }
  const event = entry.inCare ? 'setInCare' : 'clearInCare';
  return getNextPlantStatus(plant.status, event) ?? plant.status;
}

/** True for the ratings after which the app offers care and warns before renting out. */
export function isPoorCondition({
  plantRating,
  potRating,
}: Partial<Pick<ConditionEntryFields, 'plantRating' | 'potRating'>>): boolean {
  return (
    plantRating === 'poor' || plantRating === 'dead' || potRating === 'broken'
  );
}
