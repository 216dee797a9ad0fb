import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Size } from '@/domain/drawing/geometry';
import { EmptyState } from '@/ui/EmptyState';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { LoadedDrawing } from './components/LoadedDrawing';

/** The drawing side of a note. It fills its parent. */
export function DrawingView({
  session: { drawing, noteKey },
}: {
  session: NoteSession;
}): ReactElement {
  const editor = useStore(drawing.store, (state) => state.editor);
  const hasLoadFailed = useStore(drawing.store, (state) => state.hasLoadFailed);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  useEffect(() => void drawing.load(), [drawing]);

  return (
    <View
      testID="drawingView"
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {editor && size.width > 0 && <LoadedDrawing editor={editor} noteKey={noteKey} size={size} />}
      {hasLoadFailed && (
        <EmptyState
          errorIcon={TriangleAlertIcon}
          title="This Pad didn’t open"
          message="Nothing in it has changed."
          action={{ label: 'Try again', onPress: () => void drawing.load() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
