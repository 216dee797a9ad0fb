import { type EditorState, Plugin, PluginKey, type Selection } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { hasBlockChange } from '../documentQueries';

const selectedBlocksKey = new PluginKey<DecorationSet>('selectedBlocks');

function createDecorations({ doc, selection: { $from, $to } }: EditorState): DecorationSet {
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

function isInSameBlocks(previous: Selection, { $from, $to }: Selection): boolean {
  return $from.index(0) === previous.$from.index(0) && $to.index(0) === previous.$to.index(0);
}

/**
 * Exempts the blocks at and beside the selection's ends from `content-visibility`. Chromium skips
 * a new block until the next frame, and misplaces the caret if a letter is typed before then.
 */
export function createSelectedBlocksPlugin(): Plugin {
  return new Plugin<DecorationSet>({
    key: selectedBlocksKey,
    state: {
      init: (_, state) => createDecorations(state),
      apply: (transaction, decorations, oldState, state) =>
        !hasBlockChange(transaction) && isInSameBlocks(oldState.selection, state.selection)
          ? decorations.map(transaction.mapping, state.doc)
          : createDecorations(state),
    },
    props: { decorations: (state) => selectedBlocksKey.getState(state) },
  });
}
