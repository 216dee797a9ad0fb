import type { NoteKey } from '@/domain/notes/noteEdit';
import type { DrawingEditor, Selection } from '@/use-cases/note-sessions/DrawingEditor';

import type { SelectionDrag } from './selectionDrag';
import type { Viewport } from './useViewport';

/** What the canvas and its controls share. */
export interface Workspace {
  noteKey: NoteKey;
  editor: DrawingEditor;
  viewport: Viewport;
  selection: Selection | null;
  drag: SelectionDrag;
  isEditable: boolean;
}
