import { isWordStart, type SearchTerm } from './searchTerms';
import { normalizeSearchText, type TextRange } from './searchText';

/** "+" in "C++". */
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;
/** Spaces or punctuation: "-" in "log-linear". */
const WORD_SEPARATOR_SOURCE = '[^a-z0-9\\u00f8-\\u1fff\\u3040-\\u9fff]+';
const TERM_SEPARATOR_SOURCE = '[ ,-]*';

/** Patterns for normalized text. Each captures a `words` term that has to start a word. */
export interface MatchPattern {
  eachTerm: RegExp[];
  anyTerm: RegExp;
  /** Every term, adjacent and in order. */
  phrase: RegExp;
}

function buildTermSource(term: SearchTerm): string {
  return term.type === 'literal'
    ? term.text.replace(REGEXP_SYNTAX_PATTERN, '\\$&')
    : term.words.join(WORD_SEPARATOR_SOURCE);
}

function buildLeadingTermSource(term: SearchTerm): string {
  return term.type === 'words' ? `(${buildTermSource(term)})` : buildTermSource(term);
}

/** With no `terms`, every text matches, and `anyTerm` and `phrase` must not be searched for. */
export function buildMatchPattern(terms: readonly SearchTerm[]): MatchPattern {
  const sources = terms.map(buildLeadingTermSource);
  const phraseSources = [sources[0], ...terms.slice(1).map(buildTermSource)];
  const longestFirstSources = [...sources].sort((left, right) => right.length - left.length);
  return {
    eachTerm: sources.map((source) => new RegExp(source, 'g')),
    anyTerm: new RegExp(longestFirstSources.join('|'), 'g'),
    phrase: new RegExp(phraseSources.join(TERM_SEPARATOR_SOURCE), 'g'),
  };
}

/** Skips a `words` term inside another word, which the index does not match either. */
export function findMatchRanges(
  normalizedText: string,
  pattern: RegExp,
  maxCount = Infinity,
): TextRange[] {
  const ranges: TextRange[] = [];
  pattern.lastIndex = 0;
  while (ranges.length < maxCount) {
    const match = pattern.exec(normalizedText);
    if (!match) break;
    const isWordsTerm = match.slice(1).some(Boolean);
    if (isWordsTerm && !isWordStart(normalizedText, match.index))
      pattern.lastIndex = match.index + 1;
    else ranges.push({ start: match.index, end: pattern.lastIndex });
  }
  return ranges;
}

export function matchesEveryTerm(text: string, { eachTerm }: MatchPattern): boolean {
  const normalizedText = normalizeSearchText(text);
  return eachTerm.every((pattern) => findMatchRanges(normalizedText, pattern, 1).length > 0);
}
