export type Group<Item> = [Item, ...Item[]];

function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Group<Item>> {
  const groupsByKey = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      groupsByKey.set(key, [item]);
    }
  }
  return groupsByKey;
}

/** Keeps the order of first occurrence. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Group<Item>[] {
  return [...groupByKey(items, getKey).values()];
}

/** Orders the groups by key. It calls no comparator, which is the main cost of a sort without a JIT compiler. */
export function groupBySortKey<Item>(
  items: readonly Item[],
  getSortKey: (item: Item) => string,
): Group<Item>[] {
  const groupsByKey = groupByKey(items, getSortKey);
  return [...groupsByKey.keys()].sort().map(key => groupsByKey.get(key)!);
}
