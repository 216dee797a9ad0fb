import { Editor, Extension } from '@tiptap/core';
import { AllSelection, NodeSelection, TextSelection } from '@tiptap/pm/state';
import { CellSelection } from '@tiptap/pm/tables';
import * as fc from 'fast-check';

import { LIST_TYPES, TEXT_STYLES } from '@/domain/bridge/editorCommand';
import { getPlainText } from '@/domain/document/documentText';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { buildDocument, buildParagraph, buildText } from '@test/support/documentBuilders';

import { runCommand } from './runCommand';
import { INPUT_RULES } from '../input/inputRules';
import { SCHEMA_EXTENSIONS } from '../schema/schemaExtensions';

const HREF = 'https://example.com';
const IMAGE = { type: 'image', attrs: { assetId: 'photo', alt: 'Whiteboard' } };
const ATTACHMENT = { type: 'attachment', attrs: { assetId: 'slides', fileName: 'Slides.pdf' } };
const TABLE = '| Price | Cups $q_9$ |\n|-|-|\n| 25 | 90 |';
const CODE_BLOCK_COMMAND = { type: 'setBlockType', blockType: 'codeBlock' };
const INLINE_CODE_COMMAND = { type: 'toggleTextStyle', textStyle: 'code' };

/** Each of `parts` is Markdown or a node. */
function createHeadlessEditor(...parts) {
  const blocks = parts.flatMap((part) => (part.type ? part : parseMarkdown(part).content));
  const inputRules = Extension.create({ priority: 2000, addInputRules: () => INPUT_RULES });
  return new Editor({
    element: null,
    // These need a browser.
    enableCoreExtensions: { keymap: false },
    enablePasteRules: false,
    extensions: [...SCHEMA_EXTENSIONS, inputRules],
    content: buildDocument(...blocks),
  });
}

function findPositions(doc, predicate) {
  const positions = [];
  doc.descendants((node, position) => {
    if (predicate(node)) positions.push(position);
  });
  return positions;
}

describe('code commands', () => {
  it.each([
    ['a code block', CODE_BLOCK_COMMAND],
    ['inline code', INLINE_CODE_COMMAND],
  ])('keeps the source of formulas in %s', (_name, command) => {
    const editor = createHeadlessEditor('If $x^2$ then $y_1$');
    editor.commands.selectAll();

    runCommand(editor, command);

    expect(editor.state.doc.textContent).toBe('If $x^2$ then $y_1$');
  });

  it('formats the source of a selected formula as code', () => {
    const editor = createHeadlessEditor('$x^2$');
    editor.commands.setNodeSelection(1);

    runCommand(editor, INLINE_CODE_COMMAND);

    expect(editor.getJSON().content).toMatchObject([buildParagraph(buildText('$x^2$', 'code'))]);
  });

  it('keeps the address of a link in a code block', () => {
    const editor = createHeadlessEditor(`See [the **paper**](${HREF}) today`);

    runCommand(editor, CODE_BLOCK_COMMAND);

    expect(editor.state.doc.textContent).toBe(`See the paper (${HREF}) today`);
  });

  it('converts a list item to a code block', () => {
    const editor = createHeadlessEditor('- If $x$');

    runCommand(editor, CODE_BLOCK_COMMAND);

    expect(editor.state.doc.toString()).toBe('doc(codeBlock("If $x$"))');
  });
});

describe('setLink', () => {
  it.each([
    ['image', IMAGE],
    ['attachment', ATTACHMENT],
    ['blockMath', '$$x^2$$'],
  ])('inserts the link after a selected %s', (type, part) => {
    const editor = createHeadlessEditor(part, 'Next');
    editor.commands.setNodeSelection(0);

    runCommand(editor, { type: 'setLink', href: HREF, text: 'Source' });

    expect(editor.state.doc.toString()).toBe(
      `doc(${type}, paragraph(link("Source")), paragraph("Next"))`,
    );
  });

  it('inserts the link after the code block that has the caret', () => {
    const editor = createHeadlessEditor('```\nrun()\n```');

    runCommand(editor, { type: 'setLink', href: HREF, text: 'Source' });

    expect(editor.state.doc.toString()).toBe('doc(codeBlock("run()"), paragraph(link("Source")))');
  });
});

describe('content preservation', () => {
  /** Every command that formats or inserts. */
  const COMMANDS = [
    ...TEXT_STYLES.map((textStyle) => ({ type: 'toggleTextStyle', textStyle })),
    ...LIST_TYPES.map((listType) => ({ type: 'toggleList', listType })),
    ...['paragraph', 'heading2', 'codeBlock'].map((blockType) => ({
      type: 'setBlockType',
      blockType,
    })),
    ...['addRowBefore', 'addRowAfter', 'addColumnBefore', 'addColumnAfter', 'goToNextCell'].map(
      (action) => ({ type: 'editTable', action }),
    ),
    ...['removeLink', 'toggleQuote', 'indent', 'outdent', 'insertTable'].map((type) => ({ type })),
    { type: 'setHighlight', color: 'green' },
    { type: 'setFont', fontId: 'lora' },
    { type: 'setLink', href: HREF },
    { type: 'insertNodes', nodes: [IMAGE] },
    { type: 'setChartType', chartType: 'bar' },
    { type: 'insertMath', isBlock: false },
    { type: 'insertMath', isBlock: true },
    { type: 'linkTodo', todoId: 'todo' },
  ];
  const SHORTCUTS = '``` |~~~ |# |> |- |1. |[ ] |---|$$ |$$z$$| $z$| `z`| **z**'.split('|');

  const partsArbitrary = fc.shuffledSubarray(
    [
      '## Demand $d_1$',
      'If $x^2$ then `run` [paper $p$](https://example.org)  \nlater',
      '- One $a$\n  - [x] Two $b$\n- Three',
      '> Quote $c$\n>\n> $$e=7$$',
      '```\ncode\nblock\n```',
      '$$y=4$$',
      TABLE,
      IMAGE,
      ATTACHMENT,
    ],
    { minLength: 1, maxLength: 4 },
  );
  const selectionArbitrary = fc.record({
    kind: fc.constantFrom('caret', 'text', 'node', 'cells', 'all'),
    anchorIndex: fc.nat(200),
    headIndex: fc.nat(200),
  });

  function createSelection(doc, { kind, anchorIndex, headIndex }) {
    const resolveItem = (positions, index) => doc.resolve(positions[index % positions.length]);
    const nodes = findPositions(doc, (node) => node.type.spec.atom || node.type.name === 'table');
    const cells = findPositions(doc, (node) => node.attrs.colspan);
    if (kind === 'all') return new AllSelection(doc);
    if (kind === 'node' && nodes.length > 0)
      return new NodeSelection(resolveItem(nodes, anchorIndex));
    if (kind === 'cells' && cells.length > 0) {
      return new CellSelection(resolveItem(cells, anchorIndex), resolveItem(cells, headIndex));
    }
    const $anchor = doc.resolve(anchorIndex % doc.content.size);
    const $head = kind === 'caret' ? $anchor : doc.resolve(headIndex % doc.content.size);
    return TextSelection.between($anchor, $head);
  }

  /** Includes each formula's source, image's description and attachment's name. */
  function getCharacters(editor) {
    return getPlainText(editor.getJSON()).replace(/\s/g, '');
  }

  /** Returns what remains of `expected` after its longest prefix that is a subsequence of `actual`. */
  function getMissingSuffix(expected, actual) {
    let index = 0;
    for (const character of actual) if (character === expected[index]) index += 1;
    return expected.slice(index);
  }

  function typeText(editor, text) {
    const plugins = editor.extensionManager.plugins.filter(({ spec }) => spec.isInputRules);
    for (const character of text) {
      const { view, state } = editor;
      const { from, to } = state.selection;
      const isHandled = plugins.some(({ props }) =>
        props.handleTextInput(view, from, to, character),
      );
      if (!isHandled) view.dispatch(state.tr.insertText(character));
    }
  }

  it('keeps all content through any command on any selection', () => {
    const commandArbitrary = fc.constantFrom(...COMMANDS);
    fc.assert(
      fc.property(
        partsArbitrary,
        selectionArbitrary,
        commandArbitrary,
        (parts, selection, command) => {
          const editor = createHeadlessEditor(...parts);
          const { doc, tr: transaction } = editor.state;
          editor.view.dispatch(transaction.setSelection(createSelection(doc, selection)));
          const expected = getCharacters(editor);

          runCommand(editor, command);

          expect(getMissingSuffix(expected, getCharacters(editor))).toBe('');
        },
      ),
      { numRuns: 600, unbiased: true },
    );
  });

  it('keeps the title of a typed Markdown link', () => {
    const editor = createHeadlessEditor(buildParagraph());

    typeText(editor, `[Paper](${HREF} "Smith 2019")`);

    expect(editor.state.doc.textContent).toContain('Smith 2019');
  });

  it('keeps all content through any shortcut typed at the start of a line', () => {
    fc.assert(
      fc.property(
        partsArbitrary,
        fc.nat(),
        fc.constantFrom(...SHORTCUTS),
        (parts, index, shortcut) => {
          const editor = createHeadlessEditor(...parts, 'Last $w$');
          const positions = findPositions(editor.state.doc, (node) => node.isTextblock);
          editor.commands.setTextSelection(positions[index % positions.length] + 1);
          const expected = getCharacters(editor);

          typeText(editor, shortcut);

          expect(getMissingSuffix(expected, getCharacters(editor))).toBe('');
        },
      ),
      { numRuns: 200, unbiased: true },
    );
  });
});
