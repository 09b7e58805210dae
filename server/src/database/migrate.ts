import {readdir} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {Pool} from 'pg';
import {StartupError} from '../StartupError';
import {connectPool} from './connection';
import {createDatabase} from './database';
import type {Database} from './database.types';

const MIGRATION_DIRECTORY = join(__dirname, 'migrations');

export async function loadMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  return Object.fromEntries(
    fileNames
      .filter(fileName => /^\d{4}_\w+\.ts$/.test(fileName))
      .map(fileName => [
        basename(fileName, '.ts'),
        require(join(MIGRATION_DIRECTORY, fileName)),
      ]),
  );
}

async function assertUtf8Encoding(database: Database): Promise<void> {
  const {rows} = await sql<{
    serverEncoding: string;
  }>`SHOW server_encoding`.execute(database);
  const encoding = rows[0]!.serverEncoding;
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `DATABASE_URL names a database with encoding ${encoding}. Create it with: createdb --encoding=UTF8 --template=template0`,
    );
  }
}

async function applyMigrations(database: Database, pool: Pool): Promise<void> {
  // Processes that start together would race to create the job queue's schema.
  const lockClient = await pool.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({pgPool: pool});
    const {error} = await new Migrator({
      db: database.withoutPlugins(),
      provider: {getMigrations: loadMigrations},
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } catch (error) {
    throw new StartupError(
      `Cannot migrate the database that DATABASE_URL names: ${(error as Error).message}`,
      {cause: error},
    );
  } finally {
    lockClient.release(true);
  }
}

/** Connects and applies pending migrations. `database.destroy()` closes the connections. */
export async function openDatabase(
  databaseUrl: string,
  poolSize?: number,
): Promise<{database: Database; pool: Pool}> {
  const pool = await connectPool(databaseUrl, poolSize);
  const database = createDatabase(pool);
  try {
    await assertUtf8Encoding(database);
    await applyMigrations(database, pool);
    return {database, pool};
  } catch (error) {
    await pool.end();
    throw error;
  }
}
