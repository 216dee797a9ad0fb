import { test as base, expect } from '@playwright/test';

import { PdfError } from '@/domain/pdf/PdfError';
import { DocumentReader } from '@/use-cases/document-reader/DocumentReader';
import { FakeFileStorage } from '@dev/fakes/FakeFileStorage';

import { connectReaderPage } from './connectReaderPage';

/** Playwright's `test`, with the app's `DocumentReader` over the real page. A request fails the test. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  fileStorage: ({}, provide) =>
    provide(new FakeFileStorage({ createId: () => crypto.randomUUID() }, { platform: 'ios' })),

  storeFile: ({ fileStorage }, provide) =>
    provide((content) => fileStorage.addPickedFile({ fileName: 'input', content })),

  reader: async ({ page, fileStorage }, provide) => {
    const reader = new DocumentReader(fileStorage, (failure) => new PdfError(failure));
    await connectReaderPage(page, reader);

    await provide(reader);

    reader.cancelAllRequests();
    expect(await page.pageErrors()).toEqual([]);
    expect(await page.requests()).toEqual([]);
  },
});
