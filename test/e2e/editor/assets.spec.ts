import {
  ATTACHMENT_NODE,
  buildNodes,
  expect,
  IMAGE_NODE,
  TABLE_MARKDOWN,
  test,
} from './editorFixture';

const [TABLE] = buildNodes(TABLE_MARKDOWN);
const MEGABYTE = 1024 * 1024;

async function answerImageRequest(editor) {
  await expect
    .poll(() => editor.waitForMessage('resourceRequested'))
    .toMatchObject({ request: { type: 'image' } });
  await editor.answerResourceRequests();
}

async function deleteImage(editor) {
  await editor.note.getByRole('button', { name: 'Picture' }).click();
  await editor.runCommand({ type: 'deleteSelectedNode' });
  return (await editor.waitForMessage('nodesDeleted')).deletions[0];
}

test.describe('images and attachments', () => {
  test('leaves no blank line where an image was deleted', async ({ editor }) => {
    await editor.openDocument(['Before', IMAGE_NODE, '## After']);

    await deleteImage(editor);

    expect(await editor.getBlocks()).toMatchObject([{ type: 'paragraph' }, { type: 'heading' }]);
  });

  test('shows the image that the app sends', async ({ editor }) => {
    await editor.openDocument([IMAGE_NODE]);

    await answerImageRequest(editor);

    await expect(editor.note.locator('img')).toHaveJSProperty('naturalWidth', 800);
  });

  test('says when an image is missing', async ({ editor }) => {
    await editor.openDocument([{ type: 'image', attrs: { assetId: 'deleted' } }]);

    await answerImageRequest(editor);

    await expect(editor.note).toHaveText('This picture is missing');
  });

  test('reports a tap on an attachment', async ({ editor, page }) => {
    await editor.openDocument([ATTACHMENT_NODE]);

    await page.getByRole('button', { name: 'Slides.pdf' }).click();

    expect(await editor.getMessages('assetPressed')).toEqual([{ node: ATTACHMENT_NODE }]);
  });

  test('continues below an inserted image', async ({ editor }) => {
    await editor.openDocument('Before');

    await editor.runCommand({ type: 'insertNodes', nodes: [IMAGE_NODE] });
    await editor.typeText('After');

    expect(await editor.getBlocks()).toEqual(buildNodes('Before', IMAGE_NODE, 'After'));
  });

  test('keeps a selected image when the student types', async ({ editor }) => {
    await editor.openDocument([IMAGE_NODE]);
    await editor.pressKey('ArrowLeft');

    await editor.typeText('After');

    expect(await editor.getBlocks()).toEqual(buildNodes(IMAGE_NODE, 'After'));
  });

  for (const [name, enterInput] of [
    ['a paste', (editor) => editor.pasteContent({ text: 'After' })],
    ['a composition', (editor) => editor.composeText('After')],
    ['a line break', (editor) => editor.pressKey('Shift+Enter')],
  ]) {
    test(`inserts ${name} after a selected image`, async ({ editor }) => {
      await editor.openDocument([IMAGE_NODE]);
      await editor.pressKey('ArrowLeft');

      await enterInput(editor);

      await expect.poll(() => editor.getBlocks()).toMatchObject([IMAGE_NODE, { content: [{}] }]);
    });
  }

  test('sends a pasted image to the app', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ imageByteCount: 3 });

    expect(await editor.waitForMessage('imagePasted')).toEqual({
      mimeType: 'image/png',
      base64: 'AAAA',
    });
  });

  test('refuses a pasted image over 50 MB', async ({ editor }) => {
    await editor.openDocument();

    await editor.pasteContent({ imageByteCount: 50 * MEGABYTE + 1 });

    expect((await editor.waitForMessage('error')).userMessage).toContain('over 50 MB');
  });
});

test.describe('deleted nodes', () => {
  test('reports a table deleted from the menu', async ({ editor }) => {
    await editor.openDocument([TABLE]);
    await editor.moveCaretAfter('90');

    await editor.runCommand({ type: 'editTable', action: 'deleteTable' });

    expect(await editor.getMessages('nodesDeleted')).toEqual([
      { deletions: [{ deletionId: 'instance-1:1', node: TABLE }] },
    ]);
  });

  test('reports every node in a selection that is typed over', async ({ editor }) => {
    await editor.openDocument(['Before', TABLE, IMAGE_NODE, ATTACHMENT_NODE, 'After']);
    await editor.pressKey('ControlOrMeta+a');

    await editor.typeText('x');

    const { deletions } = await editor.waitForMessage('nodesDeleted');
    expect(deletions.map(({ node }) => node)).toEqual([TABLE, IMAGE_NODE, ATTACHMENT_NODE]);
  });

  test('reports an image deleted with Backspace', async ({ editor }) => {
    await editor.openDocument(['Before', IMAGE_NODE]);

    await editor.pressKey('Backspace');
    await editor.pressKey('Backspace');

    expect(await editor.getMessages('nodesDeleted')).toMatchObject([
      { deletions: [{ node: IMAGE_NODE }] },
    ]);
  });

  test('reports nothing when an image is wrapped in a quote', async ({ editor }) => {
    await editor.openDocument(['Before', IMAGE_NODE, 'After']);
    await editor.pressKey('ControlOrMeta+a');

    await editor.runCommand({ type: 'toggleQuote' });

    expect(await editor.getMessages('nodesDeleted')).toEqual([]);
  });

  test('restores an image to its position after more typing', async ({ editor }) => {
    await editor.openDocument(['Before', IMAGE_NODE, 'After']);
    const deletion = await deleteImage(editor);
    await editor.moveCaretAfter('Before');
    await editor.typeText(' that');

    await editor.runCommand({ type: 'restoreNode', ...deletion });

    expect(await editor.getBlocks()).toEqual(buildNodes('Before that', IMAGE_NODE, 'After'));
  });

  test('reports an image that Undo brings back', async ({ editor }) => {
    await editor.openDocument(['Before', IMAGE_NODE, 'After']);
    const { deletionId } = await deleteImage(editor);

    await editor.runCommand({ type: 'undo' });

    expect(await editor.getMessages('nodesRestored')).toEqual([{ deletionIds: [deletionId] }]);
  });

  test('restores a node from an earlier opening at the end', async ({ editor }) => {
    await editor.openDocument('Text');

    await editor.runCommand({ type: 'restoreNode', deletionId: 'earlier:1', node: TABLE });

    expect(await editor.getBlocks()).toEqual(buildNodes('Text', TABLE));
  });
});
