import {
  isRequiredField,
  type ColumnMapping,
  type FileLayout,
  type ImportCollection,
  type ImportOptions,
} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import {ApiError} from '../http/ApiError';
import {createFileError} from '../spreadsheets/fileErrors';
import type {SheetRow, SheetSource} from '../spreadsheets/spreadsheet.types';
import {readSpreadsheet} from '../spreadsheets/spreadsheetReader';
import {createHeaderMatcher, type HeaderMatcher} from './headerSynonyms';

const HEADER_SEARCH_ROW_COUNT = 50;
const SHEET_ROW_LIMIT = HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount;
const MAX_COLUMN_COUNT = 16_384;
const SAMPLE_VALUE_COUNT = 3;
const SAMPLE_TEXT_LENGTH = 100;
const RULE_LINE_PATTERN = /^[-=_*~`]{3,}$/;

export interface ImportTable {
  layout: FileLayout;
  rows: SheetRow[];
  /** In a text file, a value past the header's last cell means that the row's values are shifted. */
  maxCellCount: number;
}

interface HeaderCandidate {
  source: SheetSource;
  rowIndex: number;
  /** Compared element by element; the first is 0 when no column name is known. */
  score: number[];
}

function countFilledCells({cells}: SheetRow): number {
  return cells.filter(Boolean).length;
}

/** False directly below a line without the delimiter, which may head a single column. */
function startsDelimitedTable(rows: SheetRow[], rowIndex: number): boolean {
  const {cells, rowNumber} = rows[rowIndex]!;
  const previousRow = rows[rowIndex - 1];
  const isSplitAlike = (row: SheetRow): boolean =>
    row.cells.length === cells.length;
  return (
    rows.filter(isSplitAlike).length > rows.length / 2 &&
    (rows.slice(0, rowIndex).every(isSplitAlike) ||
      previousRow!.rowNumber < rowNumber - 1)
  );
}

/** Scores rows by their known column names. Without any, the first row of full width wins. */
function listHeaderCandidates(
  source: SheetSource,
  matchHeader: HeaderMatcher,
): HeaderCandidate[] {
  const {rows} = source.readRows(HEADER_SEARCH_ROW_COUNT);
  const widths = rows.map(countFilledCells);
  const medianWidth = widths.toSorted((left, right) => left - right)[
    Math.floor(widths.length / 2)
  ]!;
  return rows.map(({cells}, rowIndex) => {
    const width = widths[rowIndex]!;
    const fields = new Set(
      cells.flatMap(cell => (cell && matchHeader(cell.text)?.field) ?? []),
    );
    // One known name below a row of the same width is a value, such as the customer type "Company".
    const isWithinTable =
      width > 1 && widths.slice(0, rowIndex).some(other => other >= width);
    if (fields.size > (isWithinTable ? 1 : 0)) {
      const requiredCount = [...fields].filter(isRequiredField).length;
      const score = [fields.size, requiredCount, width, cells.length];
      return {source, rowIndex, score};
    }
    const isTableStart =
      width >= medianWidth &&
      (source.name !== undefined || startsDelimitedTable(rows, rowIndex));
    return {source, rowIndex, score: [0, isTableStart ? medianWidth : 0, 0, 0]};
  });
}

function compareCandidates(
  left: HeaderCandidate,
  right: HeaderCandidate,
): number {
  return (
    right.score
      .map((value, index) => value - left.score[index]!)
      .find(Boolean) ?? 0
  );
}

function describeColumns(
  header: SheetRow | undefined,
  rows: SheetRow[],
): FileLayout['columns'] {
  const columns: FileLayout['columns'] = [];
  for (const row of header ? [header, ...rows] : rows) {
    if (row.cells.length > MAX_COLUMN_COUNT) {
      throw createFileError('too_complex');
    }
    row.cells.forEach((cell, index) => {
      if (!cell) {
        return;
      }
      const column = (columns[index] ??= {index, header: '', sampleValues: []});
      const text = cell.text.slice(0, SAMPLE_TEXT_LENGTH);
      if (row === header) {
        column.header = text;
      } else if (
        column.sampleValues.length < SAMPLE_VALUE_COUNT &&
        !column.sampleValues.includes(text)
      ) {
        column.sampleValues.push(text);
      }
    });
  }
  return columns.filter(Boolean);
}

/** Gives each field its best-named column; of equally named ones, the first that has values. */
function suggestColumnMapping(
  columns: FileLayout['columns'],
  matchHeader: HeaderMatcher,
): ColumnMapping {
  const matches = columns
    .flatMap(({index, header, sampleValues}) => {
      const match = matchHeader(header);
      return match ? {...match, index, isEmpty: sampleValues.length === 0} : [];
    })
    .sort(
      (left, right) =>
        left.rank - right.rank || Number(left.isEmpty) - Number(right.isEmpty),
    );
  const columnMapping: ColumnMapping = {};
  for (const {field, index} of matches) {
    columnMapping[field] ??= index;
  }
  return columnMapping;
}

function isRuleLine({cells}: SheetRow): boolean {
  return cells.every(cell => !cell || RULE_LINE_PATTERN.test(cell.text));
}

function isRepeatedHeader(row: SheetRow, header: SheetRow): boolean {
  return header.cells.every(
    (cell, index) => cell?.text === row.cells[index]?.text,
  );
}

/** Finds the table in a file: the sheet or delimiter, and the row, that yield the best header. */
export async function readImportTable(
  bytes: Uint8Array,
  collection: ImportCollection,
  {sheetIndex, hasHeader = true, columnMapping}: ImportOptions,
): Promise<ImportTable> {
  const sources = await readSpreadsheet(bytes, SHEET_ROW_LIMIT);
  const sheetNames = sources.flatMap(source => source.name ?? []);
  if (sheetIndex && sheetIndex >= sheetNames.length) {
    throw new ApiError(
      'invalid_request',
      `sheetIndex=${sheetIndex} does not name a sheet of the file`,
    );
  }
  const matchHeader = createHeaderMatcher(collection);
  const [candidate] = sources
    .filter(
      ({name}) => sheetIndex === undefined || name === sheetNames[sheetIndex],
    )
    .flatMap(source => listHeaderCandidates(source, matchHeader))
    .sort(compareCandidates);
  const source = candidate?.source ?? sources[0];
  const reading = source?.readRows(SHEET_ROW_LIMIT + 1);
  if (reading?.malformedRowNumber) {
    throw createFileError('unclosed_quote', reading.malformedRowNumber);
  }
  if (!candidate || !reading) {
    throw createFileError('no_rows');
  }

  const header = hasHeader ? reading.rows[candidate.rowIndex] : undefined;
  const rows = reading.rows
    .slice(header ? candidate.rowIndex : 0)
    .filter(
      row => !isRuleLine(row) && !(header && isRepeatedHeader(row, header)),
    );
  if (
    rows.length > LIMITS.importRowCount ||
    reading.rows.length > SHEET_ROW_LIMIT
  ) {
    throw createFileError('too_many_rows');
  }
  const columns = describeColumns(header, rows);
  const isText = sheetNames.length === 0;
  return {
    rows,
    maxCellCount: header && isText ? header.cells.length : Infinity,
    layout: {
      sheetNames,
      sheetIndex: isText ? 0 : sources.indexOf(candidate.source),
      headerRowNumber: header?.rowNumber,
      isHeaderRecognized: candidate.score[0] !== 0,
      columns,
      columnMapping:
        columnMapping ?? suggestColumnMapping(columns, matchHeader),
    },
  };
}
