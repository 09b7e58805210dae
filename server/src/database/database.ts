import {once} from 'node:events';
import {userInfo} from 'node:os';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import {
  defaults,
  Pool,
  Query,
  TypeOverrides,
  types,
  type QueryConfig,
} from 'pg';
import Cursor from 'pg-cursor';
import type {Database} from './database.types';

const CONNECTION_TIMEOUT_MS = 10_000;
const TIMESTAMP_PATTERN = /^(\S+) ([\d:]+)(?:\.(\d+))?(.+)$/;
const STATEMENT_NAME_PATTERN = /^\/\* prepare (\S+) \*\//;

// Like psql, default to the operating system user. pg reads only $USER, which services and containers lack.
defaults.user ??= userInfo().username;

/** Returns ISO 8601 in UTC with 3 fraction digits, or 6 when the value has microseconds. */
function parseTimestamp(text: string): string {
  const [, date, time, fraction = '', offset] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  if (date === undefined) {
    return text;
  }
  const seconds =
    offset === '+00'
      ? `${date}T${time}`
      : new Date(`${date} ${time}${offset}`).toISOString().slice(0, 19);
  return `${seconds}.${fraction.padEnd(fraction.length > 3 ? 6 : 3, '0')}Z`;
}

export function createPool(databaseUrl: string, poolSize = 10): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, text => text);
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 5 * 60_000,
    keepAlive: true,
    application_name: 'frondlet',
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: typeParsers,
  });
  // An unhandled error event ends the process. A lost connection needs no
  // handling here: its queries reject, and the pool replaces it.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

/** Kysely passes only SQL text to the driver, so queryPrepared puts the statement name in a leading comment. */
function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const runQuery = (query: string | Cursor, values: unknown[]): unknown =>
        typeof query === 'string'
          ? client.query({
              name: STATEMENT_NAME_PATTERN.exec(query)?.[1],
              text: query,
              values,
            })
          : client.query(query);
      return {
        query: runQuery as PostgresPoolClient['query'],
        release: client.release,
      };
    },
  };
}

/** After a lost connection, pg-cursor's close would wait forever for the server's answer. */
class ClosableCursor<Row> extends Cursor<Row> {
  private readonly failure = new Promise<void>(resolve =>
    this.once('error', () => resolve()),
  );

  // Kysely uses only the promise form.
  override close = (() =>
    Promise.race([super.close(), this.failure])) as Cursor['close'];
}

/** `database.destroy()` ends `pool`. */
export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: enablePreparedStatements(pool),
      cursor: ClosableCursor,
    }),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/**
 * Runs `text` as a prepared statement, which each connection plans once. Column names are not converted.
 * Write `unnest((SELECT $1::uuid[]))`: PostgreSQL plans every call anew when it can see that an array is short.
 */
export async function queryPrepared<Row>(
  database: Database,
  statementName: string,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const {rows} = await database
    .withoutPlugins()
    .executeQuery<Row>(
      CompiledQuery.raw(`/* prepare ${statementName} */ ${text}`, values),
    );
  return rows;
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
