import { and, count, eq, gt, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { BackupContents } from '@/domain/backup/backupFormat';
import { countByKind } from '@/domain/backup/omissions';
import type { Week } from '@/domain/calendar/week';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { Module } from '@/domain/modules/module';
import type { Asset } from '@/domain/notes/asset';

import type { QueryExecutor } from '../Database';
import { moduleColumns } from '../modules';
import { isListedNote } from '../notes';
import { assets, noteAssets } from '../schema/assets';
import { terms, weeks } from '../schema/calendar';
import { drawingElements } from '../schema/drawings';
import { exams } from '../schema/exams';
import { modules } from '../schema/modules';
import { noteBodies, notes } from '../schema/notes';
import { plans } from '../schema/plans';
import { todos } from '../schema/todos';

export interface ExportedNote {
  rowId: number;
  body: NoteDocument;
  module: Module;
  week: Pick<Week, 'startDate' | 'termName' | 'label'>;
}

async function countLiveRows(
  executor: QueryExecutor,
  table: typeof notes | typeof todos | typeof exams,
  condition?: SQL,
): Promise<number> {
  const [row] = await executor
    .select({ rowCount: count() })
    .from(table)
    .leftJoin(modules, eq(modules.id, table.moduleId))
    .where(and(isNull(table.deletedAt), isNull(modules.deletedAt), condition));
  return row?.rowCount ?? 0;
}

/** Returns the assets in the body or the drawing of a note that is not deleted. */
export function listVisibleAssets(executor: QueryExecutor): Promise<Asset[]> {
  const liveNoteIds = executor
    .select({ id: notes.id })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .where(and(isNull(notes.deletedAt), isNull(modules.deletedAt)));
  const bodyAssetIds = executor
    .select({ id: noteAssets.assetId })
    .from(noteAssets)
    .where(and(eq(noteAssets.isInBody, true), inArray(noteAssets.noteId, liveNoteIds)));
  const drawingAssetIds = executor
    .select({ id: drawingElements.assetId })
    .from(drawingElements)
    .where(inArray(drawingElements.noteId, liveNoteIds));
  return executor
    .select()
    .from(assets)
    .where(or(inArray(assets.id, bodyAssetIds), inArray(assets.id, drawingAssetIds)));
}

export function countListedNotes(executor: QueryExecutor): Promise<number> {
  return countLiveRows(executor, notes, isListedNote);
}

/** `missingAssetIds` are the assets without an intact file, which are not counted. */
export async function countContents(
  executor: QueryExecutor,
  missingAssetIds: ReadonlySet<string> = new Set(),
): Promise<BackupContents> {
  const drawnNoteIds = executor.select({ id: drawingElements.noteId }).from(drawingElements);
  const plannedTodoIds = executor
    .select({ id: plans.todoId })
    .from(plans)
    .where(isNull(plans.deletedAt));
  const { imageCount, pdfCount } = countByKind(
    (await listVisibleAssets(executor)).filter(({ id }) => !missingAssetIds.has(id)),
  );
  return {
    moduleCount: await executor.$count(modules, isNull(modules.deletedAt)),
    noteCount: await countListedNotes(executor),
    drawingCount: await countLiveRows(executor, notes, inArray(notes.id, drawnNoteIds)),
    imageCount,
    pdfCount,
    todoCount: await countLiveRows(executor, todos),
    examCount: await countLiveRows(executor, exams),
    planCount: await countLiveRows(executor, todos, inArray(todos.id, plannedTodoIds)),
  };
}

export function listAllAssets(executor: QueryExecutor): Promise<Asset[]> {
  return executor.select().from(assets);
}

export async function listAssetPaths(executor: QueryExecutor): Promise<string[]> {
  return (await executor.select({ path: assets.path }).from(assets)).map(({ path }) => path);
}

/** Returns the size of the database's used pages plus the size of all assets. */
export async function getStoredByteCount(executor: QueryExecutor): Promise<number> {
  const rows = await executor.values<[number]>(sql`
    select (page_count - freelist_count) * page_size + (select total(${assets.byteCount}) from ${assets})
    from pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return rows[0]?.[0] ?? 0;
}

/** Returns the next `limit` notes after `afterRowId` that have a body and are not deleted. */
export function listExportedNotes(
  executor: QueryExecutor,
  afterRowId: number,
  limit: number,
): Promise<ExportedNote[]> {
  return executor
    .select({
      rowId: noteBodies.id,
      body: noteBodies.body,
      module: moduleColumns,
      week: { startDate: weeks.startDate, label: weeks.label, termName: terms.name },
    })
    .from(noteBodies)
    .innerJoin(notes, eq(notes.id, noteBodies.noteId))
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .innerJoin(weeks, eq(weeks.id, notes.weekId))
    .leftJoin(terms, eq(terms.id, weeks.termId))
    .where(and(gt(noteBodies.id, afterRowId), isNull(notes.deletedAt), isNull(modules.deletedAt)))
    .orderBy(noteBodies.id)
    .limit(limit);
}
