import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

test.describe('acceptance check 3: sharing text into the open note during a lecture', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('week-no-notes');
    await openNote(page, 'Microeconomics');
    await getEditor(page).pressSequentially('Typed');
    await page.evaluate(() =>
      window.preview.services.share.receiveShare([{ kind: 'text', text: '**Shared**' }]),
    );
    await page.getByText('Added to ECON201, Week 4').waitFor();
  });

  test('stores it once, after the unsaved text', async ({ page }) => {
    await pressExactButtons(page, 'Back');
    await openNote(page, 'Microeconomics');

    await expect(getEditor(page).locator('p')).toHaveText(['Typed', 'Shared']);
  });

  test('leaves the typed text when the share is moved', async ({ page }) => {
    await pressExactButtons(page, 'Move');
    await page.getByRole('radio', { name: 'Statistics' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Move' }).click();

    await expect(getEditor(page).locator('p')).toHaveText(['Typed']);
  });
});

test('files one of two waiting shares on a double tap', async ({ page, openScenario }) => {
  await openScenario('week-vacation');
  for (const text of ['First', 'Second']) {
    await page.evaluate((item) => window.preview.services.share.receiveShare([item]), {
      kind: 'text',
      text,
    });
    await page.getByText('Which module?').last().waitFor();
  }
  await page.getByText('1 of 2').last().waitFor();

  await page.getByRole('radio', { name: 'Statistics' }).last().dblclick({ delay: 50 });

  await expect(page.getByText('2 of 2').last()).toBeVisible();
});
