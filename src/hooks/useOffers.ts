import { useStore } from 'zustand';

import { ASSESSMENT_TABLES } from '@/database/assessmentRecords';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import { type ImportCandidate, listOfferedCandidates } from '@/domain/exams/importCandidates';
import { loadImportState } from '@/use-cases/exams/assessmentTargets';
import { getAssessmentSync } from '@/use-cases/exams/syncAssessments';

import { useAppContext } from './AppContextProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the exams and deadlines that the last sync found and the student has not reviewed. */
export function useOffers(): {
  feeds: AssessmentFeed[];
  candidates: ImportCandidate[] | undefined;
} {
  const { feeds, syncCount } = useStore(getAssessmentSync(useAppContext()).store);
  const candidates = useDatabaseQuery({
    key: ['assessmentOffers', syncCount],
    tables: ASSESSMENT_TABLES,
    read: async ({ database, services }) => {
      if (feeds.length === 0) return [];
      return listOfferedCandidates(
        feeds,
        await loadImportState(database, services.clock.getCurrentTime()),
      );
    },
    shouldKeepPreviousData: true,
  });
  return { feeds, candidates };
}
