import ArrowRightToLineIcon from 'lucide-react-native/icons/arrow-right-to-line';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import ListIndentDecreaseIcon from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncreaseIcon from 'lucide-react-native/icons/list-indent-increase';
import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RedoIcon from 'lucide-react-native/icons/redo-2';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectionState } from '@/domain/bridge/editorCommand';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { SPACING } from '@/theme/layout';

import { TableTools } from './TableTools';
import { CommandButton } from './ToolButtons';
import { ToolChip, ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import { isTablePanel } from '../../hooks/paneState';
import { useContentOpener } from '../../hooks/useContentOpener';
import { useTodoTags } from '../../hooks/useTodoTags';

function AssetTools({ node }: { node: DocumentNode }): ReactElement {
  const { sendCommand } = usePane();
  const { openAsset, shareAsset } = useContentOpener();
  const name = node.type === 'image' ? 'picture' : 'PDF';
  return (
    <>
      <ToolChip
        icon={MaximizeIcon}
        label="Open"
        accessibilityLabel={`Open ${name}`}
        onPress={() => openAsset(node)}
      />
      <ToolChip
        icon={ShareIcon}
        label="Share"
        accessibilityLabel={`Share ${name}`}
        onPress={() => shareAsset(node)}
      />
      <ToolChip
        icon={TrashIcon}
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
      <ToolChip icon={ExternalLinkIcon} label="Open link" onPress={() => openLink(href)} />
      <ToolChip icon={PencilIcon} label="Edit link" onPress={() => openSheet({ name: 'link' })} />
      <ToolChip
        icon={UnlinkIcon}
        label="Remove link"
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

function ListTools({ taskItem }: Pick<SelectionState, 'taskItem'>): ReactElement {
  const { sendCommand } = usePane();
  return (
    <>
      {taskItem && <TodoChip checkboxTodoId={taskItem.todoId} />}
      <ToolChip
        icon={ListIndentIncreaseIcon}
        label="Indent"
        onPress={() => sendCommand({ type: 'indent' })}
      />
      <ToolChip
        icon={ListIndentDecreaseIcon}
        label="Outdent"
        onPress={() => sendCommand({ type: 'outdent' })}
      />
    </>
  );
}

function getSelectionTools(selection: SelectionState): ReactElement | null {
  const { selectedNode, link, table, listType, taskItem } = selection;
  if (selectedNode) return <AssetTools node={selectedNode} />;
  if (link) return <LinkTools href={link.href} />;
  if (table) return <TableTools />;
  return listType && <ListTools taskItem={taskItem} />;
}

/** The tools for whatever the caret is in. Redo and Next cell stay in view when the rest scroll. */
export function ContextRow(): ReactElement | null {
  const selection = usePaneState((state) => state.selection);
  const isReplacedByPanel = usePaneState(({ panel }) => panel !== null && !isTablePanel(panel));
  const tools = getSelectionTools(selection);

  if (isReplacedByPanel || (!tools && !selection.canRedo)) return null;
  return (
    <View style={styles.row}>
      <View style={styles.scrollingTools}>
        <ToolRow>{tools}</ToolRow>
      </View>
      {selection.canRedo && (
        <CommandButton icon={RedoIcon} label="Redo" command={{ type: 'redo' }} />
      )}
      {selection.table && (
        <CommandButton
          icon={ArrowRightToLineIcon}
          label="Next cell"
          color="accent"
          command={{ type: 'editTable', action: 'goToNextCell' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  scrollingTools: { flex: 1 },
});
