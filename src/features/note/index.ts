import type { RenderedNoteHeader } from '@/domain/document/html/renderNoteHtml';
import type { NoteTypography } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { HistoryScreen } from './HistoryScreen';
import { ImageRecoveryHost } from './ImageRecoveryHost';
import { ImageScreen } from './ImageScreen';
import { NoteVersionScreen } from './NoteVersionScreen';
import { VersionCompressionHost } from './VersionCompressionHost';

export { NotePane } from './NotePane';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    History: NoteKey;
    NoteVersion: {
      versionId: number;
      isCurrent: boolean;
      header?: RenderedNoteHeader;
      typography?: NoteTypography;
    };
    Image: { assetId: string };
  }
}

export const noteFeature: FeatureDefinition = {
  rootScreens: { History: HistoryScreen, NoteVersion: NoteVersionScreen, Image: ImageScreen },
  hosts: [ImageRecoveryHost, VersionCompressionHost],
};
