import {
  findPageAtY,
  getPageTop,
  listPagesInRect,
  type PageLayout,
  type PdfLayout,
} from './pdfLayout';
import { groupByKey } from '../collections';
import { sortByPaintOrder, type Stroke } from '../drawing/drawingElement';
import { clampNumber, getBoundingRect, type Point, type Rect } from '../drawing/geometry';

export interface PageInk {
  page: PageLayout;
  /** In paint order. */
  strokes: Stroke[];
  /** The page, enlarged to hold its ink. */
  exportRect: Rect;
}

export function getStrokePageIndex(layout: PdfLayout, { bounds }: Stroke): number {
  return findPageAtY(layout, bounds.y + bounds.height / 2).pageIndex;
}

export function isMarginUsed({ contentRect }: PageLayout, strokes: readonly Stroke[]): boolean {
  const marginX = contentRect.x + contentRect.width;
  return strokes.some(
    ({ bounds, points }) => bounds.x + bounds.width > marginX && points.some(([x]) => x > marginX),
  );
}

function getExportRect(layout: PdfLayout, page: PageLayout, strokes: readonly Stroke[]): Rect {
  const { x, y, width, height } = page.contentRect;
  const nextPage = layout[page.pageIndex + 1];
  const maxY = nextPage ? getPageTop(nextPage) : Infinity;
  const points = strokes
    .flatMap((stroke) => stroke.points)
    .map(([pointX, pointY]): Point => [pointX, clampNumber(pointY, getPageTop(page), maxY)]);
  const right = x + (isMarginUsed(page, strokes) ? page.sheetRect.width : width);
  return getBoundingRect([[x, y], [right, y + height], ...points]);
}

/** A stroke that crosses from one page to the next belongs to both. */
export function groupInkByPage(layout: PdfLayout, allStrokes: readonly Stroke[]): PageInk[] {
  const entries = sortByPaintOrder(allStrokes).flatMap((stroke) =>
    listPagesInRect(layout, getBoundingRect(stroke.points)).map((page) => ({ page, stroke })),
  );
  return [...groupByKey(entries, ({ page }) => page)].map(([page, pageEntries]) => {
    const strokes = pageEntries.map(({ stroke }) => stroke);
    return { page, strokes, exportRect: getExportRect(layout, page, strokes) };
  });
}
