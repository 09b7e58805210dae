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
