import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  lt,
  not,
  notInArray,
  sql,
} from 'drizzle-orm';

import type { Asset } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { assets, noteAssets } from './schema/assets';
import { weeks } from './schema/calendar';
import { deletedSelections, drawingElements } from './schema/drawings';
import { modules } from './schema/modules';
import { notes, noteVersions, undoEntries } from './schema/notes';

/** An image, with a note whose body or drawing shows it. */
export type NoteImage = Asset & NoteKey;

export async function insertAsset(executor: QueryExecutor, asset: Asset): Promise<void> {
  await executor.insert(assets).values(asset);
}

export async function findAsset(
  executor: QueryExecutor,
  assetId: string,
): Promise<Asset | undefined> {
  const [asset] = await executor.select().from(assets).where(eq(assets.id, assetId));
  return asset;
}

/** Returns one item per image and note, latest week first. */
export function listNoteImages(executor: QueryExecutor): Promise<NoteImage[]> {
  const usages = executor
    .select({ noteId: noteAssets.noteId, assetId: noteAssets.assetId })
    .from(noteAssets)
    .where(eq(noteAssets.isInBody, true))
    .union(
      executor
        .select({
          noteId: drawingElements.noteId,
          assetId: sql<string>`${drawingElements.assetId}`,
        })
        .from(drawingElements)
        .where(isNotNull(drawingElements.assetId)),
    )
    .as('usages');
  return executor
    .select({ ...getTableColumns(assets), moduleId: notes.moduleId, weekId: notes.weekId })
    .from(usages)
    .innerJoin(assets, eq(assets.id, usages.assetId))
    .innerJoin(notes, eq(notes.id, usages.noteId))
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .innerJoin(weeks, eq(weeks.id, notes.weekId))
    .where(and(eq(assets.kind, 'image'), isNull(notes.deletedAt), isNull(modules.deletedAt)))
    .orderBy(desc(weeks.startDate), desc(assets.createdAt));
}

/** Records `assetIds` as the assets in the note's body. An id that has no asset is ignored. */
export async function setBodyAssets(
  transaction: QueryExecutor,
  noteId: string,
  assetIds: string[],
): Promise<void> {
  const isInBody = sql`(${inArray(noteAssets.assetId, assetIds)})`;
  await transaction
    .update(noteAssets)
    .set({ isInBody })
    .where(and(eq(noteAssets.noteId, noteId), sql`${noteAssets.isInBody} <> ${isInBody}`));
  if (assetIds.length === 0) return;
  await transaction
    .insert(noteAssets)
    .select(
      sql`select ${noteId}, ${assets.id}, true from ${assets} where ${inArray(assets.id, assetIds)}`,
    )
    .onConflictDoNothing();
}

/** Deletes each link whose asset has left the note's body and versions. */
async function deleteStaleNoteAssets(executor: QueryExecutor): Promise<void> {
  const isInVersion = sql`exists (
    select 1 from ${noteVersions}, json_each(${noteVersions.assetIds}) as version_asset
    where ${noteVersions.noteId} = ${noteAssets.noteId} and version_asset.value = ${noteAssets.assetId})`;
  await executor.delete(noteAssets).where(and(not(noteAssets.isInBody), not(isInVersion)));
}

/** Deletes the assets that nothing refers to and returns them. */
export async function deleteUnreferencedAssetRows(
  transaction: QueryExecutor,
  createdBefore: Date,
  retainedIds: string[],
): Promise<Asset[]> {
  await deleteStaleNoteAssets(transaction);
  const noteAssetIds = transaction.select({ id: noteAssets.assetId }).from(noteAssets);
  const drawingAssetIds = transaction
    .select({ id: drawingElements.assetId })
    .from(drawingElements)
    .where(isNotNull(drawingElements.assetId));
  const undoEntryAssetIds = sql`(
    select attribute.atom from ${undoEntries}, json_tree(${undoEntries.node}) as attribute
    where attribute.key = 'assetId' and attribute.type = 'text')`;
  const selectionAssetIds = sql`(
    select asset_id.value from ${deletedSelections}, json_each(${deletedSelections.assetIds}) as asset_id)`;
  return transaction
    .delete(assets)
    .where(
      and(
        lt(assets.createdAt, createdBefore),
        notInArray(assets.id, retainedIds),
        notInArray(assets.id, noteAssetIds),
        notInArray(assets.id, drawingAssetIds),
        notInArray(assets.id, undoEntryAssetIds),
        notInArray(assets.id, selectionAssetIds),
      ),
    )
    .returning();
}

export const noteImagesQuery = defineQuery(
  [assets, noteAssets, drawingElements, notes, modules, weeks],
  ({ database }) => listNoteImages(database),
);
