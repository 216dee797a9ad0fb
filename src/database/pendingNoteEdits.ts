import { and, eq, lte } from 'drizzle-orm';

import type { NoteEdit, NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { buildMatchesNoteKey } from './notes';
import { notes, pendingNoteEdits } from './schema/notes';

export interface PendingNoteEdit {
  id: number;
  edit: NoteEdit;
}

export async function insertPendingNoteEdit(
  executor: QueryExecutor,
  noteId: string,
  edit: NoteEdit,
): Promise<void> {
  await executor.insert(pendingNoteEdits).values({ noteId, edit });
}

/** Returns the note's edits, oldest first. */
export function listPendingNoteEdits(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<PendingNoteEdit[]> {
  return executor
    .select({ id: pendingNoteEdits.id, edit: pendingNoteEdits.edit })
    .from(pendingNoteEdits)
    .innerJoin(notes, eq(notes.id, pendingNoteEdits.noteId))
    .where(buildMatchesNoteKey(noteKey))
    .orderBy(pendingNoteEdits.id);
}

export async function deletePendingNoteEdits(
  executor: QueryExecutor,
  noteId: string,
  throughEditId: number,
): Promise<void> {
  await executor
    .delete(pendingNoteEdits)
    .where(and(eq(pendingNoteEdits.noteId, noteId), lte(pendingNoteEdits.id, throughEditId)));
}
