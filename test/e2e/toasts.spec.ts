import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

/** The top of the home indicator's inset in the 844 pt viewport. */
const SAFE_AREA_BOTTOM = 810;
/** The gap under the toast, plus its padding. */
const TOAST_TEXT_MARGIN = 12;
/** From the top edge of a sheet to its title. */
const SHEET_TITLE_OFFSET = 29;
/** The right edge of the list, after the side tab bar. */
const TABLET_LIST_RIGHT = 480;

/** Shows a toast, and returns a function that reads the bottom edge of its text. */
async function showToast(page) {
  await page.evaluate(() =>
    window.preview.services.share.receiveShare([{ kind: 'file', fileName: 'a.mp4', content: '' }]),
  );
  return async () => {
    const { y, height } = await page.getByText('wasn’t added').boundingBox();
    return y + height;
  };
}

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('mid-term');
  await openNote(page, 'Microeconomics');
});

test('a toast sits at the bottom of a note that is being read', async ({ page }) => {
  const readTextBottom = await showToast(page);

  await expect.poll(readTextBottom).toBe(SAFE_AREA_BOTTOM - TOAST_TEXT_MARGIN);
});

test('a toast stays above the format bar while a panel is open', async ({ page }) => {
  await getEditor(page).getByText('Key ideas').click();
  await pressExactButtons(page, 'Insert');

  const readTextBottom = await showToast(page);

  const { y: buttonTop } = await page.getByRole('button', { name: 'Insert' }).boundingBox();
  await expect.poll(readTextBottom).toBeLessThan(buttonTop);
});

test('a toast stays above a short sheet', async ({ page }) => {
  await pressExactButtons(page, 'More');

  const readTextBottom = await showToast(page);

  const title = page.getByRole('dialog').getByRole('heading');
  await expect
    .poll(async () => (await title.boundingBox()).y - (await readTextBottom()))
    .toBe(SHEET_TITLE_OFFSET + TOAST_TEXT_MARGIN);
});

test('a toast that does not fit above a sheet goes below its title', async ({
  page,
  openScenario,
}) => {
  await page.setViewportSize({ width: 390, height: 900 });
  await openScenario('large-text,mid-term');
  await openNote(page, 'Microeconomics');
  await pressExactButtons(page, 'More');

  await showToast(page);

  const title = page.getByRole('dialog').getByRole('heading');
  const message = page.getByText('wasn’t added');
  await expect
    .poll(async () => (await message.boundingBox()).y - (await title.boundingBox()).y)
    .toBeGreaterThan(0);
});

test('a toast times out after it has been tapped', async ({ page }) => {
  await showToast(page);
  const message = page.getByText('wasn’t added');

  await message.click();

  await expect(message).toBeHidden();
});

test('a toast stays within the detail pane of a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByRole('tab', { name: 'To-dos' }).click();

  await showToast(page);

  const message = await page.getByText('wasn’t added').boundingBox();
  expect(message.x).toBeGreaterThan(TABLET_LIST_RIGHT);
});
