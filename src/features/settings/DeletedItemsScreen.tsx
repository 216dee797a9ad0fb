import ImageIcon from 'lucide-react-native/icons/image';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { groupByKey } from '@/domain/collections';
import { countRemainingDays, RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { formatCount } from '@/domain/text/formatText';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { EmptyState } from '@/ui/EmptyState';
import { MenuSheet } from '@/ui/MenuSheet';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollBody } from '@/ui/ScrollScreen';
import { type ListSection, SectionedList } from '@/ui/SectionedList';
import { showToast } from '@/ui/showToast';
import { useNow } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import {
  type DeletedItem,
  purgeDeletedItems,
  restoreDeletedItem,
  deletedItemsQuery,
} from '@/use-cases/deleted-items/deletedItems';

import { DeletedItemRow } from './components/DeletedItemRow';

const TITLE = 'Recently deleted';
const RETENTION_TEXT = `Anything you delete stays here for ${RETENTION_DAY_COUNT} days.`;

function groupByRemainingDays(items: DeletedItem[], now: Date): ListSection<DeletedItem>[] {
  const itemsByDayCount = groupByKey(items, ({ expiresAt }) => countRemainingDays(expiresAt, now));
  return Array.from(itemsByDayCount, ([dayCount, sectionItems]) => ({
    id: String(dayCount),
    title: `${formatCount(dayCount, 'day')} left`,
    items: sectionItems,
  }));
}

export function DeletedItemsScreen(): ReactElement | null {
  const now = useNow();
  const items = useDatabaseQuery(deletedItemsQuery);
  const [selectedItem, setSelectedItem] = useState<DeletedItem | null>(null);
  const [itemsToPurge, setItemsToPurge] = useState<DeletedItem[] | null>(null);
  const { openNote } = useNoteNavigation();
  const purgeAction = useAction(purgeDeletedItems);
  const restoreAction = useAction(restoreDeletedItem, {
    onSuccess: ({ hasReplacedItem }, [{ moduleId, weekId }]) => {
      const actions =
        moduleId && weekId
          ? [{ label: 'Open', onPress: () => openNote({ moduleId, weekId }) }]
          : [];
      const message = hasReplacedItem
        ? 'Restored. The one it replaced is now in this list.'
        : 'Restored';
      showToast({ icon: UndoIcon, message, hapticKind: 'success', actions });
    },
  });
  if (!items) return null;

  const hasItems = items.length > 0;
  const emptyState = (
    <EmptyState
      icons={[NotebookTextIcon, TrashIcon, ImageIcon]}
      tone="orange"
      title="Nothing deleted"
      message={RETENTION_TEXT}
    />
  );
  return (
    <Screen>
      <TopBar>
        {hasItems && (
          <Button
            label="Delete all"
            variant="plain"
            tone="danger"
            onPress={() => setItemsToPurge(items)}
          />
        )}
      </TopBar>
      {hasItems ? (
        <SectionedList
          sections={groupByRemainingDays(items, now)}
          header={<ScreenHeader title={TITLE} description={RETENTION_TEXT} />}
          renderRow={(item) => <DeletedItemRow item={item} onPress={() => setSelectedItem(item)} />}
        />
      ) : (
        <ScrollBody>
          <ScreenHeader title={TITLE} />
          {emptyState}
        </ScrollBody>
      )}
      {selectedItem && (
        <MenuSheet
          title={selectedItem.kind.name === 'note' ? 'Deleted note' : selectedItem.title}
          items={[
            { title: 'Restore', icon: UndoIcon, onPress: () => restoreAction.run(selectedItem) },
            {
              title: 'Delete for good',
              icon: TrashIcon,
              tone: 'danger',
              onPress: () => setItemsToPurge([selectedItem]),
            },
          ]}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {itemsToPurge && (
        <ConfirmSheet
          title={`Delete ${formatCount(itemsToPurge.length, 'item')} for good?`}
          message="This can’t be undone."
          confirmLabel="Delete for good"
          onConfirm={() => purgeAction.run(itemsToPurge)}
          onClose={() => setItemsToPurge(null)}
        />
      )}
    </Screen>
  );
}
