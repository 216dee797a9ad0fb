import type { Topic } from './topic';
import { foldText } from '../text/normalizeText';

export interface ForgottenFlashcard {
  noteId: string;
  /** The headings of the sections around it, outermost first. */
  headings: string[];
  forgottenAt: Date;
}

/** Counts the topic's `flashcards` since its rating. `topicHeadings` are those of its note. */
export function countForgottenFlashcards(
  { noteId, headingKey, rating }: Pick<Topic, 'noteId' | 'headingKey' | 'rating'>,
  topicHeadings: readonly string[],
  flashcards: readonly ForgottenFlashcard[],
): number {
  const topicKeys = topicHeadings.map(foldText);
  const getTopicKey = ({ headings }: ForgottenFlashcard): string =>
    headings.map(foldText).find((key) => topicKeys.includes(key)) ?? '';
  return flashcards
    .filter((flashcard) => flashcard.noteId === noteId && getTopicKey(flashcard) === headingKey)
    .filter(({ forgottenAt }) => !rating || forgottenAt > rating.revisedAt).length;
}
