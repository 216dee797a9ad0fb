/** A run of letters or digits, as the full-text index tokenizes it: "café", "201". */
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/**
 * A character that the index cannot find: a symbol, as in "C++", "A*" or "£5", or a letter of a
 * script that is written without spaces (Thai, Japanese, Chinese).
 */
const UNINDEXED_CHARACTER_PATTERN = /[\p{S}#%&*@\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/u;

/** The punctuation around “C++”, or (C++). */
const SURROUNDING_PUNCTUATION_PATTERN = /^["'“‘(]+|["'”’),.?]+$/g;

const MAX_TERM_COUNT = 12;
const MAX_QUERY_LENGTH = 200;

export type SearchTerm =
  /** Consecutive words, of which the last is a prefix: "log-lin" finds "log-linear". */
  | { type: 'words'; words: string[] }
  /** Exact characters, anywhere in the text. */
  | { type: 'literal'; text: string };

function parseSearchTerm(text: string): SearchTerm {
  const words = text.match(WORD_PATTERN);
  if (words && !UNINDEXED_CHARACTER_PATTERN.test(text)) return { type: 'words', words };
  return { type: 'literal', text: text.replace(SURROUNDING_PUNCTUATION_PATTERN, '') || text };
}

/** Splits `query` at whitespace. No character is an operator, and a note must match every term. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const texts = query.slice(0, MAX_QUERY_LENGTH).normalize('NFC').split(/\s+/).filter(Boolean);
  return texts.slice(0, MAX_TERM_COUNT).map(parseSearchTerm);
}
