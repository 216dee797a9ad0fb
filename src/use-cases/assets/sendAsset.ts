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

/** Opens the system share sheet, from which the student can view, save or send the asset. */
export async function sendAsset(context: AppContext, assetId: string): Promise<void> {
  const { fileStorage, share } = context.services;
  const asset = await findAssetWithFile(context, assetId);
  if (!asset) {
    throw new UserFacingError(`assetId ${assetId} has no file`, {
      userMessage: 'This file isn’t on this device. Restore a backup that has it, or add it again.',
    });
  }
  // The receiving app shows the file's name, so it gets a copy under the original one.
  const extension = EXTENSION_PATTERN.exec(asset.path)?.[1] ?? '';
  const baseName = sanitizeFileName(asset.fileName.replace(EXTENSION_PATTERN, ''));
  const path = fileStorage.createTemporaryPath(`${baseName}.${extension}`);
  await fileStorage.copyFile(asset.path, path);
  await share.sendFile(path, MIME_TYPES[extension] ?? 'application/octet-stream');
}
