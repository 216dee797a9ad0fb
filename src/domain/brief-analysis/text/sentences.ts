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
const PLURAL_ENDING_PATTERN = /s$/;
const STEM_LENGTH = 6;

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

function getStems(text: string): Set<string> {
  const contentWords = listWords(text).filter((word) => !FUNCTION_WORDS.has(word));
  return new Set(
    contentWords.map((word) => word.replace(PLURAL_ENDING_PATTERN, '').slice(0, STEM_LENGTH)),
  );
}

/** Returns the share, from 0 to 1, of the content words of `text` that `otherText` also has. */
export function getWordOverlap(text: string, otherText: string): number {
  const stems = [...getStems(text)];
  const otherStems = getStems(otherText);
  return stems.filter((stem) => otherStems.has(stem)).length / Math.max(1, stems.length);
}
