import { range } from 'd3-array';

import type { Drawing } from './Drawing';
import { type DrawingElement, isImage, isStroke, type Stroke } from './drawingElement';
import {
  getBoundingRect,
  getDistanceToSegment,
  getSegments,
  inflateRect,
  isPointInRect,
  type Point,
  type Rect,
  type Segment,
} from './geometry';

/** A lasso selects an element when it encloses more than this fraction of it. */
const MIN_ENCLOSED_FRACTION = 0.5;
const STROKE_SAMPLE_DISTANCE = 8;
const EDGE_ROW_HEIGHT = 8;
const IMAGE_SAMPLE_FRACTIONS = [0.1, 0.5, 0.9];

/** The sign tells which side of the segment's line `point` is on. */
function getCrossProduct([start, end]: Segment, point: Point): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function isCrossingLine([start, end]: Segment, line: Segment): boolean {
  return getCrossProduct(line, start) * getCrossProduct(line, end) < 0;
}

function getSegmentDistance(first: Segment, second: Segment): number {
  if (isCrossingLine(first, second) && isCrossingLine(second, first)) return 0;
  return Math.min(
    getDistanceToSegment(first[0], second),
    getDistanceToSegment(first[1], second),
    getDistanceToSegment(second[0], first),
    getDistanceToSegment(second[1], first),
  );
}

/** Returns the strokes that a circle of `radius` touches while it moves along `path`. */
export function findTouchedStrokes(drawing: Drawing, path: Segment, radius: number): Stroke[] {
  return drawing
    .findElements(inflateRect(getBoundingRect(path), radius))
    .filter(isStroke)
    .filter(({ points, ink }) =>
      getSegments(points).some(
        (segment) => getSegmentDistance(segment, path) <= radius + ink.size / 2,
      ),
    );
}

/** Uses the winding number, so that a lasso drawn twice around a point still encloses it. */
function isPointEnclosed(point: Point, edges: readonly Segment[]): boolean {
  let windingNumber = 0;
  for (const edge of edges) {
    const isStartAbove = edge[0][1] <= point[1];
    const isEndAbove = edge[1][1] <= point[1];
    if (isStartAbove && !isEndAbove && getCrossProduct(edge, point) > 0) windingNumber += 1;
    if (!isStartAbove && isEndAbove && getCrossProduct(edge, point) < 0) windingNumber -= 1;
  }
  return windingNumber !== 0;
}

/** A lasso's edges by each row that they touch, so that a point is not tested against all. */
type EdgeIndex = ReadonlyMap<number, readonly Segment[]>;

function getRowIndex(y: number): number {
  return Math.floor(y / EDGE_ROW_HEIGHT);
}

function listRowIndexes({ y, height }: Rect): number[] {
  return range(getRowIndex(y), getRowIndex(y + height) + 1);
}

function indexEdgesByRow(edges: readonly Segment[]): EdgeIndex {
  const rows = new Map<number, Segment[]>();
  for (const edge of edges) {
    const [[, startY], [, endY]] = edge;
    const lastIndex = getRowIndex(Math.max(startY, endY));
    for (let index = getRowIndex(Math.min(startY, endY)); index <= lastIndex; index += 1) {
      rows.set(index, [...(rows.get(index) ?? []), edge]);
    }
  }
  return rows;
}

function hasEdgeNearRect(edgeIndex: EdgeIndex, rect: Rect): boolean {
  const isInColumn = ([[startX], [endX]]: Segment): boolean =>
    Math.max(startX, endX) >= rect.x && Math.min(startX, endX) <= rect.x + rect.width;
  return listRowIndexes(rect).some((rowIndex) => edgeIndex.get(rowIndex)?.some(isInColumn));
}

function sampleSegment([[startX, startY], [endX, endY]]: Segment): Point[] {
  const length = Math.hypot(endX - startX, endY - startY);
  const sampleCount = Math.max(1, Math.round(length / STROKE_SAMPLE_DISTANCE));
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 1) / sampleCount;
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
}

function sampleElement(element: DrawingElement): Point[] {
  if (!isImage(element)) return getSegments(element.points).flatMap(sampleSegment);
  const { x, y, width, height } = element.bounds;
  return IMAGE_SAMPLE_FRACTIONS.flatMap((yFraction) =>
    IMAGE_SAMPLE_FRACTIONS.map((xFraction): Point => [
      x + width * xFraction,
      y + height * yFraction,
    ]),
  );
}

/**
 * Returns the elements that `lasso` encloses once it is closed. A lasso no larger than `tapRadius`
 * is a tap, which selects the topmost element under it.
 */
export function findLassoedElements(
  drawing: Drawing,
  lasso: readonly Point[],
  tapRadius: number,
): DrawingElement[] {
  const [start] = lasso;
  if (!start) return [];
  const bounds = getBoundingRect(lasso);
  if (Math.max(bounds.width, bounds.height) <= tapRadius) {
    const images = drawing.images.filter((image) => isPointInRect(start, image.bounds));
    return [...images, ...findTouchedStrokes(drawing, [start, start], tapRadius)].slice(-1);
  }

  const edgeIndex = indexEdgesByRow(getSegments([...lasso, start]));
  const isEnclosed = (point: Point): boolean =>
    isPointEnclosed(point, edgeIndex.get(getRowIndex(point[1])) ?? []);
  return drawing.findElements(bounds).filter((element) => {
    // An element that no edge crosses is wholly inside or wholly outside.
    if (!hasEdgeNearRect(edgeIndex, element.bounds))
      return isEnclosed([element.bounds.x, element.bounds.y]);
    const samples = sampleElement(element);
    return samples.filter(isEnclosed).length > samples.length * MIN_ENCLOSED_FRACTION;
  });
}
