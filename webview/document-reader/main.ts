import { range } from 'd3-array';

import type { ReaderMessage, ReaderRequest, ReaderResult } from '@/domain/bridge/readerMessages';
import { BriefExtractionError } from '@/domain/brief-analysis/briefFile';
import { PdfError } from '@/domain/pdf/PdfError';

import { openFile, postEvent, receiveReply, writeDataUrlOutput } from './bridge/appCalls';
import { getCachedDocument } from './pdf/documentCache';
import { measurePages } from './pdf/pageGeometry';
import { locateText, readPageText } from './pdf/pageText';
import { renderPage } from './pdf/renderPage';

// The dynamic imports keep mammoth and pdf-lib from being evaluated before a PDF's first page.
async function runRequest(request: ReaderRequest): Promise<ReaderResult> {
  if (request.type === 'extractBrief') {
    const { extractBriefText } = await import('./brief/extractBriefText');
    const text = await extractBriefText(openFile(request.file), (progress) =>
      postEvent({ type: 'progress', ...progress }),
    );
    return { type: 'extracted', text };
  }
  if (request.type === 'writePdf') {
    const { writePdf } = await import('./pdf/writePdf');
    await writePdf(request);
    return { type: 'written' };
  }

  const pdf = await getCachedDocument(request.file);
  switch (request.type) {
    case 'measurePages':
      return { type: 'measured', pageSizes: await measurePages(pdf) };
    case 'readPageTexts': {
      const pageIndexes = range(request.startIndex, request.endIndex);
      const texts = await Promise.all(pageIndexes.map((index) => readPageText(pdf, index)));
      return { type: 'pageTexts', texts };
    }
    case 'locateText':
      return { type: 'located', rectsByRange: await locateText(pdf, request.page, request.ranges) };
    case 'renderPage':
      await writeDataUrlOutput(await renderPage(pdf, request.spec, request.strokes));
      return { type: 'written' };
  }
}

function postFailure(error: unknown): void {
  const hasFailure = error instanceof BriefExtractionError || error instanceof PdfError;
  postEvent({ type: 'failed', failure: hasFailure ? error.failure : 'damaged' });
}

window.addEventListener('message', ({ data, source }: MessageEvent<string>) => {
  // mammoth's setImmediate polyfill posts messages to this window.
  if (source === window) return;
  const message: ReaderMessage = JSON.parse(data);
  if (message.type === 'reply') receiveReply(message.callId, message.base64);
  else runRequest(message).then(postEvent, postFailure);
});

postEvent({ type: 'ready' });
