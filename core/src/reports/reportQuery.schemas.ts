import * as z from 'zod';
import {
  calendarDateSchema,
  CARE_TYPES,
  createTextSchema,
  idSchema,
  PLANT_RATINGS,
  PLANT_STATUSES,
  POT_RATINGS,
  RENTAL_STATES,
} from '../documents';
import {LIMITS} from '../limits';
import type {Permission} from '../permissions';
import {
  SORT_ORDERS,
  type ReportCollection,
  type SortOrder,
} from './report.types';
import {
  listFieldSortKeys,
  listReportSortKeys,
  type ReportSortKey,
} from './reportColumns';

export const DEFAULT_REPORT_PAGE_SIZE = 50;

/** One or more of `values`, separated by commas. */
function createValueListSchema(values: readonly string[]): z.ZodString {
  const value = `(${values.join('|')})`;
  return z
    .string()
    .regex(
      new RegExp(`^${value}(,${value}){0,${values.length - 1}}$`),
      `expected one or more of ${values.join(', ')}, separated by commas`,
    );
}

const PARAMETER_SCHEMAS = {
  search: createTextSchema(LIMITS.nameLength),
  id: idSchema,
  plantId: idSchema,
  speciesId: idSchema,
  customerId: idSchema,
  rentalId: idSchema,
  visitId: idSchema,
  userId: idSchema,
  lenderUserId: idSchema,
  status: createValueListSchema(PLANT_STATUSES),
  state: createValueListSchema(RENTAL_STATES),
  type: createValueListSchema(CARE_TYPES),
  plantRating: createValueListSchema(PLANT_RATINGS),
  potRating: createValueListSchema(POT_RATINGS),
  overdue: z.enum(['true', 'false']),
  fromDate: calendarDateSchema,
  toDate: calendarDateSchema,
  returnFromDate: calendarDateSchema,
  returnToDate: calendarDateSchema,
};

export type ReportFilterName = keyof typeof PARAMETER_SCHEMAS;

interface ReportDefinition<Name extends ReportCollection> {
  permission: Permission;
  filters: readonly ReportFilterName[];
  defaultSort: ReportSortKey<Name>;
  defaultOrder: SortOrder;
  /** Further `sort` values: the names that other reports use for the same column. */
  sortAliases: Record<string, ReportSortKey<Name>>;
}

const ENTRY_REPORT = {
  permission: 'entries.read',
  filters: [
    'search',
    'id',
    'plantId',
    'speciesId',
    'customerId',
    'rentalId',
    'visitId',
    'userId',
    'fromDate',
    'toDate',
  ],
  defaultSort: 'capturedAt',
  defaultOrder: 'desc',
  sortAliases: {lenderName: 'userName'},
} as const;

export const REPORTS = {
  plants: {
    permission: 'plants.read',
    filters: [
      'search',
      'id',
      'status',
      'speciesId',
      'customerId',
      'plantRating',
      'potRating',
    ],
    defaultSort: 'code',
    defaultOrder: 'asc',
    sortAliases: {plantCode: 'code'},
  },
  rentals: {
    permission: 'rentals.read',
    filters: [
      'search',
      'id',
      'state',
      'overdue',
      'plantId',
      'speciesId',
      'customerId',
      'lenderUserId',
      'fromDate',
      'toDate',
      'returnFromDate',
      'returnToDate',
    ],
    defaultSort: 'startDate',
    defaultOrder: 'desc',
    sortAliases: {},
  },
  careEntries: {...ENTRY_REPORT, filters: [...ENTRY_REPORT.filters, 'type']},
  conditionEntries: {
    ...ENTRY_REPORT,
    filters: [...ENTRY_REPORT.filters, 'plantRating', 'potRating'],
  },
  customers: {
    permission: 'customers.read',
    filters: ['search', 'id'],
    defaultSort: 'name',
    defaultOrder: 'asc',
    sortAliases: {customerName: 'name'},
  },
  species: {
    permission: 'species.read',
    filters: ['search', 'id'],
    defaultSort: 'commonName',
    defaultOrder: 'asc',
    sortAliases: {speciesName: 'commonName'},
  },
} as const satisfies {[Name in ReportCollection]: ReportDefinition<Name>};

export type ReportFilterNameOf<Name extends ReportCollection> =
  (typeof REPORTS)[Name]['filters'][number];

export type ReportFilters = Partial<Record<ReportFilterName, string>>;

/** Selects and orders rows. Every value is a string, as in a URL. */
export type ReportQuery = ReportFilters & {
  sort?: string;
  order?: SortOrder;
  /** For sort=type: the care types in ascending order, such as that of their translated names. */
  typeOrder?: string;
};

export type ReportPageQuery = ReportQuery & {limit: number; cursor?: string};

export type ReportQuerySchema = z.ZodObject<
  {
    [Key in keyof ReportQuery]-?: z.ZodOptional<
      z.ZodType<NonNullable<ReportQuery[Key]>>
    >;
  },
  z.core.$strict
>;

/** Accepts the filters and sorts of `collection`, and rejects every other parameter. */
export function createReportQuerySchema(
  collection: ReportCollection,
): ReportQuerySchema {
  const {filters, sortAliases} = REPORTS[collection];
  const shape: z.ZodRawShape = {
    ...Object.fromEntries(filters.map(name => [name, PARAMETER_SCHEMAS[name]])),
    sort: z.enum([
      ...listReportSortKeys(collection),
      ...listFieldSortKeys(collection),
      ...Object.keys(sortAliases),
    ]),
    order: z.enum(SORT_ORDERS),
    ...(collection === 'careEntries' && {typeOrder: PARAMETER_SCHEMAS.type}),
  };
  return z.strictObject(shape).partial() as ReportQuerySchema;
}

export const REPORT_PAGING_SHAPE = {
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.reportRowCount)
    .default(DEFAULT_REPORT_PAGE_SIZE),
  cursor: z.string().optional(),
};

/** A `sort` without `order` ascends. */
export function resolveReportSort<Name extends ReportCollection>(
  collection: Name,
  {sort, order}: ReportQuery,
): {key: ReportSortKey<Name>; order: SortOrder} {
  const report: ReportDefinition<ReportCollection> = REPORTS[collection];
  const key = sort ? (report.sortAliases[sort] ?? sort) : report.defaultSort;
  return {
    key: key as ReportSortKey<Name>,
    order: order ?? (sort ? 'asc' : report.defaultOrder),
  };
}
