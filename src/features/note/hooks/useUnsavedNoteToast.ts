import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { showToast } from '@/ui/showToast';

/** Shows a toast for as long as a closed note has changes that could not be saved. */
export function useUnsavedNoteToast(): void {
  const unsavedNoteKey = useStore(
    useAppContext().noteSessions.store,
    (state) => state.unsavedNoteKey,
  );
  const { openNote } = useNoteNavigation();

  useEffect(() => {
    if (!unsavedNoteKey) return;
    const actions = [{ label: 'Open', onPress: () => openNote(unsavedNoteKey) }];
    return showToast(
      { icon: TriangleAlertIcon, message: 'A note isn’t saved yet. Keep the app open.', actions },
      Infinity,
    );
  }, [unsavedNoteKey, openNote]);
}
