import { collapseWhitespace, foldText } from '../../text/normalizeText';
import { FUNCTION_WORDS } from '../vocabulary/wordLists';

/** Joins the cells of a table row in its text. */
export const CELL_SEPARATOR = ' | ';

/** The space after a sentence, also in "radius R. Find the", but not after "Mr.", "v.", "e.g." or an initial. */
const SENTENCE_BOUNDARY_PATTERN =
  / (?<=[.?!]["”’)]? )(?<!\b(?:Mr|Mrs|Ms|Dr|Prof|St|vs?|al|e\.g|i\.e|pp?|Fig|Eq|Ch|No|approx|max|[ap]\.m|Mon|Tues?|Wed|Thu|Thurs|Fri)\. )(?:(?<!\b[A-Z]\. )|(?=(?:The|What|How|[A-Z][a-z]+ (?:the|an?|that|its?)) ))(?=["“‘(]?[A-Z]|(?<=\? )\d)/;
const WORD_PATTERN = /[a-z\u00df-\u1fff]+/g;
/** " (about 500 words)" and " [10 marks]", but not those of "log(x)" or "R (Smith) v Jones". */
const PARENTHETICAL_PATTERN =
  /(?:^| )(?:\((?:[^()]|\([^()]{0,40}\)){0,300}\)(?! v\b)|\[(?!\D\])[^[\]]{0,60}\])|\(s\)/g;
const EDGE_PUNCTUATION_PATTERN = /^[\s.,:;|–—-]+|[\s.,:;|–—-]{1,8}$/g;
const THREE_LETTERS_PATTERN = /\p{L}{3}/u;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN);
}

/** Returns the words of `text` in lower case, without numbers or punctuation. */
export function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** False for what remains of a date or a label: "5", "at", "(b)". */
export function containsWord(text: string): boolean {
  return THREE_LETTERS_PATTERN.test(text);
}

export function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '');
}

export function removeParentheticals(text: string): string {
  return collapseWhitespace(text.replace(PARENTHETICAL_PATTERN, ''));
}

/** True if `text` has every content word of `phrase`. */
export function containsEveryWord(text: string, phrase: string): boolean {
  const words = listWords(phrase).filter((word) => !FUNCTION_WORDS.has(word));
  return words.length > 0 && words.every((word) => foldText(text).includes(word));
}
