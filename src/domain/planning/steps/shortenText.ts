import { trimPunctuation } from '../parsing/sentences';
import { FUNCTION_WORDS, toAlternation } from '../vocabulary/wordLists';

const CLAUSE_OPENERS =
  toAlternation(`including, such as, which, so that, in order to, using, based on,
  with reference to, when, where, while, if, but, because, as well as, especially, focusing, drawing,
  making, showing, and then, and how, and what, and why, and explain, and discuss, and comment,
  according to, related to, relevant to, starting, that, used`);
const PREPOSITIONS = toAlternation(
  'for, from, with, in, at, by, under, during, within, across, through',
);

/** Positions at which a text can end. A better position is worth `bonus` characters of length. */
const BOUNDARIES = [
  { pattern: new RegExp(`; | [–—-] |,? ${CLAUSE_OPENERS}\\b`, 'g'), bonus: 18 },
  { pattern: new RegExp(`,? ${PREPOSITIONS} `, 'g'), bonus: 6 },
  { pattern: /, | (?:and|or|and\/or) /g, bonus: 0 },
];

/** A shorter share of the limit says too little to be worth a clean ending. */
const MIN_LENGTH_SHARE = 0.45;

/** "between A", "including", "for acquiring" */
const UNFINISHED_PHRASE_PATTERN =
  /\bbetween (?!.* and )|\b(?:including|also|used|given|(?:for|by|of) \w+ing)$/;

function isWellFormed(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  const hasOpenPair = (text.match(/[()"“”]/g) ?? []).length % 2 === 1;
  return !FUNCTION_WORDS.has(lastWord) && !hasOpenPair && !UNFINISHED_PHRASE_PATTERN.test(text);
}

/** Cuts `text` to `maxLength` at the end of a clause, or else at a word with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const searchedText = text.slice(0, maxLength + 20);
  const [best] = BOUNDARIES.flatMap(({ pattern, bonus }) =>
    [...searchedText.matchAll(pattern)]
      .filter(({ index }) => index >= maxLength * MIN_LENGTH_SHARE && index <= maxLength)
      .map(({ index }) => ({
        clause: trimPunctuation(text.slice(0, index)),
        score: index + bonus,
      })),
  )
    .filter(({ clause }) => isWellFormed(clause))
    .sort((first, second) => second.score - first.score);
  if (best) return best.clause;

  const words = text.slice(0, maxLength).split(' ').slice(0, -1);
  const keptWords = words.slice(0, words.findLastIndex((word) => !FUNCTION_WORDS.has(word)) + 1);
  return `${trimPunctuation(keptWords.join(' ')) || text.slice(0, maxLength - 1)}…`;
}
