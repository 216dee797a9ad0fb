import { moduleNotesQuery } from '@/database/notes';
import { type AdjacentWeeks, findAdjacentWeeks } from '@/domain/module-notes/moduleWeeks';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useModuleTermIds } from '@/hooks/useModuleTermIds';

import type { NoteDetails } from './useNoteDetails';

export function useAdjacentWeeks({ module, week }: NoteDetails): AdjacentWeeks {
  const weeks = useWeeks();
  const termIds = useModuleTermIds(module.id);
  const notes = useDatabaseQuery(moduleNotesQuery, module.id) ?? [];
  return findAdjacentWeeks(
    { weeks, termIds, noteWeekIds: notes.map(({ weekId }) => weekId) },
    week,
  );
}
