import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Segment } from '@/domain/drawing/geometry';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import type { ToolHandlers } from './ToolHandlers';

export function useEraserTool(
  editor: DrawingEditor,
  radius: number,
): { handlers: ToolHandlers; position: SharedValue<Point | null> } {
  const position = useSharedValue<Point | null>(null);
  useEffect(() => () => editor.cancelErase(), [editor]);

  // A worklet cannot capture a class instance, so it reaches the editor through these functions.
  const eraseAlongSegment = (segment: Segment): void => editor.eraseAlongSegment(segment, radius);
  const commitErase = (): void => editor.commitErase();
  const cancelErase = (): void => editor.cancelErase();

  function onMove(point: Point): void {
    'worklet';
    const segment: Segment = [position.get() ?? point, point];
    scheduleOnRN(eraseAlongSegment, segment);
    position.set(point);
  }

  function onUp(): void {
    'worklet';
    position.set(null);
    scheduleOnRN(commitErase);
  }

  function onCancel(): void {
    'worklet';
    position.set(null);
    scheduleOnRN(cancelErase);
  }

  return { handlers: { onDown: onMove, onMove, onUp, onCancel }, position };
}
