import { and, eq, isNull } from 'drizzle-orm';

import type { NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { isListedNote } from './notes';
import { modules } from './schema/modules';
import { notes } from './schema/notes';

/** Returns `undefined` if the note is unknown, empty or deleted, or its module is deleted. */
export async function findListedNoteKey(
  executor: QueryExecutor,
  noteId: string,
): Promise<NoteKey | undefined> {
  const [noteKey] = await executor
    .select({ moduleId: notes.moduleId, weekId: notes.weekId })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .where(and(eq(notes.id, noteId), isListedNote, isNull(modules.deletedAt)));
  return noteKey;
}
