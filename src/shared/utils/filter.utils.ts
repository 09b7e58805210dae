/**
 * Array.filter with one allocation. A result that grows step by step leaves
 * enough garbage for a collection to interrupt typing.
 */
export function filterLongList<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => unknown,
): Item[] {
  const matches = items.slice();
  let matchCount = 0;
  for (let index = 0, {length} = items; index < length; index++) {
    const item = items[index]!;
    if (isMatch(item)) {
      matches[matchCount++] = item;
    }
  }
  matches.length = matchCount;
  return matches;
}
