import { expect } from '@playwright/test';

import { getEditor } from '../support/notePage';
import { test } from '../support/previewTest';

test.describe('with more results than one page', () => {
  test.beforeEach(async ({ openScenario, page }) => {
    await openScenario('dataset-text-notes');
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

test('opens a note at the match that its result showed', async ({ openScenario, page }) => {
  await openScenario('note-grouped-chart');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel(/^Search notes/).fill('s');

  await page.getByRole('button', { name: /^Cognition.*1 hour Spaced/ }).click();

  await expect(getEditor(page).locator('p:has(.find-match.is-active)')).toHaveText('Spaced');
});
