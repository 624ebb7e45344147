import { groupBy } from './group-by';

/** Keeps the first `maxCount` items with each key. */
export function takeFromEachGroup<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown,
  maxCount: number,
): Item[] {
  return [...groupBy(items, getKey).values()].flatMap(group => group.slice(0, maxCount));
}

/** Returns the first of the items with the highest score. */
export function findBestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
