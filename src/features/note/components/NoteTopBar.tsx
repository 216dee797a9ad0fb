import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import HistoryIcon from 'lucide-react-native/icons/history';
import PanelLeftIcon from 'lucide-react-native/icons/panel-left';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingHistoryButtons } from '@/features/drawing';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useEntitlement } from '@/hooks/useEntitlement';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { TopBarBorder } from '@/ui/CompactHeader';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { type NoteSideProps, NoteSideSwitch } from './NoteSideSwitch';
import { usePane } from '../hooks/PaneContext';
import { useSidePane } from '../hooks/useSidePane';

const MIN_THREE_BUTTON_BAR_WIDTH = 500;

export interface NoteTopBarProps {
  /** If set, a sidebar button replaces the back button. */
  onToggleSidebar?: () => void;
}

export function NoteTopBar({
  onToggleSidebar,
  ...sideProps
}: NoteTopBarProps & NoteSideProps): ReactElement {
  const { session, side } = sideProps;
  const pane = usePane();
  const { noteKey, hideKeyboard, openSheet } = pane;
  const isSidePaneOpen = useSidePane(pane).content !== null;
  const { noteSessions } = useAppContext();
  const { navigateTo } = useAppNavigation();
  const { isPlus } = useEntitlement();
  const isDrawing = isPlus && side === 'drawing';
  const [width, setWidth] = useState(0);
  const isMenuVisible = !isDrawing || width >= MIN_THREE_BUTTON_BAR_WIDTH;

  function openHistory(): void {
    hideKeyboard();
    void noteSessions.store.getState().session?.flush({ shouldAddVersion: true });
    navigateTo('History', noteKey);
  }

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.side, isSidePaneOpen && styles.hidden]}>
        {onToggleSidebar ? (
          <IconButton
            icon={PanelLeftIcon}
            accessibilityLabel="Show or hide sidebar"
            onPress={onToggleSidebar}
          />
        ) : (
          <IconButton
            icon={ChevronLeftIcon}
            accessibilityLabel="Back"
            onPress={() => void noteSessions.close()}
          />
        )}
      </View>
      <NoteSideSwitch {...sideProps} />
      <View style={[styles.side, styles.trailingSide]}>
        {isDrawing && session && <DrawingHistoryButtons session={session.drawing} />}
        {side === 'text' && (
          <IconButton icon={HistoryIcon} accessibilityLabel="History" onPress={openHistory} />
        )}
        {isMenuVisible && (
          <IconButton
            icon={EllipsisIcon}
            accessibilityLabel="More"
            onPress={() => openSheet({ name: 'menu' })}
          />
        )}
      </View>
      {side === 'text' && <TopBarBorder />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  side: {
    flexBasis: 2 * MIN_TOUCH_SIZE + SPACING.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  hidden: { display: 'none' },
  trailingSide: { flexShrink: 0, justifyContent: 'flex-end' },
});
