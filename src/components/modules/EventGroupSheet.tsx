import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import type { ListedModule } from '@/domain/schedule/listedModules';
import {
  type EventChoice,
  type LinkedEventGroup,
  suggestModuleName,
} from '@/domain/setup/eventChoice';
import { formatEventGroup, ROLE_LABELS } from '@/domain/setup/formatEventGroup';
import { EVENT_ROLES, type EventRole } from '@/domain/timetable/corrections/timetableEntry';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { FormSheet } from '@/ui/FormSheet';
import { LabeledField } from '@/ui/LabeledField';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useDateFormatter } from '@/ui/TimeProvider';

import { ModuleSheet } from './ModuleSheet';
import { ROLE_ICONS } from './roleIcons';

const ROLE_OPTIONS = EVENT_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const ROLE_HINTS: Record<EventRole, string> = {
  class: 'Classes appear in your timetable and on the module’s card.',
  exam: 'Exams appear in the Exams tab, with a countdown.',
  deadline: 'Deadlines appear in your to-dos.',
  ignored: 'Hidden in this app. Your calendar isn’t changed.',
};

interface EventGroupSheetProps {
  group: LinkedEventGroup;
  modules: readonly ListedModule[];
  /** A null `choice` restores what was detected. */
  onSave: (choice: EventChoice | null) => void;
  onClose: () => void;
}

export function EventGroupSheet({
  group,
  modules,
  onSave,
  onClose,
}: EventGroupSheetProps): ReactElement {
  const { idGenerator } = useServices();
  const formatter = useDateFormatter();
  const initialModule = modules.find(({ id }) => id === group.moduleId) ?? null;
  const [role, setRole] = useState(group.role);
  const [module, setModule] = useState<Module | null>(initialModule);
  const [openSheet, setOpenSheet] = useState<'picker' | 'newModule' | null>(null);
  const hasChanges = role !== group.role || module?.id !== initialModule?.id;
  const isModuleMissing = !module && (role === 'class' || role === 'exam');

  function selectModule(selectedModule: Module): void {
    setModule(selectedModule);
    setOpenSheet(null);
  }

  const primaryAction = isModuleMissing
    ? { label: 'Choose a module', onPress: () => setOpenSheet('picker') }
    : { label: 'Done', onPress: hasChanges ? () => onSave({ role, module }) : onClose };

  return (
    <>
      <FormSheet
        title={group.entries.length > 1 ? 'What are these?' : 'What is this?'}
        primaryAction={primaryAction}
        hasUnsavedChanges={hasChanges}
        onClose={onClose}
      >
        <ListGroup>
          <ListRow
            icon={ROLE_ICONS[role]}
            tone={module?.color}
            title={group.label}
            titleLineCount={4}
            subtitle={formatEventGroup({ ...group, role, moduleId: module?.id ?? null }, formatter)}
          />
        </ListGroup>
        <LabeledField label="Treat as">
          <SegmentedControl
            accessibilityLabel="Treat as"
            options={ROLE_OPTIONS}
            selectedValue={role}
            onSelect={setRole}
          />
        </LabeledField>
        <Footnote>{ROLE_HINTS[role]}</Footnote>
        {role !== 'ignored' && (
          <ListGroup>
            <ListRow
              title="Module"
              value={module?.title ?? 'None'}
              onPress={() => setOpenSheet('picker')}
            />
            <ListRow
              title={initialModule ? 'Split into a new module' : 'Make a new module'}
              titleColor="accent"
              hasChevron={false}
              onPress={() => setOpenSheet('newModule')}
            />
          </ListGroup>
        )}
        {group.isCorrected && (
          <Button label="Undo my changes" variant="plain" onPress={() => onSave(null)} />
        )}
      </FormSheet>
      {openSheet === 'picker' && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={module?.id}
          onSelect={selectModule}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'newModule' && (
        <ModuleSheet
          module="new"
          suggestedName={suggestModuleName(group, modules)}
          modules={modules}
          onSave={(fields) => onSave({ role, module: { ...fields, id: idGenerator.createId() } })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
