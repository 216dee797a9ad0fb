import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { AssessmentSyncHost } from './AssessmentSyncHost';
import { ExamScreen } from './ExamScreen';
import { ExamsScreen } from './ExamsScreen';
import { ImportSourceScreen } from './ImportSourceScreen';
import { ImportReviewScreen, AssessmentOffersScreen } from './ReviewScreens';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Exam: { examId: string };
    ExamImport: undefined;
    ExamImportReview: { feed: AssessmentFeed };
    AssessmentOffers: undefined;
  }
}

export const examsFeature: FeatureDefinition = {
  tabScreens: { Exams: ExamsScreen },
  browsingScreens: {
    Exam: ExamScreen,
    ExamImport: ImportSourceScreen,
    ExamImportReview: ImportReviewScreen,
    AssessmentOffers: AssessmentOffersScreen,
  },
  hosts: [AssessmentSyncHost],
};
