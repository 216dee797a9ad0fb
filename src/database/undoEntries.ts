import { and, desc, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';

import type { NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { modules } from './schema/modules';
import { notes, undoEntries } from './schema/notes';

type UndoEntryRow = typeof undoEntries.$inferSelect;

export async function insertUndoEntry(executor: QueryExecutor, entry: UndoEntryRow): Promise<void> {
  await executor.insert(undoEntries).values(entry);
}

export async function findUndoEntry(
  executor: QueryExecutor,
  entryId: string,
): Promise<UndoEntryRow | undefined> {
  const [entry] = await executor.select().from(undoEntries).where(eq(undoEntries.id, entryId));
  return entry;
}

/** Returns the latest deletion first. The entries of a deleted note or module are hidden with it. */
export function listUndoEntries(executor: QueryExecutor): Promise<(UndoEntryRow & NoteKey)[]> {
  return executor
    .select({ ...getTableColumns(undoEntries), moduleId: notes.moduleId, weekId: notes.weekId })
    .from(undoEntries)
    .innerJoin(notes, eq(notes.id, undoEntries.noteId))
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .where(and(isNull(modules.deletedAt), isNull(notes.deletedAt)))
    .orderBy(desc(undoEntries.deletedAt));
}

export async function deleteUndoEntries(
  executor: QueryExecutor,
  entryIds: string[],
): Promise<void> {
  await executor.delete(undoEntries).where(inArray(undoEntries.id, entryIds));
}
