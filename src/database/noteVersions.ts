import { and, desc, eq, notInArray } from 'drizzle-orm';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { getAssetIds, isDocumentEmpty } from '@/domain/document/documentContent';
import { summarizeDocument } from '@/domain/document/documentText';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { MAX_VERSION_COUNT, type NoteVersion } from '@/domain/notes/noteVersion';

import type { QueryExecutor } from './Database';
import { getNoteBodyById } from './noteBodies';
import { buildMatchesNoteKey, findNote } from './notes';
import { notes, noteVersions } from './schema/notes';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

/** Returns the note's versions, latest first. */
export function listNoteVersions(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<NoteVersion[]> {
  const { id, savedAt, preview, wordCount } = noteVersions;
  return executor
    .select({ id, savedAt, preview, wordCount })
    .from(noteVersions)
    .innerJoin(notes, eq(notes.id, noteVersions.noteId))
    .where(buildMatchesNoteKey(noteKey))
    .orderBy(desc(id));
}

export async function findNoteVersion(
  executor: QueryExecutor,
  versionId: number,
): Promise<(NoteVersion & { noteId: string; body: NoteDocument }) | undefined> {
  const [row] = await executor.select().from(noteVersions).where(eq(noteVersions.id, versionId));
  if (!row) return undefined;
  const { compressedBody, ...version } = row;
  const body: NoteDocument = JSON.parse(strFromU8(inflateSync(compressedBody)));
  return { ...version, body };
}

async function findLatestVersionJson(
  executor: QueryExecutor,
  noteId: string,
): Promise<string | undefined> {
  const [version] = await executor
    .select({ compressedBody: noteVersions.compressedBody })
    .from(noteVersions)
    .where(eq(noteVersions.noteId, noteId))
    .orderBy(desc(noteVersions.id))
    .limit(1);
  return version && strFromU8(inflateSync(version.compressedBody));
}

/** Returns whether the note's latest version equals its stored body. */
export async function isLatestVersionCurrent(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<boolean> {
  const note = await findNote(executor, noteKey);
  if (!note) return false;
  const bodyJson = JSON.stringify(await getNoteBodyById(executor, note.id));
  return (await findLatestVersionJson(executor, note.id)) === bodyJson;
}

/** Adds `body` to the history unless it is empty or equals the latest version, and prunes the oldest. */
export async function addNoteVersion(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  savedAt: Date,
): Promise<void> {
  if (isDocumentEmpty(body)) return;
  const bodyJson = JSON.stringify(body);
  if ((await findLatestVersionJson(transaction, noteId)) === bodyJson) return;

  const { preview, wordCount } = summarizeDocument(body);
  await transaction.insert(noteVersions).values({
    noteId,
    savedAt,
    preview,
    wordCount,
    assetIds: getAssetIds(body),
    compressedBody: deflateSync(strToU8(bodyJson), { level: COMPRESSION_LEVEL }),
  });
  await pruneNoteVersions(transaction, noteId);
}

export async function pruneNoteVersions(transaction: QueryExecutor, noteId: string): Promise<void> {
  const isOfNote = eq(noteVersions.noteId, noteId);
  const retainedIds = transaction
    .select({ id: noteVersions.id })
    .from(noteVersions)
    .where(isOfNote)
    .orderBy(desc(noteVersions.id))
    .limit(MAX_VERSION_COUNT);
  await transaction
    .delete(noteVersions)
    .where(and(isOfNote, notInArray(noteVersions.id, retainedIds)));
}
