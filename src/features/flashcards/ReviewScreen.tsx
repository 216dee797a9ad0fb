import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen, screenStyles } from '@/ui/Screen';

import { FlashcardFace } from './components/FlashcardFace';
import { RatingButtons, REVIEW_BUTTON_HEIGHT } from './components/RatingButtons';
import { ReviewFinished } from './components/ReviewFinished';
import { ReviewTopBar } from './components/ReviewTopBar';
import { useReviewSession } from './hooks/useReviewSession';

export function ReviewScreen({ route }: ScreenProps<'FlashcardReview'>): ReactElement {
  const session = useReviewSession(route.params);
  const { closeNote } = useNoteNavigation();
  const { queue, flashcard, isRevealed } = session;
  if (queue?.flashcards.length === 0) return <ReviewFinished session={session} queue={queue} />;

  const controls =
    flashcard && isRevealed ? (
      <RatingButtons
        flashcard={flashcard}
        onRate={(rating) => {
          // In a split view the open note would show the next answer.
          closeNote();
          session.rateRecall(rating);
        }}
      />
    ) : (
      <Button
        isGuarded
        label="Show answer"
        style={styles.revealButton}
        onPress={session.revealAnswer}
      />
    );

  return (
    <Screen footer={flashcard && controls}>
      <ReviewTopBar session={session} />
      {queue && flashcard && (
        <View style={[screenStyles.column, styles.content]}>
          <FlashcardFace
            flashcard={flashcard}
            isRevealed={isRevealed}
            hasNext={queue.flashcards.length > 1}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  revealButton: { minHeight: REVIEW_BUTTON_HEIGHT },
});
