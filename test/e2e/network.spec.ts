import { expect } from '@playwright/test';

import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { SAMPLE_LINK_URL } from '@dev/scenarios/sampleLink';

import { buildPdf } from '../support/buildBriefFiles';
import { dragThrough, openDrawing } from '../support/drawingPage';
import { getEditor, openNote } from '../support/notePage';
import { attachBrief } from '../support/planningActions';
import { pressButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';
import { getPrintedHtml, openShareSheet } from '../support/sharingSteps';

/** "/", "/_expo/static/js/web/index.js", "/assets/Inter.ttf" or "/vendor/sqlite3.wasm" */
const PREVIEW_PATH_PATTERN = /^\/(?:$|favicon\.ico$|(?:_expo|assets|vendor)\/)/;

/** Returns a live list of every other request from any frame or worker. None of them is sent. */
async function recordForeignRequests(context, previewUrl) {
  const urls = [];
  await context.route('**/*', (route, request) => {
    const { origin, pathname } = new URL(request.url());
    const isPreviewFile = origin === previewUrl && PREVIEW_PATH_PATTERN.test(pathname);
    if (isPreviewFile && request.method() === 'GET') return route.continue();
    urls.push(request.url());
    return route.abort();
  });
  await context.routeWebSocket(/./, (socket) => urls.push(socket.url()));
  return urls;
}

function listDownloadedUrls(page) {
  return page.evaluate(() => window.preview.services.downloads.requests.map(({ url }) => url));
}

async function writeNote(page, imageUrl) {
  await openNote(page, 'Microeconomics');
  const text = `Shared $x^2$ ![Plot](${imageUrl}) <img src="${imageUrl}"> [Source](${imageUrl})`;
  await page.evaluate((item) => window.preview.services.share.receiveShare([item]), {
    kind: 'text',
    text,
  });
  await getEditor(page).getByText('Shared').waitFor();
  await getEditor(page).evaluate((editor, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    editor.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, `<p><b>Pasted</b><img src="${imageUrl}"></p>`);
  await getEditor(page).getByText('Pasted').waitFor();
  await pressButtons(page, [/^Back$/]);
}

async function drawStroke(page) {
  await openDrawing(page);
  await dragThrough(page, '200,300 600,400');
  await pressButtons(page, [/^Back$/]);
}

async function exportNote(page) {
  await openShareSheet(page);
  await pressButtons(page, [/^PDF/]);
  await getPrintedHtml(page);
}

async function sendAndOpenLink(page) {
  await openShareSheet(page);
  await pressButtons(page, ['Send a link']);
  const link = await page.waitForFunction(() => window.preview.services.share.sentTexts[0]);
  await link.evaluate((url) => window.preview.services.linking.receiveUrl(url));
  await page.frameLocator('iframe:not([title="Note editor"])').getByText('Pasted').waitFor();
}

async function searchNotes(page) {
  await pressButtons(page, [/^Search$/]);
  await page.getByRole('textbox').fill('pasted');
  await page.getByText('Pasted', { exact: true }).waitFor();
}

async function planBrief(page) {
  await attachBrief(page, 'brief.pdf', buildPdf([ESSAY_BRIEF.split('\n')]));
  await page.getByText('Ready to plan').waitFor();
  await pressButtons(page, ['Find the parts', 'Plan 2 parts', /^Add \d+ steps/]);
}

async function exportBackup(page) {
  await page.getByRole('tab', { name: 'Exams' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButtons(page, ['Back up and restore', 'Export backup']);
  await page.waitForFunction(() => window.preview.services.share.sentFiles.length > 0);
}

test('a whole session requests only the preview’s own files', async ({
  page,
  context,
  openScenario,
  previewUrl,
}) => {
  test.slow();
  const foreignUrls = await recordForeignRequests(context, previewUrl);
  await openScenario('mid-term,plus');

  await writeNote(page, `${previewUrl}/remote.png`);
  for (const runFlow of [
    drawStroke,
    exportNote,
    sendAndOpenLink,
    searchNotes,
    planBrief,
    exportBackup,
  ]) {
    await test.step(runFlow.name, () => runFlow(page));
    expect(await listDownloadedUrls(page)).toEqual([]);
    await page.reload();
  }

  expect(foreignUrls).toEqual([]);
});

test('set-up from a calendar link requests only that link, once', async ({
  page,
  context,
  openScenario,
  previewUrl,
}) => {
  const foreignUrls = await recordForeignRequests(context, previewUrl);
  await openScenario('calendar-link-first-run');

  await pressButtons(page, ['Paste a link', /^Paste$/, 'Looks right']);
  await openNote(page, 'Microeconomics');

  expect([...foreignUrls, ...(await listDownloadedUrls(page))]).toEqual([SAMPLE_LINK_URL]);
});

test('a request for any other file is recorded', async ({
  page,
  context,
  openScenario,
  previewUrl,
}) => {
  const foreignUrls = await recordForeignRequests(context, previewUrl);
  await openScenario('first-run');

  await page.evaluate(() => Promise.allSettled([fetch('/remote.png')]).then(() => null));

  expect(foreignUrls).toEqual([`${previewUrl}/remote.png`]);
});
