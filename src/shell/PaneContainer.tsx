import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from '@/theme/layout';

const EDGE_WIDTH = 20;
const MIN_DRAG_DISTANCE = 10;
/** On release, the drag is projected this far ahead at its current velocity. */
const PROJECTION_SECONDS = 0.2;
const SLIDE_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface PaneContainerProps {
  isSplitView: boolean;
  isVisible: boolean;
  /** Keeps the editor at its usual size while it is off screen in a split view. */
  minSplitWidth: number;
  onClose: () => void;
  children: ReactNode;
}

/** Sits beside the navigator in a split view. Otherwise slides over it and closes on an edge swipe. */
export function PaneContainer({
  isSplitView,
  isVisible,
  minSplitWidth,
  onClose,
  children,
}: PaneContainerProps): ReactElement {
  const { width } = useWindowDimensions();
  const hiddenFraction = useSharedValue(isVisible ? 0 : 1);

  useEffect(
    () => hiddenFraction.set(withTiming(isVisible ? 0 : 1, SLIDE_TIMING)),
    [isVisible, hiddenFraction],
  );

  const edgeSwipe = Gesture.Pan()
    .enabled(isVisible && !isSplitView)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX }) => hiddenFraction.set(Math.max(0, translationX / width)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      // Android's own back gesture cancels this one, then sends a back press.
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      if (isReleased && projectedX > width / 2) scheduleOnRN(onClose);
      else hiddenFraction.set(withTiming(0, SLIDE_TIMING));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isSplitView ? 0 : hiddenFraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={edgeSwipe}>
      <Animated.View
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[
          isSplitView
            ? [styles.splitPane, { minWidth: minSplitWidth }]
            : [StyleSheet.absoluteFill, isVisible && styles.shadow],
          slideStyle,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  splitPane: { flex: 1 },
  shadow: { boxShadow: FLOATING_SHADOW },
});
