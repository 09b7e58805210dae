import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type KeyDownEvent,
  type ViewInstance,
} from 'react-native';
import {colors, tones, type Tone} from '../../../theme';
import {Touchable} from '../ui/Touchable';
import {SelectionCell} from './SelectionCell';
import {getColumnStyle, tableStyles} from './table.styles';
import type {RowAction, TableColumn, TableSelection} from './table.types';
import {CellValue} from './TableText';

const ROW_OFFSETS_BY_KEY: Record<string, number> = {ArrowUp: -1, ArrowDown: 1};

interface TableRowProps<Row> {
  row: Row;
  rowKey: string;
  columns: readonly TableColumn<Row>[];
  action?: RowAction;
  actionRef: Ref<ViewInstance>;
  tone?: Tone;
  isStriped: boolean;
  selection?: TableSelection<Row>;
  onMoveFocus: (rowOffset: number) => void;
}

export function TableRow<Row>({
  row,
  rowKey,
  columns,
  action,
  actionRef,
  tone,
  isStriped,
  selection,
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

  function renderCell(column: TableColumn<Row>, index: number): ReactNode {
    const value = (
      <CellValue column={column} row={row} isPrimary={index === 0} />
    );
    const contentStyle = [
      tableStyles.cellContent,
      column.align && tableStyles.right,
    ];
    if (index > 0 || !action) {
      return (
        <View
          key={column.key}
          role="cell"
          style={[contentStyle, getColumnStyle(column)]}>
          {value}
        </View>
      );
    }
    // A row cannot be a link. The cell and its link are unpositioned, so that the link's last child covers the row.
    return (
      <View
        key={column.key}
        role="cell"
        style={[getColumnStyle(column), styles.action]}>
        <Touchable
          ref={actionRef}
          aria-label={action.accessibilityLabel}
          link={action.link}
          onPress={() => action.onPress?.()}
          onHoverIn={() => setIsHighlighted(true)}
          onHoverOut={() => setIsHighlighted(false)}
          onFocus={() => setIsHighlighted(true)}
          onBlur={() => setIsHighlighted(false)}
          style={[contentStyle, styles.action]}>
          {value}
          <View style={StyleSheet.absoluteFill} />
        </Touchable>
      </View>
    );
  }

  return (
    <View
      role="row"
      onKeyDown={handleKeyDown}
      style={[
        tableStyles.row,
        isStriped && styles.striped,
        tone && {backgroundColor: tones[tone].background},
        (isHighlighted || selection?.selectedKeys.has(rowKey)) &&
          styles.highlighted,
      ]}>
      {selection && (
        <SelectionCell
          role="cell"
          label={t('reports.table.selectRow', {
            name: selection.getRowName(row),
          })}
          rowKeys={[rowKey]}
        />
      )}
      {columns.map(renderCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  striped: {backgroundColor: colors.page},
  highlighted: {backgroundColor: colors.primaryTint},
  action: {
    position: 'static',
    zIndex: 1,
  },
});
