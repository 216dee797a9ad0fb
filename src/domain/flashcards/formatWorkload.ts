import { formatCount, joinDetails } from '../text/formatText';

const FLASHCARDS_PER_MINUTE = 4;

export function formatReviewDuration(flashcardCount: number): string {
  return `${Math.ceil(flashcardCount / FLASHCARDS_PER_MINUTE)} min`;
}

/** Returns, for example, "12 cards · 3 min". */
export function formatWorkload(flashcardCount: number): string {
  return joinDetails([formatCount(flashcardCount, 'card'), formatReviewDuration(flashcardCount)]);
}
