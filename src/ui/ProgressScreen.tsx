import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { ScrollScreen } from './ScrollScreen';
import type { TileIllustrationProps } from './TileIllustration';

interface ProgressScreenProps extends Pick<TileIllustrationProps, 'icons'> {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omitted while the work cannot be cancelled. */
  onCancel?: () => void;
}

/** For work during which the rest of the app must not be used. */
export function ProgressScreen({
  icons,
  title,
  fraction,
  onCancel,
}: ProgressScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <EmptyState icons={icons} title={title} message="Keep the app open for a moment." />
        <ProgressBar accessibilityLabel={title} fraction={fraction} style={styles.progressBar} />
        <View style={styles.action}>
          {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  progressBar: { width: 240, alignSelf: 'center' },
  // Keeps its height without the button, so that the content does not move.
  action: { minHeight: 64, alignItems: 'center', justifyContent: 'flex-end' },
});
