import { getSchema } from '@tiptap/core';
import {
  joinBackward,
  lift,
  setBlockType,
  splitBlock,
  toggleMark,
  wrapIn,
} from '@tiptap/pm/commands';
import { history, redo, undo } from '@tiptap/pm/history';
import { wrapInList } from '@tiptap/pm/schema-list';
import { EditorState, TextSelection } from '@tiptap/pm/state';
import { addColumnAfter, deleteRow } from '@tiptap/pm/tables';
import * as fc from 'fast-check';

import { applyDocumentChange } from '@/domain/bridge/documentChange';
import { applyEditToBody } from '@/domain/notes/noteEdit';
import { documentArbitrary } from '@test/support/documentArbitrary';
import { buildDocument, buildParagraph, buildText } from '@test/support/documentBuilders';

import { ChangeTracker } from './ChangeTracker';
import { createEditTransaction } from '../commands/createEditTransaction';
import { SCHEMA_EXTENSIONS } from '../schema/schemaExtensions';

const schema = getSchema(SCHEMA_EXTENSIONS);

function createInsertCommand(text) {
  return (state, dispatch) => dispatch(state.tr.insertText(text));
}

const COMMANDS = {
  typeLetter: createInsertCommand('a'),
  typeEmoji: createInsertCommand('😀'),
  deleteSelection: createInsertCommand(''),
  toggleBold: toggleMark(schema.marks.bold),
  setHeading: setBlockType(schema.nodes.heading, { level: 2 }),
  wrapInQuote: wrapIn(schema.nodes.blockquote),
  wrapInTaskList: wrapInList(schema.nodes.taskList),
  splitBlock,
  joinBackward,
  lift,
  addColumnAfter,
  deleteRow,
  undo,
  redo,
};

const actionArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  position: fc.nat(),
  selectionLength: fc.constantFrom(0, 0, 1, 5, 40),
});

function applyAction(state, { commandName, position, selectionLength }) {
  const { doc } = state;
  const from = position % doc.content.size;
  const to = Math.min(from + selectionLength, doc.content.size);
  const selection = TextSelection.between(doc.resolve(from), doc.resolve(to));
  let nextState = state.apply(state.tr.setSelection(selection));
  COMMANDS[commandName](nextState, (transaction) => {
    nextState = nextState.apply(transaction);
  });
  return nextState;
}

function openDocument(body) {
  const state = EditorState.create({ doc: schema.nodeFromJSON(body), plugins: [history()] });
  return { state, tracker: new ChangeTracker(body, state.doc) };
}

/** Adds default attributes, so that a document compares equal to the editor's JSON. */
function normalizeBody(body) {
  return schema.nodeFromJSON(body).toJSON();
}

describe('ChangeTracker', () => {
  it('keeps the app’s copy equal to the editor’s document', () => {
    fc.assert(
      fc.property(
        documentArbitrary,
        fc.array(actionArbitrary, { minLength: 15 }),
        (body, actions) => {
          let { state, tracker } = openDocument(body);
          let appCopy = body;

          for (const action of actions) {
            state = applyAction(state, action);
            const change = JSON.parse(JSON.stringify(tracker.takeChange(state.doc)));
            if (change) appCopy = applyDocumentChange(appCopy, change);

            expect(normalizeBody(appCopy)).toEqual(state.doc.toJSON());
          }
        },
      ),
    );
  });

  it('sends one character for a keystroke in a long paragraph', () => {
    const { state, tracker } = openDocument(buildDocument(buildParagraph('word '.repeat(5000))));

    const change = tracker.takeChange(state.tr.insertText('x', 101).doc);

    expect(change).toMatchObject({ path: [0, 0], startIndex: 100, nodes: [buildText('x')] });
  });

  it('updates a copy whose text is split into adjacent nodes', () => {
    const body = buildDocument(buildParagraph(buildText('ab'), buildText('cd')));
    const { state, tracker } = openDocument(body);

    const appCopy = applyDocumentChange(body, tracker.takeChange(state.tr.insertText('x', 4).doc));

    expect(appCopy).toEqual(buildDocument(buildParagraph('abcxd')));
  });

  it('has no change for an unchanged document', () => {
    const { state, tracker } = openDocument(buildDocument(buildParagraph('text')));

    expect(tracker.takeChange(state.doc)).toBeNull();
  });
});

describe('createEditTransaction', () => {
  it('appends as the app does to a closed note', () => {
    fc.assert(
      fc.property(documentArbitrary, documentArbitrary, fc.nat(2), (source, shared, blankCount) => {
        const body = buildDocument(...source.content, ...Array(blankCount).fill(buildParagraph()));
        const edit = { type: 'appendNodes', nodes: shared.content };

        const { doc } = createEditTransaction(openDocument(body).state, edit);

        expect(doc.toJSON()).toEqual(normalizeBody(applyEditToBody(body, edit)));
      }),
    );
  });
});
