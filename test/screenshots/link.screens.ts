import { defineScreenStates } from '../support/defineScreenStates';

function waitForPreview(page) {
  return page.frameLocator('[title="Note preview"]').locator('.chart svg').waitFor();
}

async function openRecipientPage(page, { sharePageUrl }) {
  const url = await page.evaluate(() => window.preview.services.linking.initialUrl);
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
