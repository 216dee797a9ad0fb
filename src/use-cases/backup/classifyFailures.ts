import { BackupError } from '@/domain/backup/BackupError';
import { isDiskFullError } from '@/domain/isDiskFullError';
import { UserFacingError } from '@/domain/UserFacingError';

import { TaskAbortedError } from '../runInTimeSlices';

/** Runs `operation` and converts a storage error to a `BackupError`, by default with `defaultReason`. */
export async function classifyFailures<Result>(
  defaultReason: BackupError['reason'],
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof UserFacingError || error instanceof TaskAbortedError) throw error;
    const reason = isDiskFullError(error) ? 'diskFull' : defaultReason;
    throw new BackupError(reason, `Backup operation failed with reason ${reason}`, {
      cause: error,
    });
  }
}
