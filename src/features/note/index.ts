import type { NoteHeader } from '@/domain/document/html/renderNoteHtml';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { HistoryScreen } from './HistoryScreen';
import { NoteVersionScreen } from './NoteVersionScreen';
import { PictureRecoveryHost } from './PictureRecoveryHost';
import { PictureScreen } from './PictureScreen';

export { NotePane } from './NotePane';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    History: NoteKey;
    NoteVersion: { versionId: number; isCurrent: boolean; header?: NoteHeader };
    Picture: { assetId: string };
  }
}

export const noteFeature: FeatureDefinition = {
  rootScreens: { History: HistoryScreen, NoteVersion: NoteVersionScreen, Picture: PictureScreen },
  hosts: [PictureRecoveryHost],
};
