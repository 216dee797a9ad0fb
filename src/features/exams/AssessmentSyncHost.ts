import { useEffect } from 'react';

import { importedAssessmentsQuery } from '@/database/importedAssessments';
import { useAppContext } from '@/hooks/AppContextProvider';
import { syncAssessments } from '@/use-cases/exams/syncAssessments';

/** Syncs exams and deadlines after each timetable sync and each import of a timetable file. */
export function AssessmentSyncHost(): null {
  const context = useAppContext();
  useEffect(
    () =>
      context.timetableSync.store.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing) void syncAssessments(context);
      }),
    [context],
  );
  useEffect(
    () =>
      context.database.subscribeToTables(
        importedAssessmentsQuery.tables,
        () => void syncAssessments(context),
      ),
    [context],
  );
  return null;
}
