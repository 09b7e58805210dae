import {createHash} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {
  computeRentalBill,
  getDefaultPeriodEndDate,
  isBilledPast,
  NO_BILLED_DAYS,
  sumLines,
  type BillingPeriod,
  type RunScope,
  type StatementLine,
} from '@frondlet/core/billing';
import {getDateInTimeZone, type Instant} from '@frondlet/core/dates';
import {compareKeys} from '@frondlet/core/text';
import type {Database} from '../database/database.types';
import {ApiError, createNotFoundError} from '../http/ApiError';
import {loadOrganisation} from '../organisations/organisations.service';
import type {
  BilledRental,
  BillingCustomer,
  PlannedStatement,
  RunPlan,
  UnsettledRental,
} from './billing.types';
import {selectCustomers, selectUnsettledRentals} from './runs.repository';

function compareRentals(left: UnsettledRental, right: UnsettledRental): number {
  return (
    compareKeys(left.plantSortKey, right.plantSortKey) ||
    compareKeys(left.startDate, right.startDate) ||
    compareKeys(left.id, right.id)
  );
}

function planStatement(
  customer: BillingCustomer,
  rentals: UnsettledRental[],
  period: BillingPeriod,
): PlannedStatement {
  const lines: StatementLine[] = [];
  const previousBilledRentals: BilledRental[] = [];
  const billedRentals: BilledRental[] = [];
  for (const rental of rentals.sort(compareRentals)) {
    const {id: rentalId, plantCode, speciesName} = rental;
    const previousBilledDays = rental.billedDays ?? NO_BILLED_DAYS;
    const bill = computeRentalBill(rental, previousBilledDays, period);
    for (const line of bill.lines) {
      lines.push(Object.assign(line, {plantCode, speciesName}));
    }
    if (bill.lines.length > 0) {
      previousBilledRentals.push({rentalId, ...previousBilledDays});
      billedRentals.push({rentalId, ...bill.billedDays});
    }
  }
  return {
    customer,
    lines,
    linesJson: JSON.stringify(lines),
    totals: sumLines(lines),
    previousBilledRentals,
    billedRentals,
  };
}

/** Computes the statements that a run would issue. The caller holds the billing lock. */
export async function planRun(
  database: Database,
  orgId: string,
  scope: RunScope,
  currentTime: Instant,
): Promise<RunPlan> {
  const organisation = await loadOrganisation(database, orgId);
  const {timeZone, currency, billingStartDate} = organisation;
  const today = getDateInTimeZone(currentTime, timeZone);
  const {customerId, periodEndDate = getDefaultPeriodEndDate(today)} = scope;
  if (periodEndDate > today) {
    throw new ApiError(
      'invalid_request',
      `periodEndDate=${periodEndDate} is after today=${today} in timeZone=${timeZone}`,
    );
  }
  const customers = await selectCustomers(database, orgId, customerId);
  if (customerId && customers.length === 0) {
    throw createNotFoundError('customer', customerId);
  }
  const billableCustomers = customers.filter(
    ({billedThroughDate}) => !isBilledPast(billedThroughDate, periodEndDate),
  );
  const rentalsByCustomerId = new Map<string, UnsettledRental[]>(
    billableCustomers.map(({document}) => [document.id, []]),
  );
  for (const rental of await selectUnsettledRentals(
    database,
    orgId,
    customerId,
  )) {
    rentalsByCustomerId.get(rental.customerId)?.push(rental);
  }

  const statements: PlannedStatement[] = [];
  const hash = createHash('sha256').update(periodEndDate + currency);
  for (const customer of billableCustomers) {
    const statement = planStatement(
      customer,
      rentalsByCustomerId.get(customer.document.id) ?? [],
      {periodEndDate, billingStartDate},
    );
    if (statement.lines.length > 0) {
      statements.push(statement);
      hash.update(statement.linesJson);
    }
    // Lets other requests run.
    await setImmediate();
  }
  return {
    organisation,
    periodEndDate,
    statements,
    skippedCustomerCount: customers.length - billableCustomers.length,
    checksum: hash.digest('hex'),
  };
}
