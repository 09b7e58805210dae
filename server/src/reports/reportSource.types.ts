import type {CalendarDate} from '@frondlet/core/dates';
import type {
  ReportCollection,
  ReportFilterName,
  ReportFilterNameOf,
  ReportQuery,
  ReportSortKey,
  SortOrder,
} from '@frondlet/core/reports';
import type {RawBuilder} from 'kysely';
import type {Database} from '../database/database.types';

export type SqlExpression = RawBuilder<unknown>;

export type JoinAlias =
  | 'plant'
  | 'species'
  | 'rental'
  | 'customer'
  | 'author'
  | 'condition'
  | 'counts';

/** An expression over the report's table, aliased `record`, and the joins that it reads. */
export interface JoinedExpression {
  expression: SqlExpression;
  joins?: readonly JoinAlias[];
}

export interface FilterExpression extends JoinedExpression {
  /** Disjoint conditions whose union is `expression`, each with an index of its own. Not for a source with `totals`. */
  partitions?: FilterExpression[];
  /** The negation of `expression`, where its rows are faster to count. Not for a source with `totals`. */
  complement?: SqlExpression;
  /** Matches so many rows that a page's range should be read first and filtered afterwards. It may read no join. */
  isBroad?: boolean;
}

/** Returns undefined when every row matches. */
type Filter<Value> = (
  value: Value,
) => FilterExpression | Promise<FilterExpression | undefined>;

export type SortValueType =
  'text' | 'uuid' | 'integer' | 'numeric' | 'date' | 'timestamptz';

export interface SortTerm extends JoinedExpression {
  type: SortValueType;
  /** Nulls come last in both orders. Only the first term of a sort may be nullable. */
  isNullable?: boolean;
  /** The value grows with the time of the row, so that its lowest values belong to the oldest rows. */
  isChronological?: boolean;
  /** The value is the index of `column` in `values`. */
  positions?: {column: SqlExpression; values: readonly string[]};
  /** Overrides the requested order. All terms after the first must have one order. */
  order?: SortOrder;
}

export interface ReportContext {
  database: Database;
  orgId: string;
  timeZone: string;
  today: CalendarDate;
  query: ReportQuery;
}

/** The SQL behind the columns, filters and sorts that core declares for one collection. */
export interface ReportSource<Name extends ReportCollection> {
  /** In dependency order. No join changes the number of rows. */
  joins: Partial<Record<JoinAlias, SqlExpression>>;
  /** The fields that a row has in addition to its document. They may read every join. */
  fields: Record<string, SqlExpression>;
  /** Aggregates over the matching rows, besides their count. `window` follows each aggregate call. They may read no join. */
  totals?: (window: SqlExpression) => Record<string, SqlExpression>;
  /** Computes the totals beside the page, on a second connection. With `sampling`, the query decides. */
  countsSeparately?: boolean;
  /** A faster statement for the totals of a query without filters. */
  unfilteredTotals?: SqlExpression;
  filters: Record<
    Exclude<ReportFilterNameOf<Name>, 'search'>,
    Filter<string>
  > & {
    /** Receives one LIKE pattern per word, and at least one. */
    search: Filter<string[]>;
  };
  /** For a table too large to sort, with an index in the order of its sorts' tie-breakers. */
  sampling?: {
    ordering: SqlExpression;
    /** The filters that select a range of that index. */
    rangeFilters: readonly ReportFilterName[];
  };
  /** The terms of each sort, the last of which is ID_TERM. */
  sorts: Record<ReportSortKey<Name>, readonly SortTerm[]>;
}
