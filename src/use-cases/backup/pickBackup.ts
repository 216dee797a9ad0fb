import type { AppContext } from '../AppContext';
import { classifyFailures } from './classifyFailures';
import { stageBackup, type StagedBackup } from './stageBackup';
import type { TaskOptions } from '../runInTimeSlices';

/** Asks for a file and stages it. Resolves to `null` on cancellation. */
export async function pickBackup(
  { services }: AppContext,
  task: TaskOptions = {},
): Promise<StagedBackup | null> {
  const file = await classifyFailures('interrupted', () =>
    services.filePicker.pickDocument(['backup']),
  );
  if (!file) return null;
  try {
    return await stageBackup(services, file.path, task);
  } finally {
    // The restore needs the space that the picker's copy occupies.
    await services.fileStorage.deleteFile(file.path);
  }
}
