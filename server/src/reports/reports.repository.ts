import type {
  ReportCollection,
  ReportPage,
  ReportPageQuery,
  ReportQuery,
  ReportRow,
  ReportTotals,
} from '@frondlet/core/reports';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {createStatements, type ReportScope} from './createStatements';
import {createKeysetPage} from './keyset';
import type {SqlExpression} from './reportSource.types';
import type {StoredRow} from './ReportStatements';

const STREAM_CHUNK_SIZE = 1_000;

// The default random_page_cost models a spinning disk, and would prefer the table to its covering index.
// An incremental sort invites plans that expect to stop early, and are far slower when they cannot.
const PLANNER_SETTINGS = sql`
  SET LOCAL random_page_cost = 1.1;
  SET LOCAL enable_incremental_sort = off;
  SET LOCAL work_mem = '32MB'`;

/** Runs `statement` with the planner settings that favour the covering indexes. */
export function executeStatement<Row>(
  database: Database,
  statement: SqlExpression,
): Promise<Row[]> {
  return database.transaction().execute(async transaction => {
    await PLANNER_SETTINGS.execute(transaction);
    return (await statement.execute(transaction)).rows as Row[];
  });
}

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

  async function selectStoredRows(): Promise<StoredRow[]> {
    const request = {limit: limit + 1, cursor};
    const boundStatement = statements.selectBound(request);
    const boundRows =
      boundStatement &&
      (await executeStatement<StoredRow>(database, boundStatement));
    return executeStatement(
      database,
      statements.selectRows(request, boundRows?.[0]),
    );
  }

  const [storedRows, [totals]] = await Promise.all([
    selectStoredRows(),
    executeStatement<ReportTotals>(database, statements.selectTotals()),
  ]);
  const page = createKeysetPage(
    storedRows,
    limit,
    cursor?.direction,
    (direction, row) => statements.createCursor(direction, row),
  );
  return {
    ...page,
    ...totals!,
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
  for await (const storedRow of storedRows) {
    yield statements.convertRow<ReportRow<Name>>(storedRow as StoredRow);
  }
}
