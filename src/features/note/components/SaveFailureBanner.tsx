import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeErrorCause } from '@/domain/describeErrorCause';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { screenStyles } from '@/ui/Screen';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

export function SaveFailureBanner({ session }: { session: NoteSession }): ReactElement | null {
  const textError = useStore(session.saveQueue.store, ({ saveError }) => saveError);
  const inkError = useStore(session.inkStore, ({ saveError }) => saveError);
  const error = textError ?? inkError;
  if (error === null) return null;
  return (
    <View style={[screenStyles.column, styles.container]}>
      <Banner
        icon={TriangleAlertIcon}
        tone="danger"
        title="Your latest changes aren’t saved"
        message={`${describeErrorCause(error)} Your work is safe while the app stays open, and it will keep trying.`}
        action={{ label: 'Try again', onPress: () => void session.flush() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
});
