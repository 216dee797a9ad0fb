import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlashcardProgress } from '@/domain/flashcards/progress';
import { formatCount } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

export function KnownProgress({
  progress,
  tone,
}: {
  progress: FlashcardProgress;
  tone: ToneName;
}): ReactElement {
  const { knownCount, totalCount } = progress;
  const percentage = Math.floor((100 * knownCount) / Math.max(totalCount, 1));
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="mediumTitle" color={tone}>
          {percentage}%
          <Text variant="section" color={tone}>
            {' '}
            known
          </Text>
        </Text>
        <Text variant="caption" color="secondaryText">
          {knownCount} of {formatCount(totalCount, 'card')}
        </Text>
      </View>
      <ProgressBar accessibilityLabel="Cards known" fraction={percentage / 100} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
