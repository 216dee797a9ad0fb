import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReviewFlashcard } from '@/domain/flashcards/examDeadlines';
import { formatInterval } from '@/domain/flashcards/formatInterval';
import { RECALL_RATINGS, type RecallRating } from '@/domain/flashcards/schedule';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { Grid } from '@/ui/Grid';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

/** "Show answer" has this height too, so that revealing does not resize the flashcard. */
export const REVIEW_BUTTON_HEIGHT = 58;

const RATING_OPTIONS: Record<RecallRating, { label: string; tone: ToneName }> = {
  again: { label: 'Again', tone: 'danger' },
  hard: { label: 'Hard', tone: 'orange' },
  good: { label: 'Good', tone: 'green' },
  easy: { label: 'Easy', tone: 'blue' },
};

interface RatingButtonsProps {
  flashcard: ReviewFlashcard;
  onRate: (rating: RecallRating) => void;
}

export function RatingButtons({ flashcard, onRate }: RatingButtonsProps): ReactElement {
  const { palette } = useTheme();
  const { isShort, isLargeText } = useWindowLayout();
  const footerColumnCount = isLargeText ? 2 : RECALL_RATINGS.length;
  const now = useNow();
  return (
    <Grid columnCount={isShort ? 1 : footerColumnCount} gap={SPACING.sm}>
      {RECALL_RATINGS.map((rating) => {
        const { label, tone } = RATING_OPTIONS[rating];
        const interval = formatInterval(flashcard, rating, now);
        return (
          <GuardedTouchable
            key={rating}
            accessibilityLabel={
              interval ? `${label}, ask in ${interval}` : `${label}, ready for the exam`
            }
            style={[
              styles.button,
              isShort && styles.sideButton,
              { backgroundColor: palette.tones[tone].tint },
            ]}
            onPress={() => onRate(rating)}
          >
            <Text weight={600} color={tone}>
              {label}
            </Text>
            <Text variant="tag" weight={400} color={tone}>
              {interval ?? 'Exam ready'}
            </Text>
          </GuardedTouchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: REVIEW_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  sideButton: { minHeight: 50, paddingVertical: 0 },
});
