import { setBodyAssets } from '@/database/assets';
import type { Database, QueryExecutor } from '@/database/Database';
import { getNoteBodyById, setNoteBody } from '@/database/noteBodies';
import { setNoteFlashcards } from '@/database/noteFlashcards';
import { findNote, getNoteById, insertNote } from '@/database/notes';
import { setNoteTopics } from '@/database/noteTopics';
import { addNoteVersion } from '@/database/noteVersions';
import { insertPendingNoteEdit } from '@/database/pendingNoteEdits';
import { getAssetIds } from '@/domain/document/documentContent';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { applyEditToBody, type NoteKey } from '@/domain/notes/noteEdit';
import type { DeviceServices } from '@/services/Services';

import { syncLinkedTodos } from './linkedTodos';

/** The part of `AppContext` that note sessions depend on. */
export interface StorageContext {
  database: Database;
  services: DeviceServices;
}

/** A created note stays out of every list until it has a body or a drawing. */
export async function getOrCreateNoteId(
  { services }: StorageContext,
  transaction: QueryExecutor,
  { moduleId, weekId }: NoteKey,
): Promise<string> {
  const note = await findNote(transaction, { moduleId, weekId });
  if (note) return note.id;

  const id = services.idGenerator.createId();
  const now = services.clock.getCurrentTime();
  await insertNote(transaction, { id, moduleId, weekId, createdAt: now, updatedAt: now });
  return id;
}

/** Stores `body` and updates everything derived from it. Every write of a body goes through here. */
export async function writeNoteBody(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  now: Date,
): Promise<{ copiedFlashcardIds: string[] }> {
  const corrections = await syncLinkedTodos(transaction, { noteId, body, now });
  await setNoteTopics(transaction, noteId, body);
  await setNoteBody(transaction, noteId, corrections.reduce(applyEditToBody, body), now);
  await setBodyAssets(transaction, noteId, getAssetIds(body));
  const copiedFlashcardIds = await setNoteFlashcards(transaction, noteId, body);
  for (const edit of corrections) await insertPendingNoteEdit(transaction, noteId, edit);
  return { copiedFlashcardIds };
}

/** Adds the stored body to the history, dated when it was written, unless it is already the latest version. */
export async function addStoredBodyVersion(
  transaction: QueryExecutor,
  noteId: string,
): Promise<void> {
  const { updatedAt } = await getNoteById(transaction, noteId);
  await addNoteVersion(transaction, noteId, await getNoteBodyById(transaction, noteId), updatedAt);
}
