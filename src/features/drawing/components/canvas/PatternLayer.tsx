import { Points, type SkPoint } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';

import type { Rect } from '@/domain/drawing/geometry';
import { getTileRangeRect, type TileRange } from '@/domain/drawing/tiles';
import type { BackgroundPattern } from '@/theme/appearance';
import type { Palette } from '@/theme/colors';

const CELL_SIZE = 36;
const DOT_DIAMETER = 3;
const DOT_OPACITY = 0.45;
const LINE_WIDTH = 1.25;

/** Returns the positions of the grid lines from `start` to `start + length`. */
function getLinePositions(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / CELL_SIZE);
  return Array.from(
    { length: Math.ceil(length / CELL_SIZE) + 1 },
    (_, offset) => (firstIndex + offset + 0.5) * CELL_SIZE,
  );
}

/** Returns each dot, or both ends of each grid line. */
function getPatternPoints(pattern: BackgroundPattern, rect: Rect): SkPoint[] {
  const xPositions = getLinePositions(rect.x, rect.width);
  const yPositions = getLinePositions(rect.y, rect.height);
  if (pattern === 'dots') return yPositions.flatMap((y) => xPositions.map((x) => ({ x, y })));
  return [
    ...xPositions.flatMap((x) => [rect.y, rect.y + rect.height].map((y) => ({ x, y }))),
    ...yPositions.flatMap((y) => [rect.x, rect.x + rect.width].map((x) => ({ x, y }))),
  ];
}

interface PatternLayerProps {
  pattern: Exclude<BackgroundPattern, 'plain'>;
  range: TileRange;
  palette: Palette;
}

export function PatternLayer({ pattern, range, palette }: PatternLayerProps): ReactElement {
  const points = useMemo(
    () => getPatternPoints(pattern, getTileRangeRect(range)),
    [pattern, range],
  );
  if (pattern === 'grid') {
    return <Points mode="lines" points={points} color={palette.border} strokeWidth={LINE_WIDTH} />;
  }
  return (
    <Points
      mode="points"
      points={points}
      color={palette.controlBorder}
      opacity={DOT_OPACITY}
      strokeWidth={DOT_DIAMETER}
      strokeCap="round"
    />
  );
}
