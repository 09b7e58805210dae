export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  createValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map(key => [key, createValue(key)])) as Record<
    Key,
    Value
  >;
}

/** Returns `previous` when it serialises like `next`, so that React sees no change. */
export function reuseIfEqual<Value>(
  previous: Value | undefined,
  next: Value,
): Value {
  return previous !== undefined &&
    JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

/** Like Promise.all, but rejects only once all of `tasks` have ended, so that none outlives the caller's lock. */
export async function waitForAll(
  tasks: readonly Promise<unknown>[],
): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
