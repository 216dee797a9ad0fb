import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { InkTool } from '@/domain/drawing/ink';
import type { TileRange } from '@/domain/drawing/tiles';
import type { ColorScheme } from '@/theme/colors';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import type { StrokePainter } from './StrokePainter';
import { type Tile, TileCache } from './TileCache';

export function useInkTiles(
  painter: StrokePainter,
  editor: DrawingEditor,
  tool: InkTool,
  range: TileRange,
  colorScheme: ColorScheme,
): Tile[] {
  const cache = useMemo(() => new TileCache(painter, editor, tool), [painter, editor, tool]);
  useLayoutEffect(() => cache.subscribeToEditor(), [cache]);
  useLayoutEffect(() => void cache.showRange(range, colorScheme), [cache, range, colorScheme]);
  return useStore(cache.store).tiles;
}
