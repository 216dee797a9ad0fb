// An image in pasted HTML is ordinary text until the app has stored it. If storing fails, the text
// still shows where the image was.
import { type Fragment, type Node, Slice } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';

import { hasType } from '../document/documentQueries';
import { findMatches } from '../document/findMatches';
import { moveCaretToParagraph } from '../document/insertBlocks';

/** "[Picture 2]" */
const PLACEHOLDER_PATTERN = /\[Picture (\d{1,9})\]/g;

export function formatPlaceholder(imageNumber: number): string {
  return `[Picture ${imageNumber}]`;
}

/** Returns a number above that of every placeholder in `doc`. */
export function getNextPlaceholderNumber(doc: Node): number {
  const matches = [...doc.textContent.matchAll(PLACEHOLDER_PATTERN)];
  return matches.reduce((maximum, [, digits]) => Math.max(maximum, Number(digits)), 0) + 1;
}

/** Does nothing if the student has removed `placeholder`, for example by undoing the paste. */
export function replacePlaceholder(view: EditorView, placeholder: string, blocks: Fragment): void {
  const { doc, tr: transaction } = view.state;
  const match = findMatches(doc, placeholder).find(({ isNode }) => !isNode);
  if (!match) return;

  const $from = doc.resolve(match.from);
  if (hasType($from.node(-1), 'tableCell', 'tableHeader')) {
    // A cell holds only text, so it keeps the placeholder and the image follows the table.
    let position = $from.after(-3);
    while (hasType(doc.nodeAt(position), 'image')) position += 1;
    transaction.insert(position, blocks);
  } else {
    transaction.replaceRange(match.from, match.to, new Slice(blocks, 0, 0));
  }
  const { $to } = transaction.selection;
  if (!$to.parent.isTextblock) moveCaretToParagraph(transaction, $to.pos);
  view.dispatch(transaction);
}
