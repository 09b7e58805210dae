import {HTTP_STATUS_BY_ERROR_CODE, type ErrorCode} from '@frondlet/core/errors';
import type {AxiosResponse} from 'axios';
import {expect} from 'expect';
import type {Pool} from 'pg';

export function expectError(
  {status, data}: AxiosResponse,
  code: ErrorCode,
  details?: Record<string, unknown>,
): void {
  expect({status, data}).toMatchObject({
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    data: {error: {code, ...(details && {details})}},
  });
}

/** Returns the names of the tables, in any schema, in which some value contains `text`, ignoring case. */
export async function findTablesContaining(
  pool: Pool,
  text: string,
): Promise<string[]> {
  const {rows: tables} = await pool.query<{name: string}>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const {rows} = await pool.query<{name: string}>(
    tables
      .map(
        ({name}) =>
          `SELECT tableoid::regclass::text AS name FROM ${name} AS stored
           WHERE strpos(lower(stored::text), lower($1)) > 0 OR strpos(stored::text, $2) > 0`,
      )
      .join(' UNION '),
    [text, Buffer.from(text).toString('hex')],
  );
  return rows.map(({name}) => name).sort();
}
