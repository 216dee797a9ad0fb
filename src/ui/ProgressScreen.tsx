import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { ScrollScreen } from './ScrollScreen';
import type { TileIllustrationProps } from './TileIllustration';

interface ProgressScreenProps extends Pick<TileIllustrationProps, 'icons'> {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

/** For work that cannot be cancelled. */
export function ProgressScreen({ icons, title, fraction }: ProgressScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <EmptyState icons={icons} title={title} message="Keep the app open for a moment." />
        <ProgressBar accessibilityLabel={title} fraction={fraction} style={styles.progressBar} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  progressBar: { width: 240, alignSelf: 'center' },
});
