import { readFileSync } from 'node:fs';

import type { EditorHeader, OpenDocumentMessage } from '@/domain/bridge/appMessage';
import type { EditorResource } from '@/domain/bridge/editorResource';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { type FontFile, getDefaultAppearance } from '@/theme/noteAppearance';

export const HEADER: EditorHeader = {
  moduleCode: 'ECON201',
  moduleTitle: 'Microeconomics',
  moduleColor: 'blue',
  weekLabel: 'Spring, Week 4',
  hasPreviousWeek: true,
  hasNextWeek: true,
  statusLabel: 'Saved',
  isStatusError: false,
};

export function buildOpenMessage(body: NoteDocument): OpenDocumentMessage {
  return {
    type: 'open',
    document: body,
    appearance: getDefaultAppearance('light'),
    header: HEADER,
    shouldFocus: false,
    classDivider: null,
    findText: '',
    findOffset: 0,
    headingText: '',
    isSelfTestEnabled: false,
  };
}

function readInterFile(weight: number, styleName: string): FontFile {
  const path = `node_modules/@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`;
  return { fontId: 'inter', weight, isItalic: false, base64: readFileSync(path, 'base64') };
}

export function readInterResource(): EditorResource {
  const files = [readInterFile(400, '400Regular'), readInterFile(700, '700Bold')];
  return { type: 'font', fontId: 'inter', files };
}
