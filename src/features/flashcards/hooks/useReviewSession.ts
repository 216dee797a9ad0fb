import { useState } from 'react';

import type { PlannedFlashcard } from '@/domain/flashcards/examDeadlines';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import type { ReviewQueue } from '@/domain/flashcards/reviewQueue';
import type { RecallRating } from '@/domain/flashcards/schedule';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  type FlashcardDetails,
  flashcardDetailsQuery,
} from '@/use-cases/flashcards/loadFlashcardDetails';
import { reviewQueueQuery, type ReviewRequest } from '@/use-cases/flashcards/loadReviewQueue';
import { answerFlashcard, undoFlashcardAnswer } from '@/use-cases/flashcards/reviewFlashcard';

const QUERY_OPTIONS = { shouldKeepPreviousData: true };

export interface ReviewSession {
  queue: ReviewQueue | undefined;
  flashcard: (PlannedFlashcard & FlashcardDetails) | undefined;
  isRevealed: boolean;
  revealAnswer: () => void;
  rateRecall: (rating: RecallRating) => void;
  /** Null if this session has no answer to undo. */
  undoAnswer: (() => void) | null;
  addOptionalFlashcards: () => void;
}

/** Identifies one asking of a flashcard. Answering it changes the key. */
function getAttemptKey({ id, schedule }: Pick<Flashcard, 'id' | 'schedule'>): string {
  return `${id} ${schedule?.answerCount ?? 0}`;
}

/** The queue is read again after each answer or edit, so a session holds no copy of it. */
export function useReviewSession(initialRequest: ReviewRequest): ReviewSession {
  const [addedIds, setAddedIds] = useState(initialRequest.addedIds);
  const [answeredFlashcards, setAnsweredFlashcards] = useState<Flashcard[]>([]);
  // A revealed or undone flashcard stays in front, even if the queue's order changes.
  const [pinnedAttempt, setPinnedAttempt] = useState<{ key: string; isRevealed: boolean }>();

  const queue = useDatabaseQuery(reviewQueueQuery, { ...initialRequest, addedIds }, QUERY_OPTIONS);
  const pinnedFlashcard = queue?.flashcards.find(
    (item) => getAttemptKey(item) === pinnedAttempt?.key,
  );
  const nextFlashcard = pinnedFlashcard ?? queue?.flashcards[0] ?? null;
  const flashcard = useDatabaseQuery(flashcardDetailsQuery, nextFlashcard, QUERY_OPTIONS);

  const answerAction = useAction(async (context, answered: Flashcard, rating: RecallRating) => {
    const isStored = await answerFlashcard(context, answered, rating);
    if (isStored) setAnsweredFlashcards((flashcards) => [...flashcards, answered]);
  });
  const undoAction = useAction(async (context, answered: Flashcard) => {
    setPinnedAttempt({ key: getAttemptKey(answered), isRevealed: false });
    await undoFlashcardAnswer(context, answered.id);
    setAnsweredFlashcards((flashcards) => flashcards.slice(0, -1));
  });
  const lastAnswered = answeredFlashcards.at(-1);

  return {
    queue,
    flashcard,
    isRevealed:
      flashcard !== undefined &&
      pinnedAttempt?.key === getAttemptKey(flashcard) &&
      pinnedAttempt.isRevealed,
    revealAnswer: () =>
      flashcard && setPinnedAttempt({ key: getAttemptKey(flashcard), isRevealed: true }),
    rateRecall: (rating) => flashcard && answerAction.run(flashcard, rating),
    undoAnswer: lastAnswered ? () => undoAction.run(lastAnswered) : null,
    addOptionalFlashcards: () => setAddedIds([...addedIds, ...(queue?.optionalIds ?? [])]),
  };
}
