import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { SettingsScreen } from './SettingsScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    DeletedItems: undefined;
  }
}

export const settingsFeature: FeatureDefinition = { tabScreens: { Settings: SettingsScreen } };
