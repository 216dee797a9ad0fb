import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useWindowLayout } from '@/ui/useWindowLayout';

import type { Pane } from './PaneContext';
import { createPaneStore, type SidePaneContent } from './paneState';

const MIN_SIDE_BY_SIDE_WIDTH = 1000;
const CLOSED_PANE_STORE = createPaneStore({});

interface SidePaneState {
  content: SidePaneContent | null;
  /** The window is a tablet in landscape. */
  canShowBoth: boolean;
}

/** A drawing leaves the side pane when the window has no room for the text beside it. */
export function useSidePane(pane: Pane | null): SidePaneState {
  const { width, height } = useWindowDimensions();
  const { isSplitView } = useWindowLayout();
  const content = useStore(pane?.store ?? CLOSED_PANE_STORE, ({ sidePane }) => sidePane);
  const canShowBoth = isSplitView && width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
  return { content: content?.kind === 'pdf' || canShowBoth ? content : null, canShowBoth };
}
