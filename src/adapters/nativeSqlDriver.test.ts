import { sqliteModule } from '@test/support/nativeModules';

import { nativeSqlDriver } from './nativeSqlDriver';

let statement;
let connection;

beforeEach(async () => {
  statement = {
    runAsync: jest.fn(async () => ({ firstRowValues: [] })),
    getAllAsync: jest.fn(async () => []),
    getColumnNamesAsync: async () => ['id', 'id'],
    finalizeAsync: jest.fn(),
  };
  sqliteModule.NativeStatement.mockImplementation(() => statement);
  sqliteModule.NativeDatabase.mockImplementation(() => ({
    initAsync: jest.fn(),
    prepareAsync: jest.fn(),
  }));
  connection = await nativeSqlDriver.openConnection('database/notes.db');
});

it('leaves the statements of FTS5 for SQLite to finalize', () => {
  expect(sqliteModule.NativeDatabase).toHaveBeenLastCalledWith(
    'file:///mock/document/database/notes.db',
    expect.objectContaining({ finalizeUnusedStatementsBeforeClosing: false }),
  );
});

it('finalizes a statement that fails', async () => {
  statement.runAsync.mockRejectedValue(new Error('disk I/O error'));

  await Promise.allSettled([connection.executeStatement('SELECT 1')]);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('passes SQLite a decoded absolute path for a snapshot', async () => {
  await connection.writeSnapshot('tmp/Notes backup/notes.db');

  expect(statement.runAsync.mock.lastCall[1]).toEqual({
    0: '/mock/cache/tmp/Notes backup/notes.db',
  });
});

it('returns every row by position when column names repeat', async () => {
  statement.runAsync.mockResolvedValue({ firstRowValues: [1, 2] });
  statement.getAllAsync.mockResolvedValue([[3, 4]]);

  expect(await connection.executeStatement('SELECT a.id, b.id FROM a, b')).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it('returns no row for an empty result', async () => {
  expect(await connection.executeStatement('SELECT a.id, b.id FROM a, b')).toEqual([]);
});
