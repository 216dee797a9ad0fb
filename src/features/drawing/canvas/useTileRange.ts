import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_WIDTH } from '@/domain/drawing/geometry';
import { getTileRange, getTileZoom, type TileRange } from '@/domain/drawing/tiles';

import type { Viewport } from '../useViewport';

/** Changes only when the viewport crosses a tile's edge or a zoom level. */
export function useTileRange({ size, zoom, visibleRect }: Viewport): TileRange | null {
  const [tileRange, setTileRange] = useState<TileRange | null>(null);
  const baseResolution = (size.width / PAGE_WIDTH) * PixelRatio.get();

  useAnimatedReaction(
    () => getTileRange(visibleRect.get(), baseResolution * getTileZoom(zoom.get())),
    (range, previousRange) => {
      if (JSON.stringify(range) !== JSON.stringify(previousRange))
        scheduleOnRN(setTileRange, range);
    },
  );
  return tileRange;
}
