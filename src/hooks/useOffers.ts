import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { offeredCandidatesQuery } from '@/use-cases/exams/compareFeeds';

import { useAppContext } from './AppContextProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the exams and deadlines that the last sync found and the student has not reviewed. */
export function useOffers(sourceKind: 'timetables' | 'platforms'): {
  feeds: AssessmentFeed[];
  candidates: ImportCandidate[] | undefined;
} {
  const { feeds: allFeeds } = useStore(useAppContext().assessmentSync.store);
  const feeds = useMemo(
    () => allFeeds.filter(({ platform }) => (platform ? 'platforms' : 'timetables') === sourceKind),
    [allFeeds, sourceKind],
  );
  const candidates = useDatabaseQuery(offeredCandidatesQuery, feeds, {
    shouldKeepPreviousData: true,
  });
  return { feeds, candidates };
}
