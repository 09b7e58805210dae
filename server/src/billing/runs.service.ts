import {randomUUID} from 'node:crypto';
import type {
  RunPreview,
  RunRequest,
  RunResult,
  RunScope,
  Statement,
} from '@frondlet/core/billing';
import {getDateInTimeZone, type Instant} from '@frondlet/core/dates';
import {sumMoney} from '@frondlet/core/money';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {ApiError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import type {RunPlan} from './billing.types';
import {runBillingTransaction} from './billingLock';
import {planRun} from './runPlan';
import {upsertBilledRentals} from './runs.repository';
import {
  createCustomerColumns,
  selectLastStatementNumber,
} from './statements.repository';
import {listUnsyncedDevices} from './unsyncedDevices';

const STATEMENTS_PER_INSERT = 50;

type StatementIdentity = Pick<Statement, 'id' | 'statementNumber'>;

async function insertStatements(
  transaction: DatabaseTransaction,
  {organisation, periodEndDate, statements}: RunPlan,
  run: Pick<Statement, 'runId' | 'issuedAt' | 'issuedBy'>,
): Promise<StatementIdentity[]> {
  const orgId = organisation.id;
  const lastNumber = await selectLastStatementNumber(transaction, {orgId});
  const identities = statements.map((_statement, index) => ({
    id: randomUUID(),
    statementNumber: lastNumber + index + 1,
  }));
  const runColumns = {
    ...run,
    orgId,
    periodEndDate,
    issueDate: getDateInTimeZone(run.issuedAt, organisation.timeZone),
    currency: organisation.currency,
    organisationName: organisation.name,
    organisationAddress: organisation.address,
  };
  for (
    let offset = 0;
    offset < statements.length;
    offset += STATEMENTS_PER_INSERT
  ) {
    const batch = statements.slice(offset, offset + STATEMENTS_PER_INSERT);
    const rows = batch.map((statement, index) => ({
      ...runColumns,
      ...identities[offset + index]!,
      ...createCustomerColumns(statement.customer.document),
      totalAmount: statement.totals.totalAmount,
      lines: statement.linesJson,
      previousBilledRentals: JSON.stringify(statement.previousBilledRentals),
    }));
    await transaction.insertInto('statements').values(rows).execute();
    await upsertBilledRentals(
      transaction,
      orgId,
      batch.flatMap(statement => statement.billedRentals),
    );
  }
  return identities;
}

/** Issues all of the run's statements or none. */
export function executeRun(
  database: Database,
  {orgId, userId}: Pick<RequestAuth, 'orgId' | 'userId'>,
  {dryRun, expectedChecksum, omitLines, ...scope}: RunRequest,
  options: {currentTime?: Instant} = {},
): Promise<RunResult> {
  return runBillingTransaction(database, orgId, async transaction => {
    const issuedAt = options.currentTime ?? new Date().toISOString();
    const plan = await planRun(transaction, orgId, scope, issuedAt);
    const {periodEndDate, checksum} = plan;
    if (expectedChecksum && expectedChecksum !== checksum) {
      throw new ApiError(
        'conflict',
        `expectedChecksum=${expectedChecksum} differs from the run's checksum`,
        {reason: 'preview_outdated'},
      );
    }
    const run = {runId: randomUUID(), issuedAt, issuedBy: userId};
    const identities = dryRun
      ? []
      : await insertStatements(transaction, plan, run);
    return {
      runId: identities.length > 0 ? run.runId : null,
      periodEndDate,
      checksum,
      statements: plan.statements.map(({customer, totals, lines}, index) => ({
        ...(identities[index] ?? {id: null, statementNumber: null}),
        customerId: customer.document.id,
        totalAmount: totals.totalAmount,
        lines: omitLines ? [] : lines,
      })),
    };
  });
}

export async function previewRun(
  database: Database,
  orgId: string,
  scope: RunScope,
): Promise<RunPreview> {
  const {organisation, statements, ...plan} = await runBillingTransaction(
    database,
    orgId,
    transaction => planRun(transaction, orgId, scope, new Date().toISOString()),
  );
  return {
    ...plan,
    currency: organisation.currency,
    totalAmount: sumMoney(statements.map(({totals}) => totals.totalAmount)),
    customers: statements.map(({customer, totals, billedRentals}) => ({
      customerId: customer.document.id,
      customerName: customer.document.name,
      billedThroughDate: customer.billedThroughDate,
      rentalCount: billedRentals.length,
      ...totals,
    })),
    unsyncedDevices: await listUnsyncedDevices(
      database,
      organisation,
      plan.periodEndDate,
    ),
  };
}
