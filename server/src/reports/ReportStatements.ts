import {
  REPORTS,
  resolveReportSort,
  splitSearchTerms,
  type ReportCollection,
  type ReportFilterName,
} from '@frondlet/core/reports';
import {sql} from 'kysely';
import {TABLE_NAMES} from '../documents';
import {createEntrySource} from './entries.sources';
import {
  createKeysetCondition,
  createOrdering,
  type OrderedTerm,
} from './keyset';
import {
  createCustomerSource,
  createPlantSource,
  createSpeciesSource,
} from './masterData.sources';
import {createRentalSource} from './rentals.source';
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

const SOURCE_FACTORIES: {
  [Name in ReportCollection]: (context: ReportContext) => ReportSource<Name>;
} = {
  plants: createPlantSource,
  rentals: createRentalSource,
  careEntries: context => createEntrySource('care_entries', context),
  conditionEntries: context => createEntrySource('condition_entries', context),
  customers: createCustomerSource,
  species: createSpeciesSource,
};

export type StoredRow = {document: Record<string, unknown>} & Record<
  string,
  unknown
>;

function createLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

function listAliased(
  expressions: Record<string, SqlExpression>,
): SqlExpression {
  return sql.join(
    Object.entries(expressions).map(
      ([alias, expression]) => sql`${expression} AS ${sql.id(alias)}`,
    ),
  );
}

/** Builds the SQL of one report query, and converts its result rows. */
export class ReportStatements {
  private readonly source: ReportSource<ReportCollection>;
  private readonly table: SqlExpression;
  private readonly conditions: JoinedExpression[];
  private readonly terms: OrderedTerm[];
  private readonly sortName: string;

  constructor(
    collection: ReportCollection,
    private readonly context: ReportContext,
  ) {
    const {key, order} = resolveReportSort(collection, context.query);
    this.source = SOURCE_FACTORIES[collection](
      context,
    ) as ReportSource<ReportCollection>;
    this.table = sql.table(TABLE_NAMES[collection]);
    this.conditions = REPORTS[collection].filters.flatMap(name =>
      this.createConditions(name),
    );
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

  /** Orders ids, which the covering indexes supply, and reads documents and names only for the result. */
  selectRows({
    limit,
    cursor,
  }: {limit?: number; cursor?: Cursor} = {}): SqlExpression {
    const {source, terms} = this;
    const conditions = [...this.conditions];
    if (cursor) {
      conditions.push({expression: createKeysetCondition(terms, cursor)});
    }
    const sortValues = Object.fromEntries(
      terms.map(term => [term.alias, term.expression]),
    );
    const ordering = createOrdering(terms, cursor);
    return sql`SELECT page.*, record.document, ${listAliased(source.fields)}
      FROM (
        SELECT ${listAliased(sortValues)} ${this.selectMatches(conditions, terms)}
        ORDER BY ${ordering} LIMIT ${limit ?? null}
      ) AS page
      JOIN ${this.table} AS record
        ON record.id = page.${sql.id(terms.at(-1)!.alias)} AND record.org_id = ${this.context.orgId}
      ${sql.join(Object.values(source.joins), sql` `)}
      ORDER BY ${ordering}`;
  }

  parseCursor(cursorText: string): Cursor {
    return decodeCursor(cursorText, this.sortName, this.terms);
  }

  createCursor(direction: Cursor['direction'], storedRow: StoredRow): string {
    const values = this.terms.map(term => storedRow[term.alias] as SortValue);
    return encodeCursor(this.sortName, {direction, values});
  }

  convertRow<Row>(storedRow: StoredRow): Row {
    const row = storedRow.document;
    for (const field in this.source.fields) {
      row[field] = storedRow[field] ?? undefined;
    }
    return row as Row;
  }

  private createConditions(name: ReportFilterName): JoinedExpression[] {
    const value = this.context.query[name];
    if (value === undefined) {
      return [];
    }
    const values =
      name === 'search'
        ? splitSearchTerms(value).map(createLikePattern)
        : [value];
    return values.map(this.source.filters[name]);
  }

  /** Returns the FROM and WHERE clauses, with only the joins that `conditions` and `terms` read. */
  private selectMatches(
    conditions: JoinedExpression[],
    terms: SortTerm[] = [],
  ): SqlExpression {
    const aliases = [...conditions, ...terms].flatMap(({joins = []}) => joins);
    const joins = Object.entries(this.source.joins)
      .filter(([alias]) => aliases.includes(alias as JoinAlias))
      .map(([, join]) => join);
    return sql.join(
      [
        sql`FROM ${this.table} AS record`,
        ...joins,
        sql`WHERE record.org_id = ${this.context.orgId} AND NOT record.deleted`,
        ...conditions.map(({expression}) => sql`AND (${expression})`),
      ],
      sql` `,
    );
  }
}
