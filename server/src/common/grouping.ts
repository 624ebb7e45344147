/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Keeps the first `maxCount` items with each key. */
export function takeFromEachGroup<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown,
  maxCount: number,
): Item[] {
  return [...groupBy(items, getKey).values()].flatMap(group => group.slice(0, maxCount));
}
