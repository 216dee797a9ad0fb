import CheckIcon from 'lucide-react-native/icons/check';
import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReviewDuration } from '@/domain/flashcards/formatWorkload';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { DAILY_REVIEW, reviewQueueQuery } from '@/use-cases/flashcards/loadReviewQueue';

import { StartReviewButton } from './StartReviewButton';
import { useNextReviewLabel } from '../hooks/useNextReviewLabel';

/** Leads the Exams tab. Nothing if the daily review has no flashcards on any day. */
export function TodayFlashcardsCard(): ReactElement | null {
  const { navigateTo } = useAppNavigation();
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
      <ListRow
        icon={GalleryVerticalEndIcon}
        title="Today’s cards"
        subtitle={`About ${formatReviewDuration(dueCount)}`}
        style={styles.row}
        onPress={openOverview}
      />
      <View style={styles.action}>
        <StartReviewButton scope="daily" variant="tinted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
