import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {useBackgroundValue} from '../layout/BackgroundMount';
import {RowGroup} from './RowGroup';
import {SelectionProvider} from './SelectionCell';
import {
  getColumnWidth,
  ROW_PADDING,
  SELECTION_COLUMN_WIDTH,
  tableStyles,
} from './table.styles';
import type {DataTableProps, TableColumn} from './table.types';
import {TableCard} from './TableCard';
import {TableHeader} from './TableHeader';
import {TableRow} from './TableRow';

const SKELETON_ROW_COUNT = 8;
const SCROLLBAR_WIDTH = 18;

/** Returns the required columns and the optional ones that fit, with the width that they need. */
function fitColumns<Row>(
  {columns, selection}: DataTableProps<Row>,
  availableWidth: number,
): {columns: TableColumn<Row>[]; minWidth: number} {
  let minWidth = columns.reduce(
    (total, column) => total + (column.isOptional ? 0 : getColumnWidth(column)),
    2 * ROW_PADDING +
      SCROLLBAR_WIDTH +
      (selection ? SELECTION_COLUMN_WIDTH : 0),
  );
  const fittingColumns: TableColumn<Row>[] = [];
  for (const column of columns) {
    if (!column.isOptional) {
      fittingColumns.push(column);
    } else if (minWidth + getColumnWidth(column) <= availableWidth) {
      fittingColumns.push(column);
      minWidth += getColumnWidth(column);
    }
  }
  return {columns: fittingColumns, minWidth};
}

function SkeletonRows(): ReactNode {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
        <View key={index} style={styles.skeletonRow} />
      ))}
    </View>
  );
}

/** Scrolls under its header when its parent bounds its height. At phone width the rows are cards. */
export function DataTable<Row>(props: DataTableProps<Row>): ReactNode {
  const {label, rows, getRowKey, getRowAction, getRowTone, selection} = props;
  const {isLoading, placeholder, bar, scrollKey} = props;
  const isDesktop = useIsDesktop();
  const [frameWidth, setFrameWidth] = useState(0);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const actionRefs = useRef(new Map<string, ViewInstance>());
  const {columns, minWidth} = fitColumns(props, isDesktop ? frameWidth : 0);
  const currentBody = rows.length > 0 && renderBody();
  // A page renders in the background, except for the top rows that fill an empty table.
  const body =
    useBackgroundValue(currentBody, false) || (isDesktop && currentBody);
  const emptyContent =
    !body && (isLoading || rows.length > 0 ? <SkeletonRows /> : placeholder);

  // Scrolling forces a layout, so it waits until the tap that changed the page is painted.
  const deferredScrollKey = useDeferredValue(scrollKey);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [deferredScrollKey]);

  function renderRow(row: Row, index: number): ReactNode {
    const rowKey = getRowKey(row);
    const action = getRowAction?.(row);
    const rowProps = {
      row,
      columns,
      tone: getRowTone?.(row),
      isStriped: index % 2 === 1,
    };
    return isDesktop ? (
      <TableRow
        key={rowKey}
        {...rowProps}
        rowKey={rowKey}
        {...action}
        selectionName={selection?.getRowName(row)}
        isSelected={selection?.selectedKeys.has(rowKey)}
        onActionRef={instance => {
          if (instance) {
            actionRefs.current.set(rowKey, instance);
          } else {
            actionRefs.current.delete(rowKey);
          }
        }}
        onMoveFocus={rowOffset => {
          const targetRow = rows[index + rowOffset];
          if (targetRow) {
            actionRefs.current.get(getRowKey(targetRow))?.focus();
          }
        }}
      />
    ) : (
      <TableCard key={rowKey} {...rowProps} action={action} />
    );
  }

  function renderBody(): ReactNode {
    return isDesktop ? (
      <RowGroup pageKey={scrollKey} isFrozen={isLoading}>
        {rows.map(renderRow)}
      </RowGroup>
    ) : (
      <View role="list" aria-label={label}>
        {rows.map(renderRow)}
      </View>
    );
  }

  return (
    <View
      style={styles.frame}
      // A hidden screen reports a width of 0.
      onLayout={({nativeEvent}) =>
        setFrameWidth(nativeEvent.layout.width || frameWidth)
      }>
      {bar}
      {isDesktop ? (
        <ScrollView
          horizontal
          contentContainerStyle={[styles.content, {minWidth}]}>
          <ScrollView
            ref={scrollRef}
            style={styles.rows}
            tabIndex={getRowAction ? undefined : 0}>
            <View
              role="table"
              aria-label={label}
              aria-busy={isLoading}
              style={tableStyles.block}>
              <SelectionProvider
                selectedKeys={selection?.selectedKeys}
                onChange={selection?.onChange}>
                <TableHeader {...props} columns={columns} />
                {body}
              </SelectionProvider>
            </View>
            {emptyContent}
          </ScrollView>
        </ScrollView>
      ) : (
        <ScrollView ref={scrollRef}>{emptyContent || body}</ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {width: '100%'},
  // Keeps a focused row clear of the sticky header.
  rows: {
    ...Platform.select({
      web: {scrollPaddingTop: 2 * MIN_TARGET_SIZE} as ViewStyle,
    }),
  },
  skeletonRow: {
    height: spacing.md,
    margin: spacing.lg,
    borderRadius: radii.xs,
    backgroundColor: colors.skeleton,
  },
});
