import { expect } from '@playwright/test';

import { getEditorFrame } from '../support/notePage';
import { pressButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

test('returns to the same flashcard after rewording it in its note', async ({
  page,
  openScenario,
}) => {
  await openScenario('flashcards');
  await pressButtons(page, [/^Review \d+ cards/, 'Show answer', 'Open in note']);

  await getEditorFrame(page).getByText('Chappell v Nestlé').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' 1960');
  await pressButtons(page, [/^(Back|Close note)$/]);

  const flashcard = page.frameLocator('iframe[title="Flashcard"]');
  await expect(flashcard.getByRole('mark')).toHaveText('Chappell v Nestlé 1960');
});

test('shows the answer at large text on a phone in landscape', async ({ page, openScenario }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openScenario('large-text,flashcards');

  await pressButtons(page, [/^Review \d+ cards/, 'Show answer']);

  const answer = page.frameLocator('iframe[title="Flashcard"]').getByRole('mark');
  await expect(answer).toBeInViewport({ ratio: 0.5 });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  const getHistoryButton = (page) => page.getByRole('button', { name: 'History' });

  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('flashcards');
    await getHistoryButton(page).waitFor();
    await pressButtons(page, [/^Review \d+ cards/]);
  });

  test('a review closes the note beside This Week', async ({ page }) => {
    await expect(getHistoryButton(page)).toBeHidden();
  });

  test('rating a flashcard closes its note', async ({ page }) => {
    await pressButtons(page, ['Show answer', 'Open in note']);
    await getHistoryButton(page).waitFor();

    await pressButtons(page, [/^Good/]);

    await expect(getHistoryButton(page)).toBeHidden();
  });
});
