const LEADING_CONTEXT_LENGTH = 40;
const SNIPPET_LENGTH = 140;

/** The last character of "in" before "elastic" in "inelastic". */
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const WHITESPACE_PATTERN = /\s/;
/** Everything from the full stop of a line such as "Demand falls." */
const AFTER_PARAGRAPH_PATTERN = /([.?!])\n[^]*/;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

/** Skips a `words` term inside another word, which the index does not match either. */
function findNextMatch(text: string, matchPattern: RegExp, startIndex: number): TextRange | null {
  matchPattern.lastIndex = startIndex;
  for (let match = matchPattern.exec(text); match; match = matchPattern.exec(text)) {
    const isWordsTerm = match.slice(1).some(Boolean);
    if (isWordsTerm && WORD_CHARACTER_PATTERN.test(text.charAt(match.index - 1))) continue;
    return { start: match.index, end: matchPattern.lastIndex };
  }
  return null;
}

/** Returns the text before `matchStart` on its line, shortened at a word boundary. */
function getLeadingContext(text: string, matchStart: number): string {
  const lineStart = text.lastIndexOf('\n', matchStart) + 1;
  if (matchStart - lineStart <= LEADING_CONTEXT_LENGTH) return text.slice(lineStart, matchStart);
  const context = text.slice(matchStart - LEADING_CONTEXT_LENGTH, matchStart);
  return `…${context.slice(context.search(WHITESPACE_PATTERN) + 1)}`;
}

/** Returns the text around the first match of a pattern from `buildMatchPattern`, on one line. */
export function createSnippet(text: string, matchPattern: RegExp): SnippetPart[] {
  const matchStart = findNextMatch(text, matchPattern, 0)?.start ?? 0;
  const excerpt = text
    .slice(matchStart, matchStart + SNIPPET_LENGTH)
    .replace(AFTER_PARAGRAPH_PATTERN, '$1')
    .split('\n')
    .filter(Boolean)
    .join(' · ');

  const parts = [{ text: getLeadingContext(text, matchStart), isMatch: false }];
  let offset = 0;
  for (
    let range = findNextMatch(excerpt, matchPattern, 0);
    range;
    range = findNextMatch(excerpt, matchPattern, offset)
  ) {
    parts.push(
      { text: excerpt.slice(offset, range.start), isMatch: false },
      { text: excerpt.slice(range.start, range.end), isMatch: true },
    );
    offset = range.end;
  }
  parts.push({ text: excerpt.slice(offset), isMatch: false });
  return parts.filter((part) => part.text !== '');
}
