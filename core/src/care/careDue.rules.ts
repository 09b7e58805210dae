import {
  addCalendarDays,
  getDateInTimeZone,
  type CalendarDate,
  type Instant,
} from '../dates';
import type {Organisation, Plant, Rental, Species} from '../documents';

/** Time zone offsets are multiples of this, so no local date changes within a quarter of a UTC hour. */
const QUARTER_HOUR_MS = 15 * 60_000;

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

function memoizeByKey<Key, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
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
  // Date conversions are slow, so each is made once.
  const getQuarterHourDate = memoizeByKey((quarterHourCount: number) =>
    getDateInTimeZone(
      quarterHourCount * QUARTER_HOUR_MS,
      organisation.timeZone,
    ),
  );
  const getLocalDate = (time: Instant): CalendarDate =>
    getQuarterHourDate(Math.floor(Date.parse(time) / QUARTER_HOUR_MS));
  const getDayAdder = memoizeByKey((dayCount: number) =>
    memoizeByKey((date: CalendarDate) => addCalendarDays(date, dayCount)),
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
    return {lastCareDate, dueDate: getDayAdder(intervalDays)(baseDate)};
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
