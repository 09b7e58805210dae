import type {Group} from './group.utils';

/**
 * One field of a long list. A pass over its arrays reads contiguous memory, and
 * is several times faster than one over the documents in a sorted order.
 */
export interface Column<Value> {
  values: readonly Value[];
  /** For each row, the index of its value. */
  valueIndexes: readonly number[];
}

/** Stores each distinct value once. */
export function createColumn<Row, Value>(
  rows: readonly Row[],
  getValue: (row: Row) => Value,
): Column<Value> {
  const indexesByValue = new Map<Value, number>();
  const valueIndexes = rows.map(row => {
    const value = getValue(row);
    let valueIndex = indexesByValue.get(value);
    if (valueIndex === undefined) {
      valueIndex = indexesByValue.size;
      indexesByValue.set(value, valueIndex);
    }
    return valueIndex;
  });
  return {values: [...indexesByValue.keys()], valueIndexes};
}

export function getColumnValue<Value>(
  {values, valueIndexes}: Column<Value>,
  rowIndex: number,
): Value {
  return values[valueIndexes[rowIndex]!]!;
}

export function mapColumn<Value, Result>(
  {values, valueIndexes}: Column<Value>,
  convertValue: (value: Value) => Result,
): Column<Result> {
  return {values: values.map(convertValue), valueIndexes};
}

/** mapColumn for a conversion with few distinct results, which it stores once each. */
export function reduceColumn<Value, Result>(
  column: Column<Value>,
  convertValue: (value: Value) => Result,
): Column<Result> {
  const {values, valueIndexes} = createColumn(column.values, convertValue);
  return {
    values,
    valueIndexes: column.valueIndexes.map(index => valueIndexes[index]!),
  };
}

/**
 * Groups `rowIndexes` by sort key, in ascending order of the keys. Each group keeps their order.
 * It calls no comparator, which is the main cost of a sort without a JIT compiler.
 */
export function groupBySortKey(
  {values: sortKeys, valueIndexes}: Column<string>,
  rowIndexes: readonly number[] = valueIndexes.map((_value, index) => index),
): Group<number>[] {
  const ranksByKey = new Map<string, number>();
  [...sortKeys].sort().forEach((key, rank) => ranksByKey.set(key, rank));
  const ranks = sortKeys.map(key => ranksByKey.get(key)!);
  const groupsByRank = Array<Group<number>>(ranks.length);
  rowIndexes.forEach(rowIndex => {
    const rank = ranks[valueIndexes[rowIndex]!]!;
    const group = groupsByRank[rank];
    if (group) {
      group.push(rowIndex);
    } else {
      groupsByRank[rank] = [rowIndex];
    }
  });
  return groupsByRank.filter(Boolean);
}
