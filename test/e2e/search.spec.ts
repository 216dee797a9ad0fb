import { expect } from '@playwright/test';

import { test } from '../support/previewTest';

test.describe('with more results than one page', () => {
  test.beforeEach(async ({ openScenario, page }) => {
    await openScenario('dataset-one-term');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByLabel('Search notes and to-dos').fill('con');
  });

  test('loads the remaining results', async ({ page }) => {
    const moreButton = page.getByRole('button', { name: 'Show more notes' });

    await moreButton.click();

    await expect(moreButton).toBeHidden();
  });

  test('returns to the first result for a new query', async ({ page }) => {
    await page.getByRole('button', { name: 'Show more notes' }).scrollIntoViewIfNeeded();

    await page.getByLabel('Search notes and to-dos').fill('pre');

    await expect(page.getByRole('heading', { name: 'Notes', exact: true })).toBeInViewport();
  });
});
