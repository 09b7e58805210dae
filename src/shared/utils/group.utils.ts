export type Group<Item> = [Item, ...Item[]];

/** Keeps the order of first occurrence. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Group<Item>[] {
  const groupsByKey = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      groupsByKey.set(key, [item]);
    }
  }
  return [...groupsByKey.values()];
}
