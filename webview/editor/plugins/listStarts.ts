import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { Mapping, ReplaceStep } from '@tiptap/pm/transform';

import { hasType } from '../document/documentQueries';

/** Returns the numbered list of `doc` that `step` joins to the block before it. */
function findJoinedList(doc: Node, { from, to, slice }: ReplaceStep): Node | null {
  if (slice.size > 0 || to - from !== 2) return null;
  const node = doc.nodeAt(from + 1);
  return hasType(node, 'orderedList') ? node : null;
}

/** Splits a list before the item that contains `position`, so that the item's number is `start`. */
function restoreListStart(transaction: Transaction, position: number, start: number): void {
  const $position = transaction.doc.resolve(position);
  if (!hasType($position.parent, 'listItem')) return;
  const list = $position.node(-1);
  const itemIndex = $position.index(-1);
  if (!hasType(list, 'orderedList') || itemIndex === 0) return;

  // 1 is the default, and both halves of a list that an edit has split have the same start.
  const listStart = Number(list.attrs.start);
  const isContinuation = [1, listStart, listStart + itemIndex].includes(start);
  if (isContinuation) return;
  transaction.split($position.before(), 1, [{ type: list.type, attrs: { start } }]);
}

/** Tiptap joins adjacent lists. This reverts a join that renumbers a list with its own `start`. */
export function createListStartsPlugin(): Plugin {
  return new Plugin({
    appendTransaction(transactions, _previousState, { tr: transaction }) {
      const steps = transactions.flatMap((source) => source.steps);
      const mapping = new Mapping(steps.map((step) => step.getMap()));
      for (const [index, doc] of transactions.flatMap(({ docs }) => docs).entries()) {
        const step = steps[index];
        if (!(step instanceof ReplaceStep)) continue;
        const list = findJoinedList(doc, step);
        if (!list) continue;
        const itemPosition = transaction.mapping.map(mapping.slice(index).map(step.to + 1));
        restoreListStart(transaction, itemPosition, Number(list.attrs.start));
      }
      return transaction.docChanged ? transaction : null;
    },
  });
}
