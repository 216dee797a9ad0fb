import type { Transaction } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

const RENDER_ALL_META_KEY = 'renderAllBlocks';

/** Renders the whole note until it is measured again. Call it before a hidden block can resize. */
export function renderAllBlocks(view: EditorView): void {
  view.dispatch(view.state.tr.setMeta(RENDER_ALL_META_KEY, true));
}

export function isRenderAllTransaction(transaction: Transaction): boolean {
  return transaction.getMeta(RENDER_ALL_META_KEY) === true;
}
