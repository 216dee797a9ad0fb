import { expect, formatMarkdown, test } from './editorFixture';

const OPTIONS = { shouldFocus: true, classDivider: { label: 'Tutorial', classStartsAt: 1 } };

test('leaves the note unchanged until the first input', async ({ editor }) => {
  await editor.openDocument('Lecture', OPTIONS);

  await editor.sendMessage({ type: 'close' });

  expect(await editor.getMessages('change')).toEqual([]);
});

for (const text of ['Prices', '- Prices']) {
  test(`adds the divider above a typed "${text}"`, async ({ editor }) => {
    await editor.openDocument('- Lecture', OPTIONS);

    await editor.typeText(text);

    expect(await editor.getMarkdown()).toBe(
      formatMarkdown(`- Lecture\n\n---\n\n## Tutorial\n\n${text}`),
    );
  });
}

test('keeps a word that the keyboard is composing', async ({ editor }) => {
  await editor.openDocument('Lecture', OPTIONS);

  await editor.composeText('Pr');
  await editor.composeText('Prices');
  await editor.sendMessage({ type: 'flush' });

  await expect
    .poll(() => editor.getMarkdown())
    .toBe(formatMarkdown('Lecture\n\n---\n\n## Tutorial\n\nPrices'));
});

test('adds one divider for a class', async ({ editor }) => {
  await editor.openDocument('', OPTIONS);
  await editor.typeText('Prices');

  await editor.openDocument(await editor.getBlocks(), OPTIONS);
  await editor.typeText(' rise');

  expect(await editor.getMarkdown()).toBe(formatMarkdown('## Tutorial\n\nPrices rise'));
});
