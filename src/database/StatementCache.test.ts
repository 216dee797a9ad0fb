import { createTestServices } from '@test/support/createTestContext';

import { StatementCache } from './StatementCache';

const CAPACITY = 2;

let cache;
let preparedSql;
let finalizedSql;

beforeEach(async () => {
  const connection = await createTestServices().sqlDriver.openConnection('test.db');
  preparedSql = [];
  finalizedSql = [];
  async function prepareStatement(sql) {
    preparedSql.push(sql);
    const { execute } = await connection.prepareStatement(sql);
    return { execute, finalize: async () => finalizedSql.push(sql) };
  }
  cache = new StatementCache({ prepareStatement }, CAPACITY);
});

async function executeStatements(...statements) {
  for (const sql of statements) await cache.executeStatement(sql);
}

it('prepares a repeated statement once', async () => {
  await executeStatements('SELECT 1', 'SELECT 1');

  expect(preparedSql).toEqual(['SELECT 1']);
});

it('binds new parameters to a cached statement', async () => {
  await cache.executeStatement('SELECT ?', ['first']);

  expect(await cache.executeStatement('SELECT ?', ['second'])).toEqual([['second']]);
});

it('finalizes the least recently used statement past its capacity', async () => {
  await executeStatements('SELECT 1', 'SELECT 2', 'SELECT 1', 'SELECT 3');

  expect(finalizedSql).toEqual(['SELECT 2']);
});

it('finalizes a statement that fails', async () => {
  await expect(cache.executeStatement('SELECT json(?)', ['{'])).rejects.toThrow('malformed JSON');

  expect(finalizedSql).toEqual(['SELECT json(?)']);
});

it('finalizes every statement in evictAllStatements', async () => {
  await executeStatements('SELECT 1', 'SELECT 2');

  await cache.evictAllStatements();

  expect(finalizedSql).toEqual(['SELECT 1', 'SELECT 2']);
});
