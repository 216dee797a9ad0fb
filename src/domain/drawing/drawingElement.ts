import { getBoundingRect, inflateRect, type Point, type Rect, roundCoordinate } from './geometry';
import { getInkRadius, type Ink } from './ink';

export type StrokePoint = [x: number, y: number, pressure: number];

export interface StrokeContent {
  kind: 'stroke';
  ink: Ink;
  points: StrokePoint[];
  /** Includes the width of the ink. */
  bounds: Rect;
}

export interface ImageContent {
  kind: 'picture';
  assetId: string;
  bounds: Rect;
}

interface ElementIdentity {
  id: string;
  sortIndex: number;
}

export type ElementContent = StrokeContent | ImageContent;
export type Stroke = StrokeContent & ElementIdentity;
export type PlacedImage = ImageContent & ElementIdentity;
/** Immutable: an edit replaces the element with a new object that has the same id. */
export type DrawingElement = Stroke | PlacedImage;

/** An edited element is in both lists. */
export interface DrawingChange {
  removed: readonly DrawingElement[];
  added: readonly DrawingElement[];
  /** Set when the change deletes a lasso selection or reverts that deletion. */
  deletionId?: string;
}

export function createStrokeContent(ink: Ink, exactPoints: readonly StrokePoint[]): StrokeContent {
  // Without a JIT, destructuring each point is slower than indexing it.
  const points = exactPoints.map((point): StrokePoint => [
    roundCoordinate(point[0]),
    roundCoordinate(point[1]),
    roundCoordinate(point[2]),
  ]);
  const bounds = inflateRect(getBoundingRect(points), getInkRadius(ink, 1));
  return { kind: 'stroke', ink, points, bounds };
}

export function isStroke(element: DrawingElement): element is Stroke {
  return element.kind === 'stroke';
}

export function isImage(element: DrawingElement): element is PlacedImage {
  return element.kind === 'picture';
}

const LAYER_INDEXES = { picture: 0, highlighter: 1, pen: 2 };

function getLayerIndex(element: DrawingElement): number {
  return LAYER_INDEXES[isStroke(element) ? element.ink.tool : 'picture'];
}

/** Sorts images below highlighter, and highlighter below pen, so that nothing hides writing. */
export function sortByPaintOrder<Element extends DrawingElement>(
  elements: Iterable<Element>,
): Element[] {
  return [...elements].sort(
    (first, second) =>
      getLayerIndex(first) - getLayerIndex(second) || first.sortIndex - second.sortIndex,
  );
}

/** `elements` must not be empty. */
export function getCombinedBounds(elements: readonly ElementContent[]): Rect {
  return getBoundingRect(
    elements.flatMap(({ bounds: { x, y, width, height } }): Point[] => [
      [x, y],
      [x + width, y + height],
    ]),
  );
}
