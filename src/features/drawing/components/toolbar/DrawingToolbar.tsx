import EraserIcon from 'lucide-react-native/icons/eraser';
import HandIcon from 'lucide-react-native/icons/hand';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import LassoIcon from 'lucide-react-native/icons/lasso';
import PenIcon from 'lucide-react-native/icons/pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon, type IconComponent } from '@/ui/Icon';

import { AddImageButton } from './AddImageButton';
import { FloatingPanel } from './FloatingPanel';
import { InkSwatch } from './InkColorPicker';
import { RoundOption } from './RoundOption';
import { ToolOptions } from './ToolOptions';
import { ViewportControls } from './ViewportControls';
import { isInkTool, isSizedTool, type Tool, useToolStore } from '../../hooks/toolStore';
import type { Workspace } from '../../hooks/Workspace';

const MIN_SPACED_BAR_WIDTH = 370;

const TOOL_OPTIONS: { value: Tool; label: string; icon: IconComponent }[] = [
  { value: 'pen', label: 'Pen', icon: PenIcon },
  { value: 'highlighter', label: 'Highlighter', icon: HighlighterIcon },
  { value: 'eraser', label: 'Eraser', icon: EraserIcon },
  { value: 'lasso', label: 'Lasso', icon: LassoIcon },
  { value: 'pan', label: 'Scroll and zoom', icon: HandIcon },
];

interface DrawingToolbarProps {
  workspace: Workspace;
  areOptionsOpen: boolean;
  onOptionsOpenChange: (areOpen: boolean) => void;
}

export function DrawingToolbar({
  workspace,
  areOptionsOpen,
  onOptionsOpenChange,
}: DrawingToolbarProps): ReactElement {
  const { surface, editor, viewport } = workspace;
  const styles = useStyles();
  const isNarrow = viewport.size.width < MIN_SPACED_BAR_WIDTH;
  const store = useToolStore();
  const { tool, inkTool, colors } = useStore(store);

  function selectTool(nextTool: Tool, shouldOpenOptions: boolean): void {
    if (isSizedTool(nextTool)) editor.clearSelection();
    store.setState({ tool: nextTool, inkTool: isInkTool(nextTool) ? nextTool : inkTool });
    // The pan tool's buttons stand in for its gestures, so selecting it shows them.
    const isSelectingPan = nextTool === 'pan' && tool !== 'pan';
    onOptionsOpenChange(isSelectingPan || (shouldOpenOptions && nextTool !== 'lasso'));
  }

  return (
    <>
      {areOptionsOpen && tool === 'pan' && <ViewportControls viewport={viewport} />}
      {areOptionsOpen && isSizedTool(tool) && (
        <ToolOptions tool={tool} inkScheme={surface.colorScheme} />
      )}
      <FloatingPanel
        role="toolbar"
        aria-label="Drawing tools"
        style={[styles.bar, isNarrow && styles.narrowBar]}
      >
        {TOOL_OPTIONS.map(({ value, label, icon }) => (
          <RoundOption
            key={value}
            label={label}
            isChecked={value === tool}
            onPress={() => selectTool(value, value === tool && !areOptionsOpen)}
          >
            <Icon icon={icon} color={value === tool ? 'accent' : 'text'} />
          </RoundOption>
        ))}
        {surface.imageNoteKey && (
          <AddImageButton
            workspace={workspace}
            noteKey={surface.imageNoteKey}
            onAdd={() => selectTool('lasso', false)}
          />
        )}
        <View style={styles.divider} />
        <InkSwatch
          hasRing
          accessibilityLabel="Colour and width"
          aria-expanded={areOptionsOpen}
          tool={inkTool}
          inkScheme={surface.colorScheme}
          color={colors[inkTool]}
          onPress={() => selectTool(inkTool, tool !== inkTool || !areOptionsOpen)}
        />
      </FloatingPanel>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  narrowBar: { gap: 0, paddingHorizontal: 2 },
  divider: { width: 1, height: SPACING.xl, backgroundColor: palette.border },
}));
