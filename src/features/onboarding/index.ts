import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ManualSetupScreen } from './ManualSetupScreen';
import { SetupCalendarsScreen } from './SetupCalendarsScreen';
import { SetupReviewScreen, type SetupSource } from './SetupReviewScreen';

export { WelcomeScreen } from './WelcomeScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    SetupCalendars: undefined;
    SetupReview: SetupSource;
    ManualSetup: undefined;
  }
}

export const onboardingFeature: FeatureDefinition = {
  rootScreens: {
    SetupCalendars: SetupCalendarsScreen,
    SetupReview: SetupReviewScreen,
    ManualSetup: ManualSetupScreen,
  },
};
