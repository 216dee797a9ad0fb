import type { StrokePoint } from '@/domain/drawing/drawingElement';

/** How a tool responds to one pointer. Each handler is a worklet, and each point is in page units. */
export interface ToolHandlers {
  onDown: (point: StrokePoint) => void;
  onMove: (point: StrokePoint) => void;
  onUp: (point: StrokePoint) => void;
  /** The touch became a pan or a pinch, or the system took it. */
  onCancel: () => void;
}
