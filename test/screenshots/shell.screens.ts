import { createSettingsSteps } from '../support/createSettingsSteps';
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
    prepare: createSettingsSteps(),
  },
]);

const openDeletedItems = createSettingsSteps('Recently deleted');

defineScreenStates('deleted-items', [
  { name: 'full', scenario: 'deleted-items', prepare: openDeletedItems },
  { name: 'empty', scenario: 'mid-term', prepare: openDeletedItems },
]);
