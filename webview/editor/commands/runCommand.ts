import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Attrs } from '@tiptap/pm/model';
import { NodeSelection, Selection } from '@tiptap/pm/state';

import type { BlockType, EditorCommand, ListType } from '@/domain/bridge/editorCommand';
import { createTable } from '@/domain/document/documentContent';
import type { DocumentNode, MarkType } from '@/domain/document/noteDocument';

import { setChartType, setChosenRoles, setColumnRole, setTotalsIncluded } from './chartCommands';
import { setCodeBlock, toggleInlineCode } from './codeCommands';
import { replacePlaceholder } from './imagePlaceholders';
import { setLink } from './setLink';
import { runTableAction } from './tableCommands';
import { findAncestor } from '../document/documentQueries';
import { createFragment, insertBlocks, moveCaretToParagraph } from '../document/insertBlocks';
import { restoreNode } from '../plugins/deletedNodes';
import { finishMath, insertMath, updateMath } from '../plugins/mathEditing';

const EMPTY_ROW = ['', '', ''];
const HEADING_LEVELS = { heading1: 1, heading2: 2, heading3: 3 } as const;

/** Removes the mark if `attributes` is null. */
function setMark(editor: Editor, type: MarkType, attributes: Attrs | null): void {
  if (attributes) editor.commands.setMark(type, attributes);
  else editor.commands.unsetMark(type);
}

function setBlockType(editor: Editor, blockType: BlockType): void {
  if (blockType === 'codeBlock') setCodeBlock(editor);
  else if (blockType === 'paragraph') editor.commands.setParagraph();
  else editor.commands.setHeading({ level: HEADING_LEVELS[blockType] });
}

function toggleList(editor: Editor, listType: ListType): void {
  editor.commands.toggleList(listType, listType === 'taskList' ? 'taskItem' : 'listItem');
}

function changeIndent(editor: Editor, direction: 'indent' | 'outdent'): void {
  const itemType = findAncestor(editor.state.selection, 'listItem', 'taskItem')?.node.type;
  if (!itemType) return;
  if (direction === 'indent') editor.commands.sinkListItem(itemType);
  else editor.commands.liftListItem(itemType);
}

function insertNodes(
  { schema, state, view }: Editor,
  nodes: DocumentNode[],
  placeholder?: string,
): void {
  const blocks = createFragment(schema, nodes);
  if (placeholder) replacePlaceholder(view, placeholder, blocks);
  else view.dispatch(insertBlocks(closeHistory(state.tr), blocks));
}

function linkTodo({ state, view }: Editor, todoId: string | null): void {
  const item = findAncestor(state.selection, 'taskItem');
  if (item) view.dispatch(closeHistory(state.tr).setNodeAttribute(item.pos, 'todoId', todoId));
}

function deleteSelectedNode({ state, view }: Editor): void {
  if (!(state.selection instanceof NodeSelection)) return;
  const { from, to } = state.selection;
  const transaction = closeHistory(state.tr).delete(from, to);
  // By default the next image would become selected.
  const $from = transaction.doc.resolve(from);
  const caret = Selection.findFrom($from, 1, true) ?? Selection.findFrom($from, -1, true);
  view.dispatch(caret ? transaction.setSelection(caret) : moveCaretToParagraph(transaction, from));
}

export function runCommand(editor: Editor, command: EditorCommand): void {
  switch (command.type) {
    case 'undo':
    case 'redo':
      editor.commands[command.type]();
      return;
    case 'toggleTextStyle':
      if (command.textStyle === 'code') toggleInlineCode(editor);
      else editor.commands.toggleMark(command.textStyle);
      return;
    case 'setHighlight':
      return setMark(editor, 'highlight', command.color && { color: command.color });
    case 'setFont':
      return setMark(editor, 'font', command.fontId && { fontId: command.fontId });
    case 'setLink':
      return setLink(editor, command.href, command.text);
    case 'removeLink':
      editor.commands.unsetLink();
      return;
    case 'setBlockType':
      return setBlockType(editor, command.blockType);
    case 'toggleQuote':
      editor.commands.toggleBlockquote();
      return;
    case 'toggleList':
      return toggleList(editor, command.listType);
    case 'indent':
    case 'outdent':
      return changeIndent(editor, command.type);
    case 'insertNodes':
      return insertNodes(editor, command.nodes, command.placeholder);
    case 'insertTable':
      return insertNodes(editor, [createTable([EMPTY_ROW, EMPTY_ROW, EMPTY_ROW])]);
    case 'editTable':
      return runTableAction(editor, command.action);
    case 'setChartType':
      return setChartType(editor.view, command.chartType);
    case 'setColumnRole':
      return setColumnRole(editor.view, command.columnIndex, command.role);
    case 'resetColumnRoles':
      return setChosenRoles(editor.view, []);
    case 'setTotalsIncluded':
      return setTotalsIncluded(editor.view, command.includesTotals);
    case 'insertMath':
      return insertMath(editor.view, command.isBlock);
    case 'updateMath':
      return updateMath(editor.view, command.latex, command.isBlock);
    case 'finishMath':
      return finishMath(editor.view);
    case 'deleteSelectedNode':
      return deleteSelectedNode(editor);
    case 'restoreNode':
      return restoreNode(editor.view, command.deletionId, command.node);
    case 'linkTodo':
      return linkTodo(editor, command.todoId);
  }
}
