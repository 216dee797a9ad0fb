import type { EditorResourceRequest } from '@/domain/bridge/editorResource';
import type { PreviewPageMessage } from '@/domain/bridge/previewMessages';
import { getMarkFontIds } from '@/domain/document/documentContent';
import { getRequiredLibraries } from '@/domain/document/libraries';
import type { NoteDocument } from '@/domain/document/noteDocument';

import { getNoteWidth } from '../renderer/renderEmbed';

declare const ReactNativeWebView: { postMessage(message: string): void };

const sentRequests = new Set<string>();

export function postMessage(message: PreviewPageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Sends each distinct request once. */
export function requestResource(request: EditorResourceRequest): void {
  const key = JSON.stringify(request);
  if (sentRequests.has(key)) return;
  sentRequests.add(key);
  postMessage({ type: 'resourceRequested', request });
}

export function requestFontsAndLibraries(body: NoteDocument): void {
  for (const fontId of getMarkFontIds(body)) requestResource({ type: 'font', fontId });
  for (const name of getRequiredLibraries(body)) requestResource({ type: 'library', name });
}

export function requestImage(assetId: string): void {
  const maxWidth = Math.ceil(getNoteWidth() * devicePixelRatio);
  postMessage({ type: 'resourceRequested', request: { type: 'image', assetId, maxWidth } });
}
