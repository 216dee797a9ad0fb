import type { Computation } from '@/domain/computation';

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
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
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
