import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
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

test('keeps a long word of a result on one line at large text', async ({ openScenario, page }) => {
  const word = 'sternocleidomastoid';
  await openScenario('large-text,mid-term');
  await openNote(page, 'Cognition');
  await getEditor(page).pressSequentially(`The ${word}`);
  await pressExactButtons(page, 'Back', 'Search');

  await page.getByLabel('Search notes and to-dos').fill(word);

  const match = page.getByText(word, { exact: true });
  await expect.poll(() => match.evaluate((span) => span.getClientRects().length)).toBe(1);
});
