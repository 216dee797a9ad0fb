import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('launch', [
  { name: 'database-error', scenario: 'launch-database-error' },
  { name: 'unexpected-error', scenario: 'launch-unexpected-error' },
  {
    name: 'progress',
    scenario: 'first-run',
    async prepare(page) {
      // `openScenario` waits for a button, and this screen has none.
      await page.goto(`${page.url()}&scenario=launch-progress`);
      await page.getByRole('progressbar').waitFor();
      await page.waitForFunction(() => !window.preview.services.appLifecycle.isSplashScreenVisible);
    },
  },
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

defineScreenStates('compact-header', [
  {
    name: 'list',
    scenario: 'todos',
    viewport: { width: 320, height: 568 },
    prepare: async (page) => {
      await page.getByRole('tab', { name: 'To-dos' }).click();
      await page.getByRole('heading', { name: 'To-dos' }).hover();
      await page.mouse.wheel(0, 200);
    },
  },
]);
