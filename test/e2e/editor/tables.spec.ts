import { getTableRows } from '@/domain/document/documentText';
import { getDefaultAppearance } from '@/theme/noteAppearance';

import { buildNodes, expect, TABLE_MARKDOWN, test } from './editorFixture';

const [TABLE] = buildNodes(TABLE_MARKDOWN);
const CHARTED_TABLE = { ...TABLE, attrs: { chartType: 'bar' } };

async function getRowTexts(editor) {
  const table = (await editor.getBlocks()).find(({ type }) => type === 'table');
  return getTableRows(table).map((cells) => cells.join('|'));
}

test.describe('tables', () => {
  test('puts the caret in the first cell of a new table', async ({ editor }) => {
    await editor.openDocument('Results');

    await editor.runCommand({ type: 'insertTable' });
    await editor.typeText('Year');

    expect(await getRowTexts(editor)).toEqual(['Year||', '||', '||']);
  });

  const EXPECTED_ROWS = {
    addRowBefore: ['Price|Coffee', '£2|90', '|', '£3|72'],
    addRowAfter: ['Price|Coffee', '£2|90', '£3|72', '|'],
    deleteRow: ['Price|Coffee', '£2|90'],
    addColumnBefore: ['Price||Coffee', '£2||90', '£3||72'],
    addColumnAfter: ['Price|Coffee|', '£2|90|', '£3|72|'],
    deleteColumn: ['Price', '£2', '£3'],
    goToNextCell: ['Price|Coffee', '£2|90', '£3|72', '|'],
  };
  for (const [action, expected] of Object.entries(EXPECTED_ROWS)) {
    test(`applies ${action} in the last cell`, async ({ editor }) => {
      await editor.openDocument(TABLE_MARKDOWN);
      await editor.moveCaretAfter('72');

      await editor.runCommand({ type: 'editTable', action });

      expect(await getRowTexts(editor)).toEqual(expected);
    });
  }

  test('pastes a spreadsheet column downwards', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('90');

    await editor.pasteContent({ text: '1\r\n2\r\n3\r\n' });

    expect(await getRowTexts(editor)).toEqual(['Price|Coffee', '£2|1', '£3|2', '|3']);
  });

  test('pastes a column whose values resemble Markdown markers', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('90');

    await editor.pasteContent({ text: '>10\r\n-\r\n<5\r\n' });

    expect(await getRowTexts(editor)).toEqual(['Price|Coffee', '£2|>10', '£3|-', '|<5']);
  });

  test('pastes a spreadsheet row across', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('£3');

    await editor.pasteContent({ text: '£4\t48' });

    expect(await editor.getBlocks()).toContainEqual(
      buildNodes('|Price|Coffee|\n|-|-|\n|£2|90|\n|£4|48|')[0],
    );
  });

  const EXPECTED_TYPED_ROWS = {
    addRowBefore: ['Price|Coffee', '|x', '£2|90', '£3|72'],
    addRowAfter: ['Price|Coffee', '£2|90', '|x', '£3|72'],
    addColumnBefore: ['Price||Coffee', '£2|x|90', '£3||72'],
    addColumnAfter: ['Price|Coffee|', '£2|90|x', '£3|72|'],
  };
  for (const [action, expected] of Object.entries(EXPECTED_TYPED_ROWS)) {
    test(`puts the caret in the new cell after ${action}`, async ({ editor }) => {
      await editor.openDocument(TABLE_MARKDOWN);
      await editor.moveCaretAfter('90');

      await editor.runCommand({ type: 'editTable', action });
      await editor.typeText('x');

      expect(await getRowTexts(editor)).toEqual(expected);
    });
  }

  test('makes the new first row the headings', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('Price');

    await editor.runCommand({ type: 'editTable', action: 'deleteRow' });

    await expect(editor.note.locator('th')).toHaveText(['£2', '90']);
  });

  test('moves to the cell below on Enter', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('90');

    await editor.typeText('\n0\n48');

    expect(await getRowTexts(editor)).toEqual(['Price|Coffee', '£2|90', '£3|720', '|48']);
  });

  test('leaves the table on Enter in an empty last row', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('72');

    await editor.typeText('\n\nAfter');

    expect(await editor.getBlocks()).toEqual(buildNodes(TABLE, 'After'));
  });

  for (const key of ['ArrowRight', 'ArrowDown']) {
    test(`enters a table with ${key}`, async ({ editor }) => {
      await editor.openDocument(['Before', TABLE]);
      await editor.moveCaretAfter('Before');

      await editor.pressKey(key);

      await expect.poll(() => editor.getSelection()).toMatchObject({ table: { chartType: null } });
    });
  }

  test('scrolls a wide table without widening the page', async ({ editor, page }) => {
    await editor.openDocument(`${'|Heading'.repeat(9)}|Last|\n${'|-'.repeat(10)}|`);

    await page.getByText('Last').scrollIntoViewIfNeeded();

    await expect(page.getByText('Last')).toBeInViewport();
    await expect(page.getByText('ECON201')).toBeInViewport();
  });

  test('wraps three columns of text to the page', async ({ editor }) => {
    await editor.openDocument(
      `|A|B|C|\n|-|-|-|\n${'|a cell with many short words in it'.repeat(3)}|`,
    );

    await expect(editor.note.getByRole('cell').last()).toBeInViewport({ ratio: 0.99 });
  });

  test('fills cells from a pasted spreadsheet range', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.moveCaretAfter('£3');

    await editor.pasteContent({ text: '£4\t48\n£5\t26' });

    expect(await getRowTexts(editor)).toEqual(['Price|Coffee', '£2|90', '£4|48', '£5|26']);
  });

  test('keeps a pasted list inside its cell', async ({ editor }) => {
    await editor.openDocument(TABLE_MARKDOWN);
    await editor.selectText('90');

    await editor.pasteContent({ text: '- one\n- two' });

    expect(await getRowTexts(editor)).toEqual(['Price|Coffee', '£2|one\ntwo', '£3|72']);
  });
});

test.describe('acceptance check 4: a table becomes a bar chart', () => {
  test('titles the axes with the column headings', async ({ editor }) => {
    await editor.openDocument('|Price|Coffee|Tea|\n|-|-|-|\n|£2|90|70|\n|£3|72|62|');
    await editor.moveCaretAfter('90');

    await editor.runCommand({ type: 'setChartType', chartType: 'bar' });
    await editor.note.getByRole('img').waitFor();
    await editor.answerResourceRequests();

    await expect(editor.note.locator('svg').getByText('Price')).toBeVisible();
    await expect(editor.note.locator('svg').getByText('Coffee, Tea')).toBeVisible();
  });
});

test.describe('charts', () => {
  test('follows an edit of its table', async ({ editor }) => {
    await editor.openDocument([CHARTED_TABLE]);
    await editor.answerResourceRequests();
    await editor.selectText('Price');

    await editor.typeText('Cost');

    await expect(editor.note.locator('svg').getByText('Cost')).toBeVisible();
  });

  test('shows an edit that was made while it was far from the viewport', async ({ editor }) => {
    await editor.openDocument(
      `${TABLE_MARKDOWN}${'\n| £4 | 48 |'.repeat(80)}\n<!-- chart: bar -->`,
    );
    await editor.answerResourceRequests();
    await editor.selectText('Price');
    await editor.typeText('Cost');
    await expect(editor.note.locator('.chart-plot')).toBeEmpty();

    await editor.note.locator('.chart').scrollIntoViewIfNeeded();

    await expect(editor.note.locator('svg').getByText('Cost')).toBeVisible();
  });

  test('enlarges its labels with the text size', async ({ editor }) => {
    await editor.openDocument([CHARTED_TABLE]);
    await editor.answerResourceRequests();

    const appearance = { ...getDefaultAppearance('light'), fontScale: 1.5 };
    await editor.sendMessage({ type: 'setAppearance', appearance });

    await expect(editor.note.locator('svg').getByText('Price')).toHaveCSS('font-size', '18px');
  });

  test('fits between the margins of a tablet’s pane', async ({ editor, page }) => {
    await editor.openDocument([CHARTED_TABLE]);
    await editor.answerResourceRequests();

    await page.setViewportSize({ width: 704, height: 820 });

    await expect(editor.note.locator('svg')).toHaveAttribute('width', '566');
    await expect(editor.note.locator('svg')).toHaveCSS('width', '566px');
  });

  test('scrolls a new chart into view', async ({ editor }) => {
    await editor.openDocument(`${TABLE_MARKDOWN}${'\n| £4 | 48 |'.repeat(30)}`);
    await editor.moveCaretAfter('90');
    await editor.typeText('0');

    await editor.runCommand({ type: 'setChartType', chartType: 'bar' });

    await expect(editor.note.getByRole('img')).toBeInViewport();
  });

  test('asks the app for the chart menu', async ({ editor, page }) => {
    await editor.openDocument([CHARTED_TABLE], { shouldFocus: false });

    await page.getByRole('button', { name: 'Chart type: Bar' }).click();

    expect(await editor.getMessages('chartMenuRequested')).toEqual([{ chartType: 'bar' }]);
  });

  test('stays in view when its menu shortens the page', async ({ editor, page }) => {
    await editor.openDocument([CHARTED_TABLE], { shouldFocus: false });
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(60_000);

    await page.getByRole('button', { name: 'Chart type: Bar' }).click();
    await page.setViewportSize({ width: 390, height: 400 });
    await page.clock.resume();

    await expect(editor.note.locator('.chart')).toBeInViewport({ ratio: 1 });
  });

  test('titles a pie with the column headings', async ({ editor }) => {
    await editor.openDocument([{ ...TABLE, attrs: { chartType: 'pie' } }]);

    await expect(editor.note.getByText('Coffee by Price')).toBeVisible();
  });

  test('changes the type of the chart whose button was tapped', async ({ editor, page }) => {
    await editor.openDocument([CHARTED_TABLE, CHARTED_TABLE], { shouldFocus: false });
    const typeButtons = page.getByRole('button', { name: 'Chart type' });
    await typeButtons.first().click();

    await editor.runCommand({ type: 'setChartType', chartType: 'pie' });

    await expect(typeButtons).toHaveText(['Pie', 'Bar']);
  });
});
