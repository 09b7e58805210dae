import {
  resolveReportSort,
  type ReportCollection,
  type ReportFilterName,
  type ReportTotals,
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
  FilterExpression,
  JoinAlias,
  JoinedExpression,
  ReportContext,
  ReportSource,
  SortTerm,
  SqlExpression,
} from './reportSource.types';

const BOUND_SAMPLE_PAGE_COUNT = 200;
const DENSITY_SAMPLE_PAGE_COUNT = 50;
/** A query is dense when at least one sampled row in this many matches. */
const DENSE_MATCH_INTERVAL = 10;

export interface FilterCondition extends FilterExpression {
  name: ReportFilterName;
}

export interface PageRequest {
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

  /**
   * Tells whether so many rows match that a page should be found without sorting them all.
   * Where that depends on the data, returns a statement that yields a row if so.
   */
  checkDensity({limit}: PageRequest): SqlExpression | boolean {
    const {conditions} = this;
    const {sampling, countsSeparately = false} = this.source;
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
    const sample = sql`(SELECT record.* ${this.selectMatches(rangeConditions)}
      ORDER BY ${sampling.ordering} LIMIT ${sampleSize})`;
    return sql`SELECT 1 ${this.selectMatches(conditions, [], sample)}
      LIMIT 1 OFFSET ${sampleSize / DENSE_MATCH_INTERVAL}`;
  }

  /** `isEmpty` states that no row matches, which saves the scan. */
  selectTotals(isEmpty = false): SqlExpression {
    const {unfilteredTotals} = this.source;
    if (unfilteredTotals && this.conditions.length === 0) {
      return unfilteredTotals;
    }
    const matches = isEmpty
      ? this.selectMatches([{expression: sql`false`}])
      : this.selectAllMatches();
    return sql`SELECT ${listAliased(this.listTotals())} ${matches}`;
  }

  /**
   * Selects the sort values of the last row of the page as it would be if the table held only a
   * sample of the matches. The real page cannot end later, so selectRows may skip every later row.
   */
  selectBound(page: PageRequest): SqlExpression | undefined {
    const {terms, source} = this;
    const {cursor, limit} = page;
    if (
      !source.sampling ||
      !terms[0]!.isNullable ||
      cursor?.values[0] === null
    ) {
      return undefined;
    }
    const sampleConditions: JoinedExpression[] = [...this.conditions];
    if (cursor) {
      sampleConditions.push({expression: createTieCondition(terms, cursor)});
    }
    const {isChronological, order} = terms[0]!;
    const sampleTerms = terms
      .slice(1)
      .map(term => (isChronological && !cursor ? {...term, order} : term));
    const sample = sql`(
      SELECT record.*, ${listSortValues(sampleTerms)} ${this.selectMatches(sampleConditions)}
      ORDER BY ${createOrdering(sampleTerms, cursor)} LIMIT ${BOUND_SAMPLE_PAGE_COUNT * limit}
    )`;
    const range = sql`${terms[0]!.expression} IS NOT NULL`;
    return sql`${this.selectSortValues(cursor, range, sample)}
      ORDER BY ${createOrdering(terms, cursor)} LIMIT 1 OFFSET ${limit - 1}`;
  }

  selectRows(page?: PageRequest, boundRow?: StoredRow): SqlExpression {
    const {terms} = this;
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
    return this.selectDocuments(sql`SELECT * FROM (${union}) AS parts`, page);
  }

  /** Evaluates the filters once, and returns the totals with every row of the page. */
  selectRowsWithTotals(page: PageRequest): SqlExpression {
    const {terms} = this;
    const aliasedTerms = terms.map(term => ({
      ...term,
      expression: sql.id(term.alias),
    }));
    return this.selectDocuments(
      sql`SELECT * FROM (
        SELECT ${listSortValues(terms)}, ${listAliased(this.listTotals(sql`OVER ()`))}
        ${this.selectAllMatches(terms)}
      ) AS matches
      WHERE ${page.cursor ? createKeysetCondition(aliasedTerms, page.cursor) : sql`true`}`,
      page,
    );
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

  getTotals(storedRow: StoredRow): ReportTotals {
    const names = Object.keys(this.listTotals());
    return Object.fromEntries(
      names.map(name => [name, storedRow[name]]),
    ) as unknown as ReportTotals;
  }

  private listTotals(
    window: SqlExpression = sql``,
  ): Record<string, SqlExpression> {
    return {
      totalCount: sql`(count(*) ${window})::integer`,
      ...this.source.totals?.(window),
    };
  }

  /** Orders `sortValues`, which the covering indexes supply, and reads documents and names only for the result. */
  private selectDocuments(
    sortValues: SqlExpression,
    page: PageRequest | undefined,
  ): SqlExpression {
    const {source, terms} = this;
    const ordering = createOrdering(terms, page?.cursor);
    // OFFSET 0 forces a lookup per row, which keeps the order. A hash join would spill an export's documents to disk.
    return sql`SELECT * FROM (${sortValues} ORDER BY ${ordering} LIMIT ${page?.limit ?? null}) AS page,
      LATERAL (
        SELECT record.document, ${listAliased(source.fields)}
        FROM ${this.table} AS record ${sql.join(Object.values(source.joins), sql` `)}
        WHERE record.id = page.${sql.id(terms.at(-1)!.alias)} AND record.org_id = ${this.context.orgId}
        OFFSET 0
      ) AS stored
      ORDER BY ${ordering}`;
  }

  private getSortValues(storedRow: StoredRow): SortValue[] {
    return this.terms.map(term => storedRow[term.alias] as SortValue);
  }

  private selectSortValues(
    cursor: Cursor | undefined,
    range: SqlExpression,
    sample?: SqlExpression,
  ): SqlExpression {
    const {terms} = this;
    const conditions: JoinedExpression[] = [
      ...(sample ? [] : this.conditions),
      {expression: range},
    ];
    if (cursor) {
      conditions.push({expression: createKeysetCondition(terms, cursor)});
    }
    return sql`SELECT ${listSortValues(terms)} ${this.selectMatches(conditions, terms, sample)}`;
  }

  /** selectMatches for a statement that reads every match, which is faster partition by partition. */
  private selectAllMatches(terms: SortTerm[] = []): SqlExpression {
    const {conditions} = this;
    const partitioned = conditions.find(({partitions}) => partitions);
    if (!partitioned?.partitions) {
      return this.selectMatches(conditions, terms);
    }
    const others = conditions.filter(condition => condition !== partitioned);
    const parts = partitioned.partitions.map(
      expression =>
        sql`SELECT record.* ${this.selectMatches([...others, {expression}])}`,
    );
    return this.selectMatches(
      [],
      terms,
      sql`(${sql.join(parts, sql` UNION ALL `)})`,
    );
  }

  /** Returns the FROM and WHERE clauses, with only the joins that `conditions` and `terms` read. */
  private selectMatches(
    conditions: JoinedExpression[],
    terms: SortTerm[] = [],
    sample?: SqlExpression,
  ): SqlExpression {
    const aliases = [...conditions, ...terms].flatMap(({joins = []}) => joins);
    const joins = Object.entries(this.source.joins)
      .filter(([alias]) => aliases.includes(alias as JoinAlias))
      .map(([, join]) => join);
    return sql.join(
      [
        sql`FROM ${sample ?? this.table} AS record`,
        ...joins,
        // The covering indexes lack `deleted`, so reading it from a sample would visit the table.
        sample
          ? sql`WHERE true`
          : sql`WHERE record.org_id = ${this.context.orgId} AND NOT record.deleted`,
        ...conditions.map(({expression}) => sql`AND (${expression})`),
      ],
      sql` `,
    );
  }
}
