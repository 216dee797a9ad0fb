import type { ClipOp, SkCanvas, Skia, SkPath } from '@shopify/react-native-skia';

import { type Computation, forEachInSteps } from '@/domain/computation';
import type { PlacedImage, Stroke } from '@/domain/drawing/drawingElement';
import { getInkPaint } from '@/domain/drawing/ink';
import { getCompactPathData } from '@/domain/drawing/strokeOutline';
import type { ColorScheme } from '@/theme/colors';

/** In page units. It is well under a pixel at the maximum zoom. */
const PATH_SCALE = 0.005;

/** Skia is a parameter, because its headless build, which the benchmark uses, is another module. */
interface SkiaLibrary {
  Skia: typeof Skia;
  ClipOp: typeof ClipOp;
}

interface CachedPath {
  path: SkPath | null;
  /** The stroke's `ink.size` when `path` was computed. */
  inkSize: number;
}

/** Draws one surface's strokes and caches their paths, which take longer to compute than to draw. */
export class StrokePainter {
  /** By stroke id, because moving, resizing or recoloring a stroke keeps its shape. */
  private readonly paths = new Map<string, CachedPath>();

  constructor(readonly library: SkiaLibrary) {}

  hasPaths(strokes: readonly Stroke[]): boolean {
    return strokes.every(({ id }) => this.paths.has(id));
  }

  computePaths(strokes: readonly Stroke[]): Computation<void> {
    return forEachInSteps(strokes, (stroke) => this.getPath(stroke));
  }

  /** An image does not change in dark mode, so the ink over `images` keeps its light colors. */
  drawStrokes(
    canvas: SkCanvas,
    strokes: readonly Stroke[],
    images: readonly PlacedImage[],
    colorScheme: ColorScheme,
  ): void {
    if (colorScheme === 'light' || images.length === 0) {
      this.fillStrokes(canvas, strokes, colorScheme);
      return;
    }

    const builder = this.library.Skia.PathBuilder.Make();
    for (const { bounds } of images) builder.addRect(bounds);
    const imagePath = builder.detach();
    const regions = [
      [this.library.ClipOp.Difference, 'dark'],
      [this.library.ClipOp.Intersect, 'light'],
    ] as const;
    for (const [clipOperation, regionScheme] of regions) {
      canvas.save();
      canvas.clipPath(imagePath, clipOperation, false);
      this.fillStrokes(canvas, strokes, regionScheme);
      canvas.restore();
    }
  }

  private getPath(stroke: Stroke): CachedPath {
    const cachedPath = this.paths.get(stroke.id) ?? {
      path: this.library.Skia.Path.MakeFromSVGString(getCompactPathData(stroke, PATH_SCALE)),
      inkSize: stroke.ink.size,
    };
    this.paths.set(stroke.id, cachedPath);
    return cachedPath;
  }

  private fillStrokes(
    canvas: SkCanvas,
    strokes: readonly Stroke[],
    colorScheme: ColorScheme,
  ): void {
    const { library } = this;
    const paint = library.Skia.Paint();
    paint.setAntiAlias(true);
    for (const stroke of strokes) {
      const { path, inkSize } = this.getPath(stroke);
      if (!path) continue;
      const { color, opacity } = getInkPaint(stroke.ink, colorScheme);
      const scale = (PATH_SCALE * stroke.ink.size) / inkSize;
      paint.setColor(library.Skia.Color(color));
      paint.setAlphaf(opacity);
      canvas.save();
      canvas.translate(stroke.bounds.x, stroke.bounds.y);
      canvas.scale(scale, scale);
      canvas.drawPath(path, paint);
      canvas.restore();
    }
    paint.dispose();
  }
}
