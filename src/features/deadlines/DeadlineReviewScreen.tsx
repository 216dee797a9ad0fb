import type { ReactElement } from 'react';

import { ReviewLoadingScreen } from '@/components/deadlines/ReviewLoadingScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/ui/navigation/routes';
import { importReviewQuery } from '@/use-cases/exams/compareFeeds';

import { DeadlineReview } from './components/DeadlineReview';

export function DeadlineReviewScreen({ route }: ScreenProps<'DeadlineReview'>): ReactElement {
  const { feeds, isLimitedToOffers } = route.params;
  const review = useDatabaseQuery(importReviewQuery, feeds);
  if (!review) return <ReviewLoadingScreen />;
  const candidates = review.candidates.filter(
    ({ isOffered, course }) => !isLimitedToOffers || isOffered || !course,
  );
  return <DeadlineReview feeds={feeds} candidates={candidates} />;
}
