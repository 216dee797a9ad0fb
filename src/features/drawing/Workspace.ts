import type { DrawingEditor, Selection } from '@/use-cases/drawing/DrawingEditor';

import type { SelectionDrag } from './selectionDrag';
import type { Viewport } from './useViewport';

/** What the canvas and its controls share. */
export interface Workspace {
  editor: DrawingEditor;
  viewport: Viewport;
  selection: Selection | null;
  drag: SelectionDrag;
  isEditable: boolean;
}
