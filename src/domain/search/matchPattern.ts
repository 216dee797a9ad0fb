import { groupByKey } from '../collections';
import type { SearchTerm } from './searchTerms';
import { foldText } from '../text/normalizeText';

const ACCENTED_LATIN_RANGES = [
  { start: 0x00c0, length: 0x190 },
  { start: 0x1e00, length: 0x100 },
];

/** "+" in "C++". */
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;
/** Anything but a digit or a letter of an alphabet: "-" in "log-linear". */
const WORD_SEPARATOR_SOURCE = '[^a-z0-9\\u00c0-\\u1fff]+';
const COMBINING_MARKS_SOURCE = '[\\u0300-\\u036f]*';

let accentedLettersByBase: Map<string, string[]> | undefined;

function getAccentedLetters(baseLetter: string): string[] | undefined {
  accentedLettersByBase ??= groupByKey(
    ACCENTED_LATIN_RANGES.flatMap(({ start, length }) =>
      Array.from({ length }, (_, offset) => String.fromCharCode(start + offset)),
    ),
    foldText,
  );
  return accentedLettersByBase.get(baseLetter);
}

function buildLetterSource(letter: string): string {
  const baseLetter = foldText(letter);
  const accentedLetters = getAccentedLetters(baseLetter);
  return accentedLetters
    ? `[${baseLetter}${accentedLetters.join('')}]${COMBINING_MARKS_SOURCE}`
    : letter;
}

function buildTermSource(term: SearchTerm): string {
  if (term.type === 'literal') return term.text.replace(REGEXP_SYNTAX_PATTERN, '\\$&');
  const wordSources = term.words.map((word) => [...word].map(buildLetterSource).join(''));
  return `(${wordSources.join(WORD_SEPARATOR_SOURCE)})`;
}

/**
 * Returns a pattern that matches any of `terms` in any case and with any accents. A `words` term
 * is captured in a group. Matching the original text keeps offsets exact, which folding would not.
 */
export function buildMatchPattern(terms: readonly SearchTerm[]): RegExp {
  return new RegExp(terms.map(buildTermSource).join('|'), 'gi');
}
