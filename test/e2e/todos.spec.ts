import { expect } from '@playwright/test';

import { test } from '../support/previewTest';

test('reaches the end of 1,500 to-dos with fewer than 100 rows mounted', async ({ page, openScenario }) => {
  await openScenario('todos-1500');
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await page.getByRole('checkbox', { name: 'Worksheet 3', exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Worksheet 1500')).toBeInViewport({ timeout: 300 });
  }).toPass();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test('deletes a to-do with a swipe', async ({ page, openScenario }) => {
  await openScenario('todos');
  await page.getByRole('tab', { name: 'To-dos' }).click();
  const row = page.getByRole('button', { name: 'Read chapter 6' });
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('To-do deleted')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row).toHaveCount(0);
});
