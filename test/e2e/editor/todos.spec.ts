import { findNodes } from '@/domain/document/documentContent';

import { buildNodes, expect, test } from './editorFixture';

const LINKED_LIST = {
  type: 'taskList',
  content: [{ type: 'taskItem', attrs: { todoId: 'todo-1' }, content: buildNodes('Read Smith') }],
};
const TAGS_MESSAGE = {
  type: 'setTodoTags',
  tags: [{ todoId: 'todo-1', label: 'Reading · Fri', isOverdue: false }],
};

async function getTodoIds(editor) {
  const body = { type: 'doc', content: await editor.getBlocks() };
  return findNodes(body, ({ type }) => type === 'taskItem').map(({ attrs }) => attrs?.todoId);
}

test('describes the checkbox at the caret', async ({ editor }) => {
  await editor.openDocument([LINKED_LIST]);

  const { taskItem } = await editor.getSelection();

  expect(taskItem).toEqual({ text: 'Read Smith', isChecked: false, todoId: 'todo-1' });
});

test('links the checkbox at the caret', async ({ editor }) => {
  await editor.openDocument('- [ ] One\n- [ ] Two');

  await editor.runCommand({ type: 'linkTodo', todoId: 'todo-2' });

  expect(await getTodoIds(editor)).toEqual([undefined, 'todo-2']);
});

test('reports a ticked checkbox', async ({ editor, page }) => {
  await editor.openDocument([LINKED_LIST]);

  await page.getByRole('checkbox', { name: 'Read Smith' }).check();

  expect(await editor.getMessages('taskToggled')).toEqual([{ todoId: 'todo-1', isChecked: true }]);
});

test('ticks a checkbox without opening the keyboard', async ({ editor, page }) => {
  await editor.openDocument([LINKED_LIST], { shouldFocus: false });

  await page.getByRole('checkbox').check();

  await expect(editor.note).not.toBeFocused();
});

test('keeps the caret after a tap beside a checkbox', async ({ editor, page }) => {
  await editor.openDocument([LINKED_LIST]);
  const checkbox = await page.getByRole('checkbox').boundingBox();

  await page.mouse.click(checkbox.x - 8, checkbox.y + 8);
  await editor.typeText('son');

  expect(await editor.getMarkdown()).toBe('- [x] Read Smithson');
});

test('ticks a checkbox whose to-do was completed elsewhere', async ({ editor, page }) => {
  await editor.openDocument([LINKED_LIST]);
  const edit = { type: 'setTodoChecked', todoId: 'todo-1', isChecked: true };

  await editor.sendMessage({ type: 'applyEdit', editId: 1, edit });

  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('reports a tap on a tag', async ({ editor, page }) => {
  await editor.openDocument([LINKED_LIST]);
  await editor.sendMessage(TAGS_MESSAGE);

  await page.getByRole('button', { name: 'Reading · Fri' }).click();

  expect(await editor.getMessages('todoTagPressed')).toEqual([{ todoId: 'todo-1' }]);
});

test('keeps the tag after text typed at the end of its line', async ({ editor }) => {
  await editor.openDocument([LINKED_LIST]);
  await editor.sendMessage(TAGS_MESSAGE);

  await editor.typeText(' ch. 5 ');

  await expect(editor.note).toHaveText('Read Smith ch. 5 Reading · Fri');
});

test('makes the second half of a split checkbox plain', async ({ editor }) => {
  await editor.openDocument([LINKED_LIST]);
  await editor.moveCaretAfter('Read');

  await editor.pressKey('Enter');

  expect(await getTodoIds(editor)).toEqual(['todo-1', undefined]);
});

test('pastes a linked checkbox as a plain one', async ({ editor }) => {
  await editor.openDocument([LINKED_LIST]);
  await editor.selectText('Read Smith');
  const clipboardContent = await editor.dispatchClipboardEvent('copy');
  await editor.openDocument();

  await editor.pasteContent(clipboardContent);

  expect(await getTodoIds(editor)).toEqual([undefined]);
});
