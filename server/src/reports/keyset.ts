import type {ReportPage, ReportTotals, SortOrder} from '@frondlet/core/reports';
import {sql} from 'kysely';
import type {Cursor} from './reportCursor';
import type {SortTerm, SqlExpression} from './reportSource.types';

export type OrderedTerm = SortTerm & {order: SortOrder; alias: string};

function isScanAscending({order}: OrderedTerm, cursor?: Cursor): boolean {
  return (order === 'asc') !== (cursor?.direction === 'before');
}

/** Orders rows away from `cursor`, which reverses the sort for a previous page. */
export function createOrdering(
  terms: OrderedTerm[],
  cursor?: Cursor,
): SqlExpression {
  const nullOrder =
    cursor?.direction === 'before' ? 'NULLS FIRST' : 'NULLS LAST';
  return sql.raw(
    terms
      .map(
        term =>
          `${term.alias} ${isScanAscending(term, cursor) ? 'ASC' : 'DESC'} ${term.isNullable ? nullOrder : ''}`,
      )
      .join(),
  );
}

/** Matches the rows that follow `cursor` in the order of createOrdering. */
export function createKeysetCondition(
  terms: OrderedTerm[],
  cursor: Cursor,
): SqlExpression {
  function compareTerms(startIndex: number, endIndex?: number): SqlExpression {
    const expressions = terms
      .slice(startIndex, endIndex)
      .map(term => term.expression);
    const operator = sql.raw(
      isScanAscending(terms[startIndex]!, cursor) ? '>' : '<',
    );
    return sql`(${sql.join(expressions)}) ${operator} (${sql.join(cursor.values.slice(startIndex, endIndex))})`;
  }

  const {expression, isNullable, order} = terms[0]!;
  if (!isNullable && terms.every(term => term.order === order)) {
    return compareTerms(0);
  }
  const [firstValue] = cursor.values;
  const isForward = sql.lit(cursor.direction === 'after');
  return firstValue === null
    ? sql`CASE WHEN ${expression} IS NULL THEN ${compareTerms(1)} ELSE NOT ${isForward} END`
    : sql`CASE WHEN ${expression} = ${firstValue} THEN ${compareTerms(1)}
        ELSE coalesce(${compareTerms(0, 1)}, ${isForward}) END`;
}

/** `scannedRows` holds up to limit + 1 rows, in the order of a scan in `direction` from a cursor. */
export function createKeysetPage<Row>(
  scannedRows: Row[],
  limit: number,
  direction: Cursor['direction'] | undefined,
  createCursor: (direction: Cursor['direction'], row: Row) => string,
): Omit<ReportPage<Row>, keyof ReportTotals> {
  const rows = scannedRows.slice(0, limit);
  const hasMore = scannedRows.length > limit;
  const isBackward = direction === 'before';
  if (isBackward) {
    rows.reverse();
  }
  const lastRow = isBackward || hasMore ? rows.at(-1) : undefined;
  const firstRow = (isBackward ? hasMore : direction) ? rows[0] : undefined;
  return {
    rows,
    nextCursor: lastRow ? createCursor('after', lastRow) : null,
    previousCursor: firstRow ? createCursor('before', firstRow) : null,
  };
}
