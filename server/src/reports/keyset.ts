import type {ReportPage, ReportTotals, SortOrder} from '@frondlet/core/reports';
import {sql} from 'kysely';
import type {Cursor, SortValue} from './reportCursor';
import type {SortTerm, SqlExpression} from './reportSource.types';

export type OrderedTerm = SortTerm & {order: SortOrder; alias: string};

const REVERSED_OPERATORS = {'>': '<', '>=': '<=', '<': '>', '<=': '>='};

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

/** Compares `terms` with `values` in the order of createOrdering: ">" means "comes later". */
function compareTerms(
  terms: OrderedTerm[],
  operator: keyof typeof REVERSED_OPERATORS,
  values: SortValue[],
  cursor?: Cursor,
): SqlExpression {
  const sqlOperator = isScanAscending(terms[0]!, cursor)
    ? operator
    : REVERSED_OPERATORS[operator];
  return sql`(${sql.join(terms.map(term => term.expression))}) ${sql.raw(sqlOperator)} (${sql.join(values.slice(0, terms.length))})`;
}

/** Matches the rows that follow `cursor` when the first term is ignored. */
export function createTieCondition(
  terms: OrderedTerm[],
  cursor: Cursor,
): SqlExpression {
  return compareTerms(terms.slice(1), '>', cursor.values.slice(1), cursor);
}

/** Matches the rows that follow `cursor` in the order of createOrdering. */
export function createKeysetCondition(
  terms: OrderedTerm[],
  cursor: Cursor,
): SqlExpression {
  const {expression, isNullable, order} = terms[0]!;
  const {values, direction} = cursor;
  if (!isNullable && terms.every(term => term.order === order)) {
    return compareTerms(terms, '>', values, cursor);
  }
  const isForward = sql.lit(direction === 'after');
  const tieCondition = createTieCondition(terms, cursor);
  return values[0] === null
    ? sql`CASE WHEN ${expression} IS NULL THEN ${tieCondition} ELSE NOT ${isForward} END`
    : sql`CASE WHEN ${expression} = ${values[0]} THEN ${tieCondition}
        ELSE coalesce(${compareTerms(terms.slice(0, 1), '>', values, cursor)}, ${isForward}) END`;
}

/** Matches the rows whose `term` comes before `boundValue`. A position is compared by its column, which an index can do. */
function matchEarlierGroups(
  term: OrderedTerm,
  boundValue: SortValue,
  cursor: Cursor | undefined,
): SqlExpression {
  if (!term.positions) {
    return compareTerms([term], '<', [boundValue], cursor);
  }
  const {column, values} = term.positions;
  const earlierValues = isScanAscending(term, cursor)
    ? values.slice(0, Number(boundValue))
    : values.slice(Number(boundValue) + 1);
  return earlierValues.length > 0
    ? sql`${column} IN (${sql.join(earlierValues)})`
    : sql`false`;
}

/**
 * Splits the rows from `cursor` to `boundValues` into disjoint ranges without OR, which the
 * planner can apply to an index or before a join. Neither first value may be null.
 */
export function createRangeConditions(
  terms: OrderedTerm[],
  cursor: Cursor | undefined,
  boundValues: SortValue[],
): SqlExpression[] {
  const firstTerms = terms.slice(0, 1);
  const lastGroup = sql`${terms[0]!.expression} = ${boundValues[0]}
    AND ${compareTerms(terms.slice(1), '<=', boundValues.slice(1), cursor)}`;
  const earlierGroups = matchEarlierGroups(terms[0]!, boundValues[0]!, cursor);
  if (!cursor) {
    return [earlierGroups, lastGroup];
  }
  return cursor.values[0] === boundValues[0]
    ? [sql`${lastGroup} AND ${createTieCondition(terms, cursor)}`]
    : [
        sql`${earlierGroups} AND ${compareTerms(firstTerms, '>=', cursor.values, cursor)}`,
        lastGroup,
      ];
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
