import { getStoredByteCount } from '@/database/backup/backupQueries';
import { runWithSnapshot } from '@/database/backup/snapshots';
import { updateSettings } from '@/database/settings';
import { assertFreeSpace } from '@/domain/backup/BackupError';
import { SNAPSHOT_FILE_NAME } from '@/domain/backup/backupFormat';
import { toCalendarDate } from '@/domain/calendar/calendarDate';

import type { AppContext } from '../AppContext';
import { runBackupOperation, runInTemporaryDirectory } from './runBackupOperation';
import { writeBackupDirectory } from './writeBackupDirectory';
import { writeMarkdownCopies } from './writeMarkdownCopies';
import { createSubtask, type TaskOptions, throwIfAborted } from '../runInTimeSlices';

export interface BackupFile {
  /** A temporary file. */
  path: string;
  fileName: string;
  byteCount: number;
  createdAt: Date;
}

async function writeArchive(
  context: AppContext,
  { path, createdAt }: Pick<BackupFile, 'path' | 'createdAt'>,
  task: TaskOptions,
): Promise<void> {
  const { archive, fileStorage, sqlDriver } = context.services;
  await runInTemporaryDirectory(context.services, async (directoryPath) => {
    await writeBackupDirectory(context, directoryPath, createSubtask(task, 0, 0.2));
    await runWithSnapshot(sqlDriver, `${directoryPath}/${SNAPSHOT_FILE_NAME}`, async (snapshot) => {
      await updateSettings(snapshot, { lastBackupAt: createdAt.getTime() });
      await writeMarkdownCopies(
        snapshot,
        fileStorage,
        directoryPath,
        createSubtask(task, 0.2, 0.5),
      );
    });
    await archive
      .createArchive(directoryPath, path, createSubtask(task, 0.5, 1))
      .finally(() => throwIfAborted(task));
  });
}

/** Writes everything except `device_state` to one file. A failed or cancelled export leaves no file. */
export function createBackupFile(context: AppContext, task: TaskOptions = {}): Promise<BackupFile> {
  const { clock, fileStorage } = context.services;
  return runBackupOperation(async () => {
    throwIfAborted(task);
    await context.noteSessions.flush();
    // The unpacked backup and its archive exist at the same time.
    assertFreeSpace(
      2 * (await getStoredByteCount(context.database)),
      await fileStorage.getFreeByteCount(),
    );

    const createdAt = clock.getCurrentTime();
    const fileName = `Notes backup ${toCalendarDate(createdAt)}.zip`;
    const path = fileStorage.createTemporaryPath(fileName);
    try {
      await writeArchive(context, { path, createdAt }, task);
    } catch (error) {
      await fileStorage.deleteFile(path);
      throw error;
    }
    return { path, fileName, createdAt, byteCount: (await fileStorage.getFileSize(path)) ?? 0 };
  });
}

export function sendBackupFile({ services }: AppContext, file: BackupFile): Promise<void> {
  return services.share.sendFile(file.path, 'application/zip');
}

/** The share sheet does not report cancellation, so call this when the student confirms the save. */
export function recordBackupSaved({ database }: AppContext, file: BackupFile): Promise<void> {
  return updateSettings(database, { lastBackupAt: file.createdAt.getTime() });
}
