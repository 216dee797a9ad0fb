import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { AppearanceScreen } from './AppearanceScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Appearance: undefined;
  }
}

export const appearanceFeature: FeatureDefinition = {
  browsingScreens: { Appearance: AppearanceScreen },
};
