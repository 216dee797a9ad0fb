import { Mutex } from 'async-mutex';

import { classifyFailures } from '@/domain/backup/BackupError';
import type { ProgressListener } from '@/services/ArchiveService';
import type { DeviceServices } from '@/services/Services';

const mutex = new Mutex();

/** Runs `operation` after every earlier one, since each copies or deletes files that another reads. */
export function runBackupOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  return mutex.runExclusive(() => classifyFailures('interrupted', operation));
}

/** Maps a step's progress onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Never rejects, since the next launch deletes whatever remains. */
export function deleteTemporaryDirectory(services: DeviceServices, path: string): Promise<void> {
  return services.fileStorage.deleteDirectory(path).catch(services.diagnostics.reportError);
}

export async function runInTemporaryDirectory<Result>(
  services: DeviceServices,
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = services.fileStorage.createTemporaryPath('backup');
  try {
    return await operation(directoryPath);
  } finally {
    await deleteTemporaryDirectory(services, directoryPath);
  }
}
