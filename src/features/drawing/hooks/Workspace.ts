import type { ReactNode } from 'react';

import type { TileRange } from '@/domain/drawing/tiles';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { ColorScheme } from '@/theme/colors';
import type { DrawingEditor, Selection } from '@/use-cases/note-sessions/DrawingEditor';

import type { SelectionDrag } from './selectionDrag';
import type { Viewport } from './useViewport';

/** What the ink is written on: a note's drawing, or the pages of a PDF. */
export interface InkSurface {
  /** The start of the canvas's accessibility label. */
  name: string;
  /** Read by a screen reader after the label. */
  accessibleText?: string;
  /** The scheme of the background, which decides the colors of the ink. */
  colorScheme: ColorScheme;
  /** Multiplies the size of every tool. */
  toolScale: number;
  /** The note that new images belong to. Without it, the surface takes no images. */
  imageNoteKey?: NoteKey;
  /** Returns Skia elements in page units. Defaults to the student's background pattern. */
  renderBackground?: (range: TileRange) => ReactNode;
}

/** What the canvas and its controls share. */
export interface Workspace {
  surface: InkSurface;
  editor: DrawingEditor;
  viewport: Viewport;
  selection: Selection | null;
  drag: SelectionDrag;
  isEditable: boolean;
}
