import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
  type PanGestureHandlerEventPayload,
  PointerType,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { StrokePoint } from '@/domain/drawing/drawingElement';
import { clampNumber, PAGE_WIDTH } from '@/domain/drawing/geometry';
import { DEFAULT_PRESSURE, normalizePressure } from '@/domain/drawing/ink';
import {
  classifyTouch,
  exceedsPalmDrift,
  haveAllTouchesMoved,
  isRestingPointer,
  type PointerKind,
} from '@/domain/drawing/palmRejection';

import type { ToolHandlers } from './ToolHandlers';
import { useToolStore } from '../toolStore';
import type { Viewport } from '../useViewport';

/** `pending` touches may be a palm. They become `active` when they move far enough. */
type ScrollState = 'inactive' | 'pending' | 'active';

/** The touch that is using the tool. */
interface ToolPointer {
  kind: PointerKind;
  startTouch: TouchData;
  startTimeMs: number;
}

/** Gesture Handler's touch events have no timestamp. */
function getEventTimeMs(): number {
  'worklet';
  return performance.now();
}

/** One finger that scrolls mostly up or down does not drift sideways. */
function isVerticalScroll(event: PanGestureHandlerEventPayload, touchCount: number): boolean {
  'worklet';
  return touchCount === 1 && Math.abs(event.translationY) > 2 * Math.abs(event.translationX);
}

/** Routes each touch to `handlers` or to the viewport. With null `handlers`, every touch scrolls. */
export function useCanvasGesture(
  viewport: Viewport,
  handlers: ToolHandlers | null,
  onToolDown: () => void,
): ComposedGesture {
  const { scale, visibleRect, panByDelta, zoomByFactor, startMomentum, stopMomentum } = viewport;
  const toolStore = useToolStore();
  const isFingerDrawingEnabled = useStore(toolStore, (state) => state.isFingerDrawingEnabled);
  const toolPointer = useSharedValue<ToolPointer | null>(null);
  const scrollState = useSharedValue<ScrollState>('inactive');
  const pressure = useSharedValue(DEFAULT_PRESSURE);
  const startTouches = useSharedValue<TouchData[]>([]);
  const firstTouchTimeMs = useSharedValue(0);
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
      toolPointer.get()?.kind === 'finger' ? DEFAULT_PRESSURE : pressure.get(),
    ];
  }

  function findToolTouch({ changedTouches }: GestureTouchEvent): TouchData | undefined {
    'worklet';
    return changedTouches.find(({ id }) => id === toolPointer.get()?.startTouch.id);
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
    const isPalm = numberOfTouches > 1 && toolPointer.get()?.kind === 'stylus';
    if (!touch || isPalm) return;
    stopMomentum();
    cancelTool();

    const nowMs = getEventTimeMs();
    if (numberOfTouches === changedTouches.length) firstTouchTimeMs.set(nowMs);
    const kind = classifyTouch({
      isReportedAsStylus: pointerType === PointerType.STYLUS,
      isFingerDrawingEnabled,
      touchCount: numberOfTouches,
      restDurationMs: scrollState.get() === 'active' ? 0 : nowMs - firstTouchTimeMs.get(),
    });
    if (!handlers || !kind) {
      startTouches.set(allTouches);
      scrollState.set(handlers && !isFingerDrawingEnabled ? 'pending' : 'active');
      return;
    }
    scrollState.set('inactive');
    toolPointer.set({ kind, startTouch: touch, startTimeMs: nowMs });
    handlers.onDown(getPagePoint(touch));
    scheduleOnRN(handleToolDown, kind === 'stylus');
  }

  function handleTouchesMove(event: GestureTouchEvent): void {
    'worklet';
    touches.set(event.allTouches);
    if (scrollState.get() === 'pending' && haveAllTouchesMoved(startTouches.get(), touches.get())) {
      scrollState.set('active');
    }

    const pointer = toolPointer.get();
    const touch = findToolTouch(event);
    if (!pointer || !touch) return;
    if (pointer.kind === 'unconfirmed' && exceedsPalmDrift(pointer.startTouch, touch)) {
      toolPointer.set({ ...pointer, kind: 'stylus' });
    }
    handlers?.onMove(getPagePoint(touch));
  }

  function handleTouchesUp(event: GestureTouchEvent): void {
    'worklet';
    const pointer = toolPointer.get();
    const touch = findToolTouch(event);
    if (!pointer || !touch) return;
    if (isRestingPointer(pointer.kind, getEventTimeMs() - pointer.startTimeMs)) {
      handlers?.onCancel();
    } else {
      handlers?.onUp(getPagePoint(touch));
    }
    toolPointer.set(null);
  }

  // Tools read touch events, which keep pointers apart. The pan's own events average all pointers.
  const pan = Gesture.Pan()
    .withTestId('drawingPan')
    .minDistance(1)
    .averageTouches(true)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled((event) => {
      if (findToolTouch(event)) cancelTool();
    })
    .onBegin(({ stylusData }) => pressure.set(normalizePressure(stylusData?.pressure)))
    .onChange((event) => {
      pressure.set(normalizePressure(event.stylusData?.pressure));
      if (scrollState.get() !== 'active') return;
      const isVertical = isVerticalScroll(event, startTouches.get().length);
      panByDelta(isVertical ? 0 : event.changeX, event.changeY);
    })
    .onEnd((event, isReleased) => {
      // The system cancels a touch that it recognizes as a palm.
      if (!isReleased || scrollState.get() !== 'active') return;
      const isVertical = isVerticalScroll(event, startTouches.get().length);
      startMomentum(isVertical ? 0 : event.velocityX, event.velocityY);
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
