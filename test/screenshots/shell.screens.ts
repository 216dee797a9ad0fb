import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('launch', [
  { name: 'database-error', scenario: 'launch-database-error' },
  { name: 'unexpected-error', scenario: 'launch-unexpected-error' },
  {
    name: 'splash',
    scenario: 'first-run',
    async prepare(page) {
      // A request that never completes keeps the app from launching.
      await page.route('**/vendor/*', () => {});
      await page.reload({ waitUntil: 'domcontentloaded' });
      await page.locator('img').waitFor({ state: 'attached' });
    },
  },
]);

defineScreenStates('settings', [
  {
    name: 'root',
    scenario: 'mid-term',
    prepare: (page) => page.getByRole('tab', { name: 'Settings' }).click(),
  },
]);

async function openDeletedItems(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
}

defineScreenStates('deleted-items', [
  { name: 'full', scenario: 'deleted-items', prepare: openDeletedItems },
  { name: 'empty', scenario: 'mid-term', prepare: openDeletedItems },
]);
