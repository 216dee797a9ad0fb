import type { FontId, HighlightColor } from '@/theme/appearance';

import type { ChartType } from '../chart/chartType';
import type { ChartColumnState, ColumnRole } from '../chart/columnRole';
import type { DocumentNode } from '../document/noteDocument';

export const TEXT_STYLES = ['bold', 'italic', 'strike', 'code'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

export const LIST_TYPES = ['bulletList', 'orderedList', 'taskList'] as const;
export type ListType = (typeof LIST_TYPES)[number];

export type BlockType = 'paragraph' | 'heading1' | 'heading2' | 'heading3' | 'codeBlock';

export type TableAction =
  | 'addRowBefore'
  | 'addRowAfter'
  | 'deleteRow'
  | 'addColumnBefore'
  | 'addColumnAfter'
  | 'deleteColumn'
  /** Adds a row when the selection is in the last cell. */
  | 'goToNextCell'
  | 'deleteTable';

/** An action on the current selection. A command that does not apply there has no effect. */
export type EditorCommand =
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'toggleTextStyle'; textStyle: TextStyle }
  | { type: 'setHighlight'; color: HighlightColor | null }
  | { type: 'setFont'; fontId: FontId | null }
  /** Links the selection, or the link around the caret. `text` replaces only plain text. */
  | { type: 'setLink'; href: string; text?: string }
  | { type: 'removeLink' }
  | { type: 'setBlockType'; blockType: BlockType }
  | { type: 'toggleQuote' }
  | { type: 'toggleList'; listType: ListType }
  | { type: 'indent' }
  | { type: 'outdent' }
  /**
   * Inserts blocks after the selection, never replacing text. The caret goes to the first prompt.
   * With the `placeholder` of an `imagePasted`, they replace that placeholder instead.
   */
  | { type: 'insertNodes'; nodes: DocumentNode[]; placeholder?: string }
  | { type: 'insertTable' }
  | { type: 'editTable'; action: TableAction }
  | { type: 'setChartType'; chartType: ChartType | null }
  | { type: 'setColumnRole'; columnIndex: number; role: ColumnRole }
  | { type: 'resetColumnRoles' }
  | { type: 'setTotalsIncluded'; includesTotals: boolean }
  /** Inserts a formula, made of the selected text if any. `mathEditRequested` follows. */
  | { type: 'insertMath'; isBlock: boolean }
  /** Updates the formula of the last `mathEditRequested`. The node in the page is the preview. */
  | { type: 'updateMath'; latex: string; isBlock: boolean }
  /** Ends formula editing: removes the formula if it is empty, and puts the caret after it. */
  | { type: 'finishMath' }
  /** Deletes `SelectionState.selectedNode`. */
  | { type: 'deleteSelectedNode' }
  /** Reinserts a node of `nodesDeleted` where it was, or at the end if `deletionId` is unknown. */
  | { type: 'restoreNode'; deletionId: string; node: DocumentNode }
  /** Links `SelectionState.taskItem` to a to-do, or unlinks it. */
  | { type: 'linkTodo'; todoId: string | null };

/** What the format bar shows. */
export interface SelectionState {
  isFocused: boolean;
  hasSelectedText: boolean;
  textStyles: TextStyle[];
  highlightColor: HighlightColor | null;
  fontId: FontId | null;
  link: { href: string; text: string } | null;
  blockType: BlockType;
  isInQuote: boolean;
  /** The innermost list. */
  listType: ListType | null;
  /** `columnState` reads every cell, too slow for each keystroke, so it is null while focused. */
  table: { chartType: ChartType | null; columnState: ChartColumnState | null } | null;
  /** The innermost checkbox. `text` is cut to 200 characters. */
  taskItem: { text: string; isChecked: boolean; todoId: string | null } | null;
  /** The selected image or attachment. */
  selectedNode: DocumentNode | null;
  canUndo: boolean;
  canRedo: boolean;
}

export const INITIAL_SELECTION_STATE: SelectionState = {
  isFocused: false,
  hasSelectedText: false,
  textStyles: [],
  highlightColor: null,
  fontId: null,
  link: null,
  blockType: 'paragraph',
  isInQuote: false,
  listType: null,
  table: null,
  taskItem: null,
  selectedNode: null,
  canUndo: false,
  canRedo: false,
};
