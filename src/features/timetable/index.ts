import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ChooseCalendarsScreen } from './ChooseCalendarsScreen';
import { TimetableScreen } from './TimetableScreen';
import { TimetableSettingsScreen } from './TimetableSettingsScreen';
import { TimetableSyncHost } from './TimetableSyncHost';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Timetable: { weekId: string };
    TimetableSettings: undefined;
    ChooseCalendars: undefined;
  }
}

export const timetableFeature: FeatureDefinition = {
  browsingScreens: {
    Timetable: TimetableScreen,
    TimetableSettings: TimetableSettingsScreen,
    ChooseCalendars: ChooseCalendarsScreen,
  },
  hosts: [TimetableSyncHost],
};
