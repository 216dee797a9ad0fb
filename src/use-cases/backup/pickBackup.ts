import { classifyFailures } from '@/domain/backup/BackupError';
import type { ProgressListener } from '@/domain/progress';

import type { AppContext } from '../AppContext';
import { stageBackup, type StagedBackup } from './stageBackup';

/** Asks for a file and stages it. Resolves to `null` on cancellation. */
export async function pickBackup(
  { services }: AppContext,
  onProgress: ProgressListener,
): Promise<StagedBackup | null> {
  const file = await classifyFailures('interrupted', () =>
    services.filePicker.pickDocument(['backup']),
  );
  if (!file) return null;
  try {
    return await stageBackup(services, file.path, onProgress);
  } finally {
    // The restore needs the space that the picker's copy occupies.
    await services.fileStorage.deleteFile(file.path);
  }
}
