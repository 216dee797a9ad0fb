import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { type SizedTool, TOOL_SIZES } from '@/domain/drawing/ink';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/ThemeContext';

import { PageCanvas } from './canvas/PageCanvas';
import { EraserCursor, LassoOutline, SelectionFrame } from './canvas/ToolOverlays';
import { CanvasDescription } from './CanvasDescription';
import { useCanvasGesture } from '../hooks/gestures/useCanvasGesture';
import { useEraserTool } from '../hooks/gestures/useEraserTool';
import { useInkTool } from '../hooks/gestures/useInkTool';
import { useLassoTool } from '../hooks/gestures/useLassoTool';
import { useToolStore } from '../hooks/toolStore';
import type { Workspace } from '../hooks/Workspace';

interface InteractiveCanvasProps {
  workspace: Workspace;
  onToolDown: () => void;
}

export function InteractiveCanvas({ workspace, onToolDown }: InteractiveCanvasProps): ReactElement {
  const { surface, editor, viewport, selection, drag, isEditable } = workspace;
  const { StylusSurface } = useServices();
  const { palette } = useTheme();
  const { tool, inkTool, colors, widths } = useStore(useToolStore());
  const getSize = (sizedTool: SizedTool): number =>
    TOOL_SIZES[sizedTool][widths[sizedTool]] * surface.toolScale;
  const ink = { tool: inkTool, color: colors[inkTool], size: getSize(inkTool) };
  const eraserRadius = getSize('eraser') / 2;

  const {
    handlers: inkHandlers,
    previewPath,
    clearCommittedPreview,
  } = useInkTool(editor, viewport, ink);
  const eraser = useEraserTool(editor, eraserRadius);
  const lasso = useLassoTool(editor, viewport, selection, drag);
  const handlersByTool = {
    pen: inkHandlers,
    highlighter: inkHandlers,
    eraser: eraser.handlers,
    lasso: lasso.handlers,
    pan: null,
  };
  const gesture = useCanvasGesture(viewport, isEditable ? handlersByTool[tool] : null, onToolDown);

  const overlayProps = { viewport, palette };
  return (
    <GestureDetector gesture={gesture}>
      <StylusSurface collapsable={false} style={StyleSheet.absoluteFill}>
        <PageCanvas
          workspace={workspace}
          preview={{ ink, path: previewPath }}
          onTilesRender={clearCommittedPreview}
        >
          {selection && (
            <SelectionFrame
              key={selection.id}
              {...overlayProps}
              selection={selection}
              drag={drag}
            />
          )}
          {tool === 'lasso' && <LassoOutline {...overlayProps} points={lasso.points} />}
          {tool === 'eraser' && (
            <EraserCursor {...overlayProps} position={eraser.position} radius={eraserRadius} />
          )}
        </PageCanvas>
        <CanvasDescription workspace={workspace} />
      </StylusSurface>
    </GestureDetector>
  );
}
