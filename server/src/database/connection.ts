import {Client, DatabaseError, type Pool} from 'pg';
import {StartupError} from '../StartupError';
import {createPool} from './database';

const MIN_SERVER_VERSION = 15;
// SQLSTATE classes 08 and 57P (connection, shutdown), too many connections, and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg reports these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|connect ENOENT)/;

export function isConnectionError(error: Error & {code?: unknown}): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(String(error.code)) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '23505';
}

function describeConnectionFailure(
  error: Error & {code?: string},
  databaseUrl: string,
): string {
  const {host, port, user, database} = new Client(databaseUrl);
  const server = `PostgreSQL at ${host}:${port}`;
  const createRoleCommand = `sudo -u postgres createuser --createdb "${user}"`;
  if (error.code === '28P01' || error.message.startsWith('SASL:')) {
    return `${server} refused the password of role "${user}", or the role does not exist. Correct the user and password in DATABASE_URL.`;
  }
  if (error.code === '28000') {
    return `${server} refused role "${user}": ${error.message}. To create the role, run: ${createRoleCommand}`;
  }
  if (error.code === '3D000') {
    return `${server} has no database "${database}". Correct DATABASE_URL, or run: createdb --encoding=UTF8 --template=template0 "${database}"`;
  }
  return `Cannot connect to ${server} (${error.code ?? error.message}). Start it, for example with "sudo service postgresql start", or set DATABASE_URL to a running server.`;
}

/** Returns a pool that has answered a query, or throws a StartupError with the remedy. */
export async function connectPool(
  databaseUrl: string,
  poolSize?: number,
): Promise<Pool> {
  const pool = createPool(databaseUrl, poolSize, {pipeline: true});
  try {
    const {rows} = await pool.query<{server_version: string}>(
      'SHOW server_version',
    );
    const version = parseInt(rows[0]!.server_version, 10);
    if (version < MIN_SERVER_VERSION) {
      throw new StartupError(
        `DATABASE_URL names PostgreSQL ${version}; version ${MIN_SERVER_VERSION} or later is required.`,
      );
    }
    return pool;
  } catch (error) {
    await pool.end();
    if (error instanceof StartupError) {
      throw error;
    }
    throw new StartupError(
      error instanceof TypeError
        ? 'DATABASE_URL is not a valid URL. Percent-encode special characters in its password.'
        : describeConnectionFailure(error as Error, databaseUrl),
    );
  }
}
