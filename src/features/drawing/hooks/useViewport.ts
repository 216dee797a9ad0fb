import { useMemo } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { clampNumber, PAGE_WIDTH, type Rect, type Size } from '@/domain/drawing/geometry';
import { ANIMATION_DURATION_MS } from '@/theme/layout';

const ZOOM_STEP_FACTOR = Math.SQRT2;
const SCROLL_STEP_FRACTION = 0.5;

interface ViewportOptions {
  /** In screen points. */
  size: Size;
  /** The scrollable height, in page units. */
  pageHeight: number;
  maxZoom: number;
  initialZoom?: number;
  initialY?: number;
}

/** The visible part of the page. Every function is a worklet. */
export interface Viewport {
  /** In screen points. */
  size: Size;
  pageHeight: number;
  initialZoom: number;
  initialY: number;
  /** 1 fits the page's width. */
  zoom: DerivedValue<number>;
  /** Screen points per page unit. */
  scale: DerivedValue<number>;
  visibleRect: DerivedValue<Rect>;
  /** The deltas, velocities and focal point are in screen points. */
  panByDelta: (deltaX: number, deltaY: number) => void;
  startMomentum: (velocityX: number, velocityY: number) => void;
  stopMomentum: () => void;
  zoomByFactor: (factor: number, focalX: number, focalY: number) => void;
  /** Moves the top left corner of `visibleRect` as near to the point as the edges allow. */
  scrollToOffset: (x: number, y: number) => void;
  scrollByStep: (direction: 1 | -1) => void;
  zoomByStep: (direction: 1 | -1) => void;
}

export function useViewport({
  size,
  pageHeight,
  maxZoom,
  initialZoom = 1,
  initialY = 0,
}: ViewportOptions): Viewport {
  const { width, height } = size;
  const fitScale = width / PAGE_WIDTH;

  const zoom = useSharedValue(initialZoom);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(initialY);
  const scale = useDerivedValue(() => fitScale * zoom.get());
  const visibleRect = useDerivedValue(() => ({
    x: offsetX.get(),
    y: offsetY.get(),
    width: width / scale.get(),
    height: height / scale.get(),
  }));

  return useMemo(() => {
    /** `scale` lags until the next frame, and one frame can have both a pinch and a pan. */
    function getScale(): number {
      'worklet';
      return fitScale * zoom.get();
    }

    function getMaxOffset(): { x: number; y: number } {
      'worklet';
      return {
        x: PAGE_WIDTH - PAGE_WIDTH / zoom.get(),
        y: Math.max(0, pageHeight - height / getScale()),
      };
    }

    function moveOffset(deltaX: number, deltaY: number): void {
      'worklet';
      offsetX.set(clampNumber(offsetX.get() + deltaX, 0, getMaxOffset().x));
      offsetY.set(clampNumber(offsetY.get() + deltaY, 0, getMaxOffset().y));
    }

    function panByDelta(deltaX: number, deltaY: number): void {
      'worklet';
      moveOffset(-deltaX / getScale(), -deltaY / getScale());
    }

    function startMomentum(velocityX: number, velocityY: number): void {
      'worklet';
      offsetX.set(withDecay({ velocity: -velocityX / getScale(), clamp: [0, getMaxOffset().x] }));
      offsetY.set(withDecay({ velocity: -velocityY / getScale(), clamp: [0, getMaxOffset().y] }));
    }

    function stopMomentum(): void {
      'worklet';
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    }

    function zoomByFactor(factor: number, focalX: number, focalY: number): void {
      'worklet';
      const previousScale = getScale();
      zoom.set(clampNumber(zoom.get() * factor, 1, maxZoom));
      const offsetPerPoint = 1 / previousScale - 1 / getScale();
      moveOffset(focalX * offsetPerPoint, focalY * offsetPerPoint);
    }

    function scrollToOffset(x: number, y: number): void {
      'worklet';
      moveOffset(x - offsetX.get(), y - offsetY.get());
    }

    function scrollByStep(direction: 1 | -1): void {
      'worklet';
      const targetY = offsetY.get() + (direction * SCROLL_STEP_FRACTION * height) / getScale();
      offsetY.set(
        withTiming(clampNumber(targetY, 0, getMaxOffset().y), { duration: ANIMATION_DURATION_MS }),
      );
    }

    function zoomByStep(direction: 1 | -1): void {
      'worklet';
      // A visible left edge stays in view, because lines of text start there.
      const focalX = offsetX.get() === 0 ? 0 : width / 2;
      zoomByFactor(Math.pow(ZOOM_STEP_FACTOR, direction), focalX, height / 2);
    }

    return {
      size: { width, height },
      pageHeight,
      initialZoom,
      initialY,
      zoom,
      scale,
      visibleRect,
      panByDelta,
      startMomentum,
      stopMomentum,
      zoomByFactor,
      scrollToOffset,
      scrollByStep,
      zoomByStep,
    };
  }, [
    width,
    height,
    fitScale,
    pageHeight,
    maxZoom,
    initialZoom,
    initialY,
    zoom,
    scale,
    visibleRect,
    offsetX,
    offsetY,
  ]);
}
