import { useEffect } from 'react';

import { subscribeToDeadlineSources } from '@/database/assessmentCalendars';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { refreshCalendarLinks } from '@/use-cases/calendar-links/refreshCalendarLinks';
import { syncAssessments } from '@/use-cases/exams/syncAssessments';

/** Downloads the platforms' links on each return to the foreground, and syncs when a source changes. */
export function DeadlineSyncHost(): null {
  const context = useAppContext();
  useForegroundEffect(() => {
    refreshCalendarLinks(context, 'deadlines').catch((error: unknown) =>
      context.services.diagnostics.reportError(error),
    );
  });
  useEffect(
    () => subscribeToDeadlineSources(context.database, () => void syncAssessments(context)),
    [context],
  );
  return null;
}
