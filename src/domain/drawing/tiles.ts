import { PAGE_WIDTH, type Rect } from './geometry';

export const TILE_PIXEL_SIZE = 512;
/** A frame that is already scheduled may still draw a replaced image. */
export const IMAGE_DISPOSAL_DELAY_MS = 2000;

/** A block of square tiles. The end indexes are exclusive. */
export interface TileRange {
  /** Pixels per page unit. */
  resolution: number;
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

/** Rounds `zoom` up to a power of √2, so that a pinch renders tiles only a few times. */
export function getTileZoom(zoom: number): number {
  'worklet';
  const tolerance = 0.05;
  return Math.pow(2, Math.ceil(2 * Math.log2(zoom) - tolerance) / 2);
}

/** Returns the tiles that cover `visibleRect`, with one more row above and below for scrolling. */
export function getTileRange({ x, y, width, height }: Rect, resolution: number): TileRange {
  'worklet';
  const tileSize = TILE_PIXEL_SIZE / resolution;
  return {
    resolution,
    startColumn: Math.max(0, Math.floor(x / tileSize)),
    endColumn: Math.ceil(Math.min(x + width, PAGE_WIDTH) / tileSize),
    startRow: Math.max(0, Math.floor(y / tileSize) - 1),
    endRow: Math.ceil((y + height) / tileSize) + 1,
  };
}

export function getTileRangeRect(range: TileRange): Rect {
  const tileSize = TILE_PIXEL_SIZE / range.resolution;
  return {
    x: range.startColumn * tileSize,
    y: range.startRow * tileSize,
    width: (range.endColumn - range.startColumn) * tileSize,
    height: (range.endRow - range.startRow) * tileSize,
  };
}

export function listTileRects(range: TileRange): Rect[] {
  const tileSize = TILE_PIXEL_SIZE / range.resolution;
  const rects: Rect[] = [];
  for (let row = range.startRow; row < range.endRow; row += 1) {
    for (let column = range.startColumn; column < range.endColumn; column += 1) {
      rects.push({ x: column * tileSize, y: row * tileSize, width: tileSize, height: tileSize });
    }
  }
  return rects;
}
