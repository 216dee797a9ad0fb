import { useCallback, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { OpenNoteRequest } from '@/use-cases/note-sessions/NoteSessionController';

import { EXPANDED_SIDEBAR, useSidebarStore } from './sidebarState';

interface Sidebar {
  isCollapsed: boolean;
  toggleCollapsed: () => void;
  collapseInPortrait: () => void;
}

/** In portrait the sidebar collapses when the student opens a note. It expands when the note closes. */
export function useSidebar(request: OpenNoteRequest | null): Sidebar {
  const { width, height } = useWindowDimensions();
  const store = useSidebarStore();
  const stateKey = height > width ? 'isCollapsedInPortrait' : 'isCollapsedInLandscape';
  const isCollapsed = useStore(store, (state) => state[stateKey]);
  const collapseInPortrait = useCallback(
    () => store.setState({ isCollapsedInPortrait: true }),
    [store],
  );

  useLayoutEffect(() => {
    if (!request) store.setState(EXPANDED_SIDEBAR);
    else if (!request.isAutomatic) collapseInPortrait();
  }, [request, store, collapseInPortrait]);

  return {
    isCollapsed,
    collapseInPortrait,
    toggleCollapsed: () => store.setState({ [stateKey]: !isCollapsed }),
  };
}
