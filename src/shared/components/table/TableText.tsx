import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {AppText, type AppTextProps} from '../ui/AppText';
import {getColumnStyle, tableStyles} from './table.styles';
import type {TableColumn} from './table.types';

interface CellValueProps<Row> {
  column: TableColumn<Row>;
  row: Row;
  isPrimary?: boolean;
}

/** The text of a cell, on at most two lines. */
export function TableText({style, ...textProps}: AppTextProps): ReactNode {
  return (
    <AppText
      variant="cell"
      numberOfLines={2}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

function isText(content: ReactNode): content is string | number {
  return typeof content === 'string' || typeof content === 'number';
}

function renderContent(
  content: ReactNode,
  textProps?: AppTextProps,
): ReactNode {
  if ((content ?? '') === '') {
    return (
      <TableText aria-hidden color={colors.textOnTint}>
        –
      </TableText>
    );
  }
  return isText(content) ? (
    <TableText {...textProps}>{content}</TableText>
  ) : (
    content
  );
}

export function CellValue<Row>({
  column,
  row,
  isPrimary,
}: CellValueProps<Row>): ReactNode {
  return renderContent(column.renderCell(row), {
    variant: isPrimary ? 'label' : 'cell',
    align: column.align,
  });
}

/** Returns a cell after the first. A page has hundreds, so a cell of plain text is a single element. */
export function renderCell<Row>(column: TableColumn<Row>, row: Row): ReactNode {
  const {key, align} = column;
  const content = column.renderCell(row);
  const columnStyle = getColumnStyle(column);
  return isText(content) && content !== '' ? (
    <TableText
      key={key}
      role="cell"
      align={align}
      style={[styles.cell, columnStyle]}>
      {content}
    </TableText>
  ) : (
    <Box
      key={key}
      role="cell"
      style={[
        tableStyles.cellContent,
        align && tableStyles.right,
        columnStyle,
      ]}>
      {renderContent(content)}
    </Box>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums']},
  cell: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
