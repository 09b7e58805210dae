import * as z from 'zod';

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const spreadsheetFormatSchema = z
  .enum(SPREADSHEET_FORMATS)
  .default('csv');

export const EXPORT_COLLECTIONS = [
  'plants',
  'rentals',
  'careEntries',
  'conditionEntries',
  'customers',
  'species',
] as const;
export type ExportCollection = (typeof EXPORT_COLLECTIONS)[number];
