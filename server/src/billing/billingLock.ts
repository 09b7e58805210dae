import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {enqueueWrite} from '../documents/writeQueue';

/** Excludes the organisation's other billing writers until the transaction ends. Pushes do not wait for it. */
export async function lockBilling(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`billing:${orgId}`}, 0))`.execute(
    transaction,
  );
}

export function runBillingTransaction<Result>(
  database: Database,
  orgId: string,
  operation: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return enqueueWrite(database, `billing:${orgId}`, () =>
    database.transaction().execute(async transaction => {
      await lockBilling(transaction, orgId);
      return operation(transaction);
    }),
  );
}
