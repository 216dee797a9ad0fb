import type { ReactElement } from 'react';

import { ReviewLoadingScreen } from '@/components/deadlines/ReviewLoadingScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOffers } from '@/hooks/useOffers';
import type { ScreenProps } from '@/ui/navigation/routes';
import { importReviewQuery } from '@/use-cases/exams/compareFeeds';

import { ImportReview } from './components/ImportReview';

export function ImportReviewScreen({ route }: ScreenProps<'ExamImportReview'>): ReactElement {
  const { feed } = route.params;
  const review = useDatabaseQuery(importReviewQuery, [feed]);
  if (!review) return <ReviewLoadingScreen />;
  return (
    <ImportReview
      title="Check your exams"
      description="Tick the ones you’re sitting."
      feeds={[feed]}
      {...review}
    />
  );
}

export function AssessmentOffersScreen(): ReactElement {
  const { feeds, candidates } = useOffers('timetables');
  if (!candidates) return <ReviewLoadingScreen />;
  return (
    <ImportReview
      title="In your timetable"
      description="Anything you untick won’t be offered again."
      feeds={feeds}
      candidates={candidates}
    />
  );
}
