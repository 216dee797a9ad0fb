import fc from 'fast-check';

import { dumpData, exportBackupBytes, restoreBackupBytes } from '@test/support/backupFixtures';
import { createTestContext } from '@test/support/createTestContext';
import { fillEveryTable } from '@test/support/fillEveryTable';

const sampleArbitrary = fc.record({
  text: fc.string({ unit: 'binary' }),
  integer: fc.integer({ min: -(2 ** 45), max: 2 ** 45 }),
  real: fc.double({ noNaN: true }),
  bytes: fc.uint8Array({ minLength: 1 }),
  isNull: fc.boolean(),
});

const datasetArbitrary = fc.record({
  rowNumbers: fc.uniqueArray(fc.integer({ min: 1, max: 9 }), { minLength: 1 }),
  samples: fc.array(sampleArbitrary, { minLength: 5, maxLength: 30 }),
});

async function createFilledContext({ rowNumbers, samples }) {
  const context = await createTestContext();
  context.services.fileStorage.freeByteCount = Infinity;
  await fillEveryTable(context, rowNumbers, samples);
  return context;
}

it('restores exactly the exported rows of every table, over any existing data', async () => {
  await fc.assert(
    fc.asyncProperty(datasetArbitrary, datasetArbitrary, async (sourceDataset, targetDataset) => {
      const source = await createFilledContext(sourceDataset);
      const target = await createFilledContext(targetDataset);

      await restoreBackupBytes(target, await exportBackupBytes(source));

      expect(await dumpData(target)).toEqual(await dumpData(source));
    }),
    { numRuns: 25 },
  );
});
