import {addCalendarDays} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import {
  convertToHundredths,
  convertToMoney,
  sumMoney,
} from '@frondlet/core/money';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  buildHandover,
  buildPlant,
  createRentalItems,
  createUpsertItem,
  pullAllPages,
} from '../../support/documents';
import type {BillingFixture} from './billingFixture';

const FIRST_DATE = '2026-02-01';
const LAST_DATE = '2026-12-31';
const MAX_RENTAL_COUNT = 7;

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['run', 'run', 'customerRun', 'void'] as const),
    ...(['return', 'replace', 'correct', 'correct'] as const),
  ),
  targetIndex: fc.nat(1_000),
  dayOffset: fc.nat(100),
  duration: fc.nat(40),
  rate: fc.option(fc.nat(999), {freq: 2}),
  movesDates: fc.boolean(),
});

export const scenarioArbitrary = fc.array(operationArbitrary, {
  minLength: 10,
  maxLength: 24,
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function expectSettledRentals(
  fixture: BillingFixture,
): Promise<string[]> {
  const {rows} = await fixture.listStatements();
  expect(rows.map(row => row.statementNumber)).toEqual(
    rows.map((_row, index) => index + 1),
  );
  const statements = await Promise.all(
    rows.map(row => fixture.getStatement(row.id)),
  );
  const lines = statements.flatMap(statement =>
    statement.status === 'issued' ? statement.lines : [],
  );
  for (const {dayCount, unitPrice, amount} of lines) {
    expect(convertToMoney(dayCount * convertToHundredths(unitPrice))).toBe(
      amount,
    );
  }
  const {changes} = await pullAllPages(fixture.client);
  for (const {id, amountDue} of changes.rentals) {
    const rentalLines = lines.filter(line => line.rentalId === id);
    expect(sumMoney(rentalLines.map(line => line.amount))).toBe(amountDue);
  }
  return [...lines.map(line => line.lineType), ...rows.map(row => row.status)];
}

/**
 * Applies `scenario` through the API, returns every rental, bills the rest and checks the
 * sums. Returns the line types and statement statuses that occurred.
 */
export async function verifyScenario(
  fixture: BillingFixture,
  scenario: Scenario,
): Promise<string[]> {
  const sites = [await fixture.createSite({}, 2), await fixture.createSite()];
  // The copies on a device that never pulls, so that its returns carry outdated terms.
  const rentals = sites.flatMap(site => site.rentals);
  const returnedIds = new Set<string>();

  async function returnRental(rental: Rental, duration: number) {
    returnedIds.add(rental.id);
    const returnDate = addCalendarDays(rental.startDate!, duration);
    await fixture.returnRental(rental, returnDate);
    return returnDate;
  }

  async function deliverReplacement(rental: Rental, returnDate: string) {
    const plant = buildPlant({speciesId: sites[0]!.species.id});
    const handover = buildHandover({
      plantId: plant.id,
      customerId: rental.customerId,
      replacesRentalId: rental.id,
      startDate: addCalendarDays(returnDate, 1),
      plannedReturnDate: LAST_DATE,
    });
    rentals.push(handover.rental);
    await fixture.pushAccepted([
      createUpsertItem('plants', plant),
      ...createRentalItems(handover),
    ]);
  }

  for (const {kind, targetIndex, duration, rate, ...operation} of scenario) {
    const rental = rentals[targetIndex % rentals.length]!;
    const {id, customerId} = rental;
    const date = addCalendarDays(FIRST_DATE, operation.dayOffset);
    if (kind === 'run' || kind === 'customerRun') {
      await fixture.runBilling(date, kind === 'run' ? {} : {customerId});
    } else if (kind === 'void') {
      const {rows} = await fixture.listStatements({
        customerId,
        status: 'issued',
      });
      for (const row of rows.slice(-1)) {
        expect((await fixture.voidStatement(row.id)).status).toBe(200);
      }
    } else if (kind === 'correct') {
      const {status} = await fixture.correctRental(id, {
        dailyRate: rate === null ? undefined : convertToMoney(rate),
        ...(operation.movesDates && {
          startDate: date,
          plannedReturnDate: LAST_DATE,
          returnDate: returnedIds.has(id)
            ? addCalendarDays(date, duration)
            : undefined,
        }),
      });
      expect(status).toBe(200);
    } else if (!returnedIds.has(id)) {
      const returnDate = await returnRental(rental, duration);
      if (kind === 'replace' && rentals.length < MAX_RENTAL_COUNT) {
        await deliverReplacement(rental, returnDate);
      }
    }
  }

  for (const rental of rentals.filter(({id}) => !returnedIds.has(id))) {
    await returnRental(rental, 20);
  }
  await fixture.runBilling(LAST_DATE);
  expect(await fixture.runBilling(LAST_DATE)).toEqual([]);
  return expectSettledRentals(fixture);
}
