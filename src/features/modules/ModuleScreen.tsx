import BookOpenIcon from 'lucide-react-native/icons/book-open';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ModuleExamsSection } from '@/components/exams/ExamSections';
import { ModuleTodosSection } from '@/components/todo-list/TodoSections';
import { listModuleSections } from '@/domain/module-notes/moduleWeeks';
import { ExportModuleSheet } from '@/features/sharing';
import { useCurrentWeek, useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useModuleTermIds } from '@/hooks/useModuleTermIds';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { moduleOutlineQuery } from '@/use-cases/modules/moduleOutline';

import { EditModuleButton } from './components/EditModuleButton';
import { ModuleHeader } from './components/ModuleHeader';
import { ModuleToolRows, ModuleToolsButton } from './components/ModuleTools';
import { ModuleWeekList } from './components/ModuleWeekList';

function NoNotesState({ moduleId }: { moduleId: string }): ReactElement {
  const currentWeek = useCurrentWeek();
  const { openNote } = useNoteNavigation();
  return (
    <EmptyState
      icons={[BookOpenIcon, NotebookPenIcon, HighlighterIcon]}
      title="No notes yet"
      message="Each week’s note will be listed here."
      action={
        currentWeek && {
          label: 'Start this week’s note',
          onPress: () => openNote({ moduleId, weekId: currentWeek.id }, { shouldFocus: true }),
        }
      }
    />
  );
}

export function ModuleScreen({ route }: ScreenProps<'Module'>): ReactElement | null {
  const { moduleId } = route.params;
  const { goBack } = useAppNavigation();
  const module = useModules().find(({ id }) => id === moduleId);
  const notes = useDatabaseQuery(moduleOutlineQuery, moduleId);
  const weeks = useWeeks();
  const currentWeek = useCurrentWeek();
  const termIds = useModuleTermIds(moduleId);
  const [isExporting, setIsExporting] = useState(false);

  if (!module) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        <EmptyState
          icons={[BookOpenIcon, TrashIcon, NotebookPenIcon]}
          title="This module has gone"
          message="It was merged, or moved to Recently deleted."
        />
      </ScrollScreen>
    );
  }
  if (!notes) return null;

  const noteWeekIds = notes.map(({ weekId }) => weekId);
  const sections = listModuleSections({ weeks, termIds, noteWeekIds }, currentWeek);
  const hasNotes = notes.length > 0;
  return (
    <ScrollScreen
      compactTitle={module.title}
      topBar={
        <TopBar>
          <EditModuleButton module={module} onDeleted={goBack} />
          {hasNotes && (
            <IconButton
              icon={ShareIcon}
              accessibilityLabel="Export module"
              onPress={() => setIsExporting(true)}
            />
          )}
          <ModuleToolsButton module={module} />
        </TopBar>
      }
    >
      <ModuleHeader module={module} notes={notes} />
      <ModuleToolRows module={module} />
      {sections.map((section) => (
        <ModuleWeekList key={section.termId} module={module} section={section} notes={notes} />
      ))}
      {sections.length === 0 && <NoNotesState moduleId={moduleId} />}
      <ModuleTodosSection moduleId={moduleId} />
      <ModuleExamsSection moduleId={moduleId} />
      {isExporting && (
        <ExportModuleSheet moduleId={moduleId} onClose={() => setIsExporting(false)} />
      )}
    </ScrollScreen>
  );
}
