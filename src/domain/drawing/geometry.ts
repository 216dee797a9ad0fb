// Functions marked 'worklet' also run on the UI thread. They may call only worklets defined above them.

/** The page has this width in page units on every device. It has no bottom edge. */
export const PAGE_WIDTH = 720;

export type Point = [x: number, y: number, pressure?: number];
export type Segment = [start: Point, end: Point];

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Size = Pick<Rect, 'width' | 'height'>;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the direction from the first point to the second, in radians. */
export function getAngle([startX, startY]: Point, [endX, endY]: Point): number {
  'worklet';
  return Math.atan2(endY - startY, endX - startX);
}

export function getPolarPoint([x, y]: Point, angle: number, distance: number): [number, number] {
  'worklet';
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function isPointInRect([x, y]: Point, rect: Rect): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** `scale` is screen points per page unit. */
export function getScreenPoint(
  [x, y]: Point,
  visibleRect: Rect,
  scale: number,
): { x: number; y: number } {
  'worklet';
  return { x: (x - visibleRect.x) * scale, y: (y - visibleRect.y) * scale };
}

export function areRectsOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** The rectangles must overlap. */
export function getIntersection(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** `points` must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    left = Math.min(left, point[0]);
    top = Math.min(top, point[1]);
    right = Math.max(right, point[0]);
    bottom = Math.max(bottom, point[1]);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the segment that ends at each point. The first has zero length, so a dot has one too. */
export function getSegments(points: readonly Point[]): Segment[] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

/** Omits each point that is nearer than `minDistance` to the last retained one. */
export function decimatePoints(points: readonly Point[], minDistance: number): Point[] {
  const samples: Point[] = [];
  for (const point of points) {
    const previous = samples.at(-1);
    if (!previous || getDistance(previous, point) >= minDistance) samples.push(point);
  }
  return samples;
}

export function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = clampNumber(dotProduct / squaredLength, 0, 1);
  return getDistance(point, [start[0] + deltaX * fraction, start[1] + deltaY * fraction]);
}

/** Rounds to two decimal places, which is well under a pixel at the maximum zoom. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}
