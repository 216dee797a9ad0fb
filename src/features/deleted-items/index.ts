import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { DeletedItemsScreen } from './DeletedItemsScreen';
import { PurgeHost } from './PurgeHost';

export { useDeletedItems } from './useDeletedItems';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    DeletedItems: undefined;
  }
}

export const deletedItemsFeature: FeatureDefinition = {
  browsingScreens: { DeletedItems: DeletedItemsScreen },
  Host: PurgeHost,
};
