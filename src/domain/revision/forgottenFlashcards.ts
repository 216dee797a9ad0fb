import type { Rating } from './topic';
import { groupByKey } from '../collections';
import { foldText } from '../text/normalizeText';

export interface ForgottenFlashcard {
  noteId: string;
  /** The headings of the sections around it, outermost first. */
  headings: string[];
  forgottenAt: Date;
}

/** Groups one note's `flashcards` by `headingKey`. `topicHeadings` are those of that note. */
export function groupFlashcardsByTopic(
  flashcards: readonly ForgottenFlashcard[],
  topicHeadings: readonly string[],
): Map<string, ForgottenFlashcard[]> {
  const headingKeys = new Set(topicHeadings.map(foldText));
  return groupByKey(
    flashcards,
    ({ headings }) => headings.map(foldText).find((key) => headingKeys.has(key)) ?? '',
  );
}

export function countForgottenSince(
  rating: Rating | null,
  flashcards: readonly ForgottenFlashcard[] = [],
): number {
  return flashcards.filter(({ forgottenAt }) => !rating || forgottenAt > rating.revisedAt).length;
}
