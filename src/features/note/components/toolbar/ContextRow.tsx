import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import ArrowRightToLineIcon from 'lucide-react-native/icons/arrow-right-to-line';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectionState } from '@/domain/bridge/editorCommand';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { SPACING } from '@/theme/layout';
import { IconButton } from '@/ui/IconButton';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { FormatTools } from './FormatTools';
import { TableTools } from './TableTools';
import { CommandButton, KeyboardButton, UndoButton } from './ToolButtons';
import { ToolChip, ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import { useContentOpener } from '../../hooks/useContentOpener';
import { useTodoTags } from '../../hooks/useTodoTags';

function AssetTools({ node }: { node: DocumentNode }): ReactElement {
  const { sendCommand } = usePane();
  const { openAsset, shareAsset } = useContentOpener();
  const name = node.type === 'image' ? 'picture' : 'PDF';
  return (
    <>
      <ToolChip label="Open" accessibilityLabel={`Open ${name}`} onPress={() => openAsset(node)} />
      <ToolChip
        label="Share"
        accessibilityLabel={`Share ${name}`}
        onPress={() => shareAsset(node)}
      />
      <ToolChip
        label="Delete"
        accessibilityLabel={`Delete ${name}`}
        tone="danger"
        onPress={() => sendCommand({ type: 'deleteSelectedNode' })}
      />
    </>
  );
}

function LinkTools({ href }: { href: string }): ReactElement {
  const { sendCommand, openSheet } = usePane();
  const { openLink } = useContentOpener();
  return (
    <>
      <ToolChip label="Open link" onPress={() => openLink(href)} />
      <ToolChip
        label="Edit"
        accessibilityLabel="Edit link"
        onPress={() => openSheet({ name: 'link' })}
      />
      <ToolChip
        label="Remove"
        accessibilityLabel="Remove link"
        onPress={() => sendCommand({ type: 'removeLink' })}
      />
    </>
  );
}

function TodoChip({ checkboxTodoId }: { checkboxTodoId: string | null }): ReactElement {
  const { openSheet } = usePane();
  // A checkbox whose to-do was deleted keeps the id but has no tag.
  const todoId = useTodoTags().find((tag) => tag.todoId === checkboxTodoId)?.todoId ?? null;
  return (
    <ToolChip
      icon={todoId ? PencilIcon : CalendarPlusIcon}
      label={todoId ? 'Edit to-do' : 'Make a to-do'}
      tone="accent"
      onPress={() => openSheet({ name: 'todo', todoId })}
    />
  );
}

function getSelectionTools(selection: SelectionState): ReactElement | null {
  const { selectedNode, link, table, taskItem } = selection;
  if (selectedNode) return <AssetTools node={selectedNode} />;
  if (link) return <LinkTools href={link.href} />;
  if (table) return <TableTools />;
  return (
    taskItem && (
      <>
        <TodoChip checkboxTodoId={taskItem.todoId} />
        <FormatTools names={['indent', 'outdent']} />
      </>
    )
  );
}

/** The tools for whatever the caret is in. The buttons at each end stay in view when they scroll. */
export function ContextRow(): ReactElement {
  const { store } = usePane();
  const { isNarrow } = useWindowLayout();
  const selection = usePaneState((state) => state.selection);

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon={ALargeSmallIcon}
        accessibilityLabel="Formatting"
        onPress={() => store.setState({ isFormatRowRequested: true, panel: null })}
      />
      <View style={styles.scrollingTools}>
        <ToolRow isPadded={false}>{getSelectionTools(selection)}</ToolRow>
      </View>
      {!isNarrow && <UndoButton />}
      {selection.table ? (
        <CommandButton
          icon={ArrowRightToLineIcon}
          label="Next cell"
          color="accent"
          command={{ type: 'editTable', action: 'goToNextCell' }}
        />
      ) : (
        <KeyboardButton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
  scrollingTools: { flex: 1 },
});
