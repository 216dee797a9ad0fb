import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_WIDTH } from '@/domain/drawing/geometry';
import { getTileRange, getTileZoom, type TileRange } from '@/domain/drawing/tiles';

import type { Viewport } from '../../hooks/useViewport';

/** Changes only when the viewport crosses a tile's edge or a zoom level. */
export function useTileRange({
  size,
  initialZoom,
  initialY,
  zoom,
  visibleRect,
}: Viewport): TileRange {
  const baseResolution = (size.width / PAGE_WIDTH) * PixelRatio.get();
  const initialRect = {
    x: 0,
    y: initialY,
    width: PAGE_WIDTH / initialZoom,
    height: ((size.height / size.width) * PAGE_WIDTH) / initialZoom,
  };
  const [tileRange, setTileRange] = useState(() =>
    getTileRange(initialRect, baseResolution * getTileZoom(initialZoom)),
  );
  const reportedRange = useSharedValue(tileRange);

  useAnimatedReaction(
    () => getTileRange(visibleRect.get(), baseResolution * getTileZoom(zoom.get())),
    (range) => {
      if (JSON.stringify(range) === JSON.stringify(reportedRange.get())) return;
      reportedRange.set(range);
      scheduleOnRN(setTileRange, range);
    },
  );
  return tileRange;
}
