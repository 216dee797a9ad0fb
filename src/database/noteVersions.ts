import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import { addDerivedFlashcardIds } from '@/domain/document/derivedFlashcardIds';
import { getAssetIds, isDocumentEmpty } from '@/domain/document/documentContent';
import { summarizeDocument } from '@/domain/document/documentText';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { MAX_VERSION_COUNT, type NoteVersion } from '@/domain/notes/noteVersion';
import {
  decodeVersion,
  encodeVersion,
  MAX_STEP_BYTE_COUNT,
} from '@/domain/notes/versionCompression';

import type { Database, QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { getNoteBodyById } from './noteBodies';
import { buildMatchesNoteKey, findNote } from './notes';
import { notes, noteVersions, noteBodies } from './schema/notes';

/** Each version is compressed soon after it is added, so only the latest few can be waiting. */
const RECENT_VERSION_COUNT = 100;
/** A merged history can exceed `MAX_VERSION_COUNT`. It shrinks by one with each new version. */
const MAX_PRUNED_VERSION_COUNT = 2;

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

/** Each statement returns to the event loop without a timer, so a long version blocks nothing. */
function readVersionJson(transaction: QueryExecutor, versionId: number): Promise<string> {
  return decodeVersion(async (offset) => {
    const bytes = sql<Uint8Array>`substr(${noteVersions.compressedBody}, ${offset + 1}, ${MAX_STEP_BYTE_COUNT})`;
    const [row] = await transaction
      .select({ bytes })
      .from(noteVersions)
      .where(eq(noteVersions.id, versionId));
    if (!row) throw new Error(`versionId ${versionId} matches no version`);
    return row.bytes;
  });
}

/** Reads in a transaction, because compression can replace the version's data at any time. */
export function findNoteVersion(
  database: Database,
  versionId: number,
): Promise<{ noteId: string; savedAt: Date; body: NoteDocument } | undefined> {
  const { noteId, originalNoteId, savedAt } = noteVersions;
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction
      .select({ noteId, originalNoteId, savedAt })
      .from(noteVersions)
      .where(eq(noteVersions.id, versionId));
    if (!row) return undefined;
    const storedBody: NoteDocument = JSON.parse(await readVersionJson(transaction, versionId));
    const body = addDerivedFlashcardIds(storedBody, row.originalNoteId ?? row.noteId);
    return { noteId: row.noteId, savedAt: row.savedAt, body };
  });
}

/** Returns the id of the note's latest version if its JSON is `bodyJson`. */
async function findEqualLatestVersionId(
  transaction: QueryExecutor,
  noteId: string,
  bodyJson: string,
): Promise<number | null> {
  const [version] = await transaction
    .select({ id: noteVersions.id })
    .from(noteVersions)
    .where(eq(noteVersions.noteId, noteId))
    .orderBy(desc(noteVersions.id))
    .limit(1);
  if (!version) return null;
  return (await readVersionJson(transaction, version.id)) === bodyJson ? version.id : null;
}

/** Returns whether the note's latest version equals its stored body. */
async function isLatestVersionCurrent(
  transaction: QueryExecutor,
  noteKey: NoteKey,
): Promise<boolean> {
  const note = await findNote(transaction, noteKey);
  if (!note) return false;
  const bodyJson = JSON.stringify(await getNoteBodyById(transaction, note.id));
  return (await findEqualLatestVersionId(transaction, note.id, bodyJson)) !== null;
}

/** Adds `body` to the history unless it is empty or equals the latest version. Returns whether it did. */
export async function insertNoteVersion(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  savedAt: Date,
): Promise<boolean> {
  if (isDocumentEmpty(body)) return false;
  const bodyJson = JSON.stringify(body);
  if ((await findEqualLatestVersionId(transaction, noteId, bodyJson)) !== null) return false;

  const { preview, wordCount } = summarizeDocument(body);
  await transaction.insert(noteVersions).values({
    noteId,
    savedAt,
    preview,
    wordCount,
    assetIds: getAssetIds(body),
    compressedBody: encodeVersion(bodyJson),
  });
  return true;
}

async function pruneNoteVersions(transaction: QueryExecutor, noteId: string): Promise<void> {
  const versions = await transaction
    .select({ id: noteVersions.id })
    .from(noteVersions)
    .where(eq(noteVersions.noteId, noteId))
    .orderBy(desc(noteVersions.id));
  const excessIds = versions.slice(MAX_VERSION_COUNT).map(({ id }) => id);
  await transaction
    .delete(noteVersions)
    .where(inArray(noteVersions.id, excessIds.slice(-MAX_PRUNED_VERSION_COUNT)));
}

/** Like `insertNoteVersion`, but a new version replaces the oldest in a full history. */
export async function addNoteVersion(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  savedAt: Date,
): Promise<void> {
  const isInserted = await insertNoteVersion(transaction, noteId, body, savedAt);
  if (isInserted) await pruneNoteVersions(transaction, noteId);
}

export async function deleteLatestVersionIfEqual(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<void> {
  const versionId = await findEqualLatestVersionId(transaction, noteId, JSON.stringify(body));
  if (versionId === null) return;
  await transaction.delete(noteVersions).where(eq(noteVersions.id, versionId));
}

type EncodedVersion = Pick<typeof noteVersions.$inferSelect, 'id' | 'compressedBody'>;

/** Returns a recent version that `encodeVersion` left uncompressed. */
export async function findUncompressedVersion(
  executor: QueryExecutor,
): Promise<EncodedVersion | undefined> {
  const { id, compressedBody } = noteVersions;
  const recentIds = executor
    .select({ id })
    .from(noteVersions)
    .orderBy(desc(id))
    .limit(RECENT_VERSION_COUNT);
  // These are the headers of an uncompressed DEFLATE block (RFC 1951, section 3.2.3).
  const isUncompressed = sql`substr(${compressedBody}, 1, 1) in (x'00', x'01')`;
  const [version] = await executor
    .select({ id, compressedBody })
    .from(noteVersions)
    .where(
      and(
        inArray(id, recentIds),
        gt(sql`length(${compressedBody})`, MAX_STEP_BYTE_COUNT),
        isUncompressed,
      ),
    )
    .limit(1);
  return version;
}

/** Changes nothing if a restore has given the id of `version` to another version. */
export async function replaceCompressedBody(
  executor: QueryExecutor,
  version: EncodedVersion,
  compressedBody: Uint8Array,
): Promise<void> {
  await executor
    .update(noteVersions)
    .set({ compressedBody })
    .where(
      and(eq(noteVersions.id, version.id), eq(noteVersions.compressedBody, version.compressedBody)),
    );
}

export const noteHistoryQuery = defineQuery(
  [notes, noteBodies, noteVersions],
  async ({ database }, noteKey: NoteKey) => {
    const versions = await listNoteVersions(database, noteKey);
    const isLatestCurrent = await database.runTransaction((transaction) =>
      isLatestVersionCurrent(transaction, noteKey),
    );
    return versions.map((version, index) => ({
      version,
      previousVersion: versions[index + 1],
      isCurrent: index === 0 && isLatestCurrent,
    }));
  },
);

export const noteVersionQuery = defineQuery([noteVersions], ({ database }, versionId: number) =>
  findNoteVersion(database, versionId),
);
