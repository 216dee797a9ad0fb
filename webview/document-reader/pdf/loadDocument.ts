import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker module makes pdf.js run it in this thread. The page has no URL to load it from.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { PdfError } from '@/domain/pdf/PdfError';

import { type ByteSource, loadResource } from '../bridge/appCalls';

/** Opening a PDF reads one chunk for each page's dictionary, so a small chunk saves time and memory. */
const RANGE_CHUNK_BYTE_COUNT = 2 * 1024;

class RangeTransport extends PDFDataRangeTransport {
  private isAborted = false;

  constructor(private readonly source: ByteSource) {
    super(source.length, null);
  }

  override requestDataRange(start: number, end: number): void {
    void Promise.resolve(this.source.slice(start, end)).then((bytes) => {
      if (!this.isAborted) this.onDataRange(start, bytes);
    });
  }

  override abort(): void {
    this.isAborted = true;
  }
}

class BinaryDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return loadResource(filename);
  }
}

/** False for a file that was truncated or padded. */
async function hasIntactEnd(source: ByteSource): Promise<boolean> {
  const start = Math.max(0, source.length - RANGE_CHUNK_BYTE_COUNT);
  return new TextDecoder().decode(await source.slice(start, source.length)).includes('startxref');
}

/** Reads only the bytes that each later call needs. pdf.js runs no script of a PDF without its viewer. */
export async function loadDocument(
  source: ByteSource,
  maxPageCount: number,
): Promise<PDFDocumentProxy> {
  // pdf.js searches backwards for `startxref` and restarts after each range, which is quadratic.
  const input = (await hasIntactEnd(source))
    ? { range: new RangeTransport(source) }
    : { data: await source.slice(0, source.length) };
  const loadingTask = getDocument({
    ...input,
    rangeChunkSize: RANGE_CHUNK_BYTE_COUNT,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    if (pdf.numPages < 1) throw new PdfError('damaged');
    if (pdf.numPages > maxPageCount) throw new PdfError('tooManyPages');
    return pdf;
  } catch (error) {
    await loadingTask.destroy();
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw needsPassword ? new PdfError('encrypted') : error;
  }
}
