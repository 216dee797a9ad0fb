import { getDeviceState } from '@/database/deviceState';
import { listModules } from '@/database/modules';
import { getNoteBody } from '@/database/noteBodies';
import { PENDING_SHARES } from '@/database/shareInbox';
import { getPlainText } from '@/domain/document/documentText';
import { getUserMessage } from '@/domain/UserFacingError';
import { CURRENT_WEEK_DATE, findNoteKey, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { exportBackupBytes, stageBackupBytes } from '@test/support/backupFixtures';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';

import { appendShare } from './appendShare';
import { moveAppendedShare } from './moveAppendedShare';
import { processShares } from './processShares';
import { restoreBackup } from '../backup/restoreBackup';
import { deleteModule } from '../modules/deleteModule';

const IMAGE = { kind: 'file', fileName: 'board.JPG', content: 'pixels' };
const PDF = { kind: 'file', fileName: 'slides', mimeType: 'application/pdf', content: '%PDF-1.7' };
const MARKDOWN_FILE = {
  kind: 'file',
  fileName: 'notes.md',
  mimeType: 'application/octet-stream',
  content: '# Title',
};
const DISK_FULL_ERROR = new Error('ENOSPC (No space left on device)');
const buildText = (text) => ({ kind: 'text', text });

let context;

function shareItems(...items) {
  context.services.share.receiveShare(items);
  return processShares(context);
}

async function readBody(moduleCode = 'ECON201', date = CURRENT_WEEK_DATE) {
  return getNoteBody(context.database, await findNoteKey(context, moduleCode, date));
}

const readText = async (moduleCode, date) => getPlainText(await readBody(moduleCode, date));
const readBlockTypes = async () => (await readBody()).content.map(({ type }) => type);

describe('after set-up, during an ECON201 lecture', () => {
  beforeEach(async () => {
    context = await createTestContext();
    await seedTimetable(context);
  });

  it('appends every kind of item in order', async () => {
    await shareItems(MARKDOWN_FILE, IMAGE, IMAGE, PDF, { kind: 'url', url: 'https://example.com' });

    expect(await readBlockTypes()).toEqual([
      'heading',
      'image',
      'image',
      'attachment',
      'paragraph',
    ]);
  });

  it('appends both of two equal shares in a row', async () => {
    await shareItems(buildText('Same'));
    await shareItems(buildText('Same'));

    expect(await readText()).toBe('Same\nSame');
  });

  it('appends once when one share is reported twice', async () => {
    await Promise.all([shareItems(buildText('Once')), processShares(context)]);

    expect(await readText()).toBe('Once');
  });

  it.each([
    ['sqlDriver', 'write', 0],
    ['share', 'clear', 0],
    ['sqlDriver', 'write', 1],
    ['fileStorage', 'write', 1],
    ['sqlDriver', 'write', 2],
    ['sqlDriver', 'write', 3],
    ['fileStorage', 'delete', 0],
  ])('appends once after a crash at %s %s number %i', async (serviceName, operation, skipCount) => {
    context.services[serviceName].failures.inject(operation, { skipCount });
    await Promise.allSettled([shareItems(PDF)]);
    // A `skipCount` beyond the last call would inject no crash.
    expect(context.services[serviceName].failures.isPending(operation)).toBe(false);
    context = await restartTestContext(context);

    await processShares(context);

    expect(await readBlockTypes()).toEqual(['attachment']);
  });

  it.each([
    [{ kind: 'file', fileName: 'talk.mp4', content: 'video' }, '“talk.mp4” wasn’t added'],
    [buildText('a'.repeat(500 * 1024 + 1)), 'over 500 KB'],
    [{ ...PDF, content: 'text' }, 'isn’t a PDF'],
  ])('names the cause when rejecting item %#', async (item, expectedMessage) => {
    const { rejectionMessages } = await shareItems(item);

    expect(rejectionMessages).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('appends an image once storage is no longer full', async () => {
    context.services.fileStorage.failures.inject('write', { skipCount: 1, error: DISK_FULL_ERROR });
    await Promise.allSettled([shareItems(IMAGE)]);

    await processShares(context);

    expect(await readBlockTypes()).toEqual(['image']);
  });

  it('names full storage as the cause when an image is not added', async () => {
    context.services.fileStorage.failures.inject('write', { skipCount: 1, error: DISK_FULL_ERROR });

    expect(await shareItems(IMAGE).catch(getUserMessage)).toContain('storage is full');
  });

  it('keeps the supported items of a mixed share', async () => {
    await shareItems({ kind: 'file', fileName: 'talk.mp4', content: 'video' }, IMAGE);

    expect(await readBlockTypes()).toEqual(['image']);
  });

  it('appends a share that arrives during a restore to the restored note', async () => {
    const backup = await stageBackupBytes(context, await exportBackupBytes(context));
    let intake;

    await restoreBackup(context, backup, {
      onProgress: () => (intake ??= shareItems(buildText('During'))),
    });
    await intake;

    expect(await readText()).toBe('During');
  });

  it('keeps a share pending when its chosen module has been deleted', async () => {
    context.services.clock.setCurrentTime(new Date(2027, 1, 6, 23));
    await shareItems(buildText('Weekend'));
    const [share] = await getDeviceState(context.database, PENDING_SHARES);
    const [economics] = await listModules(context.database);
    await deleteModule(context, economics.id);

    await appendShare(context, share, economics);

    expect(await getDeviceState(context.database, PENDING_SHARES)).toEqual([share]);
  });

  it.each([
    ['ECON201', 'Mine'],
    ['STAT210', 'Shared'],
  ])('leaves %s with only "%s" after a share is moved', async (moduleCode, expectedText) => {
    await seedNote(context, 'ECON201', CURRENT_WEEK_DATE, 'Mine');
    const [appendedShare] = (await shareItems(buildText('Shared'))).appendedShares;
    const [, statistics] = await listModules(context.database);

    await moveAppendedShare(context, appendedShare, {
      module: statistics,
      week: appendedShare.week,
    });

    expect(await readText(moduleCode)).toBe(expectedText);
  });
});

it('appends a share from after the last term to the week it was received in', async () => {
  context = await createTestContext();
  await seedTimetable(context);
  context.services.clock.setCurrentTime(new Date(2027, 7, 4));
  await shareItems(buildText('Summer reading'));
  context.services.clock.setCurrentTime(new Date(2027, 8, 1));
  const [share] = await getDeviceState(context.database, PENDING_SHARES);
  const [economics] = await listModules(context.database);

  await appendShare(context, share, economics);

  expect(await readText('ECON201', '2027-08-04')).toBe('Summer reading');
});

it('holds a share until set-up ends', async () => {
  context = await createTestContext();
  await shareItems(buildText('Early'));
  await seedTimetable(context);

  await processShares(context);

  expect(await readText()).toBe('Early');
});
