import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { ReaderFile } from '@/domain/bridge/readerMessages';
import { MAX_PDF_PAGE_COUNT } from '@/domain/pdf/PdfError';

import { loadDocument } from './loadDocument';
import { openFile } from '../bridge/appCalls';

/** The PDF that the student is reading, and the one that is being indexed. */
const MAX_DOCUMENT_COUNT = 2;
/** pdf.js keeps every byte and font that it has read until the document is closed. */
const MAX_REQUEST_COUNT = 40;

interface CachedDocument {
  path: string;
  pdf: PDFDocumentProxy;
  requestCount: number;
}

/** Most recently used first. */
let documents: CachedDocument[] = [];

/** Call it once for each request. It closes the documents that are too old or too used. */
export async function getCachedDocument(file: ReaderFile): Promise<PDFDocumentProxy> {
  const { path } = file;
  const entry = documents.find(
    (candidate) => candidate.path === path && candidate.requestCount < MAX_REQUEST_COUNT,
  ) ?? { path, pdf: await loadDocument(openFile(file), MAX_PDF_PAGE_COUNT), requestCount: 0 };
  entry.requestCount += 1;

  const previousDocuments = documents;
  const otherDocuments = documents.filter((candidate) => candidate.path !== path);
  documents = [entry, ...otherDocuments].slice(0, MAX_DOCUMENT_COUNT);
  for (const candidate of previousDocuments) {
    if (!documents.includes(candidate)) await candidate.pdf.destroy();
  }
  return entry.pdf;
}
