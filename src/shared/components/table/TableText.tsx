import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';
import {AppText, type AppTextProps} from '../ui/AppText';
import type {TableColumn} from './table.types';

interface CellValueProps<Row> {
  column: TableColumn<Row>;
  row: Row;
  isPrimary?: boolean;
}

/** The text of a cell, on at most two lines. */
export function TableText(textProps: Omit<AppTextProps, 'style'>): ReactNode {
  return (
    <AppText
      variant="cell"
      numberOfLines={2}
      {...textProps}
      style={styles.text}
    />
  );
}

export function CellValue<Row>({
  column,
  row,
  isPrimary,
}: CellValueProps<Row>): ReactNode {
  const content = column.renderCell(row) ?? '';
  if (typeof content !== 'string' && typeof content !== 'number') {
    return content;
  }
  return content === '' ? (
    <TableText aria-hidden color={colors.textOnTint}>
      –
    </TableText>
  ) : (
    <TableText variant={isPrimary ? 'label' : 'cell'} align={column.align}>
      {content}
    </TableText>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums']},
});
