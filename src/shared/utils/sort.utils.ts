type Comparator<Item> = (left: Item, right: Item) => number;

export function mergeSortedItems<Item>(
  leftItems: readonly Item[],
  rightItems: readonly Item[],
  compareItems: Comparator<Item>,
): Item[] {
  const mergedItems: Item[] = [];
  let rightIndex = 0;
  leftItems.forEach(leftItem => {
    while (
      rightIndex < rightItems.length &&
      compareItems(rightItems[rightIndex]!, leftItem) < 0
    ) {
      mergedItems.push(rightItems[rightIndex++]!);
    }
    mergedItems.push(leftItem);
  });
  return mergedItems.concat(rightItems.slice(rightIndex));
}

/** An unstable sort in linear time when few items are out of order. Hermes' quicksort gains nothing from such input. */
export function sortNearlySortedItems<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
): Item[] {
  const ascendingItems: Item[] = [];
  const outliers: Item[] = [];
  items.forEach(item => {
    const lastIndex = ascendingItems.length - 1;
    if (lastIndex >= 0 && compareItems(item, ascendingItems[lastIndex]!) < 0) {
      outliers.push(ascendingItems.pop()!, item);
    } else {
      ascendingItems.push(item);
    }
  });
  return outliers.length === 0
    ? ascendingItems
    : mergeSortedItems(
        ascendingItems,
        outliers.sort(compareItems),
        compareItems,
      );
}
