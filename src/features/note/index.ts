import { PictureRecoveryHost, PictureScreen } from '@/features/pictures';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export { NotePane } from './NotePane';

export const noteFeature: FeatureDefinition = {
  rootScreens: { Picture: PictureScreen },
  Host: PictureRecoveryHost,
};
