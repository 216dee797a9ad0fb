import type { NodeWithPos } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { keydownHandler } from '@tiptap/pm/keymap';
import {
  type Command,
  type EditorState,
  NodeSelection,
  Plugin,
  PluginKey,
  Selection,
  type Transaction,
} from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';

import type { AppChannel } from '../bridge/AppChannel';
import { hasType } from '../document/documentQueries';
import { moveCaretAfterSelection, moveCaretToParagraph } from '../document/insertBlocks';

const mathEditingKey = new PluginKey<MathEditingState>('mathEditing');

interface MathEditingState {
  /** Of the formula that the app's sheet is editing. */
  position: number | null;
  /** Increases with each tap or insertion that needs the sheet. */
  requestCount: number;
}

interface MathEditingUpdate {
  position: number | null;
  isRequest: boolean;
}

function setEditedPosition(transaction: Transaction, update: MathEditingUpdate): Transaction {
  return transaction.setMeta(mathEditingKey, update);
}

export function getEditedMath(state: EditorState): NodeWithPos | null {
  const pos = mathEditingKey.getState(state)?.position ?? null;
  const node = pos === null ? null : state.doc.nodeAt(pos);
  return pos !== null && node && hasType(node, 'inlineMath', 'blockMath') ? { node, pos } : null;
}

/** Asks the app, once `transaction` is dispatched, to edit the formula at `position`. */
export function requestMathEdit(transaction: Transaction, position: number): Transaction {
  return setEditedPosition(transaction, { position, isRequest: true });
}

/** Replaces a range with a formula and returns its position. A table cell takes only inline maths. */
export function replaceWithMath(
  transaction: Transaction,
  { from, to }: { from: number; to: number },
  { latex, isBlock }: { latex: string; isBlock: boolean },
): number {
  const $from = transaction.doc.resolve(from);
  const isInCell = $from.depth > 1 && hasType($from.node(-1), 'tableCell', 'tableHeader');
  const type = isBlock && !isInCell ? 'blockMath' : 'inlineMath';
  const math = transaction.doc.type.schema.node(type, { latex });
  transaction.replaceRangeWith(from, to, math);

  // Fitting the node can split, wrap or remove the paragraph around it.
  let mathPosition = from;
  transaction.doc.descendants((node, position) => {
    if (node.attrs === math.attrs) mathPosition = position;
  });
  return mathPosition;
}

export function insertMath({ state, dispatch }: EditorView, isBlock: boolean): void {
  const { $from, $to } = state.selection;
  const transaction = closeHistory(state.tr);
  const isTextSelected = $from.parent.isTextblock && $from.sameParent($to);
  if (!isTextSelected) moveCaretAfterSelection(transaction);
  const { doc, selection: range } = transaction;
  const latex = doc.textBetween(range.from, range.to, ' ', (node) => node.attrs.latex ?? ' ');
  dispatch(requestMathEdit(transaction, replaceWithMath(transaction, range, { latex, isBlock })));
}

export function updateMath({ state, dispatch }: EditorView, latex: string, isBlock: boolean): void {
  const math = getEditedMath(state);
  if (!math) return;
  const transaction = state.tr;
  if (math.node.isBlock === isBlock) {
    dispatch(transaction.setNodeAttribute(math.pos, 'latex', latex));
    return;
  }
  const range = { from: math.pos, to: math.pos + 1 };
  const position = replaceWithMath(transaction, range, { latex, isBlock });
  dispatch(setEditedPosition(transaction, { position, isRequest: false }));
}

export function finishMath({ state, dispatch }: EditorView): void {
  const math = getEditedMath(state);
  if (!math) return;
  const transaction = setEditedPosition(state.tr, { position: null, isRequest: false });
  const isEmpty = math.node.attrs.latex.trim() === '';
  if (isEmpty) transaction.delete(math.pos, math.pos + 1);

  const endPosition = isEmpty ? math.pos : math.pos + 1;
  if (math.node.isBlock) moveCaretToParagraph(transaction, endPosition);
  else transaction.setSelection(Selection.near(transaction.doc.resolve(endPosition)));
  dispatch(transaction);
}

const editSelectedMath: Command = ({ selection, tr: transaction }, dispatch) => {
  const isMathSelected =
    selection instanceof NodeSelection && hasType(selection.node, 'inlineMath', 'blockMath');
  if (isMathSelected) dispatch?.(requestMathEdit(transaction, selection.from));
  return isMathSelected;
};

function getDecorations(state: EditorState): DecorationSet | null {
  const math = getEditedMath(state);
  if (!math) return null;
  const decoration = Decoration.node(math.pos, math.pos + 1, { class: 'is-editing' });
  return DecorationSet.create(state.doc, [decoration]);
}

export function createMathEditingPlugin(channel: AppChannel): Plugin {
  const getRequestCount = (state: EditorState): number | undefined =>
    mathEditingKey.getState(state)?.requestCount;

  return new Plugin<MathEditingState>({
    key: mathEditingKey,
    state: {
      init: () => ({ position: null, requestCount: 0 }),
      apply: (transaction, { position, requestCount }) => {
        const update: MathEditingUpdate | undefined = transaction.getMeta(mathEditingKey);
        const mappedPosition = position === null ? null : transaction.mapping.map(position);
        return {
          position: update ? update.position : mappedPosition,
          requestCount: update?.isRequest ? requestCount + 1 : requestCount,
        };
      },
    },
    props: {
      decorations: getDecorations,
      handleKeyDown: keydownHandler({ Enter: editSelectedMath }),
    },
    view: () => ({
      update: ({ state }, previousState) => {
        const math = getEditedMath(state)?.node;
        if (!math || getRequestCount(state) === getRequestCount(previousState)) return;
        channel.send({ type: 'mathEditRequested', latex: math.attrs.latex, isBlock: math.isBlock });
      },
    }),
  });
}
