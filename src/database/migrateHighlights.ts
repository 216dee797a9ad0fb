import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { addDerivedFlashcardIds } from '@/domain/document/derivedFlashcardIds';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import type { ProgressListener } from '@/domain/progress';
import type { SqlConnection } from '@/services/SqlDriver';

import { forEachRow } from './forEachRow';

const HIGHLIGHT_JSON = '"type":"highlight"';

/** A latest version that equals the body must still equal it, or History shows no current version. */
async function migrateLatestVersion(
  connection: SqlConnection,
  noteId: string,
  { oldJson, newJson }: { oldJson: string; newJson: string },
): Promise<void> {
  const [row] = await connection.executeStatement(
    'SELECT id, compressed_body FROM note_versions WHERE note_id = ? ORDER BY id DESC LIMIT 1',
    [noteId],
  );
  if (!row) return;
  const [id, blob] = row;
  if (!ArrayBuffer.isView(blob)) throw new Error(`compressed_body of version ${id} is not a blob`);
  const bytes = new Uint8Array(blob.buffer, blob.byteOffset, blob.byteLength);
  if (strFromU8(inflateSync(bytes)) !== oldJson) return;
  await connection.executeStatement('UPDATE note_versions SET compressed_body = ? WHERE id = ?', [
    deflateSync(strToU8(newJson), { level: 1 }),
    Number(id),
  ]);
}

async function migrateNote(connection: SqlConnection, noteId: string): Promise<void> {
  const [row] = await connection.executeStatement(
    'SELECT body FROM note_bodies WHERE note_id = ?',
    [noteId],
  );
  const oldJson = String(row?.[0]);
  const body = addDerivedFlashcardIds<NoteDocument>(JSON.parse(oldJson), noteId);
  const newJson = JSON.stringify(body);
  await connection.executeStatement('UPDATE note_bodies SET body = ? WHERE note_id = ?', [
    newJson,
    noteId,
  ]);
  const flashcards = findFlashcards(body).map(({ id, headings }) => ({ id, headings }));
  await connection.executeStatement(
    `INSERT INTO flashcards (id, note_id, sort_index, headings)
      SELECT value ->> 'id', ?, key, value -> 'headings' FROM json_each(?)`,
    [noteId, JSON.stringify(flashcards)],
  );
  await migrateLatestVersion(connection, noteId, { oldJson, newJson });
}

async function migrateUndoEntries(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeStatement(
    'SELECT id, note_id, node FROM undo_entries WHERE instr(node, ?)',
    [HIGHLIGHT_JSON],
  );
  for (const [id, noteId, nodeJson] of rows) {
    const node = addDerivedFlashcardIds(JSON.parse(String(nodeJson)), String(noteId));
    await connection.executeStatement('UPDATE undo_entries SET node = ? WHERE id = ?', [
      JSON.stringify(node),
      String(id),
    ]);
  }
}

/**
 * Gives a flashcard id to each highlight of every note and deleted table. An earlier version gets
 * its ids when it is read, because decompressing a whole history would delay the launch.
 */
export async function migrateHighlights(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<void> {
  const rows = await connection.executeStatement(
    'SELECT note_id FROM note_bodies WHERE instr(body, ?)',
    [HIGHLIGHT_JSON],
  );
  await forEachRow(rows, onProgress, ([noteId]) => migrateNote(connection, String(noteId)));
  await migrateUndoEntries(connection);
}
