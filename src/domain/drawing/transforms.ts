import {
  createStrokeContent,
  type DrawingElement,
  getCombinedBounds,
  isImage,
  type ImageContent,
  type StrokePoint,
} from './drawingElement';
import { clampNumber, PAGE_WIDTH, type Rect } from './geometry';
import { type Asset, getAspectRatio } from '../notes/asset';

/** Scales about the page's origin, then translates. */
export interface Transform {
  scale: number;
  translateX: number;
  translateY: number;
}

export const IDENTITY_TRANSFORM: Transform = { scale: 1, translateX: 0, translateY: 0 };

const MIN_RESIZED_LENGTH = 24;
const APPENDED_DRAWING_GAP = 48;
/** The largest fractions of the visible area that a new image covers. */
const IMAGE_WIDTH_FRACTION = 0.84;
const IMAGE_HEIGHT_FRACTION = 0.6;

export function transformRect(rect: Rect, { scale, translateX, translateY }: Transform): Rect {
  'worklet';
  return {
    x: rect.x * scale + translateX,
    y: rect.y * scale + translateY,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Moves `bounds` as far as the page's edges allow. */
export function getMoveTransform(bounds: Rect, deltaX: number, deltaY: number): Transform {
  'worklet';
  const maxDeltaX = Math.max(0, PAGE_WIDTH - bounds.x - bounds.width);
  return {
    scale: 1,
    translateX: clampNumber(deltaX, Math.min(0, -bounds.x), maxDeltaX),
    translateY: Math.max(deltaY, Math.min(0, -bounds.y)),
  };
}

/** Follows a drag of the bottom right corner. The top left corner and the aspect ratio are fixed. */
export function getResizeTransform(bounds: Rect, deltaX: number, deltaY: number): Transform {
  'worklet';
  const { x, y, width, height } = bounds;
  const scale = clampNumber(
    1 + (deltaX * width + deltaY * height) / (width * width + height * height),
    Math.min(1, MIN_RESIZED_LENGTH / Math.max(width, height)),
    Math.max(1, (PAGE_WIDTH - x) / width),
  );
  return { scale, translateX: x * (1 - scale), translateY: y * (1 - scale) };
}

export function transformElement(element: DrawingElement, transform: Transform): DrawingElement {
  if (isImage(element)) return { ...element, bounds: transformRect(element.bounds, transform) };
  const { scale, translateX, translateY } = transform;
  const points = element.points.map((point): StrokePoint => [
    point[0] * scale + translateX,
    point[1] * scale + translateY,
    point[2],
  ]);
  const ink = { ...element.ink, size: element.ink.size * scale };
  return { ...element, ...createStrokeContent(ink, points) };
}

/** Returns `elements` moved below `existingElements` and sorted after them. */
export function offsetAppendedElements(
  elements: readonly DrawingElement[],
  existingElements: readonly DrawingElement[],
): readonly DrawingElement[] {
  if (elements.length === 0 || existingElements.length === 0) return elements;
  const { y, height } = getCombinedBounds(existingElements);
  const translateY = y + height + APPENDED_DRAWING_GAP - getCombinedBounds(elements).y;
  const sortOffset =
    existingElements.reduce((max, { sortIndex }) => Math.max(max, sortIndex), 0) + 1;
  return elements.map((element) => ({
    ...transformElement(element, { ...IDENTITY_TRANSFORM, translateY }),
    sortIndex: element.sortIndex + sortOffset,
  }));
}

/** Returns an image of `asset`, centered in `visibleRect`. */
export function createImageContent(asset: Asset, visibleRect: Rect): ImageContent {
  const aspectRatio = getAspectRatio(asset);
  const width = Math.min(
    visibleRect.width * IMAGE_WIDTH_FRACTION,
    visibleRect.height * IMAGE_HEIGHT_FRACTION * aspectRatio,
  );
  const height = width / aspectRatio;
  const x = visibleRect.x + (visibleRect.width - width) / 2;
  const y = visibleRect.y + (visibleRect.height - height) / 2;
  return { kind: 'picture', assetId: asset.id, bounds: { x, y, width, height } };
}
