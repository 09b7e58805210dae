import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {
  convertToCalendarDate,
  convertToLocalDate,
  type CalendarDate,
} from '../dates';
import type {MonthFigures} from './statistics.schemas';

const MONTH_COUNT = 12;

export type MonthRange = Pick<MonthFigures, 'fromDate' | 'toDate'>;

/** Returns 12 months, oldest first, that end yearOffset years before the current month. No range passes `today`. */
export function listMonthRanges(
  today: CalendarDate,
  yearOffset: number,
): MonthRange[] {
  return Array.from({length: MONTH_COUNT}, (_value, index) => {
    const month = subMonths(
      convertToLocalDate(today),
      MONTH_COUNT * (yearOffset + 1) - index - 1,
    );
    const lastDate = convertToCalendarDate(lastDayOfMonth(month));
    return {
      fromDate: convertToCalendarDate(startOfMonth(month)),
      toDate: lastDate < today ? lastDate : today,
    };
  });
}

/**
 * Returns a fraction from 0 to 1, or undefined for a month without stock. A plant that is
 * returned and rented out on one day has two rental days, so the quotient can exceed 1.
 */
export function computeUtilisation({
  rentalDayCount,
  stockDayCount,
}: MonthFigures): number | undefined {
  return stockDayCount > 0
    ? Math.min(1, rentalDayCount / stockDayCount)
    : undefined;
}
