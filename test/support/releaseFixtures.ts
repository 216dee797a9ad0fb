// Each version wrote the files in fixtures/release-<version>. Never regenerate them.
import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { findAsset } from '@/database/assets';
import { getNoteBody } from '@/database/noteBodies';
import { getAssetIds } from '@/domain/document/documentContent';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import { launchApp } from '@/use-cases/launch/launchApp';
import { findNoteKey } from '@dev/scenarios/midTerm';

import { queryRows, restoreBackupBytes } from './backupFixtures';
import { createTestContext, createTestServices } from './createTestContext';

export function readReleasedFile(version, fileName) {
  return readFileSync(`${__dirname}/../fixtures/release-${version}/${fileName}`);
}

export function createReleasedServices(version) {
  const services = createTestServices();
  const files = unzipSync(readReleasedFile(version, 'documents.zip'));
  services.fileStorage.importFiles(new Map(Object.entries(files)));
  return services;
}

export function openReleasedDatabase(version) {
  return launchApp(createReleasedServices(version));
}

export async function restoreReleasedBackup(version) {
  const context = await createTestContext();
  await restoreBackupBytes(context, new Uint8Array(readReleasedFile(version, 'backup.zip')));
  return context;
}

/** Reads the released database without migrating it. Returns its rows by the query that selects them. */
export async function readReleasedRows(version) {
  const { sqlDriver } = createReleasedServices(version);
  const connection = await sqlDriver.openConnection('database/notes.db');
  const queries = await connection.executeStatement(
    `SELECT format('SELECT "%s" FROM "%w"', group_concat(info.name, '", "'), list.name)
     FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
     WHERE list.type = 'table' AND list.name NOT GLOB 'sqlite_*' AND list.name <> 'device_state'
     GROUP BY list.name`,
  );
  const rowsByQuery = {};
  for (const [sql] of queries) rowsByQuery[sql] = await connection.executeStatement(sql);
  await connection.close();
  return rowsByQuery;
}

export async function readRowsByQuery(context, queries) {
  const rowsByQuery = {};
  for (const sql of queries) rowsByQuery[sql] = await queryRows(context, sql);
  return rowsByQuery;
}

export const LINK_HEADER = {
  module: { code: 'ECON201', title: 'Microeconomics', color: 'blue' },
  weekTitle: 'Spring, Week 4',
};

/** Returns the ECON201 note of Week 4. It has every mark, and every node that a link can carry. */
export function readReleasedBody(version) {
  return JSON.parse(readReleasedFile(version, 'noteBody.json'));
}

/** A link carries no flashcard ids. */
export function clearFlashcardIds(body) {
  return mapFlashcardIds(body, () => null);
}

/** Returns the image and the PDF in the STAT210 note of Week 4. */
export async function listNoteAssets(context) {
  const body = await getNoteBody(context.database, await findNoteKey(context, 'STAT210'));
  return Promise.all(getAssetIds(body).map((id) => findAsset(context.database, id)));
}
