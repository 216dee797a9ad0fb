import type { SkPathBuilder } from '@shopify/react-native-skia';

import type { StrokePoint } from '@/domain/drawing/drawingElement';
import { getAngle, getPolarPoint } from '@/domain/drawing/geometry';
import { getInkRadius, type Ink } from '@/domain/drawing/ink';

/**
 * Extends the active stroke in constant time. perfect-freehand is not a worklet, so this adds a
 * quadrilateral and a round cap of the same width. Both are clockwise, so overlaps fill once.
 */
export function addInkSegment(
  builder: SkPathBuilder,
  ink: Ink,
  start: StrokePoint,
  end: StrokePoint,
): void {
  'worklet';
  const normalAngle = getAngle(start, end) - Math.PI / 2;
  const startRadius = getInkRadius(ink, start[2]);
  const endRadius = getInkRadius(ink, end[2]);
  const corners = [
    getPolarPoint(start, normalAngle, startRadius),
    getPolarPoint(end, normalAngle, endRadius),
    getPolarPoint(end, normalAngle, -endRadius),
    getPolarPoint(start, normalAngle, -startRadius),
  ];
  builder.addPoly(
    corners.map(([x, y]) => ({ x, y })),
    true,
  );
  builder.addCircle(end[0], end[1], endRadius);
}
