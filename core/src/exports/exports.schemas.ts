import * as z from 'zod';

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const spreadsheetFormatSchema = z
  .enum(SPREADSHEET_FORMATS)
  .default('csv');
