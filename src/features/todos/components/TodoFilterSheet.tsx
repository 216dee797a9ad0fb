import type { ReactElement } from 'react';

import { TODO_TYPE_OPTIONS } from '@/components/todo-editor/todoTypeOptions';
import type { TodoFilter } from '@/domain/todos/groupTodos';
import { useModules } from '@/hooks/CoreDataProvider';
import { ChipGroup } from '@/ui/ChipGroup';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

/** More chips would push the buttons out of view. */
const MAX_WRAPPED_CHIP_COUNT = 12;

interface TodoFilterSheetProps {
  filter: TodoFilter;
  onChange: (filter: TodoFilter) => void;
  onClose: () => void;
}

export function TodoFilterSheet({ filter, onChange, onClose }: TodoFilterSheetProps): ReactElement {
  const moduleOptions = useModules().map((module) => ({
    value: module.id,
    label: module.title,
  }));

  return (
    <Sheet
      title="Filter"
      primaryAction={{ label: 'Show to-dos', onPress: onClose }}
      onClose={onClose}
    >
      <Section title="Type">
        <ChipGroup
          accessibilityLabel="Type"
          options={[{ value: null, label: 'All' }, ...TODO_TYPE_OPTIONS]}
          selectedValue={filter.type}
          onSelect={(type) => onChange({ ...filter, type })}
        />
      </Section>
      <Section title="Module">
        <ChipGroup
          isScrollable={moduleOptions.length > MAX_WRAPPED_CHIP_COUNT}
          accessibilityLabel="Module"
          options={[{ value: null, label: 'All' }, ...moduleOptions]}
          selectedValue={filter.moduleId}
          onSelect={(moduleId) => onChange({ ...filter, moduleId })}
        />
      </Section>
    </Sheet>
  );
}
