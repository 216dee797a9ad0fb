import { MINUTES_PER_HOUR } from '@/domain/schedule/classSeries';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

/** The width of the column of hours. */
export const HOUR_COLUMN_WIDTH = 38;
export const GRID_END_PADDING = 2;
/** The space between adjacent blocks. */
export const BLOCK_GAP = 3;

/** Fits a 50-minute class's code, type and room. */
export const MIN_HOUR_HEIGHT = 62;
/** Fits seven lines in a one-hour class. */
const MAX_HOUR_HEIGHT = 106;
/** A shorter block's text cannot fit at any hour height. */
const MIN_FITTED_MINUTES = 45;

export interface BlockFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the smallest hour height, within the limits, at which each block shows all its text. */
export function fitHourHeight(
  blocks: readonly { contentHeight: number; startMinute: number; endMinute: number }[],
): number {
  const hourHeights = blocks.map(({ contentHeight, startMinute, endMinute }) => {
    const durationMinutes = endMinute - startMinute;
    if (durationMinutes < MIN_FITTED_MINUTES) return 0;
    return Math.ceil(((contentHeight + BLOCK_GAP) * MINUTES_PER_HOUR) / durationMinutes);
  });
  return Math.min(MAX_HOUR_HEIGHT, Math.max(MIN_HOUR_HEIGHT, ...hourHeights));
}

/** Extends a short block's touch area to `MIN_TOUCH_SIZE`, mostly on the side with more free space. */
export function getBlockHitSlop(
  frame: BlockFrame,
  dayFrames: readonly BlockFrame[],
): { top: number; bottom: number } | undefined {
  const missingHeight = MIN_TOUCH_SIZE - frame.height;
  if (missingHeight <= 0) return undefined;

  const getFreeHeight = (gaps: number[]): number => Math.max(1, Math.min(missingHeight, ...gaps));
  const freeAbove = getFreeHeight(
    dayFrames
      .filter(({ top }) => top < frame.top)
      .map(({ top, height }) => frame.top - top - height),
  );
  const freeBelow = getFreeHeight(
    dayFrames.filter(({ top }) => top > frame.top).map(({ top }) => top - frame.top - frame.height),
  );
  const top = Math.round((missingHeight * freeAbove) / (freeAbove + freeBelow));
  return { top, bottom: missingHeight - top };
}
