import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import BoldIcon from 'lucide-react-native/icons/bold';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import ItalicIcon from 'lucide-react-native/icons/italic';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import ListTodoIcon from 'lucide-react-native/icons/list-todo';
import PlusIcon from 'lucide-react-native/icons/plus';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { IconButton } from '@/ui/IconButton';

import { ChartPanel } from './ChartPanel';
import { ContextRow } from './ContextRow';
import { HighlightPanel } from './HighlightPanel';
import { InsertPanel } from './InsertPanel';
import { ColumnPanel, RowPanel } from './TableTools';
import { TextPanel } from './TextPanel';
import { CommandButton, ListButton, PanelButton, TextStyleButton } from './ToolButtons';
import { ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import type { PanelName } from '../../hooks/paneState';
import { useIsFormatBarNarrow } from '../../hooks/useIsFormatBarNarrow';
import { useIsKeyboardDismissed } from '../../hooks/useIsKeyboardDismissed';

const PANELS: Record<PanelName, ReactElement> = {
  insert: <InsertPanel />,
  text: <TextPanel />,
  highlight: <HighlightPanel />,
  chart: <ChartPanel />,
  row: <RowPanel />,
  column: <ColumnPanel />,
};

export function FormatBar(): ReactElement {
  const styles = useStyles();
  const { hideKeyboard, focusEditor, closePanel } = usePane();
  const { isFocused, canUndo, highlightColor } = usePaneState(({ selection }) => selection);
  const panel = usePaneState((state) => state.panel);
  const isKeyboardDismissed = useIsKeyboardDismissed();
  const isKeyboardOpen = isFocused && !isKeyboardDismissed;
  const isNarrow = useIsFormatBarNarrow();

  function stopEditing(): void {
    closePanel();
    hideKeyboard();
  }

  return (
    <>
      {panel && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          {PANELS[panel]}
        </ScrollView>
      )}
      <ContextRow />
      <ToolRow isJustified>
        <PanelButton icon={PlusIcon} label="Insert" panel="insert" />
        <PanelButton icon={ALargeSmallIcon} label="Text style" panel="text" />
        <TextStyleButton icon={BoldIcon} label="Bold" textStyle="bold" />
        {!isNarrow && <TextStyleButton icon={ItalicIcon} label="Italic" textStyle="italic" />}
        <PanelButton
          icon={HighlighterIcon}
          label="Highlight"
          panel="highlight"
          isActive={highlightColor !== null}
        />
        <ListButton icon={ListTodoIcon} label="Checklist" listType="taskList" />
        <CommandButton
          icon={UndoIcon}
          label="Undo last edit"
          command={{ type: 'undo' }}
          isDisabled={!canUndo}
        />
        <IconButton
          variant="plain"
          icon={isKeyboardOpen ? KeyboardOffIcon : KeyboardIcon}
          accessibilityLabel={isKeyboardOpen ? 'Hide keyboard' : 'Show keyboard'}
          onPress={isKeyboardOpen ? stopEditing : focusEditor}
        />
      </ToolRow>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { flexGrow: 0, maxHeight: 240, borderBottomWidth: 1, borderColor: palette.border },
  panelContent: { paddingVertical: SPACING.xs },
}));
