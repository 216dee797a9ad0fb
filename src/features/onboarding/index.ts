import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const onboardingFeature: FeatureDefinition = {};
export const WelcomeScreen = (): null => null;
