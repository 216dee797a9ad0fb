import { expect } from '@playwright/test';

import { getEditor, getEditorFrame, openNote, selectRadio } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

const getModuleCard = (page, moduleTitle) =>
  page.getByRole('button', { name: `${moduleTitle} note` });

/** Waits for the page to take the focus back from a control, which it does after the command. */
async function typeText(page, text) {
  await page.getByRole('button', { name: 'Hide keyboard' }).waitFor();
  await page.keyboard.type(text);
}

test.describe('acceptance check 4: a 3-column table becomes a bar chart', () => {
  test('takes the axis titles from the column headings', async ({ page, openScenario }) => {
    await openScenario('note-table');
    await openNote(page, 'Cognition');
    await getEditor(page).getByText('Rehearsal').click();

    await pressExactButtons(page, 'Chart');
    await selectRadio(page, 'Bar');

    const chart = getEditor(page)
      .getByRole('img', { name: /^Bar chart/ })
      .locator('svg');
    await expect(chart.getByText('Minutes', { exact: true })).toBeVisible();
    await expect(chart.getByText('Rehearsal, Control', { exact: true })).toBeVisible();
  });
});

test('redraws a chart with the chosen columns', async ({ page, openScenario }) => {
  await openScenario('mid-term');
  await openNote(page, 'Microeconomics');
  await getEditor(page).getByText('72', { exact: true }).click();
  await getEditor(page).getByRole('button', { name: 'Chart type' }).click();

  await pressExactButtons(page, 'Columns');
  await page
    .getByRole('radiogroup', { name: 'Coffee' })
    .getByRole('radio', { name: 'Off' })
    .click();

  await expect(
    getEditor(page).getByRole('img', { name: /^Bar chart of Tea by Price/ }),
  ).toBeVisible();
});

test.describe('acceptance check 7: restoring the first of three versions', () => {
  test('shows that body as a fourth version', async ({ page, openScenario }) => {
    await openScenario('mid-term');
    for (const text of ['First', ' second', ' third']) {
      await openNote(page, 'Cognition');
      await getEditor(page).click();
      await typeText(page, text);
      await pressExactButtons(page, 'Back');
    }
    await openNote(page, 'Cognition');

    await pressExactButtons(page, 'History', /^Version from .*Oldest/, 'Restore this version');

    await expect(getEditor(page)).toHaveText('First');
    await pressExactButtons(page, 'History');
    await expect(page.getByRole('button', { name: /^Version from/ })).toHaveCount(4);
  });
});

test.describe('a new note', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('mid-term');
    await openNote(page, 'Cognition');
    await getEditor(page).click();
  });

  test('stores formatted text typed just before going back', async ({ page }) => {
    await typeText(page, 'Memory is ');
    await pressExactButtons(page, 'Highlight');
    await selectRadio(page, 'Green');
    await typeText(page, 'limited');
    await pressExactButtons(page, 'Back');
    await expect(getModuleCard(page, 'Cognition')).toContainText('Memory is limited');
    // The preview copies its in-memory files to IndexedDB after a short delay.
    await page.waitForTimeout(1500);

    await page.reload();
    await openNote(page, 'Cognition');

    await expect(getEditor(page).locator('mark[data-color="green"]')).toHaveText('limited');
  });

  test('nests a list item with one tap', async ({ page }) => {
    await typeText(page, '- Memory\nEpisodic');

    await pressExactButtons(page, 'Indent');

    await expect(getEditor(page).locator('li li')).toHaveText('Episodic');
  });

  test('builds a formula from the symbol keys', async ({ page }) => {
    await pressExactButtons(page, 'Insert', 'Maths', 'Fraction');
    await page.keyboard.type('1');
    await pressExactButtons(page, 'Next part', 'Pi');

    await expect(page.getByRole('textbox', { name: 'LaTeX' })).toHaveValue('\\frac{1}{\\pi }');
    await expect(getEditor(page).locator('.mfrac')).toContainText('π');
  });

  test('links text to an address typed without a scheme', async ({ page }) => {
    await pressExactButtons(page, 'Insert', 'Link');
    await page.getByRole('textbox', { name: 'Address' }).fill('example.com/reading');
    await page.getByRole('textbox', { name: 'Text to show' }).fill('Reading');

    await pressExactButtons(page, 'Save link');

    await expect(getEditor(page).getByRole('link', { name: 'Reading' })).toHaveAttribute(
      'href',
      'https://example.com/reading',
    );
  });

  test('inserts a subject template after Plus is bought for it', async ({ page }) => {
    await pressExactButtons(page, 'Use a template', /^Worked problem/, 'Use with Plus');

    await pressExactButtons(page, /^Get the pass/);

    await expect(getEditor(page).getByRole('heading', { name: 'Assumptions' })).toBeVisible();
  });

  test('inserts a template from its preview', async ({ page }) => {
    await pressExactButtons(page, 'Start with Cornell');

    await expect(getEditor(page).getByRole('heading')).toHaveText(['Notes', 'Cues', 'Summary']);
  });

  test('imports a Markdown file', async ({ page }) => {
    await page.evaluate(() =>
      window.preview.services.filePicker.queueFile({ fileName: 'week.md', content: '## Recall' }),
    );

    await pressExactButtons(page, 'Import');

    await expect(getEditor(page).getByRole('heading', { name: 'Recall' })).toBeVisible();
  });
});

test.describe('a written note', () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario('mid-term');
    await openNote(page, 'Microeconomics');
  });

  test('restores a deleted table to its position on Undo', async ({ page }) => {
    await getEditor(page).getByText('72').click();

    await pressExactButtons(page, 'Delete table', 'Undo');

    await expect(getEditor(page).locator('h2 + .table-block')).toContainText('Coffee');
  });

  test('marks the table row that has the caret', async ({ page }) => {
    await getEditor(page).getByText('72').click();

    await expect(getEditor(page).locator('.is-active-row')).toContainText('72');
  });

  test('swaps the table’s tools for the format row on request', async ({ page }) => {
    await getEditor(page).getByText('72').click();

    await pressExactButtons(page, 'Formatting');

    await expect(page.getByRole('button', { name: 'Bold' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next cell' })).toBeHidden();
  });

  test('keeps Next cell in view on a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await getEditor(page).getByText('72').click();

    await expect(page.getByRole('button', { name: 'Next cell' })).toBeInViewport({ ratio: 1 });
  });

  test('sets the whole note’s font from its menu while text is selected', async ({ page }) => {
    await getEditor(page).getByText('Elasticity').dblclick();

    await pressExactButtons(page, 'More', 'Font, size and spacing');

    await expect(page.getByRole('radio', { name: 'Whole note' })).toBeChecked();
  });

  test('is restored by Undo after deletion', async ({ page }) => {
    await pressExactButtons(page, 'More', 'Delete note');
    await expect(getModuleCard(page, 'Microeconomics')).toContainText('Start this note');

    await pressExactButtons(page, 'Undo');

    await expect(getModuleCard(page, 'Microeconomics')).toContainText('Elasticity');
  });

  test('stays open when it moves to another module', async ({ page }) => {
    await pressExactButtons(page, 'More', /^Move/);
    await selectRadio(page, /^Cognition/);

    await pressExactButtons(page, 'Move');

    await expect(getEditorFrame(page).locator('body')).toContainText(/Cognition.*Key ideas/s);
  });

  test('checks the checkbox of a to-do completed in the list', async ({ page }) => {
    await getEditor(page).getByText('Read chapter 5').click();
    await pressExactButtons(page, 'Make a to-do', 'Add to-do');
    await getEditor(page).locator('.todo-tag').waitFor();
    await pressExactButtons(page, 'Back');
    await page.getByRole('tab', { name: 'To-dos' }).click();

    await page.getByRole('checkbox', { name: /Read chapter 5/ }).click();

    await page.getByRole('tab', { name: 'This Week' }).click();
    await openNote(page, 'Microeconomics');
    await expect(getEditor(page).getByRole('checkbox', { name: 'Read chapter 5' })).toBeChecked();
  });
});

test('reuses an image from an earlier week', async ({ page, openScenario }) => {
  await openScenario('note-images');
  await openNote(page, 'Statistics');
  await getEditor(page).focus();

  await pressExactButtons(
    page,
    'Insert',
    'Reuse picture',
    'Picture from Statistics · Spring, Week 2',
  );

  await expect(getEditor(page).locator('.image img')).toHaveAttribute('src', /^data:image/);
});

test('opens the current class’s note with the caret at its end', async ({ page, openScenario }) => {
  await openScenario('mid-term');

  await pressExactButtons(page, 'Take notes');
  await typeText(page, 'Cross elasticity');

  await expect(getEditor(page)).toHaveText(/Cross elasticity$/);
});

test('zooms an image in the viewer', async ({ page, openScenario }) => {
  await openScenario('note-images');
  await openNote(page, 'Cognition');
  await getEditor(page).locator('.image').click();

  await pressExactButtons(page, 'Zoom in or out');

  const image = page.getByRole('img', { name: 'Picture' }).locator('img');
  await expect.poll(async () => (await image.boundingBox()).width).toBe(975);
});

test('offers the system viewer for a damaged PDF', async ({ page, openScenario }) => {
  await openScenario('note-images');
  await openNote(page, 'Cognition');

  await getEditor(page).getByText('Lecture 4 slides.pdf').click();
  await pressExactButtons(page, 'Open in another app');

  await expect
    .poll(() => page.evaluate(() => window.preview.services.pdfViewer.shownFileNames))
    .toEqual(['Lecture 4 slides.pdf']);
});

test('opens the note of a restored table from the confirmation', async ({ page, openScenario }) => {
  await openScenario('deleted-items');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await pressExactButtons(page, /^Recently deleted/, /^Price, Revenue/, 'Restore', 'Open');

  await expect(getEditor(page).locator('table').last()).toContainText('Revenue');
});
