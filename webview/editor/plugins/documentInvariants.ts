import { type EditorState, Plugin, Selection, type Transaction } from '@tiptap/pm/state';

import { findBlocks, hasBlockChange, hasType } from '../document/documentQueries';

/** Charts and Markdown read a table's first row, and no other, as its headings. */
function fixHeaderRows(transaction: Transaction): void {
  const { nodes } = transaction.doc.type.schema;
  for (const table of findBlocks(transaction.doc, (node) => hasType(node, 'table'))) {
    table.node.forEach((row, rowOffset, rowIndex) => {
      const expectedType = rowIndex === 0 ? nodes.tableHeader : nodes.tableCell;
      const rowStart = table.pos + 1 + rowOffset + 1;
      row.forEach((cell, cellOffset) => {
        if (cell.type !== expectedType)
          transaction.setNodeMarkup(rowStart + cellOffset, expectedType);
      });
    });
  }
}

/** A command that splits a linked checkbox in two, such as outdenting its middle, copies `todoId`. */
function unlinkDuplicateTodos(transaction: Transaction): void {
  const todoIds = new Set<string>();
  for (const { node, pos } of findBlocks(transaction.doc, ({ attrs }) => Boolean(attrs.todoId))) {
    if (todoIds.has(node.attrs.todoId)) transaction.setNodeAttribute(pos, 'todoId', null);
    todoIds.add(node.attrs.todoId);
  }
}

/** Tiptap ignores `keepOnSplit` when Enter is pressed before the end of a paragraph. */
function removeSplitPrompt(transaction: Transaction, oldState: EditorState): void {
  const { $from } = transaction.selection;
  const { prompt } = $from.parent.attrs;
  if (!prompt || prompt !== oldState.selection.$from.parent.attrs.prompt) return;
  const previousCaret = Selection.findFrom(transaction.doc.resolve($from.before()), -1, true);
  if ($from.parent.childCount > 0 && previousCaret?.$from.parent.attrs.prompt === prompt) {
    transaction.setNodeAttribute($from.before(), 'prompt', null);
  }
}

/** Restores the rules of a note that its schema cannot express. */
export function createDocumentInvariantsPlugin(): Plugin {
  return new Plugin({
    appendTransaction: (transactions, oldState, { tr: transaction }) => {
      if (!transactions.some(hasBlockChange)) return null;
      fixHeaderRows(transaction);
      unlinkDuplicateTodos(transaction);
      removeSplitPrompt(transaction, oldState);
      return transaction.docChanged ? transaction : null;
    },
  });
}
