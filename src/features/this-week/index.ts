import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ThisWeekScreen } from './ThisWeekScreen';
import { TimetableScreen } from './TimetableScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Timetable: { weekId: string };
  }
}

export const thisWeekFeature: FeatureDefinition = {
  tabScreens: { ThisWeek: ThisWeekScreen },
  browsingScreens: { Timetable: TimetableScreen },
};
