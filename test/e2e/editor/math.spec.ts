import { buildNodes, expect, test } from './editorFixture';

test('typesets a formula once the library arrives', async ({ editor }) => {
  await editor.openDocument('Area $r^2$');

  await editor.answerResourceRequests();

  await expect(editor.note.locator('.katex')).toBeVisible();
});

test.describe('a note with many formulas', () => {
  const FORMULAS = '$$\\frac{a}{b}$$\n\n'.repeat(40);

  test('typesets every formula', async ({ editor }) => {
    await editor.openDocument(FORMULAS);

    await editor.answerResourceRequests();

    await expect(editor.note.locator('.katex')).toHaveCount(40);
  });

  test('keeps the caret in view', async ({ editor, page }) => {
    await editor.openDocument([FORMULAS, 'End']);

    await editor.answerResourceRequests();
    await expect(editor.note.locator('.math-source')).toHaveCount(0);

    await expect(page.getByText('End')).toBeInViewport();
  });

  test('keeps its position without the browser’s scroll anchoring', async ({ editor, page }) => {
    await page.addStyleTag({ content: '* { overflow-anchor: none }' });
    const options = { headingText: 'Proof', shouldFocus: false };
    await editor.openDocument([FORMULAS, '## Proof', FORMULAS], options);

    await editor.answerResourceRequests();
    await expect(editor.note.locator('.math-source')).toHaveCount(0);

    await expect(page.getByText('Proof')).toBeInViewport();
  });
});

test('asks the app to edit a tapped formula', async ({ editor, page }) => {
  await editor.openDocument('Area $r^2$');

  await page.getByText('r^2').click();

  expect(await editor.getMessages('mathEditRequested')).toEqual([{ latex: 'r^2', isBlock: false }]);
});

test('asks the app to edit a selected formula on Enter', async ({ editor }) => {
  await editor.openDocument('Area $r^2$');
  await editor.pressKey('ArrowLeft');

  await editor.pressKey('Enter');

  expect(await editor.getMessages('mathEditRequested')).toEqual([{ latex: 'r^2', isBlock: false }]);
});

test('previews each update in the note', async ({ editor, page }) => {
  await editor.openDocument('Area $r^2$');
  await page.getByText('r^2').click();

  await editor.runCommand({ type: 'updateMath', latex: 'r^3', isBlock: false });

  await expect(editor.note.locator('.is-editing')).toHaveText('r^3');
});

test('makes a formula of the selected text', async ({ editor }) => {
  await editor.openDocument('Area r^2 here');
  await editor.selectText('r^2');

  await editor.runCommand({ type: 'insertMath', isBlock: false });

  expect(await editor.getBlocks()).toEqual(buildNodes('Area $r^2$ here'));
});

test('continues typing after a finished formula', async ({ editor }) => {
  await editor.openDocument('Before');
  await editor.runCommand({ type: 'insertMath', isBlock: true });
  await editor.runCommand({ type: 'updateMath', latex: 'x', isBlock: true });

  await editor.runCommand({ type: 'finishMath' });
  await editor.typeText('After');

  expect(await editor.getBlocks()).toEqual(buildNodes('Before\n\n$$x$$\n\nAfter'));
});

test('removes a formula that is left empty', async ({ editor }) => {
  await editor.openDocument('Area');
  await editor.runCommand({ type: 'insertMath', isBlock: false });

  await editor.runCommand({ type: 'finishMath' });

  expect(await editor.getBlocks()).toEqual(buildNodes('Area'));
});

test('removes an empty formula when the note closes', async ({ editor }) => {
  await editor.openDocument('Area');
  await editor.runCommand({ type: 'insertMath', isBlock: false });

  await editor.sendMessage({ type: 'close' });

  expect(await editor.getBlocks()).toEqual(buildNodes('Area'));
});

const CONVERSIONS = [
  { source: '$q$', isBlock: true, expected: '$$y$$' },
  { source: 'So:$q$', isBlock: true, expected: 'So:\n\n$$y$$' },
  { source: '$$q$$', isBlock: false, expected: '$y$' },
];
for (const { source, isBlock, expected } of CONVERSIONS) {
  test(`keeps editing ${source} after isBlock becomes ${isBlock}`, async ({ editor }) => {
    await editor.openDocument(source, { shouldFocus: false });
    await editor.note.getByText('q', { exact: true }).click();

    await editor.runCommand({ type: 'updateMath', latex: 'q', isBlock });
    await editor.runCommand({ type: 'updateMath', latex: 'y', isBlock });

    expect(await editor.getBlocks()).toEqual(buildNodes(expected));
  });
}
