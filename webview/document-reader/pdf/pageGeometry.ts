import { range } from 'd3-array';
import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Rect, Size } from '@/domain/drawing/geometry';

/** Returns each page's size after its rotation and crop. */
export function measurePages(pdf: PDFDocumentProxy): Promise<Size[]> {
  return Promise.all(
    range(pdf.numPages).map(async (pageIndex) => {
      const { width, height } = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
      return { width, height };
    }),
  );
}

/** Returns a viewport in which `page` fills `rect`. Rendering, Find and export all align by it. */
export function getFittedViewport(page: PDFPageProxy, rect: Omit<Rect, 'height'>): PageViewport {
  const scale = rect.width / page.getViewport({ scale: 1 }).width;
  return page.getViewport({ scale, offsetX: rect.x, offsetY: rect.y });
}
