import { type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import {
  BriefExtractionError,
  type ExtractionProgress,
  MAX_BRIEF_PAGE_COUNT,
} from '@/domain/brief-analysis/briefFile';

import { formatPdfPages } from './formatPdfPages';
import type { PdfFragment } from './pdfLines';
import { MIN_VISIBLE_FONT_SIZE } from './textRuns';
import type { ByteSource } from '../bridge/appCalls';
import { loadDocument } from '../pdf/loadDocument';
import { readTextItems } from '../pdf/pageText';

/** A scan has no text, or only the scanning app's watermark. */
const MIN_TEXT_LENGTH = 40;

async function readFragments(page: PDFPageProxy): Promise<PdfFragment[]> {
  const viewport = page.getViewport({ scale: 1 });
  const fragments: PdfFragment[] = [];
  for (const item of await readTextItems(page)) {
    if (item.str.trim() === '') continue;
    const matrix: number[] = Util.transform(viewport.transform, item.transform);
    const [scaleX = 0, skewY = 0, , , left = 0, baseline = 0] = matrix;
    const isRotated = Math.abs(skewY) > Math.abs(scaleX) / 2;
    const isOffPage = left < 0 || left > viewport.width;
    if (isRotated || isOffPage || item.height < MIN_VISIBLE_FONT_SIZE) continue;
    fragments.push({
      text: item.str,
      fontName: item.fontName,
      fontSize: item.height,
      left,
      right: left + item.width,
      baseline,
    });
  }
  return fragments;
}

export async function extractPdfText(
  source: ByteSource,
  onProgress?: (progress: ExtractionProgress) => void,
): Promise<string> {
  const pdf = await loadDocument(source, MAX_BRIEF_PAGE_COUNT);
  try {
    const pageCount = pdf.numPages;
    const pages: PdfFragment[][] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      onProgress?.({ pageNumber, pageCount });
      pages.push(await readFragments(await pdf.getPage(pageNumber)));
    }
    const text = formatPdfPages(pages);
    if (text.length < MIN_TEXT_LENGTH) throw new BriefExtractionError('scanned');
    return text;
  } finally {
    await pdf.destroy();
  }
}
