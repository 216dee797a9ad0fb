import type { ReviewList } from '@/domain/setup/timetableOffer';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ChooseCalendarsScreen } from './ChooseCalendarsScreen';
import { SharedCalendarHost } from './SharedCalendarHost';
import { TimetableChangesScreen } from './TimetableChangesScreen';
import { TimetableScreen } from './TimetableScreen';
import { TimetableSettingsScreen } from './TimetableSettingsScreen';
import { TimetableSyncHost } from './TimetableSyncHost';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    TimetableChanges: { list: ReviewList };
    TimetableSettings: undefined;
    ChooseCalendars: undefined;
  }
}

export const timetableFeature: FeatureDefinition = {
  tabScreens: { Timetable: TimetableScreen },
  browsingScreens: {
    TimetableChanges: TimetableChangesScreen,
    TimetableSettings: TimetableSettingsScreen,
    ChooseCalendars: ChooseCalendarsScreen,
  },
  hosts: [TimetableSyncHost, SharedCalendarHost],
};
