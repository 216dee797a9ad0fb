import PencilIcon from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { storedCalendarQuery } from '@/database/calendarProfiles';
import type { Module } from '@/domain/modules/module';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { StoredModuleSheet } from './StoredModuleSheet';
import { useDeleteModule } from '../hooks/useDeleteModule';

interface EditModuleButtonProps {
  module: Module;
  onDeleted: () => void;
}

export function EditModuleButton({ module, onDeleted }: EditModuleButtonProps): ReactElement {
  const calendar = useDatabaseQuery(storedCalendarQuery);
  const deleteModule = useDeleteModule(onDeleted);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { navigateTo } = useAppNavigation();

  function showMergedModule(moduleId: string): void {
    setIsSheetOpen(false);
    navigateTo('Module', { moduleId });
  }

  return (
    <>
      <IconButton
        icon={PencilIcon}
        accessibilityLabel="Edit module"
        onPress={() => setIsSheetOpen(true)}
      />
      {calendar && isSheetOpen && (
        <StoredModuleSheet
          module={module}
          terms={calendar.terms}
          onDelete={deleteModule}
          onMerged={showMergedModule}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
