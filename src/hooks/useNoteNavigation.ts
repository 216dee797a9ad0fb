import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { NoteKey } from '@/domain/notes/noteEdit';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { OpenNoteOptions } from '@/use-cases/note-sessions/NoteSessionController';

import { useAppContext } from './AppContextProvider';

interface NoteNavigation {
  openNoteKey: NoteKey | null;
  /** Shows the note in the pane, dismissing any root screen that covers it. */
  openNote: (noteKey: NoteKey, options?: OpenNoteOptions) => void;
  closeNote: () => void;
}

export function useNoteNavigation(): NoteNavigation {
  const { noteSessions } = useAppContext();
  const { dismissRootScreens } = useAppNavigation();
  const openNoteKey = useStore(noteSessions.store, ({ request }) => request?.noteKey ?? null);

  const actions = useMemo<Omit<NoteNavigation, 'openNoteKey'>>(
    () => ({
      openNote(noteKey, options) {
        dismissRootScreens();
        void noteSessions.open(noteKey, options);
      },
      closeNote: () => void noteSessions.close(),
    }),
    [noteSessions, dismissRootScreens],
  );

  return { openNoteKey, ...actions };
}
