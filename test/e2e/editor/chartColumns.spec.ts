import { expect, test } from './editorFixture';

const TABLE = '|Price|Quantity demanded|Quantity supplied|\n|-|-|-|\n|£2|90|70|\n|£3|72|82|';
const CHOSEN_COLUMNS_TABLE = `${TABLE}\n<!-- chart: bar; columns: label ignored value -->`;

async function getChartColumns(editor) {
  const [table] = await editor.getBlocks();
  return table.attrs.chartColumns;
}

const EXPECTED_COLUMNS = {
  addColumnBefore: 'label auto ignored value',
  deleteColumn: 'label value',
};
for (const [action, expected] of Object.entries(EXPECTED_COLUMNS)) {
  test(`keeps each role with its column after ${action}`, async ({ editor }) => {
    await editor.openDocument(CHOSEN_COLUMNS_TABLE);
    await editor.moveCaretAfter('90');

    await editor.runCommand({ type: 'editTable', action });

    expect(await getChartColumns(editor)).toBe(expected);
  });
}

test('restores the role of a deleted column on undo', async ({ editor }) => {
  await editor.openDocument(CHOSEN_COLUMNS_TABLE);
  await editor.moveCaretAfter('90');
  await editor.runCommand({ type: 'editTable', action: 'deleteColumn' });

  await editor.runCommand({ type: 'undo' });

  expect(await getChartColumns(editor)).toBe('label ignored value');
});

test('keeps the chosen columns through other chart types', async ({ editor }) => {
  await editor.openDocument(CHOSEN_COLUMNS_TABLE);
  await editor.moveCaretAfter('90');

  for (const chartType of ['scatter', null, 'line'])
    await editor.runCommand({ type: 'setChartType', chartType });

  await expect(editor.note.locator('.chart-plot')).toHaveAccessibleName(
    /^Line chart of Quantity supplied by Price/,
  );
});

test('wraps a long axis title', async ({ editor }) => {
  await editor.openDocument(`${TABLE}\n<!-- chart: bar -->`);

  await editor.answerResourceRequests();

  await expect(editor.note.locator('svg')).toContainText('Quantity demanded, Quantity supplied');
});
