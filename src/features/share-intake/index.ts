import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ShareIntakeHost } from './ShareIntakeHost';

export { PendingSharesBanner } from './PendingSharesBanner';

export const shareIntakeFeature: FeatureDefinition = { Host: ShareIntakeHost };
