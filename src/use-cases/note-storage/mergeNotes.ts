import { min } from 'date-fns/min';

import type { QueryExecutor } from '@/database/Database';
import { getNoteBodyById } from '@/database/noteBodies';
import { deleteNoteRow, findNote, getNoteById, updateNote } from '@/database/notes';
import { deleteLatestVersionIfEqual, insertNoteVersion } from '@/database/noteVersions';
import { reassignNoteRows } from '@/database/reassignNoteRows';
import { appendNodes, isDocumentEmpty } from '@/domain/document/documentContent';
import type { NoteKey } from '@/domain/notes/noteEdit';

import { writeNoteBody } from './noteStorage';

/** Appends the source note to the target and deletes the source's row. Neither may be open. */
async function mergeNotes(
  transaction: QueryExecutor,
  { sourceNoteId, targetNoteId, now }: { sourceNoteId: string; targetNoteId: string; now: Date },
): Promise<void> {
  const source = await getNoteById(transaction, sourceNoteId);
  const target = await getNoteById(transaction, targetNoteId);
  const sourceBody = await getNoteBodyById(transaction, sourceNoteId);
  const targetBody = await getNoteBodyById(transaction, targetNoteId);
  const body = isDocumentEmpty(sourceBody)
    ? targetBody
    : appendNodes(targetBody, sourceBody.content);

  // Both bodies become the latest versions below, so that later edits prune them last.
  await deleteLatestVersionIfEqual(transaction, sourceNoteId, sourceBody);
  await deleteLatestVersionIfEqual(transaction, targetNoteId, targetBody);
  await reassignNoteRows(transaction, sourceNoteId, targetNoteId);
  await deleteNoteRow(transaction, sourceNoteId);
  await writeNoteBody(transaction, targetNoteId, body, now);
  for (const versionBody of [sourceBody, targetBody, body]) {
    await insertNoteVersion(transaction, targetNoteId, versionBody, now);
  }
  await updateNote(transaction, targetNoteId, {
    createdAt: min([source.createdAt, target.createdAt]),
    fontId: target.fontId ?? source.fontId,
    textSize: target.textSize ?? source.textSize,
    lineSpacing: target.lineSpacing ?? source.lineSpacing,
  });
}

/**
 * Gives the note `noteKey`, undeleting it, or appends it to the note that already has that key.
 * Neither note may be open.
 */
export async function assignNoteKey(
  transaction: QueryExecutor,
  noteId: string,
  { moduleId, weekId }: NoteKey,
  now: Date,
): Promise<void> {
  const target = await findNote(transaction, { moduleId, weekId });
  if (!target) await updateNote(transaction, noteId, { moduleId, weekId, deletedAt: null });
  else if (target.id !== noteId)
    await mergeNotes(transaction, { sourceNoteId: noteId, targetNoteId: target.id, now });
}
