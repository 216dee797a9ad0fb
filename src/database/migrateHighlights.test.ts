import { createDocument } from '@/domain/document/documentContent';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { getOrCreateNoteId } from '@/use-cases/note-storage/noteStorage';
import { createNoteTestContext, ECONOMICS_KEY, LAW_KEY } from '@test/support/noteFixtures';

import { migrateHighlights } from './migrateHighlights';
import { getNoteBodyById, setNoteBody } from './noteBodies';
import { updateNote } from './notes';
import { findNoteVersion, insertNoteVersion, noteHistoryQuery } from './noteVersions';
import { reassignNoteRows } from './reassignNoteRows';
import { flashcards } from './schema/flashcards';
import { noteVersions } from './schema/notes';
import { findUndoEntry, insertUndoEntry } from './undoEntries';

const NOW = new Date(2027, 1, 3);

let context;
let database;
let noteId;

beforeEach(async () => {
  context = await createNoteTestContext();
  database = context.database;
  noteId = await getOrCreateNoteId(context, database, LAW_KEY);
  const body = parseMarkdown('An ==offer== needs ==acceptance== of that ==offer==.');
  await setNoteBody(database, noteId, body, NOW);
});

function listIds(body) {
  return findFlashcards(body).map(({ id }) => id);
}

it('gives each highlight its own id', async () => {
  await database.runExclusive(migrateHighlights);

  expect(listIds(await getNoteBodyById(database, noteId))).toHaveLength(3);
});

it('gives a highlight in an old version the id that it has in the note', async () => {
  await insertNoteVersion(database, noteId, parseMarkdown('It needs ==acceptance==.'), NOW);

  await database.runExclusive(migrateHighlights);

  const [, expectedId] = listIds(await getNoteBodyById(database, noteId));
  expect(listIds((await findNoteVersion(database, 1)).body)).toEqual([expectedId]);
});

it('gives an old version the same ids after its note is merged into another', async () => {
  await insertNoteVersion(database, noteId, parseMarkdown('It needs ==acceptance==.'), NOW);
  await database.runExclusive(migrateHighlights);
  const [, expectedId] = listIds(await getNoteBodyById(database, noteId));

  await reassignNoteRows(
    database,
    noteId,
    await getOrCreateNoteId(context, database, ECONOMICS_KEY),
  );

  expect(listIds((await findNoteVersion(database, 1)).body)).toEqual([expectedId]);
});

it('rewrites no old version', async () => {
  await insertNoteVersion(database, noteId, parseMarkdown('It needs ==acceptance==.'), NOW);
  const expectedRows = await database.select().from(noteVersions);

  await database.runExclusive(migrateHighlights);

  expect(await database.select().from(noteVersions)).toEqual(expectedRows);
});

it('keeps the latest version current', async () => {
  await insertNoteVersion(database, noteId, await getNoteBodyById(database, noteId), NOW);

  await database.runExclusive(migrateHighlights);

  expect(await noteHistoryQuery.read(context, LAW_KEY)).toMatchObject([{ isCurrent: true }]);
});

it('indexes the flashcards of a deleted note', async () => {
  await updateNote(database, noteId, { deletedAt: NOW });

  await database.runExclusive(migrateHighlights);

  expect(await database.$count(flashcards)).toBe(3);
});

it('gives an id to a highlight in a deleted table', async () => {
  const [node] = parseMarkdown('| Case | Year |\n|-|-|\n| Carlill | ==1893== |').content;
  await insertUndoEntry(database, { id: 'entry', noteId, node, deletedAt: NOW });

  await database.runExclusive(migrateHighlights);

  const entry = await findUndoEntry(database, 'entry');
  expect(listIds(createDocument([entry.node]))).toHaveLength(1);
});
