import { findMatchRanges, type MatchPattern } from './matchPattern';
import { normalizeSearchText, type TextRange, toSourceRanges } from './searchText';
import { joinDetails } from '../text/formatText';
import { truncateText } from '../text/truncateText';

const LEADING_CONTEXT_LENGTH = 40;
/** About three lines on a phone. */
export const MAX_SNIPPET_LENGTH = 110;

const WHITESPACE_PATTERN = /\s/;
/** Everything from the full stop of a line such as "Demand falls." */
const AFTER_PARAGRAPH_PATTERN = /([.?!])\n[^]*/;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

export interface IndexedText {
  plainText: string;
  /** The result of `buildIndexText(plainText)`. */
  indexText: string;
}

export interface SearchMatch {
  snippet: SnippetPart[];
  /** The match that `snippet` is built around, as it is written. */
  matchText: string;
  /** The index of `matchText` in the plain text. */
  matchOffset: number;
}

/** Returns the first occurrence of the whole query, or else of any term. */
function findBestRange(
  normalizedText: string,
  { phrase, anyTerm }: MatchPattern,
): TextRange | undefined {
  return (
    findMatchRanges(normalizedText, phrase, 1)[0] ?? findMatchRanges(normalizedText, anyTerm, 1)[0]
  );
}

/** Both texts have the same lines. Returns those of `plainText` that hold `range` of `indexText`. */
function getSourceLineRange({ plainText, indexText }: IndexedText, range: TextRange): TextRange {
  const getLineEnd = (lineCount: number): number =>
    plainText.split('\n', lineCount).join('\n').length;
  const countLines = (index: number): number => indexText.slice(0, index).split('\n').length;
  const precedingLineCount = countLines(range.start) - 1;
  return {
    start: precedingLineCount > 0 ? getLineEnd(precedingLineCount) + 1 : 0,
    end: getLineEnd(countLines(range.end)),
  };
}

/** Normalizes only the lines of the match, so that a long note costs little more than a short one. */
function findSourceRange(text: IndexedText, matchPattern: MatchPattern): TextRange | undefined {
  const indexRange = findBestRange(text.indexText, matchPattern);
  if (!indexRange) return undefined;
  const { start, end } = getSourceLineRange(text, indexRange);
  const lines = text.plainText.slice(start, end);
  const normalizedRange = findBestRange(normalizeSearchText(lines), matchPattern);
  const range = normalizedRange && toSourceRanges(lines, [normalizedRange])[0];
  return range && { start: start + range.start, end: start + range.end };
}

/** Returns the text before `matchStart` on its line, shortened at a word boundary. */
function getLeadingContext(text: string, matchStart: number): string {
  const lineStart = text.lastIndexOf('\n', matchStart) + 1;
  if (matchStart - lineStart <= LEADING_CONTEXT_LENGTH) return text.slice(lineStart, matchStart);
  const context = text.slice(matchStart - LEADING_CONTEXT_LENGTH, matchStart);
  return `…${context.slice(context.search(WHITESPACE_PATTERN) + 1)}`;
}

function getExcerpt(text: string, matchStart: number): string {
  const lines = text
    .slice(matchStart, matchStart + 2 * MAX_SNIPPET_LENGTH)
    .replace(AFTER_PARAGRAPH_PATTERN, '$1')
    .split('\n');
  const excerpt = getLeadingContext(text, matchStart) + joinDetails(lines);
  return truncateText(excerpt, MAX_SNIPPET_LENGTH);
}

function splitAtMatches(excerpt: string, { anyTerm }: MatchPattern): SnippetPart[] {
  const ranges = toSourceRanges(excerpt, findMatchRanges(normalizeSearchText(excerpt), anyTerm));
  const parts: SnippetPart[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    parts.push(
      { text: excerpt.slice(offset, start), isMatch: false },
      // Two matches can share a character, as "." does three times in "…".
      { text: excerpt.slice(Math.max(start, offset), end), isMatch: true },
    );
    offset = end;
  }
  parts.push({ text: excerpt.slice(offset), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns the best match in `text`, with the words around it on one line. */
export function getSearchMatch(text: IndexedText, matchPattern: MatchPattern): SearchMatch {
  const { start, end } = findSourceRange(text, matchPattern) ?? { start: 0, end: 0 };
  const [matchText = ''] = text.plainText.slice(start, end).split('\n');
  return {
    snippet: splitAtMatches(getExcerpt(text.plainText, start), matchPattern),
    matchText,
    matchOffset: start,
  };
}
