import {Readable} from 'node:stream';
import type {
  ReportCollection,
  ReportPage,
  ReportPageQuery,
  ReportQuery,
  ReportRow,
} from '@frondlet/core/reports';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {createStatements, type ReportScope} from './createStatements';
import {createKeysetPage} from './keyset';
import {selectStoredPage} from './pageSelection';
import type {StoredRow} from './ReportStatements';

const STREAM_CHUNK_SIZE = 600;

/** `query` must have passed createReportQuerySchema(collection). `database` must not be a transaction. */
export async function selectReportPage<Name extends ReportCollection>(
  database: Database,
  scope: ReportScope,
  collection: Name,
  {limit, cursor: cursorText, ...query}: ReportPageQuery,
): Promise<ReportPage<ReportRow<Name>>> {
  const statements = await createStatements(database, scope, collection, query);
  const cursor =
    cursorText === undefined ? undefined : statements.parseCursor(cursorText);
  const {storedRows, totals} = await selectStoredPage(database, statements, {
    limit: limit + 1,
    cursor,
  });
  const page = createKeysetPage(
    storedRows,
    limit,
    cursor?.direction,
    (direction, row) => statements.createCursor(direction, row),
  );
  return {
    ...page,
    ...totals,
    rows: page.rows.map(row => statements.convertRow(row)),
  };
}

/** Yields every matching row from one snapshot, and holds a connection until the iteration ends. */
export async function* streamReportRows<Name extends ReportCollection>(
  database: Database,
  scope: ReportScope,
  collection: Name,
  query: ReportQuery,
): AsyncGenerator<ReportRow<Name>> {
  const statements = await createStatements(database, scope, collection, query);
  const storedRows = database
    .selectFrom(sql<StoredRow>`(${statements.selectRows()})`.as('report'))
    .selectAll()
    .stream(STREAM_CHUNK_SIZE);
  // Reading ahead lets PostgreSQL produce a chunk while the caller processes the previous one.
  for await (const storedRow of Readable.from(storedRows, {
    highWaterMark: STREAM_CHUNK_SIZE,
  })) {
    yield statements.convertRow<ReportRow<Name>>(storedRow as StoredRow);
  }
}
