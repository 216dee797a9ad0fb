import { addToGroup, splitIntoChunks } from './collections';

const BATCH_SIZE = 50;

/**
 * Long work that yields wherever it can be suspended, optionally with its completed fraction.
 * Call one from another with `yield*`. A use case runs it with `runInTimeSlices`.
 */
export type Computation<Result> = Generator<number | undefined, Result, void>;

/** Blocks until `computation` ends. For small inputs, scripts and tests. */
export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

/** Like `items.forEach`. Raise `itemsPerStep` if visiting an item costs little more than a yield. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  itemsPerStep = 1,
): Computation<void> {
  for (let index = 0; index < items.length; index += itemsPerStep) {
    const endIndex = Math.min(index + itemsPerStep, items.length);
    for (const item of items.slice(index, endIndex)) visitItem(item);
    yield endIndex / items.length;
  }
}

/** Like `items.map`. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Computation<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item) => results.push(mapItem(item)));
  return results;
}

/** For a pass that does little with each item. It reports no progress. */
function* forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Computation<void> {
  for (const batch of splitIntoChunks(items, BATCH_SIZE)) {
    for (const item of batch) visitItem(item);
    yield;
  }
}

/** Like `items.filter`. */
export function* filterInSteps<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Computation<Item[]> {
  const matches: Item[] = [];
  yield* forEachInBatches(items, (item) => {
    if (isMatch(item)) matches.push(item);
  });
  return matches;
}

/** Like `items.flatMap`. */
export function* flatMapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => readonly Result[],
): Computation<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(items, (item) => {
    for (const result of mapItem(item)) results.push(result);
  });
  return results;
}

/** Like `groupByKey`. */
export function* groupInSteps<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Computation<Map<Key, [Item, ...Item[]]>> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  yield* forEachInBatches(items, (item) => addToGroup(groups, getKey(item), item));
  return groups;
}

/** A stable ascending sort. A typed array sorts the keys without calling back into JavaScript. */
export function* sortInSteps<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Computation<Item[]> {
  const groups = yield* groupInSteps(items, getKey);
  const sortedKeys = [...Float64Array.from(groups.keys()).sort()];
  return yield* flatMapInSteps(sortedKeys, (key) => groups.get(key) ?? []);
}

/** Runs `computation` as the part of a larger one between the fractions `start` and `end`. */
export function* scaleProgress<Result>(
  computation: Computation<Result>,
  start: number,
  end: number,
): Computation<Result> {
  let step = computation.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : start + step.value * (end - start);
    step = computation.next();
  }
  yield end;
  return step.value;
}
