import { createBottomSheetScrollableComponent, SCROLLABLE_TYPE } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';
import { ANIMATION_DURATION_MS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { createThemedStyles } from './createThemedStyles';
import { activateDoubleTapGuard } from './GuardedTouchable';
import { IsInBottomSheetContext, useMaxPageHeight, usePageToastClearance } from './SheetContainers';
import { SheetHeader } from './SheetHeader';
import type { SheetProps } from './SheetProps';
import { useToastClearance } from './ToastClearance';
import { useBackHandler } from './useBackHandler';
import { useKeyboardAwareScrollProps } from './useKeyboardAwareScrollProps';
import { useLayoutHeight } from './useLayoutHeight';

const BottomSheetKeyboardAwareScrollView = createBottomSheetScrollableComponent<
  KeyboardAwareScrollViewRef,
  KeyboardAwareScrollViewProps
>(SCROLLABLE_TYPE.SCROLLVIEW, Animated.createAnimatedComponent(KeyboardAwareScrollView));

interface SheetPageProps {
  sheet: SheetProps;
  /** The sheet was opened while another was open. */
  isNested: boolean;
  /** A covered page stays mounted, so it keeps its input and its scroll offset. */
  isTopmost: boolean;
  /** Receives the height at which the topmost page does not scroll. */
  onHeightChange: (height: number) => void;
}

/** One sheet's header, scrolling content and primary action. */
export function SheetPage({
  sheet,
  isNested,
  isTopmost,
  onHeightChange,
}: SheetPageProps): ReactElement {
  const { primaryAction, onClose, children } = sheet;
  const styles = useStyles();
  const { deviceSettings } = useServices();
  const isInBottomSheet = use(IsInBottomSheetContext);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const bottomPadding = { paddingBottom: isInBottomSheet ? bottomInset : SPACING.lg };
  const ScrollView = isInBottomSheet ? BottomSheetKeyboardAwareScrollView : KeyboardAwareScrollView;

  const pageRef = useRef<View>(null);
  const [headerHeight, onHeaderLayout] = useLayoutHeight();
  const [contentHeight, onContentLayout] = useLayoutHeight();
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  const height = headerHeight + contentHeight + footerHeight;
  const isScrollable = height > useMaxPageHeight();
  const scrollProps = useKeyboardAwareScrollProps(footerHeight);
  const toastClearance = usePageToastClearance(height, footerHeight);

  useBackHandler(isTopmost, onClose);
  useToastClearance('sheet', isTopmost ? toastClearance : 0);

  useEffect(() => {
    if (isTopmost) onHeightChange(height);
  }, [isTopmost, height, onHeightChange]);

  // The primary action can appear under the finger that opened or uncovered this page.
  useEffect(() => {
    if (isTopmost) activateDoubleTapGuard(deviceSettings.getDoubleTapTimeoutMs());
  }, [isTopmost, deviceSettings]);

  // A screen reader's focus would otherwise stay on the control that this page has covered.
  useEffect(() => {
    if (!isTopmost) return;
    const timer = setTimeout(() => {
      if (pageRef.current) AccessibilityInfo.sendAccessibilityEvent(pageRef.current, 'focus');
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTopmost]);

  return (
    <View
      ref={pageRef}
      collapsable={false}
      aria-hidden={!isTopmost}
      style={isTopmost ? styles.page : styles.coveredPage}
    >
      <Animated.View
        entering={isNested ? FadeInRight.duration(ANIMATION_DURATION_MS) : undefined}
        style={styles.page}
      >
        <View onLayout={onHeaderLayout}>
          <SheetHeader sheet={sheet} isNested={isNested} />
        </View>
        {isScrollable && <View style={styles.border} />}
        <ScrollView
          {...scrollProps}
          contentContainerStyle={isScrollable && styles.scrollableContent}
        >
          <View
            style={[styles.content, !primaryAction && bottomPadding]}
            onLayout={onContentLayout}
          >
            {children}
          </View>
        </ScrollView>
        {isScrollable && primaryAction && <View style={styles.border} />}
        <View style={primaryAction && [styles.footer, bottomPadding]} onLayout={onFooterLayout}>
          {primaryAction && <Button isGuarded {...primaryAction} />}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flexGrow: 1, flexShrink: 1 },
  coveredPage: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  border: { height: 1, backgroundColor: palette.border },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  scrollableContent: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
}));
