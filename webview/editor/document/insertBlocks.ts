import { GapCursor } from '@tiptap/pm/gapcursor';
import { Fragment, type Node, type Schema } from '@tiptap/pm/model';
import { Selection, TextSelection, type Transaction } from '@tiptap/pm/state';

import type { DocumentNode } from '@/domain/document/noteDocument';

import { findAncestor, findBlocks, hasType } from './documentQueries';

/** Throws a `RangeError` if `nodes` do not satisfy `schema`. */
export function createFragment(schema: Schema, nodes: readonly DocumentNode[]): Fragment {
  const fragment = Fragment.fromJSON(schema, nodes);
  fragment.forEach((node) => node.check());
  return fragment;
}

/** Returns true if the student would continue writing in the last line of `node`. */
function endsWithProse(node: Node | null): boolean {
  if (!node || hasType(node, 'table', 'codeBlock')) return false;
  return node.isTextblock || endsWithProse(node.lastChild);
}

/** Returns a caret at the end of `doc` that is never inside a table or on an image. */
export function getEndSelection(doc: Node): Selection {
  return endsWithProse(doc) ? Selection.atEnd(doc) : new GapCursor(doc.resolve(doc.content.size));
}

/** Moves the caret to the paragraph that starts at `position`, adding one if there is none. */
export function moveCaretToParagraph(transaction: Transaction, position: number): Transaction {
  const { doc } = transaction;
  if (!hasType(doc.nodeAt(position), 'paragraph')) {
    transaction.insert(position, doc.type.schema.node('paragraph'));
  }
  return transaction.setSelection(TextSelection.create(transaction.doc, position + 1));
}

export function moveCaretToEnd(transaction: Transaction): Transaction {
  const { doc } = transaction;
  return endsWithProse(doc)
    ? transaction.setSelection(Selection.atEnd(doc))
    : moveCaretToParagraph(transaction, doc.content.size);
}

export function isEmptyParagraph(node: Node): boolean {
  return hasType(node, 'paragraph') && node.childCount === 0;
}

export function isUnansweredPrompt(node: Node): boolean {
  return Boolean(node.attrs.prompt) && node.childCount === 0;
}

/** Moves the caret to the empty paragraph that starts at `position`, adding one if there is none. */
export function moveCaretToEmptyParagraph(transaction: Transaction, position: number): Transaction {
  const { doc } = transaction;
  const nextNode = doc.nodeAt(position);
  if (!nextNode || !isEmptyParagraph(nextNode)) {
    transaction.insert(position, doc.type.schema.node('paragraph'));
  }
  return transaction.setSelection(Selection.near(transaction.doc.resolve(position)));
}

/** Collapses the selection to a caret after it, so that an insertion replaces nothing. */
export function moveCaretAfterSelection(transaction: Transaction): Transaction {
  const { $to } = transaction.selection;
  return $to.parent.isTextblock || $to.parent.type.spec.tableRole
    ? transaction.setSelection(Selection.near($to, -1))
    : moveCaretToEmptyParagraph(transaction, $to.pos);
}

/** Returns the top level, or the depth inside a flashcard's side if the side can hold `blocks`. */
function getInsertionDepth(selection: Selection, blocks: Fragment): number {
  const side = findAncestor(selection, 'flashcardSide');
  const isInSide = side && selection.to < side.pos + side.node.nodeSize;
  return isInSide && side.node.type.validContent(blocks)
    ? selection.$to.sharedDepth(side.pos + 1) + 1
    : 1;
}

/** Returns the empty line that has the caret, or else the position after the selected block. */
function getInsertionRange({ $to }: Selection, depth: number): { from: number; to: number } {
  if ($to.depth < depth) return { from: $to.pos, to: $to.pos };
  const block = $to.node(depth);
  const isReplaceable = isEmptyParagraph(block) && (depth > 1 || !isUnansweredPrompt(block));
  return { from: isReplaceable ? $to.before(depth) : $to.after(depth), to: $to.after(depth) };
}

/**
 * Inserts `blocks` after the selection. The caret goes to their first prompt or empty
 * table, or else after them.
 */
export function insertBlocks(transaction: Transaction, blocks: Fragment): Transaction {
  const { selection } = transaction;
  const { from, to } = getInsertionRange(selection, getInsertionDepth(selection, blocks));
  const endPosition = from + blocks.size;
  transaction.replaceWith(from, to, blocks).scrollIntoView();

  const firstInput = findBlocks(
    transaction.doc,
    (node) => isUnansweredPrompt(node) || (hasType(node, 'table') && node.textContent === ''),
  ).find(({ pos }) => pos >= from && pos < endPosition);
  return firstInput
    ? transaction.setSelection(Selection.near(transaction.doc.resolve(firstInput.pos + 1)))
    : moveCaretToParagraph(transaction, endPosition);
}
