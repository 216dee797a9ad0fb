import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ExamScreen } from './ExamScreen';
import { ExamsScreen } from './ExamsScreen';
import { AssessmentSyncHost } from './import/AssessmentSyncHost';
import { ImportSourceScreen } from './import/ImportSourceScreen';
import { AssessmentOffersScreen, ImportReviewScreen } from './import/ReviewScreens';

export { ModuleExamsSection, UpcomingExamsSection } from './ExamSections';
export { MoveNotices, OfferBanner } from './import/AssessmentBanners';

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
  Host: AssessmentSyncHost,
};
