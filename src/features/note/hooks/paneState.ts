import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_SELECTION_STATE, type SelectionState } from '@/domain/bridge/editorCommand';
import type { PageMessageBody } from '@/domain/bridge/pageMessage';
import type { ClassDivider } from '@/domain/module-notes/classDivider';
import type {
  OpenNoteOptions,
  OpenPdfOptions,
} from '@/use-cases/note-sessions/NoteSessionController';

/** Decides which bar sits above the keyboard. */
export type PaneMode = 'edit' | 'chartColumns' | 'find' | 'math' | 'selfTest';

/** A menu attached to the format bar. The keyboard stays open under it. */
export type PanelName = 'insert' | 'text' | 'highlight' | 'chart' | 'row' | 'column';

export type FontScope = 'selection' | 'note';

export type PaneSheet =
  | { name: 'menu' | 'outline' | 'link' | 'move' | 'share' | 'template' | 'reuseImage' }
  | { name: 'font'; initialScope: FontScope }
  | { name: 'todo'; todoId: string | null };

/** What is shown beside the note's text, or over it. */
export type SidePaneContent = ({ kind: 'pdf' } & OpenPdfOptions) | { kind: 'drawing' };

export interface Formula {
  latex: string;
  isBlock: boolean;
}

/** The transient state of one opening of a note. */
export interface PaneState {
  /** Cleared once the page has the note, so that a remounted page does not open the keyboard. */
  shouldFocus: boolean;
  classDivider: ClassDivider | null;
  /** The heading that the note opens at. Empty for the top of the note. */
  headingText: string;
  mode: PaneMode;
  panel: PanelName | null;
  /** Shows the format row although the selection has tools of its own. */
  isFormatRowRequested: boolean;
  sheet: PaneSheet | null;
  sidePane: SidePaneContent | null;
  selection: SelectionState;
  formula: Formula;
  findText: string;
  /** The index of the note's plain text from which Find starts. */
  findOffset: number;
  findResult: { matchCount: number; activeIndex: number };
  selfTestProgress: { revealedCount: number; sectionCount: number } | null;
}

export type PaneStore = StoreApi<PaneState>;

export function isTablePanel(panel: PanelName | null): boolean {
  return panel === 'chart' || panel === 'row' || panel === 'column';
}

/** Returns what the selection is in, if that has tools that replace the format row. */
export function getSelectionKind({
  selectedNode,
  link,
  table,
  taskItem,
}: SelectionState): 'asset' | 'link' | 'table' | 'taskItem' | null {
  if (selectedNode) return 'asset';
  if (link) return 'link';
  if (table) return 'table';
  return taskItem ? 'taskItem' : null;
}

/** Returns true if the note has no caret, no selected image or attachment and no open tool. */
export function isReading({ mode, panel, selection }: PaneState): boolean {
  return mode === 'edit' && panel === null && !selection.isFocused && !selection.selectedNode;
}

function getInitialMode({ isSelfTest, findText }: OpenNoteOptions): PaneMode {
  if (isSelfTest) return 'selfTest';
  return findText ? 'find' : 'edit';
}

export function createPaneStore(options: OpenNoteOptions): PaneStore {
  return createStore<PaneState>(() => ({
    shouldFocus: options.shouldFocus ?? false,
    classDivider: options.classDivider ?? null,
    headingText: options.headingText ?? '',
    mode: getInitialMode(options),
    panel: null,
    isFormatRowRequested: false,
    sheet: null,
    sidePane: options.pdf ? { kind: 'pdf', ...options.pdf } : null,
    selection: INITIAL_SELECTION_STATE,
    formula: { latex: '', isBlock: false },
    findText: options.findText ?? '',
    findOffset: options.findOffset ?? 0,
    findResult: { matchCount: 0, activeIndex: 0 },
    selfTestProgress: null,
  }));
}

/** Returns the changes that `message` makes, or `state` itself if it makes none. */
export function reducePageMessage(state: PaneState, message: PageMessageBody): Partial<PaneState> {
  switch (message.type) {
    case 'opened':
      return { shouldFocus: false, selection: INITIAL_SELECTION_STATE };
    case 'closed':
      return state.mode === 'math' || state.mode === 'chartColumns' ? { mode: 'edit' } : state;
    case 'selectionChanged': {
      const hasLeftTable = message.selection.table === null && isTablePanel(state.panel);
      const hasLostColumns = state.mode === 'chartColumns' && !message.selection.table?.columnState;
      const isSameKind = getSelectionKind(message.selection) === getSelectionKind(state.selection);
      return {
        selection: message.selection,
        isFormatRowRequested: state.isFormatRowRequested && isSameKind,
        mode: hasLostColumns ? 'edit' : state.mode,
        panel: hasLeftTable ? null : state.panel,
      };
    }
    case 'findResult':
      return { findResult: message };
    case 'selfTestProgress':
      return { selfTestProgress: message };
    case 'mathEditRequested':
      return {
        mode: 'math',
        panel: null,
        formula: { latex: message.latex, isBlock: message.isBlock },
      };
    case 'chartMenuRequested':
      return { mode: 'edit', panel: 'chart', isFormatRowRequested: false };
    case 'shortcutPressed':
      return message.action === 'find' ? { mode: 'find' } : { sheet: { name: 'link' } };
    case 'todoTagPressed':
      return { sheet: { name: 'todo', todoId: message.todoId } };
    default:
      return state;
  }
}
