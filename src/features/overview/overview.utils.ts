import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {
  addCalendarDays,
  convertToCalendarDate,
  convertToLocalDate,
  type CalendarDate,
} from '@frondlet/core/dates';
import type {ReportQuery} from '@frondlet/core/reports';

export const RECENT_DAY_COUNT = 7;

/** The report behind each figure, and the number of its rows that the page needs. */
export const FIGURE_SOURCES = {
  available: {collection: 'plants', limit: 1},
  rented: {collection: 'plants', limit: 1},
  inCare: {collection: 'plants', limit: 1},
  retired: {collection: 'plants', limit: 1},
  overdue: {collection: 'rentals', limit: 4},
  dueThisWeek: {collection: 'rentals', limit: 4},
  poorCondition: {collection: 'plants', limit: 4},
  customers: {collection: 'customers', limit: 6},
  handovers: {collection: 'rentals', limit: 4},
  returns: {collection: 'rentals', limit: 4},
  care: {collection: 'careEntries', limit: 4},
} as const;

export type FigureName = keyof typeof FIGURE_SOURCES;

/** One query both loads a figure and opens its table, so their counts agree. */
export function createFigureQueries(
  today: CalendarDate,
): Record<FigureName, ReportQuery> {
  const weekEndDate = convertToCalendarDate(
    endOfISOWeek(convertToLocalDate(today)),
  );
  const recentDate = addCalendarDays(today, 1 - RECENT_DAY_COUNT);
  return {
    available: {status: 'available'},
    rented: {status: 'rented'},
    inCare: {status: 'inCare'},
    retired: {status: 'retired'},
    overdue: {overdue: 'true', sort: 'returnDate', order: 'asc'},
    dueThisWeek: {
      state: 'active',
      returnFromDate: today,
      returnToDate: weekEndDate,
      sort: 'returnDate',
      order: 'asc',
    },
    poorCondition: {
      status: 'available,rented,inCare',
      plantRating: 'poor,dead',
    },
    customers: {sort: 'activeRentalCount', order: 'desc'},
    handovers: {state: 'active,returned', fromDate: recentDate},
    returns: {
      state: 'returned',
      returnFromDate: recentDate,
      sort: 'returnDate',
      order: 'desc',
    },
    care: {fromDate: recentDate},
  };
}
