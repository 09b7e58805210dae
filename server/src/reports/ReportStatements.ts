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

export function listSortValues(terms: OrderedTerm[]): SqlExpression {
  return listAliased(
    Object.fromEntries(terms.map(term => [term.alias, term.expression])),
  );
}

/** Builds the SQL of one report query, and converts its result rows. */
export class ReportStatements {
  private readonly table: SqlExpression;
  readonly terms: OrderedTerm[];
  private readonly sortName: string;

  constructor(
    private readonly collection: ReportCollection,
    private readonly context: ReportContext,
    readonly source: ReportSource<ReportCollection>,
    readonly conditions: FilterCondition[],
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

  /** With workers, the planner prefers full scans of a sampled table's indexes, which take longer. */
  get usesParallelWorkers(): boolean {
    return !this.source.sampling;
  }

  /** Splits the query into queries whose matches are disjoint. */
  listPartitions(): ReportStatements[] {
    const condition = this.conditions.find(({partitions}) => partitions);
    return (
      condition?.partitions?.map(partition =>
        this.replaceCondition(condition, partition),
      ) ?? [this]
    );
  }

  /** Returns two queries whose counts differ by this one's, where they are faster. */
  listCountOperands(): ReportStatements[] | undefined {
    const condition = this.conditions.find(({complement}) => complement);
    return (
      condition?.complement && [
        this.replaceCondition(condition),
        this.replaceCondition(condition, {expression: condition.complement}),
      ]
    );
  }

  /** Selects the page from the pages of the partitions. */
  selectMergedRows(page: PageRequest, storedRows: StoredRow[]): SqlExpression {
    const ids = storedRows.map(row => row.document.id);
    return this.replaceConditions([
      {name: 'id', expression: sql`record.id = ANY(${ids}::uuid[])`},
    ]).selectRows(page);
  }

  /** `isEmpty` states that no row matches, which saves the scan. */
  selectTotals(isEmpty = false): SqlExpression {
    const conditions = isEmpty ? [{expression: sql`false`}] : this.conditions;
    const {unfilteredTotals} = this.source;
    return unfilteredTotals && conditions.length === 0
      ? unfilteredTotals
      : sql`SELECT ${listAliased(this.listTotals())} ${this.selectMatches(conditions)}`;
  }

  selectRows(page?: PageRequest, boundRow?: StoredRow): SqlExpression {
    const {terms} = this;
    const ordering = createOrdering(terms, page?.cursor);
    const parts = boundRow
      ? this.selectBoundedParts(page?.cursor, boundRow)
      : [this.selectSortValues(page?.cursor, sql`true`)];
    const limitClause = sql`ORDER BY ${ordering} LIMIT ${page?.limit ?? null}`;
    const union = sql.join(
      parts.map(part => sql`(${part} ${limitClause})`),
      sql` UNION ALL `,
    );
    return this.selectDocuments(sql`SELECT * FROM (${union}) AS parts`, page);
  }

  /**
   * Evaluates the filters once, and returns the totals with every row. So that an empty page has
   * totals too, the result may hold one row more than the page, and one whose isOnPage is false.
   */
  selectRowsWithTotals({limit, cursor}: PageRequest): SqlExpression {
    const {terms} = this;
    const aliasedTerms = terms.map(term => ({
      ...term,
      expression: sql.id(term.alias),
    }));
    const isOnPage = cursor
      ? createKeysetCondition(aliasedTerms, cursor)
      : sql`true`;
    return this.selectDocuments(
      sql`SELECT *, ${isOnPage} AS is_on_page FROM (
        SELECT ${listSortValues(terms)}, ${listAliased(this.listTotals(sql`OVER ()`))}, row_number() OVER ()
        ${this.selectMatches(this.conditions, terms)}
      ) AS matches
      WHERE row_number = 1 OR ${isOnPage}`,
      {limit: limit + 1, cursor},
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

  private replaceCondition(
    condition: FilterCondition,
    replacement?: FilterExpression,
  ): ReportStatements {
    const others = this.conditions.filter(other => other !== condition);
    return this.replaceConditions(
      replacement
        ? [...others, {name: condition.name, ...replacement}]
        : others,
    );
  }

  private replaceConditions(conditions: FilterCondition[]): ReportStatements {
    const {collection, context, source} = this;
    return new ReportStatements(collection, context, source, conditions);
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

  private selectBoundedParts(
    cursor: Cursor | undefined,
    boundRow: StoredRow,
  ): SqlExpression[] {
    const {terms} = this;
    const broad = this.conditions.find(({isBroad}) => isBroad);
    const statements = broad ? this.replaceCondition(broad) : this;
    const aliases = sql.join(terms.map(term => sql.id(term.alias)));
    // OFFSET 0 keeps the planner from walking the time index in the hope of meeting a group early.
    return createRangeConditions(
      terms,
      cursor,
      this.getSortValues(boundRow),
    ).map(
      range => sql`SELECT ${aliases}
        FROM (${statements.selectSortValues(cursor, range, {extraColumns: sql`, record.*`})} OFFSET 0) AS record
        WHERE coalesce(${broad?.expression ?? sql`true`}, false)`,
    );
  }

  selectSortValues(
    cursor: Cursor | undefined,
    range: SqlExpression,
    {
      sample,
      extraColumns = sql``,
    }: {sample?: SqlExpression; extraColumns?: SqlExpression} = {},
  ): SqlExpression {
    const {terms} = this;
    const conditions: JoinedExpression[] = [
      ...(sample ? [] : this.conditions),
      {expression: range},
    ];
    if (cursor) {
      conditions.push({expression: createKeysetCondition(terms, cursor)});
    }
    return sql`SELECT ${listSortValues(terms)} ${extraColumns} ${this.selectMatches(conditions, terms, sample)}`;
  }

  /** Returns the FROM and WHERE clauses, with only the joins that `conditions` and `terms` read. */
  selectMatches(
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
