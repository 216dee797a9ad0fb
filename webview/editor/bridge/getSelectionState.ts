import { getMarkRange, isMarkActive } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import type { Mark, Node } from '@tiptap/pm/model';
import { type EditorState, NodeSelection, type Selection } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

import {
  type BlockType,
  LIST_TYPES,
  type SelectionState,
  TEXT_STYLES,
} from '@/domain/bridge/editorCommand';
import { getChartColumnState } from '@/domain/chart/getChartColumnState';
import { getPlainText } from '@/domain/document/documentText';
import { getChartSource } from '@/domain/document/getChartSource';
import type { MarkType } from '@/domain/document/noteDocument';

import { findAncestor, hasType } from '../document/documentQueries';
import { serializeNode } from '../document/serializeNode';

const MAX_TASK_TEXT_LENGTH = 200;
const HEADING_TYPES = ['heading1', 'heading2', 'heading3'] as const;

/** Returns the mark that typed text would get, or that the first selected character has. */
function findActiveMark({ selection, storedMarks }: EditorState, type: MarkType): Mark | undefined {
  const { $from, empty } = selection;
  const marks = empty ? (storedMarks ?? $from.marks()) : $from.nodeAfter?.marks;
  return marks?.find((mark) => mark.type.name === type);
}

function getLink(state: EditorState): SelectionState['link'] {
  const link = findActiveMark(state, 'link');
  const range = link && getMarkRange(state.selection.$from, link.type, link.attrs);
  return range
    ? { href: link.attrs.href, text: state.doc.textBetween(range.from, range.to) }
    : null;
}

function getBlockType(block: Node): BlockType {
  if (hasType(block, 'heading')) return HEADING_TYPES[block.attrs.level - 1] ?? 'heading3';
  return hasType(block, 'codeBlock') ? 'codeBlock' : 'paragraph';
}

function getTaskItem(selection: Selection): SelectionState['taskItem'] {
  const taskItem = findAncestor(selection, 'taskItem')?.node;
  if (!taskItem) return null;
  return {
    text: getPlainText(serializeNode(taskItem.child(0))).slice(0, MAX_TASK_TEXT_LENGTH),
    isChecked: taskItem.attrs.checked,
    todoId: taskItem.attrs.todoId,
  };
}

function getTableState(table: Node, isFocused: boolean): SelectionState['table'] {
  const source = isFocused ? null : getChartSource(serializeNode(table));
  return { chartType: table.attrs.chartType, columnState: source && getChartColumnState(source) };
}

export function getSelectionState(view: EditorView): SelectionState {
  const { state } = view;
  const { selection } = state;
  const list = findAncestor(selection, ...LIST_TYPES)?.node;
  const table = findAncestor(selection, 'table')?.node;
  const isNodeSelected = selection instanceof NodeSelection;
  const isAssetSelected = isNodeSelected && hasType(selection.node, 'image', 'attachment');
  return {
    isFocused: view.hasFocus(),
    hasSelectedText: !selection.empty && !isNodeSelected,
    textStyles: TEXT_STYLES.filter((textStyle) => isMarkActive(state, textStyle)),
    highlightColor: findActiveMark(state, 'highlight')?.attrs.color ?? null,
    fontId: findActiveMark(state, 'font')?.attrs.fontId ?? null,
    link: getLink(state),
    blockType: getBlockType(selection.$from.parent),
    isInQuote: findAncestor(selection, 'blockquote') !== undefined,
    listType: LIST_TYPES.find((listType) => hasType(list, listType)) ?? null,
    table: table ? getTableState(table, view.hasFocus()) : null,
    taskItem: getTaskItem(selection),
    selectedNode: isAssetSelected ? serializeNode(selection.node) : null,
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
