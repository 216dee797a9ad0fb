import { Circle, DashPathEffect, Group, Path, RoundedRect, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getScreenPoint, type Point } from '@/domain/drawing/geometry';
import type { Palette } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';

import { type SelectionDrag, useSelectionFrame } from '../../hooks/selectionDrag';
import type { Viewport } from '../../hooks/useViewport';

// These overlays are drawn in screen points, so that their lines do not scale with the page.
const LINE_WIDTH = 1.5;
const DASH_INTERVALS = [6, 4];
const HANDLE_RADIUS = 7;
const FILL_OPACITY = 0.07;

interface OverlayProps {
  viewport: Viewport;
  palette: Palette;
}

export function SelectionFrame({
  viewport,
  palette,
  selection,
  drag,
}: OverlayProps & { selection: Selection; drag: SelectionDrag }): ReactElement {
  const frame = useSelectionFrame(viewport, selection, drag);
  const outline = useDerivedValue(() => ({ rect: frame.get(), rx: RADIUS.tile, ry: RADIUS.tile }));
  const handleCenter = useDerivedValue(() => {
    const { x, y, width, height } = frame.get();
    return { x: x + width - LINE_WIDTH, y: y + height - LINE_WIDTH };
  });

  return (
    <Group color={palette.tones.accent.color}>
      <RoundedRect rect={outline} opacity={FILL_OPACITY} />
      <RoundedRect rect={outline} style="stroke" strokeWidth={LINE_WIDTH}>
        <DashPathEffect intervals={DASH_INTERVALS} />
      </RoundedRect>
      <Circle c={handleCenter} r={HANDLE_RADIUS + 2} color={palette.surface} />
      <Circle c={handleCenter} r={HANDLE_RADIUS} />
    </Group>
  );
}

export function LassoOutline({
  viewport: { scale, visibleRect },
  palette,
  points,
}: OverlayProps & { points: SharedValue<Point[]> }): ReactElement {
  const path = useDerivedValue(() => {
    const screenPoints = points
      .get()
      .map((point) => getScreenPoint(point, visibleRect.get(), scale.get()));
    return Skia.Path.Polygon(screenPoints, false);
  });
  return (
    <Path path={path} style="stroke" strokeWidth={LINE_WIDTH} color={palette.tones.accent.color}>
      <DashPathEffect intervals={DASH_INTERVALS} />
    </Path>
  );
}

export function EraserCursor({
  viewport: { scale, visibleRect },
  palette,
  position,
  radius,
}: OverlayProps & { position: SharedValue<Point | null>; radius: number }): ReactElement {
  const center = useDerivedValue(() =>
    getScreenPoint(position.get() ?? [0, 0], visibleRect.get(), scale.get()),
  );
  const screenRadius = useDerivedValue(() => (position.get() ? radius * scale.get() : 0));
  return <Circle c={center} r={screenRadius} color={palette.controlBorder} opacity={0.35} />;
}
