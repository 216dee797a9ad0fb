import { sort } from 'd3-array';

import { listPagesInRect, type PageLayout, type PdfLayout } from './pdfLayout';
import { areRectsOverlapping, getIntersection, type Rect } from '../drawing/geometry';
import { getTileRangeRect, type TileRange } from '../drawing/tiles';

// Each resolution is in pixels per page unit.
export const THUMBNAIL_RESOLUTION = 0.7;
/** Sharp on a phone or a tablet until the student zooms in. */
export const FULL_PAGE_RESOLUTION = 3;
/** A full page that is enlarged by less than this still looks sharp. */
const MAX_ENLARGEMENT = 1.15;

/** The part of a page to render. */
export interface PageImageSpec {
  page: PageLayout;
  rect: Rect;
  resolution: number;
}

export function getFullPageSpec(page: PageLayout, resolution: number): PageImageSpec {
  return { page, rect: page.contentRect, resolution };
}

/** Identifies an image among those of one PDF. It is safe in a file name. */
export function getPageImageKey({ page, rect, resolution }: PageImageSpec): string {
  const pixelLengths = [rect.x, rect.y, rect.width, rect.height, page.contentRect.width].map(
    (length) => Math.round(length * resolution),
  );
  return [page.pageIndex, ...pixelLengths].join('-');
}

/** Returns a sharper image of the part of each page in `range`, if the zoom needs more pixels. */
function listDetailSpecs(pages: PdfLayout, range: TileRange): PageImageSpec[] {
  const { resolution } = range;
  if (resolution <= FULL_PAGE_RESOLUTION * MAX_ENLARGEMENT) return [];
  const rangeRect = getTileRangeRect(range);
  return pages
    .filter(({ contentRect }) => areRectsOverlapping(contentRect, rangeRect))
    .map((page) => ({ page, rect: getIntersection(page.contentRect, rangeRect), resolution }));
}

/** Returns the images that `range` needs, with those before `currentPageIndex` last. */
export function listPageImageSpecs(
  layout: PdfLayout,
  range: TileRange,
  currentPageIndex: number,
): PageImageSpec[] {
  const pages = listPagesInRect(layout, getTileRangeRect(range));
  const fullPageSpecs = pages.map((page) => getFullPageSpec(page, FULL_PAGE_RESOLUTION));
  const specs = [...fullPageSpecs, ...listDetailSpecs(pages, range)];
  return sort(specs, ({ page }) => page.pageIndex < currentPageIndex);
}
