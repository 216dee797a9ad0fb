import { expect } from '@playwright/test';

import { test } from '../support/previewTest';

/** A point on the first row of module cards. */
const DRAG_START = { x: 230, y: 330 };

const getWeekButton = (page) => page.getByRole('button', { name: 'Go to week' });

async function dragPointer(page, { x, y = 0 }) {
  await page.getByRole('button', { name: 'Statistics note' }).waitFor();
  await page.mouse.move(DRAG_START.x, DRAG_START.y);
  await page.mouse.down();
  await page.mouse.move(DRAG_START.x + x, DRAG_START.y + y, { steps: 10 });
  await page.mouse.up();
}

test.describe('in Week 4', () => {
  test.beforeEach(({ openScenario }) => openScenario('week-no-notes'));

  test('swiping left shows the next week', async ({ page }) => {
    await dragPointer(page, { x: -120 });

    await expect(getWeekButton(page)).toHaveText('Week 5');
  });

  test('swiping right within one card shows the previous week', async ({ page }) => {
    await dragPointer(page, { x: 120 });

    await expect(getWeekButton(page)).toHaveText('Week 3');
  });

  test('a mostly vertical drag does not change the week', async ({ page }) => {
    await dragPointer(page, { x: 120, y: 200 });

    await page.getByRole('button', { name: 'Next week' }).click();

    await expect(getWeekButton(page)).toHaveText('Week 5');
  });

  test('a card keeps a long word on one line on a portrait tablet', async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });

    const title = page
      .getByRole('button', { name: 'Microeconomics note' })
      .getByText('Microeconomics');

    await expect(title).toHaveCSS('height', '20px');
  });
});

test('a two-digit week stays beside its buttons at large text', async ({ page, openScenario }) => {
  await openScenario('large-text,week-after-last-term');

  const labelBox = await getWeekButton(page).boundingBox();
  const searchBox = await page.getByRole('button', { name: 'Search' }).boundingBox();

  expect(searchBox.y).toBeLessThan(labelBox.y + labelBox.height);
});
