import { eq, isNull } from 'drizzle-orm';

import { isImage } from '@/domain/drawing/drawingElement';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { deletedSelections } from './schema/drawings';
import { notes } from './schema/notes';

type DeletedSelectionRow = typeof deletedSelections.$inferSelect;

export async function insertDeletedSelection(
  executor: QueryExecutor,
  selection: Omit<DeletedSelectionRow, 'assetIds'>,
): Promise<void> {
  const assetIds = selection.elements.filter(isImage).map(({ assetId }) => assetId);
  await executor.insert(deletedSelections).values({ ...selection, assetIds });
}

export async function findDeletedSelection(
  executor: QueryExecutor,
  deletionId: string,
): Promise<DeletedSelectionRow | undefined> {
  const [row] = await executor
    .select()
    .from(deletedSelections)
    .where(eq(deletedSelections.id, deletionId));
  return row;
}

/** The selections of a deleted note are hidden with it. */
export function listDeletedSelections(
  executor: QueryExecutor,
): Promise<(NoteKey & { id: string })[]> {
  return executor
    .select({ id: deletedSelections.id, moduleId: notes.moduleId, weekId: notes.weekId })
    .from(deletedSelections)
    .innerJoin(notes, eq(notes.id, deletedSelections.noteId))
    .where(isNull(notes.deletedAt));
}

export async function removeDeletedSelection(
  executor: QueryExecutor,
  deletionId: string,
): Promise<void> {
  await executor.delete(deletedSelections).where(eq(deletedSelections.id, deletionId));
}

export const deletedSelectionQuery = defineQuery(
  [deletedSelections],
  ({ database }, deletionId: string) => findDeletedSelection(database, deletionId),
);
