import { closeHistory } from '@tiptap/pm/history';
import { Fragment, type Node, type Schema, Slice } from '@tiptap/pm/model';
import { handlePaste as pasteCells, isInTable } from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';

import { findAncestor, hasType } from '../document/documentQueries';
import { moveCaretToParagraph } from '../document/insertBlocks';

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

  const { selection } = transaction.replaceSelection(createSlice(blocks));
  const lastBlock = findAncestor(selection, 'table', 'codeBlock');
  if (lastBlock) moveCaretToParagraph(transaction, lastBlock.pos + lastBlock.node.nodeSize);
  else if (!selection.$to.parent.isTextblock) moveCaretToParagraph(transaction, selection.to);
  view.dispatch(transaction);
}
