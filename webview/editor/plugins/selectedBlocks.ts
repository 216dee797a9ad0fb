import { type EditorState, Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

function getDecorations({ doc, selection: { $from, $to } }: EditorState): DecorationSet {
  const blockIndexes = new Set(
    [$from.index(0), $to.index(0)].flatMap((index) => [index - 1, index, index + 1]),
  );
  const decorations = [...blockIndexes].flatMap((index) => {
    const block = doc.maybeChild(index);
    if (!block) return [];
    const position = $from.posAtIndex(index, 0);
    return Decoration.node(position, position + block.nodeSize, { class: 'is-near-selection' });
  });
  return DecorationSet.create(doc, decorations);
}

/**
 * Exempts the blocks at and beside the selection's ends from `content-visibility`. Chromium skips
 * a new block until the next frame, and misplaces the caret if a letter is typed before then.
 */
export function createSelectedBlocksPlugin(): Plugin {
  return new Plugin({ props: { decorations: getDecorations } });
}
