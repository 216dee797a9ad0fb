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
  pdf: PDFDocumentProxy;
  requestCount: number;
}

/** By path, least recently used first. */
const documents = new Map<string, CachedDocument>();

/** Closes each document that has served its requests or would exceed the count once `path` is open. */
async function evictDocuments(path: string): Promise<void> {
  for (const [cachedPath, { pdf, requestCount }] of documents) {
    const isExcess = !documents.has(path) && documents.size >= MAX_DOCUMENT_COUNT;
    if (!isExcess && requestCount < MAX_REQUEST_COUNT) continue;
    documents.delete(cachedPath);
    await pdf.destroy();
  }
}

/** Call it once for each request. */
export async function getCachedDocument(file: ReaderFile): Promise<PDFDocumentProxy> {
  // Eviction is first, because pdf.js allocates the file's size for each open document.
  await evictDocuments(file.path);
  const entry = documents.get(file.path);
  const pdf = entry?.pdf ?? (await loadDocument(openFile(file), MAX_PDF_PAGE_COUNT));
  documents.delete(file.path);
  documents.set(file.path, { pdf, requestCount: (entry?.requestCount ?? 0) + 1 });
  return pdf;
}
