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
  duration: Pick<Duration, 'weeks' | 'months' | 'years'>,
): CalendarDate {
  const start = convertToLocalDate(firstDate);
  const end = add(start, duration);
  // In a shorter month, add() clamps to the last day, which already ends the period.
  const isClamped = !duration.weeks && end.getDate() < start.getDate();
  return addCalendarDays(convertToCalendarDate(end), isClamped ? 0 : -1);
}

export function getLatestDate(
  dates: readonly (CalendarDate | undefined)[],
): CalendarDate | undefined {
  return dates.filter(Boolean).sort().pop();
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
