import { expect } from '@playwright/test';

import { buildIcsEvent, buildIcsText } from '../support/buildIcsText';
import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

const LAUNCH_TIMEOUT_MS = 60_000;

function buildWeeklyClass(title, date) {
  return buildIcsEvent(
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:${date}T100000`,
    `DTEND:${date}T110000`,
    'RRULE:FREQ=WEEKLY;COUNT=10',
  );
}

const TIMETABLE_FILE = {
  name: 'medicine.ics',
  mimeType: 'text/calendar',
  buffer: Buffer.from(
    buildIcsText(
      buildWeeklyClass('MEDS101 Anatomy Lecture', '20261005'),
      buildWeeklyClass('MEDS102 Physiology Lecture', '20261007'),
    ),
  ),
};

/** Loads the timetable through the control panel, completes set-up, and returns the app's frame. */
async function completeSetup(page, previewUrl) {
  await page.goto(previewUrl);
  await page
    .getByLabel('Add a calendar')
    .setInputFiles(TIMETABLE_FILE, { timeout: LAUNCH_TIMEOUT_MS });
  await pressExactButtons(page.getByRole('listitem', { name: 'medicine.ics' }), 'Go to start');
  const appFrame = page.frameLocator('iframe[title="App"]');
  await pressExactButtons(appFrame, 'Connect my timetable', 'Continue', 'Looks right');
  return appFrame;
}

test.use({ viewport: { width: 1366, height: 768 } });

test('a calendar added in the control panel gives a card for each module', async ({
  page,
  previewUrl,
}) => {
  const appFrame = await completeSetup(page, previewUrl);

  await expect(appFrame.getByRole('button', { name: 'Start this note' })).toContainText([
    'Anatomy',
    'Physiology',
  ]);
});

test('the offer to connect a course site ends with the first launch', async ({
  page,
  previewUrl,
}) => {
  const appFrame = await completeSetup(page, previewUrl);
  await appFrame.getByText('Add your deadlines too').waitFor();

  await page.reload();

  await appFrame
    .getByRole('button', { name: 'Take notes' })
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  await expect(appFrame.getByText('Add your deadlines too')).toBeHidden();
});

test('a formatted note persists across a reload', async ({ page, previewUrl }) => {
  const appFrame = await completeSetup(page, previewUrl);
  await pressExactButtons(appFrame, 'Take notes');
  await getEditor(appFrame).pressSequentially('The **radial** nerve');
  await pressExactButtons(appFrame, 'Back');
  await appFrame.getByRole('button', { name: 'The radial nerve' }).waitFor();

  await page.reload();

  await openNote(appFrame, 'Anatomy');
  await expect(getEditor(appFrame).locator('strong')).toHaveText('radial');
});
