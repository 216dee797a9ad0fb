import type { Node } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';

import { containsIndex, type HiddenRange } from './hiddenRanges';

/** Writes the height of each top-level block outside `hiddenRanges` to `blockHeights`. */
export function measureBlocks(
  { dom, state }: EditorView,
  hiddenRanges: readonly HiddenRange[],
  blockHeights: WeakMap<Node, number>,
): void {
  const elements = dom.querySelectorAll(':scope > :not(.ProseMirror-widget)');
  let previousBottom = dom.getBoundingClientRect().top;
  state.doc.children.forEach((block, index) => {
    const hiddenRange = hiddenRanges.find((range) => containsIndex(range, index));
    if (hiddenRange?.startIndex === index) previousBottom += hiddenRange.height;
    const element = elements[index];
    if (hiddenRange || !element) return;
    const { bottom } = element.getBoundingClientRect();
    blockHeights.set(block, bottom - previousBottom);
    previousBottom = bottom;
  });
}
