import type { Node } from '@tiptap/pm/model';
import type { EditorState } from '@tiptap/pm/state';

import type { BlockRange } from './hiddenRanges';

/** Returns the blocks that stay rendered at any distance from the viewport. */
export type PinnedRangesGetter = (state: EditorState) => BlockRange[];

/** Includes a block on each side, for the arrow keys and Backspace. */
export function getSelectedRange({ selection }: EditorState): BlockRange {
  return { startIndex: selection.$from.index(0) - 1, endIndex: selection.$to.index(0) + 2 };
}

/** The browser's Select All starts and ends at the first and last text that is rendered. */
export function getEdgeRanges({ doc }: EditorState): BlockRange[] {
  const canHoldCaret = (block: Node): boolean => !block.isAtom;
  return [
    { startIndex: 0, endIndex: doc.children.findIndex(canHoldCaret) + 1 },
    { startIndex: doc.children.findLastIndex(canHoldCaret), endIndex: doc.childCount },
  ];
}
