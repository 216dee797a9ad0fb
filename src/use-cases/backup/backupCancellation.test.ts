import {
  createPopulatedContext,
  dumpData,
  exportBackupBytes,
  restoreBackupBytes,
  stageBackupBytes,
} from '@test/support/backupFixtures';
import { ECONOMICS_KEY, getStoredText } from '@test/support/noteFixtures';

import { createBackupFile } from './exportBackup';
import { pickBackup } from './pickBackup';
import { restoreBackup, revertToRestorePoint } from './restoreBackup';
import { listRestorePoints } from './restorePoints';
import { TaskAbortedError } from '../runInTimeSlices';

let context;
let backupBytes;

beforeEach(async () => {
  backupBytes = await exportBackupBytes(await createPopulatedContext('From the backup'));
  context = await createPopulatedContext('On this device');
});

/** Returns task options whose signal aborts once the progress reaches `abortFraction`. */
function createAbortingTask(abortFraction) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= abortFraction && controller.abort(),
  };
}

async function dumpDevice() {
  const { fileStorage } = context.services;
  return {
    data: await dumpData(context),
    restorePoints: await listRestorePoints(context),
    paths: await Promise.all(
      ['tmp', 'assets', 'restore-undo'].map((path) => fileStorage.listFiles(path)),
    ),
  };
}

async function expectAbortWithoutChange(startOperation) {
  const expectedState = await dumpDevice();

  await expect(startOperation()).rejects.toBeInstanceOf(TaskAbortedError);

  expect(await dumpDevice()).toEqual(expectedState);
}

it.each([0.2, 0.5, 1])('leaves no trace of an export cancelled at %d', async (fraction) => {
  await expectAbortWithoutChange(() => createBackupFile(context, createAbortingTask(fraction)));
});

it.each([0.1, 0.5])('leaves no trace of staging cancelled at %d', async (fraction) => {
  await expectAbortWithoutChange(() => {
    context.services.filePicker.queueFile({ fileName: 'backup.zip', content: backupBytes });
    return pickBackup(context, createAbortingTask(fraction));
  });
});

it.each([0.4, 0.8])('leaves no trace of a restore cancelled at %d', async (fraction) => {
  const backup = await stageBackupBytes(context, backupBytes);

  await expectAbortWithoutChange(() =>
    restoreBackup(context, backup, createAbortingTask(fraction)),
  );
});

it('leaves no trace of a cancelled revert to a restore point', async () => {
  await restoreBackupBytes(context, backupBytes);
  const [restorePoint] = await listRestorePoints(context);

  await expectAbortWithoutChange(() =>
    revertToRestorePoint(context, restorePoint, createAbortingTask(0.8)),
  );
});

it('restores the same staged backup after a cancellation', async () => {
  const backup = await stageBackupBytes(context, backupBytes);
  await Promise.allSettled([restoreBackup(context, backup, createAbortingTask(0.8))]);

  await restoreBackup(context, backup);

  expect(await getStoredText(context, ECONOMICS_KEY)).toContain('From the backup');
});

it('completes a restore that is cancelled after the replacement has started', async () => {
  const controller = new AbortController();

  await restoreBackup(context, await stageBackupBytes(context, backupBytes), {
    signal: controller.signal,
    onReplacementStart: () => controller.abort(),
  });

  expect(controller.signal.aborted).toBe(true);
  expect(await getStoredText(context, ECONOMICS_KEY)).toContain('From the backup');
});
