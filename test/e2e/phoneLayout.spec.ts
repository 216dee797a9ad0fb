import { expect } from '@playwright/test';

import { createSettingsSteps } from '../support/createSettingsSteps';
import { openDrawing } from '../support/drawingPage';
import { openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';
import { findLayoutDifferences } from '../support/yoga/findLayoutDifferences';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const SCREEN_OPENERS = {
  'This Week with a sheet': (page) => pressExactButtons(page, /Go to week/),
  'To-dos': (page) => openTab(page, 'To-dos'),
  Exams: (page) => openTab(page, 'Exams'),
  Settings: (page) => openTab(page, 'Settings'),
  'A note': (page) => openNote(page, 'Microeconomics'),
  'The Pad': openDrawing,
};

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${screenName} has the same layout in Yoga as in the browser`, async ({
    page,
    openScenario,
  }) => {
    await openScenario('mid-term,plus');

    await openScreen(page);

    await expect.poll(() => findLayoutDifferences(page)).toEqual([]);
  });
}

test('a section header wraps at large text in Yoga as in the browser', async ({
  page,
  openScenario,
}) => {
  await openScenario('large-text,mid-term');

  await createSettingsSteps('Back up and restore')(page);
  await page.getByText('Never exported').waitFor();

  await expect.poll(() => findLayoutDifferences(page)).toEqual([]);
});

test('a tablet’s Repeat dialog has the same layout in Yoga as in the browser', async ({
  page,
  openScenario,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openScenario('todos-repeating');
  await openTab(page, 'To-dos');

  await pressExactButtons(page, /^Problem sheet.*Fri/, 'Repeat, Every Friday');
  await page.getByRole('checkbox', { name: 'Friday' }).hover();

  await expect.poll(() => findLayoutDifferences(page)).toEqual([]);
});
