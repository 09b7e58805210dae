import {sql} from 'kysely';
import {resolvePlantSearch} from './plantSearch';
import {matchEveryWord, selectIds} from './reportExpressions';
import type {
  FilterExpression,
  ReportContext,
  SqlExpression,
} from './reportSource.types';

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
    : sql`false`;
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
  if (intersection.extent === 'all') {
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
  if (intersection.extent === 'majority') {
    return {expression};
  }
  // coalesce keeps the remaining checks together, behind the one that rejects most rows.
  const noteMatches = [shortNoteConditions, longNoteConditions].map(
    noteConditions =>
      sql`${matchAny(decisiveIndexes.map(index => noteConditions[index]!))}
        AND coalesce(${expression} AND NOT ${intersection.condition}, false)`,
  );
  return {expression, partitions: [intersection.condition, ...noteMatches]};
}
