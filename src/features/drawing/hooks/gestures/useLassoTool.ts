import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getDistance,
  inflateRect,
  isPointInRect,
  type Point,
  type Rect,
} from '@/domain/drawing/geometry';
import { getMoveTransform, getResizeTransform, type Transform } from '@/domain/drawing/transforms';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { DrawingEditor, Selection } from '@/use-cases/note-sessions/DrawingEditor';

import type { ToolHandlers } from './ToolHandlers';
import { getDragTransform, SELECTION_PADDING, type SelectionDrag } from '../selectionDrag';
import type { Viewport } from '../useViewport';

// These distances are in screen points.
const TAP_RADIUS = 10;
const MIN_POINT_DISTANCE = 4;

type DragMode = 'select' | 'move' | 'resize';

function getDragMode(point: Point, bounds: Rect | undefined, scale: number): DragMode {
  'worklet';
  if (!bounds) return 'select';
  const frame = inflateRect(bounds, SELECTION_PADDING / scale);
  const handleDistance = getDistance(point, [frame.x + frame.width, frame.y + frame.height]);
  const centerDistance = getDistance(point, [
    frame.x + frame.width / 2,
    frame.y + frame.height / 2,
  ]);
  // The handle's touch target would otherwise cover the whole of a small selection.
  if (handleDistance < Math.min(MIN_TOUCH_SIZE / 2 / scale, centerDistance)) return 'resize';
  return isPointInRect(point, frame) ? 'move' : 'select';
}

/** A drag moves the selection, resizes it by its handle, or draws a new lasso. */
export function useLassoTool(
  editor: DrawingEditor,
  { scale }: Viewport,
  selection: Selection | null,
  drag: SelectionDrag,
): { handlers: ToolHandlers; points: SharedValue<Point[]> } {
  const points = useSharedValue<Point[]>([]);
  const mode = useSharedValue<DragMode>('select');
  const selectionId = selection?.id ?? 0;
  const bounds = selection?.bounds;

  const transformSelection = (transform: Transform): void => editor.transformSelection(transform);
  const selectWithLasso = (lasso: Point[], tapRadius: number): void =>
    editor.selectWithLasso(lasso, tapRadius);

  function onDown(point: Point): void {
    'worklet';
    mode.set(getDragMode(point, bounds, scale.get()));
    points.set([point]);
  }

  function onMove(point: Point): void {
    'worklet';
    const lastPoint = points.get()[points.get().length - 1] ?? point;
    const hasMoved = getDistance(lastPoint, point) * scale.get() >= MIN_POINT_DISTANCE;
    if (mode.get() === 'select') {
      if (hasMoved) points.set([...points.get(), point]);
    } else if (bounds && (hasMoved || getDragTransform(drag.get(), selectionId))) {
      const getTransform = mode.get() === 'move' ? getMoveTransform : getResizeTransform;
      const transform = getTransform(bounds, point[0] - lastPoint[0], point[1] - lastPoint[1]);
      drag.set({ selectionId, transform });
    }
  }

  function onUp(): void {
    'worklet';
    const transform = getDragTransform(drag.get(), selectionId);
    if (mode.get() === 'select')
      scheduleOnRN(selectWithLasso, points.get(), TAP_RADIUS / scale.get());
    else if (transform) scheduleOnRN(transformSelection, transform);
    points.set([]);
  }

  function onCancel(): void {
    'worklet';
    points.set([]);
    drag.set(null);
  }

  return { handlers: { onDown, onMove, onUp, onCancel }, points };
}
