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
