import type { StrokePoint } from './drawingElement';
import { getDistance, getPolarPoint, type Point } from './geometry';
import { DEFAULT_PRESSURE } from './ink';

export type Shape =
  { kind: 'line'; start: Point; end: Point } | { kind: 'circle'; center: Point; radius: number };

/** About 3°. */
const MAX_AXIS_SLOPE = 0.05;
const CIRCLE_SEGMENT_COUNT = 72;

/** A line that is nearly horizontal or vertical becomes exactly so. */
export function createLine(start: Point, [endX, endY]: Point): Shape {
  'worklet';
  const [startX, startY] = start;
  const width = Math.abs(endX - startX);
  const height = Math.abs(endY - startY);
  const end: Point = [
    width < height * MAX_AXIS_SLOPE ? startX : endX,
    height < width * MAX_AXIS_SLOPE ? startY : endY,
  ];
  return { kind: 'line', start, end };
}

/** Moves a line's end, or a circle's edge, to `point`. */
export function adjustShape(shape: Shape, point: Point): Shape {
  'worklet';
  if (shape.kind === 'line') return createLine(shape.start, point);
  return { kind: 'circle', center: shape.center, radius: getDistance(shape.center, point) };
}

export function getShapePoints(shape: Shape): StrokePoint[] {
  'worklet';
  const points =
    shape.kind === 'line'
      ? [shape.start, shape.end]
      : Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
          getPolarPoint(shape.center, (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT, shape.radius),
        );
  return points.map(([x, y]) => [x, y, DEFAULT_PRESSURE]);
}
