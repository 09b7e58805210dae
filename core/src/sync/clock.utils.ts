import type {Collection} from '../documents';

const FRACTION_PATTERN = /\.(\d+)/;

/**
 * The order in which one transaction's writes get their clock values. A derived change
 * precedes its cause, so a cursor past a pushed document is past all that its item changed.
 */
export const WRITE_ORDER: readonly Collection[] = [
  'organisations',
  'users',
  'species',
  'customers',
  'plants',
  'conditionEntries',
  'rentals',
  'careEntries',
  'deletionRequests',
];

/** The values of one transaction share their millisecond, and toISOString is slow. */
let formattedTime = {timeMs: NaN, text: ''};

/** Formats microseconds since the epoch as an ISO time with 6 fraction digits. */
export function formatClockValue(microseconds: number): string {
  const timeMs = Math.floor(microseconds / 1_000);
  if (timeMs !== formattedTime.timeMs) {
    formattedTime = {timeMs, text: new Date(timeMs).toISOString().slice(0, -1)};
  }
  return `${formattedTime.text}${String(microseconds % 1_000).padStart(3, '0')}Z`;
}

/** Parses an ISO time to microseconds since the epoch, which a Date would truncate. */
export function parseClockValue(time: string): number {
  const fraction = FRACTION_PATTERN.exec(time)?.[1] ?? '';
  return (
    Date.parse(time.replace(FRACTION_PATTERN, '')) * 1_000 +
    Number(fraction.padEnd(6, '0').slice(0, 6))
  );
}

/** Returns a value above `clock` that follows the wall time whenever the wall time is ahead. */
export function getNextClockValue(clock: number, timeMs: number): number {
  return Math.max(clock + 1, timeMs * 1_000);
}
