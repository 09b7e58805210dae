import {describe, test} from 'node:test';
import {
  applyRentalCorrection,
  computeRentalBill,
  getDefaultPeriodEndDate,
  NO_BILLED_DAYS,
  sumLines,
  type BillableRental,
  type BillingLine,
  type BillingPeriod,
  type CorrectionInput,
} from '@frondlet/core/billing';
import {addCalendarDays, countDaysBetween} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import {convertToHundredths, convertToMoney} from '@frondlet/core/money';
import {computeAmountDue, type RentalPeriod} from '@frondlet/core/rentals';
import {expect} from 'expect';
import fc from 'fast-check';
import {buildHandover, buildReturn} from '../support/documents';

const RENTAL = {id: 'rental', startDate: '2026-02-20', dailyRate: '2.50'};

/** Returns a function that bills RENTAL, with the changes so far, and describes the new lines. */
function createBiller() {
  let rental: BillableRental = RENTAL;
  let billedDays = NO_BILLED_DAYS;
  return (
    periodEndDate: string,
    {
      billingStartDate,
      ...changes
    }: Partial<BillableRental & BillingPeriod> = {},
  ) => {
    rental = {...rental, ...changes};
    const period = {periodEndDate, billingStartDate};
    const bill = computeRentalBill(rental, billedDays, period);
    billedDays = bill.billedDays;
    return bill.lines.map(
      line =>
        `${line.lineType} ${line.fromDate.slice(5)}..${line.toDate.slice(5)} ${line.dayCount} × ${line.unitPrice} = ${line.amount}`,
    );
  };
}

describe('computeRentalBill', () => {
  test('charges each day once and credits a late return', () => {
    const billRental = createBiller();
    expect(billRental('2026-01-31')).toEqual([]);
    expect(billRental('2026-02-28')).toEqual([
      'charge 02-20..02-28 9 × 2.50 = 22.50',
    ]);
    expect(billRental('2026-03-31')).toEqual([
      'charge 03-01..03-31 31 × 2.50 = 77.50',
    ]);
    expect(billRental('2026-03-31')).toEqual([]);
    expect(billRental('2026-03-31', {returnDate: '2026-03-28'})).toEqual([
      'credit 03-29..03-31 3 × -2.50 = -7.50',
    ]);
  });

  test('splits a correction of the rate and both dates by unit price', () => {
    const billRental = createBiller();
    billRental('2026-02-28');
    expect(
      billRental('2026-03-31', {
        dailyRate: '3.00',
        startDate: '2026-02-18',
        returnDate: '2026-02-25',
      }),
    ).toEqual([
      'charge 02-18..02-19 2 × 3.00 = 6.00',
      'adjustment 02-20..02-25 6 × 0.50 = 3.00',
      'credit 02-26..02-28 3 × -2.50 = -7.50',
    ]);
    expect(billRental('2026-03-31', {startDate: '2026-02-22'})).toEqual([
      'credit 02-18..02-21 4 × -3.00 = -12.00',
    ]);
  });

  test('credits every day when the start moves past the period', () => {
    const billRental = createBiller();
    billRental('2026-02-28');
    expect(billRental('2026-02-28', {startDate: '2026-03-05'})).toEqual([
      'credit 02-20..02-28 9 × -2.50 = -22.50',
    ]);
  });

  test('gives a free rental no lines', () => {
    expect(createBiller()('2026-02-28', {dailyRate: '0.00'})).toEqual([]);
  });

  test('keeps billed days when billingStartDate moves past them', () => {
    const billRental = createBiller();
    expect(billRental('2026-02-28', {billingStartDate: '2026-02-25'})).toEqual([
      'charge 02-25..02-28 4 × 2.50 = 10.00',
    ]);
    expect(billRental('2026-04-30', {billingStartDate: '2026-04-01'})).toEqual([
      'charge 04-01..04-30 30 × 2.50 = 75.00',
    ]);
    expect(
      billRental('2026-04-30', {
        billingStartDate: '2026-04-01',
        returnDate: '2026-02-26',
      }),
    ).toEqual([
      'credit 02-27..02-28 2 × -2.50 = -5.00',
      'credit 04-01..04-30 30 × -2.50 = -75.00',
    ]);
    expect(billRental('2026-04-30')).toEqual([
      'charge 02-20..02-24 5 × 2.50 = 12.50',
    ]);
  });

  test('agrees with a day-by-day ledger for any sequence of terms', () => {
    const dayCount = 60;
    const dayIndex = fc.nat(dayCount - 1);
    const convertToDate = (index: number) =>
      addCalendarDays('2028-02-10', index);
    const stepArbitrary = fc.record({
      startIndex: dayIndex,
      duration: fc.option(fc.nat(40)),
      rate: fc.constantFrom(0, 1, 250, 333, 99_999_999),
      billingStartIndex: fc.oneof(fc.constant(0), dayIndex),
      advance: fc.nat(20),
    });
    fc.assert(
      fc.property(fc.array(stepArbitrary, {maxLength: 8}), steps => {
        const ledger = new Array<number>(dayCount).fill(0);
        const billedIndexes = new Set<number>();
        const allLines: BillingLine[] = [];
        let billedDays = NO_BILLED_DAYS;
        let periodEndIndex = 0;
        for (const {startIndex, duration, rate, ...step} of steps) {
          periodEndIndex = Math.min(
            periodEndIndex + step.advance,
            dayCount - 1,
          );
          const returnIndex = startIndex + (duration ?? Infinity);
          const bill = computeRentalBill(
            {
              id: 'rental',
              startDate: convertToDate(startIndex),
              returnDate: duration === null ? null : convertToDate(returnIndex),
              dailyRate: convertToMoney(rate),
            },
            billedDays,
            {
              periodEndDate: convertToDate(periodEndIndex),
              billingStartDate: convertToDate(step.billingStartIndex),
            },
          );
          billedDays = bill.billedDays;
          allLines.push(...bill.lines);
          for (const line of bill.lines) {
            const firstIndex = countDaysBetween(
              convertToDate(0),
              line.fromDate,
            );
            for (let offset = 0; offset < line.dayCount; offset += 1) {
              ledger[firstIndex + offset]! += convertToHundredths(
                line.unitPrice,
              );
            }
          }
          const expectedLedger = ledger.map((_amount, index) => {
            if (
              index < startIndex ||
              index > Math.min(returnIndex, periodEndIndex)
            ) {
              billedIndexes.delete(index);
            } else if (index >= step.billingStartIndex) {
              billedIndexes.add(index);
            }
            return billedIndexes.has(index) ? rate : 0;
          });
          expect(ledger).toEqual(expectedLedger);
        }
        const [startDate, returnDate] = ['2028-02-20', '2028-03-30'];
        const {lines} = computeRentalBill(
          {...RENTAL, startDate, returnDate},
          billedDays,
          {periodEndDate: '2028-04-30'},
        );
        expect(sumLines([...allLines, ...lines]).totalAmount).toBe(
          computeAmountDue(RENTAL.dailyRate, startDate, returnDate),
        );
      }),
      {seed: 9, numRuns: 1_000},
    );
  });
});

test('the default period ends with last month', () => {
  expect(
    ['2027-01-01', '2028-03-31', '2026-03-01'].map(getDefaultPeriodEndDate),
  ).toEqual(['2026-12-31', '2028-02-29', '2026-02-28']);
});

describe('applyRentalCorrection', () => {
  const activeRental = buildHandover({plantId: 'p', customerId: 'c'}).rental;
  const returnedRental = buildReturn(activeRental).rental;
  const PERIODS: RentalPeriod[] = [
    returnedRental,
    {
      id: 'earlier',
      state: 'returned',
      startDate: '2026-02-10',
      returnDate: '2026-02-20',
    },
    {id: 'later', state: 'active', startDate: '2026-03-15'},
  ];

  function getOutcome(
    correction: CorrectionInput['correction'],
    rental: Rental = returnedRental,
  ): string | undefined {
    const result = applyRentalCorrection({
      rental,
      correction,
      periods: PERIODS,
      today: '2026-04-01',
    });
    return result.status === 'ok'
      ? result.rental.amountDue
      : (result.overlap?.id ?? result.reason);
  }

  test('recomputes amountDue, and admits a shared changeover day', () => {
    expect(getOutcome({dailyRate: '3.00', startDate: '2026-03-06'})).toBe(
      '15.00',
    );
    expect(
      getOutcome({startDate: '2026-02-20', returnDate: '2026-03-15'}),
    ).toBe('60.00');
  });

  test('refuses a new overlap, but lets an existing one stay or shrink', () => {
    expect(getOutcome({startDate: '2026-02-19'})).toBe('earlier');
    expect(getOutcome({returnDate: '2026-03-16'})).toBe('later');
    const overlappingRental = {...returnedRental, startDate: '2026-02-15'};
    expect(getOutcome({dailyRate: '1.00'}, overlappingRental)).toBe('24.00');
    expect(getOutcome({startDate: '2026-02-17'}, overlappingRental)).toBe(
      '55.00',
    );
    expect(getOutcome({startDate: '2026-02-14'}, overlappingRental)).toBe(
      'earlier',
    );
  });

  test('refuses impossible terms', () => {
    expect([
      getOutcome({startDate: '2026-03-11'}),
      getOutcome({returnDate: '2026-04-02'}),
      getOutcome({plannedReturnDate: '2026-02-28'}),
      getOutcome({returnDate: '2026-03-05'}, activeRental),
      getOutcome({dailyRate: '1.00'}, {...activeRental, state: 'draft'}),
    ]).toEqual([
      'return_before_start',
      'return_in_future',
      'planned_return_before_start',
      'not_returned',
      'not_confirmed',
    ]);
  });
});
