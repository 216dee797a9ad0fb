import { getDefaultAppearance } from '@/theme/noteAppearance';
import { buildOpenMessage, HEADER } from '@test/support/editorMessages';

import { buildNodes, expect, TABLE_MARKDOWN, test } from './editorFixture';

const APPEND_MESSAGE = {
  type: 'applyEdit',
  editId: 7,
  edit: { type: 'appendNodes', nodes: buildNodes('Shared') },
};

test.describe('opening and closing', () => {
  test('announces that the page is ready', async ({ editor }) => {
    expect(await editor.getAllMessages()).toEqual([{ type: 'ready' }]);
  });

  test('sends no change for a note that is only read', async ({ editor, page }) => {
    await editor.openDocument(TABLE_MARKDOWN, { shouldFocus: false });

    await page.getByText('Coffee').click();

    expect(await editor.getMessages('change')).toEqual([]);
  });

  test('sends only the typed character', async ({ editor }) => {
    await editor.openDocument('First\n\nSecond');

    await editor.typeText('s');

    expect(await editor.getMessages('change')).toEqual([
      {
        revision: 1,
        appliedEditIds: [],
        path: [1, 0],
        startIndex: 6,
        deleteCount: 0,
        nodes: [{ type: 'text', text: 's' }],
      },
    ]);
  });

  test('sends the whole document on request', async ({ editor }) => {
    await editor.openDocument('Demand');
    await editor.typeText('s');

    await editor.sendMessage({ type: 'requestDocument' });

    expect(await editor.waitForMessage('document')).toEqual({
      revision: 1,
      appliedEditIds: [],
      document: { type: 'doc', content: buildNodes('Demands') },
    });
  });

  test('reports a document that it cannot show', async ({ editor }) => {
    await editor.sendMessage(buildOpenMessage({ type: 'doc', content: [{ type: 'video' }] }));

    expect((await editor.waitForMessage('error')).userMessage).toContain('can’t be shown');
  });

  test('does not undo into the previous note', async ({ editor }) => {
    await editor.openDocument('First');
    await editor.pressKey('Backspace');
    await editor.openDocument('Second');

    await editor.runCommand({ type: 'undo' });

    expect(await editor.getMarkdown()).toBe('Second');
  });

  test('ignores a message for the previous note', async ({ editor }) => {
    await editor.openDocument('First');
    await editor.openDocument('Second');

    await editor.sendMessage({ ...APPEND_MESSAGE, editorInstanceId: 'instance-1' });

    await expect(editor.note).toHaveText('Second');
  });
});

test.describe('composition', () => {
  test('delivers composed text before closing', async ({ editor }) => {
    await editor.openDocument('Elastic');
    await editor.composeText('ity');

    await editor.sendMessage({ type: 'close' });
    await editor.waitForMessage('closed');

    expect(await editor.getMarkdown()).toBe('Elasticity');
  });

  test('continues typing after a flush', async ({ editor }) => {
    await editor.openDocument('Elastic');
    await editor.composeText('ity');

    await editor.sendMessage({ type: 'flush' });
    await editor.waitForMessage('flushed');
    await editor.typeText('?');

    expect(await editor.getMarkdown()).toBe('Elasticity?');
  });

  test('keeps composed text out of the next note', async ({ editor }) => {
    await editor.openDocument('Elastic');
    await editor.composeText('ity');

    await editor.openDocument('Contract');
    await editor.typeText('s');

    expect(await editor.getMarkdown()).toBe('Contracts');
  });

  test('commits composed text before a command', async ({ editor }) => {
    await editor.openDocument('Elastic');
    await editor.composeText('ity');

    await editor.runCommand({ type: 'setBlockType', blockType: 'heading2' });

    await expect.poll(() => editor.getMarkdown()).toBe('## Elasticity');
  });

  test('does not report a loss of focus while committing', async ({ editor }) => {
    await editor.openDocument('Elastic');
    await editor.composeText('ity');

    await editor.sendMessage({ type: 'flush' });
    await editor.waitForMessage('flushed');

    const messages = await editor.getMessages('selectionChanged');
    expect(messages.map(({ selection }) => selection.isFocused)).not.toContain(false);
  });

  test('keeps composing through an outside edit', async ({ editor, page }) => {
    await editor.openDocument('Tokyo:');
    await editor.composeText('とう');

    await editor.sendMessage(APPEND_MESSAGE);
    await page.keyboard.insertText('東京');

    await expect.poll(() => editor.getMarkdown()).toBe('Tokyo:東京\n\nShared');
  });
});

test.describe('outside edits', () => {
  test('acknowledges an edit in the change that contains it', async ({ editor }) => {
    await editor.openDocument('Mine');

    await editor.sendMessage(APPEND_MESSAGE);

    expect(await editor.getMessages('change')).toMatchObject([
      { appliedEditIds: [7], nodes: buildNodes('Shared') },
    ]);
  });

  test('acknowledges an edit that has no effect', async ({ editor }) => {
    await editor.openDocument('Mine');
    const edit = { type: 'setTodoChecked', todoId: 'unlinked', isChecked: true };

    await editor.sendMessage({ type: 'applyEdit', editId: 8, edit });

    expect(await editor.getMessages('change')).toMatchObject([
      { appliedEditIds: [8], deleteCount: 0, nodes: [] },
    ]);
  });

  test('applies a repeated edit once', async ({ editor }) => {
    await editor.openDocument('Mine');

    await editor.sendMessage(APPEND_MESSAGE);
    await editor.sendMessage(APPEND_MESSAGE);

    expect(await editor.getMarkdown()).toBe('Mine\n\nShared');
  });

  test('keeps an edit when the student undoes their typing', async ({ editor }) => {
    await editor.openDocument('Mine');
    await editor.typeText('s');
    await editor.sendMessage(APPEND_MESSAGE);

    await editor.runCommand({ type: 'undo' });

    expect(await editor.getMarkdown()).toBe('Mine\n\nShared');
  });
});

test.describe('header and appearance', () => {
  test('updates the header', async ({ editor, page }) => {
    await editor.openDocument();

    await editor.sendMessage({ type: 'setHeader', header: { ...HEADER, statusLabel: 'Saving…' } });

    await expect(page.getByText('Saving…')).toBeVisible();
  });

  test('reports a tap on the module title', async ({ editor, page }) => {
    await editor.openDocument();

    await page.getByRole('button', { name: 'Microeconomics' }).click();

    expect(await editor.getMessages('moduleTitlePressed')).toHaveLength(1);
  });

  test('applies a new text size', async ({ editor }) => {
    await editor.openDocument('Text');
    const appearance = { ...getDefaultAppearance('light'), textSize: 'extraLarge' };

    await editor.sendMessage({ type: 'setAppearance', appearance });

    await expect(editor.note).toHaveCSS('font-size', '24px');
  });

  test('requests only the font for a plain note', async ({ editor }) => {
    await editor.openDocument('Text');

    expect(await editor.getMessages('resourceRequested')).toEqual([
      { request: { type: 'font', fontId: 'inter' } },
    ]);
  });

  test('requests the font before the first note', async ({ editor }) => {
    await editor.sendMessage({ type: 'preload', appearance: getDefaultAppearance('light') });

    expect(await editor.getAllMessages()).toMatchObject([
      { type: 'ready' },
      { type: 'resourceRequested', request: { type: 'font', fontId: 'inter' } },
    ]);
  });

  test('ignores a preload while a note is open', async ({ editor }) => {
    await editor.openDocument('Text');

    const appearance = { ...getDefaultAppearance('light'), fontScale: 2 };
    await editor.sendMessage({ type: 'preload', appearance });

    await expect(editor.note).toHaveCSS('font-size', '17px');
  });

  test('keeps fonts and libraries for the next note', async ({ editor }) => {
    await editor.openDocument('$x$');
    await editor.answerResourceRequests();

    await editor.openDocument('$y$');

    expect(await editor.getMessages('resourceRequested')).toEqual([]);
  });
});
