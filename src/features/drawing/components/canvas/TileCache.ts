import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import type { Computation } from '@/domain/computation';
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
import { runInTimeSlices } from '@/use-cases/runInTimeSlices';

import type { StrokePainter } from './StrokePainter';

const TRANSPARENT_COLOR = Float32Array.of(0, 0, 0, 0);

export interface Tile {
  key: string;
  rect: Rect;
  colorScheme: ColorScheme;
  /** What `image` was rendered from, in paint order. Null until the tile is rendered. */
  elements: DrawingElement[] | null;
  /** Null if the tile has no stroke. */
  image: SkImage | null;
}

/** Rasterizes one tool's finished strokes near the viewport, so that a frame's cost does not depend on them. */
export class TileCache {
  readonly store = createStore<{ tiles: Tile[] }>(() => ({ tiles: [] }));
  private surface: SkSurface | null = null;
  private isRendering = false;

  constructor(
    private readonly painter: StrokePainter,
    private readonly editor: DrawingEditor,
    private readonly tool: InkTool,
  ) {}

  /** Updates the tiles after each edit. Returns a function that stops and frees them. */
  subscribeToEditor(): () => void {
    const unsubscribe = this.editor.subscribeToInvalidation((elements) =>
      this.renderMatchingTiles(({ rect }) =>
        elements.some(({ bounds }) => areRectsOverlapping(bounds, rect)),
      ),
    );
    return () => {
      unsubscribe();
      this.setTiles([]);
    };
  }

  /** Renders a tile at once if its paths are cached, so zooming never flickers, and others in time slices. */
  async showRange(range: TileRange, colorScheme: ColorScheme): Promise<void> {
    const tilesByKey = new Map(this.store.getState().tiles.map((tile) => [tile.key, tile]));
    const tiles = listTileRects(range).map((rect) => {
      const key = [rect.x, rect.y, rect.width, colorScheme].join();
      const tile = tilesByKey.get(key) ?? { key, rect, colorScheme, elements: null, image: null };
      const canRender =
        !tile.elements && this.painter.hasPaths(this.findElements(tile).filter(isStroke));
      return canRender ? this.renderTile(tile) : tile;
    });
    this.setTiles(tiles);
    if (!this.isRendering) await runInTimeSlices(this.renderPendingTiles());
  }

  private *renderPendingTiles(): Computation<void> {
    const findPendingTile = (): Tile | undefined =>
      this.store.getState().tiles.find(({ elements }) => !elements);
    this.isRendering = true;
    try {
      for (let tile = findPendingTile(); tile; tile = findPendingTile()) {
        yield* this.painter.computePaths(this.findElements(tile).filter(isStroke));
        this.renderMatchingTiles((candidate) => candidate === tile);
      }
    } finally {
      this.isRendering = false;
    }
  }

  private renderMatchingTiles(isMatch: (tile: Tile) => boolean): void {
    const { tiles } = this.store.getState();
    this.setTiles(tiles.map((tile) => (isMatch(tile) ? this.renderTile(tile) : tile)));
  }

  private findElements({ rect }: Tile): DrawingElement[] {
    return this.editor
      .findStaticElements(rect)
      .filter((element) => !isStroke(element) || element.ink.tool === this.tool);
  }

  /** If strokes were only added on top, draws just those over the previous image. */
  private renderTile(tile: Tile): Tile {
    const { rect, colorScheme } = tile;
    const previousElements = tile.elements ?? [];
    const elements = this.findElements(tile);
    const isAppendOnly = previousElements.every((element, index) => element === elements[index]);
    const baseImage = isAppendOnly ? tile.image : null;
    const strokes = elements.slice(isAppendOnly ? previousElements.length : 0).filter(isStroke);
    if (strokes.length === 0) return { ...tile, elements, image: baseImage };

    const surface = this.getSurface();
    const canvas = surface.getCanvas();
    const resolution = TILE_PIXEL_SIZE / rect.width;
    canvas.clear(TRANSPARENT_COLOR);
    if (baseImage) canvas.drawImage(baseImage, 0, 0);
    canvas.save();
    canvas.scale(resolution, resolution);
    canvas.translate(-rect.x, -rect.y);
    this.painter.drawStrokes(canvas, strokes, elements.filter(isImage), colorScheme);
    canvas.restore();
    return { ...tile, elements, image: surface.makeImageSnapshot() };
  }

  /** A raster surface, because the UI thread cannot draw a texture from this thread's GPU context. */
  private getSurface(): SkSurface {
    this.surface ??= this.painter.library.Skia.Surface.Make(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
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
