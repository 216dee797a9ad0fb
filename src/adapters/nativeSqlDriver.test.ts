import { openDatabaseAsync } from 'expo-sqlite';

import { nativeSqlDriver } from './nativeSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let statement;
let connection;

beforeEach(async () => {
  statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  connection = await nativeSqlDriver.openConnection('database/notes.db');
});

it('leaves the statements of FTS5 for SQLite to finalize', () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'notes.db',
    expect.objectContaining({ finalizeUnusedStatementsBeforeClosing: false }),
    expect.stringContaining('/document/database'),
  );
});

it('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk I/O error'));

  await Promise.allSettled([connection.executeStatement('SELECT 1')]);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('passes SQLite a decoded absolute path for a snapshot', async () => {
  await connection.writeSnapshot('tmp/Notes backup/notes.db');

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([
    '/mock/cache/tmp/Notes backup/notes.db',
  ]);
});
