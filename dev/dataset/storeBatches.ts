import {WRITE_ORDER, type DocumentWrite} from '@frondlet/core/sync';
import {sql} from 'kysely';
import type {Database} from '../../server/src/database/database.types';
import {
  DocumentTransaction,
  runDocumentTransaction,
} from '../../server/src/documents';
import type {DatasetBatch, DatasetImage} from './dataset.types';

type WriteStrategy = (
  transaction: DocumentTransaction,
  writes: DocumentWrite[],
) => Promise<unknown>;

/** Stores each batch in one document transaction at its syncedAt, and returns the images. */
export async function storeBatches(
  database: Database,
  orgId: string,
  batches: Iterable<DatasetBatch>,
  applyWrites: WriteStrategy = (transaction, writes) =>
    transaction.applyWrites(writes),
): Promise<DatasetImage[]> {
  const images: DatasetImage[] = [];
  for (const batch of batches) {
    await runDocumentTransaction(
      database,
      orgId,
      transaction => applyWrites(transaction, batch.writes),
      {currentTime: batch.syncedAt},
    );
    images.push(...batch.images);
  }
  return images;
}

/** Writes each collection on its own connection, at clock values that `transaction` reserves. */
function applyWritesInParallel(
  database: Database,
  transaction: DocumentTransaction,
  writes: DocumentWrite[],
): Promise<unknown> {
  const {orgId, currentTime, firstClockValue} = transaction;
  const partitions = WRITE_ORDER.map(collection =>
    writes.filter(write => write.collection === collection),
  ).filter(partition => partition.length > 0);
  return Promise.all(
    partitions.map(partition => {
      const clock = firstClockValue + transaction.writeCount - 1;
      transaction.writeCount += partition.length;
      return database
        .transaction()
        .execute(connection =>
          new DocumentTransaction(
            connection,
            orgId,
            currentTime,
            clock,
          ).applyWrites(partition),
        );
    }),
  );
}

/**
 * storeBatches for a disposable database with no other writer. Like pg_restore, it loads
 * without foreign keys and then adds them, which validates each with a single join.
 * The trigger that checks the references of care entries is off meanwhile.
 */
export async function storeBatchesInBulk(
  database: Database,
  orgId: string,
  batches: Iterable<DatasetBatch>,
): Promise<DatasetImage[]> {
  const {rows} = await sql<{dropStatements: string; addStatements: string}>`
    SELECT
      string_agg(format('ALTER TABLE %s DROP CONSTRAINT %I',
        conrelid::regclass, conname), ';') AS drop_statements,
      string_agg(format('ALTER TABLE %s ADD CONSTRAINT %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)), ';') AS add_statements
    FROM pg_constraint
    WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
  `.execute(database);
  const {dropStatements, addStatements} = rows[0]!;
  await sql
    .raw(`${dropStatements}; ALTER TABLE care_entries DISABLE TRIGGER USER`)
    .execute(database);
  try {
    return await storeBatches(database, orgId, batches, (transaction, writes) =>
      applyWritesInParallel(database, transaction, writes),
    );
  } finally {
    await sql
      .raw(
        `ALTER TABLE care_entries ENABLE TRIGGER USER; ANALYZE; ${addStatements}`,
      )
      .execute(database);
  }
}
