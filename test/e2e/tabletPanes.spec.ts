import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { test } from '../support/previewTest';

test.use({ viewport: { width: 1180, height: 820 } });

test.beforeEach(({ openScenario }) => openScenario('mid-term'));

test('This Week shows the empty note pane', async ({ page }) => {
  await expect(page.getByText('No note open')).toBeInViewport();
});

test('Settings hides the empty note pane', async ({ page }) => {
  await page.getByText('No note open').waitFor();

  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByText('No note open')).not.toBeInViewport();
});

test('an open note stays beside Settings', async ({ page }) => {
  await openNote(page, 'Microeconomics');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Your data').waitFor();

  await expect(getEditor(page).getByText('Key ideas')).toBeInViewport();
});
