import {StyleSheet, type ViewStyle} from 'react-native';
import {MIN_TARGET_SIZE, spacing} from '../../../theme';
import type {TableColumn} from './table.types';

export const ROW_PADDING = spacing.sm;
export const SELECTION_COLUMN_WIDTH = 36;

export function getColumnStyle<Row>({
  width,
  flexGrow = 1,
}: TableColumn<Row>): ViewStyle {
  return {width, flexGrow};
}

export const tableStyles = StyleSheet.create({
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
