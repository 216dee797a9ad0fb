import type { Editor } from '@tiptap/core';
import { Selection, type Transaction } from '@tiptap/pm/state';
import {
  addRow,
  isInTable,
  nextCell,
  removeRow,
  selectedRect,
  selectionCell,
  type TableRect,
} from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';

import type { TableAction } from '@/domain/bridge/editorCommand';
import { formatChosenRoles, parseChosenRoles } from '@/domain/chart/columnRole';

import { moveCaretToParagraph } from '../document/insertBlocks';

type CellDirection = [axis: 'horiz' | 'vert', step: 1 | -1];

const NEW_CELL_DIRECTIONS: Partial<Record<TableAction, CellDirection>> = {
  addRowBefore: ['vert', -1],
  addRowAfter: ['vert', 1],
  addColumnBefore: ['horiz', -1],
  addColumnAfter: ['horiz', 1],
};

/** Puts the caret at the end of the cell beside the one at `cellPosition`, if there is one. */
function moveCaretToAdjacentCell(
  transaction: Transaction,
  cellPosition: number,
  direction: CellDirection,
): Transaction {
  const $cell = nextCell(transaction.doc.resolve(cellPosition), ...direction);
  if (!$cell?.nodeAfter) return transaction;
  const $cellEnd = transaction.doc.resolve($cell.pos + $cell.nodeAfter.nodeSize);
  return transaction.setSelection(Selection.near($cellEnd, -1));
}

/** Keeps each chosen chart role with its column. `rect` is the selection before `action`. */
function shiftChosenRoles(transaction: Transaction, rect: TableRect, action: TableAction): void {
  const { table, tableStart, left, right } = rect;
  const roles = [...parseChosenRoles(table.attrs.chartColumns)];
  if (action === 'addColumnBefore') roles.splice(left, 0, null);
  else if (action === 'addColumnAfter') roles.splice(right, 0, null);
  else if (action === 'deleteColumn') roles.splice(left, right - left);
  else return;
  transaction.setNodeAttribute(tableStart - 1, 'chartColumns', formatChosenRoles(roles));
}

export function runTableAction(editor: Editor, action: TableAction): void {
  if (!isInTable(editor.state)) return;
  const rect = selectedRect(editor.state);
  const isApplied = editor.commands.command(({ commands, tr: transaction }) => {
    if (!commands[action]()) return false;
    shiftChosenRoles(transaction, rect, action);
    return true;
  });
  const direction = NEW_CELL_DIRECTIONS[action];
  const { state, dispatch } = editor.view;
  if (direction) dispatch(moveCaretToAdjacentCell(state.tr, selectionCell(state).pos, direction));
  if (isApplied) return;

  if (action === 'goToNextCell') editor.chain().addRowAfter().goToNextCell().run();
  // prosemirror-tables refuses to delete the last row or column.
  if (action === 'deleteRow' || action === 'deleteColumn') editor.commands.deleteTable();
}

/**
 * Handles Enter in a table: moves to the cell below, adding a row if needed. In an empty last row
 * it leaves the table, as in a list.
 */
export function goToCellBelow({ state, dispatch }: EditorView): boolean {
  if (!isInTable(state)) return false;
  const rect = selectedRect(state);
  const { table, tableStart, bottom } = rect;
  const row = table.child(bottom - 1);
  const isLastRow = bottom === table.childCount;
  const isRowEmpty = row.textBetween(0, row.content.size, '', ' ') === '';
  const transaction = state.tr.scrollIntoView();

  if (isLastRow && isRowEmpty && bottom > 1) {
    removeRow(transaction, rect, bottom - 1);
    const tableEnd = transaction.mapping.map(tableStart + table.content.size + 1);
    dispatch(moveCaretToParagraph(transaction, tableEnd));
    return true;
  }

  if (isLastRow) addRow(transaction, rect, bottom);
  dispatch(moveCaretToAdjacentCell(transaction, selectionCell(state).pos, ['vert', 1]));
  return true;
}
