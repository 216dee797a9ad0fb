import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { UserFacingError } from '@/domain/UserFacingError';
import {
  createPopulatedContext,
  dumpData,
  editBackupDatabase,
  exportBackupBytes,
  queryRows,
  restoreBackupBytes,
  stageBackupBytes,
} from '@test/support/backupFixtures';
import { createTestContext } from '@test/support/createTestContext';
import { ECONOMICS_KEY } from '@test/support/noteFixtures';

import { pickBackup } from './pickBackup';
import { deleteNote } from '../notes/deleteNote';

let backupBytes;

beforeAll(async () => {
  backupBytes = await exportBackupBytes(await createPopulatedContext());
});

function replaceEntry(name, content) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return zipSync({ ...unzipSync(backupBytes), [name]: bytes }, { level: 0 });
}

/** Changes one byte of the image inside the archive, so only its checksum reveals the damage. */
function corruptStoredImage() {
  const bytes = zipSync(unzipSync(backupBytes), { level: 0 });
  bytes[Buffer.from(bytes).indexOf('pixels')] += 1;
  return bytes;
}

it('reports what the backup holds', async () => {
  const backup = await stageBackupBytes(await createTestContext(), backupBytes);

  expect(backup).toMatchObject({
    createdAt: new Date(2027, 1, 3, 10, 24),
    contents: { moduleCount: 2, noteCount: 1, drawingCount: 0, imageCount: 1, todoCount: 0 },
  });
});

it('does not count an image whose note is deleted', async () => {
  const context = await createPopulatedContext();
  await deleteNote(context, ECONOMICS_KEY);

  const backup = await stageBackupBytes(context, await exportBackupBytes(context));

  expect(backup).toMatchObject({ contents: { imageCount: 0 }, omissions: { imageCount: 0 } });
});

it('counts an image without a file as omitted', async () => {
  const bytes = zipSync(
    unzipSync(backupBytes, { filter: ({ name }) => !name.startsWith('assets/') }),
  );

  const backup = await stageBackupBytes(await createTestContext(), bytes);

  expect(backup).toMatchObject({ contents: { imageCount: 0 }, omissions: { imageCount: 1 } });
});

it('counts plans', async () => {
  const bytes = await editBackupDatabase(
    backupBytes,
    `INSERT INTO todos (id, type, title, created_at) VALUES ('todo', 'assignment', 'Essay', 0);
     INSERT INTO plans (id, todo_id, work_kind, scheduled_due_date, includes_holidays, created_at, brief_text)
     VALUES ('plan', 'todo', 'essay', '2027-03-01', 0, 0, '')`,
  );

  const backup = await stageBackupBytes(await createTestContext(), bytes);

  expect(backup.contents.planCount).toBe(1);
});

it('reads a backup that was unzipped and zipped again on a Mac', async () => {
  const bytes = zipSync({
    'Notes backup': { ...unzipSync(backupBytes), '.DS_Store': strToU8('finder') },
    '__MACOSX/Notes backup/._manifest.json': strToU8('attributes'),
  });

  const backup = await stageBackupBytes(await createTestContext(), bytes);

  expect(backup.contents.noteCount).toBe(1);
});

const NEWER_MANIFEST = '{"application":"university-notes-planner","formatVersion":2}';

it.each([
  ['a truncated file', 'damaged', () => backupBytes.slice(0, -100)],
  ['a failed checksum', 'damaged', corruptStoredImage],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a PDF', 'notBackup', () => strToU8('%PDF-1.7')],
  ['a ZIP without a manifest', 'notBackup', () => zipSync({ 'essay.txt': strToU8('text') })],
  ['another app’s manifest', 'notBackup', () => replaceEntry('manifest.json', '{"name":"other"}')],
  ['a manifest that is not JSON', 'notBackup', () => replaceEntry('manifest.json', '<html>')],
  ['a newer format', 'newerFormat', () => replaceEntry('manifest.json', NEWER_MANIFEST)],
  [
    'a newer schema',
    'newerFormat',
    () => editBackupDatabase(backupBytes, 'PRAGMA user_version = 999'),
  ],
  ['an empty database', 'damaged', () => replaceEntry('notes.db', '')],
  [
    'a truncated database',
    'damaged',
    () => replaceEntry('notes.db', unzipSync(backupBytes)['notes.db'].slice(0, 20_000)),
  ],
  [
    'a note without its module',
    'damaged',
    () => editBackupDatabase(backupBytes, 'DELETE FROM modules'),
  ],
  [
    'an asset path outside the asset directory',
    'damaged',
    () => editBackupDatabase(backupBytes, `UPDATE assets SET path = 'assets/../database/notes.db'`),
  ],
])('refuses %s as %s', async (_description, reason, createBytes) => {
  const context = await createTestContext();

  await expect(stageBackupBytes(context, await createBytes())).rejects.toMatchObject({ reason });
});

describe('free space', () => {
  async function stageWithSpareBytes(spareByteCount) {
    const context = await createTestContext({ platform: 'android' });
    const sizes = Object.values(unzipSync(backupBytes)).map((bytes) => bytes.length);
    context.services.fileStorage.freeByteCount = sizes.reduce(
      (sum, size) => sum + size,
      spareByteCount,
    );
    return stageBackupBytes(context, backupBytes);
  }

  it('is named as the cause when extraction fills the disk on iOS', async () => {
    const context = await createTestContext({ platform: 'ios' });
    context.services.fileStorage.freeByteCount = 1000;

    await expect(stageBackupBytes(context, backupBytes)).rejects.toMatchObject({
      reason: 'diskFull',
    });
  });

  it('is named as the cause when the picker cannot copy the file', async () => {
    const context = await createTestContext();
    context.services.filePicker.chooseFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(pickBackup(context)).rejects.toMatchObject({ reason: 'diskFull' });
  });

  it('accepts a backup whose unpacked size equals it', async () => {
    await expect(stageWithSpareBytes(0)).resolves.toMatchObject({ contents: { noteCount: 1 } });
  });

  it('refuses a backup that is one byte larger', async () => {
    await expect(stageWithSpareBytes(-1)).rejects.toMatchObject({
      userMessage:
        'There isn’t enough free space on this device. Free up at least 1 KB and try again.',
    });
  });
});

describe('with random bytes overwritten', () => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });

  function mutateBytes(bytes, mutations) {
    const mutatedBytes = bytes.slice();
    for (const [index, byte] of mutations) mutatedBytes[index % bytes.length] = byte;
    return mutatedBytes;
  }

  it.each([
    ['archive', (mutations) => mutateBytes(backupBytes, mutations.slice(0, 2))],
    [
      'database',
      (mutations) =>
        replaceEntry('notes.db', mutateBytes(unzipSync(backupBytes)['notes.db'], mutations)),
    ],
  ])(
    'restores the %s or refuses it without changing anything',
    async (_description, createBytes) => {
      await fc.assert(
        fc.asyncProperty(mutationsArbitrary, async (mutations) => {
          const context = await createPopulatedContext('Current');
          const expectedData = await dumpData(context);

          const [{ status, reason }] = await Promise.allSettled([
            restoreBackupBytes(context, createBytes(mutations)),
          ]);

          if (status === 'rejected') {
            expect(reason).toBeInstanceOf(UserFacingError);
            expect(await dumpData(context)).toEqual(expectedData);
          } else {
            expect(await queryRows(context, 'PRAGMA integrity_check')).toEqual([['ok']]);
          }
          await context.database.close();
        }),
        { numRuns: 40 },
      );
    },
  );
});
