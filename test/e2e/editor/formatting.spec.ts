import { expect, formatMarkdown, test } from './editorFixture';

const LINK_MARKDOWN = 'See [the paper](https://example.com/a) today';

test.describe('commands', () => {
  const CASES = [
    [{ type: 'toggleTextStyle', textStyle: 'bold' }, 'Price **rises**'],
    [{ type: 'toggleTextStyle', textStyle: 'code' }, 'Price `rises`'],
    [{ type: 'setLink', href: 'https://example.com' }, 'Price [rises](https://example.com)'],
    [{ type: 'setLink', href: 'javascript:alert(1)' }, 'Price rises'],
    [{ type: 'setBlockType', blockType: 'heading3' }, '### Price rises'],
    [{ type: 'setBlockType', blockType: 'codeBlock' }, '```\nPrice rises\n```'],
    [{ type: 'toggleQuote' }, '> Price rises'],
    [{ type: 'toggleList', listType: 'orderedList' }, '1. Price rises'],
    [{ type: 'toggleList', listType: 'taskList' }, '- [ ] Price rises'],
  ];
  for (const [command, expected] of CASES) {
    test(`applies ${JSON.stringify(command)}`, async ({ editor }) => {
      await editor.openDocument('Price rises');
      await editor.selectText('rises');

      await editor.runCommand(command);

      expect(await editor.getMarkdown()).toBe(expected);
    });
  }

  test('replaces one highlight color with another', async ({ editor }) => {
    await editor.openDocument('Price');
    await editor.selectText('Price');
    await editor.runCommand({ type: 'setHighlight', color: 'yellow' });

    await editor.runCommand({ type: 'setHighlight', color: 'pink' });

    const [{ content }] = await editor.getBlocks();
    expect(content[0].marks).toEqual([
      { type: 'highlight', attrs: { color: 'pink', flashcardId: expect.any(String) } },
    ]);
  });

  test('formats the selection that was made before a sheet opened', async ({ editor }) => {
    await editor.openDocument('Price rises');
    await editor.selectText('rises');
    await editor.sendMessage({ type: 'blur' });

    await editor.runCommand({ type: 'setFont', fontId: 'lora' });

    await expect(editor.note.locator('[data-font="lora"]')).toHaveText('rises');
  });

  test('requests the font of a selection', async ({ editor }) => {
    await editor.openDocument('Price');
    await editor.selectText('Price');

    await editor.runCommand({ type: 'setFont', fontId: 'lora' });

    const { request } = await editor.waitForMessage('resourceRequested');
    expect(request).toEqual({ type: 'font', fontId: 'lora' });
  });

  test('indents a list item', async ({ editor }) => {
    await editor.openDocument('- One\n- Two');

    await editor.runCommand({ type: 'indent' });

    expect(await editor.getMarkdown()).toBe(formatMarkdown('- One\n  - Two'));
  });
});

test.describe('selection state', () => {
  test('describes the formatting at the caret', async ({ editor }) => {
    await editor.openDocument('> - **Price** rises');

    await editor.moveCaretAfter('Pri');

    expect(await editor.getSelection()).toMatchObject({
      isFocused: true,
      textStyles: ['bold'],
      isInQuote: true,
      listType: 'bulletList',
      canUndo: false,
    });
  });

  test('is not sent again while the student types', async ({ editor }) => {
    await editor.openDocument('Price');
    await editor.typeText('s');
    const earlierMessages = await editor.getMessages('selectionChanged');

    await editor.typeText(' rise');

    expect(await editor.getMessages('selectionChanged')).toEqual(earlierMessages);
  });
});

test.describe('links', () => {
  test('asks the app to open a link tapped while reading', async ({ editor, page }) => {
    await editor.openDocument(LINK_MARKDOWN, { shouldFocus: false });

    await page.getByText('the paper').click();

    expect(await editor.getMessages('linkPressed')).toEqual([{ href: 'https://example.com/a' }]);
  });

  test('selects a link tapped while writing', async ({ editor, page }) => {
    await editor.openDocument(LINK_MARKDOWN);

    await page.getByText('the paper').click();

    await expect
      .poll(() => editor.getSelection())
      .toMatchObject({ link: { href: 'https://example.com/a', text: 'the paper' } });
  });

  test('replaces the link around the caret', async ({ editor }) => {
    await editor.openDocument(LINK_MARKDOWN);
    await editor.moveCaretAfter('the');

    await editor.runCommand({ type: 'setLink', href: 'https://example.com/b', text: 'slides' });

    expect(await editor.getMarkdown()).toBe('See [slides](https://example.com/b) today');
  });

  test('removes the link around the caret', async ({ editor }) => {
    await editor.openDocument(LINK_MARKDOWN);
    await editor.moveCaretAfter('the');

    await editor.runCommand({ type: 'removeLink' });

    expect(await editor.getMarkdown()).toBe('See the paper today');
  });
});

test.describe('hardware keyboard', () => {
  const CASES = [
    ['b', '**Price**'],
    ['i', '*Price*'],
    ['e', '`Price`'],
    ['Shift+s', '~~Price~~'],
    ['Shift+h', '<mark>Price</mark>'],
    ['Alt+2', '## Price'],
    ['Shift+b', '> Price'],
    ['Shift+7', '1. Price'],
    ['Shift+8', '- Price'],
    ['Shift+9', '- [ ] Price'],
  ];
  for (const [keys, expected] of CASES) {
    test(`Mod+${keys} gives ${expected}`, async ({ editor }) => {
      await editor.openDocument('Price');
      await editor.selectText('Price');

      await editor.pressKey(`ControlOrMeta+${keys}`);

      expect(await editor.getMarkdown()).toBe(formatMarkdown(expected));
    });
  }

  for (const [key, action] of Object.entries({ k: 'editLink', f: 'find' })) {
    test(`Mod+${key} asks the app for ${action}`, async ({ editor }) => {
      await editor.openDocument('Price');

      await editor.pressKey(`ControlOrMeta+${key}`);

      expect(await editor.getMessages('shortcutPressed')).toEqual([{ action }]);
    });
  }
});
