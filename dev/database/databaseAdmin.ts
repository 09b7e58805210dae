import {Client, DatabaseError, escapeIdentifier, type Pool} from 'pg';
import {connectPool} from '../../server/src/database/connection';
import {StartupError} from '../../server/src/StartupError';
import {replaceDatabaseName} from './resolveDatabaseUrl';

const INSUFFICIENT_PRIVILEGE = '42501';

async function runOnMaintenanceDatabase<Result>(
  databaseUrl: string,
  runQueries: (pool: Pool, databaseName: string) => Promise<Result>,
): Promise<Result> {
  const pool = await connectPool(
    replaceDatabaseName(databaseUrl, 'postgres'),
    1,
  );
  try {
    return await runQueries(pool, new Client(databaseUrl).database!);
  } finally {
    await pool.end();
  }
}

/** Creates the database that `databaseUrl` names if it is missing. Returns true if it did. */
export function ensureDatabase(databaseUrl: string): Promise<boolean> {
  return runOnMaintenanceDatabase(databaseUrl, async (pool, databaseName) => {
    const {rowCount} = await pool.query(
      'SELECT 1 FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount) {
      return false;
    }
    try {
      // Locale C is the only one that exists everywhere and permits UTF8 whatever the cluster's encoding.
      await pool.query(
        `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
      );
      return true;
    } catch (error) {
      if (
        error instanceof DatabaseError &&
        error.code === INSUFFICIENT_PRIVILEGE
      ) {
        const {user} = new Client(databaseUrl);
        throw new StartupError(
          `Role "${user}" lacks the CREATEDB right. Run: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
        );
      }
      throw error;
    }
  });
}

/** Drops the database that `databaseUrl` names, if it exists, and ends this role's connections to it. */
export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (pool, databaseName) => {
    // WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
    await pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [databaseName],
    );
    await pool.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`,
    );
  });
}
