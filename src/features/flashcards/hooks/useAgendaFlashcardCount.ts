import { hasReviewedQuery } from '@/database/flashcardReviews';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { DAILY_REVIEW, reviewQueueQuery } from '@/use-cases/flashcards/loadReviewQueue';

/** Returns the number of flashcards due, or 0 before a first review or if the line is switched off. */
export function useAgendaFlashcardCount(): number {
  const hasReviewed = useDatabaseQuery(hasReviewedQuery) ?? false;
  const isEnabled = useSettings().isFlashcardLineEnabled && hasReviewed;
  const queue = useDatabaseQuery(reviewQueueQuery, DAILY_REVIEW, { isEnabled });
  return isEnabled && queue ? queue.flashcards.length : 0;
}
