import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ThisWeekScreen } from './ThisWeekScreen';

export const thisWeekFeature: FeatureDefinition = {
  tabScreens: { ThisWeek: ThisWeekScreen },
};
