import { type Command, type Editor, Extension, InputRule } from '@tiptap/core';
import { Fragment, type Node, Slice } from '@tiptap/pm/model';
import { Plugin, Selection, type Transaction } from '@tiptap/pm/state';
import { liftTarget } from '@tiptap/pm/transform';

import { createFlashcardNode } from '@/domain/document/documentContent';

import { hasType } from '../document/documentQueries';
import { createFlashcardId } from '../document/flashcardRanges';
import { isEmptyParagraph, moveCaretToEmptyParagraph } from '../document/insertBlocks';
import { serializeNode } from '../document/serializeNode';

/** The " :: " of "question :: ". After an unclosed backtick it is code. */
const SEPARATOR_PATTERN = /\s::\s$(?<=^[^`]*\S\s::\s)/;
/** A `flashcard` and its `flashcardSide`. */
const WRAPPER_DEPTH = 2;

/** The text before the caret becomes the question, and the rest of the paragraph the answer. */
function convertLineToFlashcard(transaction: Transaction): void {
  const { $from } = transaction.selection;
  const { parent, parentOffset } = $from;
  const nodesBefore = parent.cut(0, parentOffset).children;
  const lineBreakIndex = nodesBefore.findLastIndex((node) => hasType(node, 'hardBreak'));
  const flashcard = parent.type.schema.nodeFromJSON({
    ...createFlashcardNode(
      nodesBefore.slice(lineBreakIndex + 1).map(serializeNode),
      parent.cut(parentOffset).children.map(serializeNode),
    ),
    attrs: { flashcardId: createFlashcardId() },
  });
  const earlierLines = parent.copy(Fragment.from(nodesBefore.slice(0, lineBreakIndex)));
  const blocks = Fragment.from(lineBreakIndex < 0 ? flashcard : [earlierLines, flashcard]);

  transaction.replaceWith($from.before(), $from.after(), blocks);
  const answerStart = $from.before() + blocks.size - flashcard.child(1).nodeSize;
  transaction.setSelection(Selection.near(transaction.doc.resolve(answerStart)));
}

/** In a heading, table, checkbox or another flashcard, "::" stays text. */
function canBecomeFlashcard({ $from }: Selection): boolean {
  const ancestors = Array.from({ length: $from.depth }, (_, index) => $from.node(index + 1));
  return ancestors.every((node) =>
    hasType(node, 'paragraph', 'blockquote', 'bulletList', 'orderedList', 'listItem'),
  );
}

/** A list item cannot start with a flashcard. Returns false if the caret's line cannot leave it. */
function liftFromListItem(transaction: Transaction): boolean {
  const { $from } = transaction.selection;
  if (!hasType($from.node(-1), 'listItem') || $from.index(-1) > 0) return true;
  const range = $from.blockRange();
  const targetDepth = range && liftTarget(range);
  if (!range || targetDepth === null) return false;
  transaction.lift(range, targetDepth);
  return true;
}

const separatorRule = new InputRule({
  find: SEPARATOR_PATTERN,
  handler: ({ state: { tr: transaction }, range }) => {
    if (!canBecomeFlashcard(transaction.selection)) return null;
    transaction.delete(range.from, range.to);
    return liftFromListItem(transaction) ? convertLineToFlashcard(transaction) : null;
  },
});

/** Runs the first of `commands` that applies, if the caret is in a paragraph of a flashcard's side. */
function runInSide(editor: Editor, commands: Command[]): boolean {
  const { empty, $from } = editor.state.selection;
  const isInSide = empty && $from.parent.isTextblock && hasType($from.node(-1), 'flashcardSide');
  return isInSide && editor.commands.first(commands);
}

/** At the end of the question, moves to the answer. At the end of the answer, leaves the flashcard. */
const moveCaretPastSide: Command = ({ tr: transaction }) => {
  const { $from } = transaction.selection;
  if ($from.pos + 1 < $from.end(-1)) return false;

  if ($from.index(-2) === 0) {
    transaction.setSelection(Selection.near(transaction.doc.resolve($from.end(-2)), -1));
  } else {
    moveCaretToEmptyParagraph(transaction, $from.after(-2));
  }
  // Inserting an image or a formula leaves an empty paragraph after it.
  if ($from.index(-1) > 0 && isEmptyParagraph($from.parent)) {
    transaction.delete($from.before(), $from.after());
  }
  transaction.scrollIntoView();
  return true;
};

function listFilledBlocks(side: Node): Node[] {
  return side.children.filter((block) => !isEmptyParagraph(block));
}

/** Returns the blocks of both sides without their placeholders, or one empty paragraph. */
function unwrapFlashcard({ children, type }: Node): Node[] {
  const blocks = children
    .flatMap(listFilledBlocks)
    .map((block) => block.type.create({ ...block.attrs, prompt: null }, block.content));
  return blocks.length > 0 ? blocks : [type.schema.node('paragraph')];
}

/** At the start of the answer, moves to the question. At the start of that, unwraps the flashcard. */
const moveCaretBeforeSide: Command = ({ tr: transaction }) => {
  const { $from } = transaction.selection;
  if ($from.pos - 1 > $from.start(-1)) return false;

  if ($from.index(-2) === 1) {
    transaction.setSelection(Selection.near(transaction.doc.resolve($from.before(-1)), -1));
  } else {
    transaction.replaceWith($from.before(-2), $from.after(-2), unwrapFlashcard($from.node(-2)));
    transaction.setSelection(Selection.near(transaction.doc.resolve($from.before(-2))));
  }
  return true;
};

function isOneSidedFlashcard(node: Node): boolean {
  return (
    hasType(node, 'flashcard') &&
    node.children.filter((side) => listFilledBlocks(side).length > 0).length < 2
  );
}

/** A selection across both sides is pasted as a whole flashcard, and part of one side as text. */
function closePastedFlashcards({ content, openStart, openEnd }: Slice): Slice {
  function getOpenDepth(edgeNode: Node | null, openDepth: number): number {
    if (!edgeNode || !hasType(edgeNode, 'flashcard')) return openDepth;
    return isOneSidedFlashcard(edgeNode) ? Math.max(openDepth - WRAPPER_DEPTH, 0) : 0;
  }
  const blocks = Fragment.from(
    content.content.flatMap((node) => (isOneSidedFlashcard(node) ? unwrapFlashcard(node) : node)),
  );
  const maxOpenSlice = Slice.maxOpen(blocks);
  return new Slice(
    blocks,
    Math.min(getOpenDepth(content.firstChild, openStart), maxOpenSlice.openStart),
    Math.min(getOpenDepth(content.lastChild, openEnd), maxOpenSlice.openEnd),
  );
}

/** Typing and pasting two-sided flashcards. */
export const FlashcardInput = Extension.create({
  name: 'flashcardInput',
  addInputRules: () => [separatorRule],
  addKeyboardShortcuts: () => ({
    Enter: ({ editor }) => runInSide(editor, [moveCaretPastSide]),
    Tab: ({ editor }) => runInSide(editor, [moveCaretPastSide]),
    Backspace: ({ editor }) =>
      runInSide(editor, [({ commands }) => commands.undoInputRule(), moveCaretBeforeSide]),
  }),
  addProseMirrorPlugins: () => [new Plugin({ props: { transformPasted: closePastedFlashcards } })],
});
