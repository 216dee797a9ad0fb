import { closeHistory } from '@tiptap/pm/history';
import { Fragment, type Node, type Schema, Slice } from '@tiptap/pm/model';
import { Selection, type Transaction } from '@tiptap/pm/state';
import { handlePaste as pasteCells, isInTable } from '@tiptap/pm/tables';
import { ReplaceStep } from '@tiptap/pm/transform';
import type { EditorView } from '@tiptap/pm/view';

import { LIST_TYPES } from '@/domain/bridge/editorCommand';

import { findAncestor, hasType } from '../document/documentQueries';
import { isEmptyParagraph, moveCaretToParagraph } from '../document/insertBlocks';

/** A table cell holds only paragraphs, so the numbers of list items become text. */
function flattenToParagraphs(schema: Schema, blocks: Fragment): Fragment {
  const paragraphs: Node[] = [];
  let marker = Fragment.empty;
  blocks.descendants((node, _position, parent, index) => {
    if (hasType(parent, 'orderedList')) {
      marker = Fragment.from(schema.text(`${Number(parent?.attrs.start) + index}. `));
    }
    if (node.isTextblock) {
      paragraphs.push(schema.node('paragraph', null, marker.append(node.content)));
      marker = Fragment.empty;
    }
    if (hasType(node, 'blockMath')) {
      paragraphs.push(schema.node('paragraph', null, schema.node('inlineMath', node.attrs)));
    }
    return !node.isTextblock;
  });
  return Fragment.from(paragraphs);
}

/** A first or last paragraph joins the text around the caret. Other blocks stay whole. */
function createSlice(blocks: Fragment): Slice {
  const openStart = hasType(blocks.firstChild, 'paragraph') ? 1 : 0;
  const openEnd = hasType(blocks.lastChild, 'paragraph') ? 1 : 0;
  return new Slice(blocks, openStart, openEnd);
}

/** A cell cannot hold an image or attachment, so those in `blocks` go below the table. */
function insertAssetsAfterTable(view: EditorView, blocks: Fragment): void {
  const assets: Node[] = [];
  blocks.descendants((node) => {
    if (hasType(node, 'image', 'attachment')) assets.push(node);
  });
  const table = findAncestor(view.state.selection, 'table');
  if (!table || assets.length === 0) return;
  view.dispatch(view.state.tr.insert(table.pos + table.node.nodeSize, assets));
}

/** Returns true if `blocks` start with a list and the caret is in an empty list item. */
export function shouldReplaceListItem({ $from, empty }: Selection, blocks: Fragment): boolean {
  if (!hasType(blocks.firstChild, ...LIST_TYPES)) return false;
  if (!empty || !isEmptyParagraph($from.parent)) return false;
  return hasType($from.node(-1), 'listItem', 'taskItem') && $from.node(-1).childCount === 1;
}

/** A single list of the same type joins the item's list. Other `blocks` split that list. */
function replaceListItem(transaction: Transaction, blocks: Fragment): Transaction {
  const { $from } = transaction.selection;
  const list = $from.node(-2);
  const isFirstItem = $from.index(-2) === 0;
  const isLastItem = $from.indexAfter(-2) === list.childCount;
  const isJoined =
    list.childCount > 1 && blocks.childCount === 1 && blocks.child(0).type === list.type;
  const from = $from.before(isFirstItem && !isJoined ? -2 : -1);
  const to = $from.after(isLastItem && !isJoined ? -2 : -1);

  // An open, empty copy of the list closes the items before `blocks`, or reopens those after.
  const createEdge = (isOpen: boolean): Fragment =>
    isOpen ? Fragment.from(list.copy()) : Fragment.empty;
  const splitContent = createEdge(!isFirstItem).append(blocks).append(createEdge(!isLastItem));
  const slice = isJoined
    ? new Slice(blocks.child(0).content, 0, 0)
    : new Slice(splitContent, isFirstItem ? 0 : 1, isLastItem ? 0 : 1);
  transaction.step(new ReplaceStep(from, to, slice));
  const $end = transaction.doc.resolve(from + slice.size - slice.openEnd);
  return transaction.setSelection(Selection.near($end, -1));
}

export function insertPastedBlocks(view: EditorView, blocks: Fragment): void {
  const { state } = view;
  const transaction = closeHistory(state.tr).scrollIntoView();
  if (isInTable(state)) {
    const isOneTable = blocks.childCount === 1 && hasType(blocks.firstChild, 'table');
    const slice = createSlice(isOneTable ? blocks : flattenToParagraphs(state.schema, blocks));
    const isHandled = pasteCells(view, new ClipboardEvent('paste'), slice);
    if (!isHandled) view.dispatch(transaction.replaceSelection(slice));
    insertAssetsAfterTable(view, blocks);
    return;
  }

  const { selection } = shouldReplaceListItem(state.selection, blocks)
    ? replaceListItem(transaction, blocks)
    : transaction.replaceSelection(createSlice(blocks));
  const lastBlock = findAncestor(selection, 'table', 'codeBlock');
  if (lastBlock) moveCaretToParagraph(transaction, lastBlock.pos + lastBlock.node.nodeSize);
  else if (!selection.$to.parent.isTextblock) moveCaretToParagraph(transaction, selection.to);
  view.dispatch(transaction);
}
