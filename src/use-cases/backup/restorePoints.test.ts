import { addDays } from 'date-fns/addDays';

import { setDeviceState } from '@/database/deviceState';
import { getSettings, updateSettings } from '@/database/settings';
import {
  createPopulatedContext,
  dumpData,
  exportBackupBytes,
  restoreBackupBytes,
  revertLatestRestore,
  stageBackupBytes,
} from '@test/support/backupFixtures';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';
import { ECONOMICS_KEY, getStoredText, saveNoteText } from '@test/support/noteFixtures';

import { restoreBackup, revertToRestorePoint } from './restoreBackup';
import { cleanUpRestoreFiles } from './restoreFiles';
import { deleteRestorePoint, listRestorePoints } from './restorePoints';
import { writeBackupDirectory } from './writeBackupDirectory';

const RESTORE_TIME = new Date(2027, 1, 3, 10, 24);

let backupBytes;
let context;

beforeAll(async () => {
  backupBytes = await exportBackupBytes(await createPopulatedContext('From the backup'));
});

beforeEach(async () => {
  context = await createPopulatedContext('On this device');
});

async function cleanUpOnDays(...dayOffsets) {
  for (const dayOffset of dayOffsets) {
    context.services.clock.setCurrentTime(addDays(RESTORE_TIME, dayOffset));
    await cleanUpRestoreFiles(context);
  }
}

function listRestorePointFiles() {
  return context.services.fileStorage.listFiles('restore-undo');
}

it('restores the replaced data after a restart', async () => {
  const expectedData = await dumpData(context);
  await restoreBackupBytes(context, backupBytes);
  context = await restartTestContext(context);

  await revertLatestRestore(context);

  expect(await dumpData(context)).toEqual(expectedData);
});

it('restores the original data after three restores', async () => {
  const expectedData = await dumpData(context);
  for (let index = 0; index < 3; index += 1) await restoreBackupBytes(context, backupBytes);

  await revertToRestorePoint(context, (await listRestorePoints(context))[2]);

  expect(await dumpData(context)).toEqual(expectedData);
});

it('keeps the work that a revert replaces', async () => {
  await restoreBackupBytes(context, backupBytes);
  await saveNoteText(context, ECONOMICS_KEY, 'Written after the restore');
  await revertLatestRestore(context);

  await revertLatestRestore(context);

  expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Written after the restore');
});

it('keeps a write that arrived during the restore', async () => {
  const backup = await stageBackupBytes(context, backupBytes);
  let write;
  await restoreBackup(context, backup, {
    onProgress: (fraction) => {
      if (fraction > 0.7) write ??= updateSettings(context.database, { fontId: 'lora' });
    },
  });

  await revertLatestRestore(context);

  expect((await getSettings(context.database)).fontId).toBe('lora');
});

it('creates no restore point on a device that had no data', async () => {
  context = await createTestContext();

  await restoreBackupBytes(context, backupBytes);

  expect(await listRestorePoints(context)).toEqual([]);
});

it('keeps the restore point that version 1.0.0 stored', async () => {
  const contents = {
    moduleCount: 2,
    noteCount: 1,
    drawingCount: 0,
    imageCount: 1,
    pdfCount: 0,
    todoCount: 0,
    examCount: 0,
  };
  const value = { directoryPath: 'restore-undo/a', createdAtMs: RESTORE_TIME.getTime(), contents };
  await writeBackupDirectory(context, 'restore-undo/a');
  await setDeviceState(context.database, { key: 'restoreUndoPoint' }, value);
  await saveNoteText(context, ECONOMICS_KEY, 'Written after the upgrade');
  await restoreBackupBytes(context, backupBytes);

  await revertToRestorePoint(context, (await listRestorePoints(context))[1]);

  expect(await getStoredText(context, ECONOMICS_KEY)).toContain('On this device');
});

describe('after one restore', () => {
  beforeEach(() => restoreBackupBytes(context, backupBytes));

  it.each([
    [29, 1],
    [31, 0],
  ])('on day %d lists %d restore points', async (dayOffset, expectedCount) => {
    await cleanUpOnDays(dayOffset);

    expect(await listRestorePoints(context)).toHaveLength(expectedCount);
  });

  it('can revert once a clock that was 35 days ahead is corrected', async () => {
    await cleanUpOnDays(35, 35, 35, 0);

    await revertLatestRestore(context);

    expect(await getStoredText(context, ECONOMICS_KEY)).toContain('On this device');
  });

  it('deletes the files after seeing them expired on three dates', async () => {
    await cleanUpOnDays(31, 32, 33);

    expect(await listRestorePointFiles()).toEqual([]);
  });

  it.each(['android', 'ios'])(
    'evicts no restore point when the next restore lacks space on %s',
    async (platform) => {
      const backup = await stageBackupBytes(context, backupBytes);
      context.services.configuration.platform = platform;
      context.services.fileStorage.freeByteCount = platform === 'ios' ? 0 : backup.byteCount;

      await expect(restoreBackup(context, backup)).rejects.toMatchObject({ reason: 'diskFull' });

      expect(await listRestorePointFiles()).toHaveLength(3);
    },
  );

  it('deletes only the chosen restore point', async () => {
    const expectedPoints = await listRestorePoints(context);
    const expectedFiles = await listRestorePointFiles();
    await restoreBackupBytes(context, backupBytes);

    await deleteRestorePoint(context, (await listRestorePoints(context))[0]);

    expect(await listRestorePoints(context)).toEqual(expectedPoints);
    expect(await listRestorePointFiles()).toEqual(expectedFiles);
  });
});
