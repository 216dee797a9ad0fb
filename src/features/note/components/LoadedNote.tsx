import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { isDocumentEmpty } from '@/domain/document/documentContent';
import type { NoteSide } from '@/domain/notes/note';
import { useBackHandler } from '@/ui/useBackHandler';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { EditorConnection } from './EditorConnection';
import { EmptyNoteSuggestions } from './EmptyNoteSuggestions';
import { usePane, usePaneState } from '../hooks/PaneContext';
import type { EditorPage } from '../hooks/useEditorPage';
import { NoteSheet } from './sheets/NoteSheet';
import { useNoteDetails, useNoteSummary } from '../hooks/useNoteDetails';

/** The parts of the pane that need the note's content. */
export function LoadedNote({
  page,
  session,
  side,
}: {
  page: EditorPage;
  session: NoteSession;
  side: NoteSide;
}): ReactElement | null {
  const { store } = usePane();
  const details = useNoteDetails(session.noteKey);
  const summary = useNoteSummary(session.noteKey);
  const isEmpty = useStore(session.saveQueue.store, (state) =>
    isDocumentEmpty(state.workingCopy.body),
  );
  const isToolOpen = usePaneState(({ mode, panel }) => mode !== 'edit' || panel !== null);
  useBackHandler(isToolOpen, () => store.setState({ mode: 'edit', panel: null }));

  if (!details) return null;
  return (
    <>
      {page.loadCount > 0 && (
        <EditorConnection key={page.loadCount} page={page} session={session} details={details} />
      )}
      {isEmpty && !isToolOpen && side === 'text' && <EmptyNoteSuggestions />}
      <NoteSheet
        session={session}
        details={details}
        side={side}
        hasText={!isEmpty}
        hasDrawing={summary?.hasDrawing ?? false}
      />
    </>
  );
}
