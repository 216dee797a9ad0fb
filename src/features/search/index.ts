import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { SearchScreen } from './SearchScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Search: undefined;
  }
}

export const searchFeature: FeatureDefinition = {
  browsingScreens: { Search: SearchScreen },
};
