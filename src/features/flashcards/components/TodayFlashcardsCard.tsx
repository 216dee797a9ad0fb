import CheckIcon from 'lucide-react-native/icons/check';
import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWorkload } from '@/domain/flashcards/formatWorkload';
import { formatCount, preventDetailBreaks } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { DAILY_REVIEW, reviewQueueQuery } from '@/use-cases/flashcards/loadReviewQueue';

import { useNextReviewLabel } from '../hooks/useNextReviewLabel';

/** Leads the Exams tab. Nothing if the daily review has no flashcards on any day. */
export function TodayFlashcardsCard(): ReactElement | null {
  const { navigateTo } = useAppNavigation();
  const { isLargeText, isNarrow } = useWindowLayout();
  const queue = useDatabaseQuery(reviewQueueQuery, DAILY_REVIEW);
  const nextReviewLabel = useNextReviewLabel(queue?.nextReviewDate ?? null);
  if (!queue || !nextReviewLabel) return null;

  const dueCount = queue.flashcards.length;
  const openOverview = (): void => navigateTo('Flashcards');
  if (dueCount === 0) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={CheckIcon}
          tone="green"
          title="No cards left today"
          subtitle={nextReviewLabel}
          onPress={openOverview}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <View style={!isLargeText && styles.inline}>
        <View style={!isLargeText && styles.fill}>
          <ListRow
            icon={isNarrow ? undefined : GalleryVerticalEndIcon}
            title="Today’s cards"
            subtitle={preventDetailBreaks(formatWorkload(dueCount))}
            hasChevron={isLargeText}
            style={[styles.row, !isLargeText && styles.inlineRow]}
            onPress={openOverview}
          />
        </View>
        <Button
          variant="tinted"
          label="Review"
          accessibilityLabel={`Review ${formatCount(dueCount, 'card')}`}
          style={isLargeText ? styles.stackedButton : styles.inlineButton}
          onPress={() => navigateTo('FlashcardReview', DAILY_REVIEW)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  row: { paddingVertical: SPACING.md },
  inlineRow: { paddingRight: SPACING.sm },
  inlineButton: { minHeight: MIN_TOUCH_SIZE, marginRight: SPACING.md, borderRadius: RADIUS.full },
  stackedButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
