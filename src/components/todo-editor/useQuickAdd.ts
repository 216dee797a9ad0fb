import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { EMPTY_QUICK_ADD_RESULT, type QuickAddResult } from '@/domain/quick-add/quickAddResult';
import type { TodoDraft } from '@/domain/quick-add/todoDraft';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useServices } from '@/services/ServicesContext';
import { useNow } from '@/ui/TimeProvider';

import { useUpcomingClasses } from './useUpcomingClasses';

/** Parses `text`. The parser loads on first use, so that chrono-node adds nothing to launch time. */
export function useQuickAdd(
  { text, moduleId: chosenModuleId }: TodoDraft,
  defaultModuleId?: string | null,
): QuickAddResult {
  const locale = useServices().deviceSettings.getLocale();
  const now = useNow();
  const modules = useModules();
  const weeks = useWeeks();
  const upcomingClasses = useUpcomingClasses();
  const { data: parser } = useQuery({
    queryKey: ['quickAddParser'],
    queryFn: () => import('@/domain/quick-add/parseQuickAdd'),
    structuralSharing: false,
    throwOnError: true,
  });

  return useMemo(
    () =>
      parser?.parseQuickAdd(text, {
        now,
        locale,
        modules,
        weeks,
        upcomingClasses,
        chosenModuleId,
        defaultModuleId,
      }) ?? EMPTY_QUICK_ADD_RESULT,
    [parser, text, now, locale, modules, weeks, upcomingClasses, chosenModuleId, defaultModuleId],
  );
}
