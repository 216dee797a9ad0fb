import { expect } from '@playwright/test';

import {
  getEditorFrame,
  getModuleReaderFrame,
  openModuleReader,
  openNote,
} from '../support/notePage';
import { pressButtons, pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

test('renders only the nearest of 24 long notes after an outline jump', async ({
  page,
  openScenario,
}) => {
  await openScenario('module-long-notes');
  await openModuleReader(page, 'Microeconomics');

  await pressButtons(page, ['Outline', 'Show the headings of Spring, Week 4', 'Part 18.10']);

  const reader = getModuleReaderFrame(page);
  await expect(reader.getByRole('heading', { name: 'Part 18.10' })).toBeInViewport();
  await expect(reader.locator('.note')).toHaveCount(1);
});

test('scrolls a long note to a heading of its outline', async ({ page, openScenario }) => {
  await openScenario('module-long-notes');
  await openNote(page, 'Microeconomics');

  await pressExactButtons(page, 'More', 'Outline', 'Part 18.15');

  await expect(getEditorFrame(page).getByText('Part 18.15')).toBeInViewport();
});

test.describe('after a rotation', () => {
  const LANDSCAPE = { width: 844, height: 390 };

  /** The page records its reading position once scrolling has paused. */
  async function waitForScrollPause(locator) {
    await expect(locator).toBeInViewport();
    await locator.evaluate(() => new Promise((resolve) => setTimeout(resolve, 300)));
  }

  test.beforeEach(({ openScenario }) => openScenario('module-long-notes'));

  test('Read all shows the same heading', async ({ page }) => {
    await openModuleReader(page, 'Microeconomics');
    await pressButtons(page, ['Outline', 'Show the headings of Spring, Week 4', 'Part 18.10']);
    const heading = getModuleReaderFrame(page).getByRole('heading', { name: 'Part 18.10' });
    await waitForScrollPause(heading);

    await page.setViewportSize(LANDSCAPE);

    await waitForScrollPause(heading);
    await expect(heading).toBeInViewport();
  });

  test('a note shows the same heading', async ({ page }) => {
    await openNote(page, 'Microeconomics');
    await pressExactButtons(page, 'More', 'Outline', 'Part 18.15');
    const heading = getEditorFrame(page).getByText('Part 18.15');
    await waitForScrollPause(heading);

    await page.setViewportSize(LANDSCAPE);

    await waitForScrollPause(heading);
    await expect(heading).toBeInViewport();
  });
});

test('opens the previous week from a note', async ({ page, openScenario }) => {
  await openScenario('mid-term');
  await openNote(page, 'Microeconomics');

  await getEditorFrame(page).getByRole('button', { name: 'Previous week' }).click();

  await expect(getEditorFrame(page).getByText('Spring, Week 3')).toBeVisible();
});
