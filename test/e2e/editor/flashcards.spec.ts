import { createDocument, createFlashcardNode } from '@/domain/document/documentContent';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';

import { buildNodes, expect, IMAGE_NODE, test } from './editorFixture';

const NEW_ID = expect.not.stringMatching(/^original$/);

/** The one flashcard in `markdown` has the id "original". */
function openWithFlashcard(editor, markdown) {
  return editor.openDocument(
    buildNodes(markdown).map((node) => mapFlashcardIds(node, () => 'original')),
  );
}

async function listIds(editor) {
  return findFlashcards(createDocument(await editor.getBlocks())).map(({ id }) => id);
}

for (const [typedText, expectedMarkdown] of [
  ['Aspirin :: COX\nWarfarin :: Vitamin K\nEnd', 'Aspirin :: COX\n\nWarfarin :: Vitamin K\n\nEnd'],
  ['- Drugs\n**Aspirin** :: $x$', '- Drugs\n\n**Aspirin** :: $x$'],
  ['std::vector and `f :: Int`', 'std::vector and `f :: Int`'],
]) {
  test(`converts the typed text ${JSON.stringify(typedText)}`, async ({ editor }) => {
    await editor.openDocument();

    await editor.typeText(typedText);

    expect(await editor.getMarkdown()).toBe(expectedMarkdown);
  });
}

for (const [format, html] of [
  ['Markdown', ''],
  ['formatted text', '<ul><li><b>Aspirin</b> :: COX</li><li>std::vector</li></ul>'],
]) {
  test(`converts a line pasted as ${format}`, async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ text: '- **Aspirin** :: COX\n- std::vector', html });

    expect(await editor.getMarkdown()).toBe('**Aspirin** :: COX\n\n- std::vector');
  });
}

test('gives an id to a pasted flashcard', async ({ editor }) => {
  await editor.openDocument();

  await editor.pasteContent({ text: 'Aspirin :: COX', html: '<b>Aspirin</b> :: COX' });

  expect(await listIds(editor)).toEqual([NEW_ID]);
});

test('restores a typed separator on Backspace', async ({ editor }) => {
  await editor.openDocument();
  await editor.typeText('map :: ');

  await editor.pressKey('Backspace');

  expect(await editor.getMarkdown()).toBe('map \\::');
});

test('inserts an image into the side that has the caret', async ({ editor }) => {
  await editor.openDocument();
  await editor.runCommand({ type: 'insertNodes', nodes: [createFlashcardNode()] });

  await editor.runCommand({ type: 'insertNodes', nodes: [IMAGE_NODE] });
  await editor.typeText('\nA neuron');

  const [{ content: sides }] = await editor.getBlocks();
  expect(sides).toMatchObject([{ content: [IMAGE_NODE] }, { content: buildNodes('A neuron') }]);
});

test('keeps the id of a highlight that is retyped', async ({ editor }) => {
  await openWithFlashcard(editor, 'Aspirin blocks ==COX== enzymes');
  await editor.selectText('COX');

  await editor.typeText('cyclooxygenase');

  expect(await listIds(editor)).toEqual(['original']);
});

test('keeps the id of a highlight that is cut and pasted', async ({ editor }) => {
  await openWithFlashcard(editor, 'Ibuprofen blocks\n\nAspirin blocks ==COX== enzymes');
  await editor.selectText('COX');
  const clipboardContent = await editor.dispatchClipboardEvent('cut');
  await editor.moveCaretAfter('Ibuprofen blocks');

  await editor.pasteContent(clipboardContent);

  expect(await listIds(editor)).toEqual(['original']);
});

test('gives a new id to a copy that is pasted above its original', async ({ editor }) => {
  await openWithFlashcard(editor, 'Ibuprofen blocks\n\nAspirin blocks ==COX== enzymes');
  await editor.selectText('COX');
  const clipboardContent = await editor.dispatchClipboardEvent('copy');
  await editor.moveCaretAfter('Ibuprofen blocks');

  await editor.pasteContent(clipboardContent);

  expect(await listIds(editor)).toEqual([NEW_ID, 'original']);
});

test('moves a two-sided flashcard whose text is cut and pasted', async ({ editor }) => {
  await openWithFlashcard(editor, 'Top\n\nQ :: A\n\nEnd');
  await editor.selectText('Q');
  await editor.pressKey('Shift+ArrowRight');
  await editor.pressKey('Shift+ArrowRight');
  await editor.note.evaluate(() => document.dispatchEvent(new Event('selectionchange')));
  const clipboardContent = await editor.dispatchClipboardEvent('cut');
  await editor.moveCaretAfter('End');

  await editor.pasteContent(clipboardContent);

  expect(await editor.getMarkdown()).toBe('Top\n\nEnd\n\nQ :: A');
  expect(await listIds(editor)).toEqual(['original']);
});

test('pastes the text of one side without its flashcard', async ({ editor }) => {
  await openWithFlashcard(editor, 'Top\n\nAspirin :: COX');
  await editor.selectText('COX');
  const clipboardContent = await editor.dispatchClipboardEvent('copy');
  await editor.moveCaretAfter('Top');

  await editor.pasteContent(clipboardContent);

  expect(await editor.getMarkdown()).toBe('TopCOX\n\nAspirin :: COX');
});

test('replaces an id when the app asks', async ({ editor }) => {
  await openWithFlashcard(editor, 'Aspirin blocks ==COX==');
  const edit = { type: 'replaceFlashcardIds', replacements: [['original', 'copy']] };

  await editor.sendMessage({ type: 'applyEdit', editId: 1, edit });

  expect(await listIds(editor)).toEqual(['copy']);
});
