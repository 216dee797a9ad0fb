import { useEffect, useState } from 'react';

import { ANSWER_TABLES } from '@/database/flashcardReviews';
import type { FlashcardSummary, ReviewFlashcard } from '@/domain/flashcards/examDeadlines';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import { advanceReviewQueue, type ReviewQueue } from '@/domain/flashcards/reviewQueue';
import type { FlashcardSchedule, RecallRating } from '@/domain/flashcards/schedule';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDeferredRefresh } from '@/hooks/useDeferredRefresh';
import {
  type FlashcardDetails,
  flashcardDetailsQuery,
} from '@/use-cases/flashcards/loadFlashcardDetails';
import { reviewQueueQuery, type ReviewRequest } from '@/use-cases/flashcards/loadReviewQueue';
import { answerFlashcard, undoFlashcardAnswer } from '@/use-cases/flashcards/reviewFlashcard';

const QUERY_OPTIONS = { shouldKeepPreviousData: true };

export interface ReviewSession {
  queue: ReviewQueue | undefined;
  flashcard: (ReviewFlashcard & FlashcardDetails) | undefined;
  isRevealed: boolean;
  revealAnswer: () => void;
  rateRecall: (rating: RecallRating) => void;
  /** Null if this session has no answer to undo. */
  undoAnswer: (() => void) | null;
  addOptionalFlashcards: () => void;
}

/** Identifies one asking of a flashcard. Answering it changes the key. */
function getAttemptKey({ id, schedule }: FlashcardSummary): string {
  return `${id} ${schedule?.answerCount ?? 0}`;
}

interface SessionAnswer {
  /** As it was before the answer. */
  flashcard: Flashcard;
  nextSchedule: FlashcardSchedule;
}

function applySessionAnswers(queue: ReviewQueue, answers: readonly SessionAnswer[]): ReviewQueue {
  const lastAnswer = answers.at(-1);
  if (!lastAnswer) return queue;
  const schedulesById = new Map(
    answers.map(({ flashcard, nextSchedule }) => [flashcard.id, nextSchedule]),
  );
  return advanceReviewQueue(queue, schedulesById, lastAnswer.nextSchedule.reviewedAt);
}

/** Building a queue reads every flashcard in its scope, so answers are applied to it in memory. */
export function useReviewSession(initialRequest: ReviewRequest): ReviewSession {
  const [addedIds, setAddedIds] = useState(initialRequest.addedIds);
  const [answers, setAnswers] = useState<SessionAnswer[]>([]);
  // A revealed or undone flashcard stays in front, even if the queue's order changes.
  const [pinnedAttempt, setPinnedAttempt] = useState<{ key: string; isRevealed: boolean }>();

  const refreshQueries = useDeferredRefresh(ANSWER_TABLES);
  const storedQueue = useDatabaseQuery(
    reviewQueueQuery,
    { ...initialRequest, addedIds },
    QUERY_OPTIONS,
  );
  const queue = storedQueue && applySessionAnswers(storedQueue, answers);
  // The answers have changed `nextReviewDate`, which the end of the session shows.
  const isFinished = queue?.flashcards.length === 0;
  useEffect(() => {
    if (isFinished) void refreshQueries();
  }, [isFinished, refreshQueries]);

  const pinnedFlashcard = queue?.flashcards.find(
    (item) => getAttemptKey(item) === pinnedAttempt?.key,
  );
  const nextFlashcard = pinnedFlashcard ?? queue?.flashcards[0] ?? null;
  const flashcard = useDatabaseQuery(flashcardDetailsQuery, nextFlashcard, QUERY_OPTIONS);

  const answerAction = useAction(async (context, answered: Flashcard, rating: RecallRating) => {
    const nextSchedule = await answerFlashcard(context, answered, rating);
    if (nextSchedule)
      setAnswers((previous) => [...previous, { flashcard: answered, nextSchedule }]);
    else await refreshQueries();
  });
  const undoAction = useAction(async (context, answered: Flashcard) => {
    setPinnedAttempt({ key: getAttemptKey(answered), isRevealed: false });
    await undoFlashcardAnswer(context, answered.id);
    setAnswers((previous) => previous.slice(0, -1));
    await refreshQueries();
  });
  const lastAnswered = answers.at(-1)?.flashcard;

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
