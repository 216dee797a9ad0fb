import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@/theme/layout';

import { Button } from './Button';
import { createThemedStyles } from './createThemedStyles';
import type { ButtonAction } from './Section';
import { SurfaceContext } from './SurfaceContext';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  /** Uses `title` only as the sheet's accessibility label. */
  isTitleHidden?: boolean;
  action?: ButtonAction;
  /** Set to false when `onClose` may leave the sheet mounted. */
  canSwipeToClose?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({
  title,
  isTitleHidden,
  action,
  canSwipeToClose = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentRef, scrollViewProps } = useFocusedInputScroll();

  // A screen reader's focus would otherwise stay on the control that the sheet has covered.
  function moveAccessibilityFocus(snapIndex: number): void {
    if (snapIndex === 0 && contentRef.current)
      AccessibilityInfo.sendAccessibilityEvent(contentRef.current, 'focus');
  }

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: ANIMATION_DURATION_MS }}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.panel}
      onChange={moveAccessibilityFocus}
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        >
          {!isTitleHidden && (
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {action && <Button variant="plain" {...action} />}
            </View>
          )}
          <SurfaceContext value="surface">
            <IsInSheetContext value>{children}</IsInSheetContext>
          </SurfaceContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function SheetOverlay({
  isTopmost,
  ...props
}: SheetProps & { isTopmost: boolean }): ReactElement {
  const { title, onClose } = props;
  const styles = useStyles();
  useBackHandler(isTopmost, onClose);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS / 2)}
      style={styles.overlay}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          style={styles.backdrop}
          onPress={() => onClose()}
        />
      </Animated.View>
      <View style={styles.column}>
        <SheetPanel {...props} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBorder,
    opacity: 0.5,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
}));
