import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { ScrollScreen } from '@/ui/ScrollScreen';

/** Cannot be left, so that the student writes nothing into data that is about to be replaced. */
export function RestoreProgressScreen({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  usePreventRemove(true, () => AccessibilityInfo.announceForAccessibility(title));
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <EmptyState
          icons={[FileTextIcon, ArchiveRestoreIcon, ImageIcon]}
          title={title}
          message="Keep the app open for a moment."
        />
        <ProgressBar accessibilityLabel={title} fraction={fraction} style={styles.progressBar} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  progressBar: { width: 240, alignSelf: 'center' },
});
