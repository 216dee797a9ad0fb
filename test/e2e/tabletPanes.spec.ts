import { expect } from '@playwright/test';

import { getEditor, getEditorFrame, openNote } from '../support/notePage';
import { pressButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

const getTab = (page, name) => page.getByRole('tab', { name });

test.beforeEach(({ openScenario }) => openScenario('mid-term'));

test.describe('in landscape', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('This Week opens the note of the class in progress', async ({ page }) => {
    await expect(getEditor(page).getByText('Key ideas')).toBeInViewport();
  });

  test('This Week reopens its note after another tab', async ({ page }) => {
    await openNote(page, 'Statistics');
    await getTab(page, 'Settings').click();
    await page.getByRole('radio', { name: 'Literata' }).waitFor();

    await getTab(page, 'This Week').click();

    await page.getByRole('button', { name: 'History' }).waitFor();
    await expect(
      getEditorFrame(page).getByRole('heading', { name: 'Statistics' }),
    ).toBeInViewport();
  });

  test('returning to the app in a later class opens its note', async ({ page }) => {
    await openNote(page, 'Statistics');

    await page.evaluate(() => window.preview.setTime('2027-02-10T10:02'));

    await expect(getEditorFrame(page).locator('.note-header')).toContainText(
      /Week 5.*Microeconomics/,
    );
  });

  test('a dialog focuses its first field', async ({ page }) => {
    await getTab(page, 'To-dos').click();

    await pressButtons(page, ['New to-do']);

    await expect(page.getByRole('textbox', { name: 'To-do name' })).toBeFocused();
  });

  test('selecting another to-do saves the edited one', async ({ page }) => {
    await getTab(page, 'To-dos').click();
    await page.getByRole('textbox', { name: 'To-do name' }).fill('Email Priya');

    await pressButtons(page, [/^Read chapter 6/]);

    await expect(page.getByRole('button', { name: /^Email Priya/ })).toBeVisible();
  });

  test('a row replaces the detail beside its list', async ({ page }) => {
    await getTab(page, 'Settings').click();

    await pressButtons(page, ['Privacy and diagnostics', 'About']);

    await expect(page.getByRole('button', { name: 'Open-source licences' })).toBeVisible();
    await expect(page.getByText('Your data')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();
  });

  test('Back returns to the default detail', async ({ page }) => {
    await getTab(page, 'Exams').click();

    await pressButtons(page, ['All notes for this module', /^Back$/]);

    await expect(page.getByRole('button', { name: 'Edit exam' })).toBeVisible();
  });
});

test.describe('in portrait', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('opening a note hides the sidebar', async ({ page }) => {
    await openNote(page, 'Statistics');

    await expect(getTab(page, 'This Week')).toBeHidden();
  });

  test('writing in the default note hides the sidebar', async ({ page }) => {
    await getEditor(page).getByText('Key ideas').click();

    await expect(getTab(page, 'This Week')).toBeHidden();
  });
});
