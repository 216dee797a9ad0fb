import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { DeadlineReviewScreen } from './DeadlineReviewScreen';
import { DeadlineSourcesScreen } from './DeadlineSourcesScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    DeadlineSources: undefined;
    DeadlineReview: { feeds: AssessmentFeed[]; isLimitedToOffers?: boolean };
  }
}

export const deadlinesFeature: FeatureDefinition = {
  browsingScreens: { DeadlineSources: DeadlineSourcesScreen, DeadlineReview: DeadlineReviewScreen },
};
