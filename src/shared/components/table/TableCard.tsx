import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing, tones, type Tone} from '../../../theme';
import {Row as FlexRow} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Touchable} from '../ui/Touchable';
import type {RowAction, TableColumn} from './table.types';
import {CellValue} from './TableText';

interface TableCardProps<Row> {
  row: Row;
  columns: readonly TableColumn<Row>[];
  action?: RowAction;
  tone?: Tone;
  isStriped: boolean;
}

/** A row at phone width: the first cell, then one labelled line per further cell that has a value. */
export function TableCard<Row>({
  row,
  columns,
  action,
  tone,
  isStriped,
}: TableCardProps<Row>): ReactNode {
  const style = [
    styles.card,
    isStriped && styles.striped,
    tone && {backgroundColor: tones[tone].background},
  ];
  const lines = columns
    .filter(column => (column.renderCell(row) ?? '') !== '')
    .map((column, index) => (
      <FlexRow key={column.key} style={index > 0 ? styles.field : styles.title}>
        {index > 0 && (
          <AppText
            variant="hint"
            color={colors.textOnTint}
            style={styles.label}>
            {column.title}
          </AppText>
        )}
        <FlexRow isFlexible gap="xs">
          <CellValue column={column} row={row} isPrimary={index === 0} />
        </FlexRow>
      </FlexRow>
    ));
  return action ? (
    <View role="listitem">
      <Touchable
        link={action.link}
        onPress={() => action.onPress?.()}
        style={style}
        activeStyle={styles.active}>
        {lines}
      </Touchable>
    </View>
  ) : (
    <View role="listitem" style={style}>
      {lines}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  striped: {backgroundColor: colors.page},
  active: {backgroundColor: colors.primaryTint},
  title: {width: '100%'},
  // Two fields share a line on a tablet.
  field: {flexGrow: 1, width: 260},
  label: {width: 96},
});
