import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { AboutScreen } from './AboutScreen';
import { LibrariesScreen } from './LibrariesScreen';
import { LicenseScreen } from './LicenseScreen';
import { PrivacyScreen } from './PrivacyScreen';
import type { License } from './useLicenses';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Privacy: undefined;
    About: undefined;
    Libraries: undefined;
    License: License;
  }
}

export const privacyFeature: FeatureDefinition = {
  browsingScreens: {
    Privacy: PrivacyScreen,
    About: AboutScreen,
    Libraries: LibrariesScreen,
    License: LicenseScreen,
  },
};
