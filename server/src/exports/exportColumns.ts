import {
  listReportColumns,
  type ReportCollection,
  type ReportRow,
  type ReportValueType,
} from '@frondlet/core/reports';
import type {ServerTexts} from '../i18n/serverTexts';
import type {ColumnType, ColumnValue, SpreadsheetColumn} from '../spreadsheets';

const COLUMN_TYPES: Partial<Record<ReportValueType, ColumnType>> = {
  integer: 'number',
  decimal: 'number',
  money: 'money',
  date: 'date',
  instant: 'dateTime',
};

/** Returns the report's columns with translated headers and values. */
export function listExportColumns(
  collection: ReportCollection,
  {columns: headers, values}: ServerTexts['spreadsheets'],
  currency: string,
): SpreadsheetColumn<ReportRow>[] {
  const labelsByType: Partial<Record<ReportValueType, Record<string, string>>> =
    values;
  return listReportColumns(collection).map(({key, type, getValue}) => {
    const labels = labelsByType[type];
    return {
      header: type === 'money' ? `${headers[key]} (${currency})` : headers[key],
      type: COLUMN_TYPES[type] ?? 'text',
      getValue: labels
        ? row => labels[String(getValue(row))]
        : (getValue as (row: ReportRow) => ColumnValue),
    };
  });
}
