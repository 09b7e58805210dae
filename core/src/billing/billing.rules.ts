import {addCalendarDays, type CalendarDate} from '../dates';
import type {MailState} from '../mail';
import {convertToHundredths, convertToMoney, type Money} from '../money';
import {countRentalDays} from '../rentals';
import {compareKeys} from '../text';
import type {LineTotals} from './billing.schemas';
import {
  intersectRanges,
  mergeRanges,
  subtractRange,
  type DateRange,
} from './dateRange.utils';
import type {BillingLine, LineType} from './statement.schemas';

/** The terms of an active or returned rental. */
export interface BillableRental {
  id: string;
  startDate: CalendarDate;
  returnDate?: CalendarDate | null;
  dailyRate: Money;
}

/** The net effect of a rental's lines on statements that are not voided. */
export interface BilledDays {
  /** Sorted and disjoint. There are several only after billingStartDate has moved past billed days. */
  dateRanges: readonly DateRange[];
  dailyRate: Money;
}

export interface BillingPeriod {
  periodEndDate: CalendarDate;
  billingStartDate?: CalendarDate;
}

export interface RentalBill {
  lines: BillingLine[];
  /** The rental's billed days once `lines` are issued. */
  billedDays: BilledDays;
}

export const NO_BILLED_DAYS: BilledDays = {dateRanges: [], dailyRate: '0.00'};

/** Returns the last day of the month before `today`. */
export function getDefaultPeriodEndDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(`${today.slice(0, 7)}-01`, -1);
}

/** A customer billed through exactly periodEndDate is not skipped, so that late changes can be billed at once. */
export function isBilledPast(
  billedThroughDate: CalendarDate | null | undefined,
  periodEndDate: CalendarDate,
): boolean {
  return (billedThroughDate ?? '') > periodEndDate;
}

/**
 * Returns what has accrued through periodEndDate less what is billed, split into
 * lines of one unit price each. Days before billingStartDate are never charged, but
 * those that are billed already stay billed and can still be credited or adjusted.
 */
export function computeRentalBill(
  {id: rentalId, startDate, returnDate, dailyRate}: BillableRental,
  billed: BilledDays,
  {periodEndDate, billingStartDate = startDate}: BillingPeriod,
): RentalBill {
  const accruedRange: DateRange = [
    startDate,
    returnDate && returnDate < periodEndDate ? returnDate : periodEndDate,
  ];
  const retainedRanges = intersectRanges(billed.dateRanges, accruedRange);
  const creditedRanges = subtractRange(billed.dateRanges, accruedRange);
  const chargedRanges = billed.dateRanges.reduce(
    subtractRange,
    intersectRanges([accruedRange], [billingStartDate, periodEndDate]),
  );

  const lines: BillingLine[] = [];
  function addLines(
    lineType: LineType,
    ranges: readonly DateRange[],
    unitHundredths: number,
  ): void {
    for (const [fromDate, toDate] of unitHundredths === 0 ? [] : ranges) {
      const dayCount = countRentalDays(fromDate, toDate);
      lines.push({
        rentalId,
        lineType,
        fromDate,
        toDate,
        dayCount,
        unitPrice: convertToMoney(unitHundredths),
        amount: convertToMoney(dayCount * unitHundredths),
      });
    }
  }
  const rate = convertToHundredths(dailyRate);
  const billedRate = convertToHundredths(billed.dailyRate);
  addLines('credit', creditedRanges, -billedRate);
  addLines('adjustment', retainedRanges, rate - billedRate);
  addLines('charge', chargedRanges, rate);

  return {
    lines: lines.sort((left, right) =>
      compareKeys(left.fromDate, right.fromDate),
    ),
    billedDays: {
      dateRanges: mergeRanges([...retainedRanges, ...chargedRanges]),
      dailyRate,
    },
  };
}

/** True when a statement's latest mail is delivered or still being attempted. */
export function isMailed(mailState?: MailState | null): boolean {
  return Boolean(mailState) && mailState !== 'failed';
}

export function sumLines(lines: readonly BillingLine[]): LineTotals {
  const sums = {charge: 0, credit: 0, adjustment: 0};
  for (const {lineType, amount} of lines) {
    sums[lineType] += convertToHundredths(amount);
  }
  return {
    chargeAmount: convertToMoney(sums.charge),
    creditAmount: convertToMoney(sums.credit),
    adjustmentAmount: convertToMoney(sums.adjustment),
    totalAmount: convertToMoney(sums.charge + sums.credit + sums.adjustment),
  };
}
