import { Image } from 'expo-image';
import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/layout';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

export interface ZoomableImageHandle {
  toggleZoom: () => void;
}

interface ZoomableImageProps {
  ref: Ref<ZoomableImageHandle>;
  uri: string;
  aspectRatio: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
type Transform = Record<'scale' | 'x' | 'y', number>;

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ ref, uri, aspectRatio }: ZoomableImageProps): ReactElement {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });
  const fittedWidth = Math.min(width, height * aspectRatio);

  function clampToViewport({ scale, x, y }: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale - width) / 2);
    const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the part of the image under the focal point in position. */
  function getZoomedTransform(targetScale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const previous = transform.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    return clampToViewport({
      scale,
      x: previous.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: previous.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  function toggleZoom(focalX: number, focalY: number): void {
    'worklet';
    const targetScale = transform.get().scale > 1 ? 1 : TOGGLED_SCALE;
    transform.set(
      withTiming(getZoomedTransform(targetScale, focalX, focalY), {
        duration: ANIMATION_DURATION_MS,
      }),
    );
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => toggleZoom(width / 2, height / 2) }));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(getZoomedTransform(transform.get().scale * scaleChange, focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get();
        transform.set(clampToViewport({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => toggleZoom(x, y)),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Picture"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={[styles.image, animatedStyle]}>
          <Image
            source={uri}
            alt=""
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
});
