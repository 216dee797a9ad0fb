import type { Attrs, Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';

import { CODE_DUNDER_PATTERN } from '@/domain/document/markdown/plainTextRules';
import type { MarkType } from '@/domain/document/noteDocument';

import { hasType } from '../document/documentQueries';
import { createFlashcardId } from '../document/flashcardRanges';

const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';
/** What an opening delimiter can follow. "{" is excluded because of LaTeX's "P^{*} + Q^{*}". */
const BOUNDARY_CHARACTERS = String.raw`\s(\["“‘„«¿¡:–—*_=~（「『、。，：`;
/** Scripts without spaces between words. A single "*" between their characters is a product. */
const UNSPACED_SCRIPTS = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}`;
/** Text that ends inside code or a formula that is still being typed: "`a " or "$a ", not "$5 ". */
const UNCLOSED_LITERAL_PATTERN = /`[^`]*$|(?<![\p{L}\d])\$[\p{L}\\(][^$]*$|\\[([]/u;

/** Matches the "*term*" of "a (*term*" for the delimiter "*", but nothing in "2 * 3 *" or "a*b*". */
function createDelimitedPattern(delimiter: string): RegExp {
  const character = delimiter.charAt(0);
  const delimiterPattern = `[${character}]{${delimiter.length}}`;
  const boundaryCharacters = BOUNDARY_CHARACTERS + (delimiter.length > 1 ? UNSPACED_SCRIPTS : '');
  const boundaryPattern = `(?<=^|[${boundaryCharacters}])(?<![${character}])`;
  const textPattern = `(?![\\s${character}])(?:(?!${delimiterPattern}).)+(?<![\\s${character}])`;
  return new RegExp(`${boundaryPattern}${delimiterPattern}${textPattern}${delimiterPattern}$`, 'u');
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

/** Returns true if the delimiters of `match` belong to code or to a formula. */
function isLiteralMatch(match: RegExpExecArray): boolean {
  return (
    UNCLOSED_LITERAL_PATTERN.test(match.input.slice(0, match.index)) ||
    match[0].search(CODE_DUNDER_PATTERN) === 0
  );
}

/** Replaces the delimiters of any Markdown emphasis that ends at the caret with its marks. */
export function convertDelimitedMark(transaction: Transaction): void {
  const text = getTextBeforeCaret(transaction);
  const to = transaction.selection.from;
  for (const { delimiters, markTypes, createAttributes } of DELIMITED_MARKS) {
    const delimiter = delimiters.find((candidate) => text.endsWith(candidate));
    const match = delimiter && createDelimitedPattern(delimiter).exec(text);
    if (!match || isLiteralMatch(match)) continue;

    const from = to - match[0].length;
    const caretMarks = transaction.selection.$from.marks();
    for (const type of markTypes)
      transaction.addMark(from, to, transaction.doc.type.schema.mark(type, createAttributes?.()));
    transaction.delete(to - delimiter.length, to).delete(from, from + delimiter.length);
    transaction.setStoredMarks(caretMarks);
    return;
  }
}
