import { expect } from '@playwright/test';

import { getEditor, getEditorFrame, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

test('reaches the last week of 1,500 to-dos with fewer than 100 rows mounted', async ({
  page,
  openScenario,
}) => {
  await openScenario('todos-1500');
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await page.getByRole('checkbox', { name: 'Worksheet 3', exact: true }).hover();
  const lastWeekRow = page.getByRole('button', { name: /^29 Nov/ });

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(lastWeekRow).toBeInViewport({ timeout: 300 });
  }).toPass();
  await lastWeekRow.click();

  await expect(page.getByText('Worksheet 1491')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test.describe('swiping a to-do to the left', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('todos');
    await page.getByRole('tab', { name: 'To-dos' }).click();
    const row = page.getByRole('button', { name: 'Read chapter 6' });
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();

    await page.mouse.move(x + width - 10, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 40, y + height / 2, { steps: 5 });
    await page.mouse.up();
    await page.getByText('To-do deleted').waitFor();
  });

  test('deletes it', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Read chapter 6' })).toHaveCount(0);
  });

  test('does not open its editor', async ({ page }) => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('does not save a to-do on the second tap of a double tap on Set date', async ({
  page,
  openScenario,
}) => {
  await openScenario('todos-empty');
  await pressExactButtons(page, 'New to-do');
  await page.getByLabel('To-do name').fill('Buy a lab coat');
  await pressExactButtons(page, /^Due/);

  await page.getByRole('button', { name: 'Set date' }).dblclick();

  await pressExactButtons(page, 'Add to-do');
  await expect(page.getByRole('checkbox', { name: 'Buy a lab coat' })).toHaveCount(1);
});

test('adds a to-do with the return key', async ({ page, openScenario }) => {
  await openScenario('todos-empty');
  await pressExactButtons(page, 'New to-do');
  await page.getByLabel('To-do name').pressSequentially('read ch 3 law204 tomorrow');
  await page.getByRole('button', { name: 'Due, Thu 4 Feb' }).waitFor();

  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('button', { name: 'Read ch 3, Contract Law · Reading, Tomorrow' }),
  ).toBeVisible();
});

test('ticks the checkbox in the open note when its to-do is ticked', async ({
  page,
  openScenario,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openScenario('todos-empty');
  await openNote(page, 'Cognition');
  await getEditor(page).pressSequentially('[ ] Read Baddeley');
  await pressExactButtons(page, 'Make a to-do', 'Add to-do');
  await getEditorFrame(page).getByText('Reading', { exact: true }).waitFor();
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await pressExactButtons(page, 'Open note');
  await getEditor(page).getByText('Read Baddeley').waitFor();

  await page.getByRole('checkbox', { name: 'Read Baddeley' }).click();

  await expect(getEditorFrame(page).getByRole('checkbox')).toBeChecked();
});
