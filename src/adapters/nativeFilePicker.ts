import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentKind, FilePicker } from '@/services/FilePicker';

import { storePickedFile } from './nativeFileStorage';

const MIME_TYPES: Record<DocumentKind, string[]> = {
  calendar: ['text/calendar', 'application/ics'],
  pdf: ['application/pdf'],
  // A .doc file can be picked so that the app can explain why it is unreadable.
  word: [
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/msword',
  ],
  markdown: ['text/*'],
  backup: ['application/zip', 'application/x-zip-compressed'],
};

export const nativeFilePicker: FilePicker = {
  async pickDocument(kinds) {
    const mimeTypes = kinds.flatMap((kind) => MIME_TYPES[kind]);
    // Android providers often report this type for downloads and attachments of any kind.
    if (Platform.OS === 'android') mimeTypes.push('application/octet-stream');

    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? storePickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },
};
