import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {
  getDateInTimeZone,
  type CalendarDate,
  type Instant,
} from '@frondlet/core/dates';
import {MINUTE_MS} from '../../../config';
import {useAppServices} from './useAppServices';
import {useSignedInState} from './useSession';

export interface DeviceClock {
  getCurrentInstant(): Instant;
}

export function useClock(): DeviceClock {
  const {clock} = useAppServices().device;
  return useMemo(
    () => ({
      getCurrentInstant: () => new Date(clock.getTimeMs()).toISOString(),
    }),
    [clock],
  );
}

let latestDate = {minuteIndex: NaN, timeZone: '', date: ''};

/** Every render of a list row asks for the date, which can change only at a full minute. */
function getCachedDate(timeMs: number, timeZone: string): CalendarDate {
  const minuteIndex = Math.floor(timeMs / MINUTE_MS);
  if (
    minuteIndex !== latestDate.minuteIndex ||
    timeZone !== latestDate.timeZone
  ) {
    latestDate = {
      minuteIndex,
      timeZone,
      date: getDateInTimeZone(timeMs, timeZone),
    };
  }
  return latestDate.date;
}

/** Returns today's date in the organisation's time zone. */
export function useToday(): CalendarDate {
  const {clock, lifecycle} = useAppServices().device;
  const timeZone = useSignedInState(
    state => state.session.organisation.timeZone,
  );
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, MINUTE_MS);
      const unsubscribe = lifecycle.subscribeToChanges(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribeToTime, () =>
    getCachedDate(clock.getTimeMs(), timeZone),
  );
}
