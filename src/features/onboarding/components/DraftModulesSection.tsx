import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftModuleCaption } from '@/components/modules/DraftModuleCaption';
import { type EventGroupEditor, ModuleEventList } from '@/components/modules/EventGroupList';
import { ModuleSheet } from '@/components/modules/ModuleSheet';
import { TimetableEventsRow } from '@/components/modules/TimetableEventsRow';
import type { Module } from '@/domain/modules/module';
import { createTypedModule, type DraftModule } from '@/domain/setup/draftModule';
import { useServices } from '@/services/ServicesContext';
import { Checkbox } from '@/ui/Checkbox';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

/** With more unticked rows, the section below this one would be hard to reach. */
const MAX_EXPANDED_OTHER_COUNT = 6;

interface DraftModulesSectionProps {
  modules: readonly DraftModule[];
  eventGroupEditor: EventGroupEditor;
  onSave: (module: DraftModule) => void;
}

export function DraftModulesSection({
  modules,
  eventGroupEditor,
  onSave,
}: DraftModulesSectionProps): ReactElement {
  const { idGenerator } = useServices();
  const [editedModule, setEditedModule] = useState<DraftModule | 'new' | null>(null);
  const [isExpanded, setIsExpanded] = useState(() => {
    const otherCount = modules.filter(({ isSuggested }) => !isSuggested).length;
    return otherCount <= MAX_EXPANDED_OTHER_COUNT || otherCount === modules.length;
  });
  const visibleModules = modules.filter(
    ({ isSuggested, isSelected }) => isExpanded || isSuggested || isSelected,
  );

  function saveFields(module: DraftModule | 'new', fields: Omit<Module, 'id'>): void {
    if (module === 'new') onSave(createTypedModule({ ...fields, id: idGenerator.createId() }));
    else onSave({ ...module, ...fields, isSelected: true });
    setEditedModule(null);
  }

  return (
    <Section
      title="Modules"
      action={{
        label: 'Add',
        accessibilityLabel: 'Add module',
        onPress: () => setEditedModule('new'),
      }}
    >
      <ListGroup>
        {visibleModules.map((module) => (
          <View key={module.id} style={styles.row}>
            <ListRow
              icon={BookOpenIcon}
              tone={module.color}
              title={module.title}
              subtitle={<DraftModuleCaption module={module} />}
              accessibilityLabel={`Edit ${module.title}`}
              hasChevron={false}
              style={styles.details}
              onPress={() => setEditedModule(module)}
            />
            <View>
              <Checkbox
                tone={module.color}
                accessibilityLabel={module.title}
                isChecked={module.isSelected}
                onChange={(isSelected) => onSave({ ...module, isSelected })}
              />
            </View>
          </View>
        ))}
        {!isExpanded && (
          <ListRow
            icon={CalendarSearchIcon}
            title="Show other events"
            titleColor="accent"
            value={String(modules.length - visibleModules.length)}
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <TimetableEventsRow editor={eventGroupEditor} />
      {editedModule && (
        <ModuleSheet
          module={editedModule}
          modules={modules.filter(({ isSelected }) => isSelected)}
          onSave={(fields) => saveFields(editedModule, fields)}
          onClose={() => setEditedModule(null)}
        >
          {editedModule !== 'new' && (
            <ModuleEventList moduleId={editedModule.id} editor={eventGroupEditor} />
          )}
        </ModuleSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 5 },
  details: { flex: 1, paddingRight: 0 },
});
