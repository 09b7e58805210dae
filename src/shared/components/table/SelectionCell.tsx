import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl, useStableHandlers} from '../memoizeControl';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {SELECTION_COLUMN_WIDTH, tableStyles} from './table.styles';
import type {TableSelection} from './table.types';

type Selection = Partial<
  Pick<TableSelection<never>, 'selectedKeys' | 'onChange'>
>;

const SelectionContext = createContext<Selection>({});

/** Gives the checkboxes the current selection while their rows still render. */
export function SelectionProvider({
  children,
  ...props
}: Selection & {children: ReactNode}): ReactNode {
  const {selectedKeys, onChange} = useStableHandlers(props);
  const selection = useMemo(
    () => ({selectedKeys, onChange}),
    [selectedKeys, onChange],
  );
  return <SelectionContext value={selection}>{children}</SelectionContext>;
}

interface SelectionCellProps {
  role: 'cell' | 'columnheader';
  label: string;
  /** The rows that the checkbox selects. */
  rowKeys: readonly string[];
}

interface CheckboxCellProps extends Omit<SelectionCellProps, 'rowKeys'> {
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const CheckboxCell = memoizeControl(function CheckboxCellView({
  role,
  label,
  isChecked,
  isDisabled,
  onPress,
}: CheckboxCellProps): ReactNode {
  return (
    <Box role={role} style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={onPress}
        style={tableStyles.cellContent}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
      </Touchable>
    </Box>
  );
});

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
    <CheckboxCell
      role={role}
      label={label}
      isChecked={isChecked}
      isDisabled={rowKeys.length === 0}
      onPress={toggleSelection}
    />
  );
}

const styles = StyleSheet.create({
  cell: {width: SELECTION_COLUMN_WIDTH, zIndex: 2},
});
