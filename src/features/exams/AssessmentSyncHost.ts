import { useEffect } from 'react';

import { subscribeToAssessmentSources } from '@/database/assessmentCalendars';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { refreshCalendarLinks } from '@/use-cases/calendar-links/refreshCalendarLinks';
import { syncAssessments } from '@/use-cases/exams/syncAssessments';

/** Downloads the platforms' links on each foreground. Syncs after a timetable sync or a source change. */
export function AssessmentSyncHost(): null {
  const context = useAppContext();
  useForegroundEffect(() => {
    refreshCalendarLinks(context, 'deadlines').catch(context.services.diagnostics.reportError);
  });
  useEffect(
    () =>
      context.timetableSync.store.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing) void syncAssessments(context);
      }),
    [context],
  );
  useEffect(
    () => subscribeToAssessmentSources(context.database, () => void syncAssessments(context)),
    [context],
  );
  return null;
}
