import type { InkColor, InkTool, SizedTool, ToolWidth } from '@/domain/drawing/ink';
import { createStoreContext } from '@/hooks/createStoreContext';

export type Tool = SizedTool | 'lasso' | 'pan';

interface ToolState {
  tool: Tool;
  /** The ink tool that was selected last. */
  inkTool: InkTool;
  colors: Record<InkTool, InkColor>;
  widths: Record<SizedTool, ToolWidth>;
  hasDetectedStylus: boolean;
  isFingerDrawingEnabled: boolean;
}

const INITIAL_TOOL_STATE: ToolState = {
  tool: 'pen',
  inkTool: 'pen',
  colors: { pen: 'black', highlighter: 'yellow' },
  widths: { pen: 'medium', highlighter: 'medium', eraser: 'medium' },
  hasDetectedStylus: false,
  isFingerDrawingEnabled: true,
};

/** There is one provider for the app, so the tools carry over from one note to the next. */
export const [DrawingToolProvider, useToolStore] = createStoreContext(
  'DrawingTool',
  INITIAL_TOOL_STATE,
);

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}

export function isSizedTool(tool: Tool): tool is SizedTool {
  return isInkTool(tool) || tool === 'eraser';
}
