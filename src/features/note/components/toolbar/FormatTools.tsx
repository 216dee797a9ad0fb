import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ItalicIcon from 'lucide-react-native/icons/italic';
import ListIndentDecreaseIcon from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncreaseIcon from 'lucide-react-native/icons/list-indent-increase';
import ListTodoIcon from 'lucide-react-native/icons/list-todo';
import RedoIcon from 'lucide-react-native/icons/redo-2';
import { Fragment, type ReactElement } from 'react';

import { IconButton } from '@/ui/IconButton';

import { CommandButton, ListButton, TextStyleButton } from './ToolButtons';
import { usePane } from '../../hooks/PaneContext';
import type { FormatToolName } from '../../hooks/useFormatTools';

function ContextToolsButton(): ReactElement {
  const { store } = usePane();
  return (
    <IconButton
      variant="plain"
      icon={EllipsisIcon}
      color="accent"
      accessibilityLabel="Tools for this item"
      onPress={() => store.setState({ isFormatRowRequested: false, panel: null })}
    />
  );
}

const TOOLS: Record<FormatToolName, ReactElement> = {
  italic: <TextStyleButton icon={ItalicIcon} label="Italic" textStyle="italic" />,
  checklist: <ListButton icon={ListTodoIcon} label="Checklist" listType="taskList" />,
  outdent: (
    <CommandButton icon={ListIndentDecreaseIcon} label="Outdent" command={{ type: 'outdent' }} />
  ),
  indent: (
    <CommandButton icon={ListIndentIncreaseIcon} label="Indent" command={{ type: 'indent' }} />
  ),
  contextTools: <ContextToolsButton />,
  redo: <CommandButton icon={RedoIcon} label="Redo" command={{ type: 'redo' }} />,
};

/** `names` is in descending priority. The first is shown last, nearest to Undo. */
export function FormatTools({ names }: { names: FormatToolName[] }): ReactElement[] {
  return names.map((name) => <Fragment key={name}>{TOOLS[name]}</Fragment>).reverse();
}
