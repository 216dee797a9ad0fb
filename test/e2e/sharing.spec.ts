import { expect } from '@playwright/test';

import { pressButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';
import { getPrintedHtml, openShareSheet } from '../support/sharingSteps';

function getSentFileNames(page) {
  return page.evaluate(() => window.preview.services.share.sentFiles.map((file) => file.fileName));
}

test('a link made in the app opens on the recipient page', async ({
  page,
  openScenario,
  sharePageUrl,
}) => {
  await openScenario('link-with-pictures');
  await page.evaluate(
    (url) => (window.preview.services.configuration.sharePageBaseUrl = url),
    sharePageUrl,
  );
  await openShareSheet(page);

  await pressButtons(page, ['Send a link']);
  const link = await page.waitForFunction(() => window.preview.services.share.sentTexts[0]);
  await page.goto(await link.jsonValue());

  await expect(page.getByRole('heading')).toHaveText(['Microeconomics', 'Seminar: pricing']);
});

test('the share sheet says what a link leaves out', async ({ page, openScenario }) => {
  await openScenario('link-with-pictures');

  await openShareSheet(page);

  await expect(page.getByText('It leaves out 1 picture and 1 PDF')).toBeVisible();
});

test('a note that is too long for a link is sent as a PDF', async ({ page, openScenario }) => {
  await openScenario('link-too-long');
  await openShareSheet(page);

  await pressButtons(page, ['Send a PDF instead']);

  await expect.poll(() => getSentFileNames(page)).toEqual(['ECON201 Spring, Week 4.pdf']);
});

test('the HTML of a PDF is complete without JavaScript', async ({
  page,
  openScenario,
  browser,
}) => {
  await openScenario('link-with-pictures');
  await openShareSheet(page);
  const printPage = await browser.newPage({ javaScriptEnabled: false });

  await pressButtons(page, [/^PDF/]);
  await printPage.setContent(await getPrintedHtml(page));

  await expect(printPage.locator('.chart svg')).toContainText('Coffee, Tea');
  await expect(printPage.locator('.katex').first()).toHaveCSS('font-family', /KaTeX/);
  await expect(printPage.locator('.image img')).toHaveJSProperty('naturalWidth', 1200);
  await printPage.close();
});

test('an export can be repeated after it fails', async ({ page, openScenario }) => {
  await openScenario('mid-term');
  await page.evaluate(() =>
    window.preview.services.share.failures.inject('send', { failureCount: 1 }),
  );
  await pressButtons(page, ['All weeks of Microeconomics', 'Export module', 'Markdown']);
  await page.getByText('The file wasn’t sent').waitFor();

  await pressButtons(page, ['Markdown']);

  await expect.poll(() => getSentFileNames(page)).toEqual(['ECON201 notes.zip']);
});

test('a link received before set-up is offered again after it', async ({ page, openScenario }) => {
  await openScenario('link-before-setup');

  await pressButtons(page, [
    'Set up to keep this note',
    'Connect my timetable',
    'Continue',
    'Looks right',
  ]);

  await expect(page.getByRole('button', { name: 'Add to my note' })).toBeVisible();
});

test('an added note opens in the editor after the recipient’s own text', async ({
  page,
  openScenario,
}) => {
  await openScenario('link-received');

  await pressButtons(page, ['Add to my note']);

  const editor = page.frameLocator('iframe:not([title="Note preview"])').locator('.note');
  await expect(editor).toContainText(/Key ideas.*Seminar: pricing/s);
});
