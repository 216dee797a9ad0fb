import type { NoteHeader } from '@/domain/document/html/renderNoteHtml';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { HistoryScreen } from './HistoryScreen';
import { NoteVersionScreen } from './NoteVersionScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    History: NoteKey;
    NoteVersion: { versionId: number; isCurrent: boolean; header?: NoteHeader };
  }
}

export const historyFeature: FeatureDefinition = {
  rootScreens: { History: HistoryScreen, NoteVersion: NoteVersionScreen },
};
