import { buildNodes, expect, IMAGE_NODE, TABLE_MARKDOWN, test } from './editorFixture';

const EMBEDDED_IMAGE = '<img src="data:image/png;base64,AAAA">';
const IMAGE_BETWEEN_PARAGRAPHS = `<p>Before</p><p class="MsoNormal">${EMBEDDED_IMAGE}</p><p>After</p>`;

function pasteHtml(editor, html) {
  return editor.pasteContent({ text: 'plain text', html });
}

/** Answers the latest `imagePasted` as the app does. */
async function storeImage(editor) {
  const { placeholder } = await editor.waitForMessage('imagePasted');
  await editor.runCommand({ type: 'insertNodes', nodes: [IMAGE_NODE], placeholder });
}

test.describe('an embedded image', () => {
  test('is sent to the app', async ({ editor }) => {
    await editor.openDocument();

    await pasteHtml(editor, IMAGE_BETWEEN_PARAGRAPHS);

    expect(await editor.waitForMessage('imagePasted')).toEqual({
      mimeType: 'image/png',
      base64: 'AAAA',
      placeholder: '[Picture 1]',
    });
  });

  test('is read from a blob URL', async ({ editor, page }) => {
    await editor.openDocument();
    const url = await page.evaluate(() => URL.createObjectURL(new Blob(['pixels'])));

    await pasteHtml(editor, `<img src="${url}">`);

    expect((await editor.waitForMessage('imagePasted')).base64).toBe('cGl4ZWxz');
  });

  test('does not count towards the HTML length limit', async ({ editor }) => {
    await editor.openDocument();

    await pasteHtml(editor, `<h2>Title</h2><img src="data:image/svg+xml,${'A'.repeat(1e7)}">`);

    await expect(editor.note.getByRole('heading')).toHaveText('Title');
  });

  const POSITIONS = {
    'between paragraphs': [IMAGE_BETWEEN_PARAGRAPHS, ['Before', IMAGE_NODE, 'After']],
    'inside a sentence': [`<p>Before${EMBEDDED_IMAGE}After</p>`, ['Before', IMAGE_NODE, 'After']],
    'at the start of a sentence': [`<p>${EMBEDDED_IMAGE}After</p>`, [IMAGE_NODE, 'After']],
    'below its table': [
      `<table><tr><td>Graph<td>${EMBEDDED_IMAGE}</table><p>After</p>`,
      ['|Graph|[Picture 1]|\n|-|-|', IMAGE_NODE, 'After'],
    ],
  };
  for (const [position, [html, expectedParts]] of Object.entries(POSITIONS)) {
    test(`is added ${position}`, async ({ editor }) => {
      await editor.openDocument();
      await pasteHtml(editor, html);

      await storeImage(editor);

      expect(await editor.getBlocks()).toEqual(buildNodes(...expectedParts));
    });
  }

  test('leaves the caret below it at the end of a paste', async ({ editor }) => {
    await editor.openDocument();
    await pasteHtml(editor, `<p>Before</p><p>${EMBEDDED_IMAGE}</p>`);
    await storeImage(editor);

    await editor.typeText('After');

    expect(await editor.getBlocks()).toEqual(buildNodes('Before', IMAGE_NODE, 'After'));
  });

  test('does not replace the placeholder of an earlier paste', async ({ editor }) => {
    await editor.openDocument('[Picture 1]');

    await pasteHtml(editor, EMBEDDED_IMAGE);

    expect((await editor.waitForMessage('imagePasted')).placeholder).toBe('[Picture 2]');
  });

  test('is not added once the paste is undone', async ({ editor }) => {
    await editor.openDocument('Mine');
    await pasteHtml(editor, IMAGE_BETWEEN_PARAGRAPHS);
    await editor.runCommand({ type: 'undo' });

    await storeImage(editor);

    expect(await editor.getMarkdown()).toBe('Mine');
  });

  test('is not sent after the 30th of a paste', async ({ editor }) => {
    await editor.openDocument();

    await pasteHtml(editor, EMBEDDED_IMAGE.repeat(31));

    expect((await editor.waitForMessage('error')).userMessage).toContain('up to 30 pictures');
    expect(await editor.getMessages('imagePasted')).toHaveLength(30);
  });
});

const TEXT_REPLACEMENTS = {
  'a remote image': [
    '<img src="https://example.test/a.png" alt="Demand">',
    '[Demand](https://example.test/a.png)',
  ],
  'a linked remote image': [
    '<a href="https://example.test/"><img src="https://example.test/a.png"></a>',
    '[Picture](https://example.test/)',
  ],
  'an emoji': ['<b>Good</b> <img src="https://example.test/a.png" alt="🙂">', '**Good** 🙂'],
  'an icon': ['<b>Site</b><img src="https://example.test/a.png" width=32 height=32>', '**Site**'],
};
for (const [name, [html, expected]] of Object.entries(TEXT_REPLACEMENTS)) {
  test(`converts ${name} to ${expected}`, async ({ editor }) => {
    await editor.openDocument();

    await pasteHtml(editor, html);

    expect(await editor.getMarkdown()).toBe(expected);
  });
}

for (const source of ['file:///clip_image001.png', 'data:image/png;base64,?']) {
  test(`tells the student that ${source} is unreadable`, async ({ editor }) => {
    await editor.openDocument();

    await pasteHtml(editor, `<img src="${source}">`);

    expect((await editor.waitForMessage('error')).userMessage).toBe(
      'Not every picture could be pasted. Copy each missing one on its own.',
    );
    await expect(editor.note).toHaveText('[Picture 1]');
  });
}

test('keeps a note’s image that is pasted in a table', async ({ editor }) => {
  await editor.openDocument([IMAGE_NODE]);
  await editor.note.getByRole('button', { name: 'Picture' }).click();
  const clipboardContent = await editor.dispatchClipboardEvent('copy');
  await editor.openDocument([TABLE_MARKDOWN, 'After']);
  await editor.moveCaretAfter('90');

  await editor.pasteContent(clipboardContent);

  expect(await editor.getBlocks()).toEqual(buildNodes(TABLE_MARKDOWN, IMAGE_NODE, 'After'));
});
