import { pairs } from 'd3-array';

import { parseOrderedDates } from './parseDates';
import { parseCompleteColumn } from './parseNumbers';
import { isMonotonic } from './statistics';

/** Consecutive months, of 28 to 31 days, count as evenly spaced. */
const MAX_EVEN_DATE_INTERVAL_RATIO = 1.12;

export interface AxisPositions {
  /** The position of each category on a continuous x-axis, or null to space them equally. */
  positions: number[] | null;
  /** True if `positions` are timestamps, which the categories label. */
  hasDateAxis: boolean;
}

export const EQUAL_SPACING: AxisPositions = { positions: null, hasDateAxis: false };

function hasUnevenIntervals(positions: readonly number[], maxEvenRatio: number): boolean {
  const intervals = pairs(positions, (previous, next) => Math.abs(next - previous));
  return intervals.length > 1 && Math.max(...intervals) > maxEvenRatio * Math.min(...intervals);
}

/** Times such as 0, 1, 5, 30 would misstate a line's slope if they were spaced equally. */
export function getLinePositions(categories: readonly string[]): AxisPositions {
  const timestamps = parseOrderedDates(categories);
  if (timestamps && hasUnevenIntervals(timestamps, MAX_EVEN_DATE_INTERVAL_RATIO))
    return { positions: timestamps, hasDateAxis: true };

  const numbers = parseCompleteColumn(categories);
  return isMonotonic(numbers) && hasUnevenIntervals(numbers, 1)
    ? { positions: numbers, hasDateAxis: false }
    : EQUAL_SPACING;
}
