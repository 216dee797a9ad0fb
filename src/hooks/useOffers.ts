import { useStore } from 'zustand';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { offeredCandidatesQuery } from '@/use-cases/exams/assessmentTargets';

import { useAppContext } from './AppContextProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the exams and deadlines that the last sync found and the student has not reviewed. */
export function useOffers(): {
  feeds: AssessmentFeed[];
  candidates: ImportCandidate[] | undefined;
} {
  const { feeds } = useStore(useAppContext().assessmentSync.store);
  const candidates = useDatabaseQuery(offeredCandidatesQuery, feeds, {
    shouldKeepPreviousData: true,
  });
  return { feeds, candidates };
}
