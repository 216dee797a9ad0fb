import { getDistance } from './geometry';

/** In screen points. A resting palm drifts less than this. */
const MIN_SCROLL_DISTANCE = 16;

interface TouchPosition {
  id: number;
  x: number;
  y: number;
}

/**
 * Returns true once every touch has left its position in `startTouches`. Requiring all of them
 * excludes a resting palm beside a stylus that the system reports as a finger.
 */
export function isDeliberateScroll(
  startTouches: readonly TouchPosition[],
  touches: readonly TouchPosition[],
): boolean {
  'worklet';
  return touches.every(({ id, x, y }) => {
    const start = startTouches.find((touch) => touch.id === id);
    return start !== undefined && getDistance([start.x, start.y], [x, y]) >= MIN_SCROLL_DISTANCE;
  });
}
