import {listImportFields, type ImportCollection} from '@frondlet/core/imports';
import type {ColumnType, Spreadsheet, SpreadsheetColumn} from '../spreadsheets';
import type {ParsedFile, RefusedRow} from './importFile.worker';
import {getFieldHeader, type SpreadsheetTexts} from './importTexts';

const TEMPLATE_COLUMN_TYPES: Record<string, ColumnType> = {
  purchaseDate: 'date',
  defaultDailyRate: 'money',
  careIntervalDays: 'number',
};

type SpreadsheetContent<Row> = Omit<Spreadsheet<Row>, 'timeZone'>;

/** The template has no example row, which could be imported by accident. */
export function createTemplate(
  collection: ImportCollection,
  texts: SpreadsheetTexts,
): SpreadsheetContent<never> {
  return {
    title: texts.templateTitle(texts.titles[collection]),
    columns: listImportFields(collection).map(field => ({
      header: getFieldHeader(texts, field),
      type: TEMPLATE_COLUMN_TYPES[field] ?? 'text',
      getValue: () => undefined,
    })),
    rowBatches: [],
  };
}

/** Keeps the columns of the user's file, so that the corrected rows import in the same way. */
export function createRefusedRowsSpreadsheet(
  collection: ImportCollection,
  {layout, refusedRows}: ParsedFile,
  texts: SpreadsheetTexts,
): SpreadsheetContent<RefusedRow> {
  const {rowNumber, reason} = texts.refusedRowColumns;
  return {
    title: texts.refusedRowsTitle(texts.titles[collection]),
    columns: [
      ...layout.columns.map(
        ({header}, position): SpreadsheetColumn<RefusedRow> => ({
          header,
          type: 'text',
          getValue: row => row.cellTexts[position],
        }),
      ),
      {header: rowNumber, type: 'number', getValue: row => row.rowNumber},
      {header: reason, type: 'text', getValue: row => row.reasonText},
    ],
    rowBatches: [refusedRows],
  };
}
