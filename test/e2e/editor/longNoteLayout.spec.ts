import { getDefaultAppearance } from '@/theme/noteAppearance';

import { buildNodes, expect, test } from './editorFixture';
import { openInMiddle, PARAGRAPHS, scrollPage, waitForFrames } from './longNoteHelpers';

const LONG_CHECKLIST = {
  type: 'taskList',
  content: Array.from({ length: 40 }, (_, index) => ({
    type: 'taskItem',
    attrs: { checked: false, todoId: `todo-${index}` },
    content: buildNodes(`Read the whole of chapter ${index}`),
  })),
};
const TODO_TAG = { todoId: 'todo-0', label: 'Assignment · Fri 12 Mar', isOverdue: false };
const FORMULA = '$$\n\\frac{a}{b}\n$$';
const WRAPPING_TEXT = 'Text that wraps. '.repeat(30).trim();

function getPageHeight(page) {
  return page.evaluate(() => document.body.scrollHeight);
}

function countSpacersInViewport({ note }) {
  return note.evaluate(
    ({ children }) =>
      [...children].filter((block) => {
        const { top, bottom } = block.getBoundingClientRect();
        return getComputedStyle(block).visibility === 'hidden' && bottom > 0 && top < innerHeight;
      }).length,
  );
}

test.describe('leaves no blank area in the viewport', () => {
  test('after a tick with the keyboard closed', async ({ editor, page }) => {
    await openInMiddle(editor, PARAGRAPHS.toSpliced(150, 0, LONG_CHECKLIST));
    await editor.sendMessage({ type: 'blur' });

    await page.getByRole('checkbox').last().click();
    await waitForFrames(page);

    expect(await countSpacersInViewport(editor)).toBe(0);
  });

  test('after an outside edit of a hidden block', async ({ editor, page }) => {
    await openInMiddle(editor, PARAGRAPHS.toSpliced(5, 0, LONG_CHECKLIST));
    const edit = { type: 'setTodoChecked', todoId: 'todo-0', isChecked: true };

    await editor.sendMessage({ type: 'applyEdit', editId: 1, edit });
    await waitForFrames(page);

    expect(await countSpacersInViewport(editor)).toBe(0);
  });

  test('after Undo changes a hidden block', async ({ editor, page }) => {
    await openInMiddle(editor, PARAGRAPHS.toSpliced(5, 0, LONG_CHECKLIST));
    await scrollPage(page, 0);
    await page.getByRole('checkbox').first().click();
    await editor.sendMessage({ type: 'focus' });
    await page.getByText('Paragraph 150.').click();
    await waitForFrames(page);

    await editor.pressKey('Control+z');
    await waitForFrames(page);

    expect(await countSpacersInViewport(editor)).toBe(0);
  });

  test('after most of a paragraph is cut', async ({ editor, page }) => {
    await openInMiddle(editor, PARAGRAPHS.with(150, WRAPPING_TEXT));
    await editor.typeText('a');
    await editor.selectText(WRAPPING_TEXT);
    await waitForFrames(page);

    await editor.pressKey('Control+x');

    await expect.poll(() => countSpacersInViewport(editor)).toBe(0);
  });
});

test.describe('measures the hidden blocks again', () => {
  const appearance = { ...getDefaultAppearance('light'), fontScale: 1.5 };
  const layoutChanges = {
    'a change of text size': (editor) => editor.sendMessage({ type: 'setAppearance', appearance }),
    'a rotation': ({ page }) => page.setViewportSize({ width: 844, height: 390 }),
    'a late library': (editor) => editor.answerResourceRequests(),
    'a new to-do tag': (editor) => editor.sendMessage({ type: 'setTodoTags', tags: [TODO_TAG] }),
  };

  for (const [name, changeLayout] of Object.entries(layoutChanges)) {
    test(`after ${name}`, async ({ editor, page }) => {
      await openInMiddle(
        editor,
        PARAGRAPHS.toSpliced(5, 0, WRAPPING_TEXT, FORMULA, LONG_CHECKLIST),
      );

      await changeLayout(editor);
      await waitForFrames(page);
      await expect(page.getByText('Paragraph 2.')).toBeHidden();
      const virtualizedHeight = await getPageHeight(page);

      await editor.sendMessage({ type: 'setScreenReader', isEnabled: true });
      expect(virtualizedHeight).toBe(await getPageHeight(page));
    });
  }
});

test('keeps blocks hidden when the app repeats the to-do tags', async ({ editor, page }) => {
  await openInMiddle(editor, PARAGRAPHS);

  await editor.sendMessage({ type: 'setTodoTags', tags: [] });

  expect(await page.getByText('Paragraph 2.').isHidden()).toBe(true);
});

test('returns to the edited formula after a scroll', async ({ editor, page }) => {
  await openInMiddle(editor, PARAGRAPHS.toSpliced(5, 0, FORMULA));
  const formula = page.locator('.math-block');
  await scrollPage(page, 0);
  await formula.click();
  await scrollPage(page, 4000);

  await editor.runCommand({ type: 'updateMath', latex: 'x^2', isBlock: true });

  await expect(formula).toBeInViewport();
});

test('moves the caret as far with Page Down as without virtualization', async ({
  editor,
  page,
}) => {
  async function typeAfterPageDown({ isScreenReaderEnabled }) {
    await openInMiddle(editor, PARAGRAPHS);
    await editor.sendMessage({ type: 'setScreenReader', isEnabled: isScreenReaderEnabled });
    await editor.typeText('a');
    await waitForFrames(page);
    await editor.pressKey('PageDown');
    await editor.typeText('b');
    return editor.getMarkdown();
  }
  const expectedMarkdown = await typeAfterPageDown({ isScreenReaderEnabled: true });

  expect(await typeAfterPageDown({ isScreenReaderEnabled: false })).toBe(expectedMarkdown);
});
