import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { NoteLinkHost } from './NoteLinkHost';
import { ReceivedNoteScreen } from './ReceivedNoteScreen';

export { ExportModuleSheet } from './ExportModuleSheet';
export { ShareNoteSheet } from './ShareNoteSheet';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    ReceivedNote: { url: string };
  }
}

export const sharingFeature: FeatureDefinition = {
  rootScreens: { ReceivedNote: ReceivedNoteScreen },
  Host: NoteLinkHost,
};
