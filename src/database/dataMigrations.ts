import type { NoteDocument } from '@/domain/document/noteDocument';
import type { ProgressListener } from '@/domain/progress';
import { extractNoteTitle, extractTopicHeadings } from '@/domain/revision/noteTopics';
import { buildIndexText } from '@/domain/search/searchText';
import type { SqlConnection } from '@/services/SqlDriver';

import { forEachRow } from './forEachRow';
import { migrateHighlights } from './migrateHighlights';

export type DataMigration = (
  connection: SqlConnection,
  onProgress?: ProgressListener,
) => Promise<void>;

async function reindexNotes(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<void> {
  const rows = await connection.executeStatement('SELECT id FROM note_bodies');
  await forEachRow(rows, onProgress, async ([id]) => {
    const [row] = await connection.executeStatement(
      'SELECT plain_text FROM note_bodies WHERE id = ?',
      [Number(id)],
    );
    await connection.executeStatement('UPDATE note_bodies SET index_text = ? WHERE id = ?', [
      buildIndexText(String(row?.[0])),
      Number(id),
    ]);
  });
}

async function rebuildNoteTopics(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<void> {
  const rows = await connection.executeStatement('SELECT note_id FROM note_bodies');
  await forEachRow(rows, onProgress, async ([noteId]) => {
    const [row] = await connection.executeStatement(
      'SELECT body FROM note_bodies WHERE note_id = ?',
      [String(noteId)],
    );
    const body: NoteDocument = JSON.parse(String(row?.[0]));
    await connection.executeStatement(
      'INSERT INTO note_topics (note_id, title, headings) VALUES (?, ?, ?)',
      [String(noteId), extractNoteTitle(body), JSON.stringify(extractTopicHeadings(body))],
    );
  });
}

/**
 * The steps that SQL cannot express, by the name of their SQL migration without its number. A step
 * runs after that SQL, in the same transaction. It sees the tables as they were at that version, so
 * it uses plain SQL and never the Drizzle schema.
 */
export const DATA_MIGRATIONS: Record<string, DataMigration> = {
  normalized_search_index: reindexNotes,
  flashcards: migrateHighlights,
  rebuild_note_topics: rebuildNoteTopics,
};
