import {sql} from 'kysely';
import {resolvePlantSearch} from './plantSearch';
import {matchEveryWord, selectIds} from './reportExpressions';
import type {
  FilterExpression,
  ReportContext,
  SqlExpression,
} from './reportSource.types';

const NO_MATCH = sql`false`;

/** A long note is in no index, so the entries whose long note matches are listed beforehand. */
async function resolveLongNoteSearch(
  table: string,
  {database, orgId}: ReportContext,
  pattern: string,
): Promise<SqlExpression> {
  const {rows} = await selectIds(
    orgId,
    table,
    sql`short_search_key IS NULL AND search_key LIKE ${pattern}`,
  ).execute(database);
  const entryIds = (rows as {id: string}[]).map(({id}) => id);
  return entryIds.length > 0
    ? sql`record.id = ANY(${entryIds}::uuid[])`
    : NO_MATCH;
}

function matchAny(conditions: SqlExpression[]): SqlExpression {
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Matches each pattern against the entry's plant or its note. Returns undefined when every entry matches. */
export async function createEntrySearchFilter(
  table: string,
  context: ReportContext,
  patterns: readonly string[],
): Promise<FilterExpression | undefined> {
  const {conditions, intersection, decisiveIndexes} = await resolvePlantSearch(
    context,
    patterns,
  );
  if (decisiveIndexes.length === 0) {
    return undefined;
  }
  const longNoteConditions: SqlExpression[] = [];
  for (const pattern of patterns) {
    longNoteConditions.push(
      await resolveLongNoteSearch(table, context, pattern),
    );
  }
  const shortNoteConditions = patterns.map(
    pattern =>
      sql`record.short_search_key > '' AND record.short_search_key LIKE ${pattern}`,
  );
  const expression = matchEveryWord(
    conditions.map((condition, index) =>
      matchAny([
        condition,
        longNoteConditions[index]!,
        shortNoteConditions[index]!,
      ]),
    ),
  );
  const remainingCheck = sql`NOT ${intersection.expression}
    ${patterns.length > 1 ? sql`AND ${expression}` : sql``}`;
  const notePartitions = [shortNoteConditions, longNoteConditions]
    .map(noteConditions => decisiveIndexes.map(index => noteConditions[index]!))
    .filter(noteConditions =>
      noteConditions.some(condition => condition !== NO_MATCH),
    )
    // coalesce keeps the remaining checks together, behind the one that rejects most rows.
    .map(
      noteConditions =>
        sql`${matchAny(noteConditions)} AND coalesce(${remainingCheck}, false)`,
    );
  return {
    expression,
    partitions: [
      intersection,
      ...notePartitions.map(partition => ({expression: partition})),
    ],
  };
}
