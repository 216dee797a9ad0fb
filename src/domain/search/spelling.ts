import { distance as getEditDistance } from 'fastest-levenshtein';

const MIN_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

export interface IndexedWord {
  word: string;
  noteCount: number;
}

/**
 * Returns the words of `vocabulary` that are one or two edits from the folded `word`, closest and
 * most frequent first. It omits words that start with `word`, which the search already finds.
 */
export function findCloseSpellings(word: string, vocabulary: readonly IndexedWord[]): string[] {
  if (word.length < MIN_WORD_LENGTH) return [];
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;

  return vocabulary
    .filter(
      (candidate) =>
        Math.abs(candidate.word.length - word.length) <= maxDistance &&
        !candidate.word.startsWith(word),
    )
    .map((candidate) => ({ ...candidate, distance: getEditDistance(word, candidate.word) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((left, right) => left.distance - right.distance || right.noteCount - left.noteCount)
    .map((candidate) => candidate.word);
}
