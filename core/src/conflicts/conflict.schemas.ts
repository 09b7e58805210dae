import * as z from 'zod';
import {
  AUDIT_ACTIONS,
  auditLogPageSchema,
  auditLogQuerySchema,
  auditLogRowSchema,
} from '../audit';
import {
  calendarDateSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from '../documents';

/** The body of POST /rentals/:id/resolve-conflict. */
export const conflictResolutionSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('assignPlant'),
    plantId: idSchema,
    note: optionalTextSchema,
  }),
  z.object({
    action: z.literal('acceptDates'),
    startDate: calendarDateSchema,
    plannedReturnDate: calendarDateSchema,
    /** Applies only to a rental whose return is signed. */
    returnDate: makeOptional(calendarDateSchema),
    note: optionalTextSchema,
  }),
  z.object({action: z.literal('cancel'), note: optionalTextSchema}),
]);
export type ConflictResolution = z.output<typeof conflictResolutionSchema>;

/** "automatic" means that a sync rule decided, and nobody needs to act. */
export const CONFLICT_STATUSES = ['open', 'resolved', 'automatic'] as const;

export const conflictQuerySchema = auditLogQuerySchema.extend({
  status: z.enum(CONFLICT_STATUSES).optional(),
});
export type ConflictQuery = z.output<typeof conflictQuerySchema>;

const conflictRowSchema = auditLogRowSchema.extend({
  status: z.enum(CONFLICT_STATUSES),
  /** The audited action that resolved the conflict; "update" is the renaming of a plant. */
  resolutionAction: z.enum(AUDIT_ACTIONS).nullable(),
  resolutionNote: z.string().nullable(),
  resolvedAt: z.string().nullable(),
  resolvedByName: z.string().nullable(),
});
export type ConflictRow = z.output<typeof conflictRowSchema>;

export const conflictPageSchema = auditLogPageSchema.extend({
  rows: z.array(conflictRowSchema),
});
export type ConflictPage = z.output<typeof conflictPageSchema>;
