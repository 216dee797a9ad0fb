import { sanitizeFileName } from '@/domain/text/fileText';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { findAssetWithFile } from './loadImageSource';

const MIME_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
};

/** ".pdf" in "Week 4.pdf" */
const EXTENSION_PATTERN = /\.(\w+)$/;

function getExtension(path: string): string {
  return EXTENSION_PATTERN.exec(path)?.[1] ?? '';
}

/** Another app shows the file's name, so it gets a temporary copy under the original one. */
async function createNamedCopy(context: AppContext, assetId: string): Promise<string> {
  const { fileStorage } = context.services;
  const asset = await findAssetWithFile(context, assetId);
  if (!asset) {
    throw new UserFacingError(`assetId ${assetId} has no file`, {
      userMessage: 'This file isn’t on this device. Restore a backup that has it, or add it again.',
    });
  }
  const baseName = sanitizeFileName(asset.fileName.replace(EXTENSION_PATTERN, ''));
  const path = fileStorage.createTemporaryPath(`${baseName}.${getExtension(asset.path)}`);
  await fileStorage.copyFile(asset.path, path);
  return path;
}

/** Opens the system share sheet, from which the student can save or send the asset. */
export async function sendAsset(context: AppContext, assetId: string): Promise<void> {
  const path = await createNamedCopy(context, assetId);
  const mimeType = MIME_TYPES[getExtension(path)] ?? 'application/octet-stream';
  await context.services.share.sendFile(path, mimeType);
}

/** Opens the system's PDF viewer, or the share sheet on a device that has none. */
export async function openPdf(context: AppContext, assetId: string): Promise<void> {
  const isShown = await context.services.pdfViewer.showPdf(await createNamedCopy(context, assetId));
  if (!isShown) await sendAsset(context, assetId);
}
