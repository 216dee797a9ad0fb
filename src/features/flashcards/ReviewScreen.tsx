import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen, screenStyles } from '@/ui/Screen';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { FlashcardFace } from './components/FlashcardFace';
import { RatingButtons, REVIEW_BUTTON_HEIGHT } from './components/RatingButtons';
import { ReviewFinished } from './components/ReviewFinished';
import { ReviewTopBar } from './components/ReviewTopBar';
import { useReviewSession } from './hooks/useReviewSession';

/** Four stacked ratings still fit the height of a phone in landscape. */
const MAX_SIDE_FONT_SCALE = 1.3;

export function ReviewScreen({ route }: ScreenProps<'FlashcardReview'>): ReactElement {
  const session = useReviewSession(route.params);
  const { closeNote } = useNoteNavigation();
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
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

  // In a short window, a footer would leave no room for the answer.
  return (
    <Screen footer={!isShort && flashcard && controls}>
      <ReviewTopBar session={session} />
      {queue && flashcard && (
        <View
          style={[screenStyles.column, styles.content, isShort && { marginBottom: insets.bottom }]}
        >
          <View style={styles.flashcard}>
            <FlashcardFace
              flashcard={flashcard}
              isRevealed={isRevealed}
              hasNext={queue.flashcards.length > 1}
            />
          </View>
          {isShort && (
            <View style={styles.sideControls}>
              <FontScaleLimit maxScale={MAX_SIDE_FONT_SCALE}>{controls}</FontScaleLimit>
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  flashcard: { flex: 1 },
  sideControls: { width: 140, justifyContent: 'center' },
  revealButton: { minHeight: REVIEW_BUTTON_HEIGHT },
});
