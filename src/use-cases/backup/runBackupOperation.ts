import { Mutex } from 'async-mutex';

import type { DeviceServices } from '@/services/Services';

import { classifyFailures } from './classifyFailures';

const mutex = new Mutex();

/** Runs `operation` after every earlier one, since each copies or deletes files that another reads. */
export function runBackupOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  return mutex.runExclusive(() => classifyFailures('interrupted', operation));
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
