import {once} from 'node:events';
import {PassThrough, type Readable} from 'node:stream';
import {ZipFile} from 'yazl';
import {createLocalTimeConverter} from './localTime';
import type {
  ColumnType,
  Spreadsheet,
  SpreadsheetColumn,
} from './spreadsheet.types';
import {
  escapeText,
  formatSheetStart,
  formatWorkbookParts,
  getSheetPath,
  SHEET_END_XML,
  STYLE_INDEXES,
} from './workbookParts';

const EXCEL_ROW_LIMIT = 1_048_576;
const SHEET_TITLE_LENGTH = 27;
const MAX_COLUMN_WIDTH = 45;
const CHUNK_LENGTH = 60_000;
const DAY_MS = 86_400_000;
const UNIX_EPOCH_SERIAL_DATE = 25_569;

const RESERVED_TITLE_PATTERN = /[*?:\\/[\]']/g;

/** Returns A for 0, and AA for 26. */
function getColumnName(index: number): string {
  const prefix = index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

/** exceljs, which reads imports, decodes _xHHHH_ in an inline string only inside a rich text run. */
function formatInlineString(text: string): string {
  const escapedText = escapeText(text);
  const element = `<t xml:space="preserve">${escapedText}</t>`;
  return escapedText.includes('_x') ? `<r>${element}</r>` : element;
}

function formatCell(
  address: string,
  styleIndex: number,
  value: string | number,
): string {
  return typeof value === 'number'
    ? `<c r="${address}" s="${styleIndex}"><v>${value}</v></c>`
    : `<c r="${address}" s="${styleIndex}" t="inlineStr"><is>${formatInlineString(value)}</is></c>`;
}

function createRowFormatter<Row>({
  columns,
  timeZone,
}: Spreadsheet<Row>): (row: Row, rowNumber: number) => string {
  const convertToLocalTime = createLocalTimeConverter(timeZone);
  const convertToSerialDate = (date: Date): number =>
    UNIX_EPOCH_SERIAL_DATE + date.getTime() / DAY_MS;
  const converters: Record<ColumnType, (value: string) => string | number> = {
    text: String,
    number: Number,
    money: Number,
    date: date => convertToSerialDate(new Date(date)),
    dateTime: time => convertToSerialDate(convertToLocalTime(time)),
  };
  const cells = columns.map(({type, getValue}, index) => ({
    getValue,
    columnName: getColumnName(index),
    styleIndex: STYLE_INDEXES[type],
    convertValue: converters[type],
  }));
  return (row, rowNumber) => {
    let xml = `<row r="${rowNumber}">`;
    for (const {getValue, columnName, styleIndex, convertValue} of cells) {
      const text = String(getValue(row) ?? '');
      if (text) {
        xml += formatCell(
          columnName + rowNumber,
          styleIndex,
          convertValue(text),
        );
      }
    }
    return `${xml}</row>`;
  };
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

function formatSheetHeader<Row>(
  {columns}: Spreadsheet<Row>,
  sampleRows: readonly Row[],
): string {
  const sheetStart = formatSheetStart(
    columns.map(column => ({
      type: column.type,
      width: measureColumn(column, sampleRows),
    })),
  );
  const cells = columns.map(({header}, index) =>
    formatCell(`${getColumnName(index)}1`, STYLE_INDEXES.header, header),
  );
  return `${sheetStart}<row r="1">${cells.join('')}</row>`;
}

async function fillArchive<Row>(
  archive: ZipFile,
  spreadsheet: Spreadsheet<Row>,
  sheetRowLimit: number,
  signal: AbortSignal,
): Promise<void> {
  const formatRow = createRowFormatter(spreadsheet);
  const title = spreadsheet.title
    .replace(RESERVED_TITLE_PATTERN, ' ')
    .slice(0, SHEET_TITLE_LENGTH);
  const sheetNames: string[] = [];
  let sheet: PassThrough | undefined;
  let pendingXml = '';
  let rowNumber = 0;

  function startSheet(sampleRows: readonly Row[]): PassThrough {
    const sheetIndex = sheetNames.length;
    const newSheet = new PassThrough();
    sheetNames.push(sheetIndex === 0 ? title : `${title} ${sheetIndex + 1}`);
    archive.addReadStream(newSheet, getSheetPath(sheetIndex), {
      compressionLevel: 1,
    });
    pendingXml = formatSheetHeader(spreadsheet, sampleRows);
    rowNumber = 1;
    return newSheet;
  }

  for await (const rows of spreadsheet.rowBatches) {
    for (const row of rows) {
      if (!sheet || rowNumber === sheetRowLimit) {
        sheet?.end(pendingXml + SHEET_END_XML);
        sheet = startSheet(rows);
      }
      rowNumber += 1;
      pendingXml += formatRow(row, rowNumber);
      if (pendingXml.length >= CHUNK_LENGTH) {
        if (!sheet.write(pendingXml)) {
          await once(sheet, 'drain', {signal});
        }
        pendingXml = '';
      }
    }
  }
  sheet ??= startSheet([]);
  sheet.end(pendingXml + SHEET_END_XML);
  for (const [path, xml] of Object.entries(formatWorkbookParts(sheetNames))) {
    archive.addBuffer(Buffer.from(xml), path);
  }
  archive.end();
}

/**
 * Streams an .xlsx file at its reader's pace, which the writer of exceljs cannot do.
 * Rows past `sheetRowLimit`, header included, continue on further sheets.
 */
export function createWorkbookStream<Row>(
  spreadsheet: Spreadsheet<Row>,
  sheetRowLimit = EXCEL_ROW_LIMIT,
): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as PassThrough;
  const controller = new AbortController();
  output.once('close', () => controller.abort());
  fillArchive(archive, spreadsheet, sheetRowLimit, controller.signal).catch(
    error => output.destroy(error),
  );
  return output;
}
