import * as fc from 'fast-check';

import { createFlashcardNode } from '@/domain/document/documentContent';

import { buildNodes, expect, IMAGE_NODE, TABLE_MARKDOWN, test } from './editorFixture';
import { HTML_SAMPLES } from './htmlSamples';

// The fixture also fails each test if the page reports an unexpected error.

const SEED = 20270109;
const CONTENT = [
  '## Title\n\n- One $x$\n  - [x] Two',
  TABLE_MARKDOWN,
  IMAGE_NODE,
  '```\ncode\n```',
];
const KEYS = ['a', 'Enter', 'Backspace', 'ArrowUp', 'ArrowLeft', 'Shift+ArrowUp', 'ArrowDown'];
const COMMANDS = [
  { type: 'undo' },
  { type: 'toggleTextStyle', textStyle: 'bold' },
  { type: 'setLink', href: 'https://example.com' },
  { type: 'setBlockType', blockType: 'heading2' },
  { type: 'setBlockType', blockType: 'codeBlock' },
  { type: 'toggleQuote' },
  { type: 'toggleList', listType: 'taskList' },
  { type: 'toggleList', listType: 'bulletList' },
  { type: 'outdent' },
  { type: 'insertNodes', nodes: buildNodes(IMAGE_NODE) },
  { type: 'insertNodes', nodes: [createFlashcardNode()] },
  { type: 'setHighlight', color: 'pink' },
  { type: 'insertTable' },
  { type: 'editTable', action: 'deleteRow' },
  { type: 'insertMath', isBlock: false },
  { type: 'updateMath', latex: 'y', isBlock: true },
  { type: 'finishMath' },
  { type: 'deleteSelectedNode' },
];

async function requestPageBlocks(editor) {
  await editor.sendMessage({ type: 'requestDocument' });
  return (await editor.waitForMessage('document')).document.content;
}

test('keeps both copies equal through random keys and commands', async ({ editor }) => {
  const action = fc.oneof(fc.constantFrom(...KEYS), fc.constantFrom(...COMMANDS));
  const runs = fc.sample(fc.array(action, { minLength: 25, maxLength: 25 }), {
    seed: SEED,
    numRuns: 12,
  });

  for (const actions of runs) {
    await editor.openDocument(CONTENT);
    for (const keyOrCommand of actions) {
      if (typeof keyOrCommand === 'string') await editor.pressKey(keyOrCommand);
      else await editor.runCommand(keyOrCommand);
    }

    expect(await editor.getBlocks()).toEqual(await requestPageBlocks(editor));
  }
});

test('keeps the note’s text when damaged HTML is pasted', async ({ editor }) => {
  const mutation = fc.tuple(fc.constantFrom(...HTML_SAMPLES), fc.nat(), fc.nat(40));
  const mutations = fc.sample(mutation, { seed: SEED, numRuns: 60, unbiased: true });

  for (const [{ html }, position, deleteCount] of mutations) {
    const index = position % html.length;
    await editor.openDocument('Mine');

    await editor.pasteContent({ html: html.slice(0, index) + html.slice(index + deleteCount) });

    expect(await editor.getMarkdown()).toMatch(/^Mine/);
  }
});
