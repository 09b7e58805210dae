import {sql} from 'kysely';
import {createOrdering, createTieCondition} from './keyset';
import type {JoinedExpression, SqlExpression} from './reportSource.types';
import {
  listSortValues,
  type PageRequest,
  type ReportStatements,
} from './ReportStatements';

const BOUND_SAMPLE_PAGE_COUNT = 120;
const DENSITY_SAMPLE_PAGE_COUNT = 80;
/** A query is dense when at least one sampled row in this many matches. */
const DENSE_MATCH_INTERVAL = 40;

/**
 * Tells whether so many rows match that a page should be found without sorting them all.
 * Where that depends on the data, returns a statement that yields a row if so.
 */
export function checkDensity(
  statements: ReportStatements,
  {limit}: PageRequest,
): SqlExpression | boolean {
  const {conditions} = statements;
  const {sampling, countsSeparately = false} = statements.source;
  if (!sampling) {
    return countsSeparately;
  }
  const rangeConditions = conditions.filter(({name}) =>
    sampling.rangeFilters.includes(name),
  );
  if (rangeConditions.length === conditions.length) {
    return true;
  }
  const sampleSize = DENSITY_SAMPLE_PAGE_COUNT * limit;
  const sample = sql`(SELECT record.* ${statements.selectMatches(rangeConditions)}
      ORDER BY ${sampling.ordering} LIMIT ${sampleSize})`;
  return sql`SELECT 1 ${statements.selectMatches(conditions, [], sample)}
      LIMIT 1 OFFSET ${sampleSize / DENSE_MATCH_INTERVAL}`;
}

/**
 * Selects the sort values of the last row of the page as it would be if the table held only a
 * sample of the matches. The real page cannot end later, so selectRows may skip every later row.
 */
export function selectBound(
  statements: ReportStatements,
  page: PageRequest,
): SqlExpression | undefined {
  const {terms, source} = statements;
  const {cursor, limit} = page;
  if (!source.sampling || !terms[0]!.isNullable || cursor?.values[0] === null) {
    return undefined;
  }
  const sampleConditions: JoinedExpression[] = [...statements.conditions];
  if (cursor) {
    sampleConditions.push({expression: createTieCondition(terms, cursor)});
  }
  const {isChronological, order} = terms[0]!;
  const sampleTerms = terms
    .slice(1)
    .map(term => (isChronological && !cursor ? {...term, order} : term));
  const sample = sql`(
      SELECT record.*, ${listSortValues(sampleTerms)} ${statements.selectMatches(sampleConditions)}
      ORDER BY ${createOrdering(sampleTerms, cursor)} LIMIT ${BOUND_SAMPLE_PAGE_COUNT * limit}
    )`;
  const range = sql`${terms[0]!.expression} IS NOT NULL`;
  return sql`${statements.selectSortValues(cursor, range, {sample})}
      ORDER BY ${createOrdering(terms, cursor)} LIMIT 1 OFFSET ${limit - 1}`;
}
