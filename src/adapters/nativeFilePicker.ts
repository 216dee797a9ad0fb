import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentKind, FilePicker } from '@/services/FilePicker';

import { nativeFileStorage, storePickedFile } from './nativeFileStorage';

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

/** Returns the URI of a temporary copy of the document at `uri`. */
async function copyDocument(uri: string): Promise<string> {
  const path = nativeFileStorage.createTemporaryPath('document');
  await nativeFileStorage.importFile(uri, path);
  return nativeFileStorage.getUri(path);
}

export const nativeFilePicker: FilePicker = {
  async pickDocument(kinds) {
    const isAndroid = Platform.OS === 'android';
    const mimeTypes = kinds.flatMap((kind) => MIME_TYPES[kind]);
    // Android providers often report this type for downloads and attachments of any kind.
    if (isAndroid) mimeTypes.push('application/octet-stream');

    // On Android the library copies on the main thread, which a large backup would block.
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: !isAndroid,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const uri = isAndroid ? await copyDocument(asset.uri) : asset.uri;
    return storePickedFile(uri, asset.name, asset.mimeType);
  },
};
