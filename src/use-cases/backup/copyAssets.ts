import type { ProgressListener } from '@/services/ArchiveService';
import type { FileStorage } from '@/services/FileStorage';

interface FileCopy {
  sourcePath: string;
  destinationPath: string;
}

/**
 * Copies asset files. An asset's content never changes, so a destination of the same size is kept.
 * A missing source is skipped, because a cloud backup can leave files out.
 */
async function copyAssetFiles(
  fileStorage: FileStorage,
  copies: FileCopy[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, { sourcePath, destinationPath }] of copies.entries()) {
    const byteCount = await fileStorage.getFileSize(sourcePath);
    if (byteCount !== null && byteCount !== (await fileStorage.getFileSize(destinationPath))) {
      await fileStorage.copyFile(sourcePath, destinationPath);
    }
    onProgress?.((index + 1) / copies.length);
  }
  if (copies.length === 0) onProgress?.(1);
}

interface AssetTransfer {
  /** The unpacked backup. */
  directoryPath: string;
  assetPaths: string[];
  onProgress?: ProgressListener;
}

export function copyAssetsToBackup(
  fileStorage: FileStorage,
  transfer: AssetTransfer,
): Promise<void> {
  const copies = transfer.assetPaths.map((path) => ({
    sourcePath: path,
    destinationPath: `${transfer.directoryPath}/${path}`,
  }));
  return copyAssetFiles(fileStorage, copies, transfer.onProgress);
}

export function copyAssetsFromBackup(
  fileStorage: FileStorage,
  transfer: AssetTransfer,
): Promise<void> {
  const copies = transfer.assetPaths.map((path) => ({
    sourcePath: `${transfer.directoryPath}/${path}`,
    destinationPath: path,
  }));
  return copyAssetFiles(fileStorage, copies, transfer.onProgress);
}
