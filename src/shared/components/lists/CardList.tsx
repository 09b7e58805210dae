import {
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ListRenderItem,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../../theme';
import {useBackgroundValue} from '../layout/BackgroundMount';
import {Box} from '../layout/Box';
import {ContentStyleContext} from '../layout/screenContexts';
import {LIST_CARD_HEIGHTS} from './ListCard';

const INITIAL_ROW_COUNT = 10;
/** The rendered length, in viewports. A browser's rows render on the thread that handles input. */
const WINDOW_SIZE = Platform.OS === 'web' ? 3 : 5;
const NO_ITEMS: readonly never[] = [];

interface CardListProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /**
   * Returns one element of full width; it is stretched to `itemHeight`.
   * With a constant function, unchanged rows skip renders.
   */
  renderItem: (item: Item, index: number) => ReactNode;
  /** The height of every item at the default text size. */
  itemHeight?: number;
  itemGap?: number;
  /** Scrolls with the items and is not padded: a hero. */
  banner?: ReactNode;
  /** Scrolls with the items: search, filters, summary cards. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Rendered when `items` is empty. */
  emptyState?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualised list of fixed-height items, for a Screen with isScrollable={false} or a ModalPanel. */
export function CardList<Item>({
  items,
  getItemKey,
  renderItem,
  itemHeight = LIST_CARD_HEIGHTS.twoLines,
  itemGap = spacing.sm,
  banner,
  header,
  footer,
  emptyState,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const contentStyle = useContext(ContentStyleContext);
  const {fontScale} = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  // Other rows mount in a background render. An edit of the same rows, as by typing in one, is immediate.
  const deferredItems = useBackgroundValue(items, NO_ITEMS);
  const hasSameRows =
    items.length === deferredItems.length &&
    items
      .slice(0, INITIAL_ROW_COUNT)
      .every(
        (item, index) => getItemKey(item) === getItemKey(deferredItems[index]!),
      );
  const rowHeight = Math.ceil(itemHeight * Math.max(1, fontScale)) + itemGap;
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({item, index}) => (
      <Box
        style={[
          contentStyle,
          styles.row,
          {height: rowHeight, paddingBottom: itemGap},
        ]}>
        {renderItem(item, index)}
      </Box>
    ),
    [contentStyle, rowHeight, itemGap, renderItem],
  );

  return (
    <FlatList
      data={hasSameRows ? items : deferredItems}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      getItemLayout={(_items, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      ListHeaderComponent={
        // A hidden screen reports height 0 in browsers, which would shift every offset.
        <View
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 && setHeaderHeight(layout.height)
          }>
          {banner}
          <Box
            style={[
              contentStyle,
              styles.header,
              !header && styles.emptyHeader,
            ]}>
            {header}
          </Box>
        </View>
      }
      ListEmptyComponent={
        <View style={contentStyle}>{items.length === 0 && emptyState}</View>
      }
      ListFooterComponent={
        <Box style={[contentStyle, styles.footer]}>{footer}</Box>
      }
      onEndReached={onEndReached}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    // Skips the layout and paint of the rows outside the viewport.
    ...Platform.select({web: {contentVisibility: 'auto'} as ViewStyle}),
  },
  header: {gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm},
  emptyHeader: {paddingBottom: 0},
  footer: {gap: spacing.md, paddingBottom: spacing.xxxl},
});
