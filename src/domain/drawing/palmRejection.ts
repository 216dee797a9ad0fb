import { getDistance } from './geometry';

/** In screen points. A resting palm drifts less than this. */
const MAX_DRIFT_DISTANCE = 16;
/** The fingers of a pinch land within this time of each other. */
const MIN_REST_DURATION_MS = 150;
/** A dot or a small letter is finished within this time. */
const MAX_SMALL_MARK_DURATION_MS = 700;

interface TouchPosition {
  id: number;
  x: number;
  y: number;
}

/**
 * Gesture Handler has one pointer type for all touches, so it can report a stylus beside a palm as
 * a finger. Such a touch is `unconfirmed` until it moves further than a palm would.
 */
export type PointerKind = 'finger' | 'stylus' | 'unconfirmed';

interface NewTouch {
  isReportedAsStylus: boolean;
  isFingerDrawingEnabled: boolean;
  /** Includes the new touch. */
  touchCount: number;
  /** How long the earlier touches have been down without scrolling. */
  restDurationMs: number;
}

/** Returns null for a touch that must not draw. */
export function classifyTouch(touch: NewTouch): PointerKind | null {
  'worklet';
  if (touch.isReportedAsStylus) return 'stylus';
  if (touch.isFingerDrawingEnabled) return touch.touchCount === 1 ? 'finger' : null;
  return touch.restDurationMs >= MIN_REST_DURATION_MS ? 'unconfirmed' : null;
}

/** Returns whether a pointer that lifts after `durationMs` was another part of the hand. */
export function isRestingPointer(kind: PointerKind, durationMs: number): boolean {
  'worklet';
  return kind === 'unconfirmed' && durationMs > MAX_SMALL_MARK_DURATION_MS;
}

export function exceedsPalmDrift(start: TouchPosition, touch: TouchPosition): boolean {
  'worklet';
  return getDistance([start.x, start.y], [touch.x, touch.y]) >= MAX_DRIFT_DISTANCE;
}

/** Returns true once every touch has left its position in `startTouches`. */
export function haveAllTouchesMoved(
  startTouches: readonly TouchPosition[],
  touches: readonly TouchPosition[],
): boolean {
  'worklet';
  return touches.every((touch) => {
    const start = startTouches.find(({ id }) => id === touch.id);
    return start !== undefined && exceedsPalmDrift(start, touch);
  });
}
