import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { EditorCommand, ListType, TextStyle } from '@/domain/bridge/editorCommand';
import type { IconComponent } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import type { ColorName } from '@/ui/resolveColor';

import { usePane, usePaneState } from '../../hooks/PaneContext';
import type { PanelName } from '../../hooks/paneState';
import { useIsKeyboardDismissed } from '../../hooks/useIsKeyboardDismissed';

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
}

interface CommandButtonProps extends ToolButtonProps {
  command: EditorCommand;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function CommandButton({
  label,
  command,
  ...buttonProps
}: CommandButtonProps): ReactElement {
  const { sendCommand } = usePane();
  return (
    <IconButton
      variant="plain"
      accessibilityLabel={label}
      onPress={() => sendCommand(command)}
      {...buttonProps}
    />
  );
}

export function TextStyleButton({
  textStyle,
  ...buttonProps
}: ToolButtonProps & { textStyle: TextStyle }): ReactElement {
  const isSelected = usePaneState(({ selection }) => selection.textStyles.includes(textStyle));
  return (
    <CommandButton
      command={{ type: 'toggleTextStyle', textStyle }}
      isSelected={isSelected}
      {...buttonProps}
    />
  );
}

export function ListButton({
  listType,
  ...buttonProps
}: ToolButtonProps & { listType: ListType }): ReactElement {
  const isSelected = usePaneState(({ selection }) => selection.listType === listType);
  return (
    <CommandButton
      command={{ type: 'toggleList', listType }}
      isSelected={isSelected}
      {...buttonProps}
    />
  );
}

interface PanelButtonProps extends ToolButtonProps {
  panel: PanelName;
  /** The selection has a format that the panel sets. */
  isActive?: boolean;
}

export function PanelButton({
  icon,
  label,
  panel,
  isActive = false,
}: PanelButtonProps): ReactElement {
  const { togglePanel } = usePane();
  const isOpen = usePaneState((state) => state.panel === panel);
  return (
    <IconButton
      variant="plain"
      icon={icon}
      accessibilityLabel={label}
      isSelected={isOpen || isActive}
      onPress={() => togglePanel(panel)}
    />
  );
}

export function UndoButton(): ReactElement {
  const canUndo = usePaneState(({ selection }) => selection.canUndo);
  return (
    <CommandButton
      icon={UndoIcon}
      label="Undo last edit"
      command={{ type: 'undo' }}
      isDisabled={!canUndo}
    />
  );
}

export function KeyboardButton(): ReactElement {
  const { hideKeyboard, focusEditor, closePanel } = usePane();
  const isFocused = usePaneState(({ selection }) => selection.isFocused);
  const isKeyboardOpen = !useIsKeyboardDismissed() && isFocused;

  function stopEditing(): void {
    closePanel();
    hideKeyboard();
  }

  return (
    <IconButton
      variant="plain"
      icon={isKeyboardOpen ? KeyboardOffIcon : KeyboardIcon}
      accessibilityLabel={isKeyboardOpen ? 'Hide keyboard' : 'Show keyboard'}
      onPress={isKeyboardOpen ? stopEditing : focusEditor}
    />
  );
}
