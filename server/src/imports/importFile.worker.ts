import {
  listImportFields,
  listMissingFields,
  type FileLayout,
  type ImportCollection,
  type ImportField,
  type ImportOptions,
  type ImportRow,
} from '@frondlet/core/imports';
import {ApiError} from '../http/ApiError';
import {getServerTexts} from '../i18n/serverTexts';
import {inferDateOrder, parseDateText, type DateReadings} from './dateParsing';
import {validateRow} from './rowValidation';
import {readImportTable, type ImportTable} from './tableDetection';

export interface ImportFile {
  bytes: Uint8Array;
  collection: ImportCollection;
  options: ImportOptions;
}

export interface RefusedRow extends ImportRow {
  /** The row as it is in the file, in the order of `layout.columns`. */
  cellTexts: (string | undefined)[];
}

export interface ParsedFile {
  layout: FileLayout;
  rows: ImportRow[];
  refusedRows: RefusedRow[];
}

/** A thrown error would lose its code between the threads. */
export type ParseOutcome =
  ParsedFile | {error: Pick<ApiError, 'code' | 'message' | 'details'>};

function checkColumnMapping(
  collection: ImportCollection,
  layout: FileLayout,
): void {
  for (const [field, index] of Object.entries(layout.columnMapping)) {
    if (
      !listImportFields(collection).includes(field as ImportField) ||
      !layout.columns.some(column => column.index === index)
    ) {
      throw new ApiError(
        'invalid_request',
        `columnMapping.${field}=${index} does not map a field of ${collection} to a column of the file`,
      );
    }
  }
  const missingFields = listMissingFields(collection, layout.columnMapping);
  if (missingFields.length > 0) {
    throw new ApiError(
      'missing_column',
      `no column was found for ${missingFields.join(', ')}; name it in the header row or pass columnMapping`,
      {missingFields, layout},
    );
  }
}

function readDateColumn({
  rows,
  layout,
}: ImportTable): Map<string, DateReadings> {
  const {purchaseDate: columnIndex = -1} = layout.columnMapping;
  const texts = new Set(
    rows.flatMap(row => row.cells[columnIndex]?.text ?? []),
  );
  return new Map([...texts].map(text => [text, parseDateText(text)]));
}

async function parseFile({
  bytes,
  collection,
  options,
}: ImportFile): Promise<ParsedFile> {
  const table = await readImportTable(bytes, collection, options);
  const readingsByText = readDateColumn(table);
  const inference = inferDateOrder(readingsByText);
  const layout = {...table.layout, ambiguousDate: inference.ambiguousDate};
  checkColumnMapping(collection, layout);
  const dateOrder = options.dateOrder ?? inference.dateOrder;
  if (!dateOrder) {
    throw new ApiError(
      'ambiguous_date_order',
      `the column does not show whether purchaseDate=${layout.ambiguousDate} starts with the day or the month; pass dateOrder`,
      {layout},
    );
  }
  const context = {
    columnMapping: layout.columnMapping,
    maxCellCount: table.maxCellCount,
    texts: getServerTexts(options.language).spreadsheets,
    parseDate: (text: string) => readingsByText.get(text)?.[dateOrder],
  };
  const parsedFile: ParsedFile = {layout, rows: [], refusedRows: []};
  for (const sheetRow of table.rows) {
    const row = validateRow(sheetRow, context);
    parsedFile.rows.push(row);
    if (row.status === 'invalid') {
      parsedFile.refusedRows.push({
        ...row,
        cellTexts: layout.columns.map(({index}) => sheetRow.cells[index]?.text),
      });
    }
  }
  return parsedFile;
}

export default async function runParseTask(
  file: ImportFile,
): Promise<ParseOutcome> {
  try {
    return await parseFile(file);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {code, message, details} = error;
    return {error: {code, message, details}};
  }
}
