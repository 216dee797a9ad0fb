import { listPdfStrokes } from '@/database/pdfStrokes';
import { loadPdf } from '@/use-cases/pdf/loadPdf';
import { seedAttachment } from '@dev/scenarios/seedPdf';

import { ECONOMICS_KEY } from './noteFixtures';

export const SQUARE_PAGE = { width: 400, height: 400 };
const HEADER = '%PDF-';

/**
 * Stands in for the document reader page, which Jest cannot run. It reads the files of `buildFakePdf`,
 * and its output is `outputText`. While `isSuspended`, it answers no request.
 */
export function connectFakeReaderPage({ pdfReader, services }) {
  const fakePage = { requests: [], isSuspended: false, outputText: 'output' };
  const sendEvent = (event) =>
    void Promise.resolve().then(() => pdfReader.receiveMessage(JSON.stringify(event), page));

  function getResponse({ type, file, startIndex, endIndex }) {
    if (type === 'reply') return { type: 'written' };
    if (type === 'renderPage' || type === 'writePdf') {
      return {
        type: 'call',
        callId: 0,
        call: { method: 'appendOutput', base64: btoa(fakePage.outputText) },
      };
    }
    const json = new TextDecoder().decode(services.fileStorage.getBytes(file.path));
    const texts = JSON.parse(json.slice(HEADER.length));
    if (texts.length === 0) return { type: 'failed', failure: 'damaged' };
    if (type === 'measurePages')
      return { type: 'measured', pageSizes: texts.map(() => SQUARE_PAGE) };
    return { type: 'pageTexts', texts: texts.slice(startIndex, endIndex) };
  }

  const page = {
    postMessage(json) {
      const message = JSON.parse(json);
      if (message.type !== 'reply') fakePage.requests.push(message);
      if (!fakePage.isSuspended) sendEvent(getResponse(message));
    },
  };
  pdfReader.store.subscribe(({ pageKey }) => pageKey && sendEvent({ type: 'ready' }));
  return Object.assign(fakePage, { sendEvent });
}

/** A PDF without `pageTexts` is damaged. */
export function buildFakePdf(pageTexts) {
  return HEADER + JSON.stringify(pageTexts);
}

export function attachPdf(context, pageTexts, noteKey = ECONOMICS_KEY) {
  const content = buildFakePdf(pageTexts);
  return seedAttachment(context, noteKey, { fileName: 'Slides.pdf', content });
}

export async function openPdfInk(context, assetId, noteKey = ECONOMICS_KEY) {
  const { layout } = await loadPdf(context, assetId);
  await context.noteSessions.open(noteKey);
  const session = context.noteSessions.store.getState().session.getPdfInkSession(assetId, layout);
  await session.load();
  return session.store.getState().editor;
}

export async function countStoredStrokes({ database }, assetId) {
  return (await listPdfStrokes(database, assetId)).length;
}
