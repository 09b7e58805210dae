import {
  resolveReportSort,
  type ReportCollection,
  type ReportFilterName,
} from '@frondlet/core/reports';
import {sql} from 'kysely';
import {TABLE_NAMES} from '../documents';
import {
  createKeysetCondition,
  createOrdering,
  createRangeConditions,
  createTieCondition,
  type OrderedTerm,
} from './keyset';
import {
  decodeCursor,
  encodeCursor,
  type Cursor,
  type SortValue,
} from './reportCursor';
import type {
  JoinAlias,
  JoinedExpression,
  ReportContext,
  ReportSource,
  SortTerm,
  SqlExpression,
} from './reportSource.types';

const SAMPLE_ROWS_PER_PAGE_ROW = 200;

export interface FilterCondition extends JoinedExpression {
  name: ReportFilterName;
}

interface PageRequest {
  limit: number;
  cursor?: Cursor;
}

export type StoredRow = {document: Record<string, unknown>} & Record<
  string,
  unknown
>;

function listAliased(
  expressions: Record<string, SqlExpression>,
): SqlExpression {
  return sql.join(
    Object.entries(expressions).map(
      ([alias, expression]) => sql`${expression} AS ${sql.id(alias)}`,
    ),
  );
}

function listSortValues(terms: OrderedTerm[]): SqlExpression {
  return listAliased(
    Object.fromEntries(terms.map(term => [term.alias, term.expression])),
  );
}

/** Builds the SQL of one report query, and converts its result rows. */
export class ReportStatements {
  private readonly table: SqlExpression;
  private readonly terms: OrderedTerm[];
  private readonly sortName: string;

  constructor(
    collection: ReportCollection,
    private readonly context: ReportContext,
    private readonly source: ReportSource<ReportCollection>,
    private readonly conditions: FilterCondition[],
  ) {
    const {key, order} = resolveReportSort(collection, context.query);
    this.table = sql.table(TABLE_NAMES[collection]);
    this.terms = this.source.sorts[key].map((term, index) => ({
      order,
      alias: `term${index}`,
      ...term,
    }));
    this.sortName = `${collection} ${key} ${order}`;
  }

  selectTotals(): SqlExpression {
    const totals = {totalCount: sql`count(*)::integer`, ...this.source.totals};
    return sql`SELECT ${listAliased(totals)} ${this.selectMatches(this.conditions)}`;
  }

  /**
   * Selects the sort values of the last row of the page as it would be if the table held only a
   * sample of its rows. The real page cannot end later, so selectRows may skip every later row.
   */
  selectBound(page: PageRequest): SqlExpression | undefined {
    const {terms, source} = this;
    const {cursor, limit} = page;
    if (
      !source.sampleFilters ||
      !terms[0]!.isNullable ||
      cursor?.values[0] === null
    ) {
      return undefined;
    }
    const sampleConditions: JoinedExpression[] = this.conditions.filter(
      ({name}) => source.sampleFilters?.includes(name),
    );
    if (cursor) {
      sampleConditions.push({expression: createTieCondition(terms, cursor)});
    }
    const {isChronological, order} = terms[0]!;
    const sampleTerms = terms
      .slice(1)
      .map(term => (isChronological && !cursor ? {...term, order} : term));
    const sample = sql`(
      SELECT record.*, ${listSortValues(sampleTerms)} ${this.selectMatches(sampleConditions)}
      ORDER BY ${createOrdering(sampleTerms, cursor)} LIMIT ${SAMPLE_ROWS_PER_PAGE_ROW * limit}
    )`;
    const range = sql`${terms[0]!.expression} IS NOT NULL`;
    return sql`${this.selectSortValues(cursor, range, sample)}
      ORDER BY ${createOrdering(terms, cursor)} LIMIT 1 OFFSET ${limit - 1}`;
  }

  /** Orders ids, which the covering indexes supply, and reads documents and names only for the result. */
  selectRows(page?: PageRequest, boundRow?: StoredRow): SqlExpression {
    const {source, terms} = this;
    const ordering = createOrdering(terms, page?.cursor);
    const ranges = boundRow
      ? createRangeConditions(terms, page?.cursor, this.getSortValues(boundRow))
      : [sql`true`];
    const parts = ranges.map(range =>
      this.selectSortValues(page?.cursor, range),
    );
    if (boundRow) {
      // OFFSET 0 keeps the planner from walking the time index in the hope of meeting the last group early.
      parts.push(sql`SELECT * FROM (${parts.pop()} OFFSET 0) AS last_group`);
    }
    const limitClause = sql`ORDER BY ${ordering} LIMIT ${page?.limit ?? null}`;
    const union = sql.join(
      parts.map(part => sql`(${part} ${limitClause})`),
      sql` UNION ALL `,
    );
    return sql`SELECT page.*, record.document, ${listAliased(source.fields)}
      FROM (SELECT * FROM (${union}) AS parts ${limitClause}) AS page
      JOIN ${this.table} AS record
        ON record.id = page.${sql.id(terms.at(-1)!.alias)} AND record.org_id = ${this.context.orgId}
      ${sql.join(Object.values(source.joins), sql` `)}
      ORDER BY ${ordering}`;
  }

  parseCursor(cursorText: string): Cursor {
    return decodeCursor(cursorText, this.sortName, this.terms);
  }

  createCursor(direction: Cursor['direction'], storedRow: StoredRow): string {
    const values = this.getSortValues(storedRow);
    return encodeCursor(this.sortName, {direction, values});
  }

  convertRow<Row>(storedRow: StoredRow): Row {
    const row = storedRow.document;
    for (const field in this.source.fields) {
      row[field] = storedRow[field] ?? undefined;
    }
    return row as Row;
  }

  private getSortValues(storedRow: StoredRow): SortValue[] {
    return this.terms.map(term => storedRow[term.alias] as SortValue);
  }

  private selectSortValues(
    cursor: Cursor | undefined,
    range: SqlExpression,
    table = this.table,
  ): SqlExpression {
    const {terms} = this;
    const conditions: JoinedExpression[] = [
      ...this.conditions,
      {expression: range},
    ];
    if (cursor) {
      conditions.push({expression: createKeysetCondition(terms, cursor)});
    }
    return sql`SELECT ${listSortValues(terms)} ${this.selectMatches(conditions, terms, table)}`;
  }

  /** Returns the FROM and WHERE clauses, with only the joins that `conditions` and `terms` read. */
  private selectMatches(
    conditions: JoinedExpression[],
    terms: SortTerm[] = [],
    table = this.table,
  ): SqlExpression {
    const aliases = [...conditions, ...terms].flatMap(({joins = []}) => joins);
    const joins = Object.entries(this.source.joins)
      .filter(([alias]) => aliases.includes(alias as JoinAlias))
      .map(([, join]) => join);
    return sql.join(
      [
        sql`FROM ${table} AS record`,
        ...joins,
        sql`WHERE record.org_id = ${this.context.orgId} AND NOT record.deleted`,
        ...conditions.map(({expression}) => sql`AND (${expression})`),
      ],
      sql` `,
    );
  }
}
