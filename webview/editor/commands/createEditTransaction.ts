import type { Node } from '@tiptap/pm/model';
import type { EditorState, Transaction } from '@tiptap/pm/state';

import { createDocument, isDocumentEmpty } from '@/domain/document/documentContent';
import type { DocumentNode } from '@/domain/document/noteDocument';
import type { NoteEdit } from '@/domain/notes/noteEdit';

import { findBlocks } from '../document/documentQueries';
import { listFlashcardRanges, setFlashcardId } from '../document/flashcardRanges';
import { createFragment, getEndSelection } from '../document/insertBlocks';
import { serializeNode } from '../document/serializeNode';

/** Returns the position before the blank blocks at the end of `doc`. */
function getContentEnd(doc: Node): number {
  const lastContentIndex = doc.children.findLastIndex(
    (block) => !isDocumentEmpty(createDocument([serializeNode(block)])),
  );
  return doc.resolve(0).posAtIndex(lastContentIndex + 1);
}

function appendNodes(transaction: Transaction, nodes: DocumentNode[]): void {
  if (nodes.length === 0) return;
  const { doc, selection } = transaction;
  const contentEnd = getContentEnd(doc);
  transaction.replaceWith(contentEnd, doc.content.size, createFragment(doc.type.schema, nodes));
  if (selection.from >= contentEnd) transaction.setSelection(getEndSelection(transaction.doc));
}

function setTodoChecked(transaction: Transaction, todoId: string, isChecked: boolean): void {
  const taskItems = findBlocks(
    transaction.doc,
    ({ attrs }) => attrs.todoId === todoId && attrs.checked !== isChecked,
  );
  taskItems.forEach(({ pos }) => transaction.setNodeAttribute(pos, 'checked', isChecked));
}

function replaceFlashcardIds(transaction: Transaction, newIds: Map<string | null, string>): void {
  for (const range of listFlashcardRanges(transaction.doc)) {
    const newId = newIds.get(range.flashcardId);
    if (newId) setFlashcardId(transaction, range, newId);
  }
}

/** The student did not make `edit` in the editor, so Undo does not revert it. */
export function createEditTransaction(state: EditorState, edit: NoteEdit): Transaction {
  const transaction = state.tr.setMeta('addToHistory', false);
  if (edit.type === 'appendNodes') appendNodes(transaction, edit.nodes);
  else if (edit.type === 'replaceFlashcardIds')
    replaceFlashcardIds(transaction, new Map(edit.replacements));
  else setTodoChecked(transaction, edit.todoId, edit.isChecked);
  return transaction;
}
