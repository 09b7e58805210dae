import {test} from 'node:test';
import {listReportSortKeys} from '@frondlet/core/reports';
import {expect} from 'expect';
import {Migrator} from 'kysely';
import type {Pool} from 'pg';
import {createDatabase, createPool} from '../../server/src/database/database';
import {loadMigrations} from '../../server/src/database/migrate';
import {startServer} from '../../server/src/server';
import {parseSettings} from '../../server/src/settings';
import {pullAllPages} from '../support/documents';
import {
  createHttpClient,
  createTestEnvironment,
  startTestServer,
} from '../support/server';
import {createReportFixture} from './reports/reportFixture';

const OLDEST_SUPPORTED_MIGRATION = '0031_session_sync_time';

/** Creates the oldest supported schema, and copies the columns that it has from `sourcePool`. */
async function createOldDatabase(sourcePool: Pool, databaseUrl: string) {
  const pool = createPool(databaseUrl, 1);
  const {error} = await new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: {getMigrations: loadMigrations},
  }).migrateTo(OLDEST_SUPPORTED_MIGRATION);
  expect(error).toBeUndefined();
  const {rows: tables} = await pool.query(`
    SELECT relname AS name, string_agg(quote_ident(attname), ',') AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND relname NOT LIKE 'kysely%' AND attnum > 0 AND attgenerated = ''
    GROUP BY oid, relname ORDER BY oid`);
  await pool.query('BEGIN');
  for (const {name, columns} of tables) {
    const {rows} = await sourcePool.query(
      `SELECT json_agg(${name})::text AS json FROM ${name}`,
    );
    await pool.query(
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1)`,
      [rows[0].json],
    );
  }
  await pool.query('COMMIT');
  await pool.end();
}

test('a database of the oldest supported schema gives the same documents and reports after its migration', async context => {
  const source = await startTestServer();
  context.after(source.close);
  const fixture = await createReportFixture(source, 'UTC');
  const target = await createTestEnvironment({
    TOKEN_SECRET: source.settings.tokenSecret,
  });
  const startup = createOldDatabase(source.pool, target.databaseUrl).then(() =>
    startServer(parseSettings(target.environment)),
  );
  context.after(() =>
    startup.then(server => server.close()).finally(target.close),
  );
  const client = createHttpClient(
    {...target, url: (await startup).url},
    fixture.accessToken,
  );

  const {changes} = await pullAllPages(client);
  expect(changes.rentals).not.toHaveLength(0);
  expect(changes).toEqual((await pullAllPages(fixture.client)).changes);
  for (const path of [
    ...listReportSortKeys('plants').map(key => `/reports/plants?sort=${key}`),
    '/reports/careEntries?search=soil',
  ]) {
    const expectedPage = (await fixture.client.get(path)).data;
    expect(expectedPage.totalCount).toBeGreaterThan(0);
    expect((await client.get(path)).data).toEqual(expectedPage);
  }
});
