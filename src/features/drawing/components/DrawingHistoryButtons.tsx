import RedoIcon from 'lucide-react-native/icons/redo-2';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/ui/IconButton';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';
import type { DrawingSession } from '@/use-cases/note-sessions/DrawingSession';

function EditorHistoryButtons({ editor }: { editor: DrawingEditor }): ReactElement {
  const canUndo = useStore(editor.store, (state) => state.canUndo);
  const canRedo = useStore(editor.store, (state) => state.canRedo);
  return (
    <>
      <IconButton
        icon={UndoIcon}
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={() => editor.undoChange()}
      />
      <IconButton
        icon={RedoIcon}
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={() => editor.redoChange()}
      />
    </>
  );
}

export function DrawingHistoryButtons({
  session,
}: {
  session: DrawingSession;
}): ReactElement | null {
  const editor = useStore(session.store, (state) => state.editor);
  return editor && <EditorHistoryButtons editor={editor} />;
}
