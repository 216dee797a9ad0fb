import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';
import type { ReviewRequest } from '@/use-cases/flashcards/loadReviewQueue';

import { ExamEndHost } from './ExamEndHost';
import { FlashcardsScreen } from './FlashcardsScreen';
import { ModuleFlashcardsScreen } from './ModuleFlashcardsScreen';
import { ReviewScreen } from './ReviewScreen';

export { DueFlashcardsRow } from './components/DueFlashcardsRow';
export { ExamFlashcardsSection } from './components/ExamFlashcardsSection';
export { TodayFlashcardsCard } from './components/TodayFlashcardsCard';
export { useAgendaFlashcardCount } from './hooks/useAgendaFlashcardCount';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Flashcards: undefined;
    FlashcardReview: ReviewRequest;
    ModuleFlashcards: { moduleId: string };
  }
}

export const flashcardsFeature: FeatureDefinition = {
  // The note pane covers a browsing screen, so closing a flashcard's note returns to its review.
  browsingScreens: {
    Flashcards: FlashcardsScreen,
    FlashcardReview: ReviewScreen,
    ModuleFlashcards: ModuleFlashcardsScreen,
  },
  hosts: [ExamEndHost],
};
