import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {SELECTION_COLUMN_WIDTH, tableStyles} from './table.styles';
import type {TableSelection} from './table.types';

/** Gives the checkboxes the current selection while their rows still render. */
export const SelectionContext = createContext<
  TableSelection<never> | undefined
>(undefined);

interface SelectionCellProps {
  role: 'cell' | 'columnheader';
  label: string;
  /** The rows that the checkbox selects. */
  rowKeys: readonly string[];
}

export function SelectionCell({
  role,
  label,
  rowKeys,
}: SelectionCellProps): ReactNode {
  const {selectedKeys = new Set<string>(), onChange} =
    useContext(SelectionContext) ?? {};
  const isChecked =
    rowKeys.length > 0 && rowKeys.every(key => selectedKeys.has(key));

  function toggleSelection(): void {
    const otherKeys = [...selectedKeys].filter(key => !rowKeys.includes(key));
    onChange?.(new Set(isChecked ? otherKeys : [...otherKeys, ...rowKeys]));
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
