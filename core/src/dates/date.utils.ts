import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';

/** A date without a time zone, as YYYY-MM-DD. String order is date order. */
export type CalendarDate = string;

/** A UTC time in ISO 8601 with milliseconds. String order is time order. */
export type Instant = string;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns local noon of `date`; noon exists on daylight-saving transition days. */
export function convertToLocalDate(date: CalendarDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

export function convertToCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, {representation: 'date'});
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return convertToCalendarDate(addDays(convertToLocalDate(date), dayCount));
}

/** Returns toDate minus fromDate in days: 0 for equal dates, negative if toDate is earlier. */
export function countDaysBetween(
  fromDate: CalendarDate,
  toDate: CalendarDate,
): number {
  return differenceInCalendarDays(
    convertToLocalDate(toDate),
    convertToLocalDate(fromDate),
  );
}

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  // Intl ignores case, so the lower-case key bounds the cache by the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let dateFormat = dateFormatsByTimeZone.get(cacheKey);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(cacheKey, dateFormat);
  }
  return dateFormat;
}

/** Returns the date of `time` (an instant or epoch milliseconds) in the IANA `timeZone`. */
export function getDateInTimeZone(
  time: Instant | number,
  timeZone: string,
): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone)
    .format(new Date(time))
    .split('/');
  return `${year}-${month}-${day}`;
}

export function isValidTimeZone(timeZone: string): boolean {
  // Intl accepts offsets such as "+02:00", whose sign PostgreSQL inverts.
  if (!/^[A-Za-z]/.test(timeZone)) {
    return false;
  }
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}
