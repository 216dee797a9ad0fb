import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const appearanceFeature: FeatureDefinition = {};
