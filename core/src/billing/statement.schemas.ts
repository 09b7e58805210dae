import * as z from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  freeTextSchema,
  idSchema,
} from '../documents';
import {LIMITS} from '../limits';
import {mailRequestSchema, mailStatusSchema} from '../mail';

const DEFAULT_PAGE_SIZE = 50;

export const LINE_TYPES = ['charge', 'credit', 'adjustment'] as const;
export type LineType = (typeof LINE_TYPES)[number];

export const STATEMENT_STATUSES = ['issued', 'voided'] as const;
export type StatementStatus = (typeof STATEMENT_STATUSES)[number];

const STATEMENT_SORT_KEYS = [
  'statementNumber',
  'customerName',
  'periodEndDate',
  'totalAmount',
] as const;

/** dayCount × unitPrice = amount. A credit has a negative unitPrice; an adjustment's is the change of rate. */
const billingLineSchema = z.object({
  rentalId: z.string(),
  lineType: z.enum(LINE_TYPES),
  fromDate: z.iso.date(),
  toDate: z.iso.date(),
  dayCount: z.int(),
  unitPrice: z.string(),
  amount: z.string(),
});
export type BillingLine = z.output<typeof billingLineSchema>;

export const statementLineSchema = billingLineSchema.extend({
  plantCode: z.string(),
  speciesName: z.string(),
});
export type StatementLine = z.output<typeof statementLineSchema>;

const statementSummarySchema = z.object({
  id: z.string(),
  statementNumber: z.int(),
  runId: z.string(),
  status: z.enum(STATEMENT_STATUSES),
  customerId: z.string(),
  customerName: z.string(),
  issueDate: z.iso.date(),
  periodEndDate: z.iso.date(),
  currency: z.string(),
  totalAmount: z.string(),
});

/** Names, addresses and the currency are those of the time of issue. */
export const statementSchema = statementSummarySchema.extend({
  organisationName: z.string(),
  organisationAddress: z.string().nullable(),
  billingAddress: z.string().nullable(),
  customerEmail: z.string().nullable(),
  issuedAt: z.iso.datetime(),
  issuedBy: z.string(),
  voidedAt: z.iso.datetime().nullable(),
  voidedBy: z.string().nullable(),
  voidReason: z.string().nullable(),
  lines: z.array(statementLineSchema),
});
export type Statement = z.output<typeof statementSchema>;

export const statementDetailSchema = statementSchema.extend({
  /** True for the customer's latest statement that is not voided. */
  isVoidable: z.boolean(),
});
export type StatementDetail = z.output<typeof statementDetailSchema>;

export const statementFilterSchema = z.strictObject({
  /** Words of the customer's name, or a statement number. */
  search: createTextSchema(LIMITS.nameLength).optional(),
  status: z.enum(STATEMENT_STATUSES).optional(),
  customerId: idSchema.optional(),
  runId: idSchema.optional(),
  /** Inclusive bounds of periodEndDate. */
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
  sort: z.enum(STATEMENT_SORT_KEYS).default('statementNumber'),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type StatementFilter = z.output<typeof statementFilterSchema>;

export const statementQuerySchema = statementFilterSchema.extend({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.reportRowCount)
    .default(DEFAULT_PAGE_SIZE),
  offset: z.coerce.number().int().min(0).default(0),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;

export const statementPageSchema = z.object({
  rows: z.array(
    statementSummarySchema.extend({
      /** The state of the statement's latest mail. */
      mailState: mailStatusSchema.shape.state.nullable(),
    }),
  ),
  totalCount: z.int(),
  /** Over every matching statement that is not voided. */
  totalAmount: z.string(),
});
export type StatementPage = z.output<typeof statementPageSchema>;
export type StatementRow = StatementPage['rows'][number];

export const statementMailRequestSchema = mailRequestSchema.partial().extend({
  /** Refuses a statement for which isMailed is true, so that concurrent senders mail it once. */
  unlessMailed: z.boolean().optional(),
});
export type StatementMailRequest = z.output<typeof statementMailRequestSchema>;

export const voidRequestSchema = z.object({reason: freeTextSchema.min(1)});
export type VoidRequest = z.output<typeof voidRequestSchema>;
