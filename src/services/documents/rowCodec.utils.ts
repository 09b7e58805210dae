import {createRecord} from '../collection.utils';
import {parseStoredJson} from '../storage/StorageError';

/** Converts the rows of a chunk or segment to the stored text and back. */
export interface RowCodec<Row> {
  encodeRows(rows: readonly Row[]): string;
  decodeRows(text: string): Row[];
}

type Columns<Row> = Record<keyof Row, unknown[]>;
type Fields = Record<string, unknown>;

/**
 * With `valueNumbers`, row i has values[valueNumbers[i] - 1], and 0 marks an absent field.
 * Without, `values` holds each row's value, or the one value of all rows.
 */
type StoredColumn = [values: unknown[], valueNumbers?: number[]];

interface StoredColumns {
  rowCount: number;
  columns: Record<string, StoredColumn | undefined>;
}

export function createJsonCodec<Row>(): RowCodec<Row> {
  return {encodeRows: JSON.stringify, decodeRows: parseStoredJson};
}

function encodeColumn(
  rows: readonly Fields[],
  field: string,
): StoredColumn | undefined {
  const values: unknown[] = [];
  const numbersByPrimitive = new Map<unknown, number>([[undefined, 0]]);
  const numbersByJson = new Map<unknown, number>();
  const valueNumbers = rows.map(row => {
    const value = row[field];
    const isObject = typeof value === 'object';
    const numbersByKey = isObject ? numbersByJson : numbersByPrimitive;
    const key = isObject ? JSON.stringify(value) : value;
    let valueNumber = numbersByKey.get(key);
    if (valueNumber === undefined) {
      valueNumber = values.push(value);
      numbersByKey.set(key, valueNumber);
    }
    return valueNumber;
  });
  if (values.length === 0) {
    return undefined;
  }
  const isConstant = values.length === 1 && !valueNumbers.includes(0);
  return isConstant || values.length === rows.length
    ? [values]
    : [values, valueNumbers];
}

function decodeColumn(
  rowCount: number,
  [values, valueNumbers]: StoredColumn,
): unknown[] {
  if (valueNumbers) {
    values.unshift(undefined);
    return valueNumbers.map(valueNumber => values[valueNumber]);
  }
  return values.length === rowCount ? values : Array(rowCount).fill(values[0]);
}

/**
 * Stores each field's distinct values once, and the decoded rows share them. `createRow` is an
 * object literal, which an interpreter builds several times faster than it assigns fields by
 * name. Fields that it does not know are kept too. The codec also reads a JSON array of rows.
 */
export function createColumnCodec<Row extends object>(
  createRow: (
    columns: Columns<Row>,
    index: number,
  ) => Record<keyof Row, unknown>,
): RowCodec<Row> {
  const emptyColumns = new Proxy({} as Columns<Row>, {get: () => []});
  const knownFields = Object.keys(createRow(emptyColumns, 0));
  return {
    encodeRows(rows) {
      const stored: StoredColumns = {
        rowCount: rows.length,
        columns: createRecord(Object.keys(Object.assign({}, ...rows)), field =>
          encodeColumn(rows as readonly Fields[], field),
        ),
      };
      return JSON.stringify(stored);
    },

    decodeRows(text) {
      const stored: StoredColumns | Row[] = parseStoredJson(text);
      if (Array.isArray(stored)) {
        return stored;
      }
      const {rowCount} = stored;
      const absentValues = Array(rowCount).fill(undefined);
      const getColumn = (field: string): unknown[] => {
        const column = stored.columns[field];
        return column ? decodeColumn(rowCount, column) : absentValues;
      };
      const columns = createRecord(knownFields, getColumn) as Columns<Row>;
      const rows: Row[] = [];
      for (let index = 0; index < rowCount; index++) {
        rows[index] = createRow(columns, index) as Row;
      }
      for (const field of Object.keys(stored.columns)) {
        if (!(field in columns)) {
          getColumn(field).forEach((value, index) => {
            (rows[index] as Fields)[field] = value;
          });
        }
      }
      return rows;
    },
  };
}
