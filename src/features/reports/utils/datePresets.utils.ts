import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfYear} from 'date-fns/endOfYear';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';
import {
  convertToCalendarDate,
  convertToLocalDate,
  type CalendarDate,
} from '@frondlet/core/dates';

interface DatePreset {
  name: 'today' | 'thisWeek' | 'thisMonth' | 'lastMonth' | 'thisYear';
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

export function listDatePresets(today: CalendarDate): DatePreset[] {
  const date = convertToLocalDate(today);
  const lastMonth = subMonths(date, 1);
  const ranges = [
    ['today', date, date],
    ['thisWeek', startOfISOWeek(date), endOfISOWeek(date)],
    ['thisMonth', startOfMonth(date), endOfMonth(date)],
    ['lastMonth', startOfMonth(lastMonth), endOfMonth(lastMonth)],
    ['thisYear', startOfYear(date), endOfYear(date)],
  ] as const;
  return ranges.map(([name, start, end]) => ({
    name,
    fromDate: convertToCalendarDate(start),
    toDate: convertToCalendarDate(end),
  }));
}
