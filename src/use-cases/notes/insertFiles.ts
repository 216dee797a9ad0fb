import { base64 } from 'rfc4648';

import type { ImagePastedMessage } from '@/domain/bridge/pageMessage';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { createAssetNode } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { ImagePickerResult, ImageSource } from '@/services/ImagePicker';

import type { AppContext } from '../AppContext';
import { appendToNote } from './applyNoteEdit';
import { readMarkdownFile } from './readMarkdownFile';
import { importImage, importPdf } from '../assets/importAsset';
import { pickAndImportImages } from '../assets/pickImages';
import type { EditorInstance } from '../note-sessions/EditorInstance';
import { type AnnotatedPage, importPageImage } from '../pdf/importPageImage';

/** The note and editor instance at the time the student asked to insert. */
export interface InsertionTarget {
  noteKey: NoteKey;
  editor: EditorInstance | null;
}

// The system often ends the WebView's process while the camera is open, and the caret goes with it.
async function insertNodes(
  context: AppContext,
  { noteKey, editor }: InsertionTarget,
  nodes: DocumentNode[],
  placeholder?: string,
): Promise<void> {
  const isPageResponsive = await editor?.flush();
  if (editor && isPageResponsive) editor.sendCommand({ type: 'insertNodes', nodes, placeholder });
  else await appendToNote(context, noteKey, nodes);
}

/** Inserts every image that can be imported, then rejects with the first failure, if any. */
export function insertImages(
  context: AppContext,
  target: InsertionTarget,
  source: ImageSource,
): Promise<ImagePickerResult['status']> {
  return pickAndImportImages(context, source, { noteKey: target.noteKey, side: 'text' }, (asset) =>
    insertNodes(context, target, [createAssetNode(asset)]),
  );
}

export async function insertPastedImage(
  context: AppContext,
  target: InsertionTarget,
  image: ImagePastedMessage,
): Promise<void> {
  const { fileStorage } = context.services;
  const fileName = image.mimeType === 'image/png' ? 'Pasted picture.png' : 'Pasted picture.jpg';
  const path = fileStorage.createTemporaryPath(fileName);
  const bytes = base64.parse(image.base64);
  await fileStorage.writeFile(path, bytes);
  const asset = await importImage(context, { path, fileName, byteCount: bytes.length });
  await insertNodes(context, target, [createAssetNode(asset)], image.placeholder);
}

export async function insertPdf(context: AppContext, target: InsertionTarget): Promise<void> {
  const file = await context.services.filePicker.pickDocument(['pdf']);
  if (file) await insertNodes(context, target, [createAssetNode(await importPdf(context, file))]);
}

export async function insertPdfPage(
  context: AppContext,
  target: InsertionTarget,
  page: AnnotatedPage,
): Promise<void> {
  await insertNodes(context, target, [createAssetNode(await importPageImage(context, page))]);
}

export async function insertMarkdownFile(
  context: AppContext,
  target: InsertionTarget,
): Promise<void> {
  const file = await context.services.filePicker.pickDocument(['markdown']);
  if (file) await insertNodes(context, target, await readMarkdownFile(context, file));
}
