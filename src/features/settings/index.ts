import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: FeatureDefinition = { tabScreens: { Settings: SettingsScreen } };
