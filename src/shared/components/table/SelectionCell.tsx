import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {SELECTION_COLUMN_WIDTH, tableStyles} from './table.styles';
import type {TableSelection} from './table.types';

interface SelectionCellProps<Row> {
  role: 'cell' | 'columnheader';
  label: string;
  /** The rows that the checkbox selects. */
  rowKeys: readonly string[];
  selection: TableSelection<Row>;
}

export function SelectionCell<Row>({
  role,
  label,
  rowKeys,
  selection: {selectedKeys, onChange},
}: SelectionCellProps<Row>): ReactNode {
  const isChecked =
    rowKeys.length > 0 && rowKeys.every(key => selectedKeys.has(key));

  function toggleSelection(): void {
    const otherKeys = [...selectedKeys].filter(key => !rowKeys.includes(key));
    onChange(new Set(isChecked ? otherKeys : [...otherKeys, ...rowKeys]));
  }

  return (
    <View role={role} style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={rowKeys.length === 0}
        onPress={toggleSelection}
        style={tableStyles.cellContent}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: SELECTION_COLUMN_WIDTH, zIndex: 2},
});
