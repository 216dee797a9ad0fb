import type { Attrs, Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';

import type { MarkType } from '@/domain/document/noteDocument';

import { hasType } from '../document/documentQueries';
import { createFlashcardId } from '../document/flashcardRanges';

const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';

/** Matches the "*term*" of "a (*term*" for the delimiter "*", but nothing in "2 * 3 *" or "a*b*". */
function createDelimitedPattern(delimiter: string): RegExp {
  const character = delimiter.charAt(0);
  const delimiterPattern = `[${character}]{${delimiter.length}}`;
  const boundaryPattern = `(?<=^|[\\s([{"“‘–—*_=~])(?<![${character}])`;
  const textPattern = `(?![\\s${character}])(?:(?!${delimiterPattern}).)+(?<![\\s${character}])`;
  return new RegExp(`${boundaryPattern}${delimiterPattern}${textPattern}${delimiterPattern}$`);
}

interface DelimitedMark {
  delimiters: string[];
  markTypes: MarkType[];
  createAttributes?: () => Attrs;
}

const DELIMITED_MARKS: DelimitedMark[] = [
  { delimiters: ['***', '___'], markTypes: ['bold', 'italic'] },
  { delimiters: ['**', '__'], markTypes: ['bold'] },
  { delimiters: ['*', '_'], markTypes: ['italic'] },
  { delimiters: ['~~'], markTypes: ['strike'] },
  {
    delimiters: ['=='],
    markTypes: ['highlight'],
    // An id added by a later transaction would stop Backspace from undoing the rule.
    createAttributes: () => ({ color: 'yellow', flashcardId: createFlashcardId() }),
  },
];

/** Returns one character for each position of `node`. Formulas and code contain no delimiters. */
function getMatchableText(node: Node): string {
  if (hasType(node, 'hardBreak')) return '\n';
  const isCode = node.marks.some(({ type }) => type.spec.code);
  return node.text && !isCode ? node.text : OBJECT_REPLACEMENT_CHARACTER.repeat(node.nodeSize);
}

export function getTextBeforeCaret({ selection: { $from } }: Transaction): string {
  return $from.parent.cut(0, $from.parentOffset).children.map(getMatchableText).join('');
}

/** Replaces the delimiters of any Markdown emphasis that ends at the caret with its marks. */
export function convertDelimitedMark(transaction: Transaction): void {
  const text = getTextBeforeCaret(transaction);
  const to = transaction.selection.from;
  for (const { delimiters, markTypes, createAttributes } of DELIMITED_MARKS) {
    const delimiter = delimiters.find((candidate) => text.endsWith(candidate));
    const match = delimiter && createDelimitedPattern(delimiter).exec(text);
    if (!match) continue;

    const from = to - match[0].length;
    const caretMarks = transaction.selection.$from.marks();
    for (const type of markTypes)
      transaction.addMark(from, to, transaction.doc.type.schema.mark(type, createAttributes?.()));
    transaction.delete(to - delimiter.length, to).delete(from, from + delimiter.length);
    transaction.setStoredMarks(caretMarks);
    return;
  }
}
