import type { ModuleColor } from '@/theme/appearance';
import type { NoteAppearance } from '@/theme/noteAppearance';

import type { EditorResource, EditorResourceRequest } from './editorResource';
import type { RenderedNoteHeader } from '../document/html/renderNoteHtml';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';

export interface FlashcardPresentation {
  isCloze: boolean;
  isRevealed: boolean;
  color: ModuleColor;
  /** Of the question and the answer together, so that revealing keeps the text size. */
  textLength: number;
}

export interface PreviewContent {
  /** Set if `body` is one flashcard. */
  flashcard?: FlashcardPresentation;
  header?: RenderedNoteHeader;
  body: NoteDocument;
  appearance: NoteAppearance;
}

export interface NoteListEntry {
  noteId: string;
  /** "Spring, Week 4" */
  weekTitle: string;
  wordCount: number;
  hasDrawing: boolean;
  /** Epoch milliseconds. The page requests the body again when it changes. */
  updatedAt: number;
}

/** Several notes as one page, which requests each body when it nears the viewport. */
export interface NoteListContent {
  entries: NoteListEntry[];
  color: ModuleColor;
  appearance: NoteAppearance;
}

export interface NoteListTarget {
  noteId: string;
  /** Omitted for the top of the note. */
  headingText?: string;
}

/** A message from the app to the preview page, sent as JSON. */
export type PreviewAppMessage =
  | { type: 'show'; content: PreviewContent }
  | { type: 'showNoteList'; content: NoteListContent }
  | { type: 'noteBody'; noteId: string; body: NoteDocument }
  | { type: 'reveal'; target: NoteListTarget }
  | { type: 'resource'; resource: EditorResource }
  /** Renders charts and maths for a PDF. */
  | { type: 'renderEmbeds'; nodes: DocumentNode[]; libraryScripts: string[] };

export interface RenderedEmbeds {
  /** The HTML of each requested node, in order. */
  fragments: string[];
  /** The styles that `fragments` need in addition to the note's stylesheet. */
  css: string;
}

/** A message from the preview page to the app, sent as JSON. */
export type PreviewPageMessage =
  | { type: 'ready' }
  | { type: 'resourceRequested'; request: EditorResourceRequest }
  | { type: 'noteBodyRequested' | 'openNotePressed' | 'visibleNoteChanged'; noteId: string }
  | { type: 'linkPressed'; href: string }
  | { type: 'embedsRendered'; embeds: RenderedEmbeds }
  | { type: 'error'; message: string };

export function encodePreviewMessage(message: PreviewAppMessage): string {
  return JSON.stringify(message);
}
