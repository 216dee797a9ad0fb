import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { findBlocks, hasBlockChange } from '../document/documentQueries';
import { isEmptyParagraph, isUnansweredPrompt } from '../document/insertBlocks';

const EMPTY_NOTE_PROMPT = 'Start writing…';

const promptsKey = new PluginKey<DecorationSet>('prompts');

function createDecorations(doc: Node): DecorationSet {
  const isNoteEmpty = doc.childCount === 1 && isEmptyParagraph(doc.child(0));
  const paragraphs = findBlocks(doc, isNoteEmpty ? isEmptyParagraph : isUnansweredPrompt);
  const decorations = paragraphs.map(({ node, pos }) =>
    Decoration.node(pos, pos + node.nodeSize, {
      class: 'is-empty',
      'data-prompt': node.attrs.prompt ?? EMPTY_NOTE_PROMPT,
    }),
  );
  return DecorationSet.create(doc, decorations);
}

/** Shows a template's prompt as a placeholder while its paragraph is empty. */
export function createPromptsPlugin(): Plugin {
  return new Plugin<DecorationSet>({
    key: promptsKey,
    state: {
      init: (_, { doc }) => createDecorations(doc),
      apply: (transaction, decorations, oldState) => {
        const { doc, docChanged, mapping, selection } = transaction;
        if (!docChanged) return decorations;
        const canAffectPrompts =
          doc.childCount === 1 ||
          isUnansweredPrompt(selection.$from.parent) ||
          isUnansweredPrompt(oldState.selection.$from.parent) ||
          hasBlockChange(transaction);
        return canAffectPrompts ? createDecorations(doc) : decorations.map(mapping, doc);
      },
    },
    props: { decorations: (state) => promptsKey.getState(state) },
  });
}
