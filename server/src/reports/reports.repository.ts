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
import type {SqlExpression} from './reportSource.types';
import type {
  PageRequest,
  ReportStatements,
  StoredRow,
} from './ReportStatements';

const STREAM_CHUNK_SIZE = 600;

// The default page costs model a spinning disk, and would prefer the table to its covering index.
// An incremental sort invites plans that expect to stop early, and are far slower when they cannot.
const PLANNER_SETTINGS = sql`
  SET LOCAL seq_page_cost = 0.4;
  SET LOCAL random_page_cost = 0.4;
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

type PageResult = [storedRows: StoredRow[], totalRows: StoredRow[]];

/** Finds the page through indexes, while a second connection counts. */
function selectDensePage(
  database: Database,
  statements: ReportStatements,
  request: PageRequest,
): Promise<PageResult> {
  async function selectStoredRows(): Promise<StoredRow[]> {
    const boundStatement = statements.selectBound(request);
    const boundRows =
      boundStatement &&
      (await executeStatement<StoredRow>(database, boundStatement));
    return executeStatement(
      database,
      statements.selectRows(request, boundRows?.[0]),
    );
  }

  return Promise.all([
    selectStoredRows(),
    executeStatement<StoredRow>(database, statements.selectTotals()),
  ]);
}

/** Finding rare matches costs more than sorting them, so one scan serves the page and the totals. */
async function selectSparsePage(
  database: Database,
  statements: ReportStatements,
  request: PageRequest,
): Promise<PageResult> {
  const storedRows = await executeStatement<StoredRow>(
    database,
    statements.selectRowsWithTotals(request),
  );
  return storedRows.length > 0
    ? [storedRows, storedRows]
    : [
        [],
        await executeStatement(
          database,
          statements.selectTotals(!request.cursor),
        ),
      ];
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
  const request = {limit: limit + 1, cursor};
  const density = statements.checkDensity(request);
  const isDense =
    typeof density === 'boolean'
      ? density
      : (await executeStatement(database, density)).length > 0;
  const selectPage = isDense ? selectDensePage : selectSparsePage;
  const [storedRows, [totalRow]] = await selectPage(
    database,
    statements,
    request,
  );
  const page = createKeysetPage(
    storedRows,
    limit,
    cursor?.direction,
    (direction, row) => statements.createCursor(direction, row),
  );
  return {
    ...page,
    ...statements.getTotals(totalRow!),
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
