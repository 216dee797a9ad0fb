import { greatest, rollup } from 'd3-array';

/** Text that occurs in this many weeks belongs to a series and not to a single occasion. */
export const RECURRING_WEEK_COUNT = 3;

/** Returns the fraction of `items` that satisfy `isMatch`, or 0 if there are none. */
export function getShare<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(isMatch).length / items.length;
}

export function countWeeks(items: readonly { weekIndex: number }[]): number {
  return new Set(items.map(({ weekIndex }) => weekIndex)).size;
}

/** Returns the weeks that make a series in a feed of `feedWeekCount` weeks: fewer in a short one. */
export function getSeriesWeekCount(feedWeekCount: number): number {
  return Math.min(RECURRING_WEEK_COUNT, Math.ceil(feedWeekCount / 2));
}

export function countValues<Value>(values: readonly Value[]): Map<Value, number> {
  return rollup(
    values,
    ({ length }) => length,
    (value) => value,
  );
}

/** Returns the most frequent of `values`, and the earliest of those that tie. */
export function findMode<Value>(values: readonly Value[]): { value: Value; count: number } | null {
  const entry = greatest(countValues(values), ([, count]) => count);
  return entry ? { value: entry[0], count: entry[1] } : null;
}

export function addToSet<Key, Value>(sets: Map<Key, Set<Value>>, key: Key, value: Value): void {
  const values = sets.get(key);
  if (values) values.add(value);
  else sets.set(key, new Set([value]));
}

/** Returns the distinct values that `pairs` gives for each key. */
export function collectSets<Key, Value>(
  pairs: Iterable<readonly [Key, Value]>,
): Map<Key, Set<Value>> {
  const sets = new Map<Key, Set<Value>>();
  for (const [key, value] of pairs) addToSet(sets, key, value);
  return sets;
}
