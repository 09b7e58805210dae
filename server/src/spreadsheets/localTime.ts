import type {Instant} from '@frondlet/core/dates';

// Zone offsets change only at multiples of 15 minutes.
const OFFSET_INTERVAL_MS = 15 * 60_000;
const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

/** Returns a function whose result has the wall-clock time of `timeZone` in its UTC fields. */
export function createLocalTimeConverter(
  timeZone: string,
): (time: Instant) => Date {
  const offsetFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsetsByInterval = new Map<number, number>();
  return time => {
    const timeMs = Date.parse(time);
    const interval = Math.floor(timeMs / OFFSET_INTERVAL_MS);
    let offsetMs = offsetsByInterval.get(interval);
    if (offsetMs === undefined) {
      const [, sign, hours = 0, minutes = 0] =
        OFFSET_PATTERN.exec(offsetFormat.format(timeMs)) ?? [];
      offsetMs =
        (sign === '-' ? -60_000 : 60_000) *
        (Number(hours) * 60 + Number(minutes));
      offsetsByInterval.set(interval, offsetMs);
    }
    return new Date(timeMs + offsetMs);
  };
}
