import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { NoteLinkHost } from './NoteLinkHost';
import { ReceivedNoteScreen } from './ReceivedNoteScreen';
import { ShareIntakeHost } from './ShareIntakeHost';

export { ExportModuleSheet } from './components/ExportModuleSheet';
export { PendingSharesBanner } from './components/PendingSharesBanner';
export { ShareNoteSheet } from './components/ShareNoteSheet';
export { ShareChooserProvider } from './hooks/usePendingShares';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    ReceivedNote: { url: string };
  }
}

export const sharingFeature: FeatureDefinition = {
  rootScreens: { ReceivedNote: ReceivedNoteScreen },
  hosts: [ShareIntakeHost, NoteLinkHost],
};
