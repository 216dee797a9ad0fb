import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import PercentIcon from 'lucide-react-native/icons/percent';
import { type ReactElement, useState } from 'react';

import { useGradeScale } from '@/components/grades/useGradeScale';
import { createModuleRange } from '@/domain/flashcards/flashcard';
import { formatProgress } from '@/domain/flashcards/progress';
import { formatAverage } from '@/domain/grades/formatGrades';
import type { Module } from '@/domain/modules/module';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { rangeProgressQuery } from '@/use-cases/flashcards/progressQueries';
import { moduleGradesQuery } from '@/use-cases/grades/gradeQueries';

function useToolItems(moduleId: string): Record<'flashcards' | 'grades', MenuItem> {
  const { navigateTo } = useAppNavigation();
  return {
    flashcards: {
      title: 'Flashcards',
      icon: GalleryVerticalEndIcon,
      onPress: () => navigateTo('ModuleFlashcards', { moduleId }),
    },
    grades: {
      title: 'Marks',
      icon: PercentIcon,
      onPress: () => navigateTo('Grades', { moduleId }),
    },
  };
}

/** Offers every tool, whether or not the module uses it. */
export function ModuleToolsButton({ module }: { module: Module }): ReactElement {
  const items = Object.values(useToolItems(module.id));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel="Module options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={module.title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A row for each tool that the module uses. */
export function ModuleToolRows({ module }: { module: Module }): ReactElement | null {
  const items = useToolItems(module.id);
  const scale = useGradeScale();
  const progress = useDatabaseQuery(rangeProgressQuery, createModuleRange(module.id));
  const grades = useDatabaseQuery(moduleGradesQuery, module.id);
  if (!progress || !grades) return null;

  const hasFlashcards = progress.totalCount > 0;
  const hasGradeItems = grades.items.length > 0;
  if (!hasFlashcards && !hasGradeItems) return null;

  const { average } = grades.result;
  return (
    <ListGroup>
      {hasFlashcards && (
        <ListRow {...items.flashcards} tone={module.color} subtitle={formatProgress(progress)} />
      )}
      {hasGradeItems && (
        <ListRow
          {...items.grades}
          tone={module.color}
          value={average === null ? undefined : formatAverage(average, scale)}
        />
      )}
    </ListGroup>
  );
}
