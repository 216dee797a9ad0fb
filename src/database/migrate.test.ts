import { readdirSync, readFileSync } from 'node:fs';

import { createTestServices } from '@test/support/createTestContext';

import { applyMigrations } from './migrate';
import MIGRATIONS from './migrations/bundle.json';

const FIRST_MIGRATION = { sql: 'CREATE TABLE items (name TEXT); INSERT INTO items VALUES (1);' };

function openConnection() {
  return createTestServices().sqlDriver.openConnection('test.db');
}

it('applies only the migrations after user_version', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, { migrations: [FIRST_MIGRATION] });

  await applyMigrations(connection, {
    migrations: [FIRST_MIGRATION, { sql: 'INSERT INTO items VALUES (2)' }],
  });

  expect(await connection.executeStatement('SELECT name FROM items')).toEqual([['1'], ['2']]);
});

it('rolls back the whole of a migration that fails', async () => {
  const connection = await openConnection();

  await expect(
    applyMigrations(connection, {
      migrations: [FIRST_MIGRATION, { sql: 'DELETE FROM items; INVALID SQL' }],
    }),
  ).rejects.toThrow('syntax error');

  expect(
    await connection.executeStatement('SELECT name, user_version FROM items, pragma_user_version'),
  ).toEqual([['1', 1]]);
});

it('runs migrateData between its SQL and the next migration', async () => {
  const connection = await openConnection();
  const migrateData = () => connection.executeScript('UPDATE items SET name = 2');

  await applyMigrations(connection, {
    migrations: [
      { ...FIRST_MIGRATION, migrateData },
      { sql: 'ALTER TABLE items RENAME name TO title' },
    ],
  });

  expect(await connection.executeStatement('SELECT title FROM items')).toEqual([['2']]);
});

it('rolls back the SQL of a migration whose migrateData rejects', async () => {
  const connection = await openConnection();
  const migrateData = () => Promise.reject(new Error('disk full'));

  await expect(
    applyMigrations(connection, {
      migrations: [FIRST_MIGRATION, { sql: 'DELETE FROM items', migrateData }],
    }),
  ).rejects.toThrow('disk full');

  expect(
    await connection.executeStatement('SELECT name, user_version FROM items, pragma_user_version'),
  ).toEqual([['1', 1]]);
});

it('gives each data migration an equal share of the progress', async () => {
  const onProgress = jest.fn();
  const dataMigration = { sql: 'SELECT 1', migrateData: async (_, listener) => listener(0.5) };
  const migrations = [dataMigration, FIRST_MIGRATION, dataMigration];

  await applyMigrations(await openConnection(), { migrations, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

// Rebuilding a table drops its triggers, and drizzle-kit does not recreate them.
it('keeps every trigger that a migration has created', async () => {
  const connection = await openConnection();
  const matches = MIGRATIONS.join('').matchAll(/CREATE TRIGGER (\w+)/g);
  const expectedNames = new Set(Array.from(matches, ([, name]) => name));

  await applyMigrations(connection, { migrations: MIGRATIONS.map((sql) => ({ sql })) });

  const rows = await connection.executeStatement(
    `SELECT name FROM sqlite_schema WHERE type = 'trigger'`,
  );
  expect(new Set(rows.flat())).toEqual(expectedNames);
});

it('bundles every SQL migration file', () => {
  const directory = `${__dirname}/migrations`;
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.sql'));

  expect(MIGRATIONS).toEqual(
    fileNames.map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8')),
  );
});
