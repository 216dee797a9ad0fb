import {
  buildNodes,
  expect,
  formatMarkdown,
  IMAGE_NODE,
  TABLE_MARKDOWN,
  test,
} from './editorFixture';

const PROMPT = { type: 'paragraph', attrs: { prompt: 'What is unclear?' } };
const LONG_MARKDOWN = Array.from({ length: 300 }, (_, index) => `Line ${index}.`).join('\n\n');

test.describe('Markdown shortcuts', () => {
  const SHORTCUTS = [
    '## Heading',
    '> Quote',
    '- Bullet',
    '3. Third',
    '- [ ] To-do',
    '- [x] Done',
    '**bold** plain',
    '*italic* plain',
    '~~struck~~ plain',
    '`code` plain',
    '[site](https://example.com) plain',
    'Area $r^2$ plain',
    'Twice $2x$ plain',
    'Sum \\(a+b\\) plain',
    'Costs $5 and $10 each',
    'Costs $5-$10 each',
    'Area is 2 * 3 * 4',
    'Open main.py now',
    'So y=$x^2$ in $HOME/$USER',
    '==P = MC== (**bold**) ***both*** plain',
    '**area $r^2$ here** and ==**nested**== plain',
    'See:**bold** «**mot**» plain',
    'これは**重要**で==必要==です',
    'At $P^{*} + Q^{*}$ plain',
    'So $a *b* c$ and `x *y* z` plain',
    'Call __init__ first',
    'Only $5 is **cheap** here',
  ];

  test('converts a formula that ends its line', async ({ editor }) => {
    await editor.openDocument();

    await editor.typeText('Twice $2x$\nNext');

    expect(await editor.getMarkdown()).toBe(formatMarkdown('Twice $2x$\n\nNext'));
  });

  for (const markdown of SHORTCUTS) {
    test(`typing ${markdown} equals importing it`, async ({ editor }) => {
      await editor.openDocument();

      await editor.typeText(markdown);

      expect(await editor.getMarkdown()).toBe(formatMarkdown(markdown));
    });
  }

  test('highlights text between double equals signs', async ({ editor }) => {
    await editor.openDocument();

    await editor.typeText('==key term== plain');

    await expect(editor.note.getByRole('mark')).toHaveText('key term');
  });

  test('continues below a typed block formula', async ({ editor }) => {
    await editor.openDocument();

    await editor.typeText('$$x^2$$Next');

    expect(await editor.getBlocks()).toEqual(buildNodes('$$x^2$$\n\nNext'));
  });

  test('links a typed address', async ({ editor }) => {
    await editor.openDocument();

    await editor.typeText('www.example.com ');

    await expect(editor.note.locator('a')).toHaveAttribute('href', 'https://www.example.com');
  });
});

test.describe('template prompts', () => {
  test('shows the prompt of an empty paragraph', async ({ editor }) => {
    await editor.openDocument(['## Questions', PROMPT]);

    await expect(editor.note.locator('.is-empty')).toHaveAttribute(
      'data-prompt',
      'What is unclear?',
    );
  });

  test('hides an answered prompt', async ({ editor }) => {
    await editor.openDocument(['## Questions', PROMPT]);

    await editor.typeText('A');

    await expect(editor.note.locator('.is-empty')).toHaveCount(0);
  });

  test('shows the prompt again when its answer is deleted', async ({ editor }) => {
    await editor.openDocument(['## Questions', PROMPT]);
    await editor.typeText('A');

    await editor.pressKey('Backspace');

    await expect(editor.note.locator('.is-empty')).toHaveCount(1);
  });

  for (const precedingText of ['one', 'one two']) {
    test(`does not copy the prompt on Enter after "${precedingText}"`, async ({ editor }) => {
      await editor.openDocument([PROMPT]);
      await editor.typeText('one two');
      await editor.moveCaretAfter(precedingText);

      await editor.pressKey('Enter');

      const blocks = await editor.getBlocks();
      expect(blocks.map(({ attrs }) => attrs)).toEqual([PROMPT.attrs, undefined]);
    });
  }

  test('keeps selected text when a template is inserted', async ({ editor }) => {
    await editor.openDocument('My words');
    await editor.selectText('My');

    await editor.runCommand({ type: 'insertNodes', nodes: buildNodes('## Questions', PROMPT) });

    expect(await editor.getBlocks()).toEqual(buildNodes('My words\n\n## Questions', PROMPT));
  });

  test('puts the caret in the first prompt of a template', async ({ editor }) => {
    await editor.openDocument('', { shouldFocus: false });
    const nodes = buildNodes('## Cues', PROMPT, '## Summary', PROMPT);

    await editor.runCommand({ type: 'insertNodes', nodes });
    await editor.typeText('Answer');

    expect(await editor.getMarkdown()).toBe('## Cues\n\nAnswer\n\n## Summary');
  });
});

test.describe('caret', () => {
  test('continues the last paragraph after a tap below it', async ({ editor, page }) => {
    await editor.openDocument('Demand', { shouldFocus: false });

    await page.mouse.click(40, 700);
    await editor.typeText(' falls');

    expect(await editor.getMarkdown()).toBe('Demand falls');
  });

  for (const lastBlock of buildNodes(TABLE_MARKDOWN, IMAGE_NODE, '```\ncode\n```')) {
    test(`starts a paragraph after a tap below a final ${lastBlock.type}`, async ({
      editor,
      page,
    }) => {
      await editor.openDocument([lastBlock], { shouldFocus: false });

      await page.mouse.click(40, 700);
      await editor.typeText('After');

      expect(await editor.getBlocks()).toEqual(buildNodes(lastBlock, 'After'));
    });
  }

  test('starts a paragraph after a tap between two images', async ({ editor, page }) => {
    await editor.openDocument([IMAGE_NODE, IMAGE_NODE], { shouldFocus: false });
    const secondImage = await page.getByRole('button', { name: 'Picture' }).last().boundingBox();

    await page.mouse.click(100, secondImage.y - 6);
    await editor.typeText('Caption');

    expect(await editor.getBlocks()).toEqual(buildNodes(IMAGE_NODE, 'Caption', IMAGE_NODE));
  });

  test('keeps the order of letters typed within a frame of Enter', async ({ editor }) => {
    await editor.openDocument('One');

    await editor.note.evaluate((note) => {
      note.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter' }));
      for (const letter of 'Two') document.execCommand('insertText', false, letter);
    });

    expect(await editor.getMarkdown()).toBe('One\n\nTwo');
  });

  test('stays in view when the viewport shrinks', async ({ editor, page }) => {
    await editor.openDocument(LONG_MARKDOWN);

    await page.setViewportSize({ width: 390, height: 400 });

    await expect(page.getByText('Line 299.')).toBeInViewport({ ratio: 1 });
  });

  test('opens the next note at its top', async ({ editor, page }) => {
    await editor.openDocument(LONG_MARKDOWN);

    await editor.openDocument(LONG_MARKDOWN, { shouldFocus: false });

    await expect(page.getByText('Spring, Week 4')).toBeInViewport();
  });
});

test('leaves the system’s text assistance on', async ({ editor }) => {
  await editor.openDocument();

  await expect(editor.note).toHaveAttribute('spellcheck', 'true');
  await expect(editor.note).toHaveAttribute('autocorrect', 'on');
});

test('keeps a line that wraps while typing above the keyboard', async ({ editor, page }) => {
  await editor.openDocument('Start');
  await page.setViewportSize({ width: 390, height: 400 });

  await page.keyboard.insertText(' word'.repeat(120));

  const { y, height } = await editor.note.boundingBox();
  expect(y + height).toBeLessThan(400);
});
