import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors} from '../../../theme';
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

export function TableHeader<Row>({
  columns,
  rows,
  getRowKey,
  sort,
  onSortChange,
  selection,
}: TableHeaderProps<Row>): ReactNode {
  const {t} = useTranslation();

  function renderHeaderCell(column: TableColumn<Row>): ReactNode {
    const {key, title, align, isSortable} = column;
    const order = sort?.key === key ? sort.order : undefined;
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
      <View
        key={key}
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
          <View style={contentStyle}>{text}</View>
        )}
      </View>
    );
  }

  return (
    <View role="rowgroup" style={styles.header}>
      <View role="row" style={tableStyles.row}>
        {selection && (
          <SelectionCell
            role="columnheader"
            label={t('reports.table.selectPage')}
            rowKeys={rows.map(getRowKey)}
          />
        )}
        {columns.map(renderHeaderCell)}
      </View>
    </View>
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
