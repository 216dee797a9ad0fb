import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getSharedPayloads,
  shareAsync,
  type SharePayload,
} from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { ListenerSet } from '@/services/ListenerSet';
import type { SharedPayload, ShareService } from '@/services/ShareService';

import { resolveUri } from './filePaths';
import { isFileUrl, isShareUrl, subscribeToIncomingUrls, takePendingUrl } from './incomingUrls';
import { nativeFileStorage } from './nativeFileStorage';

function createFilePayload(uri: string, mimeType: string | null): SharedPayload {
  const file = new File(uri);
  // `name` is the end of the URI, which many Android providers make an id.
  const isUnnamedPdf = mimeType === 'application/pdf' && !file.name.toLowerCase().endsWith('.pdf');
  const fileName = isUnnamedPdf ? 'Shared document.pdf' : file.name;
  return { kind: 'file', uri, fileName, mimeType, byteCount: file.size || null };
}

function convertPayload({
  shareType,
  value,
  mimeType = 'text/plain',
}: SharePayload): SharedPayload {
  // Android also labels text without a scheme, such as "example.com", as a URL.
  if (shareType === 'url') {
    return value.includes('://') ? { kind: 'url', url: value } : { kind: 'text', text: value };
  }
  // Android labels a text file, such as Markdown, as text, with its URI as the value.
  if (shareType === 'text' && !value.startsWith('content://')) return { kind: 'text', text: value };
  return createFilePayload(value, mimeType);
}

/** iOS copies an opened file into the app's Inbox. On Android, `uri` is the original. */
async function deleteInboxCopy(uri: string): Promise<void> {
  if (Platform.OS !== 'ios' || !uri.includes('/Documents/Inbox/')) return;
  // `uri` starts with /private, so `deleteAsync` would reject it as outside the app's directories.
  await nativeFileStorage.deleteFile(`Inbox/${new File(uri).name}`);
}

export function createNativeShare(): ShareService {
  const listeners = new ListenerSet();
  /** Files from "Open with", which is registered only for Markdown and plain text. */
  const openedFileUris: string[] = [];
  /** Clears what the latest `getSharedPayloads` returned, and nothing that has arrived since. */
  let clearReadPayloads: (() => Promise<void>) | undefined;

  function addOpenedFile(url: string | null): void {
    if (url && isFileUrl(url) && !openedFileUris.includes(url)) openedFileUris.push(url);
  }

  subscribeToIncomingUrls(isShareUrl, (url) => {
    addOpenedFile(url);
    listeners.emit();
  });

  return {
    async getSharedPayloads() {
      addOpenedFile(takePendingUrl(isShareUrl));
      const payloads = getSharedPayloads();
      const openedFileCount = openedFileUris.length;
      clearReadPayloads = async () => {
        clearReadPayloads = undefined;
        const isOverwritten = JSON.stringify(getSharedPayloads()) !== JSON.stringify(payloads);
        if (payloads.length > 0 && !isOverwritten) clearSharedPayloads();
        for (const uri of openedFileUris.splice(0, openedFileCount)) await deleteInboxCopy(uri);
      };
      return [
        ...payloads.map(convertPayload),
        ...openedFileUris.map((uri) => createFilePayload(uri, 'text/markdown')),
      ];
    },
    async clearSharedPayloads() {
      await clearReadPayloads?.();
    },
    subscribeToShares: (listener) => listeners.subscribe(listener),
    sendFile: (path, mimeType) => shareAsync(resolveUri(path), { mimeType }),
    async sendText(text) {
      // Android ignores the `url` field, so a link is sent as the message.
      await Share.share({ message: text });
    },
  };
}
