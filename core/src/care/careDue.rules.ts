import {
  addCalendarDays,
  getDateInTimeZone,
  type CalendarDate,
  type Instant,
} from '../dates';
import type {Organisation, Plant, Rental, Species} from '../documents';

export interface CareRental extends Pick<
  Rental,
  'state' | 'plantId' | 'customerId' | 'startDate'
> {
  outSignature?: {signedAt: Instant};
}

export interface CareDueSources {
  organisation: Pick<Organisation, 'timeZone' | 'careIntervalDays'>;
  plants: ReadonlyMap<string, Pick<Plant, 'speciesId'>>;
  species: ReadonlyMap<string, Pick<Species, 'careIntervalDays'>>;
  /** By plant id. */
  latestEntries: Pick<
    ReadonlyMap<string, {careEntry?: {capturedAt: Instant}}>,
    'get'
  >;
}

export interface CareSchedule {
  /** Absent when the plant has no care entry. */
  lastCareDate?: CalendarDate;
  dueDate: CalendarDate;
}

export interface CustomerCareSchedule {
  customerId: string;
  plantCount: number;
  /** The plants whose dueDate is today or earlier. */
  duePlantCount: number;
  /** The earliest of the plants' due dates. */
  dueDate: CalendarDate;
}

function getCachedDate(
  cache: Map<string, CalendarDate>,
  cacheKey: string,
  computeDate: () => CalendarDate,
): CalendarDate {
  const date = cache.get(cacheKey) ?? computeDate();
  cache.set(cacheKey, date);
  return date;
}

/**
 * Returns a function that schedules an active rental's plant: it is due one care interval (its
 * species', else the organisation's) after its latest care entry or its handover, whichever is later.
 */
export function createCareScheduler({
  organisation,
  plants,
  species,
  latestEntries,
}: CareDueSources): (rental: CareRental) => CareSchedule {
  // Date conversions are slow, and the plants of one visit or delivery share their times.
  const cache = new Map<string, CalendarDate>();
  const getLocalDate = (time: Instant): CalendarDate =>
    getCachedDate(cache, time, () =>
      getDateInTimeZone(time, organisation.timeZone),
    );

  return ({plantId, startDate = '', outSignature}) => {
    const careEntry = latestEntries.get(plantId)?.careEntry;
    const lastCareDate = careEntry && getLocalDate(careEntry.capturedAt);
    // A handover that is entered late is signed after its startDate, and a replacement before it.
    const signedDate = outSignature && getLocalDate(outSignature.signedAt);
    const handoverDate =
      signedDate && signedDate < startDate ? signedDate : startDate;
    const baseDate =
      lastCareDate && lastCareDate > handoverDate ? lastCareDate : handoverDate;
    const intervalDays =
      species.get(plants.get(plantId)?.speciesId ?? '')?.careIntervalDays ??
      organisation.careIntervalDays;
    return {
      lastCareDate,
      dueDate: getCachedDate(cache, `${baseDate}+${intervalDays}`, () =>
        addCalendarDays(baseDate, intervalDays),
      ),
    };
  };
}

/** Returns one schedule per customer with an active rental, in no defined order. */
export function listCustomerCareSchedules(
  rentals: Iterable<CareRental>,
  sources: CareDueSources,
  today: CalendarDate,
): CustomerCareSchedule[] {
  const getCareSchedule = createCareScheduler(sources);
  const schedulesByCustomerId = new Map<string, CustomerCareSchedule>();
  for (const rental of rentals) {
    const {state, customerId} = rental;
    if (state !== 'active' || !customerId) {
      continue;
    }
    const {dueDate} = getCareSchedule(rental);
    const schedule = schedulesByCustomerId.get(customerId) ?? {
      customerId,
      plantCount: 0,
      duePlantCount: 0,
      dueDate,
    };
    schedule.plantCount += 1;
    schedule.duePlantCount += dueDate <= today ? 1 : 0;
    schedule.dueDate = dueDate < schedule.dueDate ? dueDate : schedule.dueDate;
    schedulesByCustomerId.set(customerId, schedule);
  }
  return [...schedulesByCustomerId.values()];
}
