import {unparse} from 'papaparse';
import {FORMULA_PATTERN} from './formulaEscaping';
import {createLocalTimeConverter} from './localTime';
import type {ColumnValue, Spreadsheet} from './spreadsheet.types';

const BYTE_ORDER_MARK = '\ufeff';

function formatLines(rows: ColumnValue[][]): string {
  return `${unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

/** Yields one chunk of CSV text per batch of rows. */
export async function* generateCsv<Row>({
  columns,
  rowBatches,
  timeZone,
}: Spreadsheet<Row>): AsyncGenerator<string> {
  const convertToLocalTime = createLocalTimeConverter(timeZone);
  const formatRow = (row: Row): ColumnValue[] =>
    columns.map(({type, getValue}) => {
      const value = getValue(row);
      return value && type === 'dateTime'
        ? convertToLocalTime(String(value))
            .toISOString()
            .slice(0, 19)
            .replace('T', ' ')
        : value;
    });

  // The header waits for the first batch, so that a failed query still gets an error response.
  let prefix =
    BYTE_ORDER_MARK + formatLines([columns.map(column => column.header)]);
  for await (const rows of rowBatches) {
    if (rows.length > 0) {
      yield prefix + formatLines(rows.map(formatRow));
      prefix = '';
    }
  }
  yield prefix;
}
