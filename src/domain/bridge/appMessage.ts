import type { ModuleColor } from '@/theme/appearance';
import type { NoteAppearance } from '@/theme/noteAppearance';

import type { EditorCommand } from './editorCommand';
import type { EditorResource } from './editorResource';
import type { NoteDocument } from '../document/noteDocument';
import type { ClassDivider } from '../module-notes/classDivider';
import type { NoteEdit } from '../notes/noteEdit';

/** Shown above the text, and scrolls away with it. */
export interface EditorHeader {
  moduleCode: string | null;
  moduleTitle: string;
  moduleColor: ModuleColor;
  /** For example "Spring, Week 4". */
  weekLabel: string;
  hasPreviousWeek: boolean;
  hasNextWeek: boolean;
  /** For example "Saved". Empty for no status. */
  statusLabel: string;
  isStatusError: boolean;
}

/** The tag after a checkbox that is linked to a to-do. */
export interface TodoTag {
  todoId: string;
  /** For example "Reading · Fri". */
  label: string;
  isOverdue: boolean;
}

export interface AttachmentPreview {
  assetId: string;
  /** For example "34 pages · written on 5". */
  detail: string;
  /** The first page, as a `data:` URL. */
  thumbnailUri: string;
}

export interface OpenDocumentMessage {
  type: 'open';
  document: NoteDocument;
  appearance: NoteAppearance;
  header: EditorHeader;
  /** Focuses the editor with the caret at the end. */
  shouldFocus: boolean;
  /** With `shouldFocus`, added above the caret on the first input, unless the note has it. */
  classDivider: ClassDivider | null;
  /** Highlights the matches and scrolls to the first from `findOffset`. Empty for none. */
  findText: string;
  /** An index of the note's plain text. */
  findOffset: number;
  /** Scrolls to the first heading with this text. Empty for none. */
  headingText: string;
  isSelfTestEnabled: boolean;
}

export type AppMessageBody =
  /** Prepares an idle page for the next note. Accepted with any `editorInstanceId`. */
  | { type: 'preload'; appearance: NoteAppearance }
  /** Closes the open note, if any, and shows `document` at revision 0 with no undo history. */
  | OpenDocumentMessage
  /** Commits text that the keyboard is composing. Answered by `flushed`. */
  | { type: 'flush' }
  /** Flushes and empties the page. Answered by `closed`. */
  | { type: 'close' }
  /** Answered by `document`. */
  | { type: 'requestDocument' }
  /** Applied once per `editId`, outside undo history. Acknowledged in `change.appliedEditIds`. */
  | { type: 'applyEdit'; editId: number; edit: NoteEdit }
  | { type: 'command'; command: EditorCommand }
  /** Opens the keyboard at the selection. */
  | { type: 'focus' }
  /** Hides the keyboard. The selection is kept for later commands. */
  | { type: 'blur' }
  /** Scrolls a top-level block to the top of the page. */
  | { type: 'revealBlock'; blockIndex: number }
  | { type: 'setHeader'; header: EditorHeader }
  | { type: 'setAppearance'; appearance: NoteAppearance }
  | { type: 'setTodoTags'; tags: TodoTag[] }
  | { type: 'setAttachmentPreview'; preview: AttachmentPreview }
  /** "Test yourself": the note is read-only, and each heading's section is hidden until tapped. */
  | { type: 'setSelfTest'; isEnabled: boolean }
  /** While a screen reader is running, the page keeps the whole note rendered. */
  | { type: 'setScreenReader'; isEnabled: boolean }
  /** As `findText` and `findOffset`. Empty `text` ends the search. Answered by `findResult`. */
  | { type: 'find'; text: string; offset: number }
  | { type: 'findNext' }
  | { type: 'findPrevious' }
  /** Answers `resourceRequested`. Accepted with any `editorInstanceId`. */
  | { type: 'resource'; resource: EditorResource };

/**
 * A message from the app to the editor page, sent as JSON. `editorInstanceId` is new for each
 * `open`. The page handles messages in order and ignores those of another instance.
 */
export type AppMessage = AppMessageBody & { editorInstanceId: string };
