import {userInfo} from 'node:os';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {defaults, Pool, TypeOverrides, types, type PoolConfig} from 'pg';
import Cursor from 'pg-cursor';
import type {Database} from './database.types';
import {adaptClient} from './statements';

const CONNECTION_TIMEOUT_MS = 10_000;
const TIMESTAMP_PATTERN = /^(\S+) ([\d:]+)(?:\.(\d+))?(.+)$/;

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

/** With `pipeline`, a connection sends a statement before the previous one has answered, and supports no cursors. */
export function createPool(
  databaseUrl: string,
  poolSize = 10,
  {pipeline}: Pick<PoolConfig, 'pipeline'> = {},
): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, text => text);
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    pipeline,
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
      pool: {
        connect: () => pool.connect().then(adaptClient),
        end: () => pool.end(),
      },
      cursor: ClosableCursor,
    }),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
