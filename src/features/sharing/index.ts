import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const sharingFeature: FeatureDefinition = {};
