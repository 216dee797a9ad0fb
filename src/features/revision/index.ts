import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export { NextRevision } from './NextRevision';
export { RevisionBanner } from './RevisionBanner';
export { RevisionTopicsSection } from './RevisionTopicsSection';

export const revisionFeature: FeatureDefinition = {};
