import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useEntitlement } from '@/hooks/useEntitlement';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { ToastClearance } from '@/ui/ToastClearance';
import { useBackHandler } from '@/ui/useBackHandler';

import { ScrollIndicator } from './ScrollIndicator';
import type { DragState } from '../hooks/selectionDrag';
import type { Workspace } from '../hooks/Workspace';
import { DrawingToolbar } from './toolbar/DrawingToolbar';
import { SelectionMenu } from './toolbar/SelectionMenu';

/** The toolbar's height and the gap above it. */
const TOOLBAR_CLEARANCE = 64;

interface InkViewProps extends Pick<Workspace, 'surface' | 'editor' | 'viewport'> {
  /** Replaces the toolbar without Plus. */
  readOnlyBar: ReactElement;
  /** Covers a surface without ink until a tool is used. */
  emptyHint?: ReactElement;
}

/** The canvas, gestures and tools of any ink surface. It fills its parent. */
export function InkView({
  surface,
  editor,
  viewport,
  readOnlyBar,
  emptyHint,
}: InkViewProps): ReactElement {
  const { data: canvasModule } = useQuery({
    queryKey: ['canvasModule'],
    // The import is dynamic, so that launch does not load Skia.
    queryFn: () => import('./InteractiveCanvas'),
    throwOnError: true,
  });
  const { isPlus } = useEntitlement();
  const selection = useStore(editor.store, (state) => state.selection);
  const isEmpty = useStore(editor.store, (state) => state.elementCount === 0);
  const drag = useSharedValue<DragState>(null);
  const workspace = { surface, editor, viewport, selection, drag, isEditable: isPlus };

  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [hasUsedTool, setHasUsedTool] = useState(false);
  useBackHandler(areOptionsOpen, () => setAreOptionsOpen(false));
  useEffect(() => () => editor.clearSelection(), [editor, isPlus]);

  const toolbarBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const bottomInset = toolbarBottom + TOOLBAR_CLEARANCE;

  function handleToolDown(): void {
    setAreOptionsOpen(false);
    setHasUsedTool(true);
  }

  return (
    <>
      {canvasModule && (
        <canvasModule.InteractiveCanvas workspace={workspace} onToolDown={handleToolDown} />
      )}
      {isEmpty && isPlus && !hasUsedTool && !areOptionsOpen && (
        <View style={[styles.hint, { bottom: bottomInset }]}>{emptyHint}</View>
      )}
      <ScrollIndicator viewport={viewport} bottomInset={bottomInset} />
      {selection && (
        <SelectionMenu
          key={selection.id}
          workspace={workspace}
          selection={selection}
          bottomInset={bottomInset}
        />
      )}
      <ToastClearance style={[styles.controls, { paddingBottom: toolbarBottom }]}>
        {isPlus ? (
          <DrawingToolbar
            workspace={workspace}
            areOptionsOpen={areOptionsOpen}
            onOptionsOpenChange={setAreOptionsOpen}
          />
        ) : (
          readOnlyBar
        )}
      </ToastClearance>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
