import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { WeekSelection } from '@/hooks/useWeekSelection';
import { ANIMATION_DURATION_MS } from '@/theme/layout';

/** Larger than a swipeable row's threshold, so that a row takes its own swipes. */
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
const COMMIT_DISTANCE = 48;
/** The content moves by this fraction of the drag. */
const DRAG_FACTOR = 0.3;

export function WeekSwipeArea({
  selection,
  children,
}: {
  selection: WeekSelection;
  children: ReactNode;
}): ReactElement {
  const offset = useSharedValue(0);

  function changeWeek(isForward: boolean): void {
    selection.selectWeek(isForward ? selection.nextWeek : selection.previousWeek);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_FACTOR))
    .onEnd(({ translationX }) => {
      const isCommitted = Math.abs(translationX) >= COMMIT_DISTANCE;
      if (isCommitted) scheduleOnRN(changeWeek, translationX < 0);
      // A new week enters from the opposite side.
      const startOffset = isCommitted ? -offset.get() : offset.get();
      offset.set(
        withSequence(
          withTiming(startOffset, { duration: 0 }),
          withTiming(0, { duration: ANIMATION_DURATION_MS }),
        ),
      );
    });

  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.area, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
