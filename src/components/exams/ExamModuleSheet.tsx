import { type ReactElement, useState } from 'react';

import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { addModule } from '@/use-cases/modules/editModules';

import { ModuleSheet } from '../modules/ModuleSheet';

interface ExamModuleSheetProps {
  selectedModuleId?: string;
  onSelect: (module: { id: string }) => void;
  onClose: () => void;
}

/** Picks one of the student's modules, or adds one. */
export function ExamModuleSheet({
  selectedModuleId,
  onSelect,
  onClose,
}: ExamModuleSheetProps): ReactElement {
  const modules = useModules();
  const [isAdding, setIsAdding] = useState(modules.length === 0);
  const addAction = useAction(addModule, { onSuccess: onSelect });
  if (isAdding) {
    return <ModuleSheet module="new" modules={modules} onSave={addAction.run} onClose={onClose} />;
  }
  return (
    <ModulePickerSheet
      modules={modules}
      selectedModuleId={selectedModuleId}
      action={{ label: 'New module', onPress: () => setIsAdding(true) }}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
