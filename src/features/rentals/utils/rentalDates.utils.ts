import type {Duration} from 'date-fns';
import {add} from 'date-fns/add';
import {
  addCalendarDays,
  convertToCalendarDate,
  convertToLocalDate,
  type CalendarDate,
} from '@frondlet/core/dates';
import type {RentalFields} from '@frondlet/core/documents';
import type {RentalSummary} from '../../../services/documents/documents.types';

/** Returns the last day of a period that includes firstDate: one week is 7 charged days. */
export function getPeriodEndDate(
  firstDate: CalendarDate,
  duration: Duration,
): CalendarDate {
  return addCalendarDays(
    convertToCalendarDate(add(convertToLocalDate(firstDate), duration)),
    -1,
  );
}

export function getLatestDate(
  dates: readonly (CalendarDate | undefined)[],
): CalendarDate | undefined {
  return dates.filter(Boolean).sort().pop();
}

export function formatPeriod(
  dates: readonly (CalendarDate | undefined)[],
  formatDate: (date: CalendarDate) => string,
): string {
  return dates.flatMap(date => (date ? formatDate(date) : [])).join(' – ');
}

/** A replacement stands where the old plant stood. It starts the next day, so that swapDate is charged once. */
export function createReplacementTerms(
  replacedRental: RentalSummary,
  swapDate: CalendarDate,
): Partial<RentalFields> {
  const {id, customerId, dailyRate, placement} = replacedRental;
  const {deliveryLocation, plannedReturnDate} = replacedRental;
  const startDate = addCalendarDays(swapDate, 1);
  return {
    replacesRentalId: id,
    customerId,
    dailyRate,
    placement,
    ...(deliveryLocation.address && {deliveryLocation}),
    startDate,
    plannedReturnDate: getLatestDate([plannedReturnDate, startDate]),
  };
}
