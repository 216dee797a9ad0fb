import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { NotePane } from '@/features/note';
import { useAppContext } from '@/hooks/AppContextProvider';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { NoteToastPane } from '@/ui/ToastClearance';
import { useBackHandler } from '@/ui/useBackHandler';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { AfterFirstFrame } from './AfterFirstFrame';
import { BrowsingNavigator } from './BrowsingNavigator';
import { PaneContainer } from './PaneContainer';
import { useClassNoteOnForeground } from './useClassNoteOnForeground';
import { useDefaultNote } from './useDefaultNote';
import { useSidebar } from './useSidebar';

const MAX_SIDEBAR_WIDTH = 480;
const MAX_SIDEBAR_FRACTION = 0.54;

/** The element tree is the same in both layouts, so the editor stays loaded when the window is resized. */
export function MainScreen(): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { isSplitView } = useWindowLayout();
  const { noteSessions } = useAppContext();
  const request = useStore(noteSessions.store, (state) => state.request);
  const isNoteOpen = request !== null;
  const sidebar = useSidebar(request);
  const [isSidePaneOpen, setIsSidePaneOpen] = useState(false);
  const [activeTabName, setActiveTabName] = useState('ThisWeek');
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  // This Week has a note beside it, except in a flashcard review, whose answers it would show.
  const isNotePersistent = isSplitView && activeTabName === 'ThisWeek' && !isReviewOpen;
  const hasDefaultNote = useDefaultNote(isNotePersistent);
  useClassNoteOnForeground(isNotePersistent);
  const isPaneVisible = isNoteOpen || hasDefaultNote;

  const closeNote = (): void => void noteSessions.close();
  useBackHandler(isNoteOpen && !isNotePersistent, closeNote);
  useBackHandler(
    isNotePersistent && sidebar.isCollapsed && !isSidePaneOpen,
    sidebar.toggleCollapsed,
  );

  function handleTabFocus(tabName: string): void {
    if (isSplitView && tabName !== activeTabName && tabName !== 'ThisWeek') closeNote();
    setActiveTabName(tabName);
  }

  function handleScreenFocus(screenName: string): void {
    const isReview = screenName === 'FlashcardReview';
    if (isReview && !isReviewOpen) closeNote();
    setIsReviewOpen(isReview);
  }

  const sidebarWidth = Math.min(MAX_SIDEBAR_WIDTH, width * MAX_SIDEBAR_FRACTION);
  const sidebarStyle = [
    styles.sidebar,
    { width: isPaneVisible ? sidebarWidth : width },
    (sidebar.isCollapsed || isSidePaneOpen) && styles.hidden,
  ];

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isNoteOpen && !isSplitView}
        style={isSplitView ? sidebarStyle : styles.fullScreen}
      >
        <BrowsingNavigator
          activeTabName={activeTabName}
          isCompact={isNoteOpen || isReviewOpen}
          onTabFocus={handleTabFocus}
          onScreenFocus={handleScreenFocus}
        />
      </View>
      <PaneContainer
        isSplitView={isSplitView}
        isVisible={isPaneVisible}
        minSplitWidth={width - sidebarWidth}
        onClose={closeNote}
      >
        <AfterFirstFrame>
          <NoteToastPane>
            <NotePane
              onSidePaneOpenChange={setIsSidePaneOpen}
              onToggleSidebar={isNotePersistent ? sidebar.toggleCollapsed : undefined}
              onEditStart={sidebar.collapseInPortrait}
            />
          </NoteToastPane>
        </AfterFirstFrame>
      </PaneContainer>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fullScreen: { flex: 1 },
  sidebar: { borderRightWidth: 1, borderColor: palette.border },
  hidden: { display: 'none' },
}));
