import { useMemo } from 'react';

import type { ModuleClass } from '@/domain/modules/moduleClass';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNow } from '@/ui/TimeProvider';
import { upcomingClassesQuery } from '@/use-cases/todos/todoEditorQuery';

/** Returns the classes that have not started, in time order. */
export function useUpcomingClasses(): ModuleClass[] {
  const now = useNow();
  const classes = useDatabaseQuery(upcomingClassesQuery);
  return useMemo(() => classes?.filter(({ startsAt }) => startsAt > now) ?? [], [classes, now]);
}
