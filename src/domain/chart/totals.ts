import { sum } from 'd3-array';

import type { Series } from './chartColumns';

/** "Total cost", "Subtotal" or "All regions" */
const TOTAL_NAME_PATTERN = /\b(?:(?:sub)?totals?|sum|overall|all|altogether|combined)\b|Σ/i;
/** Three shares of 33% have a total of 100%. */
const ROUNDING_TOLERANCE = 0.015;
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Returns the share of the values of `total` that equal the sum of `parts`. */
function getSumMatchRatio(total: Series, parts: readonly Series[], tolerance: number): number {
  if (parts.length < 2) return 0;
  const results = total.values.flatMap((value, index) => {
    if (!value) return [];
    const difference = value - sum(parts, ({ values }) => values[index]);
    return Math.abs(difference / value) <= tolerance;
  });
  return results.filter(Boolean).length / Math.max(results.length, 1);
}

export function isSumOfOthers(total: Series, allSeries: readonly Series[]): boolean {
  const parts = allSeries.filter((series) => series !== total);
  return getSumMatchRatio(total, parts, FLOATING_POINT_TOLERANCE) === 1;
}

/** Returns the rows or columns that are named as a total and sum the others or the previous ones. */
export function findNamedTotals(allSeries: readonly Series[]): Set<Series> {
  const totals = new Set<Series>();
  let sectionStart = 0;
  for (const [index, series] of allSeries.entries()) {
    if (!TOTAL_NAME_PATTERN.test(series.name)) continue;
    const isTotal = [allSeries.slice(sectionStart, index), allSeries.slice(0, index), allSeries]
      .map((candidates) => candidates.filter((part) => part !== series && !totals.has(part)))
      // A row of totals may also hold an average.
      .some((parts) => getSumMatchRatio(series, parts, ROUNDING_TOLERANCE) >= 0.5);
    if (!isTotal) continue;
    totals.add(series);
    sectionStart = index + 1;
  }
  return totals;
}
