import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InkColor, InkTool, SizedTool, ToolWidth } from '@/domain/drawing/ink';
import { useAppContext } from '@/hooks/AppContextProvider';
import { createContextState } from '@/use-cases/createContextState';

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

const getToolStore = createContextState(() => createStore(() => INITIAL_TOOL_STATE));

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}

export function isSizedTool(tool: Tool): tool is SizedTool {
  return isInkTool(tool) || tool === 'eraser';
}

/** There is one store for each app instance, so the tools carry over from one note to the next. */
export function useToolStore(): StoreApi<ToolState> {
  return getToolStore(useAppContext());
}
