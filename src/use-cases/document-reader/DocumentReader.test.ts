import { getFullPageSpec } from '@/domain/pdf/pageImages';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';
import { createNoteTestContext } from '@test/support/noteFixtures';
import { attachPdf, connectFakeReaderPage, SQUARE_PAGE } from '@test/support/pdfFixtures';

import { PageImageCache } from './PageImageCache';

const LAYOUT = createPdfLayout(Array(501).fill(SQUARE_PAGE));

let context;
let readerPage;
let asset;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
  readerPage = connectFakeReaderPage(context);
  asset = await attachPdf(context, ['Demand', 'Supply', 'Tax']);
});

afterEach(() => jest.useRealTimers());

/** Resolves to the page's text, or to the error. */
function readPage(startIndex, options) {
  const request = { type: 'readPageTexts', file: asset, startIndex, endIndex: startIndex + 1 };
  return context.pdfReader.runRequest(request, 'pageTexts', options).then(
    ({ texts }) => texts[0],
    (error) => error,
  );
}

const listRequestedPages = () => readerPage.requests.map(({ startIndex }) => startIndex);

describe('DocumentReader', () => {
  it('runs a waiting request of higher priority first', async () => {
    await Promise.all([readPage(0), readPage(1, { priority: 'idle' }), readPage(2)]);

    expect(listRequestedPages()).toEqual([0, 2, 1]);
  });

  it('never sends a request that is cancelled while it waits', async () => {
    const controller = new AbortController();
    const reads = [readPage(0), readPage(1, { signal: controller.signal })];

    controller.abort();
    await Promise.all(reads);

    expect(listRequestedPages()).toEqual([0]);
  });

  it('fails only the running request when the page’s process ends', async () => {
    readerPage.isSuspended = true;
    const reads = [readPage(0), readPage(1)];
    await jest.advanceTimersByTimeAsync(0);
    readerPage.isSuspended = false;

    context.pdfReader.handleProcessTermination();

    expect(await Promise.all(reads)).toMatchObject([{ failure: 'terminated' }, 'Supply']);
  });

  it('fails a request after a minute of silence', async () => {
    readerPage.isSuspended = true;
    const read = readPage(0);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await read).toMatchObject({ failure: 'timedOut' });
  });

  it('serves no file that a request has not named', async () => {
    readerPage.isSuspended = true;
    const read = readPage(0);
    const call = {
      method: 'readRanges',
      path: 'assets/other.pdf',
      ranges: [{ offset: 0, byteCount: 1 }],
    };

    readerPage.sendEvent({ type: 'call', callId: 0, call });

    expect(await read).toEqual(new Error('No request names call.path'));
  });

  it('unmounts an idle page', async () => {
    await readPage(0);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(context.pdfReader.store.getState().pageKey).toBeNull();
  });
});

describe('PageImageCache', () => {
  const loadImage = (pageIndex, cache = context.pageImageCache) =>
    cache.loadImage(asset, getFullPageSpec(LAYOUT[pageIndex], 1));
  const createNextLaunchCache = () =>
    new PageImageCache(context.services.fileStorage, context.pdfReader);

  it('renders a page once across launches', async () => {
    await loadImage(0);

    await loadImage(0, createNextLaunchCache());

    expect(readerPage.requests).toHaveLength(1);
  });

  it('renders a page again after the system deletes its file', async () => {
    await context.services.fileStorage.deleteFile(await loadImage(0));

    expect(await context.services.fileStorage.readText(await loadImage(0))).toBe('output');
  });

  it('deletes the least recently used file past 500', async () => {
    const paths = [];
    for (let pageIndex = 0; pageIndex < 500; pageIndex += 1) paths.push(await loadImage(pageIndex));
    await loadImage(0);

    await loadImage(500);

    expect(paths.filter((path) => !context.services.fileStorage.findBytes(path))).toEqual([
      paths[1],
    ]);
  });

  it('counts the files of earlier launches towards 64 MB', async () => {
    const { fileStorage } = context.services;
    await fileStorage.writeFile(await loadImage(0), new Uint8Array(64 * 1024 * 1024));

    const path = await loadImage(1, createNextLaunchCache());

    expect(await fileStorage.listFiles('cache')).toEqual([path]);
  });
});
