import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';

import { createModuleRange } from '@/domain/flashcards/flashcard';
import type { Module } from '@/domain/modules/module';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { rangeProgressQuery } from '@/use-cases/flashcards/progressQueries';

import { formatProgress } from './KnownProgress';

export function ModuleFlashcardsRow({ module }: { module: Module }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const progress = useDatabaseQuery(rangeProgressQuery, createModuleRange(module.id));
  return (
    <ListRow
      icon={GalleryVerticalEndIcon}
      tone={module.color}
      title="Flashcards"
      subtitle={progress?.totalCount ? formatProgress(progress) : undefined}
      onPress={() => navigateTo('ModuleFlashcards', { moduleId: module.id })}
    />
  );
}
