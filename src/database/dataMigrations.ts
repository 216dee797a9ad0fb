import { buildIndexText } from '@/domain/search/searchText';
import type { SqlConnection } from '@/services/SqlDriver';

import { migrateHighlights } from './migrateHighlights';

export type DataMigration = (connection: SqlConnection) => Promise<void>;

async function reindexNotes(connection: SqlConnection): Promise<void> {
  for (const [id] of await connection.executeStatement('SELECT id FROM note_bodies')) {
    const [row] = await connection.executeStatement(
      'SELECT plain_text FROM note_bodies WHERE id = ?',
      [Number(id)],
    );
    await connection.executeStatement('UPDATE note_bodies SET index_text = ? WHERE id = ?', [
      buildIndexText(String(row?.[0])),
      Number(id),
    ]);
  }
}

/**
 * The steps that SQL cannot express, by the name of their SQL migration without its number. A step
 * runs after that SQL, in the same transaction. It sees the tables as they were at that version, so
 * it uses plain SQL and never the Drizzle schema.
 */
export const DATA_MIGRATIONS: Record<string, DataMigration> = {
  normalized_search_index: reindexNotes,
  flashcards: migrateHighlights,
};
