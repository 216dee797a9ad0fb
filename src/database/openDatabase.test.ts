import { createTestDatabase } from '@test/support/createTestDatabase';

import { classes, modules } from './schema/modules';
import { settings } from './schema/settings';
import { getSettings, updateSettings } from './settings';

const MODULE_ROW = { id: 'module', title: 'Algebra', color: 'blue', sortIndex: 0 };
const CLASS_ROW = { id: 'class', moduleId: 'module', startsAt: new Date(0), endsAt: new Date(1) };

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await updateSettings(transaction, { fontId: 'lora' });
    throw new Error('operation failed');
  });
}

it('rolls back a transaction whose operation rejects', async () => {
  const database = await createTestDatabase();

  await expect(runFailingTransaction(database)).rejects.toThrow('operation failed');

  expect(await getSettings(database)).toMatchObject({ fontId: 'inter' });
});

it('keeps a concurrent write when another transaction rolls back', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    runFailingTransaction(database),
    updateSettings(database, { textSize: 'large' }),
  ]);

  expect(await getSettings(database)).toMatchObject({ fontId: 'inter', textSize: 'large' });
});

it('enforces foreign keys', async () => {
  const database = await createTestDatabase();

  await expect(database.insert(classes).values(CLASS_ROW)).rejects.toThrow('insert into "classes"');
});

describe('subscribeToTables', () => {
  it('reports a committed write', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribeToTables([settings], listener);

    await updateSettings(database, { fontId: 'lora' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a cascaded delete', async () => {
    const database = await createTestDatabase();
    await database.insert(modules).values(MODULE_ROW);
    await database.insert(classes).values(CLASS_ROW);
    const listener = jest.fn();
    database.subscribeToTables([classes], listener);

    await database.delete(modules);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report a write that was rolled back', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribeToTables([settings], listener);

    await Promise.allSettled([runFailingTransaction(database)]);
    await database.insert(modules).values(MODULE_ROW);

    expect(listener).not.toHaveBeenCalled();
  });
});
