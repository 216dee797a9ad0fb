import {
  ATTACHMENT_NODE,
  buildNodes,
  expect,
  formatMarkdown,
  IMAGE_NODE,
  TABLE_MARKDOWN,
  test,
} from './editorFixture';
import { HTML_SAMPLES } from './htmlSamples';

const RICH_MARKDOWN = [
  '## Summary',
  '**Demand** is \\(q\\) at $5 and $10.',
  '- One\n  - Nested',
  '> Quote',
  '- [x] Done\n- [ ] Open',
  TABLE_MARKDOWN,
  '```py\nprint(1)\n```',
  '\\[x^2\\]',
  'End',
].join('\n\n');

test.describe('text', () => {
  test('keeps the structure of Markdown', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: RICH_MARKDOWN });

    expect(await editor.getMarkdown()).toBe(formatMarkdown(RICH_MARKDOWN));
  });

  test('reads Markdown that is wrapped in unformatted HTML', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({
      text: '## Title\n- One',
      html: '<div>## Title</div><div>- One</div>',
    });

    expect(await editor.getMarkdown()).toBe('## Title\n\n- One');
  });

  test('reads Markdown from a keyboard’s clipboard key', async ({ editor, page }) => {
    await editor.openDocument();

    await page.keyboard.insertText('## Title\n- One');

    expect(await editor.getMarkdown()).toBe('## Title\n\n- One');
  });

  test('keeps the first heading when pasting after text', async ({ editor }) => {
    await editor.openDocument('Mine');

    await editor.pasteContent({ text: '## Title\n\nBody' });

    expect(await editor.getMarkdown()).toBe('Mine\n\n## Title\n\nBody');
  });

  const PHRASES = [
    [{ text: ' often' }, 'Prices often rise'],
    [{ text: ' often', html: '<span style="color:red"> often</span>' }, 'Prices often rise'],
    [{ text: ' often', html: ' <b>often</b>' }, 'Prices **often** rise'],
    [{ text: ' - 5' }, 'Prices - 5 rise'],
    [{ text: ' of CO<sub>2</sub>' }, 'Prices of CO₂ rise'],
  ];
  for (const [content, expected] of PHRASES) {
    test(`pastes ${JSON.stringify(content)} inside a sentence`, async ({ editor }) => {
      await editor.openDocument('Prices rise');
      await editor.moveCaretAfter('Prices');

      await editor.pasteContent(content);

      expect(await editor.getMarkdown()).toBe(expected);
    });
  }

  test('keeps the asterisks of a multiplication', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: '2*3*4' });

    await expect(editor.note).toHaveText('2*3*4');
  });

  test('makes a table of spreadsheet cells', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'Price\tCoffee\r\n£2\t90\r\n£3\t72\r\n', imageByteCount: 3 });
    await editor.typeText('After');

    expect(await editor.getBlocks()).toEqual(buildNodes(TABLE_MARKDOWN, 'After'));
  });

  test('pastes literally in a code block', async ({ editor }) => {
    await editor.openDocument('```\nx\n```');
    await editor.selectText('x');

    await editor.pasteContent({ text: '# comment\n**kwargs' });

    expect(await editor.getMarkdown()).toBe('```\n# comment\n**kwargs\n```');
  });

  test('links a pasted address', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'https://example.com/a_b' });

    await expect(editor.note.locator('a')).toHaveAttribute('href', 'https://example.com/a_b');
  });

  test('links the selection to a pasted address', async ({ editor }) => {
    await editor.openDocument('Slides');
    await editor.selectText('Slides');

    await editor.pasteContent({ text: 'https://example.com/a' });

    expect(await editor.getMarkdown()).toBe('[Slides](https://example.com/a)');
  });
});

test.describe('HTML', () => {
  for (const { name, html, expected } of HTML_SAMPLES) {
    test(`converts ${name}`, async ({ editor }) => {
      await editor.openDocument();

      await editor.pasteContent({ text: 'plain text', html });

      expect(await editor.getMarkdown()).toBe(formatMarkdown(expected));
    });
  }

  test('keeps every line of a code block that has one element for each', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'a\nb', html: '<pre><code>a</code>\n<code>b</code></pre>' });

    expect(await editor.getMarkdown()).toBe('```\na\nb\n```');
  });

  test('copies every kind of node between notes', async ({ editor }) => {
    const chart = { ...buildNodes(TABLE_MARKDOWN)[0], attrs: { chartType: 'pie' } };
    const marks = [
      { type: 'highlight', attrs: { color: 'pink', flashcardId: 'end' } },
      { type: 'font', attrs: { fontId: 'lora' } },
    ];
    const styledText = { type: 'paragraph', content: [{ type: 'text', text: 'End', marks }] };
    const blocks = buildNodes(
      '## $x$\n\n- [x] Done\n\n$$y$$',
      chart,
      IMAGE_NODE,
      ATTACHMENT_NODE,
      styledText,
    );
    await editor.openDocument(blocks);
    await editor.pressKey('ControlOrMeta+a');
    const clipboardContent = await editor.dispatchClipboardEvent('copy');
    await editor.openDocument();

    await editor.pasteContent(clipboardContent);

    expect(await editor.getBlocks()).toEqual(blocks);
  });
});

test.describe('active content', () => {
  const HTML = `<h2>Safe</h2><script>window.hasRun = true</script>
    <img src="https://example.test/a.png" onerror="window.hasRun = true">
    <iframe src="https://example.test/frame"></iframe><link rel="stylesheet" href="https://example.test/a.css">
    <p style="background:url(https://example.test/b.png)"><a href="javascript:window.hasRun = true">text</a></p>`;

  let requestedUrls;

  // Answers every request locally.
  test.beforeEach(async ({ page }) => {
    requestedUrls = [];
    await page.route('**', (route) => {
      requestedUrls.push(route.request().url());
      return route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' } });
    });
  });

  test('pastes only the inert text', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'Safe text', html: HTML });

    expect(await editor.getMarkdown()).toBe(
      '## Safe\n\n[Picture](https://example.test/a.png)\n\ntext',
    );
  });

  test('runs no pasted script', async ({ editor, page }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'Safe text', html: HTML });

    expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  });

  test('requests no pasted URL', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'Safe text', html: HTML });
    await editor.waitForMessage('change');

    expect(requestedUrls).toEqual([]);
  });

  test('blocks network requests by policy', async ({ editor, page }) => {
    await editor.openDocument();

    const response = page.evaluate(() => fetch('https://example.test/'));

    await expect(response).rejects.toThrow('Failed to fetch');
  });
});

test.describe('limits', () => {
  const TEXT_OF_500_KB = `${'word '.repeat(102_399)}final`;
  const createNestedQuotes = (depth) => `${'<blockquote>'.repeat(depth)}deep`;

  test('accepts 500 KB of text', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: TEXT_OF_500_KB });

    expect(await editor.getMarkdown()).toHaveLength(512_000);
  });

  test('accepts 50 levels of nesting', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: 'deep', html: createNestedQuotes(50) });

    await expect(editor.note.locator('blockquote')).toHaveCount(50);
  });

  const REFUSALS = {
    'over 500 KB': { text: `${TEXT_OF_500_KB}s` },
    'more than 50 levels': { text: 'deep', html: createNestedQuotes(51) },
    'over 50,000 cells': {
      text: 'x',
      html: `<table>${'<tr><td colspan="1000">x'.repeat(51)}</table>`,
    },
  };
  for (const [reason, content] of Object.entries(REFUSALS)) {
    test(`refuses content that is ${reason}`, async ({ editor }) => {
      await editor.openDocument('Mine');

      await editor.pasteContent(content);

      expect((await editor.waitForMessage('error')).userMessage).toContain(reason);
      expect(await editor.getMarkdown()).toBe('Mine');
    });
  }
});

for (const [listName, text, expected] of [
  ['bullets', '- b\n- c', '- a\n- b\n- c!\n- d'],
  ['numbers', '1. b\n2. c', '- a\n\n1. b\n2. c!\n\n- d'],
]) {
  test(`replaces an empty bullet with pasted ${listName}`, async ({ editor }) => {
    await editor.openDocument('- a\n- d');
    await editor.moveCaretAfter('a');
    await editor.pressKey('Enter');

    await editor.pasteContent({ text });
    await editor.typeText('!');

    expect(await editor.getMarkdown()).toBe(formatMarkdown(expected));
  });
}

test('replaces an empty bullet with a list copied from a note', async ({ editor }) => {
  await editor.openDocument('- b\n- c');
  await editor.moveCaretAfter('b');
  await editor.pressKey('Control+a');
  const content = await editor.dispatchClipboardEvent('copy');
  await editor.openDocument('- a');
  await editor.moveCaretAfter('a');
  await editor.pressKey('Enter');

  await editor.pasteContent(content);

  expect(await editor.getMarkdown()).toBe(formatMarkdown('- a\n- b\n- c'));
});
