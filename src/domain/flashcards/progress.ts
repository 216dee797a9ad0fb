import { sum } from 'd3-array';

import { formatCount } from '../text/formatText';

/** Suspended flashcards are not counted. */
export interface FlashcardProgress {
  knownCount: number;
  totalCount: number;
}

export function sumProgress(progressList: readonly FlashcardProgress[]): FlashcardProgress {
  return {
    knownCount: sum(progressList, ({ knownCount }) => knownCount),
    totalCount: sum(progressList, ({ totalCount }) => totalCount),
  };
}

/** Returns, for example, "12 of 40 cards known". */
export function formatProgress({ knownCount, totalCount }: FlashcardProgress): string {
  return `${knownCount} of ${formatCount(totalCount, 'card')} known`;
}
