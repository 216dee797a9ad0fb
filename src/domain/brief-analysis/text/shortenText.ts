import { trimPunctuation } from './sentences';
import { FUNCTION_WORDS, toAlternation } from '../vocabulary/wordLists';

const CLAUSE_OPENERS =
  toAlternation(`including, such as, which, so that, in order to, using, based on,
  with reference to, when, where, while, if, but, because, as well as, especially, focusing, drawing,
  making, and then, and how, and what, and why, and explain, and discuss, and comment,
  according to, related to, relevant to, starting, that, used, also, and also, showing, highlighting,
  in which, rather than`);
const PREPOSITIONS = toAlternation(
  'for, from, with, in, at, by, under, during, within, across, through',
);

/** Positions at which a text can end. A better position is worth `bonus` characters of length. */
const BOUNDARIES = [
  { pattern: new RegExp(`; | [–—-] |,? ${CLAUSE_OPENERS}\\b`, 'g'), bonus: 18 },
  { pattern: new RegExp(`,? ${PREPOSITIONS} `, 'g'), bonus: 6 },
  { pattern: /, | (?:and|or|and\/or) (?!\d)/g, bonus: 0 },
  { pattern: / (?:to|on|about|against|into|as) /g, bonus: -20 },
];

/** The minimum fraction of the length limit that a cut at a clause boundary must keep. */
const MIN_LENGTH_SHARE = 0.4;

const UNFINISHED_PHRASE_PATTERNS = [
  // "between A"
  /\bbetween (?!.* and )/,
  // "including", "for acquiring"
  /\b(?:including|also|used|given|based|such|in order|able|according|relevant|related|respect|reference|well|(?:for|by|of) \w+ing)$/,
  // A clause truncated after its first words: "that helps people"
  /\b(?:(?:how|whether|if)(?: \S+){1,3}|(?:that|which)(?: \S+){1,2})$/,
  // A list without its last item: "the mean, variance"
  /, (?!.*\b(?:and|or) )(?:[^\s,]+ ){0,2}[^\s,]+$/,
];
const OPEN_QUOTATION_PATTERN = /“[^”]*$/;

function isCompletePhrase(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  const hasOpenPair = (text.match(/[()"“”]/g) ?? []).length % 2 === 1;
  const isDangling = FUNCTION_WORDS.has(lastWord) && lastWord !== 'it';
  return (
    !isDangling && !hasOpenPair && !UNFINISHED_PHRASE_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** Cuts `text` to `maxLength` at the end of a clause, or else at a word with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const searchedText = text.slice(0, maxLength + 20);
  const [best] = BOUNDARIES.flatMap(({ pattern, bonus }) =>
    [...searchedText.matchAll(pattern)]
      .filter(
        ({ index }) =>
          index + Math.min(0, bonus) >= maxLength * MIN_LENGTH_SHARE && index <= maxLength,
      )
      .map(({ index }) => ({
        clause: trimPunctuation(text.slice(0, index)),
        score: index + bonus,
      })),
  )
    .filter(({ clause }) => isCompletePhrase(clause))
    .sort((first, second) => second.score - first.score);
  if (best) return best.clause;

  const closingQuoteLength = text.includes('“') ? 1 : 0;
  const words = text
    .slice(0, maxLength - closingQuoteLength)
    .split(' ')
    .slice(0, -1);
  const keptWords = words.slice(0, words.findLastIndex((word) => !FUNCTION_WORDS.has(word)) + 1);
  const truncatedText = trimPunctuation(keptWords.join(' ')) || text.slice(0, maxLength - 1);
  return OPEN_QUOTATION_PATTERN.test(truncatedText) && keptWords.length > 0
    ? `${truncatedText}…”`
    : `${truncatedText}…`;
}
