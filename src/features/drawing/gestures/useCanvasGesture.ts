import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
  PointerType,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { StrokePoint } from '@/domain/drawing/drawingElement';
import { clampNumber, PAGE_WIDTH } from '@/domain/drawing/geometry';
import { DEFAULT_PRESSURE, normalizePressure } from '@/domain/drawing/ink';
import { isDeliberateScroll } from '@/domain/drawing/palmRejection';

import type { ToolHandlers } from './ToolHandlers';
import { useToolStore } from '../toolStore';
import type { Viewport } from '../useViewport';

/** `pending` touches may be a palm. They become `active` when they move far enough. */
type ScrollState = 'inactive' | 'pending' | 'active';

/** Routes each touch to `handlers` or to the viewport. With null `handlers`, every touch scrolls. */
export function useCanvasGesture(
  viewport: Viewport,
  handlers: ToolHandlers | null,
  onToolDown: () => void,
): ComposedGesture {
  const { scale, visibleRect, panByDelta, zoomByFactor, startMomentum, stopMomentum } = viewport;
  const toolStore = useToolStore();
  const isFingerDrawingEnabled = useStore(toolStore, (state) => state.isFingerDrawingEnabled);
  const toolPointer = useSharedValue<{ id: number; isStylus: boolean } | null>(null);
  const scrollState = useSharedValue<ScrollState>('inactive');
  const pressure = useSharedValue(DEFAULT_PRESSURE);
  const startTouches = useSharedValue<TouchData[]>([]);
  const touches = useSharedValue<TouchData[]>([]);

  function handleToolDown(isStylus: boolean): void {
    // Gesture Handler cannot tell a palm from a finger, so fingers stop drawing once a stylus is used.
    if (isStylus && !toolStore.getState().hasDetectedStylus) {
      toolStore.setState({ hasDetectedStylus: true, isFingerDrawingEnabled: false });
    }
    onToolDown();
  }

  function getPagePoint({ x, y }: TouchData): StrokePoint {
    'worklet';
    return [
      clampNumber(visibleRect.get().x + x / scale.get(), 0, PAGE_WIDTH),
      Math.max(0, visibleRect.get().y + y / scale.get()),
      toolPointer.get()?.isStylus ? pressure.get() : DEFAULT_PRESSURE,
    ];
  }

  function findToolTouch({ changedTouches }: GestureTouchEvent): TouchData | undefined {
    'worklet';
    return changedTouches.find(({ id }) => id === toolPointer.get()?.id);
  }

  function cancelTool(): void {
    'worklet';
    if (toolPointer.get()) handlers?.onCancel();
    toolPointer.set(null);
  }

  function handleTouchesDown({
    pointerType,
    numberOfTouches,
    changedTouches,
    allTouches,
  }: GestureTouchEvent): void {
    'worklet';
    const touch = changedTouches[0];
    const isPalm = numberOfTouches > 1 && toolPointer.get()?.isStylus;
    if (!touch || isPalm) return;
    stopMomentum();
    cancelTool();

    const isStylus = pointerType === PointerType.STYLUS;
    const isToolTouch =
      handlers !== null && (isStylus || (isFingerDrawingEnabled && numberOfTouches === 1));
    if (!isToolTouch) {
      startTouches.set(allTouches);
      scrollState.set(handlers && !isFingerDrawingEnabled ? 'pending' : 'active');
      return;
    }
    scrollState.set('inactive');
    toolPointer.set({ id: touch.id, isStylus });
    handlers.onDown(getPagePoint(touch));
    scheduleOnRN(handleToolDown, isStylus);
  }

  // Tools read touch events, which keep pointers apart. The pan's own events average all pointers.
  const pan = Gesture.Pan()
    .withTestId('drawingPan')
    .minDistance(1)
    .averageTouches(true)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove((event) => {
      touches.set(event.allTouches);
      if (
        scrollState.get() === 'pending' &&
        isDeliberateScroll(startTouches.get(), event.allTouches)
      ) {
        scrollState.set('active');
      }
      const touch = findToolTouch(event);
      if (touch) handlers?.onMove(getPagePoint(touch));
    })
    .onTouchesUp((event) => {
      const touch = findToolTouch(event);
      if (!touch) return;
      handlers?.onUp(getPagePoint(touch));
      toolPointer.set(null);
    })
    .onTouchesCancelled((event) => {
      if (findToolTouch(event)) cancelTool();
    })
    .onBegin(({ stylusData }) => pressure.set(normalizePressure(stylusData?.pressure)))
    .onChange(({ stylusData, changeX, changeY }) => {
      pressure.set(normalizePressure(stylusData?.pressure));
      if (scrollState.get() === 'active') panByDelta(changeX, changeY);
    })
    .onEnd(({ velocityX, velocityY }, isReleased) => {
      // The system cancels a touch that it recognizes as a palm.
      if (isReleased && scrollState.get() === 'active') startMomentum(velocityX, velocityY);
    });

  const pinch = Gesture.Pinch()
    .withTestId('drawingPinch')
    .onChange(({ scaleChange }) => {
      // Touches are relative to the view on every platform. The pinch's focal point is not.
      const [first, second] = touches.get();
      if (scrollState.get() !== 'active' || !first || !second) return;
      zoomByFactor(scaleChange, (first.x + second.x) / 2, (first.y + second.y) / 2);
    });

  return Gesture.Simultaneous(pan, pinch);
}
