import {Platform, StyleSheet, type ViewStyle} from 'react-native';
import {MIN_TARGET_SIZE, spacing} from '../../../theme';
import type {TableColumn} from './table.types';

export const ROW_PADDING = spacing.sm;
export const SELECTION_COLUMN_WIDTH = 36;
const TITLE_CHARACTER_WIDTH = 8;
const SORT_ICON_WIDTH = 16;

/** The column's `width`, increased until the longest word of its translated title fits. */
export function getColumnWidth<Row>({
  title,
  width,
  isSortable,
}: TableColumn<Row>): number {
  const wordLength = Math.max(...title.split(' ').map(word => word.length));
  return Math.max(
    width,
    wordLength * TITLE_CHARACTER_WIDTH +
      2 * spacing.sm +
      (isSortable ? SORT_ICON_WIDTH : 0),
  );
}

const stylesByColumn = new WeakMap<object, ViewStyle>();

export function getColumnStyle<Row>(column: TableColumn<Row>): ViewStyle {
  const style = stylesByColumn.get(column) ?? {
    width: getColumnWidth(column),
    flexGrow: column.flexGrow ?? 1,
  };
  stylesByColumn.set(column, style);
  return style;
}

export const tableStyles = StyleSheet.create({
  // A browser lays out stacked blocks faster than a flex column.
  block: {
    ...Platform.select({web: {display: 'block'} as unknown as ViewStyle}),
  },
  row: {flexDirection: 'row', paddingHorizontal: ROW_PADDING},
  cellContent: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.xs,
  },
  right: {justifyContent: 'flex-end'},
});
