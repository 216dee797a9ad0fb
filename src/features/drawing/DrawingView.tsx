import PencilIcon from 'lucide-react-native/icons/pencil';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/ui/EmptyState';
import type { DrawingSession } from '@/use-cases/note-sessions/DrawingSession';

import { LoadedDrawing } from './components/LoadedDrawing';
import type { Size } from './hooks/useViewport';

/** The drawing side of a note. It fills its parent. */
export function DrawingView({ session }: { session: DrawingSession }): ReactElement {
  const editor = useStore(session.store, (state) => state.editor);
  const hasLoadFailed = useStore(session.store, (state) => state.hasLoadFailed);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  useEffect(() => void session.load(), [session]);

  return (
    <View
      testID="drawingView"
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {editor && size.width > 0 && (
        <LoadedDrawing editor={editor} noteKey={session.noteKey} size={size} />
      )}
      {hasLoadFailed && (
        <EmptyState
          icons={[PencilIcon, TriangleAlertIcon, RefreshCwIcon]}
          tone="danger"
          title="This Pad didn’t open"
          message="Nothing in it has changed."
          action={{ label: 'Try again', onPress: () => void session.load() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
