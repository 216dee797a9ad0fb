import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const timetableSettingsFeature: FeatureDefinition = {};
