import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PAGE_WIDTH, type Size } from '@/domain/drawing/geometry';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { EmptyState } from '@/ui/EmptyState';
import { useTheme } from '@/ui/ThemeContext';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import { InkView } from './InkView';
import { ReadOnlyBar } from './toolbar/ReadOnlyBar';
import { useViewport } from '../hooks/useViewport';

const MAX_ZOOM = 4;

interface LoadedDrawingProps {
  editor: DrawingEditor;
  noteKey: NoteKey;
  size: Size;
}

export function LoadedDrawing({ editor, noteKey, size }: LoadedDrawingProps): ReactElement {
  const { colorScheme } = useTheme();
  const contentHeight = useStore(editor.store, (state) => state.contentHeight);
  const screenHeight = (size.height / size.width) * PAGE_WIDTH;
  // The page always has a blank screen below its content, so it grows as the student writes.
  const pageHeight = Math.max(contentHeight, screenHeight / 2) + screenHeight;
  const viewport = useViewport({ size, pageHeight, maxZoom: MAX_ZOOM });

  return (
    <InkView
      surface={{ name: 'Drawing', colorScheme, toolScale: 1, imageNoteKey: noteKey }}
      editor={editor}
      viewport={viewport}
      readOnlyBar={<ReadOnlyBar viewport={viewport} />}
      emptyHint={
        <EmptyState
          icons={[HighlighterIcon, PencilIcon, ShapesIcon]}
          title="Draw anywhere"
          message="Hold still at the end of a line or circle to neaten it. Scroll with two fingers."
        />
      }
    />
  );
}
