import type { Transaction } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

import type { BlockRange } from './hiddenRanges';

const RENDER_ALL_META_KEY = 'renderAllBlocks';
const RENDER_BLOCK_META_KEY = 'renderBlock';

/** Renders the whole note until it is measured again. Call it before a hidden block can resize. */
export function renderAllBlocks(view: EditorView): void {
  view.dispatch(view.state.tr.setMeta(RENDER_ALL_META_KEY, true));
}

export function isRenderAllTransaction(transaction: Transaction): boolean {
  return transaction.getMeta(RENDER_ALL_META_KEY) === true;
}

/** Renders the top-level block at `position` until the next frame, so that the page can scroll to it. */
export function renderBlockAt(view: EditorView, position: number): void {
  const { doc, tr: transaction } = view.state;
  view.dispatch(transaction.setMeta(RENDER_BLOCK_META_KEY, doc.resolve(position).index(0)));
}

export function getRequestedRanges(transaction: Transaction): BlockRange[] {
  const startIndex: number | undefined = transaction.getMeta(RENDER_BLOCK_META_KEY);
  return startIndex === undefined ? [] : [{ startIndex, endIndex: startIndex + 1 }];
}
