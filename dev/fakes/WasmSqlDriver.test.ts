import { getSettings, updateSettings } from '@/database/settings';
import {
  createTestContext,
  createTestServices,
  openTestContext,
  restartTestContext,
} from '@test/support/createTestContext';

it('keeps committed data across a restart', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { fontId: 'lora' });

  const { database } = await restartTestContext(context);

  expect(await getSettings(database)).toMatchObject({ fontId: 'lora' });
});

it('includes an open database in the exported files', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { fontId: 'lora' });
  const services = createTestServices();

  services.fileStorage.importFiles(context.services.fileStorage.exportFiles());

  const { database } = await openTestContext(services);
  expect(await getSettings(database)).toMatchObject({ fontId: 'lora' });
});

it('stores nothing from a write with an injected failure', async () => {
  const { database, services } = await createTestContext();
  services.sqlDriver.failures.inject('write');

  await expect(updateSettings(database, { fontId: 'lora' })).rejects.toThrow();

  expect(await getSettings(database)).toMatchObject({ fontId: 'inter' });
});
