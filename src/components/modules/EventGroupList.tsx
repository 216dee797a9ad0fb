import { type ReactElement, useState } from 'react';

import type { ListedModule } from '@/domain/schedule/listedModules';
import type { EventChoice, LinkedEventGroup } from '@/domain/setup/eventChoice';
import { formatEventGroup } from '@/domain/setup/formatEventGroup';
import { LabeledField } from '@/ui/LabeledField';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useDateFormatter } from '@/ui/TimeProvider';

import { EventGroupSheet } from './EventGroupSheet';
import { ROLE_ICONS } from './roleIcons';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

/** The groups of events in a set-up draft or in the stored timetable, and how to correct one. */
export interface EventGroupEditor {
  groups: readonly LinkedEventGroup[];
  modules: readonly ListedModule[];
  /** A null `choice` restores what was detected. */
  correctGroup: (groupKey: string, choice: EventChoice | null) => void;
}

interface EventGroupListProps {
  label: string;
  groups: readonly LinkedEventGroup[];
  editor: EventGroupEditor;
}

export function EventGroupList({
  label,
  groups,
  editor,
}: EventGroupListProps): ReactElement | null {
  const formatter = useDateFormatter();
  const [editedGroup, setEditedGroup] = useState<LinkedEventGroup | null>(null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (groups.length === 0) return null;

  return (
    <LabeledField label={label}>
      <ListGroup>
        {groups.slice(0, rowCount).map((group) => (
          <ListRow
            key={group.key}
            icon={ROLE_ICONS[group.role]}
            tone={editor.modules.find(({ id }) => id === group.moduleId)?.color}
            title={group.label}
            titleLineCount={2}
            subtitle={formatEventGroup(group, formatter)}
            onPress={() => setEditedGroup(group)}
          />
        ))}
        {groups.length > rowCount && (
          <ListRow
            title="Show more"
            titleColor="accent"
            value={String(groups.length - rowCount)}
            hasChevron={false}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
      {editedGroup && (
        <EventGroupSheet
          group={editedGroup}
          modules={editor.modules}
          onSave={(choice) => {
            setEditedGroup(null);
            editor.correctGroup(editedGroup.key, choice);
          }}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </LabeledField>
  );
}

export function ModuleEventList({
  moduleId,
  editor,
}: {
  moduleId: string;
  editor: EventGroupEditor;
}): ReactElement {
  const groups = editor.groups.filter((group) => group.moduleId === moduleId);
  return <EventGroupList label="In your timetable" groups={groups} editor={editor} />;
}
