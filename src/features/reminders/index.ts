import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { RemindersHost } from './RemindersHost';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    ReminderSettings: undefined;
  }
}

export const remindersFeature: FeatureDefinition = {
  browsingScreens: { ReminderSettings: ReminderSettingsScreen },
  Host: RemindersHost,
};
