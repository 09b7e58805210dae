import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type KeyDownEvent,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import {colors, MIN_TARGET_SIZE, tones, type Tone} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {getBackgroundStyle} from '../ui/color.styles';
import {Touchable} from '../ui/Touchable';
import {SelectionCell} from './SelectionCell';
import {getColumnStyle, tableStyles} from './table.styles';
import type {RowAction, TableColumn} from './table.types';
import {CellValue, renderCell} from './TableText';

const ROW_OFFSETS_BY_KEY: Record<string, number> = {ArrowUp: -1, ArrowDown: 1};

interface TableRowProps<Row> extends RowAction {
  row: Row;
  rowKey: string;
  columns: readonly TableColumn<Row>[];
  tone?: Tone;
  isStriped: boolean;
  /** The row's name, when it has a checkbox. */
  selectionName?: string;
  isSelected?: boolean;
  /** Receives the row's link or button. */
  onActionRef: (instance: ViewInstance | null) => void;
  onMoveFocus: (rowOffset: number) => void;
}

export const TableRow = memoizeControl(function TableRowView<Row>({
  row,
  rowKey,
  columns,
  link,
  onPress,
  accessibilityLabel,
  tone,
  isStriped,
  selectionName,
  isSelected,
  onActionRef,
  onMoveFocus,
}: TableRowProps<Row>): ReactNode {
  const {t} = useTranslation();
  const [isHighlighted, setIsHighlighted] = useState(false);

  function handleKeyDown(event: KeyDownEvent): void {
    const rowOffset = ROW_OFFSETS_BY_KEY[event.nativeEvent.key];
    if (rowOffset) {
      event.preventDefault();
      onMoveFocus(rowOffset);
    }
  }

  // A highlight changes only the row's own style.
  const cells = useMemo(
    () =>
      columns.map((column, index) => {
        if (index > 0) {
          return renderCell(column, row);
        }
        const value = <CellValue column={column} row={row} isPrimary />;
        const contentStyle = [
          tableStyles.cellContent,
          column.align && tableStyles.right,
        ];
        if (!link && !onPress) {
          return (
            <Box
              key={column.key}
              role="cell"
              style={[contentStyle, getColumnStyle(column)]}>
              {value}
            </Box>
          );
        }
        // A row cannot be a link. The cell and its link are unpositioned, so that the link's last child covers the row.
        return (
          <Box
            key={column.key}
            role="cell"
            style={[getColumnStyle(column), styles.action]}>
            <Touchable
              ref={onActionRef}
              aria-label={accessibilityLabel}
              link={link}
              onPress={() => onPress?.()}
              onHoverIn={() => setIsHighlighted(true)}
              onHoverOut={() => setIsHighlighted(false)}
              onFocus={() => setIsHighlighted(true)}
              onBlur={() => setIsHighlighted(false)}
              style={[contentStyle, styles.action]}>
              {value}
              <Box style={StyleSheet.absoluteFill} />
            </Touchable>
          </Box>
        );
      }),
    [columns, row, link, onPress, accessibilityLabel, onActionRef],
  );

  return (
    <View
      role="row"
      onKeyDown={handleKeyDown}
      style={[
        tableStyles.row,
        styles.row,
        isStriped && styles.striped,
        tone && getBackgroundStyle(tones[tone].background),
        (isHighlighted || isSelected) && styles.highlighted,
      ]}>
      {selectionName !== undefined && (
        <SelectionCell
          role="cell"
          label={t('reports.table.selectRow', {name: selectionName})}
          rowKeys={[rowKey]}
        />
      )}
      {cells}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    // Skips the layout and paint of the rows outside the viewport.
    ...Platform.select({
      web: {
        contentVisibility: 'auto',
        containIntrinsicHeight: `auto ${MIN_TARGET_SIZE}px`,
      } as ViewStyle,
    }),
  },
  striped: {backgroundColor: colors.page},
  highlighted: {backgroundColor: colors.primaryTint},
  action: {
    position: 'static',
    zIndex: 1,
  },
});
