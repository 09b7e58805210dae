import type {Writable} from 'node:stream';
import {stream, type CellValue, type Style, type Worksheet} from 'exceljs';
import {createLocalTimeConverter} from './localTime';
import type {
  ColumnType,
  Spreadsheet,
  SpreadsheetColumn,
} from './spreadsheet.types';

const EXCEL_ROW_LIMIT = 1_048_576;
const SHEET_TITLE_LENGTH = 27;
const MAX_COLUMN_WIDTH = 45;
const ROWS_PER_FLUSH = 50;

const RESERVED_TITLE_PATTERN = /[*?:\\/[\]']/g;
// XML cannot hold these characters, or normalises them; OOXML spells them _xHHHH_.
const ESCAPED_CHARACTER_PATTERN =
  /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[\da-f]{4})/giu;

const CELL_STYLES: Record<ColumnType, Partial<Style>> = {
  text: {numFmt: '@'},
  number: {},
  money: {numFmt: '#,##0.00'},
  date: {numFmt: 'yyyy-mm-dd'},
  dateTime: {numFmt: 'yyyy-mm-dd hh:mm'},
};

/** exceljs writes a plain string as a formula result, and rich text as an inline string. */
function createTextValue(text: string): CellValue {
  const escapedText = text.replace(
    ESCAPED_CHARACTER_PATTERN,
    character =>
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return {richText: [{text: escapedText}]};
}

function measureColumn<Row>(
  {header, getValue}: SpreadsheetColumn<Row>,
  sampleRows: readonly Row[],
): number {
  const characterCount = sampleRows.reduce(
    (maximum, row) => Math.max(maximum, String(getValue(row) ?? '').length),
    Math.max(header.length, 'YYYY-MM-DD'.length),
  );
  return Math.min(characterCount + 3, MAX_COLUMN_WIDTH);
}

/**
 * Resolves when the compressor has taken the sheet's rows, or on abort. exceljs
 * ignores backpressure, and its undocumented `stream` is the only access to it.
 */
async function flushSheet(
  sheet: Worksheet,
  signal?: AbortSignal,
): Promise<void> {
  const {pipes} = (sheet as Worksheet & {stream: {pipes: [Writable]}}).stream;
  signal?.throwIfAborted();
  await new Promise<void>(resolve => {
    const finishWaiting = (): void => {
      signal?.removeEventListener('abort', finishWaiting);
      setImmediate(resolve);
    };
    signal?.addEventListener('abort', finishWaiting);
    pipes[0].write('', finishWaiting);
  });
}

/** Writes an .xlsx file. Rows past `sheetRowLimit`, header included, continue on further sheets. */
export async function writeWorkbook<Row>(
  {title, timeZone, columns, rowBatches}: Spreadsheet<Row>,
  output: Writable,
  {
    signal,
    sheetRowLimit = EXCEL_ROW_LIMIT,
  }: {signal?: AbortSignal; sheetRowLimit?: number} = {},
): Promise<void> {
  const workbook = new stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    zip: {zlib: {level: 1}},
  });
  workbook.creator = workbook.lastModifiedBy = 'Frondlet';
  const converters: Record<ColumnType, (value: string) => CellValue> = {
    text: createTextValue,
    number: Number,
    money: Number,
    date: date => new Date(date),
    dateTime: createLocalTimeConverter(timeZone),
  };
  const sheetTitle = title
    .replace(RESERVED_TITLE_PATTERN, ' ')
    .slice(0, SHEET_TITLE_LENGTH);
  let sheet: Worksheet | undefined;
  let sheetCount = 0;
  let rowCount = 0;

  function startSheet(sampleRows: readonly Row[]): Worksheet {
    sheetCount += 1;
    const newSheet = workbook.addWorksheet(
      sheetCount === 1 ? sheetTitle : `${sheetTitle} ${sheetCount}`,
      {views: [{state: 'frozen', ySplit: 1}]},
    );
    newSheet.columns = columns.map(column => ({
      width: measureColumn(column, sampleRows),
      // Applies to the rows that the user adds, so that a typed 007 stays text.
      style: CELL_STYLES[column.type],
    }));
    newSheet.addRow(columns.map(column => column.header)).font = {
      name: 'Calibri',
      size: 11,
      bold: true,
    };
    return newSheet;
  }

  for await (const rows of rowBatches) {
    for (const row of rows) {
      if (!sheet || rowCount % (sheetRowLimit - 1) === 0) {
        sheet?.commit();
        sheet = startSheet(rows);
      }
      const sheetRow = sheet.addRow([]);
      columns.forEach(({type, getValue}, index) => {
        const value = getValue(row) ?? '';
        if (value !== '') {
          const cell = sheetRow.getCell(index + 1);
          cell.value = converters[type](String(value));
          // exceljs caches styles by object identity.
          cell.style = CELL_STYLES[type];
        }
      });
      sheetRow.commit();
      rowCount += 1;
      if (rowCount % ROWS_PER_FLUSH === 0) {
        await flushSheet(sheet, signal);
      }
    }
  }
  (sheet ?? startSheet([])).commit();
  await workbook.commit();
}
