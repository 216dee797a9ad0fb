import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clampNumber } from '@/domain/drawing/geometry';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';

import type { Viewport } from '../hooks/useViewport';

const THUMB_HEIGHT = 56;

export function ScrollIndicator({
  viewport: { size, pageHeight, visibleRect },
  bottomInset,
}: {
  viewport: Viewport;
  bottomInset: number;
}): ReactElement {
  const styles = useStyles();
  const trackLength = size.height - bottomInset - THUMB_HEIGHT - SPACING.sm;
  const positionStyle = useAnimatedStyle(() => {
    const { y, height } = visibleRect.get();
    return {
      transform: [{ translateY: clampNumber(y / (pageHeight - height), 0, 1) * trackLength }],
    };
  });
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

const useStyles = createThemedStyles((palette) => ({
  thumb: {
    position: 'absolute',
    top: SPACING.sm,
    right: 3,
    width: 3,
    height: THUMB_HEIGHT,
    borderRadius: RADIUS.full,
    opacity: 0.5,
    backgroundColor: palette.controlBorder,
    pointerEvents: 'none',
  },
}));
