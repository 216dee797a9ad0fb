import { least, max, range } from 'd3-array';

import type { Computation } from '../computation';
import type { DrawingElement } from './drawingElement';
import type { Rect } from './geometry';

export const EXPORT_MARGIN = 16;
/** At the full printable width, this height fits both A4 and US Letter. */
const MAX_PAGE_HEIGHT = 900;
/** An element up to this height, such as a letter, is never split between pages. */
const MAX_GLYPH_HEIGHT = 120;
const BREAK_SEARCH_STEP = 4;

/** Consecutive pages overlap where their lines of writing do. */
export interface DrawingPage {
  top: number;
  bottom: number;
  elements: readonly DrawingElement[];
}

function getBottom({ y, height }: Rect): number {
  return Math.ceil(y + height);
}

function isGlyph({ bounds }: DrawingElement): boolean {
  return bounds.height <= MAX_GLYPH_HEIGHT;
}

/** Returns the last y up to `maxY` that crosses none of `sortedElements`. */
function findGap(sortedElements: readonly DrawingElement[], maxY: number): number | undefined {
  let gapY: number | undefined;
  let bottom = -Infinity;
  for (const [index, { bounds }] of sortedElements.entries()) {
    bottom = Math.max(bottom, getBottom(bounds));
    if (bottom > maxY) break;
    if (bottom <= (sortedElements[index + 1]?.bounds.y ?? Infinity)) gapY = bottom;
  }
  return gapY;
}

/** Returns the y near `maxY` that crosses the fewest glyphs, with room for those centered above it. */
function findLineBoundary(glyphs: readonly DrawingElement[], maxY: number): number {
  const endY = maxY - MAX_GLYPH_HEIGHT / 2;
  const startY = endY - MAX_GLYPH_HEIGHT;
  const nearGlyphs = glyphs.filter(({ bounds }) => bounds.y < maxY && getBottom(bounds) > startY);
  const countCrossings = (y: number): number =>
    nearGlyphs.filter(({ bounds }) => bounds.y < y && getBottom(bounds) > y).length;
  if (countCrossings(maxY) === 0) return maxY;
  return least(range(endY, startY, -BREAK_SEARCH_STEP), countCrossings) ?? endY;
}

/** Splits a drawing into printed pages, between lines of writing where possible. */
export function* paginateDrawing(elements: readonly DrawingElement[]): Computation<DrawingPage[]> {
  const pages: DrawingPage[] = [];
  let remainingElements = [...elements].sort((first, second) => first.bounds.y - second.bounds.y);
  let breakY = 0;
  const isCenterAboveBreak = ({ bounds }: DrawingElement): boolean =>
    bounds.y + bounds.height / 2 <= breakY;

  while (remainingElements[0]) {
    yield;
    const glyphs = remainingElements.filter(isGlyph);
    const contentTop = Math.max(breakY, Math.floor(remainingElements[0].bounds.y) - EXPORT_MARGIN);
    const top = Math.min(contentTop, Math.floor(glyphs[0]?.bounds.y ?? Infinity));
    const maxY = top + MAX_PAGE_HEIGHT;
    breakY = findGap(remainingElements, maxY) ?? findLineBoundary(glyphs, maxY);

    const pageGlyphs = glyphs.filter(isCenterAboveBreak);
    const tallElements = remainingElements.filter(
      (element) => element.bounds.y < breakY && !isGlyph(element),
    );
    const bottom = Math.max(breakY, max(pageGlyphs, ({ bounds }) => getBottom(bounds)) ?? breakY);
    pages.push({ top, bottom, elements: [...pageGlyphs, ...tallElements] });
    remainingElements = remainingElements.filter((element) =>
      isGlyph(element) ? !isCenterAboveBreak(element) : getBottom(element.bounds) > breakY,
    );
  }
  return pages;
}
