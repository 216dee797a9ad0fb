import { subDays } from 'date-fns/subDays';

import { UNDO_POINT } from '@/database/backup/backupState';
import { getDeviceState } from '@/database/deviceState';
import { notes } from '@/database/schema/notes';
import { todos } from '@/database/schema/todos';
import { getSettings, updateSettings } from '@/database/settings';
import {
  createPopulatedContext,
  dumpData,
  exportBackupBytes,
  queryRows,
  restoreBackupBytes,
  stageBackupBytes,
} from '@test/support/backupFixtures';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';
import {
  ECONOMICS_KEY,
  getStoredText,
  LAW_KEY,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

import { restoreBackup, undoRestore } from './restoreBackup';
import { cleanUpRestoreFiles } from './restoreFiles';
import {
  getDiagnosticsPreference,
  setDiagnosticsPreference,
} from '../diagnostics/diagnosticsPreference';
import { startReminderSync } from '../reminders/startReminderSync';

let source;
let target;

beforeEach(async () => {
  source = await createPopulatedContext('From the backup');
  target = await createPopulatedContext('On this device');
});

async function restoreSource(context = target) {
  await restoreBackupBytes(context, await exportBackupBytes(source));
}

it('preserves device state', async () => {
  await setDiagnosticsPreference(target, false);

  await restoreSource();

  expect(await getDiagnosticsPreference(target)).toBe(false);
});

it.each([
  ['this device', 1000, 2000],
  ['the backup', 2000, 1000],
])('keeps the earlier first launch of %s', async (_, targetLaunchAt, sourceLaunchAt) => {
  await updateSettings(target.database, { firstLaunchAt: targetLaunchAt });
  await updateSettings(source.database, { firstLaunchAt: sourceLaunchAt });

  await restoreSource();

  expect((await getSettings(target.database)).firstLaunchAt).toBe(1000);
});

it('deletes the files of the replaced assets', async () => {
  await restoreSource();

  expect(await target.services.fileStorage.listFiles('assets')).toEqual(
    await source.services.fileStorage.listFiles('assets'),
  );
});

it('notifies table subscribers once', async () => {
  const listener = jest.fn();
  target.database.subscribeToTables([notes], listener);

  await restoreSource();

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['backup', 1],
  ['device', 0],
])('updates the search index, so that “%s” matches %d notes', async (word, matchCount) => {
  await restoreSource();

  expect(await queryRows(target, 'SELECT rowid FROM note_search(?)', [word])).toHaveLength(
    matchCount,
  );
});

it('enforces foreign keys afterwards', async () => {
  await restoreSource();

  expect(await queryRows(target, 'PRAGMA foreign_keys')).toEqual([[1]]);
});

it('replaces the pending reminders with those of the backup', async () => {
  const task = { type: 'task', title: 'Return books', createdAt: new Date(2027, 1, 1) };
  await source.database.insert(todos).values({ ...task, id: 'restored', dueDate: '2027-02-10' });
  await target.database.insert(todos).values({ ...task, id: 'replaced', dueDate: '2027-02-20' });
  target.services.notifications.permissionStatus = 'granted';
  const reminderSync = startReminderSync(target);

  await restoreSource();
  await reminderSync.waitUntilIdle();

  expect(target.services.notifications.getPendingNotifications()).toMatchObject([
    { fireAt: new Date(2027, 1, 9, 9) },
  ]);
});

describe('with unsaved text in the open note', () => {
  beforeEach(async () => {
    (await openInEditor(target, LAW_KEY)).typeParagraph('Unsaved');
    await restoreSource();
  });

  it('does not write that text into the restored data', async () => {
    await target.openNote.flush();

    expect(await dumpData(target)).toEqual(await dumpData(source));
  });

  it('keeps that text in the undo point', async () => {
    await undoRestore(target);

    expect(await getStoredText(target, LAW_KEY)).toContain('Unsaved');
  });
});

describe('undoRestore', () => {
  it('restores the replaced data after a restart', async () => {
    const expectedData = await dumpData(target);
    await restoreSource();
    const restartedContext = await restartTestContext(target);

    await undoRestore(restartedContext);

    expect(await dumpData(restartedContext)).toEqual(expectedData);
  });

  it('can itself be undone, so work since the restore is not lost', async () => {
    await restoreSource();
    await saveNoteText(target, ECONOMICS_KEY, 'Written after the restore');
    await undoRestore(target);

    await undoRestore(target);

    expect(await getStoredText(target, ECONOMICS_KEY)).toBe('Written after the restore');
  });

  it('restores a write that arrived during the restore', async () => {
    const backup = await stageBackupBytes(target, await exportBackupBytes(source));
    let write;
    await restoreBackup(target, backup, (fraction) => {
      if (fraction > 0.7) write ??= updateSettings(target.database, { fontId: 'lora' });
    });

    await undoRestore(target);

    expect((await getSettings(target.database)).fontId).toBe('lora');
  });

  it('is not offered on a device that had no data', async () => {
    const context = await createTestContext();

    await restoreSource(context);

    expect(await getDeviceState(context.database, UNDO_POINT)).toBeNull();
  });

  it.each([
    [29, 3],
    [30, 0],
  ])('after %d days keeps %d files of the replaced data', async (dayCount, fileCount) => {
    const { clock, fileStorage } = target.services;
    const now = clock.getCurrentTime();
    clock.setCurrentTime(subDays(now, dayCount));
    await restoreSource();
    clock.setCurrentTime(now);

    await cleanUpRestoreFiles(target);

    expect(await fileStorage.listFiles('restore-undo')).toHaveLength(fileCount);
  });
});
