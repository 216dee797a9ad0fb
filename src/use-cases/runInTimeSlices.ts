import type { Computation } from '@/domain/computation';
import { createStepListener } from '@/domain/progress';

/** React Native fires a timer on the next frame, so much shorter slices would mostly wait. */
const SLICE_DURATION_MS = 30;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, between slices. */
  onProgress?: (fraction: number) => void;
}

export class TaskAbortedError extends Error {
  constructor() {
    super('signal was aborted');
  }
}

export function throwIfAborted({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskAbortedError();
}

/** Returns the options for the part of a task between the fractions `start` and `end`. */
export function createSubtask(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: createStepListener(onProgress, start, end) };
}

/** Visits `items` in sequence, each with an equal share of the progress of `task`. */
export async function forEachAsSubtask<Item>(
  items: readonly Item[],
  task: TaskOptions,
  visitItem: (item: Item, subtask: TaskOptions) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    throwIfAborted(task);
    const endFraction = (index + 1) / items.length;
    await visitItem(item, createSubtask(task, index / items.length, endFraction));
    task.onProgress?.(endFraction);
  }
}

/**
 * Runs `computation`, returning to the event loop after each slice. Work shorter than one slice uses
 * no timer. Rejects with `TaskAbortedError` once `task.signal` is aborted.
 */
export async function runInTimeSlices<Result>(
  computation: Computation<Result>,
  task: TaskOptions = {},
): Promise<Result> {
  throwIfAborted(task);
  let fraction = 0;
  let sliceStartTime = performance.now();
  let step = computation.next();
  while (!step.done) {
    fraction = Math.max(fraction, step.value ?? 0);
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      task.onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throwIfAborted(task);
      sliceStartTime = performance.now();
    }
    step = computation.next();
  }
  return step.value;
}
