import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { DOCUMENT_READER_PAGE_HTML } from '@/generated/documentReaderPage';
import type { DocumentReader, ReaderPage } from '@/use-cases/document-reader/DocumentReader';

/** Loads the document reader page in `page` and connects it to `reader`, as the app's host does. */
export async function connectReaderPage(
  page: Page,
  reader: DocumentReader,
  html = DOCUMENT_READER_PAGE_HTML,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const readerPage: ReaderPage = {
    postMessage(data) {
      const expression = `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
      // As in a WebView, a message to a page that has closed is lost.
      void Promise.allSettled([session.send('Runtime.evaluate', { expression })]);
    },
    readResources: async () => readFileSync('src/generated/pdfResources.zip', 'base64'),
  };
  const firstMessage = new Promise((resolve) => session.once('Runtime.bindingCalled', resolve));
  session.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (name === 'postToApp') reader.receiveMessage(payload, readerPage);
  });
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'postToApp' });
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.postToApp }');
  await page.setContent(html);
  await firstMessage;
}
