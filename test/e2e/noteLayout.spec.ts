import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

const TABLET_PORTRAIT = { width: 820, height: 1180 };
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
/** Half of a tablet's screen, beside another app. It has room for one pane. */
const HALF_SCREEN = { width: 585, height: 820 };

const RESIZES = [
  ['a tablet rotation', TABLET_PORTRAIT, TABLET_LANDSCAPE],
  ['a resize from two panes to one', TABLET_LANDSCAPE, HALF_SCREEN],
  ['a resize from one pane to two', HALF_SCREEN, TABLET_LANDSCAPE],
];

async function resizeWindow(page, viewport) {
  await page.setViewportSize(viewport);
  const name = viewport === HALF_SCREEN ? 'Back' : 'Show or hide sidebar';
  await page.getByRole('button', { name, exact: true }).waitFor();
}

for (const [description, initialViewport, finalViewport] of RESIZES) {
  test.describe(`unsaved text after ${description}`, () => {
    test.use({ viewport: initialViewport });

    test.beforeEach(async ({ page, openScenario }) => {
      await openScenario('mid-term');
      await openNote(page, 'Cognition');
      // Failing writes keep the text unsaved however long the resize takes.
      await page.evaluate(() =>
        window.preview.services.sqlDriver.failures.inject('write', { failureCount: Infinity }),
      );
      await getEditor(page).pressSequentially('Working');
      await page.getByText('Your latest changes aren’t saved').waitFor();
      await resizeWindow(page, finalViewport);
    });

    test('continues at the caret', async ({ page }) => {
      await page.keyboard.type(' memory');

      await expect(getEditor(page)).toHaveText('Working memory');
    });

    test('is stored by the next save', async ({ page }) => {
      await page.evaluate(() => window.preview.services.sqlDriver.failures.clear());

      const card = page.getByRole('button', { name: 'Cognition note', includeHidden: true });
      await expect(card).toContainText('Working');
    });
  });
}

test.describe('the format bar', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('mid-term');
    await openNote(page, 'Microeconomics');
    await getEditor(page).getByText('Key ideas').click();
  });

  test('hides with the keyboard on a phone', async ({ page }) => {
    await pressExactButtons(page, 'Hide keyboard');

    await expect(page.getByRole('button', { name: 'Bold' })).toBeHidden();
  });

  test('stays without the keyboard on a tablet', async ({ page }) => {
    await resizeWindow(page, TABLET_LANDSCAPE);

    await pressExactButtons(page, 'Hide keyboard');

    await expect(page.getByRole('button', { name: 'Show keyboard' })).toBeVisible();
  });
});

test('Find takes one row on a phone in landscape', async ({ page, openScenario }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openScenario('mid-term');
  await openNote(page, 'Microeconomics');

  await pressExactButtons(page, 'More', 'Find in note');

  const field = await page.getByRole('textbox', { name: 'Find in note' }).boundingBox();
  const button = await page.getByRole('button', { name: 'Previous match' }).boundingBox();
  expect(button.x).toBeGreaterThanOrEqual(field.x + field.width);
});
