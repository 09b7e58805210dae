import {once} from 'node:events';
import {CompiledQuery, type PostgresPoolClient} from 'kysely';
import {Query, type Pool, type PoolClient, type QueryConfig} from 'pg';
import type Cursor from 'pg-cursor';
import type {Database, DatabaseTransaction} from './database.types';

// Kysely passes only SQL text to the driver, so a leading comment carries the statement's name and mode.
const ANNOTATION_PATTERN = /^\/\* ((prepare|enqueue) \S+) \*\//;
const PIPELINED_BEGIN = 'start transaction isolation level read committed';
const EMPTY_RESULT = {rows: []};

export type PreparedStatement = [name: string, text: string, values: unknown[]];

/** Gives Kysely a client that implements the annotations of queryPrepared and enqueuePrepared. */
export function adaptClient(client: PoolClient): PostgresPoolClient {
  /** The first failure of a statement that nobody waited for. */
  let deferredError: Error | undefined;

  async function sendStatement(
    text: string,
    values: unknown[],
  ): Promise<unknown> {
    if (text === 'commit') {
      // pg reports on the next tick a statement that it refused to send, of which PostgreSQL knows nothing.
      await new Promise(resolve => process.nextTick(resolve));
    }
    if (deferredError && text !== 'rollback') {
      throw deferredError;
    }
    const [, name, mode] = ANNOTATION_PATTERN.exec(text) ?? [];
    if (mode === 'enqueue' || text === PIPELINED_BEGIN) {
      client.query({name, text, values}, error => (deferredError ||= error));
      return EMPTY_RESULT;
    }
    const result = await client.query({name, text, values}).catch(error => {
      throw deferredError || error;
    });
    // PostgreSQL answers the commit of a failed transaction with a rollback and no error.
    if (deferredError && text !== 'rollback') {
      throw deferredError;
    }
    return result;
  }

  const runQuery = (query: string | Cursor, values: unknown[]): unknown =>
    typeof query === 'string'
      ? sendStatement(query, values)
      : client.query(query);
  return {
    query: runQuery as PostgresPoolClient['query'],
    release: client.release,
  };
}

/** Sends BEGIN together with the first statement of `operation`, which must be a read. */
export function runPipelinedTransaction<Result>(
  database: Database,
  operation: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('read committed')
    .execute(operation);
}

async function executeRaw<Row>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const {rows} = await database
    .withoutPlugins()
    .executeQuery<Row>(CompiledQuery.raw(text, values));
  return rows;
}

/**
 * Runs `text` as a prepared statement, which each connection plans once. Column names are not converted.
 * Write `unnest((SELECT $1::uuid[]))`: PostgreSQL plans every call anew when it can see that an array is short.
 */
export function queryPrepared<Row>(
  database: Database,
  ...[name, text, values]: PreparedStatement
): Promise<Row[]> {
  return executeRaw(database, `/* prepare ${name} */ ${text}`, values);
}

/**
 * Like queryPrepared, but resolves once the statement is sent, so that Node and PostgreSQL work at the
 * same time. If it fails, the transaction's next query or its commit rejects with that error.
 */
export async function enqueuePrepared(
  transaction: DatabaseTransaction,
  ...[name, text, values]: PreparedStatement
): Promise<void> {
  await executeRaw(transaction, `/* enqueue ${name} */ ${text}`, values);
}

export async function waitForEnqueued(
  transaction: DatabaseTransaction,
): Promise<void> {
  await executeRaw(transaction, 'SELECT', []);
}

/** Runs a prepared statement and passes each row to `onRow` as it arrives. `onRow` must not throw. */
export async function streamPrepared<Row>(
  pool: Pool,
  statement: QueryConfig<unknown[]>,
  onRow: (row: Row) => void,
): Promise<void> {
  const client = await pool.connect();
  try {
    await once(client.query(new Query(statement)).on('row', onRow), 'end');
    client.release();
  } catch (error) {
    client.release(error as Error);
    throw error;
  }
}
