import { type PDFDocumentProxy, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getBoundingRect, getPolarPoint, type Rect } from '@/domain/drawing/geometry';
import type { PageLayout } from '@/domain/pdf/pdfLayout';
import type { TextRange } from '@/domain/search/searchText';

import { getFittedViewport } from './pageGeometry';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }> & { fontFamily: string };

// A highlight's extent from the baseline, as fractions of the font size.
const ASCENT = 0.92;
const DESCENT = 0.26;
/** A dense page has about a tenth of this. */
const MAX_PAGE_TEXT_LENGTH = 100_000;

export async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const items: TextItem[] = [];
  const styles: TextContent['styles'] = {};
  // getTextContent() iterates a stream asynchronously, which Safari cannot do.
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    Object.assign(styles, chunk.value.styles);
    for (const item of chunk.value.items) {
      if (!('str' in item)) continue;
      items.push({ ...item, fontFamily: styles[item.fontName]?.fontFamily ?? 'sans-serif' });
    }
  }
  return items;
}

/** SQLite ends a string at a null character, which a font without a Unicode map can produce. */
function getItemText({ str, hasEOL }: TextItem): string {
  return str.replaceAll('\0', ' ') + (hasEOL ? '\n' : '');
}

/** Returns no text for a damaged page, so that the other pages can still be searched. */
export async function readPageText(pdf: PDFDocumentProxy, pageIndex: number): Promise<string> {
  const items = await readTextItems(await pdf.getPage(pageIndex + 1)).catch(() => []);
  return items.map(getItemText).join('').slice(0, MAX_PAGE_TEXT_LENGTH);
}

/** pdf.js gives only a whole item's width, so a similar font estimates the position of `offset`. */
function getWidthFraction(
  context: CanvasRenderingContext2D,
  item: TextItem,
  offset: number,
): number {
  context.font = `100px ${item.fontFamily}`;
  const prefixWidth = context.measureText(item.str.slice(0, Math.max(0, offset))).width;
  const fraction = prefixWidth / (context.measureText(item.str).width || 1);
  return item.dir === 'rtl' ? 1 - fraction : fraction;
}

/** Returns the rectangles, in page units, of each range of the text from `readPageText`. */
export async function locateText(
  pdf: PDFDocumentProxy,
  { pageIndex, contentRect }: PageLayout,
  ranges: readonly TextRange[],
): Promise<Rect[][]> {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = getFittedViewport(page, contentRect);
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');

  const getItemRect = (item: TextItem, offsets: number[]): Rect => {
    const matrix: number[] = Util.transform(viewport.transform, item.transform);
    const [scaleX = 0, skewY = 0, skewX = 0, scaleY = 0, x = 0, y = 0] = matrix;
    const width = item.width * viewport.scale * page.userUnit;
    const corners = offsets.flatMap((offset) => {
      const distance = width * getWidthFraction(context, item, offset);
      const [baseX, baseY] = getPolarPoint([x, y], Math.atan2(skewY, scaleX), distance);
      return [ASCENT, -DESCENT].map((extent): [number, number] => [
        baseX + skewX * extent,
        baseY + scaleY * extent,
      ]);
    });
    return getBoundingRect(corners);
  };

  let textLength = 0;
  const entries = (await readTextItems(page)).map((item) => {
    const offset = textLength;
    textLength += getItemText(item).length;
    return { item, offset };
  });
  return ranges.map(({ start, end }) =>
    entries
      .filter(({ item, offset }) => item.str && offset < end && offset + item.str.length > start)
      .map(({ item, offset }) => getItemRect(item, [start - offset, end - offset])),
  );
}
