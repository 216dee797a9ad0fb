import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { screenStyles } from '@/ui/Screen';
import type { NoteSession } from '@/use-cases/notes/NoteSession';

export function SaveFailureBanner({
  session: { saveQueue },
}: {
  session: NoteSession;
}): ReactElement | null {
  const hasFailed = useStore(saveQueue.store, ({ saveStatus }) => saveStatus === 'failed');
  if (!hasFailed) return null;
  return (
    <View style={[screenStyles.column, styles.container]}>
      <Banner
        icon={TriangleAlertIcon}
        tone="danger"
        title="Your latest changes aren’t saved"
        message="Storage may be full. Your text is safe while the app stays open, and it will keep trying."
        action={{ label: 'Try again', onPress: () => void saveQueue.save() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
});
