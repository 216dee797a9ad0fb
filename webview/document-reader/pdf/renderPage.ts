import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Stroke } from '@/domain/drawing/drawingElement';
import { getInkBlendMode, getInkPaint } from '@/domain/drawing/ink';
import { getStrokePathData } from '@/domain/drawing/strokeOutline';
import type { PageImageSpec } from '@/domain/pdf/pageImages';

import { getFittedViewport } from './pageGeometry';

const JPEG_QUALITY = 0.92;
const COMPOSITE_OPERATIONS = { multiply: 'multiply', srcOver: 'source-over' } as const;

function drawStrokes(
  canvas: HTMLCanvasElement,
  { rect, resolution }: PageImageSpec,
  strokes: readonly Stroke[],
): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.setTransform(resolution, 0, 0, resolution, -rect.x * resolution, -rect.y * resolution);
  for (const stroke of strokes) {
    const { color, opacity } = getInkPaint(stroke.ink, 'light');
    context.fillStyle = color;
    context.globalAlpha = opacity;
    context.globalCompositeOperation =
      COMPOSITE_OPERATIONS[getInkBlendMode(stroke.ink.tool, 'light')];
    context.fill(new Path2D(getStrokePathData(stroke)));
  }
}

/** Returns a JPEG `data:` URL. */
export async function renderPage(
  pdf: PDFDocumentProxy,
  spec: PageImageSpec,
  strokes: readonly Stroke[] = [],
): Promise<string> {
  const { rect, resolution } = spec;
  const { pageIndex, contentRect } = spec.page;
  const page = await pdf.getPage(pageIndex + 1);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(rect.width * resolution));
  canvas.height = Math.max(1, Math.round(rect.height * resolution));
  const viewport = getFittedViewport(page, {
    x: (contentRect.x - rect.x) * resolution,
    y: (contentRect.y - rect.y) * resolution,
    width: contentRect.width * resolution,
  });
  try {
    // The default intent waits for animation frames, which a hidden page may never get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    drawStrokes(canvas, spec, strokes);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } finally {
    page.cleanup();
    // WebKit limits the total size of canvases and frees an unused one late.
    canvas.width = 0;
  }
}
