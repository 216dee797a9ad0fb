import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { isStroke } from '@/domain/drawing/drawingElement';
import { clampNumber } from '@/domain/drawing/geometry';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import type { ButtonAction } from '@/ui/Section';
import { showUndoToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useBackHandler } from '@/ui/useBackHandler';
import { undoSelectionDeletion } from '@/use-cases/drawing/restoreSelection';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';

import { FloatingPanel } from './FloatingPanel';
import { InkColorPicker } from './InkColorPicker';
import { getDragTransform, useSelectionFrame } from '../../hooks/selectionDrag';
import type { Workspace } from '../../hooks/Workspace';

const MARGIN = SPACING.sm;
/** Larger labels would wrap on a phone and cover the page. */
const MAX_FONT_SCALE = 1.3;

interface SelectionMenuProps {
  workspace: Workspace;
  selection: Selection;
  /** The height that the toolbar covers. */
  bottomInset: number;
}

function MenuButton({ label, onPress }: ButtonAction): ReactElement {
  return (
    <Touchable accessibilityLabel={label} style={styles.button} onPress={() => onPress()}>
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        <Text variant="section" weight={500} color="onAccent">
          {label}
        </Text>
      </FontScaleLimit>
    </Touchable>
  );
}

/** Floats above the selection, or below it where there is no room, and hides during a drag. */
export function SelectionMenu({
  workspace: { surface, editor, viewport, drag },
  selection,
  bottomInset,
}: SelectionMenuProps): ReactElement {
  const { palette } = useTheme();
  const { haptics } = useServices();
  const [isChoosingColor, setIsChoosingColor] = useState(false);
  const [{ width, height }, setMenuSize] = useState({ width: 0, height: 0 });
  const undoAction = useAction(undoSelectionDeletion);
  useBackHandler(true, () => editor.clearSelection());

  const frame = useSelectionFrame(viewport, selection, drag);
  const selectionId = selection.id;
  const maxX = viewport.size.width - width - MARGIN;
  const maxY = viewport.size.height - height - bottomInset;
  const positionStyle = useAnimatedStyle(() => {
    const rect = frame.get();
    const aboveY = rect.y - MARGIN - height;
    const y = aboveY >= 0 ? aboveY : rect.y + rect.height + MIN_TOUCH_SIZE / 2;
    return {
      opacity: width === 0 || getDragTransform(drag.get(), selectionId) ? 0 : 1,
      transform: [
        { translateX: clampNumber(rect.x + (rect.width - width) / 2, MARGIN, maxX) },
        { translateY: clampNumber(y, 0, maxY) },
      ],
    };
  });

  function deleteSelection(): void {
    haptics.playFeedback('impact');
    const deletionId = editor.deleteSelection();
    showUndoToast('Selection deleted', () => undoAction.run(editor, deletionId));
  }

  const topStroke = selection.elements.filter(isStroke).at(-1);
  return (
    <Animated.View
      style={[styles.container, { maxWidth: viewport.size.width - 2 * MARGIN }, positionStyle]}
      onLayout={({ nativeEvent }) => setMenuSize(nativeEvent.layout)}
    >
      {isChoosingColor && topStroke ? (
        <FloatingPanel>
          <InkColorPicker
            tool={topStroke.ink.tool}
            inkScheme={surface.colorScheme}
            onSelect={(color) => editor.recolorSelection(color)}
          />
        </FloatingPanel>
      ) : (
        <View
          role="toolbar"
          aria-label="Selection"
          style={[styles.menu, { backgroundColor: palette.text }]}
        >
          <MenuButton label="Duplicate" onPress={() => editor.duplicateSelection()} />
          {topStroke && <MenuButton label="Colour" onPress={() => setIsChoosingColor(true)} />}
          <MenuButton label="Delete" onPress={deleteSelection} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0 },
  menu: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    boxShadow: FLOATING_SHADOW,
  },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
