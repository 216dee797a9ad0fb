import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { clampNumber } from '@/domain/drawing/geometry';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';

import type { Viewport } from '../hooks/useViewport';

const THUMB_HEIGHT = 56;
const THUMB_OPACITY = 0.6;
const THUMB_TIMEOUT_MS = 800;

/** A thumb that shows during scrolling, and a line under the top bar once the page has scrolled. */
export function ScrollIndicator({
  viewport: { size, pageHeight, visibleRect },
  bottomInset,
}: {
  viewport: Viewport;
  bottomInset: number;
}): ReactElement {
  const styles = useStyles();
  const trackLength = size.height - bottomInset - THUMB_HEIGHT - SPACING.sm;
  const opacity = useSharedValue(0);
  useAnimatedReaction(
    () => visibleRect.get().y,
    (y, previousY) => {
      if (previousY === null || y === previousY) return;
      opacity.set(THUMB_OPACITY);
      const fadeOut = withTiming(0, { duration: ANIMATION_DURATION_MS });
      opacity.set(withDelay(THUMB_TIMEOUT_MS, fadeOut, ReduceMotion.Never));
    },
  );
  const lineStyle = useAnimatedStyle(() => ({ opacity: visibleRect.get().y > 0 ? 1 : 0 }));
  const thumbStyle = useAnimatedStyle(() => {
    const { y, height } = visibleRect.get();
    return {
      opacity: opacity.get(),
      transform: [{ translateY: clampNumber(y / (pageHeight - height), 0, 1) * trackLength }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
  thumb: {
    position: 'absolute',
    top: SPACING.sm,
    right: 3,
    width: 3,
    height: THUMB_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBorder,
    pointerEvents: 'none',
  },
}));
