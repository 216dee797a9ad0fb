import { type ReactElement, useState } from 'react';

import { ModuleSheet } from '@/components/modules/ModuleSheet';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { addModule } from '@/use-cases/modules/editModules';

interface ModuleChoiceRowProps {
  moduleId: string | null;
  /** The picker's title, and the initial name of a new module. */
  courseName?: string;
  /** Words the row as a question. */
  isUnknown?: boolean;
  onSelect: (moduleId: string | null) => void;
}

/** Picks one of the student's modules, a new one, or none. */
export function ModuleChoiceRow({
  moduleId,
  courseName,
  isUnknown = false,
  onSelect,
}: ModuleChoiceRowProps): ReactElement {
  const modules = useModules();
  const [openSheet, setOpenSheet] = useState<'picker' | 'newModule' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const moduleTitle = modules.find(({ id }) => id === moduleId)?.title ?? 'None';

  function selectModule(module: { id: string } | null): void {
    onSelect(module?.id ?? null);
    closeSheet();
  }

  const addAction = useAction(addModule, { onSuccess: selectModule });

  return (
    <>
      <ListRow
        title={isUnknown ? 'Which module is this?' : 'Module'}
        titleColor={isUnknown ? 'accent' : undefined}
        value={isUnknown ? 'Choose' : moduleTitle}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <ModulePickerSheet
          title={courseName}
          modules={modules}
          selectedModuleId={moduleId}
          action={{ label: 'No module', onPress: () => selectModule(null) }}
          onSelect={selectModule}
          onClose={closeSheet}
        >
          <Button label="New module" variant="tinted" onPress={() => setOpenSheet('newModule')} />
        </ModulePickerSheet>
      )}
      {openSheet === 'newModule' && (
        <ModuleSheet
          module="new"
          suggestedName={{ code: null, title: courseName ?? '' }}
          modules={modules}
          onSave={addAction.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
