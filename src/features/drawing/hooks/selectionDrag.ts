import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getScreenPoint, inflateRect, type Rect } from '@/domain/drawing/geometry';
import { IDENTITY_TRANSFORM, type Transform, transformRect } from '@/domain/drawing/transforms';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';

import type { Viewport } from './useViewport';

/** The gap between selected elements and their frame, in screen points. */
export const SELECTION_PADDING = 10;

/**
 * The uncommitted move or resize of a selection. Committing it changes the selection's id, so the
 * transform stops applying in the same frame in which the transformed elements appear.
 */
export type DragState = { selectionId: number; transform: Transform } | null;
export type SelectionDrag = SharedValue<DragState>;

export function getDragTransform(dragState: DragState, selectionId: number): Transform | null {
  'worklet';
  return dragState?.selectionId === selectionId ? dragState.transform : null;
}

/** Returns the selection's frame in screen points. It follows scrolling and dragging. */
export function useSelectionFrame(
  { scale, visibleRect }: Viewport,
  { id, bounds }: Selection,
  drag: SelectionDrag,
): DerivedValue<Rect> {
  return useDerivedValue(() => {
    const rect = transformRect(bounds, getDragTransform(drag.get(), id) ?? IDENTITY_TRANSFORM);
    const { x, y } = getScreenPoint([rect.x, rect.y], visibleRect.get(), scale.get());
    return inflateRect(
      { x, y, width: rect.width * scale.get(), height: rect.height * scale.get() },
      SELECTION_PADDING,
    );
  });
}
