import type { DocumentChange } from './documentChange';
import type { SelectionState } from './editorCommand';
import type { EditorResourceRequest } from './editorResource';
import type { ChartType } from '../chart/chartType';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';
import type { WeekDirection } from '../module-notes/moduleWeeks';

export interface ChangeMessage extends DocumentChange {
  type: 'change';
  /** 1 for the first change after `open`. On a gap the app sends `requestDocument`. */
  revision: number;
  /** The `applyEdit` messages that this change contains. An edit with no effect has an empty splice. */
  appliedEditIds: number[];
}

export interface ImagePastedMessage {
  type: 'imagePasted';
  mimeType: string;
  base64: string;
  /** For an image inside pasted HTML, the text that marks its position. */
  placeholder?: string;
}

export interface NodeDeletion {
  /** Unique across editor instances. */
  deletionId: string;
  node: DocumentNode;
}

export type PageMessageBody =
  /** The document of `open` is editable. */
  | { type: 'opened' }
  | ChangeMessage
  /** The whole document at `revision`, with every edit applied since `open`. */
  | { type: 'document'; revision: number; document: NoteDocument; appliedEditIds: number[] }
  /** Every change so far has been sent. */
  | { type: 'flushed' }
  /** Every change has been sent. The instance's last message, also when `open` replaces it. */
  | { type: 'closed' }
  /** Sent only when `selection` differs from the previous one, at first `INITIAL_SELECTION_STATE`. */
  | { type: 'selectionChanged'; selection: SelectionState }
  /** Tables, images or attachments left the note, by any means. Sent before their `change`. */
  | { type: 'nodesDeleted'; deletions: NodeDeletion[] }
  /** Nodes of `nodesDeleted` are back, through `restoreNode`, undo or paste. */
  | { type: 'nodesRestored'; deletionIds: string[] }
  /** `activeIndex` is zero-based, and 0 when there is no match. */
  | { type: 'findResult'; matchCount: number; activeIndex: number }
  | { type: 'selfTestProgress'; revealedCount: number; sectionCount: number }
  /** A formula was tapped or inserted. The app sends `updateMath` as it changes, then `finishMath`. */
  | { type: 'mathEditRequested'; latex: string; isBlock: boolean }
  /** A chart's type button was tapped. The selection is in its table, for `setChartType`. */
  | { type: 'chartMenuRequested'; chartType: ChartType }
  /** A hardware-keyboard shortcut for something native: Mod-K or Mod-F. */
  | { type: 'shortcutPressed'; action: 'editLink' | 'find' }
  | { type: 'moduleTitlePressed' }
  | { type: 'weekArrowPressed'; direction: WeekDirection }
  /** An image or attachment was tapped. It is now `SelectionState.selectedNode`. */
  | { type: 'assetPressed'; node: DocumentNode }
  /** `href` is an http, https or mailto address. */
  | { type: 'linkPressed'; href: string }
  | { type: 'todoTagPressed'; todoId: string }
  /** The student ticked or unticked a checkbox. Not sent for `applyEdit`. */
  | { type: 'taskToggled'; todoId: string | null; isChecked: boolean }
  /** The app stores the image and sends `insertNodes`. */
  | ImagePastedMessage
  /** `message` is technical. `userMessage` is set when the student should be told. */
  | { type: 'error'; message: string; userMessage: string | null }
  | { type: 'resourceRequested'; request: EditorResourceRequest };

/** A message from the editor page to the app, sent as JSON. */
export type PageMessage =
  /** The page has loaded and accepts `open`. */
  { type: 'ready' } | (PageMessageBody & { editorInstanceId: string });
