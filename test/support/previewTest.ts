import { test as base } from '@playwright/test';

import { serveDirectory } from '../../scripts/serveDirectory';

function defineServerFixture(directory) {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async function runServer({}, provide) {
    const server = await serveDirectory(directory);
    await provide(server.url);
    server.close();
  }
  return [runServer, { scope: 'worker' }];
}

/** Playwright's `test`, with the built preview and recipient page. An uncaught error fails the test. */
export const test = base.extend({
  previewUrl: defineServerFixture('dev/dist'),
  sharePageUrl: defineServerFixture('dist/share-page'),

  openScenario: async ({ page, previewUrl }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provide(async (scenarioName) => {
      await page.goto(`${previewUrl}/?panel=off&scenario=${scenarioName}`);
      await page.getByRole('button').first().waitFor();
    });

    if (pageErrors.length > 0) throw pageErrors[0];
  },
});
