// Version 1.0.0 wrote the files in fixtures/release-1.0.0. Never regenerate them.
import { readFileSync } from 'node:fs';

import { inflateSync, strFromU8, unzipSync } from 'fflate';

import { findAsset } from '@/database/assets';
import { getDeviceState } from '@/database/deviceState';
import { listDrawingElements } from '@/database/drawingElements';
import { listPurchasedEntitlements } from '@/database/entitlements';
import { getNoteBody } from '@/database/noteBodies';
import { findNote } from '@/database/notes';
import { findNoteVersion, listNoteVersions } from '@/database/noteVersions';
import { getSettings } from '@/database/settings';
import { PENDING_SHARES } from '@/database/shareInbox';
import { getAssetIds } from '@/domain/document/documentContent';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { parseNoteLink } from '@/domain/share-link/noteLink';
import { listDeletedItems } from '@/use-cases/deleted-items/deletedItems';
import { launchApp } from '@/use-cases/launch/launchApp';
import { searchNotes } from '@/use-cases/search/searchNotes';
import { findNoteKey } from '@dev/scenarios/midTerm';

import { queryRows, restoreBackupBytes } from './support/backupFixtures';
import { createTestContext, createTestServices } from './support/createTestContext';

function readFixture(fileName) {
  return readFileSync(`${__dirname}/fixtures/release-1.0.0/${fileName}`);
}

const DOCUMENT_FILES = new Map(Object.entries(unzipSync(readFixture('documents.zip'))));
const BACKUP_BYTES = new Uint8Array(readFixture('backup.zip'));
/** The ECON201 note of Week 4. It has every mark, and every node that a link can carry. */
const NOTE_BODY = JSON.parse(readFixture('noteBody.json'));

function createServicesWithFiles(files) {
  const services = createTestServices();
  services.fileStorage.importFiles(files);
  return services;
}

/** Reads the released database without migrating it. Returns its rows by the query that selects them. */
async function readReleasedRows() {
  const { sqlDriver } = createServicesWithFiles(DOCUMENT_FILES);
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

/** The property that migration adds to each highlight, also in JSON that is inside a JSON string. */
const FLASHCARD_ID_PATTERN = /,\\?"flashcardId\\?":\\?"[\w-]+\\?"/g;

function omitFlashcardIds(value) {
  return JSON.parse(JSON.stringify(value).replace(FLASHCARD_ID_PATTERN, ''));
}

function inflateVersions(rowsByQuery) {
  const sql = Object.keys(rowsByQuery).find((query) => query.endsWith('"note_versions"'));
  const inflateValue = (value) =>
    ArrayBuffer.isView(value) ? strFromU8(inflateSync(value)) : value;
  return { ...rowsByQuery, [sql]: rowsByQuery[sql].map((row) => row.map(inflateValue)) };
}

function openReleasedDatabase() {
  return launchApp(createServicesWithFiles(DOCUMENT_FILES));
}

async function restoreReleasedBackup() {
  const context = await createTestContext();
  await restoreBackupBytes(context, BACKUP_BYTES);
  return context;
}

describe.each([
  ['a database from 1.0.0', openReleasedDatabase],
  ['a backup from 1.0.0', restoreReleasedBackup],
])('%s', (_title, createContext) => {
  let context;
  let noteKey;

  beforeAll(async () => {
    context = await createContext();
    noteKey = await findNoteKey(context, 'ECON201');
  });

  it('keeps every row', async () => {
    const expectedRows = await readReleasedRows();

    const rows = {};
    for (const sql of Object.keys(expectedRows)) rows[sql] = await queryRows(context, sql);

    expect(Object.keys(rows)).toHaveLength(27);
    expect(omitFlashcardIds(inflateVersions(rows))).toEqual(
      omitFlashcardIds(inflateVersions(expectedRows)),
    );
  });

  it('opens a note', async () => {
    expect(omitFlashcardIds(await getNoteBody(context.database, noteKey))).toEqual(NOTE_BODY);
  });

  it('opens a version', async () => {
    const [{ id }] = await listNoteVersions(context.database, noteKey);

    const { body } = await findNoteVersion(context.database, id);

    expect(omitFlashcardIds(body)).toEqual(NOTE_BODY);
  });

  it('makes its highlight a flashcard', async () => {
    const [{ id }] = findFlashcards(await getNoteBody(context.database, noteKey));

    expect(await queryRows(context, 'SELECT id FROM flashcards')).toContainEqual([id]);
  });

  it('opens a drawing', async () => {
    const { id } = await findNote(context.database, noteKey);

    const elements = await listDrawingElements(context.database, id);

    expect(elements.map(({ points }) => points.length)).toEqual([13, 55, 49]);
  });

  it('opens the files of a note', async () => {
    const { database, services } = context;
    const body = await getNoteBody(database, await findNoteKey(context, 'STAT210'));

    const contents = await Promise.all(
      getAssetIds(body).map(async (id) =>
        services.fileStorage.readText((await findAsset(database, id)).path),
      ),
    );

    expect(contents).toEqual(['pixels', '%PDF-1.7']);
  });

  it('is searchable', async () => {
    expect(await searchNotes(context, { query: 'takings', moduleId: null })).toMatchObject([
      noteKey,
    ]);
  });

  it('lists its deleted items', async () => {
    const items = await listDeletedItems(context);

    expect(items.map(({ kind }) => kind.name).sort()).toEqual(['exam', 'node', 'note']);
  });

  it('keeps its settings', async () => {
    expect(await getSettings(context.database)).toMatchObject({
      isSetupComplete: true,
      fontId: 'literata',
      isRecallEnabled: true,
      backgroundPattern: 'grid',
    });
  });
});

describe('device state from 1.0.0', () => {
  it('keeps the purchase', async () => {
    const { database } = await openReleasedDatabase();

    expect(await listPurchasedEntitlements(database)).toMatchObject([{ product: 'yearPass' }]);
  });

  it('keeps a share that is waiting for a module', async () => {
    const { database } = await openReleasedDatabase();

    expect(await getDeviceState(database, PENDING_SHARES)).toMatchObject([
      { items: [{ kind: 'text', text: 'Read before the seminar' }] },
    ]);
  });
});

it('opens a note link from 1.0.0', () => {
  expect(parseNoteLink(readFixture('noteLink.txt').toString())).toEqual({
    header: {
      module: { code: 'ECON201', title: 'Microeconomics', color: 'blue' },
      weekTitle: 'Spring, Week 4',
    },
    weekStartDate: '2027-02-01',
    body: NOTE_BODY,
  });
});
