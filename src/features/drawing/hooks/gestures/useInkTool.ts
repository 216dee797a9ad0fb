import { Skia, type SkPath } from '@shopify/react-native-skia';
import { useCallback, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { detectShape } from '@/domain/drawing/detectShape';
import type { StrokePoint } from '@/domain/drawing/drawingElement';
import { getDistance } from '@/domain/drawing/geometry';
import type { Ink } from '@/domain/drawing/ink';
import { adjustShape, getShapePoints, type Shape } from '@/domain/drawing/shape';
import { smoothPoint } from '@/domain/drawing/strokeOutline';
import { useServices } from '@/services/ServicesContext';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import { addInkSegment } from './inkPreviewPath';
import type { ToolHandlers } from './ToolHandlers';
import type { Viewport } from '../useViewport';

const HOLD_DURATION_MS = 500;
// These distances are in screen points.
const HOLD_TOLERANCE = 5;
const MIN_POINT_DISTANCE = 0.5;

/** It is created and mutated only on the UI thread. */
interface ActiveStroke {
  points: StrokePoint[];
  /** Where the pointer was when the hold timer started. */
  holdPoint: StrokePoint;
  holdTimeoutId?: ReturnType<typeof setTimeout>;
  shape?: Shape;
  isAdjustingShape?: boolean;
}

interface InkToolBinding {
  handlers: ToolHandlers;
  previewPath: SharedValue<SkPath>;
  /** Call it once the tiles show the committed strokes. Until then the preview stands in for them. */
  clearCommittedPreview: () => void;
}

/** The pen and the highlighter. React renders nothing until a stroke ends. */
export function useInkTool(editor: DrawingEditor, { scale }: Viewport, ink: Ink): InkToolBinding {
  const { haptics } = useServices();
  const [builder] = useState(() => Skia.PathBuilder.Make());
  const [emptyPath] = useState(() => Skia.Path.Make());
  const previewPath = useSharedValue(emptyPath);
  const activeStroke = useSharedValue<ActiveStroke | null>(null);
  const latestStrokeId = useSharedValue(0);
  const committedStrokeIdRef = useRef(0);

  function addPoint(stroke: ActiveStroke, point: StrokePoint): void {
    'worklet';
    addInkSegment(builder, ink, stroke.points[stroke.points.length - 1] ?? point, point);
    stroke.points.push(point);
  }

  function showShape(stroke: ActiveStroke, shape: Shape): void {
    'worklet';
    stroke.shape = shape;
    stroke.points = [];
    builder.reset();
    getShapePoints(shape).forEach((point) => addPoint(stroke, point));
    previewPath.set(builder.build());
  }

  function playSnapFeedback(): void {
    haptics.playFeedback('impact');
  }

  function snapActiveStroke(strokeId: number, shape: Shape): void {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke || strokeId !== latestStrokeId.get()) return;
    showShape(stroke, shape);
    scheduleOnRN(playSnapFeedback);
  }

  function handleHold(strokeId: number, points: StrokePoint[], strokeScale: number): void {
    const shape = detectShape(points, strokeScale);
    if (shape) scheduleOnUI(snapActiveStroke, strokeId, shape);
  }

  function commitStroke(strokeId: number, points: StrokePoint[]): void {
    committedStrokeIdRef.current = strokeId;
    editor.addStroke(ink, points);
  }

  function restartHoldTimer(stroke: ActiveStroke, point: StrokePoint): void {
    'worklet';
    if (stroke.holdTimeoutId !== undefined) clearTimeout(stroke.holdTimeoutId);
    stroke.holdPoint = point;
    stroke.holdTimeoutId = setTimeout(() => {
      if (activeStroke.get() !== stroke) return;
      scheduleOnRN(handleHold, latestStrokeId.get(), [...stroke.points, point], scale.get());
    }, HOLD_DURATION_MS);
  }

  function onDown(point: StrokePoint): void {
    'worklet';
    const stroke: ActiveStroke = { points: [], holdPoint: point };
    latestStrokeId.set(latestStrokeId.get() + 1);
    activeStroke.set(stroke);
    addPoint(stroke, point);
    previewPath.set(builder.build());
  }

  function onMove(point: StrokePoint): void {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke) return;
    const hasLeftHoldPoint = getDistance(stroke.holdPoint, point) * scale.get() > HOLD_TOLERANCE;
    if (stroke.shape) {
      if (hasLeftHoldPoint) stroke.isAdjustingShape = true;
      if (stroke.isAdjustingShape) showShape(stroke, adjustShape(stroke.shape, point));
      return;
    }

    if (hasLeftHoldPoint) restartHoldTimer(stroke, point);
    const previousPoint = stroke.points[stroke.points.length - 1] ?? point;
    const nextPoint = smoothPoint(previousPoint, point);
    if (getDistance(previousPoint, nextPoint) * scale.get() < MIN_POINT_DISTANCE) return;
    addPoint(stroke, nextPoint);
    previewPath.set(builder.build());
  }

  function onUp(point: StrokePoint): void {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke) return;
    // Smoothing lags behind the pointer, so the stroke needs its true end.
    if (!stroke.shape) addPoint(stroke, point);
    activeStroke.set(null);
    scheduleOnRN(commitStroke, latestStrokeId.get(), stroke.points);
  }

  function onCancel(): void {
    'worklet';
    activeStroke.set(null);
    builder.reset();
    previewPath.set(emptyPath);
  }

  const clearCommittedPreview = useCallback(() => {
    scheduleOnUI((committedStrokeId: number) => {
      'worklet';
      if (committedStrokeId !== latestStrokeId.get()) return;
      builder.reset();
      previewPath.set(emptyPath);
    }, committedStrokeIdRef.current);
  }, [builder, emptyPath, latestStrokeId, previewPath]);

  return { handlers: { onDown, onMove, onUp, onCancel }, previewPath, clearCommittedPreview };
}
