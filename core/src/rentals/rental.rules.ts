import {countDaysBetween, type CalendarDate} from '../dates';
import type {RentalFields} from '../documents';
import {convertToHundredths, convertToMoney, type Money} from '../money';

/** Counts startDate and returnDate both, and at least 1 day. */
export function countRentalDays(
  startDate: CalendarDate,
  returnDate: CalendarDate,
): number {
  return Math.max(1, countDaysBetween(startDate, returnDate) + 1);
}

export function computeAmountDue(
  dailyRate: Money,
  startDate: CalendarDate,
  returnDate: CalendarDate,
): Money {
  return convertToMoney(
    convertToHundredths(dailyRate) * countRentalDays(startDate, returnDate),
  );
}

export function isRentalOverdue(
  rental: Pick<RentalFields, 'state' | 'plannedReturnDate'>,
  today: CalendarDate,
): boolean {
  return (
    rental.state === 'active' &&
    rental.plannedReturnDate !== undefined &&
    today > rental.plannedReturnDate
  );
}

/** Returns the date that "sort by return date" uses. */
export function getEffectiveReturnDate(
  rental: Pick<RentalFields, 'returnDate' | 'plannedReturnDate'>,
): CalendarDate | undefined {
  return rental.returnDate ?? rental.plannedReturnDate;
}
