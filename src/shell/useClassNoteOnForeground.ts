import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import {
  type BackgroundSnapshot,
  openNoteOfStartedClass,
} from '@/use-cases/notes/openNoteOfStartedClass';

/** While `isEnabled`, a return to the foreground opens the note of a class that has since started. */
export function useClassNoteOnForeground(isEnabled: boolean): void {
  const context = useAppContext();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    const { appLifecycle, clock, diagnostics } = context.services;
    let snapshot: BackgroundSnapshot | undefined;
    return appLifecycle.subscribeToStateChange((state) => {
      if (state === 'background') {
        const { request } = context.noteSessions.store.getState();
        snapshot = { takenAt: clock.getCurrentTime(), request };
      } else if (snapshot) {
        openNoteOfStartedClass(context, snapshot).catch(diagnostics.reportError);
      }
    });
  }, [isActive, context]);
}
