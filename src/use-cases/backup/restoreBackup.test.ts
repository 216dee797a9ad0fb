import { strToU8 } from 'fflate';

import { setDeviceState } from '@/database/deviceState';
import { notes } from '@/database/schema/notes';
import { todos } from '@/database/schema/todos';
import { getSettings, updateSettings } from '@/database/settings';
import {
  createPopulatedContext,
  dumpData,
  exportBackupBytes,
  queryRows,
  restoreBackupBytes,
  revertLatestRestore,
  stageBackupBytes,
  truncateBackupEntry,
} from '@test/support/backupFixtures';
import { getStoredText, LAW_KEY, openInEditor, saveNoteText } from '@test/support/noteFixtures';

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
  await setDeviceState(target.database, { key: 'entitlement' }, 'plus');

  await restoreSource();

  expect(
    await queryRows(target, `SELECT value FROM device_state WHERE key = 'entitlement'`),
  ).toEqual([['"plus"']]);
});

it.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])(
  'combines diagnostics %s on the device and %s in the backup as %s',
  async (isTargetEnabled, isSourceEnabled, expected) => {
    await setDiagnosticsPreference(target, isTargetEnabled);
    await setDiagnosticsPreference(source, isSourceEnabled);

    await restoreSource();

    expect(await getDiagnosticsPreference(target)).toBe(expected);
    expect(target.services.diagnostics.isEnabled).toBe(expected);
  },
);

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

it('indexes a note that is saved afterwards', async () => {
  await restoreSource();

  await saveNoteText(target, LAW_KEY, 'Consideration');

  expect(await queryRows(target, `SELECT rowid FROM note_search('consideration')`)).toHaveLength(1);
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
    await target.noteSessions.flush();

    expect(await dumpData(target)).toEqual(await dumpData(source));
  });

  it('keeps that text in the restore point', async () => {
    await revertLatestRestore(target);

    expect(await getStoredText(target, LAW_KEY)).toContain('Unsaved');
  });
});

describe('asset files', () => {
  let assetPath;
  let backupBytes;
  let damagedBytes;

  beforeEach(async () => {
    [assetPath] = await source.services.fileStorage.listFiles('assets');
    backupBytes = await exportBackupBytes(source);
    damagedBytes = truncateBackupEntry(backupBytes, assetPath);
  });

  it('keeps the device’s file when the backup’s is truncated', async () => {
    await restoreBackupBytes(source, damagedBytes);

    expect((await dumpData(source)).files).toEqual([strToU8('pixels')]);
  });

  it('does not install a truncated file', async () => {
    await restoreBackupBytes(target, damagedBytes);

    expect(await target.services.fileStorage.listFiles('assets')).toEqual([]);
  });

  it('counts a truncated file as omitted', async () => {
    expect(await stageBackupBytes(target, damagedBytes)).toMatchObject({
      contents: { imageCount: 0 },
      omissions: { imageCount: 1 },
    });
  });

  it('uses the backup’s file when the device’s is truncated', async () => {
    await source.services.fileStorage.writeFile(assetPath, 'pix');

    await restoreBackupBytes(source, backupBytes);

    expect((await dumpData(source)).files).toEqual([strToU8('pixels')]);
  });

  it('keeps a different file with the same path in the restore point', async () => {
    await source.services.fileStorage.writeFile(assetPath, 'other pixels');
    await queryRows(source, 'UPDATE assets SET byte_count = 12');
    await restoreBackupBytes(source, backupBytes);

    await revertLatestRestore(source);

    expect((await dumpData(source)).files).toEqual([strToU8('other pixels')]);
  });
});
