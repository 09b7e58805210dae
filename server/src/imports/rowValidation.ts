import type {CalendarDate} from '@frondlet/core/dates';
import {
  customerFieldsSchema,
  plantFieldsSchema,
  speciesFieldsSchema,
} from '@frondlet/core/documents';
import type {
  ColumnMapping,
  ImportField,
  ImportRow,
  ImportValues,
  InvalidRowReason,
} from '@frondlet/core/imports';
import type * as z from 'zod';
import type {SheetCell, SheetRow} from '../spreadsheets/spreadsheet.types';
import {getFieldHeader, type SpreadsheetTexts} from './importTexts';

const CURRENCY_PATTERN = /^(?:\p{Sc}|[A-Z]{3})\s*|\s?(?:\p{Sc}|[A-Z]{3})$/gu;
const INTEGER_PATTERN = /^\d+(?:[.,]00?)?$/;

const FIELD_SCHEMAS: Record<ImportField, z.ZodType> = {
  ...plantFieldsSchema.shape,
  ...customerFieldsSchema.shape,
  ...speciesFieldsSchema.shape,
  species: speciesFieldsSchema.shape.commonName,
};

const FORMAT_REASONS: Partial<Record<ImportField, InvalidRowReason>> = {
  purchaseDate: 'invalid_date',
  email: 'invalid_email',
  defaultDailyRate: 'invalid_amount',
  careIntervalDays: 'invalid_interval',
};

export interface ValidationContext {
  columnMapping: ColumnMapping;
  maxCellCount: number;
  texts: SpreadsheetTexts;
  parseDate: (text: string) => CalendarDate | undefined;
}

interface RowIssue {
  reason: InvalidRowReason;
  field?: ImportField;
  limit?: number;
}

/** Returns what a user would have typed into the form's field. */
function convertToInput(
  field: ImportField,
  {text, number}: SheetCell,
  {parseDate}: ValidationContext,
): string | number {
  switch (field) {
    case 'purchaseDate':
      return parseDate(text) ?? text;
    case 'defaultDailyRate':
      return String(number ?? text.replace(CURRENCY_PATTERN, ''));
    case 'careIntervalDays':
      return number ?? (INTEGER_PATTERN.test(text) ? parseInt(text, 10) : text);
    default:
      return text;
  }
}

function convertIssue(
  field: ImportField,
  cell: SheetCell | undefined,
  issue: z.core.$ZodIssue | undefined,
): RowIssue {
  if (!cell || cell.isError) {
    return {field, reason: cell ? 'formula_error' : 'missing_value'};
  }
  if (FORMAT_REASONS[field]) {
    return {field, reason: FORMAT_REASONS[field]};
  }
  return issue?.code === 'too_big'
    ? {field, reason: 'value_too_long', limit: Number(issue.maximum)}
    : {field, reason: 'unstorable_character'};
}

/** Validates one row with the forms' schemas. A valid row is "created" until duplicates are checked. */
export function validateRow(
  {rowNumber, cells}: SheetRow,
  context: ValidationContext,
): ImportRow {
  const {columnMapping, maxCellCount, texts} = context;
  const fieldValues: ImportValues = {};
  let issues: RowIssue[] = [];
  for (const field of Object.keys(columnMapping) as ImportField[]) {
    const cell = cells[columnMapping[field]!];
    const {data, error} = FIELD_SCHEMAS[field].safeParse(
      cell && convertToInput(field, cell, context),
    );
    if (cell) {
      fieldValues[field] = String(data ?? cell.text);
    }
    if (error || cell?.isError) {
      issues.push(convertIssue(field, cell, error?.issues[0]));
    }
  }
  if (cells.findLastIndex(Boolean) >= maxCellCount) {
    issues = [{reason: 'extra_cells'}];
  }
  if (!issues[0]) {
    return {rowNumber, status: 'created', fieldValues};
  }
  return {
    rowNumber,
    status: 'invalid',
    reason: issues[0].reason,
    reasonText: issues
      .map(({reason, field, limit}) =>
        texts.invalidReasons[reason](
          field ? getFieldHeader(texts, field) : '',
          limit,
        ),
      )
      .join(' '),
    fieldValues,
  };
}
