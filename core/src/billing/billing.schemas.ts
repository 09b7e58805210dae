import * as z from 'zod';
import {
  calendarDateSchema,
  freeTextSchema,
  idSchema,
  makeOptional,
  moneySchema,
} from '../documents';
import {statementLineSchema} from './statement.schemas';

// Strict, because a misspelt customerId or dryRun would otherwise issue every statement.
export const runScopeSchema = z.strictObject({
  /** The end of last month when absent. */
  periodEndDate: makeOptional(calendarDateSchema),
  customerId: makeOptional(idSchema),
});
export type RunScope = z.output<typeof runScopeSchema>;

export const runRequestSchema = runScopeSchema.extend({
  dryRun: makeOptional(z.boolean()),
  /** The `checksum` of a preview or dry run. The run is refused when its own differs. */
  expectedChecksum: makeOptional(z.hash('sha256')),
  /** Answers with empty `lines`. */
  omitLines: makeOptional(z.boolean()),
});
export type RunRequest = z.output<typeof runRequestSchema>;

export const runResultSchema = z.object({
  /** Null when nothing was issued. */
  runId: z.string().nullable(),
  periodEndDate: z.iso.date(),
  checksum: z.string(),
  statements: z.array(
    z.object({
      id: z.string().nullable(),
      statementNumber: z.int().nullable(),
      customerId: z.string(),
      totalAmount: z.string(),
      lines: z.array(statementLineSchema),
    }),
  ),
});
export type RunResult = z.output<typeof runResultSchema>;

const lineTotalsSchema = z.object({
  chargeAmount: z.string(),
  creditAmount: z.string(),
  adjustmentAmount: z.string(),
  totalAmount: z.string(),
});
export type LineTotals = z.output<typeof lineTotalsSchema>;

export const runPreviewSchema = z.object({
  periodEndDate: z.iso.date(),
  currency: z.string(),
  checksum: z.string(),
  totalAmount: z.string(),
  customers: z.array(
    lineTotalsSchema.extend({
      customerId: z.string(),
      customerName: z.string(),
      billedThroughDate: z.iso.date().nullable(),
      rentalCount: z.int(),
    }),
  ),
  /** Customers who are billed past periodEndDate. */
  skippedCustomerCount: z.int(),
  /** Devices that may hold handovers or returns of the period. */
  unsyncedDevices: z.array(
    z.object({
      userId: z.string(),
      userName: z.string(),
      lastSyncAt: z.iso.datetime().nullable(),
    }),
  ),
});
export type RunPreview = z.output<typeof runPreviewSchema>;
export type CustomerPreview = RunPreview['customers'][number];
export type UnsyncedDevice = RunPreview['unsyncedDevices'][number];

/** The count and the amount exclude voided statements. */
export const runSummarySchema = z.object({
  runId: z.string(),
  periodEndDate: z.iso.date(),
  issuedAt: z.iso.datetime(),
  currency: z.string(),
  statementCount: z.int(),
  totalAmount: z.string(),
});
export type RunSummary = z.output<typeof runSummarySchema>;

/** An absent field keeps its value. */
export const rentalCorrectionSchema = z.strictObject({
  dailyRate: makeOptional(moneySchema),
  startDate: makeOptional(calendarDateSchema),
  plannedReturnDate: makeOptional(calendarDateSchema),
  returnDate: makeOptional(calendarDateSchema),
  reason: freeTextSchema.min(1),
});
export type RentalCorrection = z.output<typeof rentalCorrectionSchema>;
