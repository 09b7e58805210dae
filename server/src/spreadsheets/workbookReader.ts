import {LIMITS} from '@frondlet/core/limits';
import {
  ValueType,
  Workbook,
  type Cell,
  type CellValue,
  type Worksheet,
} from 'exceljs';
import {unzipSync, zipSync, type Unzipped} from 'fflate';
import {format as formatNumber} from 'numfmt';
import {ApiError} from '../http/ApiError';
import {createFileError} from './fileErrors';
import type {SheetCell, SheetRow, SheetSource} from './spreadsheet.types';

const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const VALUE_END_PATTERN = /[^>]<\/[vt]>/g;
const UNFORMATTED_PATTERN = /^(general|@)?$/i;
const SIGNIFICANT_DIGIT_COUNT = 15;
// exceljs expands a validation of a whole column into a million cells.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'extLst'];

/** No entry inflates past its declared size, so the declared sizes bound the memory. */
function unpackArchive(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter({compression, originalSize, size}) {
      unpackedByteCount += compression ? originalSize : size;
      return false;
    },
  });
  if (unpackedByteCount > LIMITS.importUnpackedByteCount) {
    throw createFileError('too_many_unpacked_bytes');
  }
  return unzipSync(bytes);
}

/** Counts the rows that hold a value, in a fraction of the time that parsing takes. */
function countFilledRows(sheetXml: Uint8Array): number {
  const xml = new TextDecoder().decode(sheetXml);
  const pattern = new RegExp(VALUE_END_PATTERN);
  let rowCount = 0;
  while (pattern.test(xml)) {
    rowCount += 1;
    const rowEndIndex = xml.indexOf('</row>', pattern.lastIndex);
    pattern.lastIndex = rowEndIndex < 0 ? xml.length : rowEndIndex;
  }
  return rowCount;
}

function convertValue(value: CellValue, numberFormat = ''): SheetCell {
  if (typeof value === 'number') {
    const number = Number.isSafeInteger(value)
      ? value
      : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
    // The General format would shorten a 13-digit barcode to 4.00638E+12.
    const text = UNFORMATTED_PATTERN.test(numberFormat)
      ? String(number)
      : formatNumber(numberFormat, number, {
          throws: false,
          invalid: String(number),
        });
    return {text, number};
  }
  if (value instanceof Date) {
    return Number.isNaN(value.getTime())
      ? {text: '#VALUE!', isError: true}
      : {text: value.toISOString().slice(0, 10)};
  }
  if (!value || typeof value !== 'object') {
    return {text: String(value ?? '')};
  }
  if ('richText' in value) {
    return {text: value.richText.map(run => run.text).join('')};
  }
  if ('error' in value) {
    return {text: value.error, isError: true};
  }
  return convertValue(
    'hyperlink' in value ? value.text : value.result,
    numberFormat,
  );
}

/** A merged value applies to every row of its range, but only to the first column. */
function convertCell({master, col}: Cell): SheetCell | undefined {
  if (master.col !== col) {
    return undefined;
  }
  const cell = convertValue(
    master.type === ValueType.Formula ? master.result : master.value,
    master.numFmt,
  );
  cell.text = cell.text.trim();
  return cell.text ? cell : undefined;
}

function createSheetSource(sheet: Worksheet): SheetSource {
  return {
    name: sheet.name,
    readRows(rowLimit) {
      const rows: SheetRow[] = [];
      sheet.eachRow((row, rowNumber) => {
        if (rows.length < rowLimit) {
          const cells: SheetRow['cells'] = [];
          row.eachCell((cell, columnNumber) => {
            cells[columnNumber - 1] = convertCell(cell);
          });
          if (cells.some(Boolean)) {
            rows.push({rowNumber, cells});
          }
        }
      });
      return {rows};
    },
  };
}

async function loadWorkbook(
  bytes: Uint8Array,
  rowLimit: number,
): Promise<Workbook> {
  const entries = unpackArchive(bytes);
  if (!entries['xl/workbook.xml']) {
    throw createFileError('unsupported_format');
  }
  for (const [path, content] of Object.entries(entries)) {
    if (SHEET_PATH_PATTERN.test(path) && countFilledRows(content) > rowLimit) {
      throw createFileError('too_many_rows');
    }
  }
  // exceljs would inflate the original archive without a bound.
  const storedArchive = zipSync(entries, {level: 0});
  return new Workbook().xlsx.load(storedArchive.buffer as ArrayBuffer, {
    ignoreNodes: IGNORED_NODES,
  });
}

/** Returns the visible worksheets that are not blank. */
export async function readWorkbook(
  bytes: Uint8Array,
  rowLimit: number,
): Promise<SheetSource[]> {
  const workbook = await loadWorkbook(bytes, rowLimit).catch(error => {
    throw error instanceof ApiError
      ? error
      : createFileError('damaged_workbook');
  });
  return workbook.worksheets
    .filter(sheet => sheet.state === 'visible')
    .map(createSheetSource)
    .filter(source => source.readRows(1).rows.length > 0);
}
