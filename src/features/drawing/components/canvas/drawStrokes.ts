import type { ClipOp, SkCanvas, Skia } from '@shopify/react-native-skia';

import type { PlacedImage, Stroke } from '@/domain/drawing/drawingElement';
import { getInkPaint } from '@/domain/drawing/ink';
import { getStrokePathData } from '@/domain/drawing/strokeOutline';
import type { ColorScheme } from '@/theme/colors';

/** Skia is a parameter, because its headless build, which the benchmark uses, is another module. */
export interface SkiaLibrary {
  Skia: typeof Skia;
  ClipOp: typeof ClipOp;
}

const pathDataCache = new WeakMap<Stroke, string>();

function getCachedPathData(stroke: Stroke): string {
  const pathData = pathDataCache.get(stroke) ?? getStrokePathData(stroke);
  pathDataCache.set(stroke, pathData);
  return pathData;
}

function fillStrokes(
  library: SkiaLibrary,
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  colorScheme: ColorScheme,
): void {
  const paint = library.Skia.Paint();
  paint.setAntiAlias(true);
  for (const stroke of strokes) {
    const path = library.Skia.Path.MakeFromSVGString(getCachedPathData(stroke));
    if (!path) continue;
    const { color, opacity } = getInkPaint(stroke.ink, colorScheme);
    paint.setColor(library.Skia.Color(color));
    paint.setAlphaf(opacity);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

/** An image does not change in dark mode, so the ink over `images` keeps its light colors. */
export function drawStrokes(
  library: SkiaLibrary,
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  images: readonly PlacedImage[],
  colorScheme: ColorScheme,
): void {
  if (colorScheme === 'light' || images.length === 0) {
    fillStrokes(library, canvas, strokes, colorScheme);
    return;
  }

  const builder = library.Skia.PathBuilder.Make();
  for (const { bounds } of images) builder.addRect(bounds);
  const imagePath = builder.detach();
  const regions = [
    [library.ClipOp.Difference, 'dark'],
    [library.ClipOp.Intersect, 'light'],
  ] as const;
  for (const [clipOperation, regionScheme] of regions) {
    canvas.save();
    canvas.clipPath(imagePath, clipOperation, false);
    fillStrokes(library, canvas, strokes, regionScheme);
    canvas.restore();
  }
}
