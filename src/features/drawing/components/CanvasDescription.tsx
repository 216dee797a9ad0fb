import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getMoveTransform, getResizeTransform } from '@/domain/drawing/transforms';
import { formatCount } from '@/domain/text/formatText';

import { useToolStore } from '../hooks/toolStore';
import type { Workspace } from '../hooks/Workspace';

const STEP = 36;
const SELECTION_STEPS = [
  ['Move up', getMoveTransform, 0, -STEP],
  ['Move down', getMoveTransform, 0, STEP],
  ['Move left', getMoveTransform, -STEP, 0],
  ['Move right', getMoveTransform, STEP, 0],
  ['Make bigger', getResizeTransform, STEP, STEP],
  ['Make smaller', getResizeTransform, -STEP, -STEP],
] as const;

/** Describes the canvas to a screen reader, and offers the lasso's gestures as actions. */
export function CanvasDescription({ workspace }: { workspace: Workspace }): ReactElement {
  const { surface, editor, viewport, selection, isEditable } = workspace;
  const { elementCount, images } = useStore(editor.store);
  const toolStore = useToolStore();

  const counts = [formatCount(elementCount - images.length, 'stroke')];
  if (images.length > 0) counts.push(formatCount(images.length, 'picture'));

  const actions = new Map<string, () => void>();
  if (selection) {
    for (const [label, getTransform, deltaX, deltaY] of SELECTION_STEPS) {
      actions.set(label, () =>
        editor.transformSelection(getTransform(selection.bounds, deltaX, deltaY)),
      );
    }
  } else if (isEditable) {
    actions.set('Select everything on screen', () => {
      toolStore.setState({ tool: 'lasso' });
      editor.selectInRect(viewport.visibleRect.get());
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[surface.name, ...counts, surface.accessibleText].filter(Boolean).join(', ')}
      accessibilityActions={[...actions.keys()].map((label) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) => actions.get(nativeEvent.actionName)?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
