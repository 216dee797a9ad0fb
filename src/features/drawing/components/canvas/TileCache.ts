import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import { type DrawingElement, isImage, isStroke } from '@/domain/drawing/drawingElement';
import { areRectsOverlapping, type Rect } from '@/domain/drawing/geometry';
import type { InkTool } from '@/domain/drawing/ink';
import {
  IMAGE_DISPOSAL_DELAY_MS,
  listTileRects,
  TILE_PIXEL_SIZE,
  type TileRange,
} from '@/domain/drawing/tiles';
import type { ColorScheme } from '@/theme/colors';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import { drawStrokes, type SkiaLibrary } from './drawStrokes';

const TRANSPARENT_COLOR = Float32Array.of(0, 0, 0, 0);

export interface Tile {
  key: string;
  rect: Rect;
  colorScheme: ColorScheme;
  /** What `image` was rendered from, in paint order. */
  elements: DrawingElement[];
  /** Null if the tile has no stroke. */
  image: SkImage | null;
}

/** Rasterizes one tool's finished strokes near the viewport, so that a frame's cost does not depend on them. */
export class TileCache {
  readonly store = createStore<{ tiles: Tile[] }>(() => ({ tiles: [] }));
  private surface: SkSurface | null = null;

  constructor(
    private readonly library: SkiaLibrary,
    private readonly editor: DrawingEditor,
    private readonly tool: InkTool,
  ) {}

  /** Updates the tiles after each edit. Returns a function that stops and frees them. */
  subscribeToEditor(): () => void {
    const unsubscribe = this.editor.subscribeToInvalidation((elements) => {
      const isAffected = ({ rect }: Tile): boolean =>
        elements.some(({ bounds }) => areRectsOverlapping(bounds, rect));
      this.setTiles(
        this.store
          .getState()
          .tiles.map((tile) => (isAffected(tile) ? this.updateTile(tile) : tile)),
      );
    });
    return () => {
      unsubscribe();
      this.setTiles([]);
    };
  }

  showRange(range: TileRange, colorScheme: ColorScheme): void {
    const tilesByKey = new Map(this.store.getState().tiles.map((tile) => [tile.key, tile]));
    const tiles = listTileRects(range).map((rect) => {
      const key = [rect.x, rect.y, rect.width, colorScheme].join();
      return (
        tilesByKey.get(key) ??
        this.updateTile({ key, rect, colorScheme, elements: [], image: null })
      );
    });
    this.setTiles(tiles);
  }

  /** If strokes were only added on top, draws just those over the previous image. */
  private updateTile(tile: Tile): Tile {
    const { rect, colorScheme } = tile;
    const elements = this.editor
      .findStaticElements(rect)
      .filter((element) => !isStroke(element) || element.ink.tool === this.tool);
    const isAppendOnly = tile.elements.every((element, index) => element === elements[index]);
    const baseImage = isAppendOnly ? tile.image : null;
    const strokes = elements.slice(isAppendOnly ? tile.elements.length : 0).filter(isStroke);
    if (strokes.length === 0) return { ...tile, elements, image: baseImage };

    const surface = this.getSurface();
    const canvas = surface.getCanvas();
    const resolution = TILE_PIXEL_SIZE / rect.width;
    canvas.clear(TRANSPARENT_COLOR);
    if (baseImage) canvas.drawImage(baseImage, 0, 0);
    canvas.save();
    canvas.scale(resolution, resolution);
    canvas.translate(-rect.x, -rect.y);
    drawStrokes(this.library, canvas, strokes, elements.filter(isImage), colorScheme);
    canvas.restore();
    return { ...tile, elements, image: surface.makeImageSnapshot() };
  }

  /** A raster surface, because the UI thread cannot draw a texture from this thread's GPU context. */
  private getSurface(): SkSurface {
    this.surface ??= this.library.Skia.Surface.Make(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
    if (!this.surface) throw new Error(`Could not allocate a ${TILE_PIXEL_SIZE} px tile surface`);
    return this.surface;
  }

  private setTiles(tiles: Tile[]): void {
    const images = new Set(tiles.map(({ image }) => image));
    for (const { image } of this.store.getState().tiles) {
      if (image && !images.has(image)) setTimeout(() => image.dispose(), IMAGE_DISPOSAL_DELAY_MS);
    }
    this.store.setState({ tiles });
  }
}
