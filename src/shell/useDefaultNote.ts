import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useCurrentWeek, useModules } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { findDefaultNote } from '@/use-cases/notes/findDefaultNote';

/** Opens a note whenever none is open and `isEnabled`. Returns false if there is no note to open. */
export function useDefaultNote(isEnabled: boolean): boolean {
  const context = useAppContext();
  const currentWeek = useCurrentWeek();
  const modules = useModules();
  const { openNoteKey } = useNoteNavigation();
  // A restore runs on a root screen and closes the note, which must stay closed until it ends.
  const shouldOpen = useIsFocused() && isEnabled && openNoteKey === null;
  const [hasDefaultNote, setHasDefaultNote] = useState(true);
  const [lastNoteKey, setLastNoteKey] = useState(openNoteKey);
  if (openNoteKey && openNoteKey !== lastNoteKey) setLastNoteKey(openNoteKey);

  useEffect(() => {
    if (!shouldOpen || !currentWeek || modules.length === 0) return;
    let isStale = false;
    findDefaultNote(context, currentWeek, lastNoteKey).then(
      (noteKey) => {
        if (isStale || context.noteSessions.store.getState().request) return;
        setHasDefaultNote(noteKey !== null);
        if (noteKey) void context.noteSessions.open(noteKey, { isAutomatic: true });
      },
      (error: unknown) => context.services.diagnostics.reportError(error),
    );
    return () => {
      isStale = true;
    };
  }, [shouldOpen, context, currentWeek, modules, lastNoteKey]);

  return isEnabled && hasDefaultNote && modules.length > 0;
}
