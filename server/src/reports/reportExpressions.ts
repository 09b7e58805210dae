import {sql} from 'kysely';
import type {
  JoinAlias,
  JoinedExpression,
  SortTerm,
  SortValueType,
  SqlExpression,
} from './reportSource.types';

/** Bounds the length of a cursor. */
const FREE_TEXT_SORT_LENGTH = 200;

type Filter = (value: string) => JoinedExpression;

export const ID_TERM: SortTerm = {expression: sql`record.id`, type: 'uuid'};

export const COMMON_SORTS: Record<'id' | 'serverUpdatedAt', SortTerm[]> = {
  id: [ID_TERM],
  serverUpdatedAt: [
    {expression: sql`record.server_updated_at`, type: 'numeric'},
    ID_TERM,
  ],
};

export function joinById(
  orgId: string,
  table: string,
  alias: JoinAlias,
  idColumn: string,
): SqlExpression {
  const target = sql.id(alias);
  return sql`LEFT JOIN ${sql.table(table)} AS ${target}
    ON ${target}.id = ${sql.ref(idColumn)} AND ${target}.org_id = ${orgId} AND NOT ${target}.deleted`;
}

export function selectIds(
  orgId: string,
  table: string,
  condition: SqlExpression,
): SqlExpression {
  return sql`(SELECT id FROM ${sql.table(table)}
    WHERE org_id = ${orgId} AND NOT deleted AND (${condition}))`;
}

/** The words of a search mostly match the same rows. coalesce keeps the planner from multiplying their selectivities. */
export function matchEveryWord(conditions: SqlExpression[]): SqlExpression {
  return sql.join(
    conditions.map((condition, index) =>
      index === 0 ? sql`(${condition})` : sql`coalesce(${condition}, false)`,
    ),
    sql` AND `,
  );
}

/** Matches a name, which is the first line of search_key. */
export function matchName(pattern: string): SqlExpression {
  return sql`split_part(search_key, chr(10), 1) LIKE ${pattern}`;
}

/** Matches the code of the plant aliased `alias`, or a name of its species. */
export function matchPlant(
  orgId: string,
  pattern: string,
  alias = 'plants',
): SqlExpression {
  const plant = sql.id(alias);
  const speciesIds = selectIds(
    orgId,
    'species',
    sql`search_key LIKE ${pattern}`,
  );
  return sql`(${plant}.search_key LIKE ${pattern} OR ${plant}.species_id IN ${speciesIds})`;
}

export function createEqualityFilter(
  column: string,
  joins?: JoinAlias[],
): Filter {
  return value => ({
    expression: sql`${sql.ref(column)} IN (${sql.join(value.split(','))})`,
    joins,
  });
}

export function createTerm(
  expression: SqlExpression,
  type: SortValueType,
  joins?: JoinAlias[],
): SortTerm {
  return {expression, type, joins, isNullable: true};
}

export function createIdTerm(column: string, joins?: JoinAlias[]): SortTerm {
  return createTerm(sql.ref(column), 'uuid', joins);
}

/** Orders by the name of the last of `joins`. */
export function createNameTerm(...joins: JoinAlias[]): SortTerm {
  return createTerm(sql.ref(`${joins.at(-1)}.sort_key`), 'text', joins);
}

/** Orders by the position of `column` in `values`. */
export function createPositionTerm(
  column: string,
  values: readonly string[],
  joins?: JoinAlias[],
): SortTerm {
  const positions = {column: sql.ref(column), values: [...new Set(values)]};
  const cases = positions.values.map(
    (value, index) => sql`WHEN ${value} THEN ${sql.lit(index)}`,
  );
  const position = sql`CASE ${positions.column} ${sql.join(cases, sql` `)} END`;
  return {...createTerm(position, 'integer', joins), positions};
}

export function createFreeTextTerm(text: SqlExpression): SortTerm {
  return createTerm(
    sql`lower(left(${text}, ${sql.lit(FREE_TEXT_SORT_LENGTH)})) COLLATE "C"`,
    'text',
  );
}

/** Parses every matching document, which takes seconds for rentals and entries. */
export function createDocumentTerm(
  field: string,
  type: SortValueType = 'text',
): SortTerm {
  const value = sql`(record.document ->> ${sql.lit(field)})`;
  return type === 'text'
    ? createFreeTextTerm(value)
    : createTerm(sql`${value}::${sql.raw(type)}`, type);
}

export function appendTieBreakers<Key extends string>(
  firstTerms: Record<Key, SortTerm>,
  tieBreakers: readonly SortTerm[],
): Record<Key, SortTerm[]> {
  return Object.fromEntries(
    Object.entries<SortTerm>(firstTerms).map(([key, term]) => [
      key,
      [term, ...tieBreakers],
    ]),
  ) as Record<Key, SortTerm[]>;
}

/** Returns the instant at which the day `dayOffset` days after `date` starts in `timeZone`. */
export function getDayStart(
  date: string,
  timeZone: string,
  dayOffset = 0,
): SqlExpression {
  return sql`(${date}::date + ${sql.lit(dayOffset)})::timestamp AT TIME ZONE ${timeZone}`;
}
