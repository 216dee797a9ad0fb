import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createRequiredContext } from '@/services/createRequiredContext';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import type { SurfaceName } from './SurfaceContext';
import { Text } from './Text';
import { useTheme } from './ThemeContext';

/** The scroll offset at which most of a large title is out of view. */
const COLLAPSE_OFFSET = 44;
const FADE_PROPS = {
  entering: FadeIn.duration(ANIMATION_DURATION_MS),
  exiting: FadeOut.duration(ANIMATION_DURATION_MS / 2),
};

interface HeaderState {
  title: string | undefined;
  isCollapsed: boolean;
  hasTopBar: boolean;
  setLargeTitle: (title: string | undefined) => void;
  setIsCollapsed: (isCollapsed: boolean) => void;
  setHasTopBar: (hasTopBar: boolean) => void;
}

const [HeaderContext, useHeaderState] = createRequiredContext<HeaderState>('HeaderContext');

/** Connects a screen's large title, its scroll view and its compact header. */
export function HeaderProvider({
  compactTitle,
  children,
}: {
  compactTitle?: string;
  children: ReactNode;
}): ReactElement {
  const [largeTitle, setLargeTitle] = useState<string>();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [hasTopBar, setHasTopBar] = useState(false);
  const title = compactTitle ?? largeTitle;
  const state = useMemo(
    () => ({ title, isCollapsed, hasTopBar, setLargeTitle, setIsCollapsed, setHasTopBar }),
    [title, isCollapsed, hasTopBar],
  );
  return <HeaderContext value={state}>{children}</HeaderContext>;
}

/** Shows `title` in the compact header once the calling component has scrolled away. */
export function useLargeTitle(title: string): void {
  const { setLargeTitle } = useHeaderState();
  useEffect(() => {
    setLargeTitle(title);
    return () => setLargeTitle(undefined);
  }, [setLargeTitle, title]);
}

/** Returns a function that collapses or expands the header for the content's scroll offset. */
export function useHeaderScrollHandler(): (offsetY: number) => void {
  const { setIsCollapsed } = useHeaderState();
  useEffect(() => () => setIsCollapsed(false), [setIsCollapsed]);
  return (offsetY) => setIsCollapsed(offsetY > COLLAPSE_OFFSET);
}

/** Returns the props with which a screen's scroll view collapses the header. */
export function useHeaderScrollProps(): Pick<ScrollViewProps, 'onScroll'> {
  const handleScroll = useHeaderScrollHandler();
  return { onScroll: ({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y) };
}

/** Hidden from screen readers, which read the large title. */
function CompactTitle(): ReactElement {
  return (
    <Text aria-hidden variant="barTitle" numberOfLines={1} style={useStyles().title}>
      {useHeaderState().title}
    </Text>
  );
}

/** Fills the space between the buttons of a `TopBar`, and replaces `CompactHeader`. */
export function TopBarTitle(): ReactElement {
  const styles = useStyles();
  const { isCollapsed, setHasTopBar } = useHeaderState();
  useEffect(() => {
    setHasTopBar(true);
    return () => setHasTopBar(false);
  }, [setHasTopBar]);

  return (
    <View style={styles.titleSlot}>
      {isCollapsed && (
        <Animated.View {...FADE_PROPS}>
          <CompactTitle />
        </Animated.View>
      )}
    </View>
  );
}

export function TopBarBorder(): ReactElement | null {
  const styles = useStyles();
  if (!useHeaderState().isCollapsed) return null;
  return <Animated.View {...FADE_PROPS} style={styles.border} />;
}

/** Covers the top of a scrolled screen that has no `TopBar`. */
export function CompactHeader({ surface }: { surface: SurfaceName }): ReactElement | null {
  const styles = useStyles();
  const { palette } = useTheme();
  const { title, isCollapsed, hasTopBar } = useHeaderState();
  if (!isCollapsed || hasTopBar || !title) return null;
  return (
    <Animated.View {...FADE_PROPS} style={[styles.header, { backgroundColor: palette[surface] }]}>
      <CompactTitle />
      <View style={styles.border} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  titleSlot: { flex: 1 },
  title: { paddingHorizontal: SPACING.md, textAlign: 'center' },
  border: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.border,
  },
}));
