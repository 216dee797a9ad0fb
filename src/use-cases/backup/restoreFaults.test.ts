import {
  createPopulatedContext,
  dumpData,
  exportBackupBytes,
  restoreBackupBytes,
  revertLatestRestore,
} from '@test/support/backupFixtures';
import { restartTestContext } from '@test/support/createTestContext';
import { ECONOMICS_KEY, getStoredText } from '@test/support/noteFixtures';

import { cleanUpRestoreFiles } from './restoreFiles';

/**
 * Yields one restore for each call of `operation`, in which that call and all later ones fail,
 * as they do when the disk fills or the process ends.
 */
async function* generateFailedRestores(serviceName, operation, error = new Error('I/O error')) {
  const backupBytes = await exportBackupBytes(await createPopulatedContext('From the backup'));
  for (let skipCount = 0; ; skipCount += 1) {
    const context = await createPopulatedContext('On this device');
    const originalData = await dumpData(context);
    const { failures } = context.services[serviceName];
    failures.inject(operation, { skipCount, failureCount: Infinity, error });
    const [{ status, reason }] = await Promise.allSettled([
      restoreBackupBytes(context, backupBytes),
    ]);
    failures.clear();
    if (status === 'fulfilled') return;
    yield { context, originalData, backupBytes, error: reason };
  }
}

beforeEach(() => expect.hasAssertions());

describe.each([
  ['fileStorage', 'read'],
  ['fileStorage', 'write'],
  ['sqlDriver', 'open'],
  ['sqlDriver', 'write'],
])('when a %s %s fails at any step', (serviceName, operation) => {
  it('leaves the current data whole', async () => {
    for await (const { context, originalData } of generateFailedRestores(serviceName, operation)) {
      expect(await dumpData(context)).toEqual(originalData);
    }
  });

  it('succeeds on a retry', async () => {
    for await (const { context, backupBytes } of generateFailedRestores(serviceName, operation)) {
      await restoreBackupBytes(context, backupBytes);

      expect(await getStoredText(context, ECONOMICS_KEY)).toContain('From the backup');
    }
  });
});

it('completes although every file deletion fails', async () => {
  const backupBytes = await exportBackupBytes(await createPopulatedContext('From the backup'));
  const context = await createPopulatedContext('On this device');
  context.services.fileStorage.failures.inject('delete', { failureCount: Infinity });

  await restoreBackupBytes(context, backupBytes);

  expect(await getStoredText(context, ECONOMICS_KEY)).toContain('From the backup');
});

it.each([
  ['fileStorage', 'write failed: ENOSPC (No space left on device)'],
  ['sqlDriver', 'SQLITE_FULL: database or disk is full'],
])('names a disk that fills during any %s write', async (serviceName, message) => {
  for await (const { error } of generateFailedRestores(serviceName, 'write', new Error(message))) {
    expect(error.reason).toBe('diskFull');
  }
});

describe('when the process ends at any SQL statement', () => {
  const relaunches = [];

  beforeAll(async () => {
    for await (const restore of generateFailedRestores('sqlDriver', 'statement')) {
      const context = await restartTestContext(restore.context);
      await cleanUpRestoreFiles(context);
      relaunches.push({ ...restore, context });
    }
  });

  it('leaves no orphaned asset file after the next launch', async () => {
    for (const { context } of relaunches) {
      expect(await context.services.fileStorage.listFiles('assets')).toHaveLength(1);
    }
  });

  it('keeps the original data, in place or as a restore point', async () => {
    for (const { context, originalData } of relaunches) {
      const isCommitted = (await getStoredText(context, ECONOMICS_KEY)).includes('From the backup');
      if (isCommitted) await revertLatestRestore(context);

      expect(await dumpData(context)).toEqual(originalData);
    }
  });
});
