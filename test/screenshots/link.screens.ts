import { defineScreenStates } from '../support/defineScreenStates';
import { pressButtons } from '../support/pressButtons';
import { getPrintedHtml, openShareSheet } from '../support/sharingSteps';

function waitForPreview(page) {
  return page.frameLocator('[title="Note preview"]').locator('.katex').first().waitFor();
}

async function openRecipientPage(page, { sharePageUrl }) {
  const url = await page.evaluate(() => window.preview.services.linking.consumedInitialUrl);
  await page.goto(`${sharePageUrl}/n${new URL(url).hash}`);
}

defineScreenStates('link', [
  { name: 'received', scenario: 'link-received', prepare: waitForPreview },
  { name: 'unknown-module', scenario: 'link-unknown-module', prepare: waitForPreview },
  {
    name: 'destination',
    scenario: 'link-unknown-module',
    prepare: (page) => page.getByRole('button', { name: 'BUS240' }).click(),
  },
  { name: 'before-setup', scenario: 'link-before-setup', prepare: waitForPreview },
  {
    name: 'damaged',
    scenario: 'link-damaged',
    prepare: (page) => page.getByText('can’t be opened').waitFor(),
  },
  { name: 'recipient-page', scenario: 'link-received', prepare: openRecipientPage },
  { name: 'recipient-page-damaged', scenario: 'link-damaged', prepare: openRecipientPage },
  {
    name: 'recipient-page-desktop',
    scenario: 'link-received',
    prepare: openRecipientPage,
    viewport: { width: 1280, height: 1100 },
  },
]);

defineScreenStates('share', [
  { name: 'note', scenario: 'mid-term', prepare: openShareSheet },
  {
    name: 'with-pictures',
    scenario: 'link-with-pictures',
    prepare: openShareSheet,
  },
  { name: 'too-long', scenario: 'link-too-long', prepare: openShareSheet },
  {
    name: 'preparing',
    scenario: 'mid-term',
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.services.printer.writePdf = () => new Promise(() => {});
      });
      await openShareSheet(page);
      await pressButtons(page, [/^PDF/]);
    },
  },
  {
    name: 'failed',
    scenario: 'mid-term',
    async prepare(page) {
      await page.evaluate(() => window.preview.services.printer.failures.inject('print'));
      await openShareSheet(page);
      await pressButtons(page, [/^PDF/]);
      await page.getByText('The file wasn’t sent').waitFor();
    },
  },
  {
    name: 'pdf-too-large',
    scenario: 'link-with-pictures',
    async prepare(page) {
      await openShareSheet(page);
      await page.evaluate(() => {
        window.preview.services.imageProcessor.createDataUrl = async () => 'A'.repeat(14_000_000);
      });
      await pressButtons(page, [/^PDF/]);
      await page.getByText('too large for one PDF').waitFor();
    },
  },
  {
    name: 'module',
    scenario: 'mid-term',
    prepare: (page) => pressButtons(page, ['All weeks of Microeconomics', 'Export module']),
  },
  {
    name: 'pdf-page',
    scenario: 'link-with-pictures',
    viewport: { width: 666, height: 1300 },
    async prepare(page) {
      await openShareSheet(page);
      await pressButtons(page, [/^PDF/]);
      const html = await getPrintedHtml(page);
      await page.goto('about:blank');
      await page.emulateMedia({ media: 'print' });
      await page.setContent(html);
    },
  },
]);
