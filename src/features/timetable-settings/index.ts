import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ChooseCalendarsScreen } from './ChooseCalendarsScreen';
import { ModulesAndTermsScreen } from './ModulesAndTermsScreen';
import { TimetableSettingsScreen } from './TimetableSettingsScreen';
import { TimetableSyncHost } from './TimetableSyncHost';

export { CalendarPicker } from './CalendarPicker';
export { EditModuleButton } from './EditModuleButton';
export { DraftModuleCaption } from './editors/DraftModuleCaption';
export { ModuleSheet } from './editors/ModuleSheet';
export { TermDatesFields } from './editors/TermDatesFields';
export { TermSheet } from './editors/TermSheet';
export { TermsSection } from './editors/TermsSection';
export { UniversityCard } from './editors/UniversityCard';
export { WeekNumberSheet } from './editors/WeekNumberSheet';
export { WeeksSection } from './editors/WeeksSection';
export { SyncProblemBanner } from './SyncProblemBanner';
export { useTimetableSyncStatus } from './useTimetableSyncStatus';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    TimetableSettings: undefined;
    ChooseCalendars: undefined;
    ModulesAndTerms: { action?: 'addTerm' | 'addModule' } | undefined;
  }
}

export const timetableSettingsFeature: FeatureDefinition = {
  browsingScreens: {
    TimetableSettings: TimetableSettingsScreen,
    ChooseCalendars: ChooseCalendarsScreen,
    ModulesAndTerms: ModulesAndTermsScreen,
  },
  Host: TimetableSyncHost,
};
