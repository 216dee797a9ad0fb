import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { DeletedItemsScreen } from './DeletedItemsScreen';
import { FontSettingsScreen } from './FontSettingsScreen';
import type { License } from './hooks/useLicenses';
import { LibrariesScreen } from './LibrariesScreen';
import { LicenseScreen } from './LicenseScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { PurgeHost } from './PurgeHost';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Appearance: undefined;
    DeletedItems: undefined;
    FontSettings: undefined;
    Privacy: undefined;
    About: undefined;
    Libraries: undefined;
    License: License;
    ReminderSettings: undefined;
  }
}

export const settingsFeature: FeatureDefinition = {
  tabScreens: { Settings: SettingsScreen },
  browsingScreens: {
    Appearance: AppearanceScreen,
    DeletedItems: DeletedItemsScreen,
    FontSettings: FontSettingsScreen,
    Privacy: PrivacyScreen,
    About: AboutScreen,
    Libraries: LibrariesScreen,
    License: LicenseScreen,
    ReminderSettings: ReminderSettingsScreen,
  },
  hosts: [PurgeHost],
};
