import type { Node } from '@tiptap/pm/model';
import { type EditorState, Plugin, PluginKey, Selection, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import type { ClassDivider } from '@/domain/module-notes/classDivider';

import { isEmptyParagraph, isUnansweredPrompt } from '../document/insertBlocks';

interface PendingDivider extends ClassDivider {
  /** Before the last block, which is an empty paragraph until the first input. */
  position: number;
}

const classDividerKey = new PluginKey<PendingDivider | null>('classDivider');

/** Puts the caret on an empty last line under a preview of `divider`. Null if the note has it. */
export function createDividerPreview(
  { doc, schema, tr: transaction }: EditorState,
  divider: ClassDivider,
): Transaction | null {
  if (doc.children.some(({ attrs }) => attrs.classStartsAt === divider.classStartsAt)) return null;
  const lastBlock = doc.child(doc.childCount - 1);
  if (!isEmptyParagraph(lastBlock) || isUnansweredPrompt(lastBlock))
    transaction.insert(doc.content.size, schema.node('paragraph'));
  const { $from } = transaction.setSelection(Selection.atEnd(transaction.doc)).selection;
  return transaction
    .setMeta(classDividerKey, { ...divider, position: $from.before() })
    .setMeta('addToHistory', false);
}

/** Returns null once the empty line has been deleted. */
function mapDivider(divider: PendingDivider, { doc, mapping }: Transaction): PendingDivider | null {
  const position = mapping.map(divider.position, -1);
  const isBeforeBlock = position < doc.content.size && doc.resolve(position).depth === 0;
  return isBeforeBlock ? { ...divider, position } : null;
}

function hasInput(doc: Node, { position }: PendingDivider): boolean {
  return !doc.cut(position).children.every(isEmptyParagraph);
}

function getDecorations(state: EditorState): DecorationSet | null {
  const divider = classDividerKey.getState(state);
  const block = divider && state.doc.nodeAt(divider.position);
  if (!block) return null;
  const { position, label } = divider;
  return DecorationSet.create(state.doc, [
    Decoration.node(position, position + block.nodeSize, { 'data-class-divider': label }),
  ]);
}

/** Adds a previewed divider to the note when there is first any content under it. */
export function createClassDividerPlugin(): Plugin {
  return new Plugin<PendingDivider | null>({
    key: classDividerKey,
    state: {
      init: () => null,
      apply: (transaction, previous) => {
        const divider: PendingDivider | null | undefined = transaction.getMeta(classDividerKey);
        return divider === undefined ? previous && mapDivider(previous, transaction) : divider;
      },
    },
    props: { decorations: getDecorations },
    appendTransaction: (_transactions, _oldState, state) => {
      const divider = classDividerKey.getState(state);
      if (!divider || !hasInput(state.doc, divider)) return null;
      const { schema } = state;
      const { position, label, classStartsAt } = divider;
      const heading = schema.node('heading', { level: 2, classStartsAt }, schema.text(label));
      const nodes = position === 0 ? [heading] : [schema.node('horizontalRule'), heading];
      return state.tr.insert(position, nodes).setMeta(classDividerKey, null);
    },
  });
}
