import { buildIndexText, UNSEGMENTED_RANGES } from './searchText';

/** A run of letters or digits, as the full-text index tokenizes it: "cafe", "201". */
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/** What the index omits although it changes the meaning: "C++", "A*", "£5", the point of "3.14". */
const SYMBOL_PATTERN = /[\p{S}#%&*@]|\d[.:/]\d/u;
const UNSEGMENTED_CHARACTER_PATTERN = new RegExp(`[${UNSEGMENTED_RANGES}]`);
/** A Hebrew or Arabic letter. Both attach articles and prepositions, so "كتاب" is in "والكتاب". */
const ATTACHED_PREFIX_SCRIPT_PATTERN = /[\u05d0-\u05ea\u0621-\u064a]/;

const LITERAL_TERM_PATTERNS = [
  SYMBOL_PATTERN,
  UNSEGMENTED_CHARACTER_PATTERN,
  ATTACHED_PREFIX_SCRIPT_PATTERN,
];

/** The punctuation around "C++", or (C++). */
const SURROUNDING_PUNCTUATION_PATTERN = /^["'(]+|["'),.?،؟]+$/g;

const MAX_TERM_COUNT = 12;
const MAX_QUERY_LENGTH = 200;

/** Its text is normalized. */
export type SearchTerm =
  /** Consecutive words, of which the last is a prefix: "log-lin" finds "log-linear". */
  | { type: 'words'; words: string[] }
  /** Exact characters, anywhere in the text. */
  | { type: 'literal'; text: string };

function parseSearchTerm(text: string): SearchTerm {
  const words = text.match(WORD_PATTERN);
  const isLiteral = !words || LITERAL_TERM_PATTERNS.some((pattern) => pattern.test(text));
  return isLiteral ? { type: 'literal', text } : { type: 'words', words };
}

/** Splits `query` at whitespace. No character is an operator, and a note must match every term. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const texts = buildIndexText(query.slice(0, MAX_QUERY_LENGTH)).split(/\s+/).filter(Boolean);
  const trimmedTexts = texts
    .map((text) => text.replace(SURROUNDING_PUNCTUATION_PATTERN, ''))
    .filter(Boolean);
  const termTexts = trimmedTexts.length > 0 ? trimmedTexts : texts;
  return termTexts.slice(0, MAX_TERM_COUNT).map(parseSearchTerm);
}

/** Returns true if the index starts a word at `index` of `normalizedText`. */
export function isWordStart(normalizedText: string, index: number): boolean {
  const previousCharacter = normalizedText.charAt(index - 1);
  return (
    previousCharacter.search(WORD_PATTERN) < 0 ||
    UNSEGMENTED_CHARACTER_PATTERN.test(previousCharacter)
  );
}
