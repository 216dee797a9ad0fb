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
  // A correction can change the module's classes while its sheet is open.
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedModule = editedId === 'new' ? 'new' : modules.find(({ id }) => id === editedId);
  const [isExpanded, setIsExpanded] = useState(() => {
    const otherCount = modules.filter(({ isSuggested }) => !isSuggested).length;
    return otherCount <= MAX_EXPANDED_OTHER_COUNT || otherCount === modules.length;
  });
  // Corrections can leave a detected group with no classes.
  const listedModules = modules.filter(
    ({ matchKey, classes, isSelected }) => matchKey === null || classes.length > 0 || isSelected,
  );
  const visibleModules = listedModules.filter(
    ({ isSuggested, isSelected }) => isExpanded || isSuggested || isSelected,
  );

  function saveFields(module: DraftModule | 'new', fields: Omit<Module, 'id'>): void {
    if (module === 'new') onSave(createTypedModule({ ...fields, id: idGenerator.createId() }));
    else onSave({ ...module, ...fields, isSelected: true });
    setEditedId(null);
  }

  return (
    <Section
      title="Modules"
      action={{
        label: 'Add',
        accessibilityLabel: 'Add module',
        onPress: () => setEditedId('new'),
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
              onPress={() => setEditedId(module.id)}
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
            value={String(listedModules.length - visibleModules.length)}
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
          onClose={() => setEditedId(null)}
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
