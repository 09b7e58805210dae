import type {StatementDetail} from '@frondlet/core/billing';
import type {Instant} from '@frondlet/core/dates';
import type {Database} from '../database/database.types';
import type {DocumentTransaction} from '../documents';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import type {ErasureSubject} from '../privacy/privacy.types';
import {lockBilling, runBillingTransaction} from './billingLock';
import {upsertBilledRentals} from './runs.repository';
import {
  createCustomerColumns,
  selectLastStatementNumber,
  selectStatement,
} from './statements.repository';

export async function loadStatement(
  database: Database,
  orgId: string,
  id: string,
): Promise<StatementDetail> {
  const statement = await selectStatement(database, orgId, id);
  if (!statement) {
    throw createNotFoundError('statement', id);
  }
  const lastNumber = await selectLastStatementNumber(database, {
    orgId,
    customerId: statement.customerId,
    status: 'issued',
  });
  return {...statement, isVoidable: statement.statementNumber === lastNumber};
}

/** Makes the statement's days billable again and cancels its undelivered mails. Repeating it changes nothing. */
export function voidStatement(
  database: Database,
  {orgId, userId}: Pick<RequestAuth, 'orgId' | 'userId'>,
  id: string,
  voidReason: string,
  options: {currentTime?: Instant} = {},
): Promise<StatementDetail> {
  return runBillingTransaction(database, orgId, async transaction => {
    const statement = await loadStatement(transaction, orgId, id);
    if (statement.status === 'voided') {
      return statement;
    }
    if (!statement.isVoidable) {
      throw new ApiError(
        'conflict',
        `statement id=${id} is not the latest of customerId=${statement.customerId}`,
        {reason: 'not_latest_statement'},
      );
    }
    const {previousBilledRentals} = await transaction
      .updateTable('statements')
      .set({
        voidedAt: options.currentTime ?? new Date().toISOString(),
        voidedBy: userId,
        voidReason,
      })
      .where(({and}) => and({orgId, id}))
      .returning('previousBilledRentals')
      .executeTakeFirstOrThrow();
    await upsertBilledRentals(transaction, orgId, previousBilledRentals);
    await transaction
      .deleteFrom('mails')
      .where(({and}) => and({orgId, referenceId: id}))
      .where('state', '!=', 'sent')
      .execute();
    return loadStatement(transaction, orgId, id);
  });
}

/** Rates carry no currency, so a later credit could otherwise refund days in another one than they were billed in. */
export async function assertCurrencyUnlocked({
  database,
  orgId,
}: DocumentTransaction): Promise<void> {
  await lockBilling(database, orgId);
  const lastNumber = await selectLastStatementNumber(database, {
    orgId,
    status: 'issued',
  });
  if (lastNumber > 0) {
    throw new ApiError(
      'conflict',
      `currency cannot change while statementNumber=${lastNumber} is not voided`,
      {reason: 'currency_in_use'},
    );
  }
}

/** Copies the anonymised customer to their statements, including those of a run in progress. */
export async function anonymizeStatements(
  transaction: DocumentTransaction,
  {subjectType, subjectId}: ErasureSubject,
): Promise<void> {
  const {database, orgId} = transaction;
  const customer =
    subjectType === 'customer' &&
    (await transaction.loadDocument('customers', subjectId));
  if (customer) {
    await lockBilling(database, orgId);
    await database
      .updateTable('statements')
      .set({...createCustomerColumns(customer), voidReason: null})
      .where(({and}) => and({orgId, customerId: subjectId}))
      .execute();
  }
}
