/** Receives a value from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Maps a step's progress onto the range from `start` to `end` of the whole operation. */
export function createStepListener(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
