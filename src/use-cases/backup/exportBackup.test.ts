import { strFromU8, unzipSync } from 'fflate';

import { setDeviceState } from '@/database/deviceState';
import { modules } from '@/database/schema/modules';
import { getSettings } from '@/database/settings';
import { createPopulatedContext, exportBackupBytes } from '@test/support/backupFixtures';
import { ECONOMICS_KEY, LAW_KEY, openInEditor, saveNoteText } from '@test/support/noteFixtures';

import { createBackupFile, sendBackupFile } from './exportBackup';
import { exportDatabaseFiles } from './exportDatabaseFiles';
import { listDeletedItems, purgeDeletedItems } from '../deleted-items/deletedItems';
import { deleteNote } from '../notes/deleteNote';

const MARKDOWN_PATH = 'notes/01 Microeconomics/2027-02-01 Week 4.md';

async function exportEntries(context) {
  return unzipSync(await exportBackupBytes(context));
}

it('writes the documented entries', async () => {
  const entries = await exportEntries(await createPopulatedContext());

  expect(Object.keys(entries)).toEqual([
    expect.stringMatching(/^assets\/[\d-]+\.jpg$/),
    'manifest.json',
    'notes.db',
    MARKDOWN_PATH,
  ]);
});

it('links a Markdown copy to its images in the archive', async () => {
  const entries = await exportEntries(await createPopulatedContext());

  const [assetPath] = Object.keys(entries);
  expect(strFromU8(entries[MARKDOWN_PATH])).toContain(
    `Demand slopes down\n\n![](../../${assetPath})`,
  );
});

it('keeps the Markdown copies of modules with the same title apart', async () => {
  const context = await createPopulatedContext();
  await saveNoteText(context, LAW_KEY, 'Offer');
  await context.database.update(modules).set({ title: '../Law: Part 1/2' });

  const entries = await exportEntries(context);

  expect(Object.keys(entries).filter((name) => name.endsWith('.md'))).toEqual([
    'notes/01 Law Part 1 2/2027-02-01 Week 4.md',
    'notes/02 Law Part 1 2/2027-02-01 Week 4.md',
  ]);
});

it('includes text that autosave has not yet stored', async () => {
  const context = await createPopulatedContext();
  await saveNoteText(context, ECONOMICS_KEY, 'Demand');
  const page = await openInEditor(context, ECONOMICS_KEY);
  page.typeParagraph('and supply');

  const entries = await exportEntries(context);

  expect(strFromU8(entries[MARKDOWN_PATH])).toContain('and supply');
});

it('leaves no word of a permanently deleted note in the file', async () => {
  const context = await createPopulatedContext();
  await saveNoteText(context, LAW_KEY, 'xylophone');
  await deleteNote(context, LAW_KEY);
  await purgeDeletedItems(context, await listDeletedItems(context));

  const entries = await exportEntries(context);

  expect(strFromU8(entries['notes.db'], true).includes('xylophone')).toBe(false);
});

it('leaves no trace of device state in the file', async () => {
  const context = await createPopulatedContext();
  await setDeviceState(context.database, { key: 'entitlement' }, 'purchase-token');

  const entries = await exportEntries(context);

  expect(strFromU8(entries['notes.db'], true).includes('purchase-token')).toBe(false);
});

it('skips an asset whose file is missing', async () => {
  const context = await createPopulatedContext();
  await context.services.fileStorage.deleteDirectory('assets');

  const entries = await exportEntries(context);

  expect(Object.keys(entries)).toEqual(['manifest.json', 'notes.db', MARKDOWN_PATH]);
});

it('reports progress up to 1', async () => {
  const fractions = [];

  await createBackupFile(await createPopulatedContext(), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.2, 0.5, 1]);
});

it('keeps only the archive in temporary storage', async () => {
  const context = await createPopulatedContext();
  await context.services.fileStorage.deleteDirectory('tmp');

  const { path } = await createBackupFile(context);

  expect(await context.services.fileStorage.listFiles('tmp')).toEqual([path]);
});

it('names a full disk as the cause of a failure', async () => {
  const context = await createPopulatedContext();
  context.services.fileStorage.freeByteCount = 1000;

  await expect(createBackupFile(context)).rejects.toMatchObject({ reason: 'diskFull' });
});

it('does not record a backup that could not be sent', async () => {
  const context = await createPopulatedContext();
  context.services.share.failures.inject('send');

  await Promise.allSettled([exportBackupBytes(context)]);

  expect((await getSettings(context.database)).lastBackupAt).toBeNull();
});

it('does not record a backup whose share sheet was cancelled', async () => {
  const context = await createPopulatedContext();
  context.services.share.isSheetCancelled = true;

  await sendBackupFile(context, await createBackupFile(context));

  expect((await getSettings(context.database)).lastBackupAt).toBeNull();
});

it('exports a database that cannot be opened together with its write-ahead log', async () => {
  const { services } = await createPopulatedContext();
  await services.fileStorage.writeFile('database/notes.db-wal', 'log');
  services.sqlDriver.failures.inject('open');

  await exportDatabaseFiles(services);

  expect(Object.keys(unzipSync(services.share.sentFiles[0].content))).toEqual([
    'notes.db',
    'notes.db-wal',
  ]);
});
