import * as z from 'zod';
import {LANGUAGES} from '../documents';
import {IMPORT_FIELDS} from './importFields';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const IMPORT_ROW_STATUSES = ['created', 'skipped', 'invalid'] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

/** `details.reason` of an import's invalid_file and limit_exceeded errors. */
export const IMPORT_FILE_PROBLEMS = [
  'legacy_workbook',
  'encrypted_workbook',
  'damaged_workbook',
  'pdf',
  'unsupported_format',
  'unclosed_quote',
  'no_rows',
  'too_many_bytes',
  'too_many_unpacked_bytes',
  'too_many_rows',
  'too_complex',
] as const;
export type ImportFileProblem = (typeof IMPORT_FILE_PROBLEMS)[number];

const INVALID_ROW_REASONS = [
  'missing_value',
  'value_too_long',
  'invalid_date',
  'invalid_email',
  'invalid_amount',
  'invalid_interval',
  'unstorable_character',
  'formula_error',
  'extra_cells',
] as const;
export type InvalidRowReason = (typeof INVALID_ROW_REASONS)[number];

const SKIPPED_ROW_REASONS = [
  'duplicate_plant_code',
  'duplicate_customer',
  'duplicate_species',
] as const;
export type SkippedRowReason = (typeof SKIPPED_ROW_REASONS)[number];

const fieldSchema = z.enum(Object.values(IMPORT_FIELDS).flat());
const columnMappingSchema = z.partialRecord(fieldSchema, z.int().min(0));

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text, (_key, value) => value ?? undefined);
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
});

export const importQuerySchema = z.strictObject({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** Replaces the suggested mapping. */
  columnMapping: jsonTextSchema.pipe(columnMappingSchema).optional(),
  sheetIndex: z.coerce.number().int().min(0).optional(),
  /** False when the table starts with data. */
  hasHeader: z.stringbool().optional(),
  /** The language of `reasonText`; by default the organisation's. */
  language: z.enum(LANGUAGES).optional(),
});
export type ImportOptions = z.output<typeof importQuerySchema>;

/** How a file was read. Also `details.layout` of missing_column and ambiguous_date_order. */
const fileLayoutSchema = z.object({
  /** Empty for a text file. */
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  headerRowNumber: z.int().optional(),
  /** False when no column has a known name, so that the header row is a guess. */
  isHeaderRecognized: z.boolean(),
  columns: z.array(
    z.object({
      index: z.int(),
      header: z.string(),
      sampleValues: z.array(z.string()),
    }),
  ),
  columnMapping: columnMappingSchema,
  /** A date that reads both ways, when the column does not settle the order. */
  ambiguousDate: z.string().optional(),
});
export type FileLayout = z.output<typeof fileLayoutSchema>;

const importRowSchema = z.object({
  rowNumber: z.int(),
  status: z.enum(IMPORT_ROW_STATUSES),
  reason: z.enum([...INVALID_ROW_REASONS, ...SKIPPED_ROW_REASONS]).optional(),
  /** Every problem of the row, in the user's words. */
  reasonText: z.string().optional(),
  fieldValues: z.partialRecord(fieldSchema, z.string()),
});
export type ImportRow = z.output<typeof importRowSchema>;

export const importResultSchema = z.object({
  createdCount: z.int(),
  skippedCount: z.int(),
  invalidCount: z.int(),
  /** The species that a plant import creates. */
  newSpeciesNames: z.array(z.string()),
  layout: fileLayoutSchema,
  rows: z.array(importRowSchema),
});
export type ImportResult = z.output<typeof importResultSchema>;

export const importProgressSchema = z.object({storedCount: z.int()});
export type ImportProgress = z.output<typeof importProgressSchema>;
