import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { AppMessageBody } from '@/domain/bridge/appMessage';
import type { EditorCommand } from '@/domain/bridge/editorCommand';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { createRequiredContext } from '@/services/createRequiredContext';
import type { EditorInstance } from '@/use-cases/note-sessions/EditorInstance';
import type {
  NoteSessionController,
  OpenNoteRequest,
} from '@/use-cases/note-sessions/NoteSessionController';

import {
  createPaneStore,
  type PanelName,
  type PaneSheet,
  type PaneState,
  type PaneStore,
} from './paneState';

/** What the pane's controls act on. It belongs to one opening, so it can never reach another note. */
export interface Pane {
  noteKey: NoteKey;
  store: PaneStore;
  /** Returns null while the note loads and after it closes. */
  getEditor: () => EditorInstance | null;
  sendMessage: (message: AppMessageBody) => void;
  sendCommand: (command: EditorCommand) => void;
  focusEditor: () => void;
  hideKeyboard: () => void;
  togglePanel: (panel: PanelName) => void;
  closePanel: () => void;
  openSheet: (sheet: PaneSheet) => void;
  closeSheet: () => void;
}

export function createPane(
  controller: NoteSessionController,
  request: OpenNoteRequest,
  requestPageFocus: () => void,
): Pane {
  const store = createPaneStore(request);

  function getEditor(): EditorInstance | null {
    const state = controller.store.getState();
    return state.request === request ? (state.session?.editor ?? null) : null;
  }

  function hideKeyboard(): void {
    // The focus is either in the page or in the find or maths field.
    getEditor()?.sendMessage({ type: 'blur' });
    Keyboard.dismiss();
  }

  return {
    noteKey: request.noteKey,
    store,
    getEditor,
    hideKeyboard,
    sendMessage: (message) => getEditor()?.sendMessage(message),
    sendCommand: (command) => getEditor()?.sendCommand(command),
    focusEditor() {
      requestPageFocus();
      getEditor()?.sendMessage({ type: 'focus' });
    },
    togglePanel: (panel) =>
      store.setState((state) => ({ panel: state.panel === panel ? null : panel })),
    closePanel: () => store.setState({ panel: null }),
    openSheet(sheet) {
      hideKeyboard();
      store.setState({ sheet, panel: null });
    },
    closeSheet: () => store.setState({ sheet: null }),
  };
}

export const [PaneContext, usePane] = createRequiredContext<Pane>('PaneContext');

export function usePaneState<Value>(selectValue: (state: PaneState) => Value): Value {
  return useStore(usePane().store, selectValue);
}
