import { sum } from 'd3-array';

import {
  decimatePoints,
  getAngle,
  getBoundingRect,
  getDistance,
  getDistanceToSegment,
  getSegments,
  type Point,
} from './geometry';
import { createLine, type Shape } from './shape';

// These lengths are in screen points, because the size of a hand's movement does not depend on zoom.
const MIN_SAMPLE_DISTANCE = 6;
/** A handwritten "l" or "o" is smaller than these. */
const MIN_LINE_LENGTH = 44;
const MIN_CIRCLE_RADIUS = 15;

/** The path's length as a multiple of the ideal shape's. Loops and zigzags exceed it. */
const MAX_LENGTH_RATIO = 1.08;
/** The largest distance from the line, as a fraction of its length. */
const MAX_LINE_DEVIATION = 0.08;
/** The root mean square distance from the circle, as a fraction of its radius. A square has 0.107. */
const MAX_CIRCLE_DEVIATION = 0.095;
const MIN_TURN_COUNT = 0.82;
const MAX_TURN_COUNT = 1.4;

function getPathLength(points: readonly Point[]): number {
  return sum(getSegments(points).map(([start, end]) => getDistance(start, end)));
}

/** Returns the net angle, in radians, that `points` travel around `center`. */
function getSweepAngle(points: readonly Point[], center: Point): number {
  const angles = getSegments(points).map(([start, end]) => {
    const angle = getAngle(center, end) - getAngle(center, start);
    return Math.atan2(Math.sin(angle), Math.cos(angle));
  });
  return Math.abs(sum(angles));
}

function detectLine(points: readonly Point[], minLength: number): Shape | null {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return null;
  const length = getDistance(start, end);
  const isLine =
    length >= minLength &&
    getPathLength(points) <= length * MAX_LENGTH_RATIO &&
    points.every(
      (point) => getDistanceToSegment(point, [start, end]) <= length * MAX_LINE_DEVIATION,
    );
  return isLine ? createLine(start, end) : null;
}

function detectCircle(points: readonly Point[], minRadius: number): Shape | null {
  const { x, y, width, height } = getBoundingRect(points);
  const center: Point = [x + width / 2, y + height / 2];
  const distances = points.map((point) => getDistance(center, point));
  const radius = sum(distances) / points.length;
  const variance = sum(distances.map((distance) => (distance - radius) ** 2)) / points.length;
  const sweepAngle = getSweepAngle(points, center);
  const turnCount = sweepAngle / (2 * Math.PI);
  const isCircle =
    radius >= minRadius &&
    Math.sqrt(variance) <= radius * MAX_CIRCLE_DEVIATION &&
    turnCount >= MIN_TURN_COUNT &&
    turnCount <= MAX_TURN_COUNT &&
    getPathLength(points) <= radius * sweepAngle * MAX_LENGTH_RATIO;
  return isCircle ? { kind: 'circle', center, radius } : null;
}

/** Returns the shape that `points` approximate, or null. `scale` is screen points per page unit. */
export function detectShape(points: readonly Point[], scale: number): Shape | null {
  // Jitter adds length but no shape.
  const samples = [...decimatePoints(points, MIN_SAMPLE_DISTANCE / scale), ...points.slice(-1)];
  return (
    detectLine(samples, MIN_LINE_LENGTH / scale) ?? detectCircle(samples, MIN_CIRCLE_RADIUS / scale)
  );
}
