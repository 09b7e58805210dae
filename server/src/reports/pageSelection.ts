import type {ReportTotals} from '@frondlet/core/reports';
import type {Database} from '../database/database.types';
import {executeStatement} from './executeStatement';
import type {SqlExpression} from './reportSource.types';
import type {
  PageRequest,
  ReportStatements,
  StoredRow,
} from './ReportStatements';
import {checkDensity, selectBound} from './sampling';

type Executor = (statement: SqlExpression) => Promise<StoredRow[]>;

interface StoredPage {
  storedRows: StoredRow[];
  totals: ReportTotals;
}

async function selectTotals(
  execute: Executor,
  statements: ReportStatements,
): Promise<ReportTotals> {
  const operands = statements.listCountOperands() ?? [statements];
  const [totals, subtrahend] = await Promise.all(
    operands.map(async operand => {
      const [totalRow] = await execute(operand.selectTotals());
      return operand.getTotals(totalRow!);
    }),
  );
  return {
    ...totals,
    totalCount: totals!.totalCount - (subtrahend?.totalCount ?? 0),
  };
}

/** Finds the page through indexes, while a second connection counts. */
async function selectDensePage(
  execute: Executor,
  statements: ReportStatements,
  request: PageRequest,
): Promise<StoredPage> {
  async function selectStoredRows(): Promise<StoredRow[]> {
    const boundStatement = selectBound(statements, request);
    const boundRows = boundStatement && (await execute(boundStatement));
    return execute(statements.selectRows(request, boundRows?.[0]));
  }

  const [storedRows, totals] = await Promise.all([
    selectStoredRows(),
    selectTotals(execute, statements),
  ]);
  return {storedRows, totals};
}

/** Finding rare matches costs more than sorting them, so one scan serves the page and the totals. */
async function selectSparsePage(
  execute: Executor,
  statements: ReportStatements,
  request: PageRequest,
): Promise<StoredPage> {
  const storedRows = await execute(statements.selectRowsWithTotals(request));
  const [totalRow] =
    storedRows.length > 0
      ? storedRows
      : await execute(statements.selectTotals(true));
  return {
    storedRows: storedRows.filter(row => row.isOnPage),
    totals: statements.getTotals(totalRow!),
  };
}

async function selectPartitionPage(
  execute: Executor,
  statements: ReportStatements,
  request: PageRequest,
): Promise<StoredPage> {
  const density = checkDensity(statements, request);
  const isDense =
    typeof density === 'boolean'
      ? density
      : (await execute(density)).length > 0;
  return (isDense ? selectDensePage : selectSparsePage)(
    execute,
    statements,
    request,
  );
}

/** Queries the partitions side by side, and merges their pages. */
export async function selectStoredPage(
  database: Database,
  statements: ReportStatements,
  request: PageRequest,
): Promise<StoredPage> {
  const execute: Executor = statement =>
    executeStatement(database, statement, statements);
  const pages = await Promise.all(
    statements
      .listPartitions()
      .map(partition => selectPartitionPage(execute, partition, request)),
  );
  const matchingPages = pages.filter(({totals}) => totals.totalCount > 0);
  if (matchingPages.length < 2) {
    return matchingPages[0] ?? pages[0]!;
  }
  const storedRows = pages.flatMap(page => page.storedRows);
  return {
    storedRows: await execute(statements.selectMergedRows(request, storedRows)),
    totals: {
      totalCount: pages.reduce((sum, {totals}) => sum + totals.totalCount, 0),
    },
  };
}
