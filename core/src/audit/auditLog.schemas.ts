import * as z from 'zod';
import {
  calendarDateSchema,
  COLLECTIONS,
  CONFLICT_REASONS,
  idSchema,
} from '../documents';
import {REPORT_PAGING_SHAPE} from '../reports';
import {AUDIT_ACTIONS} from './auditEvent';

export const auditLogQuerySchema = z.object({
  action: z.enum(AUDIT_ACTIONS).optional(),
  collection: z.enum(COLLECTIONS).optional(),
  docId: idSchema.optional(),
  userId: idSchema.optional(),
  conflictReason: z.enum(CONFLICT_REASONS).optional(),
  /** Inclusive, in the organisation's time zone. */
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
  limit: REPORT_PAGING_SHAPE.limit,
  /** An event id selects older events, and a negated one newer events. */
  cursor: z
    .string()
    .regex(/^-?\d{1,18}$/)
    .optional(),
});
export type AuditLogQuery = z.output<typeof auditLogQuerySchema>;

const fieldValuesSchema = z.record(z.string(), z.unknown()).nullable();

export const auditLogRowSchema = z.object({
  id: z.string(),
  occurredAt: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  collection: z.enum(COLLECTIONS),
  docId: z.string(),
  /** The document's current name, or the code of its plant. */
  documentName: z.string().nullable(),
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  conflictReason: z.enum(CONFLICT_REASONS).nullable(),
  note: z.string().nullable(),
  previousValues: fieldValuesSchema,
  newValues: fieldValuesSchema,
});
export type AuditLogRow = z.output<typeof auditLogRowSchema>;

/** Rows are newest first. */
export const auditLogPageSchema = z.object({
  rows: z.array(auditLogRowSchema),
  totalCount: z.int(),
  nextCursor: z.string().nullable(),
  previousCursor: z.string().nullable(),
});
export type AuditLogPage = z.output<typeof auditLogPageSchema>;
