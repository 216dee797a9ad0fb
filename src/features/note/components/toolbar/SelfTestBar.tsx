import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { screenStyles } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { usePane, usePaneState } from '../../hooks/PaneContext';
import type { PaneState } from '../../hooks/paneState';

function describeProgress(progress: PaneState['selfTestProgress']): string {
  if (progress?.sectionCount === 0) return 'Add headings to this note to hide the text under them.';
  if (!progress?.revealedCount) return 'Recall each section, then tap it to check.';
  return `${progress.revealedCount} of ${progress.sectionCount} checked`;
}

export function SelfTestBar(): ReactElement {
  const { store } = usePane();
  const progress = usePaneState((state) => state.selfTestProgress);
  const fraction = progress?.sectionCount ? progress.revealedCount / progress.sectionCount : 0;
  const { isLargeText } = useWindowLayout();
  // At large sizes the caption would leave no room for the note.
  const isCaptionVisible = !isLargeText || progress?.sectionCount === 0;

  return (
    <View style={[screenStyles.column, styles.bar]}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="headline">Test yourself</Text>
          {isCaptionVisible && (
            <Text aria-live="polite" variant="caption" color="secondaryText">
              {describeProgress(progress)}
            </Text>
          )}
        </View>
        <Button variant="plain" label="Done" onPress={() => store.setState({ mode: 'edit' })} />
      </View>
      <ProgressBar accessibilityLabel="Sections checked" fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
