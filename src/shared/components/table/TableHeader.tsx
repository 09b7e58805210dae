import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, type ViewStyle} from 'react-native';
import {colors} from '../../../theme';
import {Box} from '../layout/Box';
import {memoizeControl} from '../memoizeControl';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {SelectionCell} from './SelectionCell';
import {getColumnStyle, tableStyles} from './table.styles';
import type {DataTableProps, TableColumn} from './table.types';

const SORT_INDICATORS = {
  asc: {icon: 'arrow-up', ariaSort: 'ascending'},
  desc: {icon: 'arrow-down', ariaSort: 'descending'},
  none: {icon: 'unfold-more-horizontal', ariaSort: undefined},
} as const;

type TableHeaderProps<Row> = Pick<
  DataTableProps<Row>,
  'columns' | 'rows' | 'getRowKey' | 'sort' | 'onSortChange' | 'selection'
>;

interface HeaderCellProps<Row> extends Pick<
  DataTableProps<Row>,
  'onSortChange'
> {
  column: TableColumn<Row>;
  order?: 'asc' | 'desc';
}

const HeaderCell = memoizeControl(function HeaderCellView<Row>({
  column,
  order,
  onSortChange,
}: HeaderCellProps<Row>): ReactNode {
  const {key, title, align, isSortable} = column;
  const {icon, ariaSort} = SORT_INDICATORS[order ?? 'none'];
  const color = order ? colors.primary : colors.textOnTint;
  const contentStyle = [
    tableStyles.cellContent,
    styles.content,
    align && styles.reversed,
  ];
  const text = (
    <AppText
      variant="sectionLabel"
      color={color}
      align={align}
      numberOfLines={2}
      style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <Box
      role="columnheader"
      aria-sort={ariaSort}
      style={getColumnStyle(column)}>
      {isSortable && onSortChange ? (
        <Touchable
          aria-label={title}
          onPress={() =>
            onSortChange({key, order: order === 'asc' ? 'desc' : 'asc'})
          }
          style={contentStyle}
          activeStyle={styles.hovered}>
          {text}
          <Icon name={icon} size={14} color={order && color} />
        </Touchable>
      ) : (
        <Box style={contentStyle}>{text}</Box>
      )}
    </Box>
  );
});

export function TableHeader<Row>({
  columns,
  rows,
  getRowKey,
  sort,
  onSortChange,
  selection,
}: TableHeaderProps<Row>): ReactNode {
  const {t} = useTranslation();

  return (
    <Box role="rowgroup" style={styles.header}>
      <Box role="row" style={tableStyles.row}>
        {selection && (
          <SelectionCell
            role="columnheader"
            label={t('reports.table.selectPage')}
            rowKeys={rows.map(getRowKey)}
          />
        )}
        {columns.map(column => (
          <HeaderCell
            key={column.key}
            column={column}
            order={sort?.key === column.key ? sort.order : undefined}
            onSortChange={onSortChange}
          />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    // ScrollView's stickyHeaderIndices cannot reach a child of the table element.
    ...Platform.select({
      web: {position: 'sticky', top: 0} as unknown as ViewStyle,
    }),
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.inset,
  },
  content: {gap: 2},
  reversed: {flexDirection: 'row-reverse'},
  title: {flexShrink: 1, letterSpacing: 0.3},
  hovered: {backgroundColor: colors.skeleton},
});
