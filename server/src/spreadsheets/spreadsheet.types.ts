/** `date` takes a CalendarDate, `dateTime` an Instant and `money` a Money. */
export type ColumnType = 'text' | 'number' | 'money' | 'date' | 'dateTime';

export type ColumnValue = string | number | null | undefined;

export interface SpreadsheetColumn<Row> {
  /** The writer appends the time zone to the header of a dateTime column. */
  header: string;
  type: ColumnType;
  getValue: (row: Row) => ColumnValue;
}

export interface Spreadsheet<Row> {
  /** Names the worksheet and the file. */
  title: string;
  timeZone: string;
  columns: readonly SpreadsheetColumn<Row>[];
  /** Read once, at the pace of the output. Pass `[rows]` for rows in memory. */
  rowBatches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
}

/** A cell as the spreadsheet displays it. A date cell reads as YYYY-MM-DD. */
export interface SheetCell {
  /** Trimmed, and never empty. */
  text: string;
  /** The unformatted value of a workbook's number cell. */
  number?: number;
  /** The cell's formula ends in an error such as #N/A. */
  isError?: boolean;
}

export interface SheetRow {
  /** The number that a spreadsheet shows. */
  rowNumber: number;
  cells: (SheetCell | undefined)[];
}

/** One reading of a file: a worksheet, or a text split at one delimiter. */
export interface SheetSource {
  /** Absent for a text file. */
  name?: string;
  /** Returns the first `rowLimit` rows that are not blank. */
  readRows(rowLimit: number): {
    rows: SheetRow[];
    /** The row at which an unclosed quote ended the reading. */
    malformedRowNumber?: number;
  };
}
