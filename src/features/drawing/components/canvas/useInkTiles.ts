import { ClipOp, Skia } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { InkTool } from '@/domain/drawing/ink';
import type { TileRange } from '@/domain/drawing/tiles';
import type { ColorScheme } from '@/theme/colors';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import { type Tile, TileCache } from './TileCache';

export function useInkTiles(
  editor: DrawingEditor,
  tool: InkTool,
  range: TileRange,
  colorScheme: ColorScheme,
): Tile[] {
  const cache = useMemo(() => new TileCache({ Skia, ClipOp }, editor, tool), [editor, tool]);
  useLayoutEffect(() => cache.subscribeToEditor(), [cache]);
  useLayoutEffect(() => cache.showRange(range, colorScheme), [cache, range, colorScheme]);
  return useStore(cache.store).tiles;
}
