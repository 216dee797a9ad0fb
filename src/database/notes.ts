import { and, asc, desc, eq, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { INHERITED_TYPOGRAPHY, type NoteSummary, type NoteTypography } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { weeks } from './schema/calendar';
import { deletedSelections, drawingElements } from './schema/drawings';
import { modules } from './schema/modules';
import { notes, noteVersions, pendingNoteEdits, undoEntries } from './schema/notes';

type NoteRow = typeof notes.$inferSelect;

/** The tables that a `NoteSummary` is read from. */
export const NOTE_SUMMARY_TABLES = [notes, drawingElements, modules, weeks];

function buildIsReferencedBy(noteIdColumn: SQLiteColumn): SQL {
  return sql`exists (select 1 from ${noteIdColumn.table} where ${noteIdColumn} = ${notes.id})`;
}

const hasContent = sql`(${notes.hasBody} or ${buildIsReferencedBy(drawingElements.noteId)})`;

/** Matches the notes that are neither deleted nor empty. It does not check the note's module. */
export const isListedNote = sql`(${isNull(notes.deletedAt)} and ${hasContent})`;

export function buildMatchesNoteKey({ moduleId, weekId }: NoteKey): SQL | undefined {
  return and(eq(notes.weekId, weekId), eq(notes.moduleId, moduleId), isNull(notes.deletedAt));
}

export const summaryColumns = {
  id: notes.id,
  moduleId: notes.moduleId,
  weekId: notes.weekId,
  preview: notes.preview,
  wordCount: notes.wordCount,
  imageCount: notes.imageCount,
  chartCount: notes.chartCount,
  hasDrawing: buildIsReferencedBy(drawingElements.noteId).mapWith(Boolean),
  createdAt: notes.createdAt,
  updatedAt: notes.updatedAt,
};

/** SQLite treats a negative `limit` as no limit. */
function listNoteSummaries(
  executor: QueryExecutor,
  condition: SQL | undefined,
  order: SQL[] = [asc(weeks.startDate)],
  limit = -1,
): Promise<NoteSummary[]> {
  return executor
    .select(summaryColumns)
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .innerJoin(weeks, eq(weeks.id, notes.weekId))
    .where(and(condition, isListedNote, isNull(modules.deletedAt)))
    .orderBy(...order, modules.sortIndex)
    .limit(limit);
}

export function listWeekNotes(executor: QueryExecutor, weekId: string): Promise<NoteSummary[]> {
  return listNoteSummaries(executor, eq(notes.weekId, weekId));
}

/** Returns the module's notes, earliest week first. */
export function listModuleNotes(executor: QueryExecutor, moduleId: string): Promise<NoteSummary[]> {
  return listNoteSummaries(executor, eq(notes.moduleId, moduleId));
}

interface RecentNotesRequest {
  /** Null matches every module. */
  moduleId: string | null;
  limit: number;
}

/** Returns the notes that were edited last, latest first. */
export function listRecentNotes(
  executor: QueryExecutor,
  { moduleId, limit }: RecentNotesRequest,
): Promise<NoteSummary[]> {
  const matchesModule = moduleId === null ? undefined : eq(notes.moduleId, moduleId);
  const order = [desc(notes.updatedAt), desc(weeks.startDate)];
  return listNoteSummaries(executor, matchesModule, order, limit);
}

/** Returns the deleted notes of modules that are not deleted, latest deletion first. */
export function listDeletedNotes(
  executor: QueryExecutor,
): Promise<(NoteSummary & { deletedAt: Date })[]> {
  return executor
    .select({ ...summaryColumns, deletedAt: sql`${notes.deletedAt}`.mapWith(notes.deletedAt) })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .where(and(isNotNull(notes.deletedAt), isNull(modules.deletedAt)))
    .orderBy(desc(notes.deletedAt));
}

export async function findNote(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<NoteRow | undefined> {
  const [note] = await executor.select().from(notes).where(buildMatchesNoteKey(noteKey));
  return note;
}

/** Also returns a deleted note. */
export async function getNoteById(executor: QueryExecutor, noteId: string): Promise<NoteRow> {
  const [note] = await executor.select().from(notes).where(eq(notes.id, noteId));
  if (!note) throw new Error(`noteId ${noteId} matches no note`);
  return note;
}

export async function getNoteTypography(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<NoteTypography> {
  const { fontId, textSize, lineSpacing } =
    (await findNote(executor, noteKey)) ?? INHERITED_TYPOGRAPHY;
  return { fontId, textSize, lineSpacing };
}

export async function insertNote(
  executor: QueryExecutor,
  note: typeof notes.$inferInsert,
): Promise<void> {
  await executor.insert(notes).values(note);
}

export async function updateNote(
  executor: QueryExecutor,
  noteId: string,
  changes: Partial<Omit<NoteRow, 'id'>>,
): Promise<void> {
  await executor.update(notes).set(changes).where(eq(notes.id, noteId));
}

/** Deletes the note permanently, with its body, drawing, versions and undo entries. */
export async function deleteNoteRow(executor: QueryExecutor, noteId: string): Promise<void> {
  await executor.delete(notes).where(eq(notes.id, noteId));
}

/** Deletes the note's row unless it holds content, history or a font choice. */
export async function removeNoteIfEmpty(executor: QueryExecutor, noteId: string): Promise<void> {
  await executor
    .delete(notes)
    .where(
      and(
        eq(notes.id, noteId),
        not(hasContent),
        ...[notes.fontId, notes.textSize, notes.lineSpacing].map(isNull),
        ...[noteVersions, undoEntries, deletedSelections, pendingNoteEdits].map((table) =>
          not(buildIsReferencedBy(table.noteId)),
        ),
      ),
    );
}

export const moduleNotesQuery = defineQuery(NOTE_SUMMARY_TABLES, ({ database }, moduleId: string) =>
  listModuleNotes(database, moduleId),
);

export const recentNotesQuery = defineQuery(
  NOTE_SUMMARY_TABLES,
  ({ database }, request: RecentNotesRequest) => listRecentNotes(database, request),
);

export const noteTypographyQuery = defineQuery([notes], ({ database }, noteKey: NoteKey) =>
  getNoteTypography(database, noteKey),
);

export const noteSummaryQuery = defineQuery(
  NOTE_SUMMARY_TABLES,
  async ({ database }, noteKey: NoteKey) => {
    const [summary] = await listNoteSummaries(database, buildMatchesNoteKey(noteKey));
    return summary;
  },
);
