import type { ReactElement } from 'react';

import { ASSESSMENT_TABLES } from '@/database/assessmentRecords';
import { listImportCandidates } from '@/domain/exams/importCandidates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOffers } from '@/hooks/useOffers';
import type { ScreenProps } from '@/ui/navigation/routes';
import { loadImportState } from '@/use-cases/exams/assessmentTargets';

import { ImportReview } from './components/ImportReview';

export function ImportReviewScreen({
  route,
}: ScreenProps<'ExamImportReview'>): ReactElement | null {
  const { feed } = route.params;
  const candidates = useDatabaseQuery({
    key: ['importCandidates', feed],
    tables: ASSESSMENT_TABLES,
    read: async ({ database, services }) =>
      listImportCandidates(feed, await loadImportState(database, services.clock.getCurrentTime())),
  });
  if (!candidates) return null;
  return (
    <ImportReview
      title="Check your exams"
      description="Tick the ones you’re sitting."
      feeds={[feed]}
      candidates={candidates}
    />
  );
}

export function AssessmentOffersScreen(): ReactElement | null {
  const { feeds, candidates } = useOffers();
  if (!candidates) return null;
  return (
    <ImportReview
      title="In your timetable"
      description="Anything you untick won’t be offered again."
      feeds={feeds}
      candidates={candidates}
    />
  );
}
