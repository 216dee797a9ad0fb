import { Mutex } from 'async-mutex';
import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ProgressListener } from '@/domain/progress';
import type { ArchiveService } from '@/services/ArchiveService';

import { prepareDestination, resolveAbsolutePath } from './filePaths';
import { deleteIfPresent } from './nativeFileStorage';

// A progress event on iOS does not name its archive, so operations run one at a time.
const mutex = new Mutex();

function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await operation();
    } finally {
      subscription.remove();
    }
  });
}

export const nativeArchive: ArchiveService = {
  async createArchive(directoryPath, archivePath, onProgress) {
    // Android appends to an existing archive.
    await deleteIfPresent(prepareDestination(archivePath).uri);
    await runWithProgress(
      () => zip(resolveAbsolutePath(directoryPath), resolveAbsolutePath(archivePath), BEST_SPEED),
      onProgress,
    );
  },
  extractArchive: (archivePath, directoryPath, onProgress) =>
    runWithProgress(
      () => unzip(resolveAbsolutePath(archivePath), resolveAbsolutePath(directoryPath)),
      onProgress,
    ),
  getUncompressedSize: (archivePath) => getUncompressedSize(resolveAbsolutePath(archivePath)),
};
