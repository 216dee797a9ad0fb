import { Mutex } from 'async-mutex';
import {
  BEST_SPEED,
  cancel,
  getUncompressedSize,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, ArchiveService } from '@/services/ArchiveService';

import { prepareDestination, resolveAbsolutePath } from './filePaths';
import { deleteIfPresent } from './nativeFileStorage';

// A progress event on iOS does not name its archive, so operations run one at a time.
const mutex = new Mutex();

function cancelOperation(): void {
  void cancel();
}

function runArchiveOperation(
  operation: () => Promise<unknown>,
  { signal, onProgress }: ArchiveOptions = {},
): Promise<void> {
  return mutex.runExclusive(async () => {
    if (signal?.aborted) throw new Error('signal was aborted');
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    // The library's `signal` option rejects while the native side is still writing files.
    signal?.addEventListener('abort', cancelOperation);
    try {
      await operation();
    } finally {
      signal?.removeEventListener('abort', cancelOperation);
      subscription.remove();
    }
  });
}

export const nativeArchive: ArchiveService = {
  async createArchive(directoryPath, archivePath, options) {
    // Android appends to an existing archive.
    await deleteIfPresent(prepareDestination(archivePath).uri);
    await runArchiveOperation(
      () => zip(resolveAbsolutePath(directoryPath), resolveAbsolutePath(archivePath), BEST_SPEED),
      options,
    );
  },
  extractArchive: (archivePath, directoryPath, options) =>
    runArchiveOperation(
      () => unzip(resolveAbsolutePath(archivePath), resolveAbsolutePath(directoryPath)),
      options,
    ),
  getUncompressedSize: (archivePath) => getUncompressedSize(resolveAbsolutePath(archivePath)),
};
