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

const MAX_SIDEBAR_WIDTH = 480;
const MAX_SIDEBAR_FRACTION = 0.54;

/** The element tree is the same in both layouts, so the editor stays loaded when the window is resized. */
export function MainScreen(): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { isSplitView } = useWindowLayout();
  const { noteSessions } = useAppContext();
  const isNoteOpen = useStore(noteSessions.store, ({ request }) => request !== null);
  const [isSidebarCollapsed, setIsSidebarCollapsed] = useState(false);
  const [isSidePaneOpen, setIsSidePaneOpen] = useState(false);
  const [activeTabName, setActiveTabName] = useState('ThisWeek');

  const closeNote = (): void => void noteSessions.close();
  useBackHandler(isNoteOpen, closeNote);

  if (isSidebarCollapsed && !isNoteOpen) setIsSidebarCollapsed(false);
  // Only This Week has modules to choose from, so the other tabs push an empty pane off screen.
  const isPaneVisible = isNoteOpen || (isSplitView && activeTabName === 'ThisWeek');
  const sidebarWidth = Math.min(MAX_SIDEBAR_WIDTH, width * MAX_SIDEBAR_FRACTION);
  const sidebarStyle = [
    styles.sidebar,
    { width: isPaneVisible ? sidebarWidth : width },
    (isSidebarCollapsed || isSidePaneOpen) && styles.hidden,
  ];

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isNoteOpen && !isSplitView}
        style={isSplitView ? sidebarStyle : styles.fullScreen}
      >
        <BrowsingNavigator activeTabName={activeTabName} onTabFocus={setActiveTabName} />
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
              isSplitView={isSplitView}
              onToggleSidebar={() => setIsSidebarCollapsed(!isSidebarCollapsed)}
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
