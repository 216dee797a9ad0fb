import {
  getDocument,
  type PDFPageProxy,
  Util,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker module makes pdf.js run it in this thread. The page has no URL to load it from.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import {
  BriefExtractionError,
  type ExtractionProgress,
  MAX_BRIEF_PAGE_COUNT,
} from '@/domain/brief-analysis/briefFile';

import { formatPdfPages } from './formatPdfPages';
import type { PdfFragment } from './pdfLines';
import { MIN_VISIBLE_FONT_SIZE } from './textRuns';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** A scan has no text, or only the scanning app's watermark. */
const MIN_TEXT_LENGTH = 40;

async function readFragments(page: PDFPageProxy): Promise<PdfFragment[]> {
  const viewport = page.getViewport({ scale: 1 });
  const fragments: PdfFragment[] = [];
  // getTextContent() iterates a stream asynchronously, which Safari cannot do.
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if (!('str' in item) || item.str.trim() === '') continue;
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
  }
  return fragments;
}

export async function extractPdfText(
  bytes: Uint8Array,
  onProgress?: (progress: ExtractionProgress) => void,
): Promise<string> {
  const loadingTask = getDocument({
    data: bytes,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    const pageCount = pdf.numPages;
    if (pageCount > MAX_BRIEF_PAGE_COUNT) throw new BriefExtractionError('tooManyPages');

    const pages: PdfFragment[][] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      onProgress?.({ pageNumber, pageCount });
      pages.push(await readFragments(await pdf.getPage(pageNumber)));
    }
    const text = formatPdfPages(pages);
    if (text.length < MIN_TEXT_LENGTH) throw new BriefExtractionError('scanned');
    return text;
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw needsPassword ? new BriefExtractionError('encrypted', error) : error;
  } finally {
    await loadingTask.destroy();
  }
}
