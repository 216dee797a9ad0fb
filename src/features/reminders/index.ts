import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const remindersFeature: FeatureDefinition = {};
