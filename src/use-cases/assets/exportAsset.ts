import type { Asset } from '@/domain/notes/asset';
import { sanitizeFileName } from '@/domain/text/fileText';

import type { AppContext } from '../AppContext';
import { getAssetWithFile } from './loadImageSource';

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
export function createExportPath({ services }: AppContext, asset: Asset): string {
  const baseName = sanitizeFileName(asset.fileName.replace(EXTENSION_PATTERN, ''));
  return services.fileStorage.createTemporaryPath(`${baseName}.${getExtension(asset.path)}`);
}

async function createNamedCopy(context: AppContext, assetId: string): Promise<string> {
  const { fileStorage } = context.services;
  const asset = await getAssetWithFile(context, assetId);
  const path = createExportPath(context, asset);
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
