import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { GradesScreen } from './GradesScreen';
import { YearGradesScreen } from './YearGradesScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Grades: { moduleId: string };
    YearGrades: undefined;
  }
}

export const gradesFeature: FeatureDefinition = {
  browsingScreens: { Grades: GradesScreen, YearGrades: YearGradesScreen },
};
