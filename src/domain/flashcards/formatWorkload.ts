import { formatCount, joinDetails } from '../text/formatText';

const FLASHCARDS_PER_MINUTE = 4;

/** Returns, for example, "12 cards · 3 min". */
export function formatWorkload(flashcardCount: number): string {
  const minuteCount = Math.ceil(flashcardCount / FLASHCARDS_PER_MINUTE);
  return joinDetails([formatCount(flashcardCount, 'card'), `${minuteCount} min`]);
}
