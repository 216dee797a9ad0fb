import { useQuery } from '@tanstack/react-query';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { NoteKey } from '@/domain/notes/noteEdit';
import { useEntitlement } from '@/hooks/useEntitlement';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { ToastClearance } from '@/ui/ToastClearance';
import { useBackHandler } from '@/ui/useBackHandler';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';

import { ScrollIndicator } from './ScrollIndicator';
import type { DragState } from '../hooks/selectionDrag';
import { DrawingToolbar } from './toolbar/DrawingToolbar';
import { ReadOnlyBar } from './toolbar/ReadOnlyBar';
import { SelectionMenu } from './toolbar/SelectionMenu';
import { type Size, useViewport } from '../hooks/useViewport';

/** The toolbar's height and the gap above it. */
const TOOLBAR_CLEARANCE = 64;

interface LoadedDrawingProps {
  editor: DrawingEditor;
  noteKey: NoteKey;
  size: Size;
}

export function LoadedDrawing({ editor, noteKey, size }: LoadedDrawingProps): ReactElement {
  const { data: canvasModule } = useQuery({
    queryKey: ['canvasModule'],
    // The import is dynamic, so that launch does not load Skia.
    queryFn: () => import('./InteractiveCanvas'),
    throwOnError: true,
  });
  const { isPlus } = useEntitlement();
  const contentHeight = useStore(editor.store, (state) => state.contentHeight);
  const selection = useStore(editor.store, (state) => state.selection);
  const isEmpty = useStore(editor.store, (state) => state.elementCount === 0);
  const viewport = useViewport(size, contentHeight);
  const drag = useSharedValue<DragState>(null);
  const workspace = { noteKey, editor, viewport, selection, drag, isEditable: isPlus };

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
        <View style={[styles.hint, { bottom: bottomInset }]}>
          <EmptyState
            icons={[HighlighterIcon, PencilIcon, ShapesIcon]}
            title="Draw anywhere"
            message="Hold still at the end of a line or circle to neaten it. Scroll with two fingers."
          />
        </View>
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
          <ReadOnlyBar viewport={viewport} />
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
