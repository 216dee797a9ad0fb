import { bin, pairs, quantile, sort, thresholdSturges } from 'd3-array';

const ROUND_MULTIPLIERS = [1, 2, 5];
const WHISKER_IQR_FACTOR = 1.5;

export interface BoxSummary {
  lowerWhisker: number;
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
  upperWhisker: number;
  outliers: number[];
}

/** Removes binary rounding error, so that 3 * 0.1 equals 0.3. */
function roundDecimal(value: number): number {
  return Number(value.toPrecision(14));
}

/** Interpolates linearly between ranks, as a spreadsheet's QUARTILE.INC does. */
function getQuantile(values: readonly number[], probability: number): number {
  const value = quantile(values, probability);
  if (value === undefined) throw new Error('values must not be empty');
  return value;
}

/** Whiskers end at the last values within 1.5 interquartile ranges of the box. */
export function getBoxSummary(values: readonly number[]): BoxSummary {
  const lowerQuartile = getQuantile(values, 0.25);
  const upperQuartile = getQuantile(values, 0.75);
  const maxDistance = roundDecimal(WHISKER_IQR_FACTOR * (upperQuartile - lowerQuartile));
  const isOutlier = (value: number): boolean =>
    roundDecimal(Math.max(lowerQuartile - value, value - upperQuartile)) > maxDistance;
  const inliers = values.filter((value) => !isOutlier(value));
  return {
    lowerWhisker: Math.min(getQuantile(inliers, 0), lowerQuartile),
    lowerQuartile,
    median: getQuantile(values, 0.5),
    upperQuartile,
    upperWhisker: Math.max(getQuantile(inliers, 1), upperQuartile),
    outliers: sort(values.filter(isOutlier)),
  };
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minWidth`. */
function getRoundWidth(minWidth: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minWidth));
  const minMultiplier = roundDecimal(minWidth / magnitude);
  return magnitude * (ROUND_MULTIPLIERS.find((multiplier) => multiplier >= minMultiplier) ?? 10);
}

/** Returns the edges of equal bins that cover `values`: Sturges' rule, widened to round numbers. */
export function getBinEdges(values: readonly number[]): number[] {
  const min = getQuantile(values, 0);
  const max = getQuantile(values, 1);
  const targetBinCount = thresholdSturges(values);
  const width = max > min ? getRoundWidth((max - min) / targetBinCount) : 1;
  const firstIndex = Math.floor(roundDecimal(min / width));
  const binCount = Math.max(Math.ceil(roundDecimal(max / width)) - firstIndex, 1);
  return Array.from({ length: binCount + 1 }, (_, index) =>
    roundDecimal((firstIndex + index) * width),
  );
}

/** A bin includes its lower edge. The last bin also includes its upper edge. */
export function countValuesByBin(values: readonly number[], edges: readonly number[]): number[] {
  const splitIntoBins = bin().domain([-Infinity, Infinity]).thresholds(edges.slice(1, -1));
  return splitIntoBins(values).map(({ length }) => length);
}

export function isMonotonic(values: readonly number[]): boolean {
  const intervals = pairs(values, (previous, next) => next - previous);
  return (
    intervals.every((interval) => interval >= 0) || intervals.every((interval) => interval <= 0)
  );
}
