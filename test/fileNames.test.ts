import { strToU8, unzipSync, zipSync } from 'fflate';

import { modules } from '@/database/schema/modules';
import {
  createPopulatedContext,
  exportBackupBytes,
  stageBackupBytes,
} from '@test/support/backupFixtures';
import { createTestContext, createTestServices } from '@test/support/createTestContext';

it('rejects a bracket in a path that is written to the fake storage', async () => {
  const { fileStorage } = createTestServices();

  await expect(fileStorage.writeFile('tmp/slides[1].pdf', '')).rejects.toThrow('Illegal character');
});

it('exports a backup of a module whose title has brackets', async () => {
  const context = await createPopulatedContext();
  await context.database.update(modules).set({ title: 'Law [Online]' });

  const entryNames = Object.keys(unzipSync(await exportBackupBytes(context)));

  expect(entryNames).toContainEqual(expect.stringContaining(' Law Online/'));
});

it('reads a backup that has brackets in an entry name', async () => {
  const entries = unzipSync(await exportBackupBytes(await createPopulatedContext()));
  const bytes = zipSync({ ...entries, 'notes/1 Law [Online]/Week 4.md': strToU8('text') });

  const backup = await stageBackupBytes(await createTestContext(), bytes);

  expect(backup.contents.noteCount).toBe(1);
});
