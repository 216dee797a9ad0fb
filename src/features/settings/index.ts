import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { SettingsScreen } from './SettingsScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    DeletedItems: undefined;
    FontSettings: undefined;
    Appearance: undefined;
    Subscription: undefined;
  }
}

export const settingsFeature: FeatureDefinition = { tabScreens: { Settings: SettingsScreen } };
