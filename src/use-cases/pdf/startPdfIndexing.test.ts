import { queryRows } from '@test/support/backupFixtures';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';
import { attachPdf, connectFakeReaderPage } from '@test/support/pdfFixtures';

import { startPdfIndexing } from './startPdfIndexing';
import { listDeletedItems, purgeDeletedItems } from '../deleted-items/deletedItems';
import { deleteNote } from '../notes/deleteNote';
import { searchPdfs } from '../search/searchPdfs';

const PAGE_TEXTS = [...Array(11).fill('Demand'), '• The ﬁrm’s Giffen goods', '細胞のDNA'];

let context;
let readerPage;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
  readerPage = connectFakeReaderPage(context);
  await attachPdf(context, PAGE_TEXTS);
  startPdfIndexing(context);
  await waitForIndexing();
});

afterEach(() => jest.useRealTimers());

const waitForIndexing = () => jest.advanceTimersByTimeAsync(10_000);

async function findPageIndexes(query, moduleId = null) {
  const results = await searchPdfs(context, { query, moduleId, limit: 3 });
  return results.map(({ pdfPage }) => pdfPage.pageIndex);
}

it('names the note, file and page of a PDF that was already stored', async () => {
  expect(await searchPdfs(context, { query: 'giff', moduleId: null })).toMatchObject([
    { ...ECONOMICS_KEY, pdfPage: { fileName: 'Slides.pdf', pageIndex: 11 }, matchText: 'Giff' },
  ]);
});

it('omits bullets from a snippet', async () => {
  const [{ snippet }] = await searchPdfs(context, { query: 'giffen', moduleId: null });

  expect(snippet[0].text).toBe('The ﬁrm’s ');
});

it.each([
  ["firm's", 11],
  ['細胞', 12],
])('finds %s', async (query, pageIndex) => {
  expect(await findPageIndexes(query)).toEqual([pageIndex]);
});

it('lists a later PDF first, in page order', async () => {
  await attachPdf(context, ['Offer', 'Demand', 'Demand'], LAW_KEY);

  await waitForIndexing();

  expect(await findPageIndexes('demand')).toEqual([1, 2, 0]);
});

it('applies the module filter', async () => {
  expect(await findPageIndexes('giffen', 'law')).toEqual([]);
});

it('omits a PDF that has left its note', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'No attachment');

  expect(await findPageIndexes('giffen')).toEqual([]);
});

it('removes a purged PDF from the index', async () => {
  await deleteNote(context, ECONOMICS_KEY);
  context.services.clock.advanceTime(48 * 60 * 60 * 1000);

  await purgeDeletedItems(context, await listDeletedItems(context));

  expect(await queryRows(context, `SELECT rowid FROM pdf_search('giffen')`)).toEqual([]);
});

it('reads a damaged PDF only once', async () => {
  readerPage.requests = [];
  await attachPdf(context, [], LAW_KEY);

  await waitForIndexing();

  expect(readerPage.requests).toHaveLength(1);
});

it('continues with the next PDF after the page’s process ends', async () => {
  readerPage.isSuspended = true;
  await attachPdf(context, ['Offer'], LAW_KEY);
  await attachPdf(context, ['Offer'], LAW_KEY);
  await waitForIndexing();
  readerPage.isSuspended = false;

  context.pdfReader.handleProcessTermination();
  await waitForIndexing();

  expect(await findPageIndexes('offer')).toEqual([0, 0]);
});
