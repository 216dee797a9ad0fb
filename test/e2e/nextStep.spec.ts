import { expect } from '@playwright/test';

import { openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

test.describe('the pinned next step on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('plan-accepted,plus');
    await pressExactButtons(page, 'Pin next step');
    await openNote(page, 'Microeconomics');
    await page.getByRole('tab', { name: 'Exams' }).click();
  });

  test('completes the step with Done', async ({ page }) => {
    await pressExactButtons(page, 'Done');

    await expect(page.getByText(/^2 of \d+ done$/)).toBeVisible();
  });

  test('shows the first substep after Make it smaller', async ({ page }) => {
    await pressExactButtons(page, 'Make it smaller');

    await expect(page.getByText('First move:')).toBeVisible();
  });

  test('leaves the other tabs when unpinned', async ({ page }) => {
    await pressExactButtons(page, 'Unpin next step');

    await expect(page.getByRole('button', { name: 'Make it smaller' })).toHaveCount(0);
  });
});
