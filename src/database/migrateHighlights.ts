import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { getPlainText } from '@/domain/document/documentText';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import type { SqlConnection } from '@/services/SqlDriver';

/** Returns a node's JSON with an id on each highlight, or null if it has no highlight. */
type IdAssigner = (nodeJson: string) => string | null;

/**
 * Before this migration only its text relates a highlight to itself in another version, so the nth
 * highlight with a given text gets one id throughout the note's history.
 */
function createIdAssigner(noteId: string): IdAssigner {
  const idsByKey = new Map<string, string>();
  return (nodeJson) => {
    if (!nodeJson.includes('"type":"highlight"')) return null;
    const occurrenceCounts = new Map<string, number>();
    const node = mapFlashcardIds<DocumentNode>(JSON.parse(nodeJson), (_currentId, content) => {
      const text = content.map(getPlainText).join('');
      const occurrenceCount = (occurrenceCounts.get(text) ?? 0) + 1;
      occurrenceCounts.set(text, occurrenceCount);
      const key = `${occurrenceCount} ${text}`;
      const id = idsByKey.get(key) ?? `${noteId}-${idsByKey.size}`;
      idsByKey.set(key, id);
      return id;
    });
    return JSON.stringify(node);
  };
}

async function migrateBody(
  connection: SqlConnection,
  noteId: string,
  assignIds: IdAssigner,
): Promise<void> {
  const [row] = await connection.executeStatement(
    'SELECT body FROM note_bodies WHERE note_id = ?',
    [noteId],
  );
  const json = row && assignIds(String(row[0]));
  if (!json) return;
  await connection.executeStatement('UPDATE note_bodies SET body = ? WHERE note_id = ?', [
    json,
    noteId,
  ]);
  for (const [sortIndex, { id, headings }] of findFlashcards(JSON.parse(json)).entries()) {
    await connection.executeStatement(
      'INSERT INTO flashcards (id, note_id, sort_index, headings) VALUES (?, ?, ?, ?)',
      [id, noteId, sortIndex, JSON.stringify(headings)],
    );
  }
}

async function migrateVersions(
  connection: SqlConnection,
  noteId: string,
  assignIds: IdAssigner,
): Promise<void> {
  const rows = await connection.executeStatement(
    'SELECT id, compressed_body FROM note_versions WHERE note_id = ?',
    [noteId],
  );
  for (const [id, blob] of rows) {
    if (!ArrayBuffer.isView(blob))
      throw new Error(`compressed_body of version ${id} is not a blob`);
    const bytes = new Uint8Array(blob.buffer, blob.byteOffset, blob.byteLength);
    const json = assignIds(strFromU8(inflateSync(bytes)));
    if (!json) continue;
    await connection.executeStatement('UPDATE note_versions SET compressed_body = ? WHERE id = ?', [
      deflateSync(strToU8(json), { level: 1 }),
      Number(id),
    ]);
  }
}

async function migrateUndoEntries(
  connection: SqlConnection,
  noteId: string,
  assignIds: IdAssigner,
): Promise<void> {
  const rows = await connection.executeStatement(
    'SELECT id, node FROM undo_entries WHERE note_id = ?',
    [noteId],
  );
  for (const [id, node] of rows) {
    const json = assignIds(String(node));
    if (!json) continue;
    await connection.executeStatement('UPDATE undo_entries SET node = ? WHERE id = ?', [
      json,
      String(id),
    ]);
  }
}

/** Gives a flashcard id to each highlight of every note, version and deleted table. */
export async function migrateHighlights(connection: SqlConnection): Promise<void> {
  for (const [id] of await connection.executeStatement('SELECT id FROM notes')) {
    const noteId = String(id);
    const assignIds = createIdAssigner(noteId);
    await migrateBody(connection, noteId, assignIds);
    await migrateVersions(connection, noteId, assignIds);
    await migrateUndoEntries(connection, noteId, assignIds);
  }
}
