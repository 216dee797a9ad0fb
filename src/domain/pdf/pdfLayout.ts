// Stored ink is in the page units of this layout, so changing a length here would misalign it.
import { bisector } from 'd3-array';

import { clampNumber, PAGE_WIDTH, type Rect, type Size } from '../drawing/geometry';

const SIDE_PADDING = 8;
const MAX_CONTENT_WIDTH = 496;
const MAX_CONTENT_HEIGHT = 1240;
const PAGE_GAP = 12;

/** At this zoom the PDF's own pages fill the width, and their margins are off screen. */
export const CONTENT_FIT_ZOOM = PAGE_WIDTH / (MAX_CONTENT_WIDTH + 2 * SIDE_PADDING);

/** The toolbar can cover the rest of the viewport's height. */
const UNCOVERED_FRACTION = 0.7;

export interface PageLayout {
  pageIndex: number;
  /** Where the PDF's page is drawn, after its rotation and crop. */
  contentRect: Rect;
  /** `contentRect` with the margin to its right. */
  sheetRect: Rect;
}

/** A PDF's pages, stacked on one ink surface. */
export type PdfLayout = readonly PageLayout[];

export function createPdfLayout(pageSizes: readonly Size[]): PdfLayout {
  let y = PAGE_GAP / 2;
  return pageSizes.map(({ width, height }, pageIndex) => {
    const scale = Math.min(MAX_CONTENT_WIDTH / width, MAX_CONTENT_HEIGHT / height);
    const contentRect = { x: SIDE_PADDING, y, width: width * scale, height: height * scale };
    const sheetRect = { ...contentRect, width: PAGE_WIDTH - 2 * SIDE_PADDING };
    y += contentRect.height + PAGE_GAP;
    return { pageIndex, contentRect, sheetRect };
  });
}

/** Returns the nearest page if `pageIndex` is out of range. */
export function getPage(layout: PdfLayout, pageIndex: number): PageLayout {
  const page = layout[clampNumber(pageIndex, 0, layout.length - 1)];
  if (!page) throw new Error('layout must have at least one page');
  return page;
}

/** Each page owns half of the gap above it and half of the gap below it. */
export function getPageTop({ contentRect }: PageLayout): number {
  return contentRect.y - PAGE_GAP / 2;
}

export function findPageAtY(layout: PdfLayout, y: number): PageLayout {
  return getPage(layout, bisector(getPageTop).right(layout, y) - 1);
}

export function listPagesInRect(layout: PdfLayout, { y, height }: Rect): PdfLayout {
  const endIndex = findPageAtY(layout, y + height).pageIndex + 1;
  return layout.slice(findPageAtY(layout, y).pageIndex, endIndex);
}

/** Returns the top page of the viewport, or the next one once most of it has scrolled away. */
export function findCurrentPage(layout: PdfLayout, { y, height }: Rect): PageLayout {
  const pageHeight = findPageAtY(layout, y).contentRect.height;
  return findPageAtY(layout, y + Math.min(height, pageHeight) / 2);
}

/** A reading position is a page index plus the fraction of that page which is above `y`. */
export function getReadingPosition(layout: PdfLayout, y: number): number {
  const page = findPageAtY(layout, y);
  return page.pageIndex + (y - getPageTop(page)) / (page.contentRect.height + PAGE_GAP);
}

export function getReadingPositionY(layout: PdfLayout, position: number): number {
  const page = getPage(layout, Math.floor(position));
  return getPageTop(page) + (position % 1) * (page.contentRect.height + PAGE_GAP);
}

/** Returns the scroll offset that shows `rect`, from the top of its page if both fit. */
export function getRevealOffset(
  layout: PdfLayout,
  rect: Rect,
  { width, height }: Size,
): { x: number; y: number } {
  const pageTop = getPageTop(findPageAtY(layout, rect.y));
  const isNearLeft = rect.x + rect.width < width;
  const isNearTop = rect.y + rect.height < pageTop + height * UNCOVERED_FRACTION;
  return {
    x: isNearLeft ? 0 : rect.x + (rect.width - width) / 2,
    y: isNearTop ? pageTop : rect.y - height / 3,
  };
}
